import { readContents } from '@/db/rowSet';
import { runQuery } from '@/services/actions/runQuery';
import { buildTestSeries, buildTestSteps } from '@/test/support/builders';
import { createRandom } from '@/test/support/createRandom';
import { startPermittedApp } from '@/test/support/reminders';

import { APP_ACTIONS, SYSTEM_EVENTS } from './appActions';
import { CARD_ACTIONS, NON_EDITING_ACTION_NAMES } from './cardActions';
import { EXTERNAL_ACTIONS } from './externalActions';
import { listViolations } from './invariants';
import { Model } from './Model';
import { pickCard } from './randomValues';

const SEEDS = Array.from({ length: 100 }, (_, index) => index + 1);
const ACTIONS_PER_SEED = 100;
const FAILURE_INTERVAL = 10;
const LOGGED_ACTION_COUNT = 12;

/** A series that the random user never edits, so that every seed has an untouched one. */
const ROUTINE_ID = 'Routine';
const ROUTINE_ROWS = {
	...buildTestSeries(ROUTINE_ID, { freq: 'daily', startDate: '2027-01-13' }),
	steps: buildTestSteps(ROUTINE_ID, ['one', 'two']),
};

async function createWorld(seed) {
	const app = await startPermittedApp({ rows: ROUTINE_ROWS });
	return {
		app,
		get context() {
			return app.context;
		},
		model: new Model(),
		random: createRandom(seed),
		rows: await runQuery(app.context, readContents),
	};
}

async function runCardAction(world, card) {
	const { model, random } = world;
	const name = random.pickItem(card.ruleId === ROUTINE_ID ? NON_EDITING_ACTION_NAMES : Object.keys(CARD_ACTIONS));
	if (!NON_EDITING_ACTION_NAMES.includes(name)) model.touchedRuleIds.add(card.ruleId);
	await CARD_ACTIONS[name](world, card);
	return `${name} ${card.id}`;
}

async function runNamedAction(world, actions) {
	const name = world.random.pickItem(Object.keys(actions));
	await actions[name](world);
	return name;
}

/** Runs one random action and returns its description. */
async function runRandomAction(world) {
	const { app, model, random } = world;
	const kind = random.pickItem(['system', 'external', 'app', 'app', 'card', 'card', 'card', 'card']);
	if (kind === 'system') return runNamedAction(world, SYSTEM_EVENTS);

	const isFailing = random.getInteger(1, FAILURE_INTERVAL) === 1;
	app.fakes.databaseFaults.isNextWriteFailing = isFailing;
	const card = kind === 'card' ? pickCard(world) : undefined;
	const previousToast = app.state.toast;
	const previousCards = new Map(model.cards);
	const description = card
		? await runCardAction(world, card)
		: await runNamedAction(world, kind === 'external' ? EXTERNAL_ACTIONS : APP_ACTIONS);
	app.fakes.databaseFaults.isNextWriteFailing = false;
	if (app.state.toast && app.state.toast !== previousToast) model.recordUndo(app.state.toast.id, previousCards);
	return isFailing ? `${description} (failing write)` : description;
}

test.each(SEEDS)(`the invariants hold after each of ${ACTIONS_PER_SEED} random actions, seed %i`, async seed => {
	const world = await createWorld(seed);
	const log = [];
	let violations = [];
	while (log.length < ACTIONS_PER_SEED && violations.length === 0) {
		const description = await runRandomAction(world);
		await world.app.waitUntilIdle();
		log.push(`${world.app.state.planningDate} ${world.app.state.time} ${description}`);
		world.rows = await runQuery(world.context, readContents);
		violations = listViolations(world);
	}
	expect(violations.length > 0 ? [...log.slice(-LOGGED_ACTION_COUNT), ...violations] : []).toEqual([]);
});
