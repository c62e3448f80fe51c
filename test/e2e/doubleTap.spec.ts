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

test('a slow double tap on the last Done does not press Deal more, which appears after the swipe', async ({
	app,
	page,
}) => {
	await app.open({ rows: { cards }, settings: { dealSize: 1 } });

	await app.touch.doubleTap(page.getByRole('button', { name: 'Done', exact: true }), { gapMs: 450 });

	await app.touch.waitInPage(1000);
	await expect(page.getByText('Hand empty')).toBeVisible();
});

test('a double swipe acts on one card', async ({ app, page }) => {
	await app.open({ rows: { cards } });

	await app.touch.doubleSwipe(page.getByTestId('card-stack'), 170);

	await app.touch.waitInPage(1000);
	expect(await listStatuses(app)).toEqual(['done', 'open', 'open', 'open']);
});

test('a double tap on Clear in a date sheet does not delete the card', async ({ app, page }) => {
	await app.open({ rows: { cards: [{ ...cards[0], plannedDate: '2027-01-20' }] }, path: '/card/First' });
	await page.getByRole('button', { name: /^Plan/ }).tap();

	await app.touch.doubleTap(page.getByRole('button', { name: 'Clear', exact: true }), { gapMs: 300 });

	await expect(page.getByRole('dialog')).toBeHidden();
	expect(await listStatuses(app)).toEqual(['open']);
});

test('a double tap on Reopen does not complete the card again', async ({ app, page }) => {
	const doneFields = { status: 'done', doneAt: '2027-01-13T01:00:00.000Z', doneDate: '2027-01-13' };
	await app.open({ rows: { cards: [{ ...cards[0], ...doneFields }] }, path: '/card/First' });

	await app.touch.doubleTap(page.getByRole('button', { name: 'Reopen' }), { gapMs: 300 });

	await expect(page.getByRole('button', { name: 'Complete', exact: true })).toBeVisible();
	expect(await listStatuses(app)).toEqual(['open']);
});

test('a double tap on Next does not skip the closing time', async ({ app, page }) => {
	await app.open({ isOnboarded: false });
	await page.getByRole('button', { name: 'Skip' }).tap();

	await app.touch.doubleTap(page.getByRole('button', { name: 'Next' }), { gapMs: 300 });

	await expect(page.getByRole('radio', { name: '22:00' })).toBeVisible();
});

test('a double tap on Undo only undoes', async ({ app, page }) => {
	await app.open({ rows: { cards } });
	await page.getByRole('button', { name: 'Done', exact: true }).tap();

	await app.touch.doubleTap(page.getByRole('button', { name: 'Undo' }), { gapMs: 200 });

	expect(await listStatuses(app)).toEqual(['open', 'open', 'open', 'open']);
	await expect(page).toHaveURL('/');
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
