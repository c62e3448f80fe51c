import * as v from 'valibot';

import { buildDeadline } from '@/lib/cards/deadline';
import { CARD_SOURCES } from '@/types/card';
import type { Moment } from '@/types/dates';
import { APP_CSV_COLUMNS, type DateOrder } from '@/types/import';

import { createIdFactory, type IdFactory } from '../createIdFactory';
import { parseNames, unescapeText } from './appCsvCells';
import { countCell, createDateCell, createKeywordCell, durationCell } from '../csv/cellSchemas';
import type { CsvFormat, CsvTable } from '../csv/csvTable';
import { detectDateOrder } from '../csv/detectDateOrder';
import { isPlaceholder } from '../csv/foldCell';
import { createCellError, createRecordParser, getCell } from '../csv/parseRecord';
import { drainArray } from '../drainArray';
import { parseSteps } from '../fieldText';
import { buildCompletion, createImportedTask, keepInNotes, setRrule, type ImportedTask } from '../importedTask';
import type { ImportError } from '../ImportError';

const DATE_COLUMNS = ['due', 'planned', 'snooze_until', 'created_at', 'completed_at'];

const TOTAL_ROW_PATTERN = /^(grand total|subtotal|totals?|sum|合计|总计|小计|合計|總計)[:：]?$/i;

function mapKeywords<const Value>(value: Value, keywords: string): Record<string, Value> {
	return Object.fromEntries(keywords.split(', ').map(keyword => [keyword, value]));
}

const STATUSES_BY_KEYWORD = {
	...mapKeywords('open', 'open, todo, to do, to-do, not started, in progress, doing, pending, waiting, no, n, false'),
	...mapKeywords('open', '未完成, 未开始, 未開始, 进行中, 進行中, 待办, 待辦, 否'),
	...mapKeywords('done', 'done, completed, complete, finished, closed, yes, y, true, x, ✓, ✔, ✅, 已完成, 完成, 是'),
	...mapKeywords('burned', 'burned, cancelled, canceled, dropped, 已取消, 已放弃, 已放棄'),
};

const PRIORITIES_BY_KEYWORD = {
	...mapKeywords(0, '0, none, p4'),
	...mapKeywords(1, '1, low, p3, !, 低'),
	...mapKeywords(2, '2, medium, med, normal, p2, !!, 中'),
	...mapKeywords(3, '3, high, urgent, p1, !!!, 高, 紧急, 緊急'),
};

function createRowSchema(dateOrder: DateOrder | null) {
	const text = v.pipe(
		v.string(),
		v.transform(cell => (isPlaceholder(cell) ? '' : unescapeText(cell))),
	);
	const date = createDateCell(dateOrder);
	return v.object({
		id: text,
		title: v.pipe(v.string(), v.nonEmpty(), v.transform(unescapeText)),
		notes: text,
		status: createKeywordCell(STATUSES_BY_KEYWORD),
		priority: createKeywordCell(PRIORITIES_BY_KEYWORD),
		due: date,
		planned: date,
		snooze_until: date,
		estimate_min: durationCell,
		tags: text,
		people: text,
		recurrence: text,
		subtasks: text,
		source: createKeywordCell(Object.fromEntries(CARD_SOURCES.map(source => [source, source]))),
		created_at: date,
		completed_at: date,
		reschedule_count: countCell,
		focus_sessions: countCell,
	});
}

type Row = v.InferOutput<ReturnType<typeof createRowSchema>>;

/** A row number is not an identity: two unrelated spreadsheets both count from 1. */
function getCardId(row: Row, notesCell: string, createId: IdFactory): string {
	if (!/^[\d.]*$/.test(row.id)) return row.id;
	return createId([Number(row.id), row.title, unescapeText(notesCell), row.planned?.date, row.due?.date]);
}

function addStatus(task: ImportedTask, row: Row, now: Moment): void {
	const status = row.status ?? (row.completed_at ? 'done' : 'open');
	const fallbackDoneAt = status === 'done' ? (row.created_at?.instant ?? now.instant) : null;
	const doneAt = row.completed_at?.instant ?? fallbackDoneAt;
	task.card.status = status;
	if (status !== 'open' && doneAt) Object.assign(task.card, buildCompletion(doneAt));
	if (status === 'open' && row.completed_at) keepInNotes(task, 'completionTimeOnOpenCard', row.completed_at.date);
}

function createTask(id: string, row: Row, lineNumber: number, now: Moment): ImportedTask {
	const task = createImportedTask(lineNumber, {
		id,
		title: row.title,
		notes: row.notes,
		priority: row.priority ?? 0,
		...buildDeadline(row.due?.date ?? null, row.due?.time ?? null),
		plannedDate: row.planned?.date ?? null,
		plannedTime: row.planned?.time ?? null,
		snoozeUntil: row.snooze_until?.date ?? null,
		estimateMin: row.estimate_min,
		tags: parseNames(row.tags, '#'),
		people: parseNames(row.people, '@'),
		source: row.source ?? 'import',
		createdAt: row.created_at?.instant,
		rescheduleCount: row.reschedule_count ?? 0,
	});
	addStatus(task, row, now);
	task.steps = parseSteps(row.subtasks);
	setRrule(task, row.recurrence);
	if (TOTAL_ROW_PATTERN.test(row.title)) task.warnings.push({ code: 'totalRow', value: '' });
	if (row.focus_sessions) task.warnings.push({ code: 'focusSessionsOmitted', value: String(row.focus_sessions) });
	return task;
}

/** `onInvalidCell` receives each cell of a task that its column cannot hold. */
function* readTasks(
	table: CsvTable,
	now: Moment,
	onInvalidCell: (error: ImportError, task: ImportedTask) => void,
): Generator<ImportedTask> {
	const parseRecord = createRecordParser(
		createRowSchema(detectDateOrder(table, DATE_COLUMNS, now.planningDate)),
		table,
	);
	const createId = createIdFactory('csv');
	const cardIds = new Set<string>();
	const ruleIds = new Set<string>();
	for (const record of drainArray(table.records)) {
		const cellErrors: ImportError[] = [];
		const row = parseRecord(record, error => cellErrors.push(error));
		const id = getCardId(row, getCell(table, record, 'notes'), createId);
		const task = createTask(id, row, record.lineNumber, now);
		for (const error of cellErrors) onInvalidCell(error, task);
		if (cardIds.has(id)) throw createCellError('duplicateId', table, record, 'id');
		cardIds.add(id);

		if (task.recurrence?.ruleId) {
			// A repeating row that was copied in a spreadsheet is a series of its own.
			if (id !== row.id || ruleIds.has(task.recurrence.ruleId)) task.recurrence.ruleId = undefined;
			else ruleIds.add(task.recurrence.ruleId);
		}
		yield task;
	}
}

/** For columns that the user matched. That file was not written for this app, so a bad value goes into the notes. */
export function readMatchedTasks(table: CsvTable, now: Moment): Iterable<ImportedTask> {
	return readTasks(table, now, ({ column, value }, task) => {
		if (value) keepInNotes(task, 'unreadableValue', `${table.names[table.columns.indexOf(column)]}: ${value}`);
	});
}

export const appCsvFormat: CsvFormat = {
	name: 'csv',
	columns: APP_CSV_COLUMNS,
	requiredColumns: ['title'],
	allowsUnknownColumns: false,
	readTasks: (table, now) =>
		readTasks(table, now, error => {
			throw error;
		}),
};
