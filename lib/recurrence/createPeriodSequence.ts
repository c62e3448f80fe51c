import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';

import { ISO_WEEKDAYS, WORKDAYS } from '@/config/weekdays';
import { addDays, countDaysBetween, createLocalDate, getIsoWeekday, getWeekStart } from '@/lib/dates/localDate';
import { getMonthNumber, getYear } from '@/lib/dates/localMonth';
import { fromLunarDate, getLunarYear, isLunarYearInRange } from '@/lib/lunar/lunarDate';
import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';

import { fillPatternDefaults, isWorkweekPattern } from './fillPatternDefaults';

type CompletePattern = Required<RecurrencePattern>;

/**
 * The dates of a pattern in periods of `interval` days, weeks, months or years. Period 0 contains `startDate`.
 * Any period is computed directly from its index, without the periods before it.
 */
export interface PeriodSequence {
	getPeriodIndex(date: LocalDate): number;
	/** Returns ascending dates. It ignores `startDate`, `count` and `until` as bounds. */
	listPeriodDates(periodIndex: number): LocalDate[];
	maxDatesPerPeriod: number;
	/** True when every period has `maxDatesPerPeriod` dates. */
	isUniform: boolean;
}

function createDaySequence(origin: LocalDate, periodLength: number, dayOffsets: number[]): PeriodSequence {
	return {
		getPeriodIndex: date => Math.floor(countDaysBetween(origin, date) / periodLength),
		listPeriodDates: periodIndex => dayOffsets.map(offset => addDays(origin, periodIndex * periodLength + offset)),
		maxDatesPerPeriod: dayOffsets.length,
		isUniform: true,
	};
}

function createDailySequence({ startDate, interval, byWeekday }: CompletePattern): PeriodSequence {
	if (byWeekday.length === 0) return createDaySequence(startDate, interval, [0]);
	// As in RFC 5545, weekdays filter a daily rule. The filtered pattern repeats after seven intervals.
	const dayOffsets = Array.from({ length: 7 }, (_, index) => index * interval).filter(offset =>
		byWeekday.includes(getIsoWeekday(addDays(startDate, offset))),
	);
	return createDaySequence(startDate, 7 * interval, dayOffsets);
}

function createWeeklySequence({ startDate, interval, byWeekday }: CompletePattern): PeriodSequence {
	const dayOffsets = byWeekday.map(weekday => weekday - 1);
	return createDaySequence(getWeekStart(startDate), 7 * interval, dayOffsets);
}

/** Monday to Friday, without the rest days in `holidays` and with its workdays. */
function createWorkdaySequence(pattern: CompletePattern): PeriodSequence {
	const weeks = createWeeklySequence({ ...pattern, byWeekday: ISO_WEEKDAYS });
	const isWorkday = (date: LocalDate, dayIndex: number) =>
		date in pattern.holidays ? pattern.holidays[date] === 'workday' : dayIndex < WORKDAYS.length;
	return { ...weeks, listPeriodDates: index => weeks.listPeriodDates(index).filter(isWorkday), isUniform: false };
}

/** Returns undefined when the month has no day at `bySetPos`. */
function findDayOfMonth(pattern: CompletePattern, year: number, month: number): number | undefined {
	const { byWeekday, byMonthDay, bySetPos } = pattern;
	const firstDayNoon = new Date(year, month - 1, 1, 12);
	const dayCount = getDaysInMonth(firstDayNoon);
	if (bySetPos === null) return byMonthDay === null || byMonthDay < 0 ? dayCount : Math.min(byMonthDay, dayCount);

	const firstWeekday = getISODay(firstDayNoon);
	const matchingDays: number[] = [];
	for (let day = 1; day <= dayCount; day++) {
		if (byWeekday.includes(((firstWeekday + day - 2) % 7) + 1)) matchingDays.push(day);
	}
	return matchingDays.at(bySetPos > 0 ? bySetPos - 1 : bySetPos);
}

/** Returns the number of months since January of year 0. */
function getMonthIndex(date: LocalDate): number {
	return getYear(date) * 12 + getMonthNumber(date) - 1;
}

function createMonthSequence(pattern: CompletePattern, originMonthIndex: number, periodLength: number): PeriodSequence {
	return {
		getPeriodIndex: date => Math.floor((getMonthIndex(date) - originMonthIndex) / periodLength),
		listPeriodDates: periodIndex => {
			const monthIndex = originMonthIndex + periodIndex * periodLength;
			const year = Math.floor(monthIndex / 12);
			const month = pattern.byMonth ?? (monthIndex % 12) + 1;
			const day = findDayOfMonth(pattern, year, month);
			return day === undefined ? [] : [createLocalDate(year, month, day)];
		},
		maxDatesPerPeriod: 1,
		isUniform: pattern.bySetPos !== 5,
	};
}

function createLunarSequence(pattern: CompletePattern): PeriodSequence {
	const { startDate, interval, lunarMonth: month, lunarDay: day, lunarLeap: isLeapMonth } = pattern;
	const originYear = getLunarYear(startDate);
	return {
		getPeriodIndex: date => Math.floor((getLunarYear(date) - originYear) / interval),
		listPeriodDates: periodIndex => {
			const year = originYear + periodIndex * interval;
			return month && day && isLunarYearInRange(year) ? [fromLunarDate({ year, month, day, isLeapMonth })] : [];
		},
		maxDatesPerPeriod: 1,
		isUniform: false,
	};
}

export function createPeriodSequence(partialPattern: RecurrencePattern): PeriodSequence {
	const pattern = fillPatternDefaults(partialPattern);
	const { freq, startDate, interval } = pattern;
	if (!Number.isInteger(interval) || interval < 1) {
		throw new RangeError(`interval must be a positive integer; received ${interval}.`);
	}
	if (pattern.usesHolidayCalendar && isWorkweekPattern(pattern)) return createWorkdaySequence(pattern);
	switch (freq) {
		case 'daily':
			return createDailySequence(pattern);
		case 'weekly':
			return createWeeklySequence(pattern);
		case 'monthly':
			return createMonthSequence(pattern, getMonthIndex(startDate), interval);
		case 'yearly':
			return createMonthSequence(pattern, getYear(startDate) * 12, 12 * interval);
		case 'lunarYearly':
			return createLunarSequence(pattern);
	}
}
