import { isPristine, type Occurrence } from '@/lib/cards/cardState';
import { deleteCard } from '@/lib/cards/writeCard';
import { toLocalDate } from '@/lib/dates/localDate';
import { getHandCardIds } from '@/lib/deal/hand';
import type { Draft } from '@/lib/tables/Draft';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { listSeries } from './listSeries';

/** Returns whether `card` is in the hand of `date`, has a requested reminder to come, or has a running session. */
function isInUse(tables: Tables, card: Occurrence, date: LocalDate): boolean {
	return (
		getHandCardIds(tables, date).includes(card.id) ||
		(card.extraReminderAt !== null && toLocalDate(new Date(card.extraReminderAt)) >= date) ||
		[...tables.focusSessions.values()].some(
			session => session.cardId === card.id && session.endedAt === null && session.pausedAt === null,
		)
	);
}

/** Returns the stored occurrences that have lapsed by `date`: a later one has arrived, and the user set nothing. */
export function listSupersededOccurrences(tables: Tables, date: LocalDate): Occurrence[] {
	return listSeries(tables, date).flatMap(({ rule, currentDate, openOccurrences }) =>
		currentDate === null || rule.isCompletionBased
			? []
			: openOccurrences.filter(
					card => card.occurrenceDate < currentDate && isPristine(card) && !isInUse(tables, card, date),
				),
	);
}

export function deleteSupersededOccurrences(draft: Draft): void {
	for (const card of listSupersededOccurrences(draft.tables, draft.now.planningDate)) deleteCard(draft, card.id);
}
