import { MAX_ESTIMATE_MIN, MAX_NOTES_LENGTH, MAX_STEP_COUNT, MAX_TITLE_LENGTH } from '@/config/limits';
import { buildCard } from '@/lib/cards/buildCard';
import { normalizeLabels } from '@/lib/cards/normalizeCardFields';
import { getDatePart } from '@/lib/dates/localTime';
import { findLunarDate } from '@/lib/lunar/lunarDate';
import { fillPatternDefaults, buildRule } from '@/lib/recurrence/fillPatternDefaults';
import { findNextOccurrence } from '@/lib/recurrence/occurrenceDates';
import { i18n } from '@/locales/i18n';
import type { Moment } from '@/types/dates';
import type { CardImport } from '@/types/import';
import type { RecurrenceRule } from '@/types/recurrence';

import { checkCsvSize } from './checkCsvSize';
import { hashText } from './createIdFactory';
import { appendNotes, keepInNotes, type ImportedTask } from './importedTask';
import { ImportError } from './ImportError';
import type { ImportedRecurrence } from './rruleText';
import { formatSteps } from './stepText';

/** Converts `tasks` to rows within the app's limits. Whatever exceeds a limit moves into the notes. */
export function buildCardImport(
	format: CardImport['format'],
	tasks: Iterable<ImportedTask>,
	now: Moment,
	fileByteCount = 0,
): CardImport {
	const result: CardImport = {
		format,
		warnings: [],
		cards: [],
		steps: [],
		rules: [],
		exceptions: [],
		hands: [],
		focusSessions: [],
		locationReminders: [],
	};
	for (const task of tasks) {
		limitTitle(task);
		limitEstimate(task);
		limitSteps(task);
		if (task.recurrence) addSeries(result, task, task.recurrence, now);
		addCard(result, task, now);
		checkCsvSize(fileByteCount, result.cards.length + result.rules.length, result.steps.length);
	}
	return result;
}

function collapseLines(text: string): string {
	return text.replace(/[ \t\n\u00a0]+/g, ' ').trim();
}

function limitTitle(task: ImportedTask): void {
	const { card } = task;
	card.title = collapseLines(card.title);
	if (card.title === '') {
		card.title = i18n.t('importing.untitled');
		task.warnings.push({ code: 'untitled', value: '' });
	}
	if (card.title.length <= MAX_TITLE_LENGTH) return;

	card.notes = `${card.title}\n\n${card.notes}`.trim();
	// The cut must not leave half of a surrogate pair.
	card.title = `${card.title.slice(0, MAX_TITLE_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
	task.warnings.push({ code: 'titleShortened', value: '' });
}

function limitEstimate(task: ImportedTask): void {
	const minutes = Math.ceil(task.card.estimateMin ?? 0);
	if (minutes > MAX_ESTIMATE_MIN) keepInNotes(task, 'estimateTooLong', String(minutes));
	task.card.estimateMin = minutes > 0 && minutes <= MAX_ESTIMATE_MIN ? minutes : null;
}

function limitSteps(task: ImportedTask): void {
	const steps = task.steps.map(({ text, done }) => ({ text: collapseLines(text), done })).filter(step => step.text);
	task.steps = steps.slice(0, MAX_STEP_COUNT);
	if (steps.length <= MAX_STEP_COUNT) return;
	appendNotes(task, formatSteps(steps.slice(MAX_STEP_COUNT)));
	task.warnings.push({ code: 'tooManySteps', value: '' });
}

/** Returns null when the recurrence has no date on or after the task's date. */
function createRule(task: ImportedTask, recurrence: ImportedRecurrence, now: Moment): RecurrenceRule | null {
	const { id, plannedDate, dueAt, snoozeUntil } = task.card;
	const startDate = recurrence.startDate ?? plannedDate ?? (dueAt ? getDatePart(dueAt) : now.planningDate);
	if (recurrence.pattern.freq === 'lunarYearly' && findLunarDate(startDate) === null) return null;
	const pattern = fillPatternDefaults({ ...recurrence.pattern, startDate });
	// An exported rule is restored as it was, even one that has ended, because its occurrences refer to it.
	if (recurrence.ruleId !== undefined) return buildRule(recurrence.ruleId, pattern, now.instant);

	// A template cannot be snoozed, so its series starts after the snooze instead.
	const firstDate = findNextOccurrence(pattern, snoozeUntil ?? startDate);
	if (firstDate === null) return null;
	if (plannedDate && firstDate !== startDate) task.warnings.push({ code: 'recurrenceStartsLater', value: firstDate });
	Object.assign(task.card, { plannedDate: plannedDate ?? startDate, snoozeUntil: null });
	return buildRule(`rule-${hashText(id)}`, { ...pattern, startDate: firstDate }, now.instant);
}

/** Adds the rule of `task` and makes the task its template. */
function addSeries(result: CardImport, task: ImportedTask, recurrence: ImportedRecurrence, now: Moment): void {
	const rule = task.card.status === 'done' ? null : createRule(task, recurrence, now);
	if (rule === null) {
		keepInNotes(task, 'unsupportedRecurrence', recurrence.text);
		return;
	}
	task.card.ruleId = rule.id;
	result.rules.push(rule);
	for (const occurrenceDate of new Set(recurrence.deletedDates)) {
		result.exceptions.push({
			ruleId: rule.id,
			occurrenceDate,
			kind: 'deleted',
			movedTo: null,
			recordedDate: now.planningDate,
		});
	}
}

function addCard(result: CardImport, { card, steps, warnings, lineNumber }: ImportedTask, now: Moment): void {
	if (card.notes.length > MAX_NOTES_LENGTH) {
		throw new ImportError('notesTooLong', { lineNumber: lineNumber ?? undefined, value: card.title });
	}
	result.cards.push(
		buildCard({
			source: 'import',
			...card,
			createdAt: card.createdAt ?? now.instant,
			updatedAt: now.instant,
			lastTouchedAt: now.instant,
			burnedAt: card.status === 'burned' ? now.instant : null,
			tags: normalizeLabels(card.tags?.map(collapseLines) ?? []),
			people: normalizeLabels(card.people?.map(collapseLines) ?? []),
		}),
	);
	steps.forEach(({ text, done }, order) => {
		result.steps.push({ id: `${card.id}-step-${order}`, cardId: card.id, text, order, done });
	});
	for (const warning of warnings) result.warnings.push({ ...warning, cardId: card.id, title: card.title, lineNumber });
}
