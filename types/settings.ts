import type { LocalTime } from './dates';

export const LANGUAGES = ['en', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Settings {
	dealSize: number;
	budgetMin: number | null;
	decayOn: boolean;
	/** `18:00` to `24:00`; `24:00` never closes. */
	closingTime: LocalTime;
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
