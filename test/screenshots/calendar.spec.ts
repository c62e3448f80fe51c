import { buildTestCard } from '@/test/support/builders';
import { createDataset } from '@/test/support/createDataset';

import { test } from './support/fixtures';

const WITH_HOLIDAYS = { settings: { holidaysOn: true }, permissions: { calendar: 'granted' } };

const showMonth = (page, t) => page.getByRole('radio', { name: t('calendar.modes.month') }).tap();

test('week and month', async ({ app, page, t, capture }) => {
	await app.open({ path: '/calendar', ...WITH_HOLIDAYS });
	await capture('calendar-week');
	await showMonth(page, t);
	await capture('calendar-month');
	await page.getByRole('button', { name: t('calendar.next.month') }).tap();
	await capture('calendar-month-holidays');
	await page.getByRole('radio', { name: t('calendar.modes.week') }).tap();
	await capture('calendar-week-holidays');
});

test('empty', async ({ app, page, t, capture }) => {
	await app.open({ path: '/calendar', rows: {} });
	await capture('calendar-week-empty');
	await showMonth(page, t);
	await capture('calendar-month-empty');
});

test('a thousand cards', async ({ app, page, t, capture }) => {
	await app.open({ path: '/calendar', rows: createDataset({ completedCount: 500 }) });
	await capture('calendar-week-many');
	await page.getByText('14', { exact: true }).first().tap();
	await capture('calendar-day-sheet');
	await page
		.getByRole('button', { name: t('calendar.moveCard', { title: '' }) })
		.first()
		.tap();
	await capture('calendar-move');
	await app.relaunch();
	await showMonth(page, t);
	await page.getByRole('button', { name: t('calendar.next.month') }).tap();
	await capture('calendar-month-many');
});

test('dragging', async ({ app, page, t, capture }) => {
	const title = 'Review the spring catalogue layout 评审春季目录设计稿';
	const cards = ['10:00', '22:00'].map(plannedTime =>
		buildTestCard(title, { id: plannedTime, plannedDate: '2027-01-13', plannedTime, estimateMin: 90, priority: 3 }),
	);
	await app.open({ path: '/calendar', rows: { cards } });
	for (const mode of ['week', 'month']) {
		await page.getByRole('radio', { name: t(`calendar.modes.${mode}`) }).tap();
		const { x, y } = await app.touch.pressDown(page.getByRole('button', { name: title }).first());
		await app.touch.holdStill(700);
		await app.touch.moveTo({ x: x + 85, y: y + 60 });
		await capture(`calendar-${mode}-drag`);
		await app.touch.release();
	}
});

const HOLIDAY_STATES = {
	ready: {},
	denied: { permission: 'denied' },
	missing: { isCalendarMissing: true },
	failed: { isFailing: true },
};

for (const [name, state] of Object.entries(HOLIDAY_STATES)) {
	test(`holidays ${name}`, async ({ app, page, t, capture }) => {
		await app.open({
			path: '/calendar',
			settings: { holidaysOn: true },
			permissions: { calendar: state.permission ?? 'granted' },
			beforeLaunch: () =>
				app.evaluate(({ fakes: { calendarStore } }, { isCalendarMissing, isFailing = false }) => {
					calendarStore.setFailing(isFailing);
					if (isCalendarMissing) calendarStore.setCalendars(calendarStore.calendars.slice(0, 1));
				}, state),
		});
		if (name !== 'ready') await capture(`calendar-holidays-${name}`);
		await app.navigate('/settings');
		await page
			.getByRole('switch', { name: t('calendar.holidays.setting') })
			.evaluate(row => row.scrollIntoView({ block: 'center' }));
		await capture(`settings-holidays-${name}`);
		if (name !== 'ready') return;
		await page.getByRole('button', { name: t('calendar.holidays.calendar') }).tap();
		await capture('settings-holidays-picker');
	});
}
