import { getLunarCellLabel } from '@/lib/calendar/lunarCellLabel';

test.each([
	['2027-01-13', '初六'],
	['2027-02-05', '除夕'],
	['2024-02-08', '廿九'],
	['2024-02-09', '除夕'],
	['2027-02-06', '春节'],
	['2027-03-08', '二月'],
	['2101-06-01', null],
])('the label of %s is %s', (date, expected) => {
	expect(getLunarCellLabel(date)).toBe(expected);
});
