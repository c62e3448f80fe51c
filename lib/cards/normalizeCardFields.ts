import {
	MAX_ESTIMATE_MIN,
	MAX_NOTES_LENGTH,
	MAX_REMINDER_OFFSET_COUNT,
	MAX_REMINDER_OFFSET_MIN,
	MAX_TITLE_LENGTH,
} from '@/config/limits';
import { isValidLocalDate } from '@/lib/dates/localDate';
import { getDatePart, getTimePart, isValidLocalTime } from '@/lib/dates/localTime';
import { ValidationError } from '@/lib/errors';
import type { CardFields } from '@/types/card';
import type { LocalDate } from '@/types/dates';

/** Removes NUL characters, at which SQLite would cut the text off. */
export function cleanText(text: string): string {
	return text.replaceAll('\0', '');
}

const LIST_MARKER_PATTERN =
	/^\s*(?:[-*+–]\s+|[•·▪◦☐□]\s*|\d{1,3}(?:[.)]\s+|[、）]\s*|\.(?=[^\d\s])))?(?:\[[ x]?\]\s*)?/i;

/** Removes the bullet, number or checkbox with which a line of a pasted list starts. */
export function removeListMarker(line: string): string {
	return line.replace(LIST_MARKER_PATTERN, '');
}

/** Returns the form in which tags and people are compared. */
export function toLabelKey(label: string): string {
	return label.toLowerCase();
}

/** Trims `labels`, strips their `#` or `@`, and drops empty ones and those that differ only in letter case. */
export function normalizeLabels(labels: readonly string[]): string[] {
	const labelsByKey = new Map<string, string>();
	for (const rawLabel of labels) {
		const label = cleanText(rawLabel)
			.replace(/^[\s#＃@＠]+/, '')
			.trim();
		if (label !== '' && !labelsByKey.has(toLabelKey(label))) labelsByKey.set(toLabelKey(label), label);
	}
	return [...labelsByKey.values()];
}

/** Returns the distinct `offsets`, the earliest reminder first. */
export function sortReminderOffsets(offsets: number[]): number[] {
	return [...new Set(offsets)].sort((first, second) => second - first);
}

function normalizeReminderOffsets(offsets: number[]): number[] {
	const distinctOffsets = sortReminderOffsets(offsets);
	if (distinctOffsets.length > MAX_REMINDER_OFFSET_COUNT) {
		throw new ValidationError('tooManyReminders', { limit: MAX_REMINDER_OFFSET_COUNT });
	}
	if (!offsets.every(offset => Number.isInteger(offset) && offset >= 0 && offset <= MAX_REMINDER_OFFSET_MIN)) {
		throw new ValidationError('reminderOutOfRange');
	}
	return distinctOffsets;
}

export function validateDate(date: LocalDate): void {
	if (!isValidLocalDate(date)) throw new ValidationError('dateInvalid', { value: date });
}

export function validateLaterDate(date: LocalDate, today: LocalDate): void {
	validateDate(date);
	if (date <= today) throw new ValidationError('dateNotLater');
}

function validateCardFields({ title, notes, estimateMin, plannedDate, plannedTime, dueAt }: CardFields): void {
	if (title === '') throw new ValidationError('titleEmpty');
	if (title.length > MAX_TITLE_LENGTH) throw new ValidationError('titleTooLong', { limit: MAX_TITLE_LENGTH });
	if (notes.length > MAX_NOTES_LENGTH) throw new ValidationError('notesTooLong', { limit: MAX_NOTES_LENGTH });
	if (estimateMin !== null && !(Number.isInteger(estimateMin) && estimateMin >= 1 && estimateMin <= MAX_ESTIMATE_MIN)) {
		throw new ValidationError('estimateOutOfRange', { limit: MAX_ESTIMATE_MIN });
	}
	for (const date of [plannedDate, dueAt && getDatePart(dueAt)]) {
		if (date !== null) validateDate(date);
	}
	for (const time of [plannedTime, dueAt && getTimePart(dueAt)]) {
		if (time !== null && !isValidLocalTime(time)) throw new ValidationError('dateInvalid', { value: time });
	}
}

/** Returns the stored form of `fields`, or throws a `ValidationError`. */
export function normalizeCardFields(fields: CardFields): CardFields {
	const normalizedFields = {
		title: cleanText(fields.title).trim(),
		notes: cleanText(fields.notes),
		dueAt: fields.dueAt,
		isDueAllDay: fields.dueAt !== null && fields.isDueAllDay,
		plannedDate: fields.plannedDate,
		plannedTime: fields.plannedDate === null ? null : fields.plannedTime,
		priority: fields.priority,
		estimateMin: fields.estimateMin,
		tags: normalizeLabels(fields.tags),
		people: normalizeLabels(fields.people),
		reminderOffsets: fields.reminderOffsets && normalizeReminderOffsets(fields.reminderOffsets),
		repeatsReminder: fields.repeatsReminder,
		ignoresClosingTime: fields.ignoresClosingTime,
	};
	validateCardFields(normalizedFields);
	return normalizedFields;
}
