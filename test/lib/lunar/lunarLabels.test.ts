import { toLunarDate } from '@/lib/lunar/lunarDate';
import { formatLunarCellLabel, formatLunarDay } from '@/lib/lunar/lunarLabels';

test.each([
	[1, '初一'],
	[10, '初十'],
	[11, '十一'],
	[20, '二十'],
	[23, '廿三'],
	[30, '三十'],
])('day %i is %s', (day, expected) => {
	expect(formatLunarDay(day)).toBe(expected);
});

test.each([
	['2027-02-06', '正月'],
	['2025-07-25', '闰六月'],
	['2027-01-13', '初六'],
])('the cell of %s reads %s', (date, expected) => {
	expect(formatLunarCellLabel(toLunarDate(date))).toBe(expected);
});
