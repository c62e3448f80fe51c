import { addDays, createLocalDate } from '@/lib/dates/localDate';
import { getYear } from '@/lib/dates/localMonth';
import type { LocalDate } from '@/types/dates';

import {
	createNthWeekdaySelector,
	createPeriodFinder,
	LAST,
	type ScheduleValue,
	selectByRule,
	selectLunarDay,
	selectNextDate,
	selectWeekdays,
	selectYearDay,
} from '../dateValues';

/** Returns the next date of a festival, today included. */
type Festival = (today: LocalDate) => ScheduleValue | null;

const defineLunar =
	(month: number, day: number): Festival =>
	today =>
		selectLunarDay(today, month, day);
const defineFixed =
	(month: number, day: number): Festival =>
	today =>
		selectYearDay(today, month, day);
const defineNthWeekday =
	(month: number, weekOfMonth: number, weekday: number): Festival =>
	today =>
		selectByRule(today, createNthWeekdaySelector(weekOfMonth, [weekday], month));

/** No recurrence rule follows such a festival, so its value has no selector. */
function defineComputed(getDate: (year: number) => LocalDate): Festival {
	return today =>
		selectNextDate(
			today,
			createPeriodFinder((date, index) => getDate(getYear(date) + index)),
		);
}

/** The day of a solar term in China moves by 0.2422 a year from `baseDay`. This holds from 2022 to 2083. */
function defineSolarTerm(month: number, baseDay: number): Festival {
	return defineComputed(year => {
		const yearOfCentury = year % 100;
		const leapDayCount = Math.floor((month > 2 ? yearOfCentury : yearOfCentury - 1) / 4);
		return createLocalDate(year, month, Math.floor(yearOfCentury * 0.2422 + baseDay) - leapDayCount);
	});
}

function findWeekday(startDate: LocalDate, weekday: number): LocalDate {
	return selectWeekdays(startDate, [weekday]).date ?? startDate;
}

/** The Sunday after the paschal full moon, by Gauss's formula for 1900 to 2199. */
function getEasterDate(year: number): LocalDate {
	const goldenIndex = year % 19;
	const dayCount = (19 * goldenIndex + 24) % 30;
	const correction = dayCount === 29 || (dayCount === 28 && goldenIndex > 10) ? 1 : 0;
	return findWeekday(addDays(createLocalDate(year, 3, 22), dayCount - correction), 7);
}

export const FESTIVALS = {
	lunarNewYear: defineLunar(1, 1),
	lantern: defineLunar(1, 15),
	dragonHead: defineLunar(2, 2),
	dragonBoat: defineLunar(5, 5),
	qixi: defineLunar(7, 7),
	ghost: defineLunar(7, 15),
	midAutumn: defineLunar(8, 15),
	doubleNinth: defineLunar(9, 9),
	laba: defineLunar(12, 8),
	kitchenGod: defineLunar(12, 23),
	lunarNewYearsEve: defineLunar(12, 30),
	startOfSpring: defineSolarTerm(2, 3.87),
	qingming: defineSolarTerm(4, 4.81),
	summerSolstice: defineSolarTerm(6, 21.37),
	startOfAutumn: defineSolarTerm(8, 7.5),
	startOfWinter: defineSolarTerm(11, 7.438),
	winterSolstice: defineSolarTerm(12, 21.94),
	pancake: defineComputed(year => addDays(getEasterDate(year), -47)),
	goodFriday: defineComputed(year => addDays(getEasterDate(year), -2)),
	easter: defineComputed(getEasterDate),
	easterMonday: defineComputed(year => addDays(getEasterDate(year), 1)),
	blackFriday: defineComputed(year => findWeekday(createLocalDate(year, 11, 23), 5)),
	martinLutherKing: defineNthWeekday(1, 3, 1),
	presidents: defineNthWeekday(2, 3, 1),
	mother: defineNthWeekday(5, 2, 7),
	memorial: defineNthWeekday(5, LAST, 1),
	father: defineNthWeekday(6, 3, 7),
	usLabor: defineNthWeekday(9, 1, 1),
	thanksgiving: defineNthWeekday(11, 4, 4),
	newYear: defineFixed(1, 1),
	burns: defineFixed(1, 25),
	australia: defineFixed(1, 26),
	valentine: defineFixed(2, 14),
	women: defineFixed(3, 8),
	arbor: defineFixed(3, 12),
	saintPatrick: defineFixed(3, 17),
	aprilFools: defineFixed(4, 1),
	anzac: defineFixed(4, 25),
	labour: defineFixed(5, 1),
	youth: defineFixed(5, 4),
	children: defineFixed(6, 1),
	juneteenth: defineFixed(6, 19),
	canada: defineFixed(7, 1),
	army: defineFixed(8, 1),
	teacher: defineFixed(9, 10),
	chineseNational: defineFixed(10, 1),
	halloween: defineFixed(10, 31),
	bonfire: defineFixed(11, 5),
	veterans: defineFixed(11, 11),
	singles: defineFixed(11, 11),
	doubleTwelve: defineFixed(12, 12),
	christmasEve: defineFixed(12, 24),
	christmas: defineFixed(12, 25),
	boxing: defineFixed(12, 26),
	newYearsEve: defineFixed(12, 31),
};
