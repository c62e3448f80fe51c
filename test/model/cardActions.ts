import { readAllRows } from '@/db/rowSet';
import { listSteps } from '@/lib/cards/findCard';
import { addDays } from '@/lib/dates/localDate';
import { isSuccess } from '@/services/actions/runAction';
import { runQuery } from '@/services/actions/runQuery';
import { completeCard, reopenCard } from '@/services/cards/completeCard';
import { postponeCard, rescheduleCard } from '@/services/cards/rescheduleCard';
import { snoozeCard, unsnoozeCard } from '@/services/cards/snoozeCard';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import { appendSteps, setStepDone } from '@/services/cards/steps';
import { clearDelegation, updateCard } from '@/services/cards/updateCard';
import { startFocus } from '@/services/focus/sessionActions';
import { addCardToHand, moveCardToBottom, moveCardToTop } from '@/services/hand/addCardToHand';
import { removeLocationReminder, setLocationReminder } from '@/services/location/setLocationReminder';
import { setPinnedCards } from '@/services/nextHand/pinnedCards';
import { setRecurrence, setSeriesPause } from '@/services/series/seriesActions';
import { delegateCard, planCardForToday, scheduleCard } from '@/services/triage/triageCard';
import { POST_OFFICE } from '@/test/support/reminders';

import { pickDate, pickFields, pickPattern, pickTime } from './randomValues';

const LOCATION = { label: 'Post office', ...POST_OFFICE, radiusM: 200 };

function listCardSteps({ app }, card) {
	return listSteps(app.state.tables, app.state.planningDate, card);
}

/** Runs an action that can change the status of other occurrences in the series of `card`. */
export async function runSeriesAction({ app, context, model }, card, runAction) {
	const result = await runAction();
	if (card.ruleId === null) return result;
	model.acceptStatusChanges(await runQuery(context, readAllRows), card.ruleId, app.fakes.clock.getNow().getTime());
	return result;
}

/** Wraps an action that edits or plans one card. */
function trackUserChange(runAction) {
	return async (world, card) => {
		const { status } = await runAction(world, card);
		if (status === 'saved' && card.status === 'open') world.model.markSetByUser(card.id);
	};
}

/** The actions after which a series still counts as untouched. */
export const NON_EDITING_ACTION_NAMES = [
	'completeCard',
	'checkStep',
	'startFocus',
	'moveCardToTop',
	'moveCardToBottom',
];

/** Actions on one card. Each one that changes a status also records the expected result in the model. */
export const CARD_ACTIONS = {
	async completeCard({ context, model }, card) {
		if (isSuccess(await completeCard(context, card.id))) model.setStatus(card.id, 'done');
	},

	async reopenCard({ context, model }, card) {
		if (isSuccess(await reopenCard(context, card.id))) model.setStatus(card.id, 'open');
	},

	async softDeleteCard(world, card) {
		const { app, context, model, random } = world;
		const scope = card.status === 'open' ? random.pickItem(['single', 'single', 'following', 'series']) : 'single';
		const isSaved = isSuccess(await runSeriesAction(world, card, () => softDeleteCard(context, card.id, scope)));
		const burnedAtMs = app.fakes.clock.getNow().getTime();
		if (isSaved && (scope !== 'series' || card.ruleId === null)) {
			model.setStatus(card.id, 'burned', { previousStatus: card.status, burnedAtMs });
		}
	},

	async checkStep(world, card) {
		const { app, context, model } = world;
		const [step, ...otherSteps] = listCardSteps(world, card).filter(({ done }) => !done);
		if (!step || !isSuccess(await setStepDone(context, card.id, step.id, true))) return;
		if (otherSteps.length === 0 && app.state.tables.settings.autoCompleteSteps) model.setStatus(card.id, 'done');
	},

	async uncheckStep(world, card) {
		const step = listCardSteps(world, card).find(({ done }) => done);
		if (step && isSuccess(await setStepDone(world.context, card.id, step.id, false)))
			world.model.setStatus(card.id, 'open');
	},

	async appendSteps({ context, model }, card) {
		if (isSuccess(await appendSteps(context, card.id, ['last']))) model.markSetByUser(card.id);
	},

	async editSeries(world, card) {
		if (card.status !== 'open') return;
		const changes = world.random.pickItem([pickFields(world), { steps: [{ text: 'first' }, { text: 'second' }] }]);
		const { status } = await updateCard(world.context, card.id, changes, { scope: 'series' });
		// What the user had set on this occurrence may now belong to the series.
		if (status === 'saved' && card.ruleId !== null) world.model.cards.delete(card.id);
	},

	setRecurrence: (world, card) =>
		setRecurrence(world.context, card.id, world.random.pickItem([null, pickPattern(world), pickPattern(world)])),
	setSeriesPause: (world, card) =>
		setSeriesPause(world.context, card.id, world.random.pickItem([null, pickDate(world, 1)])),
	updateCard: trackUserChange((world, card) => updateCard(world.context, card.id, pickFields(world))),
	postponeCard: (world, card) => runSeriesAction(world, card, () => postponeCard(world.context, card.id)),
	async rescheduleCard(world, card) {
		const date = pickDate(world);
		const { status } = await rescheduleCard(world.context, card.id, date, pickTime(world));
		if (status === 'saved' && date !== card.plannedDate) world.model.markSetByUser(card.id);
	},
	snoozeCard: trackUserChange((world, card) => snoozeCard(world.context, card.id, pickDate(world, 1))),
	unsnoozeCard: ({ context }, card) => unsnoozeCard(context, card.id),
	addCardToHand: ({ context }, card) => addCardToHand(context, card.id),
	pinForTomorrow: ({ app, context }, card) => setPinnedCards(context, addDays(app.state.planningDate, 1), [card.id]),
	moveCardToTop: ({ context }, card) => moveCardToTop(context, card.id),
	moveCardToBottom: ({ context }, card) => moveCardToBottom(context, card.id),
	planCardForToday: ({ context }, card) => planCardForToday(context, card.id),
	scheduleCard: (world, card) => scheduleCard(world.context, card.id, pickDate(world, 0), null),
	delegateCard: trackUserChange(({ context }, card) => delegateCard(context, card.id, 'Lin')),
	clearDelegation: ({ context }, card) => clearDelegation(context, card.id),
	startFocus: ({ context }, card) => startFocus(context, card.id, 25),
	setLocationReminder: ({ context }, card) => setLocationReminder(context, card.id, LOCATION),
	removeLocationReminder: ({ context }, card) => removeLocationReminder(context, card.id),
};
