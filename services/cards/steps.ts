import { MAX_STEP_COUNT } from '@/config/limits';
import { isOccurrence } from '@/lib/cards/cardState';
import { listSteps } from '@/lib/cards/findCard';
import { cleanText } from '@/lib/cards/normalizeCardFields';
import { markDone, markOpen } from '@/lib/cards/transitions';
import { customizeCard, saveSteps, touchCard } from '@/lib/cards/writeCard';
import { ValidationError } from '@/lib/errors';
import { copyStepsToFollowing } from '@/lib/series/editFollowing';
import type { Draft } from '@/lib/tables/Draft';
import { i18n } from '@/locales/i18n';
import { describeCardAction } from '@/services/actions/describeCardAction';
import { runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import type { Card, Step } from '@/types/card';
import type { EditScope } from '@/types/recurrence';

/** A step as the user edits it. A new one gets an id unless it brings its own. */
interface StepInput {
	id?: string;
	text: string;
}

function replaceSteps(draft: Draft, card: Card, inputs: readonly StepInput[], scope: EditScope): void {
	const currentSteps = listSteps(draft.tables, draft.now.planningDate, card);
	const checkedIds = new Set(currentSteps.filter(step => step.done).map(step => step.id));
	const steps = inputs
		.map(({ id = draft.createId(), text }) => ({ id, text: cleanText(text).trim() }))
		.filter(({ text }) => text !== '')
		.map(({ id, text }, order): Step => ({ id, cardId: card.id, text, order, done: checkedIds.has(id) }));
	if (steps.length > MAX_STEP_COUNT) throw new ValidationError('tooManySteps', { limit: MAX_STEP_COUNT });
	const isUnchanged = (step: Step, index: number) => step.id === steps[index]?.id && step.text === steps[index].text;
	if (steps.length === currentSteps.length && currentSteps.every(isUnchanged)) return;

	const appliesToFollowing = scope === 'following' && card.status === 'open';
	const savedCard = (appliesToFollowing ? touchCard : customizeCard)(draft, card);
	saveSteps(draft, card.id, steps);
	if (appliesToFollowing && isOccurrence(savedCard)) copyStepsToFollowing(draft, savedCard, steps);
}

/** Adds, edits, reorders and deletes steps by replacing the list. Steps keep their checks; empty ones are dropped. */
export function setSteps(
	context: AppContext,
	cardId: string,
	inputs: readonly StepInput[],
	scope: EditScope = 'single',
) {
	return runCardAction(context, cardId, (draft, card) => replaceSteps(draft, card, inputs, scope));
}

/** Appends steps to a card, with undo. */
export function appendSteps(context: AppContext, cardId: string, texts: string[], scope: EditScope = 'single') {
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			const inputs = [...listSteps(draft.tables, draft.now.planningDate, card), ...texts.map(text => ({ text }))];
			replaceSteps(draft, card, inputs, scope);
		},
		{ describeForUndo: () => ({ tone: 'split', message: i18n.t('actions.stepsAdded', { count: texts.length }) }) },
	);
}

/** Checks or unchecks a step. The last check can complete the card, with undo; unchecking reopens a done card. */
export function setStepDone(context: AppContext, cardId: string, stepId: string, done: boolean) {
	let isCardCompleted = false;
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			const currentSteps = listSteps(draft.tables, draft.now.planningDate, card);
			if (!currentSteps.some(step => step.id === stepId && step.done !== done)) return;
			const steps = currentSteps.map(step => (step.id === stepId ? { ...step, done } : step));
			const savedCard = customizeCard(draft, card);
			saveSteps(draft, cardId, steps);

			isCardCompleted =
				card.status === 'open' && draft.tables.settings.autoCompleteSteps && steps.every(step => step.done);
			if (isCardCompleted) markDone(draft, savedCard);
			if (card.status === 'done' && !done) markOpen(draft, savedCard);
		},
		{ describeForUndo: card => (isCardCompleted ? describeCardAction('completed')(card) : null) },
	);
}
