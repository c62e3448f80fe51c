import { LunarYear } from 'tyme4ts';

import { addDays, createLocalDate } from '@/lib/dates/localDate';
import { findLunarDate, fromLunarDate, LunarRangeError, toLunarDate } from '@/lib/lunar/lunarDate';

function listReferenceMonths() {
	const years = Array.from({ length: 201 }, (_, index) => 1900 + index);
	return years.flatMap(year =>
		LunarYear.fromYear(year)
			.getMonths()
			.map(month => {
				const firstDay = month.getFirstJulianDay().getSolarDay();
				return {
					lunarMonth: { year, month: month.getMonth(), isLeapMonth: month.isLeap() },
					startDate: createLocalDate(firstDay.getYear(), firstDay.getMonth(), firstDay.getDay()),
					dayCount: month.getDayCount(),
				};
			}),
	);
}

test('the first and last day of every month from 1900 to 2100 agree with tyme4ts, in both directions', () => {
	for (const { lunarMonth, startDate, dayCount } of listReferenceMonths()) {
		for (const day of [1, dayCount]) {
			const date = addDays(startDate, day - 1);
			expect(toLunarDate(date)).toEqual({ ...lunarMonth, day });
			expect(fromLunarDate({ ...lunarMonth, day })).toBe(date);
		}
	}
});

test('New Year 2027 is on 6 February', () => {
	expect(fromLunarDate({ year: 2027, month: 1, day: 1, isLeapMonth: false })).toBe('2027-02-06');
});

test('a leap month falls back to the regular month in a year without it', () => {
	expect(fromLunarDate({ year: 2026, month: 6, day: 1, isLeapMonth: true })).toBe('2026-07-14');
});

test('day 30 of a 29-day month falls on day 29', () => {
	expect(fromLunarDate({ year: 2024, month: 12, day: 30, isLeapMonth: false })).toBe('2025-01-28');
});

test.each(['1900-01-30', '2101-01-29'])('%s is outside the table', date => {
	expect(findLunarDate(date)).toBeNull();
	expect(() => toLunarDate(date)).toThrow(`${date} is outside the lunar table, which covers the years 1900 to 2100.`);
});

test.each([1899, 2101])('lunar year %i is rejected', year => {
	expect(() => fromLunarDate({ year, month: 1, day: 1, isLeapMonth: false })).toThrow(LunarRangeError);
});

test('month 13 is rejected', () => {
	expect(() => fromLunarDate({ year: 2025, month: 13, day: 1, isLeapMonth: false })).toThrow('month must be 1 to 12');
});
