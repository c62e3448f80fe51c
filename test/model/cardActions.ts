import { listSteps } from '@/lib/cards/findCard';
import { isSuccess } from '@/services/actions/runAction';
import { completeCard, reopenCard } from '@/services/cards/completeCard';
import { postponeCard, rescheduleCard } from '@/services/cards/rescheduleCard';
import { snoozeCard, unsnoozeCard } from '@/services/cards/snoozeCard';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import { appendSteps, setStepDone, setSteps } from '@/services/cards/steps';
import { clearDelegation, updateCard } from '@/services/cards/updateCard';
import { startFocus } from '@/services/focus/sessionActions';
import { addCardToHand, moveCardToTop } from '@/services/hand/addCardToHand';
import { removeLocationReminder, setLocationReminder } from '@/services/places/setLocationReminder';
import { setRecurrence } from '@/services/series/seriesActions';
import { delegateCard, planCardForToday, scheduleCard } from '@/services/triage/triageCard';
import { POST_OFFICE } from '@/test/support/reminders';

import { pickDate, pickFields, pickPattern, pickTime } from './randomValues';

const LOCATION = { label: 'Post office', ...POST_OFFICE, radiusM: 200 };

function pickScope({ random }) {
	return random.pickItem(['single', 'following']);
}

function listCardSteps({ app }, card) {
	return listSteps(app.state.tables, app.state.planningDate, card);
}

/** Actions on one card. Each one that changes a status also records the expected result in the model. */
export const CARD_ACTIONS = {
	async completeCard({ context, model }, card) {
		const isSaved = isSuccess(await completeCard(context, card.id));
		if (isSaved) model.setStatus(card.id, 'done');
	},

	async reopenCard({ context, model }, card) {
		const isSaved = isSuccess(await reopenCard(context, card.id));
		if (isSaved) model.setStatus(card.id, 'open');
	},

	async softDeleteCard({ app, context, model, random }, card) {
		const scope = card.status === 'open' ? random.pickItem(['single', 'single', 'following', 'series']) : 'single';
		const isSaved = isSuccess(await softDeleteCard(context, card.id, scope));
		const burnedAtMs = app.fakes.clock.getNow().getTime();
		if (isSaved && (scope !== 'series' || card.ruleId === null)) {
			model.setStatus(card.id, 'burned', { previousStatus: card.status, burnedAtMs });
		}
	},

	async toggleStep(world, card) {
		const { app, context, model, random } = world;
		const steps = listCardSteps(world, card);
		if (steps.length === 0) return;
		const step = random.pickItem(steps);
		const isSaved = isSuccess(await setStepDone(context, card.id, step.id, !step.done));
		const isLastOpenStep = !step.done && steps.every(other => other.done || other === step);
		if (isSaved && step.done) model.setStatus(card.id, 'open');
		if (isSaved && isLastOpenStep && app.state.tables.settings.autoCompleteSteps) model.setStatus(card.id, 'done');
	},

	async setRecurrence(world, card) {
		const pattern = world.random.pickItem([null, pickPattern(world), pickPattern(world)]);
		await setRecurrence(world.context, card.id, pattern);
	},

	setSteps(world, card) {
		const steps = [{ text: 'first' }, ...listCardSteps(world, card).slice(0, 1)];
		return setSteps(world.context, card.id, steps, pickScope(world));
	},
	appendSteps: ({ context }, card) => appendSteps(context, card.id, ['last']),
	updateCard: (world, card) => updateCard(world.context, card.id, pickFields(world), { scope: pickScope(world) }),
	postponeCard: ({ context }, card) => postponeCard(context, card.id),
	rescheduleCard: (world, card) => rescheduleCard(world.context, card.id, pickDate(world), pickTime(world)),
	snoozeCard: (world, card) => snoozeCard(world.context, card.id, pickDate(world, 1)),
	unsnoozeCard: ({ context }, card) => unsnoozeCard(context, card.id),
	addCardToHand: ({ context }, card) => addCardToHand(context, card.id),
	moveCardToTop: ({ context }, card) => moveCardToTop(context, card.id),
	planCardForToday: ({ context }, card) => planCardForToday(context, card.id),
	scheduleCard: (world, card) => scheduleCard(world.context, card.id, pickDate(world, 0), null),
	delegateCard: ({ context }, card) => delegateCard(context, card.id, 'Lin'),
	clearDelegation: ({ context }, card) => clearDelegation(context, card.id),
	startFocus: ({ context }, card) => startFocus(context, card.id, 25),
	setLocationReminder: ({ context }, card) => setLocationReminder(context, card.id, LOCATION),
	removeLocationReminder: ({ context }, card) => removeLocationReminder(context, card.id),
};
