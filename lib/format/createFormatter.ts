import type { TFunction } from 'i18next';

import { countDaysBetween, getIsoWeekday, toLocalDate } from '@/lib/dates/localDate';
import { getYear } from '@/lib/dates/localMonth';
import { toLocalTime } from '@/lib/dates/localTime';
import { type Completion, getCompletionTime } from '@/lib/review/completionTime';
import { i18n } from '@/locales/i18n';
import type { Instant, LocalDate, LocalTime } from '@/types/dates';
import type { DisplayLocale } from '@/types/settings';

import { getMonthName, getWeekdayName, type NameWidth } from './dateNames';
import { buildDateRangeText, buildDateText, buildMonthYearText } from './dateText';
import { buildHourText, buildTimeText } from './timeText';

/** Shorter durations read better in minutes: "90 min". */
const MIN_DURATION_IN_HOURS_MIN = 120;

/** The examples are for `en-GB`. A date outside the year of `today` includes its year. */
export interface Formatter {
	locale: DisplayLocale;
	today: LocalDate;
	/** Translates into the language of `locale`. */
	t: TFunction;
	/** "Fri 15 Jan" */
	formatDate(date: LocalDate): string;
	/** "15 Jan" */
	formatShortDate(date: LocalDate): string;
	/** "Friday 15 January" */
	formatLongDate(date: LocalDate): string;
	/** "Yesterday", "Today", "Tomorrow", "Fri" within the next six days, otherwise "31 Jan". */
	formatRelativeDate(date: LocalDate, weekdayWidth?: 'short' | 'long'): string;
	/** "Today, 10:00", "Fri 15 Jan, 18:00", or the date alone when `time` is null. */
	formatDateTime(date: LocalDate, time: LocalTime | null): string;
	/** `formatDateTime` in the phone's time zone. */
	formatInstant(instant: Instant): string;
	/** `formatDateTime` in the time zone in which the card was completed. Empty for a card that is not done. */
	formatCompletion(card: Completion): string;
	/** "11–17 Jan" */
	formatDateRange(start: LocalDate, end: LocalDate): string;
	/** "January 2027" */
	formatMonthYear(date: LocalDate, width?: 'short' | 'long'): string;
	/** `month` is 1 for January. */
	formatMonthName(month: number, width?: 'short' | 'long'): string;
	/** `isoWeekday` is 1 for Monday. */
	formatWeekdayName(isoWeekday: number, width?: NameWidth): string;
	/** "18:00" or "6:00 PM" */
	formatTime(time: LocalTime): string;
	/** "18" or "6 PM" */
	formatHour(hour: number): string;
	/** "25 min", "2 h 30 min" */
	formatDuration(minutes: number): string;
}

export function createFormatter(locale: DisplayLocale, today: LocalDate): Formatter {
	const t = i18n.getFixedT(locale.language);
	const dayNamesByOffset = new Map([
		[-1, t('common.yesterday')],
		[0, t('common.today')],
		[1, t('common.tomorrow')],
	]);

	function formatCalendarDate(date: LocalDate, width: 'short' | 'long', hasWeekday: boolean): string {
		return buildDateText(date, locale, { width, hasWeekday, hasYear: getYear(date) !== getYear(today) });
	}

	function formatRelativeDate(date: LocalDate, weekdayWidth: 'short' | 'long' = 'short'): string {
		const offset = countDaysBetween(today, date);
		if (offset < 2 || offset > 6) return dayNamesByOffset.get(offset) ?? formatCalendarDate(date, 'short', false);
		return getWeekdayName(getIsoWeekday(date), locale.language === 'en' ? weekdayWidth : 'short', locale.language);
	}

	function formatDateTime(date: LocalDate, time: LocalTime | null): string {
		const dateText = dayNamesByOffset.get(countDaysBetween(today, date)) ?? formatCalendarDate(date, 'short', true);
		return time === null ? dateText : t('common.dateTime', { date: dateText, time: buildTimeText(time, locale) });
	}

	function formatInstant(instant: Instant): string {
		const date = new Date(instant);
		return formatDateTime(toLocalDate(date), toLocalTime(date));
	}

	function formatCompletion(card: Completion): string {
		const completion = getCompletionTime(card);
		return completion ? formatDateTime(completion.date, completion.time) : '';
	}

	function formatDuration(totalMinutes: number): string {
		if (totalMinutes < MIN_DURATION_IN_HOURS_MIN) return t('common.duration.minutes', { minutes: totalMinutes });
		const hours = Math.floor(totalMinutes / 60);
		const minutes = totalMinutes % 60;
		return minutes === 0 ? t('common.duration.hours', { hours }) : t('common.duration.both', { hours, minutes });
	}

	return {
		locale,
		today,
		t,
		formatDate: date => formatCalendarDate(date, 'short', true),
		formatShortDate: date => formatCalendarDate(date, 'short', false),
		formatLongDate: date => formatCalendarDate(date, 'long', true),
		formatRelativeDate,
		formatDateTime,
		formatInstant,
		formatCompletion,
		formatDateRange: (start, end) => buildDateRangeText(start, end, locale),
		formatMonthYear: (date, width = 'long') => buildMonthYearText(date, locale, width),
		formatMonthName: (month, width = 'long') => getMonthName(month, width, locale.language),
		formatWeekdayName: (isoWeekday, width = 'short') => getWeekdayName(isoWeekday, width, locale.language),
		formatTime: time => buildTimeText(time, locale),
		formatHour: hour => buildHourText(hour, locale),
		formatDuration,
	};
}
