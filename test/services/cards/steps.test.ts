import { appendSteps, setStepDone } from '@/services/cards/steps';
import { updateCard } from '@/services/cards/updateCard';
import { buildTestCard, buildTestSteps } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const STEP_IDS = ['one', 'two', 'three'];
const rows = { cards: [buildTestCard('a')], steps: buildTestSteps('a', STEP_IDS) };

async function checkSteps(app, stepIds) {
	for (const stepId of stepIds) await setStepDone(app.context, 'a', stepId, true);
}

test.each([
	['all steps', true, STEP_IDS, 'done'],
	['two of three steps', true, ['one', 'two'], 'open'],
	['all steps', false, STEP_IDS, 'open'],
])('checking %s with autoCompleteSteps %p', async (_, autoCompleteSteps, stepIds, expectedStatus) => {
	const app = await startTestApp({ rows, settings: { autoCompleteSteps } });
	await checkSteps(app, stepIds);
	expect((await app.getCard('a')).status).toBe(expectedStatus);
});

test('unchecking a step reopens a card that was completed on an earlier day', async () => {
	const app = await startTestApp({ rows });
	await checkSteps(app, STEP_IDS);
	await app.relaunch('2027-02-01T09:00');
	await setStepDone(app.context, 'a', 'two', false);
	expect(await app.getCard('a')).toMatchObject({ status: 'open', doneAt: null, doneDate: null });
});

test('reordered steps keep their checks', async () => {
	const app = await startTestApp({ rows });
	await checkSteps(app, ['one']);
	await updateCard(app.context, 'a', { steps: rows.steps.toReversed() });
	expect((await app.readRows()).steps.map(({ id, done }) => [id, done])).toEqual([
		['three', false],
		['two', false],
		['one', true],
	]);
});

test.each([
	[true, 'done'],
	[false, 'open'],
])(
	'deleting the last unchecked step with autoCompleteSteps %p leaves the card %s',
	async (autoCompleteSteps, status) => {
		const app = await startTestApp({ rows, settings: { autoCompleteSteps } });
		await checkSteps(app, ['one', 'two']);
		await updateCard(app.context, 'a', { steps: rows.steps.slice(0, 2) });
		expect((await app.getCard('a')).status).toBe(status);
	},
);

test('deleting every step leaves the card open', async () => {
	const app = await startTestApp({ rows });
	await updateCard(app.context, 'a', { steps: [] });
	expect((await app.getCard('a')).status).toBe('open');
});

test('adding a step reopens a done card', async () => {
	const app = await startTestApp({ rows });
	await checkSteps(app, STEP_IDS);
	await appendSteps(app.context, 'a', ['four']);
	expect((await app.getCard('a')).status).toBe('open');
});

test('appended steps follow the existing ones, without empty ones', async () => {
	const app = await startTestApp({ rows });
	await appendSteps(app.context, 'a', [' four ', '']);
	expect((await app.readRows()).steps.map(step => step.text)).toEqual([...STEP_IDS, 'four']);
});

test('step 501 is refused with the limit', async () => {
	const app = await startTestApp({ rows });
	await appendSteps(app.context, 'a', Array(498).fill('step'));
	expect(app.state.toast.message).toBe('A card can have up to 500 steps.');
});
