import { millisecondsInMinute } from 'date-fns/constants';

import { isTemplate } from '@/lib/cards/cardState';
import type { Card } from '@/types/card';
import type { Instant, Moment } from '@/types/dates';
import type { FocusSession } from '@/types/focus';
import type { Tables } from '@/types/tables';

import { getDurationMs, getPlannedEndMs, getRemainingMs } from './sessionTime';

export function canFocusOn(card: Card | undefined): card is Card {
	return card?.status === 'open' && !isTemplate(card);
}

export function buildSession(fields: Pick<FocusSession, 'id' | 'cardId' | 'plannedMin'>, now: Moment): FocusSession {
	return {
		...fields,
		startedAt: now.instant,
		localDate: now.planningDate,
		endedAt: null,
		minutes: 0,
		completed: false,
		pausedAt: null,
		pausedMs: 0,
		calendarEventId: null,
	};
}

/** Returns the session that is running or paused, or whose end is not logged yet. */
export function findActiveSession(tables: Pick<Tables, 'focusSessions'>): FocusSession | undefined {
	return [...tables.focusSessions.values()].find(session => session.endedAt === null);
}

/** Returns the active session or, without one, the last session that ended since launch. */
export function findLatestSession(tables: Pick<Tables, 'focusSessions'>): FocusSession | undefined {
	return findActiveSession(tables) ?? [...tables.focusSessions.values()].at(-1);
}

export function findSessionCard(tables: Pick<Tables, 'cards'>, session: FocusSession): Card | undefined {
	return session.cardId === null ? undefined : tables.cards.get(session.cardId);
}

export function pauseSession(session: FocusSession, instant: Instant): FocusSession {
	return { ...session, pausedAt: session.pausedAt ?? instant };
}

export function resumeSession(session: FocusSession, instant: Instant): FocusSession {
	if (session.pausedAt === null) return session;
	const pauseMs = Math.max(0, Date.parse(instant) - Date.parse(session.pausedAt));
	return { ...session, pausedAt: null, pausedMs: session.pausedMs + pauseMs };
}

/** Ends `session` at `instant`, or earlier if it was paused or its time ran out before then. */
export function endSession(session: FocusSession, instant: Instant): FocusSession {
	const remainingMs = getRemainingMs(session, Date.parse(instant));
	return {
		...session,
		endedAt: new Date(getPlannedEndMs(session) - remainingMs).toISOString(),
		minutes: Math.floor((getDurationMs(session) - remainingMs) / millisecondsInMinute),
		completed: remainingMs === 0,
		pausedAt: null,
	};
}

/**
 * Returns `session` as it stands at `instant`: ended if its time has run out or its card is no longer open,
 * and otherwise the same object.
 */
export function resolveSession(session: FocusSession, card: Card | undefined, instant: Instant): FocusSession {
	if (session.endedAt !== null) return session;
	if (card?.status !== 'open') return endSession(session, card?.doneAt ?? card?.burnedAt ?? instant);
	return getRemainingMs(session, Date.parse(instant)) === 0 ? endSession(session, instant) : session;
}
