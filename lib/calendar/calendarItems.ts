import { WORKDAYS } from '@/config/weekdays';
import { getDueDate, getDueTime } from '@/lib/cards/deadline';
import { findRule, isVirtual, isInfrequentOccurrence } from '@/lib/cards/findCard';
import { compareNullLast } from '@/lib/compare';
import { listDates } from '@/lib/dates/localDate';
import { type CardFilter, isFilterActive, matchesFilter } from '@/lib/deck/cardFilter';
import { listCardsInRange } from '@/lib/deck/listCardsInRange';
import { groupRows } from '@/lib/tables/groupRows';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { type DateRange, getRangeKey } from './calendarRange';

/** One appearance of a card on the calendar. An open card has two when it is planned and due on different dates. */
export interface CalendarItem {
	key: string;
	card: Card;
	kind: 'plan' | 'deadline' | 'done';
	date: LocalDate;
	time: LocalTime | null;
	isVirtual: boolean;
	/** True for a virtual or done occurrence of a series that repeats on five or more days of each week. */
	isDaily: boolean;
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
}

function isDailyOccurrence(tables: Tables, card: Card): boolean {
	const rule = findRule(tables, card);
	if (!rule || rule.interval > 1) return false;
	return rule.freq === 'daily' || (rule.freq === 'weekly' && rule.byWeekday.length >= WORKDAYS.length);
}

function listDoneItems(tables: Tables, card: Card): CalendarItem[] {
	const date = card.plannedDate ?? getDueDate(card);
	if (date === null) return [];
	return [
		{
			key: card.id,
			card,
			kind: 'done',
			date,
			time: card.plannedDate === null ? getDueTime(card) : card.plannedTime,
			isVirtual: false,
			isDaily: isDailyOccurrence(tables, card),
			isDue: false,
			isMovable: false,
			truncationRank: 2,
		},
	];
}

function listOpenItems(tables: Tables, card: Card): CalendarItem[] {
	const { id, plannedDate, plannedTime } = card;
	const dueDate = getDueDate(card);
	const isVirtualCard = isVirtual(tables, card);
	const isDaily = isVirtualCard && isDailyOccurrence(tables, card);
	// Virtual daily and weekly occurrences must not displace stored cards or monthly and yearly occurrences.
	const truncationRank = isVirtualCard && !isInfrequentOccurrence(tables, card) ? 1 : 0;

	function createItem(kind: 'plan' | 'deadline', date: LocalDate, time: LocalTime | null): CalendarItem {
		return {
			key: kind === 'plan' ? id : `${id}:deadline`,
			card,
			kind,
			date,
			time,
			isVirtual: isVirtualCard,
			isDaily,
			isDue: date === dueDate,
			isMovable: kind === 'plan' || plannedDate === null,
			truncationRank,
		};
	}

	const items = plannedDate === null ? [] : [createItem('plan', plannedDate, plannedTime)];
	if (dueDate !== null && dueDate !== plannedDate) items.push(createItem('deadline', dueDate, getDueTime(card)));
	return items;
}

function getOrderGroup({ kind, time, isDue }: CalendarItem): number {
	if (kind === 'done') return 2;
	return isDue && time === null ? 0 : 1;
}

/** All-day deadlines first and done cards last; between them by time, untimed last; then by priority. */
function compareItems(a: CalendarItem, b: CalendarItem): number {
	return (
		getOrderGroup(a) - getOrderGroup(b) ||
		compareNullLast(a.time, b.time) ||
		Number(b.isDue) - Number(a.isDue) ||
		b.card.priority - a.card.priority ||
		Number(a.isVirtual) - Number(b.isVirtual) ||
		compareNullLast(a.key, b.key)
	);
}

/** Dates without one of `newItems` keep their lists, so their cells need not render again. */
function addItems(itemsByDate: ItemsByDate, newItems: readonly CalendarItem[]): ItemsByDate {
	if (newItems.length === 0) return itemsByDate;
	const result = new Map(itemsByDate);
	for (const [date, items] of groupRows(newItems, item => item.date)) {
		const previousItems = itemsByDate.get(date);
		if (previousItems) result.set(date, previousItems.concat(items).sort(compareItems));
	}
	return result;
}

const getRangeCache = memoizeSelector(() => new Map<string, ItemsByDate>());

/** Returns the items of the open cards and virtual occurrences in `range`. The result is cached until a write. */
export function getOpenItemsByDate(tables: Tables, today: LocalDate, range: DateRange): ItemsByDate {
	const cache = getRangeCache(tables, today);
	const itemsByDate =
		cache.get(getRangeKey(range)) ??
		addItems(
			new Map(listDates(range.start, range.end).map(date => [date, []])),
			listCardsInRange(tables, today, range.start, range.end).flatMap(card => listOpenItems(tables, card)),
		);
	cache.set(getRangeKey(range), itemsByDate);
	return itemsByDate;
}

/** Adds the done cards of `tables` and `storedCards`. Where both have a card, the version in `tables` is newer. */
export function addDoneItems(itemsByDate: ItemsByDate, tables: Tables, storedCards: readonly Card[]): ItemsByDate {
	const doneCards = [...tables.cards.values()]
		.filter(card => card.status === 'done')
		.concat(storedCards.filter(card => !tables.cards.has(card.id)));
	return addItems(
		itemsByDate,
		doneCards.flatMap(card => listDoneItems(tables, card)),
	);
}

export function filterItems(itemsByDate: ItemsByDate, filter: CardFilter): ItemsByDate {
	if (!isFilterActive(filter)) return itemsByDate;
	return new Map(
		[...itemsByDate].map(([date, items]) => [date, items.filter(item => matchesFilter(item.card, filter))]),
	);
}

/** Returns a function that gives the page of a range, and the same object until its `doneCards` change. */
export function createPageSelector(tables: Tables, today: LocalDate, filter: CardFilter) {
	const cache = new Map<string, { doneCards: readonly Card[] | undefined; page: CalendarPage }>();
	return (range: DateRange, doneCards: readonly Card[] | undefined): CalendarPage => {
		const entry = cache.get(getRangeKey(range));
		if (entry && entry.doneCards === doneCards) return entry.page;
		const itemsByDate = addDoneItems(getOpenItemsByDate(tables, today, range), tables, doneCards ?? []);
		const page = { ...range, itemsByDate: filterItems(itemsByDate, filter) };
		cache.set(getRangeKey(range), { doneCards, page });
		return page;
	};
}

/** Fits `items` into `lineCount` lines. When they do not all fit, `reservedLineCount` are left for `overflowCount`. */
export function truncateItems(items: readonly CalendarItem[], lineCount: number, reservedLineCount = 1) {
	if (items.length <= lineCount) return { visibleItems: items, overflowCount: 0 };
	const visibleItems = [...items]
		.sort((a, b) => a.truncationRank - b.truncationRank)
		.slice(0, lineCount - reservedLineCount);
	return { visibleItems, overflowCount: items.length - visibleItems.length };
}
