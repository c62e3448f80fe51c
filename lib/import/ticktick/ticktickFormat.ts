import { buildDeadline } from '@/lib/cards/deadline';
import { toMinuteOfDay } from '@/lib/dates/localTime';
import { i18n } from '@/locales/i18n';
import type { CardFields } from '@/types/card';
import type { Moment } from '@/types/dates';
import type { CardImport } from '@/types/import';

import { buildCardImport } from '../buildCardImport';
import { createIdFactory, type IdFactory } from '../createIdFactory';
import type { CsvFormat, CsvTable } from '../csv/readCsvTable';
import { formatWallClock } from '../formatWallClock';
import {
	addSubtask,
	buildCompletion,
	createImportedTask,
	keepInNotes,
	setRrule,
	type ImportedStep,
	type ImportedTask,
} from '../importedTask';
import { findRootRows, parseTickTickRows, TICKTICK_COLUMNS, type TickTickRow } from './ticktickRows';

/** The lists and columns that TickTick creates itself. They say nothing about a task. */
const DEFAULT_CONTAINER_NAMES = new Set(['inbox', 'not sectioned', '收集箱', '未分组']);
const CHECKLIST_ITEM_PATTERN = /([▫▪])\ufe0f?([^▫▪]*)/g;

function splitContent(content: string): { notes: string; steps: ImportedStep[] } {
	const noteLines: string[] = [];
	const steps: ImportedStep[] = [];
	for (const line of content.split('\n')) {
		if (!/^\s*[▫▪]/.test(line)) {
			noteLines.push(line);
			continue;
		}
		for (const [, mark, text = ''] of line.matchAll(CHECKLIST_ITEM_PATTERN)) steps.push({ text, done: mark === '▪' });
	}
	return { notes: noteLines.join('\n').trim(), steps };
}

/** A single date is the plan. In a range the end is the deadline, or within one day the estimate. */
function getSchedule({ start, due }: TickTickRow): Partial<CardFields> {
	const plan = { plannedDate: start?.date ?? null, plannedTime: start?.time ?? null };
	if (due === null) return plan;
	if (start?.date !== due.date) return { ...plan, ...buildDeadline(due.date, due.time) };
	return start.time && due.time ? { ...plan, estimateMin: toMinuteOfDay(due.time) - toMinuteOfDay(start.time) } : plan;
}

function listTags(row: TickTickRow): string[] {
	const containerNames = [row['Folder Name'], row['List Name'], row['Column Name']];
	return [...row.Tags.split(','), ...containerNames.filter(name => !DEFAULT_CONTAINER_NAMES.has(name.toLowerCase()))];
}

/** A card reminds at its planned time, which covers a reminder whose offset is zero. */
function hasExtraAlarm(row: TickTickRow): boolean {
	return /[1-9]/.test(row.Reminder);
}

function createTask(row: TickTickRow, createId: IdFactory, now: Moment): ImportedTask {
	const { notes, steps } = splitContent(row.Content);
	const createdAt = row['Created Time']?.instant;
	// An open repeating task also has a completion time: that of its previous occurrence.
	const doneAt = row.Status === 'done' ? (row['Completed Time']?.instant ?? createdAt ?? now.instant) : null;
	const task = createImportedTask(row.lineNumber, {
		// taskId only numbers the rows of one export.
		id: createId([row['List Name'], row.Title, createdAt, doneAt && row['Completed Time']?.instant]),
		title: row.Title,
		notes,
		status: row.Status,
		priority: row.Priority ?? 0,
		tags: listTags(row),
		createdAt,
		...getSchedule(row),
		...(doneAt && buildCompletion(doneAt)),
	});
	task.steps = steps;
	if (row.Status === 'open') {
		setRrule(task, row.Repeat);
		if (hasExtraAlarm(row)) keepInNotes(task, 'alarm', row.Reminder);
	}
	return task;
}

function addChildRow(parent: ImportedTask, row: TickTickRow): void {
	const { notes, steps } = splitContent(row.Content);
	addSubtask(parent, { text: row.Title, done: row.Status !== 'open' }, [
		...new Set([row.start, row.due].map(value => (value ? formatWallClock(value.date, value.time) : ''))),
		row.Repeat,
		row.Priority ? i18n.t('importing.notes.priority', { value: row.Priority }) : '',
		row.Tags,
		notes,
	]);
	for (const step of steps) parent.steps.push(step);
}

function parseTable(table: CsvTable, now: Moment): CardImport {
	const rows = parseTickTickRows(table, now.planningDate);
	const rootsByRow = findRootRows(rows);
	const createId = createIdFactory('ticktick');
	const tasksByRow = new Map(
		rows.filter(row => !rootsByRow.has(row)).map(row => [row, createTask(row, createId, now)]),
	);
	for (const row of rows) {
		const parent = tasksByRow.get(rootsByRow.get(row) ?? row);
		if (parent && rootsByRow.has(row)) addChildRow(parent, row);
	}
	return buildCardImport('ticktick', [...tasksByRow.values()], now);
}

export const ticktickFormat: CsvFormat = {
	columns: TICKTICK_COLUMNS,
	requiredColumns: ['Title', 'List Name', 'Status'],
	allowsUnknownColumns: true,
	parseTable,
};
