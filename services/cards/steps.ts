import { editCard, markStepDone } from '@/lib/cards/editCard';
import { listSteps } from '@/lib/cards/findCard';
import { i18n } from '@/locales/i18n';
import { describeStatusChange } from '@/services/actions/describeCardAction';
import { runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import type { EditScope } from '@/types/recurrence';

/** Appends steps to a card, with undo. */
export function appendSteps(context: AppContext, cardId: string, texts: string[], scope: EditScope = 'single') {
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			const steps = [...listSteps(draft.tables, draft.now.planningDate, card), ...texts.map(text => ({ text }))];
			editCard(draft, card, { steps }, scope);
		},
		{ describeForUndo: () => ({ tone: 'split', message: i18n.t('actions.stepsAdded', { count: texts.length }) }) },
	);
}

/** Checks or unchecks a step. The last check can complete the card, and unchecking reopens a done one, with undo. */
export function setStepDone(context: AppContext, cardId: string, stepId: string, done: boolean) {
	return runCardAction(context, cardId, (draft, card) => markStepDone(draft, card, stepId, done), {
		describeForUndo: (card, _cardCount, savedCard) => describeStatusChange(card, savedCard),
	});
}
