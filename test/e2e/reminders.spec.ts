import { buildTestCard } from '@/test/support/builders';

import { expect, test } from './support/fixtures';

const CALL = buildTestCard('Call', { plannedDate: '2027-01-13', plannedTime: '10:00' });

/** Returns the title and the local fire time of each pending notification. */
async function listPending(app) {
	await app.waitUntilIdle();
	return app.evaluate(({ fakes }) =>
		fakes.notifier.pending.map(({ body, fireAt }) => `${body.title} ${new Date(fireAt).toLocaleString('sv-SE')}`),
	);
}

async function setClosingTime(page, from, to) {
	await page.getByRole('button', { name: 'Settings' }).tap();
	await page.getByRole('button', { name: `Closing time, ${from}` }).tap();
	await page.getByText(to, { exact: true }).tap();
	await page.getByRole('button', { name: 'Set', exact: true }).tap();
	await expect(page.getByRole('button', { name: `Closing time, ${to}` })).toBeVisible();
	await page.getByRole('button', { name: 'Back', exact: true }).tap();
}

test('acceptance 9: after a 21:00 closing, Deal more is disabled and a 22:00 reminder has moved to 08:00', async ({
	app,
	page,
}) => {
	await app.open({ now: '2027-01-13T20:00', settings: { closingTime: '23:00' } });
	await page.getByRole('button', { name: 'Add a card' }).first().tap();
	await page.getByRole('textbox', { name: 'New card' }).fill('Call Mum today at 22:00');
	await page.getByRole('button', { name: 'Add to deck' }).tap();
	await page.getByRole('button', { name: 'Close' }).tap({ position: { x: 20, y: 120 } });
	await expect.poll(() => listPending(app)).toEqual(['Call Mum 2027-01-13 22:00:00']);
	await expect(page.getByRole('button', { name: 'Deal more' })).toBeEnabled();

	await setClosingTime(page, '23:00', '21:00');
	await app.setClock('2027-01-13T21:30');

	await expect(page.getByRole('button', { name: 'Deal more' })).toBeDisabled();
	expect(await listPending(app)).toEqual(['Call Mum 2027-01-14 08:00:00']);

	await app.setClock('2027-01-13T22:00');
	expect(await app.evaluate(({ fakes }) => fakes.notifier.delivered)).toEqual([]);
	await app.setClock('2027-01-14T08:00');
	expect(await app.evaluate(({ fakes }) => fakes.notifier.delivered)).toMatchObject([{ body: { title: 'Call Mum' } }]);
});

test('a tapped reminder opens its card', async ({ app, page }) => {
	await app.open({ rows: { cards: [CALL] }, permissions: { notifications: 'granted' } });
	await app.setClock('2027-01-13T10:00');
	await app.evaluate(({ fakes }) => fakes.notifier.tapNotification('planned:Call'));
	await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Call');
});

test('Tomorrow on a reminder moves the card and the reminder, with undo', async ({ app, page }) => {
	await app.open({ rows: { cards: [CALL] }, permissions: { notifications: 'granted' } });
	await app.setClock('2027-01-13T10:00');
	await app.evaluate(({ fakes }) => fakes.notifier.pressAction('planned:Call', 'postpone'));
	await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
	expect(await listPending(app)).toEqual(['Call 2027-01-14 10:00:00']);
});
