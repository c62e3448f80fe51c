import { selectFocusSession } from '@/db/focusSessions';
import { endSession } from '@/lib/focus/sessionState';
import { getRemainingMs } from '@/lib/focus/sessionTime';
import type { SqlExecutor } from '@/types/adapters/database';
import type { Instant } from '@/types/dates';
import type { FocusSession } from '@/types/focus';

/**
 * Returns the `sessions` of a snapshot or backup, which are about to replace those in `sql`. A session that
 * was active at `takenAt` takes its stored state, so that it is not logged a second time. Without a stored state
 * it ends at `takenAt`, unless it would still be active at `now`.
 */
export async function resolveRestoredSessions(
	sql: SqlExecutor,
	sessions: FocusSession[],
	{ takenAt, now }: { takenAt: Instant; now: Instant },
): Promise<FocusSession[]> {
	const session = sessions.find(({ endedAt }) => endedAt === null);
	if (!session) return sessions;

	const storedSession = await selectFocusSession(sql, session.id);
	const isStillActive = getRemainingMs(session, Date.parse(now)) > 0;
	const resolvedSession = storedSession ?? (isStillActive ? session : endSession(session, takenAt));
	return sessions.map(entry => (entry === session ? { ...resolvedSession, cardId: session.cardId } : entry));
}
