import * as v from 'valibot';

import { addDays } from '@/lib/dates/localDate';
import type { Instant, LocalDate } from '@/types/dates';
import type { DateOrder } from '@/types/import';

import { createDateReader, type TickTickDate } from './ticktickDates';
import { booleanCell, createDateCell, createKeywordCell, textCell } from '../csv/cellSchemas';
import type { CsvTable } from '../csv/csvTable';
import { detectDateOrder } from '../csv/detectDateOrder';
import { createRecordParser } from '../csv/parseRecord';
import { drainArray } from '../drainArray';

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

type ParsedCells = v.InferOutput<ReturnType<typeof createRowSchema>>;

/** Every row stays in memory until the subtasks have found their parents, so it holds only what a card needs. */
export interface TickTickRow {
	lineNumber: number;
	taskId: string;
	parentId: string;
	listName: string;
	folderName: string;
	columnName: string;
	title: string;
	tags: string;
	content: string;
	reminder: string;
	repeat: string;
	priority: ParsedCells['Priority'];
	status: ParsedCells['Status'];
	createdAt: Instant | undefined;
	completedAt: Instant | undefined;
	start: TickTickDate | null;
	/** For a range of whole days, the last of them. */
	due: TickTickDate | null;
}

export const TICKTICK_COLUMNS = Object.keys(createRowSchema(null).entries);

/** TickTick ends a range of whole days at the midnight after its last day. */
function getInclusiveEnd(start: TickTickDate | null, end: TickTickDate | null, isAllDay: boolean): TickTickDate | null {
	const isDayRange = isAllDay && start !== null && end !== null && end.time === null && end.date > start.date;
	return isDayRange ? { date: addDays(end.date, -1), time: null } : end;
}

export function parseTickTickRows(table: CsvTable, today: LocalDate): TickTickRow[] {
	const parseRecord = createRecordParser(createRowSchema(detectDateOrder(table, DATE_COLUMNS, today)), table);
	const readDate = createDateReader();
	return Array.from(drainArray(table.records), record => {
		const cells = parseRecord(record);
		const settings = { timeZone: cells.Timezone, isAllDay: cells['Is All Day'], isFloating: cells['Is Floating'] };
		const start = readDate(cells['Start Date'], settings);
		const isSingleDate = cells['Start Date']?.instant === cells['Due Date']?.instant;
		const end = isSingleDate ? start : readDate(cells['Due Date'], settings);
		return {
			lineNumber: record.lineNumber,
			taskId: cells.taskId,
			parentId: cells.parentId,
			listName: cells['List Name'],
			folderName: cells['Folder Name'],
			columnName: cells['Column Name'],
			title: cells.Title,
			tags: cells.Tags,
			content: cells.Content,
			reminder: cells.Reminder,
			repeat: cells.Repeat,
			priority: cells.Priority,
			status: cells.Status,
			createdAt: cells['Created Time']?.instant,
			completedAt: cells['Completed Time']?.instant,
			start,
			due: getInclusiveEnd(start, end, settings.isAllDay ?? cells['Due Date']?.hasOffset ?? false),
		};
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
		return row.status === 'open' && parent?.status !== 'open' ? undefined : parent;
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
