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
}
