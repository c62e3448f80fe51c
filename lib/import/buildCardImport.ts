import { MAX_ESTIMATE_MIN, MAX_NOTES_LENGTH, MAX_STEP_COUNT, MAX_TITLE_LENGTH } from '@/config/limits';
import { buildCard } from '@/lib/cards/buildCard';
import { normalizeLabels } from '@/lib/cards/normalizeCardFields';
import { i18n } from '@/locales/i18n';
import type { Card } from '@/types/card';
import type { Moment } from '@/types/dates';
import type { CardImport } from '@/types/import';

import { checkCsvSize } from './checkCsvSize';
import { formatSteps } from './fieldText';
import { addSeriesRows, createSeries } from './importedSeries';
import { appendNotes, keepInNotes, type ImportedTask } from './importedTask';
import { ImportError } from './ImportError';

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
		const series = task.recurrence && createSeries(task, task.recurrence, format, now);
		const card = addCard(result, task, now);
		if (series) addSeriesRows(result, series, card, task.steps);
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

function addCard(result: CardImport, { card, steps, warnings, lineNumber }: ImportedTask, now: Moment): Card {
	if (card.notes.length > MAX_NOTES_LENGTH) {
		throw new ImportError('notesTooLong', { lineNumber: lineNumber ?? undefined, value: card.title });
	}
	const storedCard = buildCard({
		source: 'import',
		...card,
		createdAt: card.createdAt ?? now.instant,
		updatedAt: now.instant,
		lastTouchedAt: now.instant,
		burnedAt: card.status === 'burned' ? now.instant : null,
		tags: normalizeLabels(card.tags?.map(collapseLines) ?? []),
		people: normalizeLabels(card.people?.map(collapseLines) ?? []),
	});
	result.cards.push(storedCard);
	steps.forEach(({ text, done }, order) => {
		result.steps.push({ id: `${card.id}-step-${order}`, cardId: card.id, text, order, done });
	});
	for (const warning of warnings) result.warnings.push({ ...warning, cardId: card.id, title: card.title, lineNumber });
	return storedCard;
}
