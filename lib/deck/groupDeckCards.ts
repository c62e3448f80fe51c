import { getDueDate } from '@/lib/cards/deadline';
import { compareNullLast } from '@/lib/compare';
import { addDays } from '@/lib/dates/localDate';
import { getHandCardIds } from '@/lib/deal/hand';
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

interface DatedCard {
	card: Card;
	date: LocalDate | null;
}

/** Orders by date and time, then by priority, then newest first. */
function compareDatedCards(first: DatedCard, second: DatedCard): number {
	return (
		compareNullLast(first.date, second.date) ||
		compareNullLast(first.card.plannedTime, second.card.plannedTime) ||
		second.card.priority - first.card.priority ||
		compareNullLast(second.card.createdAt, first.card.createdAt) ||
		compareNullLast(first.card.id, second.card.id)
	);
}

/** Returns the cards of each bucket in display order. Today lists the hand first. */
export const groupDeckCards = memoizeSelector((tables, today): Record<Bucket, Card[]> => {
	const handCardIds = getHandCardIds(tables, today);
	const weekEnd = addDays(today, THIS_WEEK_DAY_COUNT);
	const handCards: Card[] = [];
	const datedCards: DatedCard[] = [];
	for (const card of listDeckCards(tables, today)) {
		if (handCardIds.includes(card.id)) handCards.push(card);
		else datedCards.push({ card, date: getBucketDate(card) });
	}

	handCards.sort((first, second) => handCardIds.indexOf(first.id) - handCardIds.indexOf(second.id));
	const buckets: Record<Bucket, Card[]> = { today: handCards, thisWeek: [], someday: [], noDate: [] };
	for (const { card, date } of datedCards.sort(compareDatedCards)) buckets[getBucket(date, today, weekEnd)].push(card);
	return buckets;
});
