import { isPristine, type Occurrence } from '@/lib/cards/cardState';
import { deleteCard } from '@/lib/cards/writeCard';
import { createMoment } from '@/lib/dates/localTime';
import { getHandCardIds } from '@/lib/deal/hand';
import type { Draft } from '@/lib/tables/Draft';
import type { Instant, LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { listSeries } from './listSeries';

/**
 * Returns the stored occurrences that have lapsed by `date`: a later one has arrived, and the user has neither set
 * anything on them nor put them in that date's hand. They are not dealt.
 */
export function listSupersededOccurrences(tables: Tables, date: LocalDate): Occurrence[] {
	const handCardIds = getHandCardIds(tables, date);
	return listSeries(tables, date).flatMap(({ rule, currentDate, openOccurrences }) =>
		currentDate === null || rule.isCompletionBased
			? []
			: openOccurrences.filter(
					card => card.occurrenceDate < currentDate && isPristine(card) && !handCardIds.includes(card.id),
				),
	);
}

/** Returns whether `card` has a running session, or a session end or requested reminder on today's date or later. */
function isInUse({ tables, now }: Draft, card: Occurrence): boolean {
	const isCurrent = (instant: Instant | null) =>
		instant !== null && createMoment(new Date(instant), tables.settings.dayStartTime).planningDate >= now.planningDate;
	const sessions = [...tables.focusSessions.values()].filter(session => session.cardId === card.id);
	return (
		isCurrent(card.extraReminderAt) ||
		sessions.some(({ endedAt, pausedAt }) => (endedAt === null ? pausedAt === null : isCurrent(endedAt)))
	);
}

export function deleteSupersededOccurrences(draft: Draft): void {
	for (const card of listSupersededOccurrences(draft.tables, draft.now.planningDate)) {
		if (!isInUse(draft, card)) deleteCard(draft, card.id);
	}
}
