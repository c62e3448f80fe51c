import { fillPatternDefaults } from '@/lib/recurrence/fillPatternDefaults';
import { getDateAfterCompletion, listOccurrences } from '@/lib/recurrence/occurrenceDates';
import { setTimeZone, TEST_TIME_ZONES } from '@/test/support/timeZones';

const listAll = rule => listOccurrences(rule, '1900-01-01', '2200-12-31');

describe('bounds', () => {
	test('the range is inclusive', () => {
		const rule = { freq: 'daily', startDate: '2020-01-01' };
		expect(listOccurrences(rule, '2027-01-01', '2027-01-02')).toEqual(['2027-01-01', '2027-01-02']);
	});

	test('until is inclusive', () => {
		expect(listAll({ freq: 'weekly', startDate: '2027-01-04', until: '2027-01-11' })).toEqual([
			'2027-01-04',
			'2027-01-11',
		]);
	});

	test('until before startDate leaves no dates', () => {
		expect(listAll({ freq: 'daily', startDate: '2027-01-04', until: '2027-01-03' })).toEqual([]);
	});

	test('count is measured from startDate, not from the range', () => {
		const rule = { freq: 'daily', startDate: '2027-01-01', count: 5 };
		expect(listOccurrences(rule, '2027-01-05', '2027-01-31')).toEqual(['2027-01-05']);
	});

	test('a completion-based rule has only its startDate', () => {
		expect(listAll({ freq: 'daily', interval: 3, startDate: '2027-01-13', isCompletionBased: true })).toEqual([
			'2027-01-13',
		]);
	});

	test.each([
		{ freq: 'yearly', interval: 4, byMonth: 2, byWeekday: [1], bySetPos: 5, count: 1, startDate: '2027-01-01' },
		{ freq: 'daily', interval: 7, byWeekday: [2], startDate: '2027-01-04' },
	])('a $freq rule that never matches has no dates', rule => {
		expect(listOccurrences(rule, '2027-01-01', '9999-12-31')).toEqual([]);
	});

	test.each([0, -1, 1.5])('interval %d is rejected', interval => {
		expect(() => listAll({ freq: 'daily', interval, startDate: '2027-01-01' })).toThrow('interval must be');
	});
});

describe('days that a month lacks', () => {
	test('the 31st falls on the last day of a shorter month and returns to the 31st', () => {
		expect(listAll({ freq: 'monthly', startDate: '2027-01-31', count: 4 })).toEqual([
			'2027-01-31',
			'2027-02-28',
			'2027-03-31',
			'2027-04-30',
		]);
	});

	test('29 February falls on the 28th outside leap years', () => {
		const rule = { freq: 'yearly', startDate: '2024-02-29' };
		expect(listOccurrences(rule, '2027-01-01', '2028-12-31')).toEqual(['2027-02-28', '2028-02-29']);
	});

	test('a fifth weekday skips months without one', () => {
		expect(listAll({ freq: 'monthly', byWeekday: [3], bySetPos: 5, count: 3, startDate: '2027-01-01' })).toEqual([
			'2027-03-31',
			'2027-06-30',
			'2027-09-29',
		]);
	});
});

describe('lunar rules', () => {
	const lunarRule = { freq: 'lunarYearly', startDate: '2024-01-01', count: 3 };

	test('12/23 does not drift', () => {
		expect(listAll({ ...lunarRule, startDate: '2025-01-01', lunarMonth: 12, lunarDay: 23 })).toEqual([
			'2025-01-22',
			'2026-02-10',
			'2027-01-30',
		]);
	});

	test('day 30 falls on day 29 of a short month', () => {
		expect(listAll({ ...lunarRule, lunarMonth: 12, lunarDay: 30 })).toEqual(['2024-02-09', '2025-01-28', '2026-02-16']);
	});

	test('a leap month is used only in the years that have it', () => {
		expect(listAll({ ...lunarRule, lunarMonth: 6, lunarDay: 1, lunarLeap: true })).toEqual([
			'2024-07-06',
			'2025-07-25',
			'2026-07-14',
		]);
	});

	test('the lunar date defaults to that of startDate', () => {
		expect(listAll({ ...lunarRule, startDate: '2026-02-10', count: 2 })).toEqual(['2026-02-10', '2027-01-30']);
	});

	test('the interval counts lunar years', () => {
		expect(listAll({ ...lunarRule, startDate: '2025-01-22', interval: 2, count: 2 })).toEqual([
			'2025-01-22',
			'2027-01-30',
		]);
	});

	test('the dates end with the table', () => {
		expect(listAll({ ...lunarRule, startDate: '2100-01-01', lunarMonth: 12, lunarDay: 23 })).toEqual([
			'2100-02-01',
			'2101-01-22',
		]);
	});
});

