import { millisecondsInHour } from 'date-fns/constants';

import { createLocalDate, toUtcDate } from '@/lib/dates/localDate';
import { createLocalTime } from '@/lib/dates/localTime';
import type { Instant, LocalDate, LocalTime } from '@/types/dates';

import type { DateCell } from '../csv/parseDateCell';

export interface TickTickDate {
	date: LocalDate;
	time: LocalTime | null;
}

interface DateSettings {
	timeZone: string;
	isAllDay: boolean | null;
	isFloating: boolean | null;
}

const MIDNIGHT = '00:00';
/** Adding this to the local midnight of any zone from UTC-10 to UTC+13 gives a UTC time on the local date. */
const MAX_ZONE_OFFSET_MS = 13 * millisecondsInHour;
/** At these UTC hours it is midnight in two zones whose dates differ, such as UTC-11 and UTC+13. */
const DATE_LINE_MIDNIGHT_PATTERN = /T1[0-2]/;

function getDateOfMidnight(instant: Instant): TickTickDate {
	return { date: toUtcDate(new Date(Date.parse(instant) + MAX_ZONE_OFFSET_MS)), time: null };
}

/** Returns null for a `timeZone` that the phone does not know. */
function createZoneFormat(timeZone: string): Intl.DateTimeFormat | null {
	try {
		const numeric = 'numeric';
		const fields = { year: numeric, month: numeric, day: numeric, hour: numeric, minute: numeric } as const;
		return new Intl.DateTimeFormat('en-US', { timeZone, hour12: false, ...fields });
	} catch {
		return null;
	}
}

function formatInZone(format: Intl.DateTimeFormat, instant: Instant): TickTickDate {
	const numbers = (format.format(new Date(instant)).match(/\d+/g) ?? []).map(Number);
	const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = numbers;
	// Some engines write midnight as 24:00.
	return { date: createLocalDate(year, month, day), time: createLocalTime(hour % 24, minute) };
}

/**
 * Returns a function that converts TickTick's instants to wall-clock values. An all-day date is midnight in the
 * row's zone, a floating time is read in the row's zone, and any other time is shown in the phone's zone.
 */
export function createDateReader(): (cell: DateCell | null, settings: DateSettings) => TickTickDate | null {
	const formatsByZone = new Map<string, Intl.DateTimeFormat | null>([['', null]]);
	return (cell, { timeZone, isAllDay, isFloating }) => {
		if (cell === null) return null;
		if (!cell.hasOffset) return { date: cell.date, time: isAllDay ? null : cell.time };
		if (isAllDay === false && !isFloating) return cell;
		// Intl is slow on phones, and an all-day date needs it only near the date line.
		if (isAllDay && !DATE_LINE_MIDNIGHT_PATTERN.test(cell.instant)) return getDateOfMidnight(cell.instant);

		if (!formatsByZone.has(timeZone)) formatsByZone.set(timeZone, createZoneFormat(timeZone));
		const format = formatsByZone.get(timeZone);
		const zoned = format ? formatInZone(format, cell.instant) : cell;
		if (isAllDay !== false && zoned.time === MIDNIGHT) return { date: zoned.date, time: null };
		if (!isAllDay) return isFloating ? zoned : cell;
		return getDateOfMidnight(cell.instant);
	};
}
