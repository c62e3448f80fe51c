import { toLocalDate } from '@/lib/dates/localDate';
import { i18n } from '@/locales/i18n';
import type { Card } from '@/types/card';
import type { Instant } from '@/types/dates';
import type { ImportWarning, ImportWarningCode } from '@/types/import';

import { parseRruleText, type ImportedRecurrence } from './rruleText';

export interface ImportedStep {
	text: string;
	done: boolean;
}

/** One task of any source, before the app's limits apply. */
export interface ImportedTask {
	lineNumber: number | null;
	card: Pick<Card, 'id' | 'title' | 'notes'> & Partial<Card>;
	steps: ImportedStep[];
	recurrence: ImportedRecurrence | null;
	warnings: Pick<ImportWarning, 'code' | 'value'>[];
}

/** The warnings whose value is kept in the notes under a label. */
type LabelledWarningCode = Extract<
	ImportWarningCode,
	| 'unsupportedRecurrence'
	| 'unreadableDate'
	| 'unreadableValue'
	| 'estimateTooLong'
	| 'completionTimeOnOpenCard'
	| 'attachment'
	| 'alarm'
	| 'location'
>;

export function createImportedTask(lineNumber: number | null, card: ImportedTask['card']): ImportedTask {
	return { lineNumber, card, steps: [], recurrence: null, warnings: [] };
}

export function appendNotes(task: ImportedTask, text: string): void {
	if (text === '') return;
	task.card.notes = task.card.notes === '' ? text : `${task.card.notes}\n\n${text}`;
}

/** Writes a value that a card cannot hold into the notes, and lists it as a warning. */
export function keepInNotes(task: ImportedTask, code: LabelledWarningCode, value: string): void {
	appendNotes(task, i18n.t(`importing.notes.${code}`, { value }));
	task.warnings.push({ code, value });
}

/** Makes `task` repeat by the RRULE in `text`. Empty text means no recurrence. */
export function setRrule(task: ImportedTask, text: string): void {
	if (text === '') return;
	task.recurrence = parseRruleText(text);
	if (task.recurrence === null) keepInNotes(task, 'unsupportedRecurrence', text);
}

/** Adds `step` to `parent`. A step has only text, so the subtask's other `details` go into the parent's notes. */
export function addSubtask(parent: ImportedTask, step: ImportedStep, details: string[]): void {
	parent.steps.push(step);
	const detailText = details.filter(detail => detail !== '').join('\n');
	if (detailText === '') return;
	appendNotes(parent, `${step.text}\n${detailText}`);
	parent.warnings.push({ code: 'subtaskDetails', value: step.text });
}

/** Returns the completion fields of a card that was completed at `doneAt`. */
export function buildCompletion(doneAt: Instant): Pick<Card, 'doneAt' | 'doneDate'> {
	return { doneAt, doneDate: toLocalDate(new Date(doneAt)) };
}
