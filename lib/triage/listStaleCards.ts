import { startOfDay } from 'date-fns/startOfDay';

import { STALE_DAY_COUNT } from '@/config/triage';
import { isDeferred } from '@/lib/cards/cardState';
import { compareNullLast } from '@/lib/compare';
import { addDays, parseLocalDate } from '@/lib/dates/localDate';
import { listMissedPlans } from '@/lib/deal/undealtCards';
import { listDeckCards } from '@/lib/deck/listOpenCards';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';
import type { TriageSource } from '@/types/triage';

/** Returns whether `card` is open, and neither snoozed, planned after `today` nor part of a series. */
export function isTriageCandidate(card: Card, today: LocalDate): boolean {
	return card.status === 'open' && card.ruleId === null && !isDeferred(card, today);
}

/** Returns the triage candidates that are untouched for `STALE_DAY_COUNT` calendar days or more. */
export const listStaleCards = memoizeSelector((tables, today): readonly Card[] => {
	const staleCutoff = startOfDay(parseLocalDate(addDays(today, 1 - STALE_DAY_COUNT))).toISOString();
	return listDeckCards(tables, today).filter(
		card => card.lastTouchedAt < staleCutoff && isTriageCandidate(card, today),
	);
});

export function listTriageCards(tables: Tables, today: LocalDate, source: TriageSource): readonly Card[] {
	return source === 'stale' ? listStaleCards(tables, today) : listMissedPlans(tables, today);
}

/** Returns the `count` cards untouched longest or, of missed plans, planned earliest, without sorting the others. */
export function listOldestCards(cards: readonly Card[], count: number, source: TriageSource = 'stale'): Card[] {
	const sortField = source === 'stale' ? 'lastTouchedAt' : 'plannedDate';
	const compareAge = (first: Card, second: Card) => compareNullLast(first[sortField], second[sortField]);
	const oldestCards: Card[] = [];
	cards.forEach(card => {
		const newestKept = oldestCards[count - 1];
		if (newestKept && compareAge(card, newestKept) >= 0) return;
		oldestCards.push(card);
		oldestCards.sort(compareAge).splice(count);
	});
	return oldestCards;
}
