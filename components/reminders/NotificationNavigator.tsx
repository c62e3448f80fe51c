import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { TODAY_ROUTE } from '@/config/reminders';
import { useAppContext } from '@/hooks/useAppContext';
import { resolveTappedCardId } from '@/services/reminders/handleNotificationAction';

/** Opens the screen that a tapped notification refers to. Mount it once, inside the router. */
export function NotificationNavigator() {
	const context = useAppContext();
	const router = useRouter();

	useEffect(
		() =>
			context.adapters.notifier.subscribeToTaps(async target => {
				if ('url' in target) {
					// Navigating to the tabs from a screen above them would push a second copy of them.
					const returnsToTabs = target.url === TODAY_ROUTE && router.canDismiss();
					return returnsToTabs ? router.dismissTo(target.url) : router.navigate(target.url);
				}
				const id = await resolveTappedCardId(context, target.cardId);
				router.navigate({ pathname: '/card/[id]', params: { id } });
			}),
		[context, router],
	);

	return null;
}
