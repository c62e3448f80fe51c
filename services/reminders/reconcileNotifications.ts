import { shallow } from 'zustand/vanilla/shallow';

import { PENDING_NOTIFICATION_MARGIN } from '@/config/reminders';
import { createFormatter } from '@/lib/format/createFormatter';
import { buildNotifications } from '@/lib/reminders/buildNotifications';
import { listDismissibleNotifications, shouldKeepPending } from '@/lib/reminders/notificationValidity';
import { planReminders } from '@/lib/reminders/planReminders';
import { readMoment } from '@/services/actions/syncClock';
import type { AppContext } from '@/services/app/AppContext';
import { selectLocale } from '@/store/selectors';
import type { CardNotification, NotificationBody, Notifier } from '@/types/adapters/reminders';

import { CLOSING_HISTORY_FLAG, parseFormerClosedPeriods } from './closingHistory';

/** Returns the notifications to have pending, when `retainedCount` slots are already taken. */
export function planNotifications(context: AppContext, retainedCount = 0): CardNotification[] {
	const state = context.store.getState();
	const plan = planReminders(state.tables, readMoment(context), {
		slotCount: Math.max(0, context.adapters.notifier.pendingLimit - PENDING_NOTIFICATION_MARGIN - retainedCount),
		formerClosedPeriods: parseFormerClosedPeriods(state.flags[CLOSING_HISTORY_FLAG]),
	});
	return buildNotifications(plan, createFormatter(selectLocale(state), state.planningDate));
}

function isSameBody(first: NotificationBody, second: NotificationBody): boolean {
	return first.title === second.title && first.text === second.text && shallow(first.scheduleKeys, second.scheduleKeys);
}

async function applyNotification(notifier: Notifier, expected: CardNotification, pending?: CardNotification) {
	const { id, fireAt, body } = expected;
	if (!pending || !isSameBody(pending.body, body)) await notifier.schedule(id, fireAt, body);
	else if (pending.fireAt !== fireAt) await notifier.reschedule(id, fireAt);
}

/**
 * Makes the phone's pending notifications equal to the plan, and dismisses the delivered ones that are outdated.
 * With `shouldReplaceAll` it also schedules those that the phone already lists. Resolves to the size of the plan.
 */
export async function reconcileNotifications(context: AppContext, shouldReplaceAll: boolean): Promise<number> {
	const { notifier } = context.adapters;
	const [pending, delivered] = await Promise.all([notifier.listPending(), notifier.listDelivered()]);
	const { tables, permissions } = context.store.getState();
	const now = readMoment(context);

	const retained = pending.filter(notification => shouldKeepPending(tables, now, notification));
	const planned = planNotifications(context, retained.length);
	const validIds = new Set([...retained, ...planned].map(({ id }) => id));

	// Cancelling first keeps the count under the platform's limit throughout.
	await Promise.all([
		...pending.filter(({ id }) => !validIds.has(id)).map(({ id }) => notifier.cancel(id)),
		...listDismissibleNotifications(tables, now.planningDate, delivered).map(({ id }) => notifier.dismiss(id)),
	]);
	// Valid notifications stay pending without the permission, whose status may only have been unreadable.
	if (permissions.notifications === 'granted') {
		const pendingById = new Map(shouldReplaceAll ? [] : pending.map(entry => [entry.id, entry]));
		await Promise.all(planned.map(entry => applyNotification(notifier, entry, pendingById.get(entry.id))));
	}
	return planned.length;
}
