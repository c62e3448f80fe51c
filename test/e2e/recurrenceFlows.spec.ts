import { readFile } from 'node:fs/promises';

import { getButton, tapButton, tapControl } from './support/controls';
import { expect, test } from './support/fixtures';

// Each series is made through the screens, on Wednesday 13 January 2027.

const getField = (page, name) => page.getByRole('textbox', { name });
const readLastHandIds = async app => (await app.readRows()).hands.at(-1).cardIds;

/** Adds one card with quick add, and ends in the Deck. */
async function addCard(app, page, text, options = {}) {
	await app.open({ path: '/deck', rows: {}, ...options });
	await getButton(page, 'Add a card').first().tap();
	await getField(page, 'New card').fill(text);
	await tapButton(page, 'Add to deck');
	await getButton(page, 'Close').tap({ position: { x: 20, y: 150 } });
}

async function showMonth(page) {
	await tapControl(page, 'tab', 'Calendar');
	await tapControl(page, 'radio', 'Month');
}

/** `expectedBlocks` are the names of the calendar's blocks of `title`, without the title. */
function expectBlocks(page, title, expectedBlocks) {
	const listNames = () =>
		getButton(page, new RegExp(`^${title}, `)).evaluateAll(blocks => blocks.map(block => block.ariaLabel));
	return expect.poll(listNames).toEqual(expectedBlocks.map(block => `${title}, ${block}`));
}

async function openBuilder(page, title) {
	await tapButton(page, title);
	await tapButton(page, /^Repeat, /);
}

async function saveRuleAndLeave(page) {
	await tapButton(page, 'Set repeat');
	await expect(getButton(page, /^Repeat, (?!Never)/)).toBeVisible();
	await tapButton(page, 'Back');
	// Back changes the browser's history asynchronously, which would interrupt a relaunch.
	await expect(page).toHaveURL('/deck');
}

async function pickDate(page, rowName, dateName) {
	await tapButton(page, rowName);
	await page.getByRole('dialog').getByRole('button', { name: dateName }).tap();
	await tapButton(page, /^(Set|Snooze to) \w+ \d/);
}

async function leaveEditor(page, scopeName) {
	await tapButton(page, 'Back');
	await tapButton(page, scopeName);
}

test('an occurrence dragged onto the next one is still there on that date', async ({ app, page }) => {
	await addCard(app, page, 'Report every Thursday');
	await tapButton(page, 'Report');
	await pickDate(page, /^Due, /, 'Friday 15 January');
	await tapButton(page, 'All upcoming');
	await tapButton(page, 'Back');
	await showMonth(page);
	await app.drag(getButton(page, 'Report, planned, Tomorrow'), getButton(page, /^Thursday 21 January/));
	await expect(getButton(page, 'Report, planned, Thu 21 Jan')).toBeVisible();
	await expect(getButton(page, /^Report, .*Fri 29 Jan/)).toBeVisible();

	await app.relaunch({ path: '/deck', now: '2027-01-21T09:00' });

	await expect(getButton(page, 'Report')).toHaveCount(2);
});

test('a daily card in focus on three days is one card', async ({ app, page }) => {
	await addCard(app, page, 'Read every day');
	for (const nextDay of [14, 15, 16]) {
		await tapButton(page, 'Read');
		await tapButton(page, 'Focus');
		await tapButton(page, /^Start/);
		await expect(getButton(page, 'Pause')).toBeVisible();
		await app.relaunch({ path: '/deck', now: `2027-01-${nextDay}T09:00` });
	}
	await expect(getButton(page, 'Read')).toHaveCount(1);
});

test('moving a later occurrence keeps the next one in the Markdown export', async ({ app, page }) => {
	await addCard(app, page, 'Piano every Saturday');
	await showMonth(page);
	await app.drag(getButton(page, 'Piano, repeats, Sat 30 Jan'), getButton(page, /^Friday 29 January/));
	await expect(getButton(page, 'Piano, planned, Fri 29 Jan')).toBeVisible();

	await app.navigate('/export');
	await page.getByRole('radio', { name: 'Markdown' }).tap();
	const download = page.waitForEvent('download');
	await tapButton(page, 'Export Markdown');

	expect(await readFile(await (await download).path(), 'utf8')).toMatch(/Piano.*16/);
});

