import { buildTestCard, buildTestSteps } from '@/test/support/builders';

import { test } from './support/fixtures';

const TODAY = '2027-01-13';
const LONG_TITLE =
	'Ask the building manager about the leaking roof above the bicycle shed, and whether the insurance covers the two bicycles that rusted over the winter while nobody was looking at them at all 问物业';

function getButton(page, name) {
	return page.getByRole('button', { name, exact: typeof name === 'string' }).last();
}

function matchMessage(message) {
	return new RegExp(`^${message.replace('0', '\\d+')}$`);
}

test('today', async ({ app, page, t, capture }) => {
	await app.open();
	await capture('today');

	const { x, y } = await app.touch.pressDown(page.getByTestId('top-card'));
	await app.touch.moveTo({ x: x + page.viewportSize().width * 0.31, y });
	await capture('today-swipe-done');
	await app.touch.moveTo({ x: x - page.viewportSize().width * 0.31, y });
	await capture('today-swipe-tomorrow');
	await app.touch.moveTo({ x, y });
	await app.touch.release();
	await capture('today-at-rest');

	await getButton(page, t('today.showBack')).tap({ position: { x: 100, y: 30 } });
	await capture('today-back');

	for (const [name, label] of [
		['today-hand', matchMessage(t('today.status.leftLabel', { count: 0 }))],
		['today-also', matchMessage(t('today.status.alsoLabel', { count: 0 }))],
		['today-snooze', t('today.snooze')],
		['today-split', t('today.split')],
	]) {
		await getButton(page, label).tap();
		await capture(name);
		await getButton(page, t('common.close')).tap({ position: { x: 20, y: 10 } });
	}

	await getButton(page, t('common.done')).tap();
	await capture('today-undo');
});

test('today with long text and many cards', async ({ app, page, t, capture }) => {
	const longFields = { title: LONG_TITLE, priority: 3, estimateMin: 240, dueAt: '2026-12-20T18:00' } as const;
	const labels = { tags: ['house-repairs', '家务', 'urgent'], people: ['Alexandria Montgomery'] };
	const cards = [
		buildTestCard('long', { ...longFields, ...labels }),
		buildTestCard('steps', { ...longFields, title: 'Move house', notes: LONG_TITLE, dueAt: null }),
		buildTestCard('notes', { title: 'Call the bank', notes: LONG_TITLE.repeat(5), priority: 2 }),
		...Array.from({ length: 40 }, (_, index) => buildTestCard(`Errand ${index + 1}`, { plannedDate: TODAY })),
	];
	const steps = buildTestSteps(
		'steps',
		Array.from({ length: 31 }, (_, index) => `Box ${index + 1}: ${LONG_TITLE}`),
	);
	await app.open({ rows: { cards, steps }, settings: { dealSize: 9, budgetMin: 720 } });
	await capture('today-long-title');
	await getButton(page, t('today.showBack')).tap({ position: { x: 100, y: 30 } });
	await capture('today-long-back');
	for (const name of ['today-many-steps', 'today-long-notes']) {
		await getButton(page, t('common.done')).tap();
		await page.waitForTimeout(500);
		await capture(name);
	}
	await getButton(page, matchMessage(t('today.status.alsoLabel', { count: 0 }))).tap();
	await capture('today-also-many');
});

test('empty hands', async ({ app, page, t, capture }) => {
	await app.open({ rows: {} });
	await capture('today-empty-deck');

	const cards = [buildTestCard('Stretch', { estimateMin: 20 }), buildTestCard('Write the report', { estimateMin: 90 })];
	await app.open({ rows: { cards }, settings: { budgetMin: 30 } });
	await getButton(page, t('today.split')).tap();
	await capture('today-split-nothing-to-cut');
	await getButton(page, t('common.close')).tap({ position: { x: 20, y: 10 } });
	await getButton(page, t('common.done')).tap();
	await page.getByRole('heading', { name: t('today.empty.title') }).waitFor();
	await capture('today-empty-budget-spent');
});
