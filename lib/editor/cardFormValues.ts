import { normalizeCardFields } from '@/lib/cards/normalizeCardFields';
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

function serializeField(values: CardFormValues, name: CardFormField): string {
	// A blank step is a row that the user has not typed in yet.
	return JSON.stringify(name === 'steps' ? values.steps.filter(step => step.text.trim() !== '') : values[name]);
}

export function listChangedFields(values: CardFormValues, previousValues: CardFormValues): CardFormField[] {
	const names = Object.keys(previousValues) as CardFormField[];
	return names.filter(name => serializeField(values, name) !== serializeField(previousValues, name));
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
