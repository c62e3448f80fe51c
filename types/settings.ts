import type { LocalTime } from './dates';

export const LANGUAGES = ['en', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Limits the automatic deal of a tag's cards to some ISO weekdays. */
export interface TagSchedule {
	tag: string;
	weekdays: number[];
}

export interface Settings {
	dealSize: number;
	budgetMin: number | null;
	decayOn: boolean;
	/** `18:00` to `24:00`; `24:00` never closes. */
	closingTime: LocalTime;
	/** `00:00` to `05:00`. Until then the planning date is the previous calendar date. */
	dayStartTime: LocalTime;
	/** The time of the daily notification about the hand, or null for none. */
	dailyHandNotificationTime: LocalTime | null;
	tagSchedules: TagSchedule[];
	autoCompleteSteps: boolean;
	holidaysOn: boolean;
	focusCalendarOn: boolean;
	focusMin: number;
	language: Language | 'system';
}

/** The conventions in which dates and times are displayed. */
export interface DisplayLocale {
	language: Language;
	/** The phone's BCP 47 tag, such as `en-GB`. It decides the order of day and month in English. */
	languageTag: string;
	uses24HourClock: boolean;
}
