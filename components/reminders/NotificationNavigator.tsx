import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { TODAY_ROUTE } from '@/config/reminders';
import { useAppContext } from '@/hooks/useAppContext';
import { useDismissQuickAdd } from '@/hooks/useDismissQuickAdd';
import { resolveTappedCardId } from '@/services/reminders/handleNotificationAction';

/** Opens the screen that a tapped notification refers to. Mount it once, inside the router. */
export function NotificationNavigator() {
	const context = useAppContext();
	const router = useRouter();
	const dismissQuickAdd = useEffectEvent(useDismissQuickAdd());

	useEffect(
		() =>
			context.adapters.notifier.subscribeToTaps(async target => {
				if ('url' in target) {
					// Navigating to the tabs from a screen above them would push a second copy of them.
					if (target.url === TODAY_ROUTE && router.canDismiss()) return router.dismissTo(target.url);
					dismissQuickAdd();
					return router.navigate(target.url);
				}
				const id = await resolveTappedCardId(context, target.cardId);
				dismissQuickAdd();
				router.navigate({ pathname: '/card/[id]', params: { id } });
			}),
		[context, router],
	);

	return null;
}
