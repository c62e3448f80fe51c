import { HOUR_HEIGHT } from '@/lib/calendar/dragGeometry';
import { buildDeadline } from '@/lib/cards/deadline';
import { LONG_PRESS_MS } from '@/test/e2e/support/AppDriver';
import { expect, test } from '@/test/e2e/support/fixtures';
import { resolvePoint } from '@/test/e2e/support/TouchScreen';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';

/** Just inside the calendar: in a browser, gesture-handler drops the move that crosses the bounds of its view. */
const PAGING_EDGE_INSET = 15;
const CALL = buildTestCard('Call', { plannedDate: '2027-01-13', plannedTime: '10:00', estimateMin: 60 });

const getButton = (page, name) => page.getByRole('button', { name });
const readCard = async (app, cardId) => (await app.readRows()).cards.find(card => card.id === cardId);

async function startDrag(app, block) {
	const point = await app.touch.pressDown(block);
	await app.touch.waitInPage(LONG_PRESS_MS);
	return point;
}

/** Holds the dragged card at the right edge until `pageTitle` appears, then leaves the edge. */
async function dragToNextPage(app, page, y, pageTitle) {
	const { width } = page.viewportSize();
	await app.touch.moveTo({ x: width - PAGING_EDGE_INSET, y }, 2);
	// This polls on every frame; a locator polls too slowly to leave before the page turns again.
	await page.waitForFunction(title => document.body.textContent.includes(title), pageTitle);
	await app.touch.moveTo({ x: width - 40, y }, 1);
}

test('acceptance 4: dragging a card to next week keeps its deadline and counts one reschedule', async ({
	app,
	page,
}) => {
	const deadline = buildDeadline('2027-01-16', null);
	await app.open({ path: '/calendar', rows: { cards: [buildTestCard('Tax', deadline)] } });

	const { y } = await startDrag(app, getButton(page, 'Tax, due, Sat 16 Jan'));
	await dragToNextPage(app, page, y, '18–24 Jan');
	const tuesday = await resolvePoint(page.getByTestId('all-day-2027-01-19'));
	await app.touch.moveTo(tuesday);
	await app.touch.release();

	await expect(getButton(page, 'Tax, planned, Tue 19 Jan')).toBeVisible();
	expect(await readCard(app, 'Tax')).toMatchObject({ ...deadline, plannedDate: '2027-01-19', rescheduleCount: 1 });
	await getButton(page, 'Previous week').tap();
	await expect(getButton(page, 'Tax, due, Sat 16 Jan')).toBeVisible();
});

test('a drag shows a live label and snaps to a 15-minute step', async ({ app, page }) => {
	await app.open({ path: '/calendar', rows: { cards: [CALL] } });
	const friday = await resolvePoint(getButton(page, /^Friday 15 January/));

	const { y } = await startDrag(app, getButton(page, /^Call, planned/));
	await app.touch.moveTo({ x: friday.x, y: y + 2.3 * HOUR_HEIGHT });
	await expect(page.getByText('Fri 15 Jan · 12:15')).toBeVisible();
	await app.touch.release();

	await expect(getButton(page, 'Call, planned, Fri 15 Jan, 12:15')).toBeVisible();
});

test('undo reverses a drag', async ({ app, page }) => {
	await app.open({ path: '/calendar', rows: { cards: [CALL] } });
	await app.drag(getButton(page, /^Call, planned/), page.getByTestId('all-day-2027-01-15'));
	await expect(page.getByRole('button', { name: 'Call, planned, Fri 15 Jan', exact: true })).toBeVisible();

	await getButton(page, 'Undo').tap();

	await expect(getButton(page, 'Call, planned, Today, 10:00')).toBeVisible();
	expect(await readCard(app, 'Call')).toMatchObject({ rescheduleCount: 0 });
});

test('holding a card at the bottom scrolls the timeline to the end of the day', async ({ app, page }) => {
	await app.open({ path: '/calendar', rows: { cards: [CALL] } });
	const tabBar = await page.getByRole('tab', { name: 'Calendar' }).boundingBox();

	const { x } = await startDrag(app, getButton(page, /^Call, planned/));
	await app.touch.moveTo({ x, y: tabBar.y + 20 });

	await expect(page.getByText('Wed 13 Jan · 23:45')).toBeVisible();
});

test('a long press without movement changes nothing and opens nothing', async ({ app, page }) => {
	await app.open({ path: '/calendar', rows: { cards: [{ ...CALL, plannedTime: '10:07' }] } });
	await startDrag(app, getButton(page, /^Call, planned/));
	await app.touch.release();
	await app.touch.waitInPage(LONG_PRESS_MS);

	await expect(getButton(page, 'Call, planned, Today, 10:07')).toBeVisible();
});

test('dragging an occurrence in the month moves only that one', async ({ app, page }) => {
	const rows = buildTestSeries('Run', { freq: 'weekly', startDate: '2027-01-14' }, { plannedTime: '08:00' });
	await app.open({ path: '/calendar', rows });
	await page.getByRole('radio', { name: 'Month' }).tap();

	await app.drag(getButton(page, 'Run, repeats, Thu 21 Jan'), getButton(page, /^Saturday 23 January/));

	await expect(getButton(page, 'Run, planned, Sat 23 Jan, 08:00')).toBeVisible();
	await expect(getButton(page, /^Run, repeats/)).toHaveCount(2);
});