test('"All upcoming" keeps the rule and the notes of a single occurrence', async ({ app, page }) => {
	await addCard(app, page, 'Piano every Saturday');
	await showMonth(page);
	await tapButton(page, 'Piano, repeats, Sat 30 Jan');
	await getField(page, 'Notes').fill('Recital');
	await leaveEditor(page, 'Only this');
	await tapButton(page, 'Piano, repeats, Sat 23 Jan');
	await getField(page, 'Title').fill('Organ');
	await getField(page, 'Notes').fill('Scales');
	await leaveEditor(page, 'All upcoming');

	await tapButton(page, /^Organ, .*Sat 30 Jan/);

	await expect(getField(page, 'Notes')).toHaveValue('Recital');
	await expect(getButton(page, 'Repeat, Every Saturday')).toBeVisible();
});

test('a cancelled scope question saves nothing when the app is ended', async ({ app, page }) => {
	await addCard(app, page, 'Run every day');
	await tapButton(page, 'Run');
	await getField(page, 'Title').fill('Swim');
	await leaveEditor(page, 'Cancel');
	await app.setForeground(false);

	await app.relaunch({ path: '/deck' });

	await expect(getButton(page, 'Run')).toBeVisible();
});

test('a monthly rule on an earlier day keeps the deadline', async ({ app, page }) => {
	await addCard(app, page, 'Visa due Jan 25');
	await openBuilder(page, 'Visa');
	await tapControl(page, 'radio', 'Month');
	await tapButton(page, /^Day, /);
	for (const text of ['23rd', '21st', '20th']) {
		await page.getByRole('dialog').getByText(text, { exact: true }).tap();
		await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', text);
	}
	await tapButton(page, 'Set');
	await tapButton(page, 'Set repeat');

	await expect(getButton(page, /^Planned, Wed 20 Jan/)).toBeVisible();
	await expect(getButton(page, /^Due, Mon 25 Jan/)).toBeVisible();
});

test('changing Starts carries to the day of the rule', async ({ app, page }) => {
	await addCard(app, page, 'Birthday');
	await openBuilder(page, 'Birthday');
	await tapControl(page, 'radio', 'Lunar');
	await pickDate(page, /^Starts, /, 'Tuesday 5 January');
	await tapButton(page, 'Set repeat');

	await expect(getButton(page, 'Repeat, Yearly, lunar 11/28')).toBeVisible();
	await expect(getButton(page, /^Planned, .*Dec/)).toBeVisible();
});

