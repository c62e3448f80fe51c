import { buildCalendarEvent } from '@/lib/focus/describeSession';
import { findSessionCard } from '@/lib/focus/sessionState';
import { i18n } from '@/locales/i18n';
import { runAction } from '@/services/actions/runAction';
import { showToast } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';
import { runInBackground } from '@/services/app/backgroundTasks';
import { setFlag } from '@/services/app/flags';
import { requestPermission } from '@/services/app/permissions';
import { updateSettings } from '@/services/settings/updateSettings';
import type { FocusSession } from '@/types/focus';

/** The name of the synchronized account to which the user has agreed to send events. */
const CONSENT_FLAG = 'focusCalendarAccount';

/** Resolves to the name of the account that would receive events without the user's consent, or null. */
async function findAccountWithoutConsent({ adapters, store }: AppContext): Promise<string | null> {
	const accountName = await adapters.focusCalendar.getSyncedAccountName();
	return accountName === store.getState().flags[CONSENT_FLAG] ? null : accountName;
}

/**
 * Asks for the calendar permission and turns logging on. If the events would be synchronized, logging stays off
 * and the promise resolves to the account's name, for `enableSyncedCalendarLog`.
 */
export async function enableCalendarLog(context: AppContext): Promise<string | null> {
	if (!(await requestPermission(context, 'calendar'))) return null;
	try {
		const accountName = await findAccountWithoutConsent(context);
		if (accountName === null) await updateSettings(context, { focusCalendarOn: true });
		return accountName;
	} catch {
		showToast(context, { tone: 'error', message: i18n.t('focus.calendar.unavailable') });
		return null;
	}
}

export async function enableSyncedCalendarLog(context: AppContext, accountName: string): Promise<void> {
	await setFlag(context, CONSENT_FLAG, accountName);
	await updateSettings(context, { focusCalendarOn: true });
}

function saveEventId(context: AppContext, sessionId: string, calendarEventId: string) {
	return runAction(context, draft => {
		const session = draft.tables.focusSessions.get(sessionId);
		if (session) draft.set('focusSessions', sessionId, { ...session, calendarEventId });
	});
}

async function writeCalendarEvent(context: AppContext, session: FocusSession): Promise<void> {
	const { tables, permissions } = context.store.getState();
	const event = buildCalendarEvent(session, findSessionCard(tables, session)?.title);
	if (!event || !tables.settings.focusCalendarOn) return;
	if (permissions.calendar !== 'granted') {
		showToast(context, { tone: 'info', message: i18n.t('focus.calendar.denied') });
		return;
	}

	const account = await findAccountWithoutConsent(context);
	if (account === null) {
		await saveEventId(context, session.id, await context.adapters.focusCalendar.createEvent(event));
	} else {
		// The phone's accounts changed, or a backup from another phone turned the setting on.
		await updateSettings(context, { focusCalendarOn: false });
		showToast(context, { tone: 'info', message: i18n.t('focus.calendar.turnedOff', { account }) });
	}
}

/**
 * Records a session that has just ended, if logging is on. A failure shows a toast. It is not retried, because a
 * call that timed out may still have created its event.
 */
export function logSessionToCalendar(context: AppContext, session: FocusSession): void {
	void runInBackground(context, () => writeCalendarEvent(context, session), {
		name: 'Focus calendar',
		onFailure: () => showToast(context, { tone: 'error', message: i18n.t('focus.calendar.failed') }),
	});
}
