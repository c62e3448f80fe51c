import { buildDeadline } from '@/lib/cards/deadline';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { createDataset } from '@/test/support/createDataset';

import { test } from './support/fixtures';

const WITH_HOLIDAYS = { settings: { holidaysOn: true }, permissions: { calendar: 'granted' } };

const showView = (page, t, mode) => page.getByRole('radio', { name: t(`calendar.modes.${mode}`) }).tap();

test('list, week and month', async ({ app, page, t, capture }) => {
	await app.open({ path: '/calendar', ...WITH_HOLIDAYS });
	await capture('calendar-week');
	await showView(page, t, 'agenda');
	await capture('calendar-list');
	await showView(page, t, 'month');
	await capture('calendar-month');
	await page.getByRole('button', { name: t('calendar.next.month') }).tap();
	await capture('calendar-month-holidays');
	await showView(page, t, 'agenda');
	await capture('calendar-list-holidays');
	await showView(page, t, 'week');
	await capture('calendar-week-holidays');
});

test('empty', async ({ app, page, t, capture }) => {
	await app.open({ path: '/calendar', rows: {} });
	await capture('calendar-week-empty');
	await showView(page, t, 'month');
	await capture('calendar-month-empty');
	await showView(page, t, 'agenda');
	await capture('calendar-list-empty');
});

test('a thousand cards', async ({ app, page, t, capture }) => {
	await app.open({ path: '/calendar', rows: createDataset({ completedCount: 500 }) });
	await capture('calendar-week-many');
	await page.locator('[role="button"][aria-selected="true"]', { hasText: '13' }).tap();
	await capture('calendar-day-sheet');
	await page
		.getByRole('button', { name: t('calendar.moveCard', { title: '' }) })
		.first()
		.tap();
	await capture('calendar-move');
	await app.relaunch();
	await showView(page, t, 'agenda');
	await capture('calendar-list-many');
	await page.getByTestId('agenda-view').hover();
	await page.mouse.wheel(0, 300);
	await capture('calendar-list-scrolled');
	await showView(page, t, 'month');
	await page.getByRole('button', { name: t('calendar.next.month') }).tap();
	await capture('calendar-month-many');
});

test('dragging', async ({ app, page, t, capture }) => {
	const title = 'Review the spring catalogue layout 评审春季目录设计稿';
	const cards = ['10:00', '22:00'].map(plannedTime =>
		buildTestCard(title, { id: plannedTime, plannedDate: '2027-01-13', plannedTime, estimateMin: 90, priority: 3 }),
	);
	await app.open({ path: '/calendar', rows: { cards } });
	for (const mode of ['agenda', 'week', 'month']) {
		await showView(page, t, mode);
		const { x, y } = await app.touch.pressDown(page.getByRole('button', { name: title }).first());
		await app.touch.waitInPage(700);
		await app.touch.moveTo({ x: x + 85, y: y + 110 });
		await capture(`calendar-${mode}-drag`);
		// A drop above the view cancels.
		await app.touch.moveTo({ x, y: 40 });
		await app.touch.release();
	}
});

test('overlapping cards and repeats with deadlines', async ({ app, page, t, capture }) => {
	const report = buildTestSeries(
		'Report 周报',
		{ freq: 'weekly', startDate: '2027-01-14' },
		buildDeadline('2027-01-15', null),
	);
	const pills = buildTestSeries('Pills 吃药', { freq: 'daily', startDate: '2027-01-14' }, { plannedTime: '08:00' });
	const cards = ['Dentist 看牙医', '评审设计稿', 'Scope review'].map(title =>
		buildTestCard(title, { plannedDate: '2027-01-13', plannedTime: '10:00', estimateMin: 60, tags: ['work'] }),
	);
	const rows = { rules: [...report.rules, ...pills.rules], cards: [...report.cards, ...pills.cards, ...cards] };
	await app.open({ path: '/calendar', rows, ...WITH_HOLIDAYS });
	await capture('calendar-week-repeats');
	await showView(page, t, 'month');
	await capture('calendar-month-repeats');
	await showView(page, t, 'agenda');
	await capture('calendar-list-repeats');
	await page.getByRole('button', { name: /^#work/ }).tap();
	await capture('calendar-list-filtered');
	await page.getByRole('button', { name: t('calendar.next.agenda') }).tap();
	await capture('calendar-list-no-match');
});

test('an American phone', async ({ app, page, t, variant, capture }) => {
	await app.open({ path: '/calendar', language: 'en-US', settings: { language: variant.language } });
	await capture('calendar-week-sunday');
	await showView(page, t, 'agenda');
	await capture('calendar-list-twelve-hour');
});

const HOLIDAY_STATES = {
	ready: {},
	denied: { permission: 'denied' },
	missing: { isCalendarMissing: true },
	hidden: { isHidden: true },
	failed: { isFailing: true },
};

for (const [name, state] of Object.entries(HOLIDAY_STATES)) {
	test(`holidays ${name}`, async ({ app, page, t, capture }) => {
		await app.open({
			path: '/calendar',
			settings: { holidaysOn: true },
			permissions: { calendar: state.permission ?? 'granted' },
			beforeLaunch: () =>
				app.evaluate(({ fakes: { calendarStore } }, { isCalendarMissing, isHidden = false, isFailing = false }) => {
					calendarStore.setFailing(isFailing);
					calendarStore.setCalendars(
						calendarStore.calendars.map((calendar, index) => ({ ...calendar, isHidden: isHidden && index > 0 })),
					);
					if (isCalendarMissing) calendarStore.setCalendars(calendarStore.calendars.slice(0, 1));
				}, state),
		});
		if (name !== 'ready') await capture(`calendar-holidays-${name}`);
		await app.navigate('/settings?section=holidays');
		await capture(`settings-holidays-${name}`);
		if (name !== 'ready') return;
		await page.getByRole('button', { name: t('calendar.holidays.calendar') }).tap();
		await capture('settings-holidays-picker');
	});
}
