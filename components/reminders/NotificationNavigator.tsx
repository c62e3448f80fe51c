import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { resolveTappedCardId } from '@/services/reminders/resolveTappedCardId';

/** Opens the screen that a tapped notification refers to. Mount it once, inside the router. */
export function NotificationNavigator() {
	const context = useAppContext();
	const router = useRouter();

	useEffect(
		() =>
			context.adapters.notifier.subscribeToTaps(async target => {
				if ('url' in target) return router.navigate(target.url);
				const id = await resolveTappedCardId(context, target.cardId);
				router.navigate({ pathname: '/card/[id]', params: { id } });
			}),
		[context, router],
	);

	return null;
}
