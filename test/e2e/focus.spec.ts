import { buildTestCard } from '@/test/support/builders';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

const options = { now: '2027-01-13T10:00', rows: { cards: [buildTestCard('Write the report')] } };

async function startFromToday(page) {
	await getButton(page, 'Focus').click();
	await getButton(page, 'Start').click();
	await expect(getButton(page, 'Pause')).toBeVisible();
}

test('a session counts down', async ({ app, page }) => {
	await app.open(options);
	await startFromToday(page);
	await expect(page.getByRole('timer')).toHaveAccessibleName(/^24:5\d, Ends at 10:25$/);
});

test('a minimised session that has finished opens its result', async ({ app, page }) => {
	await app.open(options);
	await startFromToday(page);
	await getButton(page, 'Minimise').click();
	await app.setClock('2027-01-13T10:26');
	await getButton(page, 'Open focus: Write the report, Time is up').click();
	await expect(page.getByRole('timer')).toHaveAccessibleName('25, Minutes logged');
});

test('Done on the result completes the card and returns to Today', async ({ app, page }) => {
	await app.open(options);
	await startFromToday(page);
	await app.setClock('2027-01-13T10:26');
	await expect(getButton(page, 'Another round')).toBeVisible();
	await getButton(page, 'Done').click();
	await expect(page).toHaveURL('/');
	expect((await app.readRows()).cards).toMatchObject([{ status: 'done' }]);
});

test('Done during a session completes the card and shows the minutes so far', async ({ app, page }) => {
	await app.open(options);
	await startFromToday(page);
	await app.setClock('2027-01-13T10:12:30');
	await getButton(page, 'Done').click();
	await expect(page.getByRole('timer')).toHaveAccessibleName('12, Minutes logged');
	expect((await app.readRows()).cards).toMatchObject([{ status: 'done' }]);
});

test('a session that ends while the app is killed is logged once, with one event', async ({ app, page }) => {
	await app.open({ ...options, settings: { focusCalendarOn: true }, permissions: { calendar: 'granted' } });
	await startFromToday(page);
	await app.relaunch({ path: '/', now: '2027-01-13T10:40' });

	await expect(page.getByRole('button', { name: /Time is up$/ })).toBeVisible();
	expect((await app.readRows()).focusSessions).toMatchObject([{ minutes: 25, completed: true }]);
	expect(await app.evaluate(({ fakes }) => fakes.focusCalendar.events)).toMatchObject([{ title: 'Write the report' }]);
});

test('the end is logged on time with the screen open', async ({ app, page }) => {
	await app.open(options);
	await startFromToday(page);
	await app.waitUntilIdle();
	await app.evaluate(({ fakes }) => fakes.clock.setNow(new Date(fakes.focusCountdown.content.timer.endsAtMs - 2000)));
	await expect(getButton(page, 'Another round')).toBeVisible();
	await expect.poll(async () => (await app.readRows()).focusSessions[0].completed).toBe(true);
});

test('the bar does not cover the actions of Today', async ({ app, page }) => {
	await app.open(options);
	await startFromToday(page);
	await getButton(page, 'Minimise').click();
	const bar = await page.getByRole('button', { name: /^Open focus/ }).boundingBox();
	const action = await getButton(page, 'Done').boundingBox();
	expect(action.y + action.height).toBeLessThanOrEqual(bar.y);
});

test('the widget follows a card completed on Today', async ({ app, page }) => {
	await app.open(options);
	const readWidget = () => app.evaluate(({ fakes }) => fakes.homeWidget.getContent());
	expect(await readWidget()).toMatchObject({ title: 'Write the report', countLabel: '1 left' });
	await getButton(page, 'Done').click();
	await expect.poll(readWidget).toMatchObject({ firstLine: 'All', secondLine: 'done' });
});
