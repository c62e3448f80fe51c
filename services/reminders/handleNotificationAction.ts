import { getScheduleKey } from '@/lib/reminders/buildNotifications';
import { findSupersedingCardId } from '@/lib/reminders/notificationValidity';
import { delayReminder, postponeReminder } from '@/lib/reminders/postponeReminder';
import { runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import { runInBackground } from '@/services/app/backgroundTasks';
import { completeCard } from '@/services/cards/completeCard';
import { refreshDay } from '@/services/hand/refreshDay';
import { selectFormatter } from '@/store/selectors';
import type { NotificationActionEvent } from '@/types/adapters/reminders';
import type { Card } from '@/types/card';
import type { ToastContent } from '@/types/toast';

function describeNextReminder({ store }: AppContext, { title }: Card, fireAtMs: number): ToastContent {
	const { t, formatInstant } = selectFormatter(store.getState());
	const time = formatInstant(new Date(fireAtMs).toISOString());
	return { tone: 'schedule', message: t('reminders.nextReminderSet', { title, time }) };
}

/** Does nothing to a card that was handled, re-planned or snoozed after its notification was built. */
function moveReminder(context: AppContext, { action, cardId, scheduleKey }: NotificationActionEvent) {
	const applyAction = action === 'postpone' ? postponeReminder : delayReminder;
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			const isOutdated = scheduleKey !== undefined && scheduleKey !== getScheduleKey(card);
			return card.status === 'open' && !isOutdated ? applyAction(draft, card) : null;
		},
		{ describeForUndo: (card, _, fireAtMs) => (fireAtMs ? describeNextReminder(context, card, fireAtMs) : null) },
	);
}

async function applyNotificationAction(context: AppContext, event: NotificationActionEvent): Promise<void> {
	const action = event.action === 'complete' ? completeCard(context, event.cardId) : moveReminder(context, event);
	// After a failed write the notification stays, since a background task cannot show the error toast.
	if ((await action).status !== 'failed') await context.adapters.notifier.dismiss(event.notificationId);
}

/** Idempotent, because Android reports one press to both the background task and the listener. */
export function handleNotificationAction(context: AppContext, event: NotificationActionEvent): Promise<void> {
	return runInBackground(context, () => applyNotificationAction(context, event), { name: 'Notification action' });
}

/** Returns `cardId`, or the current occurrence of its series if it has lapsed since the notification was sent. */
export async function resolveTappedCardId(context: AppContext, cardId: string): Promise<string> {
	await refreshDay(context);
	const { tables, planningDate } = context.store.getState();
	return findSupersedingCardId(tables, planningDate, cardId) ?? cardId;
}
