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

async function addCard(page, text) {
	await page.getByRole('button', { name: 'Add a card' }).first().tap();
	await page.getByRole('textbox', { name: 'New card' }).fill(text);
	await page.getByRole('button', { name: 'Add to deck' }).tap();
}

const listDeliveredTexts = app => app.evaluate(({ fakes }) => fakes.notifier.delivered.map(({ body }) => body.text));

test('a timed card from quick add is scheduled', async ({ app, page }) => {
	await app.open({ now: '2027-01-13T20:00', settings: { closingTime: '23:00' } });
	await addCard(page, 'Call Mum today at 22:00');
	await expect.poll(() => listPending(app)).toEqual(['Call Mum 2027-01-13 22:00:00']);
});

test.describe('acceptance 9: at 21:30, after a 21:00 closing', () => {
	test.beforeEach(async ({ app, page }) => {
		const cards = [{ ...CALL, plannedTime: '22:00' }, buildTestCard('Read', { priority: 3 })];
		const settings = { closingTime: '23:00', dealSize: 1 };
		await app.open({ now: '2027-01-13T20:00', rows: { cards }, settings, permissions: { notifications: 'granted' } });
		await setClosingTime(page, '23:00', '21:00');
		await app.setClock('2027-01-13T21:30');
	});

	test('Deal more is disabled', async ({ page }) => {
		await page.getByRole('button', { name: 'Done', exact: true }).tap();
		await expect(page.getByRole('button', { name: 'Deal more' })).toBeDisabled();
	});

	test('a pending 22:00 reminder has moved to 08:00 the next day', async ({ app }) => {
		expect(await listPending(app)).toEqual(['Call 2027-01-14 08:00:00']);
	});

	test('the moved reminder arrives at 08:00', async ({ app }) => {
		await app.setClock('2027-01-14T08:00');
		expect(await listDeliveredTexts(app)).toEqual(['Planned for 22:00 last night']);
	});
});

test('an essay due at 11:59pm is announced before closing', async ({ app, page }) => {
	await app.open({ permissions: { notifications: 'granted' } });
	await addCard(page, 'Essay due today 11:59pm');
	await app.waitUntilIdle();
	await app.setClock('2027-01-13T21:45');
	expect(await listDeliveredTexts(app)).toEqual(['Last call · Due at 23:59']);
});

test('reminders chosen in the editor are scheduled', async ({ app, page }) => {
	const cards = [{ ...CALL, plannedDate: '2027-01-15' }];
	await app.open({ path: '/card/Call', rows: { cards }, permissions: { notifications: 'granted' } });
	await page.getByRole('button', { name: 'Remind, Default' }).tap();
	await page.getByRole('checkbox', { name: '1 day before' }).tap();
	await page.getByRole('button', { name: 'Set', exact: true }).tap();
	await expect.poll(() => listPending(app)).toEqual(['Call 2027-01-14 10:00:00']);
});

test('In 15 min on a reminder persists across a relaunch', async ({ app }) => {
	await app.open({ rows: { cards: [CALL] }, permissions: { notifications: 'granted' } });
	await app.setClock('2027-01-13T10:00');
	await app.evaluate(({ fakes }) => fakes.notifier.pressAction('planned:Call', 'remindLater'));
	await app.relaunch();
	expect(await listPending(app)).toEqual(['Call 2027-01-13 10:15:00']);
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
