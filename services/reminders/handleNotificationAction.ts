import type { AppContext } from '@/services/app/AppContext';
import { completeCard } from '@/services/cards/completeCard';
import { postponeCard } from '@/services/cards/rescheduleCard';
import type { NotificationActionEvent } from '@/types/adapters/reminders';

const CARD_ACTIONS = { complete: completeCard, postpone: postponeCard };

/** Idempotent, because Android reports one press to both the background task and the listener. */
export async function handleNotificationAction(context: AppContext, event: NotificationActionEvent): Promise<void> {
	const { status } = await CARD_ACTIONS[event.action](context, event.cardId);
	// After a failed write the notification stays, since a background task cannot show the error toast.
	if (status !== 'failed') await context.adapters.notifier.dismiss(event.notificationId);
}
