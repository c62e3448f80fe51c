import { getAdjacentPageDate, getWeekRange } from '@/lib/calendar/calendarRange';

const TODAY = '2027-01-13';

test.each([
	[1, '2027-01-11'],
	[6, '2027-01-09'],
	[7, '2027-01-10'],
])('with the first weekday %i, the week of today starts on %s', (firstWeekday, expected) => {
	expect(getWeekRange(TODAY, firstWeekday).start).toBe(expected);
});

test.each([
	['week', '2027-01-15', 1, '2027-01-22'],
	['month', TODAY, 1, '2027-02-01'],
	['month', '2027-02-01', -1, TODAY],
	['agenda', TODAY, 1, '2027-02-01'],
	['agenda', TODAY, -1, '2027-01-01'],
	['agenda', '2027-01-01', -1, '2026-12-01'],
])('paging the %s from %s by %i selects %s', (mode, date, direction, expected) => {
	expect(getAdjacentPageDate(mode, date, direction, TODAY)).toBe(expected);
});
