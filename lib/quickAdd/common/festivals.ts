import type { QuickAddRule } from '@/types/quickAdd';

import { createNthWeekdaySelector } from '../dateValues';

function createLunarSelector(lunarMonth: number, lunarDay: number): QuickAddRule {
	return { freq: 'lunarYearly', lunarMonth, lunarDay };
}

function createYearlySelector(byMonth: number, byMonthDay: number): QuickAddRule {
	return { freq: 'yearly', byMonth, byMonthDay };
}

export const FESTIVALS = {
	lunarNewYear: createLunarSelector(1, 1),
	lantern: createLunarSelector(1, 15),
	dragonHead: createLunarSelector(2, 2),
	dragonBoat: createLunarSelector(5, 5),
	qixi: createLunarSelector(7, 7),
	ghost: createLunarSelector(7, 15),
	midAutumn: createLunarSelector(8, 15),
	doubleNinth: createLunarSelector(9, 9),
	laba: createLunarSelector(12, 8),
	kitchenGod: createLunarSelector(12, 23),
	lunarNewYearsEve: createLunarSelector(12, 30),
	newYear: createYearlySelector(1, 1),
	valentine: createYearlySelector(2, 14),
	women: createYearlySelector(3, 8),
	labour: createYearlySelector(5, 1),
	mother: createNthWeekdaySelector(2, [7], 5),
	children: createYearlySelector(6, 1),
	father: createNthWeekdaySelector(3, [7], 6),
	teacher: createYearlySelector(9, 10),
	chineseNational: createYearlySelector(10, 1),
	halloween: createYearlySelector(10, 31),
	thanksgiving: createNthWeekdaySelector(4, [4], 11),
	christmasEve: createYearlySelector(12, 24),
	christmas: createYearlySelector(12, 25),
	newYearsEve: createYearlySelector(12, 31),
};
