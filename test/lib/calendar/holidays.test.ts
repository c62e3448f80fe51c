import { groupHolidaysByDate, isLikelyHolidayCalendar, mergeRuleHolidays } from '@/lib/calendar/holidays';

function getHoliday(title) {
	const event = { title, startDate: '2027-10-01', endDate: '2027-10-01' };
	return groupHolidaysByDate([event], '2027-10-01', '2027-10-31').get('2027-10-01');
}

test.each([
	['国庆节（休）', 'restDay'],
	['国庆节 (休)', 'restDay'],
	['国庆节（班）', 'workday'],
	['国庆节(补班)', 'workday'],
])('%s is a %s', (title, kind) => {
	expect(getHoliday(title)).toEqual({ kind, name: '国庆节' });
});

test('an event without a marker is not a holiday', () => {
	expect(getHoliday('秋分')).toBeUndefined();
});

test('a multi-day event marks each of its days within the range', () => {
	const event = { title: '国庆节（休）', startDate: '2027-10-01', endDate: '2027-10-07' };
	const holidays = groupHolidaysByDate([event], '2027-09-27', '2027-10-03');
	expect([...holidays.keys()]).toEqual(['2027-10-01', '2027-10-02', '2027-10-03']);
});

test.each([
	['中国大陆节假日', 'Subscribed', true],
	['Holidays in China', 'Google', true],
	['Feiertage', 'de.china#holiday@group.v.calendar.google.com', true],
	['US Holidays', 'Subscribed', false],
	['Trip to China', 'iCloud', false],
])('calendar %s of account %s is a likely holiday calendar: %s', (title, accountName, expected) => {
	expect(isLikelyHolidayCalendar({ id: '1', title, accountName })).toBe(expected);
});

describe('mergeRuleHolidays', () => {
	const STORED = { '2026-10-01': 'restDay', '2027-02-06': 'restDay' };
	const REST_DAY = { kind: 'restDay', name: '春节' };

	test('replaces the stored days within the span that was read, and keeps the others', () => {
		const holidays = new Map(['2027-02-05', '2027-02-07'].map(date => [date, REST_DAY]));
		expect(Object.keys(mergeRuleHolidays(STORED, holidays))).toEqual(['2026-10-01', '2027-02-05', '2027-02-07']);
	});

	test('keeps every stored day when none was read', () => {
		expect(mergeRuleHolidays(STORED, new Map())).toEqual(STORED);
	});
});
