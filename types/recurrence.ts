import type { Instant, LocalDate, LocalDateTime } from './dates';

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly', 'lunarYearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const HOLIDAY_KINDS = ['restDay', 'workday'] as const;
export type HolidayKind = (typeof HOLIDAY_KINDS)[number];

/** The dates of a series. A selector that is absent, null or empty takes its value from `startDate`. */
export interface RecurrencePattern {
	freq: Frequency;
	startDate: LocalDate;
	/** Defaults to 1. */
	interval?: number;
	/** ISO weekdays: 1 is Monday. */
	byWeekday?: number[];
	/** 1 to 31, or -1 for the last day. */
	byMonthDay?: number | null;
	/** 1 to 5, or -1 for the last: an index into the month's days that match `byWeekday`. */
	bySetPos?: number | null;
	byMonth?: number | null;
	lunarMonth?: number | null;
	lunarDay?: number | null;
	lunarLeap?: boolean;
	/** Includes deleted occurrences. */
	count?: number | null;
	/** Inclusive. A value before `startDate` means that the rule has no occurrences. */
	until?: LocalDate | null;
	/** When true, `startDate` is the only occurrence; completing it moves `startDate` forward. */
	isCompletionBased?: boolean;
	/** The rule has no occurrence before this date, on which it was created or last changed. */
	effectiveDate?: LocalDate | null;
	/** The rule has no occurrence before this date. Skipped dates use up `count`. */
	pausedUntil?: LocalDate | null;
	/** The days by which each card of a monthly, yearly or lunar rule with a deadline is planned ahead of its date. */
	leadDays?: number;
	/** Makes a Monday-to-Friday rule skip the rest days in `holidays` and include its workdays. */
	usesHolidayCalendar?: boolean;
	/** The days last read from the phone's holiday calendar. */
	holidays?: Readonly<Record<LocalDate, HolidayKind>>;
}

export interface RecurrenceRule extends Required<RecurrencePattern> {
	id: string;
	updatedAt: Instant;
}

export interface RecurrenceException {
	ruleId: string;
	occurrenceDate: LocalDate;
	kind: 'deleted' | 'moved';
	movedTo: LocalDateTime | null;
	/** The local date on which the exception was recorded. */
	recordedDate: LocalDate;
}

/** The occurrences to which an edit applies. */
export type EditScope = 'single' | 'series';

/** The occurrences to which a deletion applies. */
export type DeleteScope = EditScope | 'following';
