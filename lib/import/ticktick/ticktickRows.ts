import * as v from 'valibot';

import type { LocalDate } from '@/types/dates';

import { createDateReader, type WallClock } from './ticktickDates';
import { booleanCell, createDateCell, createKeywordCell, textCell } from '../csv/cellSchemas';
import { detectDateOrder } from '../csv/detectDateOrder';
import type { DateOrder } from '../csv/parseDateCell';
import { createRecordParser } from '../csv/parseRecord';
import type { CsvTable } from '../csv/readCsvTable';

const DATE_COLUMNS = ['Start Date', 'Due Date', 'Created Time', 'Completed Time'];

function createRowSchema(dateOrder: DateOrder | null) {
	const date = createDateCell(dateOrder);
	// A spreadsheet may save 12 as 12.0.
	const taskId = v.pipe(
		v.string(),
		v.transform(text => text.replace(/\.0+$/, '')),
	);
	return v.object({
		'Folder Name': textCell,
		'List Name': textCell,
		'Column Name': textCell,
		Title: textCell,
		Tags: textCell,
		Content: textCell,
		'Start Date': date,
		'Due Date': date,
		Reminder: textCell,
		Repeat: textCell,
		Priority: createKeywordCell({ 0: 0, 1: 1, 3: 2, 5: 3, p3: 1, p2: 2, p1: 3 }),
		// 1 is completed and 2 is archived in version 7.1; 2 is completed and -1 is abandoned in version 7.2.
		Status: v.nonNullable(createKeywordCell({ 0: 'open', 1: 'done', 2: 'done', '-1': 'burned' })),
		'Created Time': date,
		'Completed Time': date,
		Timezone: textCell,
		'Is All Day': booleanCell,
		'Is Floating': booleanCell,
		taskId,
		parentId: taskId,
	});
}

export type TickTickRow = v.InferOutput<ReturnType<typeof createRowSchema>> & {
	lineNumber: number;
	start: WallClock | null;
	due: WallClock | null;
};

export const TICKTICK_COLUMNS = Object.keys(createRowSchema(null).entries);

export function parseTickTickRows(table: CsvTable, today: LocalDate): TickTickRow[] {
	const parseRecord = createRecordParser(createRowSchema(detectDateOrder(table, DATE_COLUMNS, today)), table);
	const readDate = createDateReader();
	return table.records.map(record => {
		const row = parseRecord(record);
		const settings = { timeZone: row.Timezone, isAllDay: row['Is All Day'], isFloating: row['Is Floating'] };
		const start = readDate(row['Start Date'], settings);
		const isSingleDate = row['Start Date']?.instant === row['Due Date']?.instant;
		const due = isSingleDate ? start : readDate(row['Due Date'], settings);
		return Object.assign(row, { lineNumber: record.lineNumber, start, due });
	});
}

/**
 * Returns, for each row that becomes a step, the row of its card: the topmost ancestor. A row stays a card when its
 * parent is missing, when it is open under a closed parent, or when following its parents leads back to it.
 */
export function findRootRows(rows: TickTickRow[]): Map<TickTickRow, TickTickRow> {
	const rowsByTaskId = new Map(rows.filter(row => row.taskId !== '').map(row => [row.taskId, row]));
	const getParent = (row: TickTickRow) => {
		const parent = rowsByTaskId.get(row.parentId);
		return row.Status === 'open' && parent?.Status !== 'open' ? undefined : parent;
	};
	const rootsByRow = new Map<TickTickRow, TickTickRow>();
	for (const row of rows.filter(getParent)) {
		const path = new Set([row]);
		let top = row;
		for (let next = getParent(top); next && !path.has(next) && !rootsByRow.has(top); next = getParent(top)) {
			top = next;
			path.add(top);
		}
		const root = rootsByRow.get(top) ?? top;
		for (const member of path) rootsByRow.set(member, root);
	}
	return new Map([...rootsByRow].filter(([row, root]) => row !== root));
}
