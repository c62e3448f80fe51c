import { WORKDAYS } from '@/config/weekdays';
import { requestPermission } from '@/services/app/permissions';
import { requestRuleHolidays } from '@/services/calendar/holidays';
import { HOLIDAY_CALENDAR } from '@/test/fakes/calendar/FakeCalendarStore';
import { buildTestSeries } from '@/test/support/builders';
import { createTestAdapters, startTestApp, TestApp } from '@/test/support/startTestApp';

const SPRING_FESTIVAL = { '2027-01-31': 'workday', '2027-02-05': 'restDay' };

async function startAppWithRule({ permission = 'granted', usesHolidayCalendar = true, prepare } = {}) {
	const pattern = { freq: 'weekly', byWeekday: WORKDAYS, startDate: '2027-01-14', usesHolidayCalendar };
	const fakes = await createTestAdapters({ rows: buildTestSeries('Clock in', pattern) });
	fakes.permissions.statuses.calendar = permission;
	prepare?.(fakes);
	return new TestApp(fakes).launch();
}

const readRule = async app => (await app.readRows()).rules[0];

test('a rule stores the rest days and workdays while the overlay is off', async () => {
	expect((await readRule(await startAppWithRule())).holidays).toMatchObject(SPRING_FESTIVAL);
});

test('no calendar is read for rules that do not use it', async () => {
	const { fakes } = await startAppWithRule({ usesHolidayCalendar: false });
	expect(fakes.calendarStore.readCalendarIds.size).toBe(0);
});

test('the launch asks for no permission', async () => {
	const { fakes } = await startAppWithRule({ permission: 'undetermined' });
	expect(fakes.permissions.promptedNames).toEqual([]);
});

test('the days are stored once access is granted', async () => {
	const app = await startAppWithRule({ permission: 'undetermined' });
	await requestPermission(app.context, 'calendar');
	await app.waitUntilIdle();
	expect((await readRule(app)).holidays).toMatchObject(SPRING_FESTIVAL);
});

test.each([
	['access is lost', fakes => (fakes.permissions.statuses.calendar = 'denied')],
	['the calendar is removed', fakes => fakes.calendarStore.setCalendars([])],
	['the calendar is hidden', fakes => fakes.calendarStore.setCalendars([{ ...HOLIDAY_CALENDAR, isHidden: true }])],
	['reading fails', fakes => fakes.calendarStore.setFailing(true)],
])('the stored days stay when %s', async (_title, changePhone) => {
	const app = await startAppWithRule();
	changePhone(app.fakes);
	await app.relaunch();
	expect((await readRule(app)).holidays).toMatchObject(SPRING_FESTIVAL);
});

test('unchanged days are not written again', async () => {
	const app = await startAppWithRule();
	const runTransaction = jest.spyOn(app.context.database, 'runTransaction');
	app.context.store.setState({ isForeground: false });
	await app.waitUntilIdle();
	expect(runTransaction).not.toHaveBeenCalled();
});

test('requestRuleHolidays asks for access and returns the days', async () => {
	const { context } = await startTestApp();
	expect(await requestRuleHolidays(context)).toMatchObject(SPRING_FESTIVAL);
});
