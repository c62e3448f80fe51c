import { buildTestCard, buildTestSeries } from '@/test/support/builders';

import { tapControl } from './support/controls';
import { expect, test } from './support/fixtures';

const getOccurrences = (page, title) => page.getByRole('button', { name: `${title}, repeats,` });

async function openBuilder(app, page, title, now) {
	await app.open({ path: '/deck', now, rows: { cards: [buildTestCard(title)] } });
	await tapControl(page, 'button', title);
	await tapControl(page, 'button', 'Repeat, Never');
}

/** Opens the wheel of the row `rowName` and taps its way through `optionTexts`, each within sight of the last. */
async function selectOnWheel(page, rowName, optionTexts) {
	await page.getByRole('button', { name: rowName }).tap();
	for (const text of optionTexts) {
		await page.getByRole('dialog').getByText(text, { exact: true }).tap();
		await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', text);
	}
	await tapControl(page, 'button', 'Set');
}

async function saveRuleAndShowMonth(page) {
	await tapControl(page, 'button', 'Set repeat');
	await expect(page.getByRole('button', { name: /^Repeat, (?!Never)/ })).toBeVisible();
	await tapControl(page, 'button', 'Back');
	await tapControl(page, 'tab', 'Calendar');
	await tapControl(page, 'radio', 'Month');
}

/** Pages through `monthCount` months and returns the dates of the dashed blocks of `title`. */
async function collectDashedDates(page, title, monthCount) {
	const dates = [];
	for (let monthIndex = 0; monthIndex < monthCount; monthIndex++) {
		const firstDay = page.getByRole('button', { name: /^\w+day 1 \w+/ });
		const firstDayName = await firstDay.getAttribute('aria-label');
		for (const block of await getOccurrences(page, title).all()) {
			await expect(block).toHaveCSS('border-style', 'dashed');
			dates.push((await block.getAttribute('aria-label')).split(', ').at(-1));
		}
		await tapControl(page, 'button', 'Next month');
		await expect(firstDay).not.toHaveAttribute('aria-label', firstDayName);
	}
	return dates;
}

test('acceptance 6: the second Tuesday monthly, 3 times, shows exactly three virtual occurrences', async ({
	app,
	page,
}) => {
	await openBuilder(app, page, 'Board');
	await tapControl(page, 'radio', 'Month');
	await tapControl(page, 'radio', 'Weekday');
	await tapControl(page, 'radio', '2nd');
	await tapControl(page, 'checkbox', 'Tuesday');
	await tapControl(page, 'radio', 'After');
	await selectOnWheel(page, /^Times/, ['8', '6', '4', '3']);
	await expect(page.getByText('The second Tuesday of each month, 3 times')).toBeVisible();
	await saveRuleAndShowMonth(page);

	expect(await collectDashedDates(page, 'Board', 6)).toEqual(['Tue 9 Feb', 'Tue 9 Mar', 'Tue 13 Apr']);
});

test('acceptance 7: lunar 12/23 falls on the right dates in 2025 and 2026', async ({ app, page }) => {
	// 18 January 2025 is lunar 12/19.
	await openBuilder(app, page, 'Birthday', '2025-01-18T09:41');
	await tapControl(page, 'radio', 'Lunar');
	await selectOnWheel(page, /^Lunar day/, ['21 · 廿一', '23 · 廿三']);
	await expect(page.getByText('Every year on day 23 of lunar month 12')).toBeVisible();
	await saveRuleAndShowMonth(page);

	expect(await collectDashedDates(page, 'Birthday', 14)).toEqual(['Wed 22 Jan', 'Tue 10 Feb 2026']);
});

test('acceptance 8: an occurrence deleted with "Only this" stays absent and the others remain', async ({
	app,
	page,
}) => {
	await app.open({ path: '/calendar', rows: buildTestSeries('Run', { freq: 'weekly', startDate: '2027-01-15' }) });
	await tapControl(page, 'radio', 'Month');
	await tapControl(page, 'button', 'Run, repeats, Fri 22 Jan');
	await tapControl(page, 'button', 'Burn');
	await tapControl(page, 'button', 'Only this');

	await tapControl(page, 'tab', 'Deck');
	await tapControl(page, 'tab', 'Calendar');
	expect(await collectDashedDates(page, 'Run', 1)).toEqual(['Fri 15 Jan', 'Fri 29 Jan']);

	await app.relaunch({ path: '/calendar' });
	await tapControl(page, 'radio', 'Month');
	expect(await collectDashedDates(page, 'Run', 1)).toEqual(['Fri 15 Jan', 'Fri 29 Jan']);
});

const GYM_ROWS = buildTestSeries('Gym', { freq: 'weekly', startDate: '2027-01-13' });

test('"All upcoming" covers what was typed before and after an app switch', async ({ app, page }) => {
	await app.open({ path: '/card/Gym_2027-01-13', rows: GYM_ROWS });
	await page.getByRole('textbox', { name: 'Title' }).fill('Swim');
	await app.setForeground(false);
	await app.setForeground(true);
	await page.getByRole('textbox', { name: 'Notes' }).fill('Goggles');
	await tapControl(page, 'button', 'Back');
	await tapControl(page, 'button', 'All upcoming');
	await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();

	await app.navigate('/card/Gym_2027-02-03');

	await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Swim');
	await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Goggles');
});

test('a paused series has no dates before the pause ends', async ({ app, page }) => {
	await app.open({ path: '/card/Gym_2027-01-13', rows: GYM_ROWS });
	await page.getByRole('button', { name: /^Repeat, / }).tap();
	await tapControl(page, 'button', 'Pause, Off');
	await tapControl(page, 'button', 'Set Wed 20 Jan');
	await saveRuleAndShowMonth(page);

	expect(await collectDashedDates(page, 'Gym', 1)).toEqual(['Wed 20 Jan', 'Wed 27 Jan']);
});

test('Undo restores a repeat that was ended', async ({ app, page }) => {
	await app.open({ path: '/card/Gym_2027-01-13', rows: GYM_ROWS });
	await page.getByRole('button', { name: /^Repeat, / }).tap();
	await tapControl(page, 'button', 'Don’t repeat');
	await tapControl(page, 'button', 'End repeat');
	await expect(page.getByRole('button', { name: 'Repeat, Never' })).toBeVisible();

	await tapControl(page, 'button', 'Undo');

	await expect(page.getByRole('button', { name: 'Repeat, Every Wednesday' })).toBeVisible();
});

test('Snooze applies to a daily card whose sheet was open at midnight', async ({ app, page }) => {
	const rows = buildTestSeries('Run', { freq: 'daily', startDate: '2027-01-13' });
	await app.open({ path: '/card/Run_2027-01-13', now: '2027-01-13T23:58', rows, settings: { closingTime: '24:00' } });
	await tapControl(page, 'button', 'Snooze');
	await app.setClock('2027-01-14T00:01');

	await page
		.getByRole('dialog')
		.getByRole('button', { name: /^Snooze to/ })
		.tap();

	await expect
		.poll(async () => (await app.readRows()).cards)
		.toContainEqual(expect.objectContaining({ id: 'Run_2027-01-13', snoozeUntil: '2027-01-15' }));
});
