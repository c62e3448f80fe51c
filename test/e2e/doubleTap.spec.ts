import { expect, test } from '@/test/e2e/support/fixtures';
import { buildTestCard } from '@/test/support/builders';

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
	await app.touch.holdStill(1000);
	expect(await listStatuses(app)).toEqual(['done', 'open', 'open', 'open']);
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