describe.each(TEST_TIME_ZONES)('in %s', timeZone => {
	beforeEach(() => setTimeZone(timeZone));

	test('a daily rule has each date of a year once', () => {
		const dates = listOccurrences({ freq: 'daily', startDate: '2022-06-01' }, '2027-01-01', '2027-12-31');
		expect([dates.length, new Set(dates).size]).toEqual([365, 365]);
	});

	test.each([
		[3, 2, '2027-03-14'],
		[4, 1, '2027-04-04'],
		[9, -1, '2027-09-26'],
		[11, 1, '2027-11-07'],
	])('month %i, Sunday %i, a day on which DST changes, is %s', (byMonth, bySetPos, expected) => {
		const rule = { freq: 'yearly', byMonth, bySetPos, byWeekday: [7], startDate: '2022-01-01' };
		expect(listOccurrences(rule, '2027-01-01', '2027-12-31')).toEqual([expected]);
	});

	test('lunar 12/23 is on 30 January 2027', () => {
		const rule = { freq: 'lunarYearly', lunarMonth: 12, lunarDay: 23, startDate: '2022-01-01' };
		expect(listOccurrences(rule, '2027-01-01', '2027-12-31')).toEqual(['2027-01-30']);
	});
});

describe('China’s workdays', () => {
	const WORKDAY_RULE = {
		freq: 'weekly',
		byWeekday: [1, 2, 3, 4, 5],
		startDate: '2027-02-01',
		usesHolidayCalendar: true,
	};
	const holidays = { '2027-02-04': 'restDay', '2027-02-05': 'restDay', '2027-02-07': 'workday' };
	const listDays = rule => listOccurrences(rule, '2027-02-03', '2027-02-08').map(date => Number(date.slice(8)));

	test('skip the rest days and include the make-up workdays', () => {
		expect(listDays({ ...WORKDAY_RULE, holidays })).toEqual([3, 7, 8]);
	});

	test('are Monday to Friday without data', () => {
		expect(listDays(WORKDAY_RULE)).toEqual([3, 4, 5, 8]);
	});

	test('count only the days that occur', () => {
		expect(listDays({ ...WORKDAY_RULE, holidays, count: 4 })).toEqual([3, 7]);
	});
});

describe('getDateAfterCompletion', () => {
	function createRule(fields) {
		return fillPatternDefaults({ startDate: '2026-12-01', isCompletionBased: true, ...fields });
	}

	test.each([
		['daily', 3, '2027-02-02'],
		['weekly', 2, '2027-02-13'],
		['monthly', 1, '2027-02-28'],
		['yearly', 1, '2028-01-30'],
		['lunarYearly', 1, '2028-01-19'],
	])('a %s rule with interval %i, completed on 2027-01-30, returns on %s', (freq, interval, expected) => {
		expect(getDateAfterCompletion(createRule({ freq, interval }), '2027-01-30')).toBe(expected);
	});

	test('an explicit weekday gives the next such day', () => {
		expect(getDateAfterCompletion(createRule({ freq: 'weekly', byWeekday: [1] }), '2027-01-13')).toBe('2027-01-18');
	});

	test('count and until are ignored', () => {
		const rule = createRule({ freq: 'daily', count: 1, until: '2026-12-01' });
		expect(getDateAfterCompletion(rule, '2027-01-13')).toBe('2027-01-14');
	});
});
