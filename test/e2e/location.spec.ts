import { buildTestCard } from '@/test/support/builders';

import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page }) => {
	await app.open({ path: '/card/Parcel', rows: { cards: [buildTestCard('Parcel')] } });
	await page.getByRole('button', { name: 'Place, None' }).tap();
});

async function movePhone(app, position) {
	await app.evaluate(({ fakes }, target) => fakes.locationMonitor.moveTo(target), position);
	await app.waitUntilIdle();
	return app.evaluate(({ fakes }) => fakes.notifier.delivered.map(({ body }) => body.text));
}

test('a location set with "I am here" alerts on returning to it', async ({ app, page }) => {
	const postOffice = await app.evaluate(({ fakes }) => fakes.locationMonitor.position);
	await page.getByRole('button', { name: 'I am here' }).tap();
	await page.getByRole('textbox', { name: 'Name' }).fill('Post office');
	await page.getByRole('button', { name: 'Set place' }).tap();
	await expect(page.getByRole('button', { name: 'Place, Post office' })).toBeVisible();
	await expect.poll(() => app.evaluate(({ fakes }) => fakes.locationMonitor.regions.length)).toBe(1);

	expect(await movePhone(app, postOffice)).toEqual([]);
	expect(await movePhone(app, { lat: 31.3, lng: 121.6 })).toEqual([]);
	expect(await movePhone(app, postOffice)).toEqual(['You’re near Post office']);
});

test('a tap on the map drops the pin', async ({ page }) => {
	await page.getByRole('button', { name: 'Show map' }).tap();
	await page.getByRole('dialog').getByRole('button', { name: 'Show map' }).tap();
	await page.getByRole('button', { name: /^Map\./ }).tap({ position: { x: 60, y: 60 } });
	await expect(page.getByRole('textbox', { name: 'Latitude' })).toHaveValue(/^31\.23/);
	await expect(page.getByRole('textbox', { name: 'Longitude' })).toHaveValue(/^121\.4/);
});

test('cancelling the discard question keeps the typed text', async ({ page }) => {
	await page.getByRole('textbox', { name: 'Name' }).fill('Depot');
	await page.getByRole('button', { name: 'Back', exact: true }).tap();
	await page.getByRole('button', { name: 'Cancel' }).tap();
	await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Depot');
});

test('confirming the discard question saves no location', async ({ page }) => {
	await page.getByRole('textbox', { name: 'Name' }).fill('Depot');
	await page.getByRole('button', { name: 'Back', exact: true }).tap();
	await page.getByRole('button', { name: 'Discard' }).tap();
	await expect(page.getByRole('button', { name: 'Place, None' })).toBeVisible();
});
