import { getDueDate } from '@/lib/cards/deadline';
import { compareByTimeAndPriority, compareNullLast } from '@/lib/compare';
import { addDays } from '@/lib/dates/localDate';
import { getHandCardIds } from '@/lib/deal/hand';
import { groupRows } from '@/lib/tables/groupRows';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

import { listDeckCards } from './listOpenCards';

export const BUCKETS = ['today', 'thisWeek', 'someday', 'noDate'] as const;
export type Bucket = (typeof BUCKETS)[number];

const THIS_WEEK_DAY_COUNT = 6;

export function getBucketDate(card: Card): LocalDate | null {
	return card.plannedDate ?? getDueDate(card);
}

function getBucket(date: LocalDate | null, today: LocalDate, weekEnd: LocalDate): Bucket {
	if (date === null) return 'noDate';
	if (date <= today) return 'today';
	return date <= weekEnd ? 'thisWeek' : 'someday';
}

/** Orders the cards of one date. Among equals the newest comes first. */
function compareCards(first: Card, second: Card): number {
	return (
		compareByTimeAndPriority(first, second) ||
		compareNullLast(second.createdAt, first.createdAt) ||
		compareNullLast(first.id, second.id)
	);
}

/**
 * Reorders the cards of Today outside the hand, which come sorted by date: those due by `today` first, by deadline,
 * then the plans of `today`, then the missed plans. Late cards thus lead at any time of day.
 */
function orderTodayCards(cards: Card[], today: LocalDate): Card[] {
	const dueCards: Card[] = [];
	const plannedCards: Card[] = [];
	const missedCards: Card[] = [];
	for (const card of cards) {
		const dueDate = getDueDate(card);
		if (dueDate !== null && dueDate <= today) dueCards.push(card);
		else if (card.plannedDate === today) plannedCards.push(card);
		else missedCards.push(card);
	}
	return dueCards.sort((first, second) => compareNullLast(first.dueAt, second.dueAt)).concat(plannedCards, missedCards);
}

/** Returns the cards of each bucket, by date. Today lists the hand first, then late deadlines. */
export const groupDeckCards = memoizeSelector((tables, today): Record<Bucket, Card[]> => {
	const handIndexes = new Map(getHandCardIds(tables, today).map((cardId, index) => [cardId, index]));
	const weekEnd = addDays(today, THIS_WEEK_DAY_COUNT);
	const handCards: Card[] = [];
	const otherCards: Card[] = [];
	for (const card of listDeckCards(tables, today)) (handIndexes.has(card.id) ? handCards : otherCards).push(card);

	const buckets: Record<Bucket, Card[]> = { today: [], thisWeek: [], someday: [], noDate: [] };
	const dateGroups = [...groupRows(otherCards, getBucketDate)].sort(([first], [second]) =>
		compareNullLast(first, second),
	);
	for (const [date, cards] of dateGroups) {
		const bucket = buckets[getBucket(date, today, weekEnd)];
		for (const card of cards.sort(compareCards)) bucket.push(card);
	}

	const getHandIndex = (card: Card) => handIndexes.get(card.id) ?? 0;
	handCards.sort((first, second) => getHandIndex(first) - getHandIndex(second));
	return { ...buckets, today: handCards.concat(orderTodayCards(buckets.today, today)) };
});
