import { screen } from '@testing-library/react-native';

import { MAX_STEP_COUNT } from '@/config/limits';
import { buildTestCard, buildTestSteps } from '@/test/support/builders';
import { pressButton, pressControl, replaceText } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

function renderEditor(stepTexts) {
	const rows = { cards: [buildTestCard('Report')], steps: buildTestSteps('Report', stepTexts) };
	return renderApp({ path: '/card/Report', rows });
}

async function readSavedSteps(app) {
	await app.advanceTimers(1000);
	return app.state.tables.steps.get('Report');
}

test('a step can be checked right after it is typed', async () => {
	const app = await renderEditor(['Draft']);
	await pressButton('Add a step');
	await replaceText('Step 2', 'Send');
	await pressControl('checkbox', 'Send');
	expect(await readSavedSteps(app)).toMatchObject([{ done: false }, { text: 'Send', done: true }]);
});

test('an edited step keeps its check', async () => {
	const app = await renderEditor(['Draft', 'Send']);
	await pressControl('checkbox', 'Draft');
	await replaceText('Step 1', 'First draft');
	expect((await readSavedSteps(app))[0]).toMatchObject({ text: 'First draft', done: true });
});

test('a step can be moved without a drag', async () => {
	const app = await renderEditor(['Draft', 'Send']);
	await pressButton('Move or delete Send');
	await pressButton('Move up');
	expect(await readSavedSteps(app)).toMatchObject([{ text: 'Send' }, { text: 'Draft' }]);
});

test('a step can be deleted', async () => {
	const app = await renderEditor(['Draft', 'Send']);
	await pressButton('Move or delete Draft');
	await pressButton('Delete step');
	expect(await readSavedSteps(app)).toMatchObject([{ text: 'Send' }]);
});

test('a card with the most steps opens with a bounded number of rows', async () => {
	await renderEditor(Array.from({ length: MAX_STEP_COUNT }, (_, index) => `Item ${index}`));
	expect(screen.getAllByRole('checkbox')).toHaveLength(20);
});

test('Split cuts the text that was just typed', async () => {
	const app = await renderEditor([]);
	await replaceText('Title', 'Draft, send');
	await pressButton('Split');
	await pressButton('Add 2 steps');
	expect(await readSavedSteps(app)).toMatchObject([{ text: 'Draft' }, { text: 'send' }]);
});
