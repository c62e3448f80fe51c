import { MAX_PENDING_NOTIFICATION_COUNT } from '@/config/reminders';
import { listDismissibleNotifications, shouldKeepPending } from '@/lib/reminders/notificationValidity';
import { readMoment } from '@/services/actions/syncClock';
import type { AppContext } from '@/services/app/AppContext';
import type { CardNotification, Notifier } from '@/types/adapters/reminders';

function applyNotification(notifier: Notifier, expected: CardNotification, pending: CardNotification | undefined) {
	const { id, fireAt, body } = expected;
	if (pending?.body.title !== body.title || pending.body.text !== body.text) return notifier.schedule(id, fireAt, body);
	return pending.fireAt === fireAt ? undefined : notifier.reschedule(id, fireAt);
}

/**
 * Makes the phone's pending notifications equal to `planned`, and dismisses the delivered ones that are outdated.
 * With `shouldReplaceAll` it also schedules those that the phone already lists.
 */
export async function reconcileNotifications(
	context: AppContext,
	planned: CardNotification[],
	shouldReplaceAll: boolean,
): Promise<void> {
	const { notifier } = context.adapters;
	const { tables } = context.store.getState();
	const [pending, delivered] = await Promise.all([notifier.listPending(), notifier.listDelivered()]);
	const now = readMoment(context);

	const upcoming = planned.filter(({ fireAt }) => fireAt > now.instant);
	const upcomingIds = new Set(upcoming.map(({ id }) => id));
	const retained = pending.filter(entry => !upcomingIds.has(entry.id) && shouldKeepPending(tables, now, entry));
	const expected = upcoming.slice(0, Math.max(0, MAX_PENDING_NOTIFICATION_COUNT - retained.length));
	const validIds = new Set([...retained, ...expected].map(({ id }) => id));

	// Cancelling first keeps the count under the limit of iOS throughout.
	await Promise.all(pending.filter(({ id }) => !validIds.has(id)).map(({ id }) => notifier.cancel(id)));
	const pendingById = new Map(shouldReplaceAll ? [] : pending.map(entry => [entry.id, entry]));
	await Promise.all(expected.map(entry => applyNotification(notifier, entry, pendingById.get(entry.id))));
	await Promise.all(
		listDismissibleNotifications(tables, now.planningDate, delivered).map(({ id }) => notifier.dismiss(id)),
	);
}