test('a card held at the edge of the month reaches the next month', async ({ app, page }) => {
	await app.open({ path: '/calendar', rows: { cards: [CALL] } });
	await page.getByRole('radio', { name: 'Month' }).tap();

	const { y } = await startDrag(app, getButton(page, /^Call, planned/));
	await dragToNextPage(app, page, y, 'Feb 2027');
	await app.touch.moveTo(getButton(page, /^Tuesday 9 February/));
	await app.touch.release();

	await expect(getButton(page, 'Call, planned, Tue 9 Feb, 10:00')).toBeVisible();
});

test('a drop on a date heading keeps the time', async ({ app, page }) => {
	await app.open({ path: '/calendar', rows: { cards: [CALL] } });
	await app.drag(getButton(page, /^Call, planned/), getButton(page, /^Friday 15 January/));
	await expect(getButton(page, 'Call, planned, Fri 15 Jan, 10:00')).toBeVisible();
});

test('a block of a narrow day can be dragged', async ({ app, page }) => {
	await app.open({ path: '/calendar', rows: { cards: [{ ...CALL, plannedDate: '2027-01-16' }] } });
	await app.drag(getButton(page, /^Call, planned/), getButton(page, /^Thursday 14 January/));
	await expect(getButton(page, 'Call, planned, Tomorrow, 10:00')).toBeVisible();
});

test('a tap on a narrow day widens it', async ({ app, page }) => {
	await app.open({ path: '/calendar', rows: { cards: [{ ...CALL, plannedDate: '2027-01-15' }] } });
	await page.getByTestId('slots-2027-01-15').tap({ position: { x: 10, y: 12 * HOUR_HEIGHT } });
	await expect(getButton(page, /^Call, planned/)).toContainText('Call');
});

test('a drop on a blank cell before the 1st changes nothing', async ({ app, page }) => {
	await app.open({ path: '/calendar', rows: { cards: [CALL] } });
	await page.getByRole('radio', { name: 'Month' }).tap();
	const firstDay = await resolvePoint(getButton(page, /^Friday 1 January/));

	await startDrag(app, getButton(page, /^Call, planned/));
	await app.touch.moveTo({ x: firstDay.x - 100, y: firstDay.y });
	await expect(page.getByText('Let go to cancel')).toBeVisible();
	await app.touch.release();

	expect(await readCard(app, 'Call')).toMatchObject({ plannedDate: '2027-01-13' });
});

test('the holiday notice opens Settings at its row', async ({ app, page }) => {
	await app.open({ path: '/calendar', settings: { holidaysOn: true }, permissions: { calendar: 'denied' } });
	await getButton(page, 'Holidays need calendar access.').tap();
	await expect(page.getByRole('switch', { name: 'China’s public holidays' })).toBeInViewport({ ratio: 1 });
});

for (const view of ['List', 'Week', 'Month']) {
	test(`filter: a chip filters the ${view} of the Calendar`, async ({ app, page }) => {
		const cards = [{ ...CALL, tags: ['work'] }, buildTestCard('Mop', { plannedDate: '2027-01-14', tags: ['home'] })];
		await app.open({ path: '/calendar', rows: { cards } });
		await page.getByRole('radio', { name: view }).tap();
		await getButton(page, /^#work/).tap();
		await expect(getButton(page, /^(Call|Mop), planned/)).toHaveAccessibleName(/^Call/);
	});
}

test('a swipe turns the page', async ({ app, page }) => {
	await app.open({ path: '/calendar' });
	await app.swipe({ x: 300, y: 450 }, 'left');
	await expect(page.getByText('18–24 Jan')).toBeVisible();
});

test('tapping an empty slot adds a card at that day and time', async ({ app, page }) => {
	await app.open({ path: '/calendar' });
	await getButton(page, /^Friday 15 January/).tap();
	await page.getByTestId('slots-2027-01-15').tap({ position: { x: 20, y: 11.6 * HOUR_HEIGHT } });
	await page.getByRole('textbox').fill('Dentist');
	await getButton(page, 'Add to deck').tap();

	await expect
		.poll(async () => (await app.readRows()).cards)
		.toMatchObject([{ title: 'Dentist', plannedDate: '2027-01-15', plannedTime: '11:30' }]);
});

test('scrolling the month reaches every card of a full day', async ({ app, page }) => {
	const cards = [...'ABCDEFGHIJKL'].map(title => buildTestCard(title, { plannedDate: '2027-01-13' }));
	await app.open({ path: '/calendar', rows: { cards } });
	await page.getByRole('radio', { name: 'Month' }).tap();
	await page.getByRole('button', { name: 'Move A' }).hover();
	await expect(async () => {
		await page.mouse.wheel(0, 400);
		await expect(page.getByRole('button', { name: 'Move L' })).toBeInViewport({ timeout: 500 });
	}).toPass();
});

test.describe('on a screen of 320 by 568 points', () => {
	test.use({ viewport: { width: 320, height: 568 } });

	for (const [rowCount, month] of [
		[5, '2027-01'],
		[6, '2027-05'],
	]) {
		test(`a Chinese month of ${rowCount} rows fits under the filter bar`, async ({ app, page }) => {
			const rows = { cards: [{ ...CALL, tags: ['work'] }] };
			await app.open({ path: '/calendar', rows, language: 'zh-Hans', now: `${month}-13T09:00` });
			await page.getByRole('radio', { name: '月' }).tap();
			await expect(getButton(page, new RegExp(`^${Number(month.slice(5))}月31日`))).toBeInViewport({ ratio: 1 });
		});
	}
});
