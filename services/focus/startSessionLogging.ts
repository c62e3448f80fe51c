import { millisecondsInMinute } from 'date-fns/constants';

import { findActiveSession, findSessionCard } from '@/lib/focus/sessionState';
import { getRemainingMs } from '@/lib/focus/sessionTime';
import type { AppContext } from '@/services/app/AppContext';
import { startReconciler } from '@/services/app/backgroundTasks';
import { refreshDay } from '@/services/hand/refreshDay';
import type { AppState } from '@/store/appStore';
import type { LocalTime } from '@/types/dates';

import { logEndedSession } from './sessionActions';

/** A timeout can fire slightly before the clock reaches its end. */
const TIMEOUT_MARGIN_MS = 50;

/** Returns whether the session's card is done or burned and undo can still reopen it, which continues the session. */
function isUndoPending({ tables, toast }: AppState): boolean {
	const session = findActiveSession(tables);
	const card = session && findSessionCard(tables, session);
	return card !== undefined && card.status !== 'open' && toast?.undoChanges?.cards.has(card.id) === true;
}

function selectInputs(state: AppState): unknown[] {
	const session = findActiveSession(state.tables);
	if (!session) return [];
	const { tables, calendarDate, time, isForeground } = state;
	return [session, findSessionCard(tables, session), calendarDate, time, isForeground, isUndoPending(state)];
}

/** Logs the active session once it is over. It waits for the foreground, where the user can see the result. */
export function startSessionLogging(context: AppContext): void {
	let endTimeout: ReturnType<typeof setTimeout> | undefined;
	let failureTime: LocalTime | undefined;

	async function logSessionIfEnded() {
		const state = context.store.getState();
		// A rollback changes the inputs, so a failed write would otherwise be retried without pause.
		if (!state.isForeground || isUndoPending(state) || state.time === failureTime) return;
		failureTime = (await logEndedSession(context)) ? undefined : state.time;
		// The session may have kept an occurrence from lapsing.
		if (findActiveSession(state.tables) && !findActiveSession(context.store.getState().tables))
			await refreshDay(context);
	}

	/** The store's time changes once a minute, so the last minute needs a timeout. */
	function scheduleEndTimeout() {
		const session = findActiveSession(context.store.getState().tables);
		if (!session || session.pausedAt !== null) return;
		const remainingMs = getRemainingMs(session, context.adapters.clock.getNow().getTime());
		if (remainingMs === 0 || remainingMs >= millisecondsInMinute) return;
		endTimeout = setTimeout(requestReconciliation, remainingMs + TIMEOUT_MARGIN_MS);
	}

	async function reconcileSession() {
		clearTimeout(endTimeout);
		await logSessionIfEnded();
		scheduleEndTimeout();
	}

	const requestReconciliation = startReconciler(context, selectInputs, reconcileSession, { name: 'Focus log' });
	context.subscriptions.push(() => clearTimeout(endTimeout));
}
