import { getDueDate, getDueTime } from '@/lib/cards/deadline';
import { isVirtual } from '@/lib/cards/findCard';
import { compareNullLast } from '@/lib/compare';
import { listDates } from '@/lib/dates/localDate';
import { listCardsInRange } from '@/lib/deck/listCardsInRange';
import { isInfrequentOccurrence } from '@/lib/series/isInfrequentOccurrence';
import { groupRows } from '@/lib/tables/groupRows';
import type { Card } from '@/types/card';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { Tables } from '@/types/tables';

import type { DateRange } from './calendarRange';
import type { HolidaysByDate } from './holidays';

/** One appearance of a card on the calendar. An open card has two when it is planned and due on different dates. */
export interface CalendarItem {
	key: string;
	card: Card;
	kind: 'plan' | 'virtual' | 'deadline' | 'done';
	date: LocalDate;
	time: LocalTime | null;
	/** True when the card is open and its deadline is on `date`. */
	isDue: boolean;
	/** False for a done card, and for the deadline of a card that has a plan to move instead. */
	isMovable: boolean;
	/** The lowest ranks stay visible when the items of a date do not all fit. */
	truncationRank: number;
}

/** Has an entry for every date of the range, in date order. */
export type ItemsByDate = ReadonlyMap<LocalDate, readonly CalendarItem[]>;

export interface CalendarPage extends DateRange {
	itemsByDate: ItemsByDate;
	holidays: HolidaysByDate;
}

/** Daily and weekly repeats must not hide stored cards, rent or birthdays, and done cards must hide nothing. */
function getTruncationRank(tables: Tables, card: Card): number {
	if (card.status === 'done') return 2;
	return isVirtual(tables, card) && !isInfrequentOccurrence(tables, card) ? 1 : 0;
}

function listCardItems(tables: Tables, card: Card): CalendarItem[] {
	const { id, plannedDate, plannedTime } = card;
	const dueDate = getDueDate(card);
	const isDone = card.status === 'done';
	const planKind = isVirtual(tables, card) ? 'virtual' : 'plan';
	const truncationRank = getTruncationRank(tables, card);
	const items: CalendarItem[] = [];
	if (plannedDate !== null) {
		const isDue = !isDone && dueDate === plannedDate;
		items.push({
			key: id,
			card,
			kind: isDone ? 'done' : planKind,
			date: plannedDate,
			time: plannedTime,
			isDue,
			isMovable: !isDone,
			truncationRank,
		});
	}
	// A virtual occurrence and a done card appear once.
	const hasDeadlineItem = plannedDate === null || (!isDone && planKind === 'plan' && dueDate !== plannedDate);
	if (dueDate !== null && hasDeadlineItem) {
		items.push({
			key: `${id}:deadline`,
			card,
			kind: isDone ? 'done' : 'deadline',
			date: dueDate,
			time: getDueTime(card),
			isDue: !isDone,
			isMovable: !isDone && plannedDate === null,
			truncationRank,
		});
	}
	return items;
}

/** Open before done; then by time, untimed last; then deadlines, priority and stored cards first. */
function compareItems(a: CalendarItem, b: CalendarItem): number {
	return (
		Number(a.kind === 'done') - Number(b.kind === 'done') ||
		compareNullLast(a.time, b.time) ||
		Number(b.isDue) - Number(a.isDue) ||
		b.card.priority - a.card.priority ||
		Number(a.kind === 'virtual') - Number(b.kind === 'virtual') ||
		compareNullLast(a.key, b.key)
	);
}

/** Dates on which none of `cards` appears keep their lists, so their cells need not render again. */
function addCardItems(itemsByDate: ItemsByDate, tables: Tables, cards: readonly Card[]): ItemsByDate {
	const newItems = cards.flatMap(card => listCardItems(tables, card));
	const result = new Map(itemsByDate);
	for (const [date, items] of groupRows(newItems, item => item.date)) {
		const previousItems = itemsByDate.get(date);
		if (previousItems) result.set(date, previousItems.concat(items).sort(compareItems));
	}
	return result;
}

/** Returns the items of the cards in `tables` and of the virtual occurrences. */
export function groupItemsByDate(tables: Tables, today: LocalDate, { start, end }: DateRange): ItemsByDate {
	const emptyDates: ItemsByDate = new Map(listDates(start, end).map(date => [date, []]));
	const doneCards = [...tables.cards.values()].filter(card => card.status === 'done');
	return addCardItems(emptyDates, tables, listCardsInRange(tables, today, start, end).concat(doneCards));
}

/** `doneCards` comes from the database. Where `tables` has the same card, its version is newer and stays. */
export function addStoredDoneCards(itemsByDate: ItemsByDate, tables: Tables, doneCards: readonly Card[]): ItemsByDate {
	const missingCards = doneCards.filter(card => !tables.cards.has(card.id));
	return missingCards.length === 0 ? itemsByDate : addCardItems(itemsByDate, tables, missingCards);
}

/** Fits `items` into `lineCount` lines. When they do not all fit, the last line is left for `overflowCount`. */
export function truncateItems(items: readonly CalendarItem[], lineCount: number) {
	if (items.length <= lineCount) return { visibleItems: items, overflowCount: 0 };
	const visibleItems = [...items].sort((a, b) => a.truncationRank - b.truncationRank).slice(0, lineCount - 1);
	return { visibleItems, overflowCount: items.length - visibleItems.length };
}
