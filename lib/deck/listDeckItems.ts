import { groupRows } from '@/lib/tables/groupRows';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

import { applyFilter, type CardFilter } from './cardFilter';
import { type Bucket, BUCKETS, getBucketDate } from './groupDeckCards';

export type CardsByBucket = Record<Bucket, readonly Card[]>;

/** One row of the Deck's list: a bucket's header, a day's heading or a card. */
export type DeckItem = { bucket: Bucket } | { date: LocalDate } | Card;

export interface DeckItems {
	items: DeckItem[];
	/** The index in `items` of each bucket's header, in the order of `BUCKETS`. */
	headerIndexes: number[];
}

export function filterBuckets({ today, thisWeek, someday, noDate }: CardsByBucket, filter: CardFilter): CardsByBucket {
	return {
		today: applyFilter(today, filter),
		thisWeek: applyFilter(thisWeek, filter),
		someday: applyFilter(someday, filter),
		noDate: applyFilter(noDate, filter),
	};
}

export function listBucketCards({ today, thisWeek, someday, noDate }: CardsByBucket): Card[] {
	return today.concat(thisWeek, someday, noDate);
}

function insertDayHeadings(cards: readonly Card[]): DeckItem[] {
	return [...groupRows(cards, getBucketDate)].flatMap(([date, dayCards]) =>
		date === null ? dayCards : [{ date }, ...dayCards],
	);
}

/** Returns the rows of the Deck. A collapsed bucket has only its header, and This week has a heading for each day. */
export function listDeckItems(cardsByBucket: CardsByBucket, collapsedBuckets: readonly Bucket[]): DeckItems {
	let items: DeckItem[] = [];
	const headerIndexes: number[] = [];
	for (const bucket of BUCKETS) {
		const cards = collapsedBuckets.includes(bucket) ? [] : cardsByBucket[bucket];
		headerIndexes.push(items.length);
		items = items.concat({ bucket }, bucket === 'thisWeek' ? insertDayHeadings(cards) : cards);
	}
	return { items, headerIndexes };
}
