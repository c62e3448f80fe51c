import { addMonths, listGridWeekdays, listMonthWeeks } from '@/lib/dates/localMonth';

test('a month after 31 January is the last day of February', () => {
	expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('the first week of a month is padded from Monday', () => {
	expect(listMonthWeeks('2027-01-13', 1)[0]).toEqual([
		null,
		null,
		null,
		null,
		'2027-01-01',
		'2027-01-02',
		'2027-01-03',
	]);
});

test('a month can start its rows on Sunday', () => {
	expect(listMonthWeeks('2027-01-13', 7).map(week => week[0]?.slice(8))).toEqual([
		undefined,
		'03',
		'10',
		'17',
		'24',
		'31',
	]);
});

test('the columns follow the first weekday', () => {
	expect(listGridWeekdays(6)).toEqual([6, 7, 1, 2, 3, 4, 5]);
});
