import { millisecondsInMinute } from 'date-fns/constants';
import { isExists } from 'date-fns/isExists';

import { createLocalDate, parseLocalDate, toLocalDate } from '@/lib/dates/localDate';
import { createLocalTime, toLocalTime } from '@/lib/dates/localTime';
import type { Instant, LocalDate, LocalTime } from '@/types/dates';
import type { DateOrder } from '@/types/import';

export interface DateCell {
	/** In the phone's time zone when the text has a UTC offset; otherwise as written. */
	date: LocalDate;
	time: LocalTime | null;
	/** Text without an offset is in the phone's time zone, and a date without a time is at noon. */
	instant: Instant;
	hasOffset: boolean;
}

const MIN_YEAR = 1900;
const MAX_YEAR = 2999;
const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');

const WEEKDAY_PREFIX_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? +/;
const YEAR_FIRST_PATTERN = /^(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)(?!\d) ?[日号]?(.*)$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)(?!\d)(.*)$/;
const DAY_AND_NAME_PATTERN = /^(\d\d?)(?:st|nd|rd|th)?[ -]([a-z]{3,9})\.?,?[ -](\d{4}|\d\d)(?![\d:]| ?[ap]m)(.*)$/;
const NAME_AND_DAY_PATTERN = /^([a-z]{3,9})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})(?!\d)(.*)$/;
/** After an optional weekday, the first two numbers are the day and the month in either order. */
export const YEAR_LAST_PATTERN =
	/^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? +)?(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)(?!\d)(.*)$/;
const TIME_PATTERN =
	/^(?:t|,? +(?:at )?)?(上午|下午)? ?(\d\d?):([0-5]\d)(?::([0-5]\d)(?:[.,](\d+))?)? ?(am|pm)? ?(z|utc|gmt|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/;

/** Returns 1 to 12 for a lower-case English month name or its abbreviation, otherwise 0. */
export function findMonthNumber(name: string): number {
	return name.length < 3 ? 0 : MONTH_NAMES.findIndex(monthName => monthName.startsWith(name)) + 1;
}

type DateParts = [year?: string, month?: string | number, day?: string, timeText?: string];

function splitDate(text: string, order: DateOrder | null): DateParts {
	const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
	if (yearFirst) return [yearFirst[1], yearFirst[2], yearFirst[3], yearFirst[4]];

	const dayAndName = DAY_AND_NAME_PATTERN.exec(text);
	if (dayAndName) return [dayAndName[3], findMonthNumber(dayAndName[2] ?? ''), dayAndName[1], dayAndName[4]];

	const nameAndDay = NAME_AND_DAY_PATTERN.exec(text);
	if (nameAndDay) return [nameAndDay[3], findMonthNumber(nameAndDay[1] ?? ''), nameAndDay[2], nameAndDay[4]];

	const [, first, second, year, timeText] = YEAR_LAST_PATTERN.exec(text) ?? [];
	if (order === null && Number(first) !== Number(second)) return [];
	return order === 'dayFirst' ? [year, second, first, timeText] : [year, first, second, timeText];
}

function parseOffsetMinutes(text: string): number {
	const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):?(\d\d)?/.exec(text) ?? [];
	return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Returns an hour above 23 for a value that the 12-hour clock lacks. */
function to24Hour(hour: number, marker: string | undefined): number {
	if (marker === undefined) return hour;
	if (hour > 12) return Infinity;
	return (hour % 12) + (marker === 'pm' || marker === '下午' ? 12 : 0);
}

function addTime(date: LocalDate, timeText: string): DateCell | null {
	const [, prefixMarker, hourText, minuteText, secondText, fraction = '', suffixMarker, offsetText] =
		TIME_PATTERN.exec(timeText) ?? [];
	const hour = to24Hour(Number(hourText), prefixMarker ?? suffixMarker);
	if (hourText === undefined || hour > 23) return null;

	const time = createLocalTime(hour, Number(minuteText));
	const isoText = `${date}T${time}:${secondText ?? '00'}.${fraction.padEnd(3, '0').slice(0, 3)}`;
	if (offsetText !== undefined) {
		const offsetMs = parseOffsetMinutes(offsetText) * millisecondsInMinute;
		const moment = new Date(Date.parse(`${isoText}Z`) - offsetMs);
		// Exports write UTC, and `toISOString` is the slowest step here.
		const instant = offsetMs === 0 ? `${isoText}Z` : moment.toISOString();
		return { date: toLocalDate(moment), time: toLocalTime(moment), instant, hasOffset: true };
	}
	// Spreadsheets write a date without a time as 00:00:00. The app writes a real midnight as 00:00.
	const isDateOnly = time === '00:00' && secondText === '00';
	return { date, time: isDateOnly ? null : time, instant: new Date(isoText).toISOString(), hasOffset: false };
}

/** Reads a lower-case date with an optional time. Returns null for other text, or when `order` is needed and null. */
export function parseDateCell(text: string, order: DateOrder | null): DateCell | null {
	const [yearText, month, day, timeText] = splitDate(text.replace(WEEKDAY_PREFIX_PATTERN, ''), order);
	if (yearText === undefined) return null;
	const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
	if (year < MIN_YEAR || year > MAX_YEAR || !isExists(year, Number(month) - 1, Number(day))) return null;
	const date = createLocalDate(year, Number(month), Number(day));
	if (timeText) return addTime(date, timeText);
	return { date, time: null, instant: parseLocalDate(date).toISOString(), hasOffset: false };
}
