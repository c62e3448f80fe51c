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

function getBucketDate(card: Card): LocalDate | null {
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

/** Returns the cards of each bucket, by date. Today lists the hand first. */
export const groupDeckCards = memoizeSelector((tables, today): Record<Bucket, Card[]> => {
	const handCardIds = getHandCardIds(tables, today);
	const weekEnd = addDays(today, THIS_WEEK_DAY_COUNT);
	const handCards: Card[] = [];
	const otherCards: Card[] = [];
	for (const card of listDeckCards(tables, today)) (handCardIds.includes(card.id) ? handCards : otherCards).push(card);

	handCards.sort((first, second) => handCardIds.indexOf(first.id) - handCardIds.indexOf(second.id));
	const buckets: Record<Bucket, Card[]> = { today: handCards, thisWeek: [], someday: [], noDate: [] };
	const dateGroups = [...groupRows(otherCards, getBucketDate)].sort(([first], [second]) =>
		compareNullLast(first, second),
	);
	for (const [date, cards] of dateGroups) {
		const bucket = buckets[getBucket(date, today, weekEnd)];
		for (const card of cards.sort(compareCards)) bucket.push(card);
	}
	return buckets;
});
