import { MAX_STEP_COUNT } from '@/config/limits';
import { ValidationError } from '@/lib/errors';
import { copyToSeries } from '@/lib/series/editSeries';
import { findSeries } from '@/lib/series/listSeries';
import type { Draft } from '@/lib/tables/Draft';
import { type Card, type CardFields, CUSTOMIZABLE_FIELDS, type CustomizableField, type Step } from '@/types/card';
import type { EditScope } from '@/types/recurrence';

import { isOccurrence } from './cardState';
import { listSteps } from './findCard';
import { cleanText, normalizeCardFields } from './normalizeCardFields';
import { markDone, markOpen, planCard } from './transitions';
import { customizeCard, saveSteps, touchCard } from './writeCard';

/** A step as the user edits it. A new one gets an id unless it brings its own. */
export interface StepInput {
	id?: string;
	text: string;
}

export interface CardChanges extends Partial<CardFields> {
	/** Replaces the list. Steps keep their checks by id, and empty ones are dropped. */
	steps?: readonly StepInput[];
}

function buildSteps(draft: Draft, card: Card, currentSteps: readonly Step[], inputs: readonly StepInput[]): Step[] {
	const checkedIds = new Set(currentSteps.filter(step => step.done).map(step => step.id));
	const steps = inputs
		.map(({ id = draft.createId(), text }) => ({ id, text: cleanText(text).trim() }))
		.filter(({ text }) => text !== '')
		.map(({ id, text }, order): Step => ({ id, cardId: card.id, text, order, done: checkedIds.has(id) }));
	if (steps.length > MAX_STEP_COUNT) throw new ValidationError('tooManySteps', { limit: MAX_STEP_COUNT });
	return steps;
}

/** Losing the last unchecked step can complete an open card, and gaining an unchecked step reopens a done one. */
function applyStepStatus(draft: Draft, card: Card, previousSteps: readonly Step[], steps: readonly Step[]): Card {
	const previousOpenIds = new Set(previousSteps.filter(step => !step.done).map(step => step.id));
	const openSteps = steps.filter(step => !step.done);
	if (card.status === 'done' && openSteps.some(step => !previousOpenIds.has(step.id))) return markOpen(draft, card);
	const isFinished = previousOpenIds.size > 0 && openSteps.length === 0 && steps.length > 0;
	return card.status === 'open' && isFinished && draft.tables.settings.autoCompleteSteps ? markDone(draft, card) : card;
}

export function markStepDone(draft: Draft, card: Card, stepId: string, done: boolean): Card {
	const previousSteps = listSteps(draft.tables, draft.now.planningDate, card);
	if (!previousSteps.some(step => step.id === stepId && step.done !== done)) return card;
	const steps = previousSteps.map(step => (step.id === stepId ? { ...step, done } : step));
	const savedCard = touchCard(draft, card);
	saveSteps(draft, card.id, steps);
	return applyStepStatus(draft, savedCard, previousSteps, steps);
}

function serializeField(card: CardFields, steps: readonly Step[], name: CustomizableField): string {
	if (name === 'steps') return JSON.stringify(steps.map(({ id, text }) => [id, text]));
	return JSON.stringify(name === 'dueAt' ? [card.dueAt, card.isDueAllDay] : card[name]);
}

/** Writes the fields and steps in `changes`. `scope` applies to an open occurrence; a planned date is always its own. */
export function editCard(draft: Draft, card: Card, changes: CardChanges, scope: EditScope = 'single'): Card {
	const today = draft.now.planningDate;
	const fields = normalizeCardFields({ ...card, ...changes });
	const previousSteps = listSteps(draft.tables, today, card);
	const steps = changes.steps ? buildSteps(draft, card, previousSteps, changes.steps) : previousSteps;
	const changedNames = CUSTOMIZABLE_FIELDS.filter(
		name => serializeField(fields, steps, name) !== serializeField(card, previousSteps, name),
	);
	if (changedNames.length === 0) return card;

	const isMoved = changedNames.includes('plannedDate') || (scope === 'single' && changedNames.includes('plannedTime'));
	const plannedCard = isMoved ? planCard(draft, card, fields.plannedDate, fields.plannedTime) : card;
	let savedCard = customizeCard(draft, plannedCard, changedNames, fields);
	if (changedNames.includes('steps')) saveSteps(draft, card.id, steps);

	const isSeriesEdit = scope === 'series' && card.status === 'open' && isOccurrence(card);
	const series = isSeriesEdit ? findSeries(draft.tables, today, card) : undefined;
	if (series) {
		const isOwnField = (name: CustomizableField) =>
			name === 'plannedDate' || (name === 'plannedTime' && fields.plannedDate === null);
		const sharedNames = changedNames.filter(name => !isOwnField(name));
		copyToSeries(draft, series, savedCard, sharedNames);
		const customizedFields = savedCard.customizedFields.filter(name => !sharedNames.includes(name));
		savedCard = touchCard(draft, savedCard, { customizedFields });
	}
	return applyStepStatus(draft, savedCard, previousSteps, steps);
}
