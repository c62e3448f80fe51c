import { buildTestCard } from '@/test/support/builders';

import type { AppDriver } from './support/AppDriver';
import { tapButton } from './support/controls';
import { expect, test } from './support/fixtures';

const RETURN_TIME = '2027-01-25T09:00';

/** Leaves on 13 January and returns on the 25th, to a full hand, 18 missed plans and two late cards. */
async function returnAfterAbsence(app: AppDriver) {
	const buildCards = (count: number, name: string, fields: object) =>
		Array.from({ length: count }, (_, index) => buildTestCard(`${name} ${index + 1}`, fields));
	const cards = [
		...buildCards(18, 'Errand', { plannedDate: '2027-01-18' }),
		...buildCards(5, 'Bill', { dueAt: '2027-01-22T18:00' }),
	];
	await app.open({ rows: { cards } });
	await app.relaunch({ now: RETURN_TIME });
}

/** Returns the number of errands by planned date. */
async function countPlans(app: AppDriver) {
	const counts: Record<string, number> = {};
	for (const { title, plannedDate } of (await app.readRows()).cards) {
		if (title.startsWith('Errand')) counts[plannedDate ?? 'none'] = (counts[plannedDate ?? 'none'] ?? 0) + 1;
	}
	return counts;
}

const EXPECTED_COUNTS = Object.fromEntries([26, 27, 28, 29, 30, 31].map(day => [`2027-01-${day}`, 3]));

test('catch-up: 18 missed plans are distributed in 3 taps from Today', async ({ app, page }) => {
	await returnAfterAbsence(app);

	for (const name of ['Also today, 2 late', 'Catch up', 'Spread them out']) await tapButton(page, name);

	await expect.poll(() => countPlans(app)).toEqual(EXPECTED_COUNTS);
});

test('catch-up: Welcome back distributes them in 2 taps', async ({ app, page }) => {
	await returnAfterAbsence(app);

	for (const name of ['Welcome back, Catch up', 'Spread them out']) await tapButton(page, name);

	await expect.poll(() => countPlans(app)).toEqual(EXPECTED_COUNTS);
});

test('catch-up: one undo restores every plan', async ({ app, page }) => {
	await returnAfterAbsence(app);
	for (const name of ['Welcome back, Catch up', 'Spread them out']) await tapButton(page, name);

	await tapButton(page, 'Undo');

	await expect.poll(() => countPlans(app)).toEqual({ '2027-01-18': 18 });
});

test('catch-up: the plans can be cleared', async ({ app, page }) => {
	await returnAfterAbsence(app);

	for (const name of ['Welcome back, Catch up', 'Put them back in the deck']) await tapButton(page, name);

	await expect.poll(() => countPlans(app)).toEqual({ none: 18 });
});

test('catch-up: the plans can be sorted in triage', async ({ app, page }) => {
	await returnAfterAbsence(app);

	for (const name of ['Welcome back, Catch up', 'Sort them one by one']) await tapButton(page, name);

	await expect(page.getByTestId('top-card').getByRole('heading', { name: /^Errand/ })).toBeVisible();
});

test('catch-up: a dismissed Welcome back stays hidden after a relaunch', async ({ app, page }) => {
	await returnAfterAbsence(app);
	await tapButton(page, 'Not today: Welcome back');

	await app.relaunch();

	await expect(page.getByRole('button', { name: 'Also today, 2 late' })).toBeVisible();
	await expect(page.getByText('Welcome back')).toBeHidden();
});
