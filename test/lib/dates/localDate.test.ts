import {
	addDays,
	countDaysBetween,
	getWeekStart,
	isValidLocalDate,
	parseLocalDate,
	toLocalDate,
} from '@/lib/dates/localDate';
import { setTimeZone, TEST_TIME_ZONES } from '@/test/support/timeZones';

describe.each(TEST_TIME_ZONES)('in %s', timeZone => {
	beforeEach(() => setTimeZone(timeZone));

	test('a day after the start of DST is the next calendar date', () => {
		expect(addDays('2027-03-14', 1)).toBe('2027-03-15');
	});

	test('a range across a DST change counts whole days', () => {
		expect(countDaysBetween('2027-03-01', '2027-04-10')).toBe(40);
	});

	test('a DST date survives conversion to Date and back', () => {
		expect(toLocalDate(parseLocalDate('2027-03-14'))).toBe('2027-03-14');
	});
});

test('an instant has the date of the current time zone', () => {
	setTimeZone('Asia/Shanghai');
	expect(toLocalDate(new Date('2027-01-13T20:00Z'))).toBe('2027-01-14');
});

test('the week of a Sunday starts on the previous Monday', () => {
	expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});

test.each(['2027-02-29', '2027-13-01', '2027-1-13', ''])('%p is not a valid date', value => {
	expect(isValidLocalDate(value)).toBe(false);
});
