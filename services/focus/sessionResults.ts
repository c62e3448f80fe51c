import { selectFocusMinutes } from '@/db/focusSessions';
import { runQuery } from '@/services/actions/runQuery';
import type { AppContext } from '@/services/app/AppContext';
import { setFlag } from '@/services/app/flags';
import type { AppState } from '@/store/appStore';

const ACKNOWLEDGED_SESSION_FLAG = 'acknowledgedFocusSessionId';

/** Records that the user has seen the result of a session. */
export function acknowledgeSession(context: AppContext, sessionId: string): Promise<void> {
	return setFlag(context, ACKNOWLEDGED_SESSION_FLAG, sessionId);
}

export function selectAcknowledgedSessionId(state: AppState): string | undefined {
	return state.flags[ACKNOWLEDGED_SESSION_FLAG];
}

export function getFocusMinutes(context: AppContext, cardId: string): Promise<number> {
	return runQuery(context, sql => selectFocusMinutes(sql, cardId));
}
