import { touchCard } from '@/lib/cards/writeCard';
import {
	buildSession,
	canFocusOn,
	endSession,
	findActiveSession,
	findSessionCard,
	pauseSession,
	resolveSession,
	resumeSession,
} from '@/lib/focus/sessionState';
import { validateSettings } from '@/lib/validateSettings';
import { runAction, isSuccess } from '@/services/actions/runAction';
import { runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import { requestPermission } from '@/services/app/permissions';
import type { Instant } from '@/types/dates';
import type { FocusSession } from '@/types/focus';

import { logSessionToCalendar } from './calendarLog';

/**
 * Applies `update` to the active session, or logs that session if it is already over. Every session ends here,
 * which is why it is logged once and has at most one calendar event. Resolves to whether the write succeeded.
 */
async function updateActiveSession(
	context: AppContext,
	update: (session: FocusSession, instant: Instant) => FocusSession,
): Promise<boolean> {
	const result = await runAction(context, draft => {
		const activeSession = findActiveSession(draft.tables);
		if (!activeSession) return undefined;
		const resolved = resolveSession(activeSession, findSessionCard(draft.tables, activeSession), draft.now.instant);
		const session = resolved.endedAt === null ? update(resolved, draft.now.instant) : resolved;
		draft.set('focusSessions', session.id, session);
		return session;
	});
	const session = isSuccess(result) ? result.value : undefined;
	if (session?.completed) context.adapters.haptics.play('success');
	if (session?.endedAt) logSessionToCalendar(context, session);
	return isSuccess(result);
}

/** Logs the active session if its time has run out or its card is no longer open. */
export function logEndedSession(context: AppContext): Promise<boolean> {
	return updateActiveSession(context, session => session);
}

export function pauseFocus(context: AppContext): Promise<boolean> {
	return updateActiveSession(context, pauseSession);
}

export function resumeFocus(context: AppContext): Promise<boolean> {
	return updateActiveSession(context, resumeSession);
}

export function stopFocus(context: AppContext): Promise<boolean> {
	return updateActiveSession(context, endSession);
}

/** Resolves to whether a session started. None starts while another is active or on a card that is not open. */
export async function startFocus(context: AppContext, cardId: string, plannedMin: number): Promise<boolean> {
	if (!(await logEndedSession(context))) return false;
	const result = await runCardAction(context, cardId, (draft, card) => {
		validateSettings({ ...draft.tables.settings, focusMin: plannedMin });
		if (!canFocusOn(card) || findActiveSession(draft.tables)) return false;
		// An occurrence must exist as a row for the session to refer to it.
		touchCard(draft, card);
		const session = buildSession({ id: draft.createId(), cardId, plannedMin }, draft.now);
		draft.set('focusSessions', session.id, session);
		return true;
	});
	const isStarted = isSuccess(result) && result.value === true;
	if (isStarted) void requestPermission(context, 'notifications');
	return isStarted;
}