test('reopening a completion-based card removes the next one', async ({ app, page }) => {
	await addCard(app, page, 'Water every! 7 days');
	await tapButton(page, 'Water');
	await page.waitForURL(/\/card\//);
	const editorUrl = new URL(page.url());
	await tapButton(page, 'Complete');
	// The message shows before the commit, and the editor closes after it.
	await page.waitForURL(/\/deck/);
	await app.navigate(editorUrl.pathname);
	await tapButton(page, 'Reopen');
	await expect(getButton(page, 'Complete')).toBeVisible();

	await app.relaunch({ path: '/deck', now: '2027-01-21T09:00' });

	await expect(getButton(page, 'Water')).toHaveCount(1);
});

test('"This and following" counts from the date on which the card stands', async ({ app, page }) => {
	await addCard(app, page, 'Swim every Friday');
	await showMonth(page);
	await app.drag(getButton(page, 'Swim, repeats, Fri 15 Jan'), getButton(page, /^Saturday 30 January/));
	await tapButton(page, 'Swim, planned, Sat 30 Jan');
	await tapButton(page, 'Burn');
	await tapButton(page, 'This and following');

	await expectBlocks(page, 'Swim', ['repeats, Fri 22 Jan', 'repeats, Fri 29 Jan']);
});

test('the builder saves a daily card that lapsed at midnight', async ({ app, page }) => {
	await addCard(app, page, 'Run every day', { now: '2027-01-13T23:50', settings: { closingTime: '24:00' } });
	await openBuilder(page, 'Run');
	await tapControl(page, 'radio', 'Week');
	await app.setClock('2027-01-14T00:01');
	await saveRuleAndLeave(page);
	await showMonth(page);

	await expect(getButton(page, /^Run, repeats/)).toHaveCount(2);
});

test('planning a snoozed card for an earlier date deals it then', async ({ app, page }) => {
	await addCard(app, page, 'Taxes');
	await tapButton(page, 'Taxes');
	await pickDate(page, 'Snooze', 'Thursday 28 January');
	await pickDate(page, /^Planned, /, 'Monday 18 January');

	await app.relaunch({ path: '/', now: '2027-01-18T09:00' });

	expect(await readLastHandIds(app)).toHaveLength(1);
});

test('the editor returns to the card when a new rule is undone', async ({ app, page }) => {
	await addCard(app, page, 'Board');
	await openBuilder(page, 'Board');
	await tapButton(page, 'Set repeat');
	await expect(getButton(page, 'Repeat, Every Wednesday')).toBeVisible();

	await tapButton(page, 'Undo');

	await expect(getButton(page, 'Repeat, Never')).toBeVisible();
});

test('a pause moves the reminders past its end', async ({ app, page }) => {
	await addCard(app, page, 'Run every day at 18:00', { permissions: { notifications: 'granted' } });
	await openBuilder(page, 'Run');
	await pickDate(page, 'Pause, Off', 'Monday 25 January');
	await saveRuleAndLeave(page);

	const readFirstReminder = () =>
		app.evaluate(({ fakes }) => fakes.notifier.pending.map(({ fireAt }) => fireAt).sort()[0]);
	await expect.poll(readFirstReminder).toMatch(/^2027-01-25/);
});

test('the editor follows a completion-based card to today when its pause is ended', async ({ app, page }) => {
	await addCard(app, page, 'Water every! 7 days');
	await openBuilder(page, 'Water');
	await pickDate(page, 'Pause, Off', 'Monday 25 January');
	await tapButton(page, 'Set repeat');

	await tapButton(page, 'Resume');

	await expect(getButton(page, 'Planned, Today')).toBeVisible();
});

test('a lead time deals the card seven days before its deadline', async ({ app, page }) => {
	await addCard(app, page, 'Rent due Jan 25');
	await openBuilder(page, 'Rent');
	await tapControl(page, 'radio', 'Month');
	await saveRuleAndLeave(page);

	await app.relaunch({ path: '/', now: '2027-01-18T09:00' });

	expect((await app.readRows()).cards).toContainEqual(
		expect.objectContaining({ lastDealtDate: '2027-01-18', dueAt: '2027-01-25T23:59' }),
	);
});

test('China’s workdays deal on a working Sunday and skip the rest days', async ({ app, page }) => {
	await addCard(app, page, 'Standup', { permissions: { calendar: 'granted' } });
	await openBuilder(page, 'Standup');
	await tapControl(page, 'switch', 'China’s workdays');
	await saveRuleAndLeave(page);

	await app.relaunch({ path: '/', now: '2027-01-31T09:00' });
	expect(await readLastHandIds(app)).toEqual([expect.stringMatching(/2027-01-31$/)]);

	await app.relaunch({ path: '/', now: '2027-02-10T09:00' });
	expect(await readLastHandIds(app)).toEqual([expect.stringMatching(/2027-02-04$/)]);
});

test('a daily card finished before a later day start returns that morning', async ({ app, page }) => {
	await addCard(app, page, 'Run every day', { settings: { dayStartTime: '04:00' } });
	await app.setClock('2027-01-14T01:00');
	await tapButton(page, 'Run');
	await tapButton(page, 'Complete');
	await expect(page.getByText('Done: Run')).toBeVisible();

	await app.setClock('2027-01-14T04:01');

	expect(await readLastHandIds(app)).toEqual([expect.stringMatching(/2027-01-14$/)]);
});
