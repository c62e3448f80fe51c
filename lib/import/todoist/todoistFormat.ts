import { minutesInDay } from 'date-fns/constants';
import * as v from 'valibot';

import { buildDeadline } from '@/lib/cards/deadline';
import { i18n } from '@/locales/i18n';
import type { Moment } from '@/types/dates';

import { createIdFactory } from '../createIdFactory';
import { createTodoistDateReader, isRecurrenceText, type TodoistDate, type TodoistDateReader } from './todoistDates';
import { getPersonName, getProjectIdSuffix, getProjectName, splitComment, splitContent } from './todoistText';
import { amountCell, countCell, createKeywordCell, textCell } from '../csv/cellSchemas';
import type { CsvFormat, CsvTable } from '../csv/csvTable';
import { detectDateOrder } from '../csv/detectDateOrder';
import { parseDateCell } from '../csv/parseDateCell';
import { createRecordParser } from '../csv/parseRecord';
import { drainArray } from '../drainArray';
import { addSubtask, appendNotes, createImportedTask, keepInNotes, type ImportedTask } from '../importedTask';

const rowSchema = v.object({
	TYPE: v.nonNullable(createKeywordCell({ task: 'task', section: 'section', note: 'note', meta: 'meta' })),
	CONTENT: textCell,
	DESCRIPTION: textCell,
	// In a CSV file 1 is Todoist's highest priority.
	PRIORITY: createKeywordCell({ 1: 3, 2: 2, 3: 1, 4: 0 }),
	INDENT: countCell,
	RESPONSIBLE: textCell,
	DATE: textCell,
	DATE_LANG: textCell,
	DURATION: amountCell,
	DURATION_UNIT: createKeywordCell({ minute: 1, day: minutesInDay, none: 1 }),
	DEADLINE: textCell,
	DEADLINE_LANG: textCell,
});

/** The project that Todoist creates itself. It says nothing about a task. */
const INBOX_NAME_PATTERN = /^(inbox|收件箱|收件匣)$/i;

type Row = v.InferOutput<typeof rowSchema>;

function getEstimateMin(row: Row): number {
	return (row.DURATION ?? 0) * (row.DURATION_UNIT ?? 1);
}

/** Returns `date`, after recording on `task` whatever about `text` the user should check. */
function checkDate(task: ImportedTask, text: string, date: TodoistDate | null): TodoistDate | null {
	if (date === null) keepInNotes(task, isRecurrenceText(text) ? 'unsupportedRecurrence' : 'unreadableDate', text);
	if (date?.assumption) task.warnings.push({ code: date.assumption, value: date.date });
	return date;
}

function addDates(task: ImportedTask, row: Row, readDate: TodoistDateReader): void {
	const plan = row.DATE ? checkDate(task, row.DATE, readDate(row.DATE, row.DATE_LANG)) : null;
	if (plan) Object.assign(task.card, { plannedDate: plan.date, plannedTime: plan.time });
	if (plan?.rule) task.recurrence = { pattern: plan.rule, text: row.DATE };
	if (row.DEADLINE === '') return;

	const parsedDeadline = readDate(row.DEADLINE, row.DEADLINE_LANG);
	const deadline = checkDate(task, row.DEADLINE, parsedDeadline?.rule ? null : parsedDeadline);
	if (deadline) Object.assign(task.card, buildDeadline(deadline.date, deadline.time));
}

function createTask(id: string, row: Row, containerNames: string[], lineNumber: number): ImportedTask {
	const { title, labels, urls } = splitContent(row.CONTENT);
	const task = createImportedTask(lineNumber, {
		id,
		title,
		notes: row.DESCRIPTION,
		priority: row.PRIORITY ?? 0,
		estimateMin: getEstimateMin(row),
		tags: [...labels, ...containerNames],
		people: [getPersonName(row.RESPONSIBLE)],
	});
	appendNotes(task, urls.join('\n'));
	return task;
}

function addChildRow(parent: ImportedTask, row: Row): void {
	const { title, labels, urls } = splitContent(row.CONTENT);
	addSubtask(parent, { text: title, done: false }, [
		row.DATE,
		row.DEADLINE && i18n.t('importing.notes.deadline', { value: row.DEADLINE }),
		row.PRIORITY ? i18n.t('importing.notes.priority', { value: row.PRIORITY }) : '',
		row.DURATION ? i18n.t('importing.notes.estimateTooLong', { value: getEstimateMin(row) }) : '',
		getPersonName(row.RESPONSIBLE),
		labels.join(', '),
		...urls,
		row.DESCRIPTION,
	]);
}

function addComment(task: ImportedTask, content: string): void {
	const { text, attachments } = splitComment(content);
	appendNotes(task, text);
	for (const attachment of attachments) keepInNotes(task, 'attachment', attachment);
}

/** A comment on a project or a section has no card to join, so it becomes one. */
function createCommentTask(id: string, content: string, containerNames: string[], lineNumber: number): ImportedTask {
	const [title = ''] = splitComment(content).text.split('\n');
	const task = createImportedTask(lineNumber, { id, title, notes: '', tags: containerNames });
	task.warnings.push({ code: 'projectComment', value: '' });
	if (content !== title) addComment(task, content);
	return task;
}

function* readTasks(table: CsvTable, now: Moment): Generator<ImportedTask> {
	const dateOrder = detectDateOrder(table, ['DATE', 'DEADLINE'], now.planningDate);
	const readDate = createTodoistDateReader(dateOrder, now);
	const parseRecord = createRecordParser(rowSchema, table);
	const projectName = getProjectName(table.fileName);
	const projectTag = INBOX_NAME_PATTERN.test(projectName) ? '' : projectName;
	const idSuffix = getProjectIdSuffix(projectName);
	const createContentId = createIdFactory('todoist');
	const createId = (identifyingValues: string[]) => createContentId(identifyingValues) + idSuffix;
	// Free text such as "in 5 days" identifies a row by its wording, because its date changes from day to day.
	const getDateKey = (text: string) => parseDateCell(text.toLowerCase(), dateOrder)?.date ?? text;

	let section = '';
	// The rows that follow may add comments and steps to this task.
	let current: { task: ImportedTask; indent: number } | null = null;
	for (const record of drainArray(table.records)) {
		const row = parseRecord(record);
		const indent: number = Math.max(1, row.INDENT ?? 1);
		if (row.TYPE === 'section') {
			if (current) yield current.task;
			section = row.CONTENT;
			current = null;
		}
		const comment = { note: row.CONTENT, section: row.DESCRIPTION, task: '', meta: '' }[row.TYPE];
		if (comment !== '' && current) addComment(current.task, comment);
		else if (comment !== '')
			yield createCommentTask(createId([comment]), comment, [projectTag, section], record.lineNumber);
		if (row.TYPE !== 'task') continue;

		if (current && indent > current.indent) {
			addChildRow(current.task, row);
			continue;
		}
		if (current) yield current.task;
		const id = createId([section, row.CONTENT, row.DESCRIPTION, getDateKey(row.DATE), getDateKey(row.DEADLINE)]);
		current = { task: createTask(id, row, [projectTag, section], record.lineNumber), indent };
		addDates(current.task, row, readDate);
	}
	if (current) yield current.task;
}

export const todoistFormat: CsvFormat = {
	name: 'todoist',
	columns: Object.keys(rowSchema.entries),
	requiredColumns: ['TYPE', 'CONTENT'],
	allowsUnknownColumns: true,
	readTasks,
};
