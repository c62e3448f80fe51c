import { millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';

import { findLatestSession, findSessionCard, resolveSession } from '@/lib/focus/sessionState';
import { getPlannedEndMs, getRemainingMs } from '@/lib/focus/sessionTime';
import type { Card } from '@/types/card';
import type { FocusSession } from '@/types/focus';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';
import { useTables } from './useTables';

const POLL_INTERVAL_MS = 200;

export interface FocusSessionView {
	/** It has `endedAt` as soon as it is over, which can be before it is logged. */
	session: FocusSession;
	/** Undefined after the card is purged. */
	card: Card | undefined;
	/** Rounded up to whole seconds. */
	remainingMs: number;
}

function useRemainingMs(session: FocusSession | undefined): number {
	const { clock } = useAppContext().adapters;
	const isForeground = useAppStore(state => state.isForeground);
	const isTicking = isForeground && session?.endedAt === null && session.pausedAt === null;
	const subscribe = useCallback(
		(onChange: () => void) => {
			const interval = isTicking ? setInterval(onChange, POLL_INTERVAL_MS) : undefined;
			return () => clearInterval(interval);
		},
		[isTicking],
	);
	return useSyncExternalStore(subscribe, () => {
		const remainingMs = session ? getRemainingMs(session, clock.getNow().getTime()) : 0;
		return Math.ceil(remainingMs / millisecondsInSecond) * millisecondsInSecond;
	});
}

/** Returns the active session or the last one since launch, and re-renders once a second while it runs. */
export function useFocusSession(): FocusSessionView | null {
	const session = useTables(findLatestSession);
	const card = useTables(tables => session && findSessionCard(tables, session));
	const remainingMs = useRemainingMs(session);
	if (!session) return null;
	const instant = new Date(getPlannedEndMs(session) - remainingMs).toISOString();
	return { session: resolveSession(session, card, instant), card, remainingMs };
}
