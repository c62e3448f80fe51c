import type { AppContext } from '@/services/app/AppContext';
import { completeCard } from '@/services/cards/completeCard';
import { postponeCard } from '@/services/cards/rescheduleCard';
import { completeLapsedOccurrence } from '@/services/series/lapsedOccurrence';
import type { NotificationActionEvent } from '@/types/adapters/reminders';

import { resolveTappedCardId } from './resolveTappedCardId';

/** Done on last night's reminder of a daily card completes last night's occurrence, although it has lapsed. */
async function completeNotifiedCard(context: AppContext, cardId: string) {
	const hasLapsed = (await resolveTappedCardId(context, cardId)) !== cardId;
	return (hasLapsed ? completeLapsedOccurrence : completeCard)(context, cardId);
}

const CARD_ACTIONS = { complete: completeNotifiedCard, postpone: postponeCard };

/** Idempotent, because Android reports one press to both the background task and the listener. */
export async function handleNotificationAction(context: AppContext, event: NotificationActionEvent): Promise<void> {
	const { isSaved } = await CARD_ACTIONS[event.action](context, event.cardId);
	// After a failed write the notification stays, since a background task cannot show the error toast.
	if (isSaved) await context.adapters.notifier.dismiss(event.notificationId);
}
