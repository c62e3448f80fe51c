import { startOfDay } from 'date-fns/startOfDay';

import { STALE_DAY_COUNT } from '@/config/triage';
import { isPlannedLater } from '@/lib/cards/cardState';
import { compareNullLast } from '@/lib/compare';
import { addDays, parseLocalDate } from '@/lib/dates/localDate';
import { listDeckCards } from '@/lib/deck/listOpenCards';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';

/** Returns the cards untouched for STALE_DAY_COUNT calendar days or more that nothing else will bring up. */
export const listStaleCards = memoizeSelector((tables, today): readonly Card[] => {
	const firstFreshInstant = startOfDay(parseLocalDate(addDays(today, 1 - STALE_DAY_COUNT))).toISOString();
	return listDeckCards(tables, today).filter(
		card => card.lastTouchedAt < firstFreshInstant && card.ruleId === null && !isPlannedLater(card, today),
	);
});

/** Returns the `count` cards that have been untouched longest, oldest first, without sorting the others. */
export function listOldestCards(cards: readonly Card[], count: number): Card[] {
	const oldestCards: Card[] = [];
	cards.forEach(card => {
		const newestKept = oldestCards[count - 1];
		if (newestKept && card.lastTouchedAt >= newestKept.lastTouchedAt) return;
		oldestCards.push(card);
		oldestCards.sort((first, second) => compareNullLast(first.lastTouchedAt, second.lastTouchedAt)).splice(count);
	});
	return oldestCards;
}
