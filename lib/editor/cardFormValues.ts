import { cleanText, normalizeCardFields, sortReminderOffsets } from '@/lib/cards/normalizeCardFields';
import { describeWriteError } from '@/lib/errors';
import type { Card, CardFields, Step } from '@/types/card';

export type StepDraft = Pick<Step, 'id' | 'text'>;

/** What the editor edits. A step's check is saved at once, so it is not part of the form. */
export interface CardFormValues extends CardFields {
	steps: StepDraft[];
}

export type CardFormField = keyof CardFormValues;

export function toFormValues(card: Card, steps: readonly Step[]): CardFormValues {
	return {
		title: card.title,
		notes: card.notes,
		dueAt: card.dueAt,
		isDueAllDay: card.isDueAllDay,
		plannedDate: card.plannedDate,
		plannedTime: card.plannedTime,
		priority: card.priority,
		estimateMin: card.estimateMin,
		tags: card.tags,
		people: card.people,
		reminderOffsets: card.reminderOffsets,
		repeatsReminder: card.repeatsReminder,
		ignoresClosingTime: card.ignoresClosingTime,
		steps: steps.map(({ id, text }) => ({ id, text })),
	};
}

/** Serializes a field as it would be stored: trimmed, and without the blank steps that are still to be typed. */
function serializeField(values: CardFormValues, name: CardFormField): string {
	if (name === 'title') return cleanText(values.title).trim();
	if (name === 'notes') return cleanText(values.notes);
	if (name === 'reminderOffsets')
		return JSON.stringify(values.reminderOffsets && sortReminderOffsets(values.reminderOffsets));
	if (name !== 'steps') return JSON.stringify(values[name]);
	const steps = values.steps.map(({ id, text }) => ({ id, text: cleanText(text).trim() }));
	return JSON.stringify(steps.filter(step => step.text !== ''));
}

export function listChangedFields(values: CardFormValues, storedValues: CardFormValues): CardFormField[] {
	const names = Object.keys(storedValues) as CardFormField[];
	return names.filter(name => serializeField(values, name) !== serializeField(storedValues, name));
}

export function pickFields(values: CardFormValues, names: readonly CardFormField[]): Partial<CardFormValues> {
	return Object.fromEntries(names.map(name => [name, values[name]]));
}

/** Returns the user's message if `card` could not be saved with `changes`, otherwise undefined. */
export function findFieldError(card: CardFields, changes: Partial<CardFields>): string | undefined {
	try {
		normalizeCardFields({ ...card, ...changes });
		return undefined;
	} catch (error) {
		return describeWriteError(error);
	}
}
