import { millisecondsInMinute, millisecondsInSecond, secondsInMinute } from 'date-fns/constants';

import type { FocusSession } from '@/types/focus';

export function getDurationMs(session: FocusSession): number {
	return session.plannedMin * millisecondsInMinute;
}

/** Returns the epoch milliseconds at which `session` ends if it is not paused again. */
export function getPlannedEndMs(session: FocusSession): number {
	return Date.parse(session.startedAt) + session.pausedMs + getDurationMs(session);
}

/** The result stays between 0 and the duration, also when the clock is set back. */
export function getRemainingMs(session: FocusSession, nowMs: number): number {
	const stoppedAt = session.endedAt ?? session.pausedAt;
	const remainingMs = getPlannedEndMs(session) - (stoppedAt === null ? nowMs : Date.parse(stoppedAt));
	return Math.min(getDurationMs(session), Math.max(0, remainingMs));
}

/** Returns `m:ss`, rounded up so that `0:00` appears only at the end. */
export function formatCountdown(remainingMs: number): string {
	const secondCount = Math.ceil(remainingMs / millisecondsInSecond);
	return `${Math.floor(secondCount / secondsInMinute)}:${String(secondCount % secondsInMinute).padStart(2, '0')}`;
}
