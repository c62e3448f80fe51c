import * as v from 'valibot';

import { buildDeadline } from '@/lib/cards/deadline';
import { CARD_SOURCES } from '@/types/card';
import type { Moment } from '@/types/dates';
import type { CardImport } from '@/types/import';

import { buildCardImport } from '../buildCardImport';
import { createIdFactory, type IdFactory } from '../createIdFactory';
import { amountCell, countCell, createDateCell, createKeywordCell } from '../csv/cellSchemas';
import { detectDateOrder } from '../csv/detectDateOrder';
import type { DateOrder } from '../csv/parseDateCell';
import { createCellError, createRecordParser } from '../csv/parseRecord';
import type { CsvFormat, CsvTable } from '../csv/readCsvTable';
import { buildCompletion, createImportedTask, keepInNotes, setRrule, type ImportedTask } from '../importedTask';
import { parseSteps } from '../stepText';
import { APP_CSV_COLUMNS, parseNames, unescapeText } from './appCsvCells';
import { linkOccurrences } from './linkOccurrences';

const DATE_COLUMNS = ['due', 'planned', 'snooze_until', 'created_at', 'completed_at'];

function createRowSchema(dateOrder: DateOrder | null) {
	const text = v.pipe(v.string(), v.transform(unescapeText));
	const date = createDateCell(dateOrder);
	return v.object({
		id: text,
		title: v.pipe(v.string(), v.nonEmpty(), v.transform(unescapeText)),
		notes: text,
		status: createKeywordCell({ open: 'open', todo: 'open', done: 'done', completed: 'done', burned: 'burned' }),
		priority: createKeywordCell({ 0: 0, 1: 1, 2: 2, 3: 3, none: 0, low: 1, medium: 2, high: 3 }),
		due: date,
		planned: date,
		snooze_until: date,
		estimate_min: amountCell,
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
function getCardId(row: Row, createId: IdFactory): string {
	if (!/^[\d.]*$/.test(row.id)) return row.id;
	return createId([Number(row.id), row.title, row.notes, row.planned?.date, row.due?.date]);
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
	if (row.focus_sessions) task.warnings.push({ code: 'focusSessionsOmitted', value: String(row.focus_sessions) });
	return task;
}

function parseTable(table: CsvTable, now: Moment): CardImport {
	const parseRecord = createRecordParser(
		createRowSchema(detectDateOrder(table, DATE_COLUMNS, now.planningDate)),
		table,
	);
	const createId = createIdFactory('csv');
	const cardIds = new Set<string>();
	const ruleIds = new Set<string>();
	const tasks = table.records.map(record => {
		const row = parseRecord(record);
		const id = getCardId(row, createId);
		if (cardIds.has(id)) throw createCellError('duplicateId', table, record, 'id');
		cardIds.add(id);

		const task = createTask(id, row, record.lineNumber, now);
		if (task.recurrence?.ruleId) {
			// A repeating row that was copied in a spreadsheet is a series of its own.
			if (id !== row.id || ruleIds.has(task.recurrence.ruleId)) task.recurrence.ruleId = undefined;
			else ruleIds.add(task.recurrence.ruleId);
		}
		return task;
	});
	return linkOccurrences(buildCardImport('csv', tasks, now));
}

export const appCsvFormat: CsvFormat = {
	columns: APP_CSV_COLUMNS,
	requiredColumns: ['title'],
	allowsUnknownColumns: false,
	parseTable,
};
