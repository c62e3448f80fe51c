import { getDueDate, getDueTime } from '@/lib/cards/deadline';
import { isVirtual } from '@/lib/cards/findCard';
import { compareNullLast } from '@/lib/compare';
import { listDates } from '@/lib/dates/localDate';
import { listCardsInRange } from '@/lib/deck/listCardsInRange';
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
}

/** Has an entry for every date of the range, in date order. */
export type ItemsByDate = ReadonlyMap<LocalDate, readonly CalendarItem[]>;

export interface CalendarPage extends DateRange {
	itemsByDate: ItemsByDate;
	holidays: HolidaysByDate;
}

function listCardItems(tables: Tables, card: Card): CalendarItem[] {
	const { id, plannedDate, plannedTime } = card;
	const dueDate = getDueDate(card);
	const isDone = card.status === 'done';
	const planKind = isVirtual(tables, card) ? 'virtual' : 'plan';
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

/** `storedDoneCards` comes from the database. Where `tables` has the same card, its version is newer and is used. */
export function groupItemsByDate(
	tables: Tables,
	today: LocalDate,
	{ start, end }: DateRange,
	storedDoneCards: readonly Card[],
): ItemsByDate {
	const cards = [
		...listCardsInRange(tables, today, start, end),
		...[...tables.cards.values()].filter(card => card.status === 'done'),
		...storedDoneCards.filter(card => !tables.cards.has(card.id)),
	];
	const itemsByDate = new Map<LocalDate, CalendarItem[]>(listDates(start, end).map(date => [date, []]));
	for (const item of cards.flatMap(card => listCardItems(tables, card))) itemsByDate.get(item.date)?.push(item);
	for (const items of itemsByDate.values()) items.sort(compareItems);
	return itemsByDate;
}

const TRUNCATION_RANKS: Record<CalendarItem['kind'], number> = { plan: 0, deadline: 0, virtual: 1, done: 2 };

/**
 * Fits `items` into `lineCount` lines. When they do not all fit, the last line is left for `overflowCount`, and
 * stored cards come first so that daily repeats do not hide them.
 */
export function truncateItems(items: readonly CalendarItem[], lineCount: number) {
	if (items.length <= lineCount) return { visibleItems: items, overflowCount: 0 };
	const visibleItems = [...items]
		.sort((a, b) => TRUNCATION_RANKS[a.kind] - TRUNCATION_RANKS[b.kind])
		.slice(0, lineCount - 1);
	return { visibleItems, overflowCount: items.length - visibleItems.length };
}
