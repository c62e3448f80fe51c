import { shallow } from 'zustand/vanilla/shallow';

import { PENDING_NOTIFICATION_MARGIN } from '@/config/reminders';
import { buildNotifications } from '@/lib/reminders/buildNotifications';
import { listDismissibleNotifications, shouldKeepPending } from '@/lib/reminders/notificationValidity';
import { type PlannedNotification, planReminders } from '@/lib/reminders/planReminders';
import { readMoment } from '@/services/actions/syncClock';
import type { AppContext } from '@/services/app/AppContext';
import { selectFormatter } from '@/store/selectors';
import type { CardNotification, NotificationBody, Notifier } from '@/types/adapters/reminders';

import { CLOSING_HISTORY_FLAG, parseClosingHistory } from './closingHistory';

/** The number of notifications that are applied between two waits for the phone, so that no run of JavaScript is long. */
const BATCH_SIZE = 50;

/** Returns the notifications to have pending, when `retainedCount` slots are already taken. */
export function createPlan(context: AppContext, retainedCount: number): PlannedNotification[] {
	const { tables, flags } = context.store.getState();
	const now = readMoment(context);
	return planReminders(tables, now, {
		slotCount: Math.max(0, context.adapters.notifier.pendingLimit - PENDING_NOTIFICATION_MARGIN - retainedCount),
		history: parseClosingHistory(flags[CLOSING_HISTORY_FLAG], tables.settings, Date.parse(now.instant)),
	});
}

export function translatePlan({ store }: AppContext, plan: PlannedNotification[]): CardNotification[] {
	return buildNotifications(plan, selectFormatter(store.getState()));
}

function isSameBody(first: NotificationBody, second: NotificationBody): boolean {
	return first.title === second.title && first.text === second.text && shallow(first.scheduleKeys, second.scheduleKeys);
}

function isUpToDate(pending: CardNotification | undefined, expected: CardNotification): boolean {
	return pending?.fireAt === expected.fireAt && isSameBody(pending.body, expected.body);
}

function applyNotification(notifier: Notifier, { id, fireAt, body }: CardNotification, pending?: CardNotification) {
	return pending && isSameBody(pending.body, body)
		? notifier.reschedule(id, fireAt)
		: notifier.schedule(id, fireAt, body);
}

/**
 * Makes the phone's pending notifications equal to the plan, and dismisses the delivered ones that are outdated.
 * With `shouldReplaceAll` it also schedules those that the phone already lists. Resolves to the size of the plan.
 */
export async function reconcileNotifications(context: AppContext, shouldReplaceAll: boolean): Promise<number> {
	const { notifier } = context.adapters;
	const pending = await notifier.listPending();
	const { tables, permissions } = context.store.getState();
	const now = readMoment(context);

	const retained = pending.filter(notification => shouldKeepPending(tables, now, notification));
	const plan = createPlan(context, retained.length);
	// This wait for the phone divides the two longest steps into separate runs of JavaScript.
	const delivered = await notifier.listDelivered();
	const planned = translatePlan(context, plan);
	const validIds = new Set([...retained, ...planned].map(({ id }) => id));

	// Cancelling first keeps the count under the platform's limit throughout.
	await Promise.all([
		...pending.filter(({ id }) => !validIds.has(id)).map(({ id }) => notifier.cancel(id)),
		...listDismissibleNotifications(tables, now, delivered).map(({ id }) => notifier.dismiss(id)),
	]);
	// Valid notifications stay pending without the permission, whose status may only have been unreadable.
	if (permissions.notifications === 'granted') {
		const pendingById = new Map(shouldReplaceAll ? [] : pending.map(entry => [entry.id, entry]));
		const changed = planned.filter(entry => !isUpToDate(pendingById.get(entry.id), entry));
		for (let index = 0; index < changed.length; index += BATCH_SIZE) {
			const batch = changed.slice(index, index + BATCH_SIZE);
			await Promise.all(batch.map(entry => applyNotification(notifier, entry, pendingById.get(entry.id))));
		}
	}
	return planned.length;
}
