import type { Page } from '@playwright/test';

import { buildTestCard } from '@/test/support/builders';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const rows = {
	cards: [
		buildTestCard('Oldest', { lastTouchedAt: '2026-10-01T12:00:00.000Z' }),
		buildTestCard('Newer', { lastTouchedAt: '2026-11-01T12:00:00.000Z', people: ['Lin'] }),
	],
};

const BOXES = [
	{ label: 'Do now', expected: { plannedDate: '2027-01-13', lastDealtDate: '2027-01-13' } },
	{ label: 'Schedule', confirmLabel: 'Set Thu 14 Jan', expected: { plannedDate: '2027-01-14' } },
	{ label: 'Delegate', confirmLabel: '@Lin', expected: { delegatedTo: 'Lin', snoozeUntil: '2027-01-20' } },
	{ label: 'Burn', expected: { status: 'burned' } },
];

/** Today's stack stays mounted underneath. */
function getTopCard(page: Page) {
	return page.getByTestId('top-card').last();
}

function getBox(page: Page, label: string) {
	return page.getByRole('button', { name: label, exact: true });
}

async function dragToBox(app: AppDriver, page: Page, label: string) {
	await app.touch.pressDown(getTopCard(page));
	await app.touch.moveTo(getBox(page, label));
	await app.touch.release();
}

const SEND_METHODS = {
	drag: dragToBox,
	tap: (_app: AppDriver, page: Page, label: string) => getBox(page, label).tap(),
};

for (const { label, confirmLabel, expected } of BOXES) {
	for (const [methodName, sendCard] of Object.entries(SEND_METHODS)) {
		test(`${label} by ${methodName}`, async ({ app, page }) => {
			await app.open({ path: '/triage', rows });
			await sendCard(app, page, label);
			if (confirmLabel) await page.getByRole('button', { name: confirmLabel }).tap();

			await expect(getTopCard(page).getByRole('heading')).toHaveText('Newer');
			expect((await app.readRows()).cards.find(card => card.id === 'Oldest')).toMatchObject(expected);
		});
	}
}

test('the card stays on the stack behind the Delegate sheet', async ({ app, page }) => {
	await app.open({ path: '/triage', rows });
	await dragToBox(app, page, 'Delegate');
	await page.getByRole('heading', { name: 'Who has it?' }).waitFor();

	await expect(getTopCard(page)).toContainText('Oldest');
	await expect(getTopCard(page)).toHaveCSS('opacity', '1');
});

test('a tap on the card opens it', async ({ app, page }) => {
	await app.open({ path: '/triage', rows });
	await getTopCard(page).tap();
	await expect(page).toHaveURL(/\/card\/Oldest$/);
});

test('cancelling a picker returns the card', async ({ app, page }) => {
	await app.open({ path: '/triage', rows });
	await dragToBox(app, page, 'Schedule');
	await page.getByRole('heading', { name: 'Schedule for' }).waitFor();
	await page.getByRole('button', { name: 'Close' }).tap({ position: { x: 20, y: 120 } });

	await expect(getTopCard(page).getByRole('heading')).toHaveText('Oldest');
	await expect(getTopCard(page)).toHaveCSS('opacity', '1');
});

test('a delegated card is found by the person’s name', async ({ app, page }) => {
	await app.open({ path: '/triage', rows });
	await getBox(page, 'Delegate').tap();
	await page.getByRole('textbox', { name: 'Name' }).fill('Sam');
	await page.getByRole('button', { name: 'Hand it over' }).tap();

	await app.navigate('/search');
	await page.getByRole('textbox').fill('sam');

	await expect(page.getByRole('button', { name: 'Oldest', exact: true })).toContainText('Waiting on Sam');
});

test('a card that is delegated in the editor is listed in Waiting', async ({ app, page }) => {
	await app.open({ path: '/card/Newer', rows });
	await page.getByRole('button', { name: /^Delegate/ }).tap();
	await page.getByRole('button', { name: /^Follow up/ }).tap();
	await page.getByRole('button', { name: 'Next week' }).tap();
	await page.getByRole('button', { name: '@Lin' }).tap();

	await app.navigate('/waiting');

	await expect(page.getByRole('button', { name: 'Newer', exact: true })).toContainText('Follow up Mon 18 Jan');
});
