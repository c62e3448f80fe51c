import { expect, test } from '@/test/e2e/support/fixtures';
import { buildTestCard, buildTestSteps } from '@/test/support/builders';

const cards = ['First', 'Second', 'Third', 'Fourth'].map(title => buildTestCard(title));

async function listStatuses(app) {
	await app.waitUntilIdle();
	return (await app.readRows()).cards.map(card => card.status).sort();
}

test('a double tap on Deal more does not act on the new card', async ({ app, page }) => {
	await app.open({ rows: { cards }, settings: { dealSize: 1 } });
	await page.getByRole('button', { name: 'Done', exact: true }).tap();
	const { x, y, width, height } = await page.getByRole('button', { name: 'Deal more' }).boundingBox();

	await app.touch.doubleTap({ x: x + width * 0.6, y: y + height / 2 });

	await expect(page.getByTestId('top-card')).toBeVisible();
	await app.touch.waitInPage(1000);
	expect(await listStatuses(app)).toEqual(['done', 'open', 'open', 'open']);
});

test('a double tap on Set in a date sheet does not reach the editor underneath', async ({ app, page }) => {
	await app.open({ rows: { cards }, path: '/card/First' });
	await page.getByRole('button', { name: /^Due/ }).tap();
	await page.getByRole('button', { name: 'Next month' }).tap();

	await app.touch.doubleTap(page.getByRole('button', { name: /^Set\b/ }), { gapMs: 300 });

	await expect(page.getByRole('dialog')).toBeHidden();
	expect(await listStatuses(app)).toEqual(['open', 'open', 'open', 'open']);
});

test('a double tap on a step checks one step', async ({ app, page }) => {
	const steps = buildTestSteps('First', [...'abcdefgh']);
	await app.open({ rows: { cards: cards.slice(0, 1), steps } });

	await app.touch.doubleTap(page.getByRole('checkbox', { name: 'b', exact: true }));

	await app.waitUntilIdle();
	expect((await app.readRows()).steps.filter(step => step.done)).toHaveLength(1);
});

test('quick taps page through the months', async ({ app, page }) => {
	await app.open({ rows: { cards }, path: '/card/First' });
	await page.getByRole('button', { name: /^Due/ }).tap();

	await app.touch.doubleTap(page.getByRole('button', { name: 'Next month' }), { gapMs: 150 });

	await expect(page.getByText('March 2027')).toBeVisible();
});

test('a double tap on a row does not close the sheet that it opens', async ({ app, page }) => {
	await app.open({ path: '/settings' });

	await app.touch.doubleTap(page.getByRole('button', { name: /^Closing time/ }));

	await expect(page.getByRole('dialog', { name: 'Closing time' })).toBeVisible();
});

test('a double tap on a switch toggles it once', async ({ app, page }) => {
	await app.open({ path: '/settings', settings: { decayOn: false } });
	const decaySwitch = page.getByRole('switch', { name: 'Fade long-overdue cards' });

	await app.touch.doubleTap(decaySwitch, { gapMs: 300 });

	await expect(decaySwitch).toBeChecked();
});

test('quick taps on two controls both act', async ({ app, page }) => {
	await app.open({ path: '/settings' });
	const getSize = name => page.getByRole('radio', { name, exact: true });

	await app.touch.doubleTap(getSize('4'), { secondTarget: getSize('5'), gapMs: 100 });

	await expect(getSize('5')).toBeChecked();
});
