import type { LocalDate } from '@/types/dates';
import type { DateOrder } from '@/types/import';

import type { ImportError } from '../ImportError';
import type { CsvTable } from './csvTable';
import { foldCell } from './foldCell';
import { parseDateCell, YEAR_LAST_PATTERN } from './parseDateCell';
import { createCellError, getCell } from './parseRecord';

const MONTH_COUNT = 12;
const NEAR_YEAR_COUNT = 3;

/** Returns `ambiguous` when both orders give different dates, and null when the order does not matter. */
function getOrderOfCell(text: string, today: LocalDate): DateOrder | 'ambiguous' | null {
	const [, firstText, secondText, yearText] = YEAR_LAST_PATTERN.exec(foldCell(text)) ?? [];
	const first = Number(firstText);
	const second = Number(secondText);
	if (yearText === undefined || first === second) return null;
	// In 2027, 27/1/13 may be written year first.
	if (yearText.length === 2 && Math.abs(first - Number(today.slice(2, 4))) <= NEAR_YEAR_COUNT) return 'ambiguous';
	if (first > MONTH_COUNT) return second > MONTH_COUNT ? null : 'dayFirst';
	return second > MONTH_COUNT ? 'monthFirst' : 'ambiguous';
}

/**
 * Returns the order of day and month that the values in `columns` prove, or null when none depends on it.
 * Throws an `ImportError` when values prove both orders, or when one depends on the order and neither a value
 * nor the user settles it.
 */
export function detectDateOrder(table: CsvTable, columns: readonly string[], today: LocalDate): DateOrder | null {
	let order: DateOrder | null = null;
	let ambiguityError: ImportError | undefined;
	for (const record of table.records) {
		for (const column of columns) {
			const text = getCell(table, record, column);
			const cellOrder = text === '' ? null : getOrderOfCell(text, today);
			if (cellOrder === 'ambiguous') {
				ambiguityError ??= createCellError('ambiguousDate', table, record, column);
			} else if (cellOrder !== null) {
				if (order !== null && order !== cellOrder) throw createCellError('conflictingDates', table, record, column);
				order = cellOrder;
			}
		}
	}
	order ??= table.fallbackDateOrder;
	if (order === null && ambiguityError) throw ambiguityError;
	return order;
}

export interface DateReading {
	order: DateOrder;
	date: LocalDate;
}

/** Returns the date that `text` is in each order, or nothing unless it is a date in both. */
export function listDateReadings(text: string): DateReading[] {
	const readings = (['dayFirst', 'monthFirst'] as const).flatMap(order => {
		const cell = parseDateCell(foldCell(text), order);
		return cell ? { order, date: cell.date } : [];
	});
	return readings.length === 2 ? readings : [];
}
