import { DEFAULT_ESTIMATE_MIN } from '@/config/defaults';
import { addMonths } from '@/lib/dates/localMonth';
import type { LocalDate } from '@/types/dates';

import type { CalendarItem, ItemsByDate } from './calendarItems';
import { type DateRange, getMonthRange } from './calendarRange';

/** The agenda covers the rest of its first month and this many more. */
export const AGENDA_MONTH_COUNT = 12;
/** A run of dates without items shows only its first dates, in one row. */
export const MAX_EMPTY_DATE_COUNT = 7;

export interface DaySummary {
	cardCount: number;
	/** Null when no card of the date has an estimate. */
	loadMin: number | null;
}

export interface AgendaItemRow {
	type: 'item';
	key: string;
	date: LocalDate;
	item: CalendarItem;
	/** Present on the first row of each date. */
	summary: DaySummary | null;
}

export interface AgendaEmptyDatesRow {
	type: 'emptyDates';
	key: string;
	date: LocalDate;
	dates: LocalDate[];
}

export type AgendaRow = AgendaItemRow | AgendaEmptyDatesRow | { type: 'month'; key: string; date: LocalDate };

export interface Agenda {
	rows: AgendaRow[];
	/** True when `rows` covers every month. */
	isComplete: boolean;
}

/** A card counts on the date of its plan, or without one on its due date. An estimate defaults as in the deal. */
function calculateLoad(items: readonly CalendarItem[]): number | null {
	const estimates = items.filter(item => item.isMovable).map(item => item.card.estimateMin);
	if (estimates.every(estimate => estimate === null)) return null;
	return estimates.reduce<number>((sum, estimate) => sum + (estimate ?? DEFAULT_ESTIMATE_MIN), 0);
}

function listDateRows(itemsByDate: ItemsByDate, start: LocalDate): AgendaRow[] {
	const rows: AgendaRow[] = [];
	for (const [date, items] of itemsByDate) {
		if (date < start) continue;
		const lastRow = rows.at(-1);
		if (items.length > 0) {
			const summary = { cardCount: items.length, loadMin: calculateLoad(items) };
			items.forEach((item, index) =>
				rows.push({ type: 'item', key: item.key, date, item, summary: index === 0 ? summary : null }),
			);
		} else if (lastRow?.type !== 'emptyDates') {
			rows.push({ type: 'emptyDates', key: `empty:${date}`, date, dates: [date] });
		} else if (lastRow.dates.length < MAX_EMPTY_DATE_COUNT) {
			lastRow.dates.push(date);
		}
	}
	return rows;
}

/**
 * Returns the rows from `start` on, in whole months, until there are `minRowCount`. A later month has a heading, and
 * is omitted if it has no items.
 */
export function buildAgenda(
	getItemsByDate: (range: DateRange) => ItemsByDate,
	start: LocalDate,
	minRowCount: number,
): Agenda {
	let rows = listDateRows(getItemsByDate(getMonthRange(start)), start);
	for (let monthOffset = 1; monthOffset <= AGENDA_MONTH_COUNT; monthOffset++) {
		if (rows.length >= minRowCount) return { rows, isComplete: false };
		const range = getMonthRange(addMonths(start, monthOffset));
		const dateRows = listDateRows(getItemsByDate(range), start);
		if (dateRows.some(row => row.type === 'item')) {
			rows = rows.concat({ type: 'month', key: `month:${range.start}`, date: range.start }, dateRows);
		}
	}
	return { rows, isComplete: true };
}

/** Returns the date that `row` shows at `xFraction` of the width right of the date headings. */
export function findRowDate(row: AgendaRow, xFraction: number): LocalDate {
	if (row.type !== 'emptyDates') return row.date;
	const index = Math.min(row.dates.length - 1, Math.floor(xFraction * MAX_EMPTY_DATE_COUNT));
	return row.dates[index] ?? row.date;
}
