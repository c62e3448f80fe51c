import { addMonths, listMonthWeeks } from '@/lib/dates/localMonth';

test('a month after 31 January is the last day of February', () => {
	expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('the first week of a month is padded from Monday', () => {
	expect(listMonthWeeks('2027-01-13')[0]).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});
