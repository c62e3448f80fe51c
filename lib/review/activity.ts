import { listDates } from '@/lib/dates/localDate';
import { getMonthEnd, getMonthStart } from '@/lib/dates/localMonth';
import type { LocalDate } from '@/types/dates';
import type { ActivityByDate, ActivityTotals } from '@/types/review';

export const NO_ACTIVITY: ActivityTotals = { doneCount: 0, focusMinutes: 0 };

/** The lowest done count of each heat level. The scale is fixed, so that a colour means the same in every year. */
export const HEAT_LEVEL_THRESHOLDS = [0, 1, 2, 3, 5] as const;

/** Returns an index into `HEAT_LEVEL_THRESHOLDS`. */
export function getHeatLevel(doneCount: number): number {
	return HEAT_LEVEL_THRESHOLDS.findLastIndex(threshold => doneCount >= threshold);
}

interface ActivitySummary extends ActivityTotals {
	/** The number of dates with a completed card. */
	activeDayCount: number;
}

/** Sums the dates from `start` through `end`. */
export function summarizeActivity(activity: ActivityByDate, start: LocalDate, end: LocalDate): ActivitySummary {
	const summary = { ...NO_ACTIVITY, activeDayCount: 0 };
	for (const [date, { doneCount, focusMinutes }] of activity) {
		if (date < start || date > end) continue;
		summary.doneCount += doneCount;
		summary.focusMinutes += focusMinutes;
		if (doneCount > 0) summary.activeDayCount += 1;
	}
	return summary;
}

/** Returns the date to select when the month of `month` opens: today, else its last active date, else its first date. */
export function getInitialDate(activity: ActivityByDate, month: LocalDate, today: LocalDate): LocalDate {
	const monthStart = getMonthStart(month);
	if (monthStart === getMonthStart(today)) return today;
	return listDates(monthStart, getMonthEnd(month)).findLast(date => activity.has(date)) ?? monthStart;
}

/** Returns hours with one decimal place below 100, and whole hours from there on. */
export function toRoundedHours(minutes: number): number {
	const hours = minutes / 60;
	return Number(hours.toFixed(hours < 100 ? 1 : 0));
}
