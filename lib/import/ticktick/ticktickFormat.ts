import { minutesInDay, minutesInHour, daysInWeek } from 'date-fns/constants';

import { UNTIMED_REMINDER_TIME } from '@/config/reminders';
import { buildDeadline } from '@/lib/cards/deadline';
import { toMinuteOfDay } from '@/lib/dates/localTime';
import { groupRows } from '@/lib/tables/groupRows';
import { i18n } from '@/locales/i18n';
import type { CardFields } from '@/types/card';
import type { Moment } from '@/types/dates';

import { createIdFactory, type IdFactory } from '../createIdFactory';
import type { CsvFormat, CsvTable } from '../csv/csvTable';
import { drainArray } from '../drainArray';
import { formatWallClock } from '../fieldText';
import {
	addSubtask,
	buildCompletion,
	createImportedTask,
	keepInNotes,
	setRrule,
	type ImportedStep,
	type ImportedTask,
} from '../importedTask';
import { setAlarms } from '../setAlarms';
import { findRootRows, parseTickTickRows, TICKTICK_COLUMNS, type TickTickRow } from './ticktickRows';

/** The lists and columns that TickTick creates itself. They say nothing about a task. */
const DEFAULT_CONTAINER_NAMES = new Set(['inbox', 'not sectioned', '收集箱', '未分组']);
const CHECKLIST_ITEM_PATTERN = /([▫▪])\ufe0f?([^▫▪]*)/g;
/** An RFC 5545 duration, such as `-PT30M` or `P0DT9H0M0S`. */
const TRIGGER_PATTERN = /^(?:TRIGGER:)?([+-]?)P(?:(\d+)W)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:\d+S)?)?$/i;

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
	const containerNames = [row.folderName, row.listName, row.columnName];
	return [...row.tags.split(','), ...containerNames.filter(name => !DEFAULT_CONTAINER_NAMES.has(name.toLowerCase()))];
}

function parseTriggerMinutes(text: string): number | null {
	const [match, sign, weeks = 0, days = 0, hours = 0, minutes = 0] = TRIGGER_PATTERN.exec(text) ?? [];
	if (match === undefined) return null;
	const dayCount = Number(weeks) * daysInWeek + Number(days);
	return (sign === '-' ? -1 : 1) * (dayCount * minutesInDay + Number(hours) * minutesInHour + Number(minutes));
}

/** A trigger counts from the start of the task, which is midnight for an all-day task. */
function addAlarms(task: ImportedTask, { reminder, start, due }: TickTickRow): void {
	const origin = start ?? due;
	const alarms = (reminder.match(/[^\s,;]+/g) ?? []).flatMap(text => {
		const minutes = parseTriggerMinutes(text);
		if (origin === null || minutes === null) {
			if (minutes !== 0) keepInNotes(task, 'alarm', text);
			return [];
		}
		// On time for an all-day task does not mean an alert at midnight.
		if (origin.time === null && minutes === 0)
			return { date: origin.date, minute: toMinuteOfDay(UNTIMED_REMINDER_TIME), text };
		return { date: origin.date, minute: toMinuteOfDay(origin.time ?? '00:00') + minutes, text };
	});
	setAlarms(task, alarms);
}

function createTask(row: TickTickRow, createId: IdFactory, now: Moment): ImportedTask {
	const { notes, steps } = splitContent(row.content);
	const { createdAt } = row;
	// An open repeating task also has a completion time: that of its previous occurrence.
	const doneAt = row.status === 'done' ? (row.completedAt ?? createdAt ?? now.instant) : null;
	const task = createImportedTask(row.lineNumber, {
		// taskId only numbers the rows of one export. `findPresentCardIds` recognizes a task whose values have changed.
		id: createId([row.listName, row.title, createdAt, doneAt && row.completedAt]),
		title: row.title,
		notes,
		status: row.status,
		priority: row.priority ?? 0,
		tags: listTags(row),
		createdAt,
		...getSchedule(row),
		...(doneAt && buildCompletion(doneAt)),
	});
	task.steps = steps;
	if (row.status === 'open') {
		setRrule(task, row.repeat);
		addAlarms(task, row);
	}
	return task;
}

function addChildRow(parent: ImportedTask, row: TickTickRow): void {
	const { notes, steps } = splitContent(row.content);
	addSubtask(parent, { text: row.title, done: row.status !== 'open' }, [
		...new Set([row.start, row.due].map(value => (value ? formatWallClock(value.date, value.time) : ''))),
		row.repeat,
		row.priority ? i18n.t('importing.notes.priority', { value: row.priority }) : '',
		row.tags,
		notes,
	]);
	for (const step of steps) parent.steps.push(step);
}

function* readTasks(table: CsvTable, now: Moment): Generator<ImportedTask> {
	const rows = parseTickTickRows(table, now.planningDate);
	const rootsByRow = findRootRows(rows);
	const childRowsByRoot = groupRows(
		rows.filter(row => rootsByRow.has(row)),
		row => rootsByRow.get(row),
	);
	const createId = createIdFactory('ticktick');
	for (const row of drainArray(rows)) {
		if (rootsByRow.has(row)) continue;
		const task = createTask(row, createId, now);
		for (const childRow of childRowsByRoot.get(row) ?? []) addChildRow(task, childRow);
		yield task;
	}
}

export const ticktickFormat: CsvFormat = {
	name: 'ticktick',
	columns: TICKTICK_COLUMNS,
	requiredColumns: ['Title', 'List Name', 'Status'],
	allowsUnknownColumns: true,
	readTasks,
};
