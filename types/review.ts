import type { Card } from './card';
import type { LocalDate } from './dates';

export interface ActivityTotals {
	doneCount: number;
	focusMinutes: number;
}

/** The totals of each date that has a completed card or a focus session. */
export type ActivityByDate = ReadonlyMap<LocalDate, ActivityTotals>;

/** A run of consecutive local dates, each with a completed card. `end` is inclusive. */
export interface Streak {
	start: LocalDate;
	end: LocalDate;
	/** The dates with a completed card, which excludes a date that travel skipped. */
	dayCount: number;
	/** The `doneUtcOffsetMin` of the first and of the last completion. */
	startUtcOffsetMin: number | null;
	endUtcOffsetMin: number | null;
}

export interface DayReview extends ActivityTotals {
	date: LocalDate;
	/** Latest first. It may hold fewer cards than `doneCount`. */
	cards: Card[];
}

export interface YearReview {
	year: number;
	activity: ActivityByDate;
	longestStreakLength: number;
	currentStreakLength: number;
	/** The earliest date with any activity in any year; null without history. */
	firstDate: LocalDate | null;
}

export interface MonthReview extends Pick<YearReview, 'activity' | 'firstDate'> {
	/** The selected date, which is in the month. */
	day: DayReview;
}
