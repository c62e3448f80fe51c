import { minutesInDay } from 'date-fns/constants';

import { addDays } from '@/lib/dates/localDate';
import { fromMinuteOfDay, toMinuteOfDay } from '@/lib/dates/localTime';
import type { LocalDate, LocalTime } from '@/types/dates';

import { joinWords } from './createMatcher';
import type { ClockTime, DayPeriod, ParseContext, ScheduleParts } from './phrase';

export const HALF_DAY_MIN = minutesInDay / 2;
/** Without a marker, an hour from 1 to this one is in the afternoon. */
const LAST_AFTERNOON_HOUR = 6;
const FIRST_MORNING_HOUR = 3;
/** At night, an hour before this one is after midnight. */
const FIRST_NIGHT_HOUR = 5;

/** The hour that a period stands for when the text has no time, and the hour at which it ends. */
const PERIOD_HOURS: Record<DayPeriod, { defaultHour: number; endHour: number }> = {
	earlyMorning: { defaultHour: 5, endHour: 6 },
	morning: { defaultHour: 9, endHour: 12 },
	noon: { defaultHour: 12, endHour: 14 },
	afternoon: { defaultHour: 15, endHour: 18 },
	evening: { defaultHour: 18, endHour: 24 },
	night: { defaultHour: 20, endHour: 24 },
};

const MORNING_HINT_PATTERN = new RegExp(
	String.raw`\b${joinWords('breakfast wake wakeup alarm sunrise dawn morning')}\b|\bget up\b|起床|起来|叫醒|闹钟|早[饭餐起读操上自]|晨|日出`,
	'i',
);
const EVENING_HINT_PATTERN = new RegExp(
	String.raw`\b${joinWords(
		'dinner supper drinks cocktails beers? pub bar party movies? cinema concert gig karaoke bed bedtime sleep night tonight evening',
	)}\b|\btable for\b|[今明]晚|晚[饭餐会宴自上]|聚餐|[宵夜][夜宵跑]|喝酒|酒吧|看电影|演唱会|睡觉|上床`,
	'i',
);

export function findPeriodHint(text: string): ParseContext['periodHint'] {
	if (MORNING_HINT_PATTERN.test(text)) return 'morning';
	return EVENING_HINT_PATTERN.test(text) ? 'evening' : undefined;
}

/** Returns null for a time that does not exist. A leading zero in `hourText` marks the 24-hour clock. */
export function createClock(hour: number, minute: number, hourText = ''): ClockTime | null {
	if (minute > 59 || hour * 60 + minute > minutesInDay) return null;
	return { hour, minute, isExact: hour === 0 || hour > 12 || hourText.startsWith('0') };
}

export function toClockTime(time: LocalTime): ClockTime {
	return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)), isExact: true };
}

/** Keeps the hour as spoken, so that "quarter to one" resolves like "one". `minute` may become negative. */
export function shiftClock(clock: ClockTime, minuteCount: number): ClockTime {
	return { ...clock, minute: clock.minute + minuteCount };
}

function resolveHour(
	{ hour, minute, isExact }: ClockTime,
	period?: DayPeriod,
	hint?: ParseContext['periodHint'],
): number {
	if (hour > 12) return hour;
	switch (period) {
		case 'earlyMorning':
			return hour % 12;
		case 'morning':
			return hour;
		case 'afternoon':
			return (hour % 12) + 12;
		case 'evening':
			return hour + 12;
		case 'night':
			return hour % 12 < FIRST_NIGHT_HOUR ? (hour % 12) + 24 : hour + 12;
		default:
			if (isExact || hour === 12 || (hint === 'morning' && hour >= FIRST_MORNING_HOUR)) return hour;
			// 11:59 is the last minute of the day.
			return hint === 'evening' || (hour === 11 && minute === 59) || hour <= LAST_AFTERNOON_HOUR ? hour + 12 : hour;
	}
}

/** Returns the minutes from the start of the stated day, which exceed a day for a time after midnight. */
export function resolveMinuteOfDay(
	{ clock, period }: ScheduleParts,
	hint?: ParseContext['periodHint'],
): number | undefined {
	if (!clock) return period && PERIOD_HOURS[period].defaultHour * 60;
	return resolveHour(clock, period, hint) * 60 + clock.minute;
}

/** Returns the length of the time range that starts at `startTime`, in minutes. */
export function measureTimeRange(startTime: LocalTime, endClock: ClockTime): number | undefined {
	const cycleMin = endClock.isExact ? minutesInDay : HALF_DAY_MIN;
	return (endClock.hour * 60 + endClock.minute - toMinuteOfDay(startTime) + 2 * minutesInDay) % cycleMin || undefined;
}

export interface ResolvedDateTime {
	date: LocalDate;
	time?: LocalTime;
	/** For an hour that could be before or after noon: the reading that `time` is not. */
	alternativeTime?: LocalTime;
}

function addMinutesToDate(date: LocalDate, minuteOfDay: number): ResolvedDateTime {
	const dayCount = Math.floor(minuteOfDay / minutesInDay);
	return { date: addDays(date, dayCount), time: fromMinuteOfDay(minuteOfDay - dayCount * minutesInDay) };
}

function swapDayHalf(minuteOfDay: number): number {
	return (minuteOfDay + HALF_DAY_MIN) % minutesInDay;
}

/** A time without a date is today if it is still ahead, else tomorrow. */
export function resolveDateTime(parts: ScheduleParts, { now, today, periodHint }: ParseContext): ResolvedDateTime {
	const { clock, period } = parts;
	let minuteOfDay = resolveMinuteOfDay(parts, periodHint);
	if (minuteOfDay === undefined) return { date: parts.date ?? today };

	// Between midnight and the day start, a time of "today" is a time of the calendar date.
	const isToday =
		!parts.date || (parts.date === today && minuteOfDay < minutesInDay && !parts.selector && period !== 'night');
	const date = isToday ? now.calendarDate : (parts.date ?? today);
	const currentMinute = date === now.calendarDate ? toMinuteOfDay(now.time) : -1;

	// The default hour of the period has passed, so only the day remains.
	const isInPeriod = period && (parts.date ?? currentMinute < PERIOD_HOURS[period].endHour * 60);
	if (!clock && isInPeriod && minuteOfDay <= currentMinute) return { date };

	const isAmbiguous = clock && !clock.isExact && !period;
	// Written in the afternoon, "today at 9" is in the evening.
	if (isAmbiguous && parts.date && isToday && minuteOfDay <= Math.min(currentMinute, HALF_DAY_MIN - 1)) {
		minuteOfDay += HALF_DAY_MIN;
	}
	if (isAmbiguous && clock.isSwapped) minuteOfDay = swapDayHalf(minuteOfDay);

	const hasPassed = !parts.date && minuteOfDay <= currentMinute;
	const result = addMinutesToDate(date, minuteOfDay + (hasPassed ? minutesInDay : 0));
	return isAmbiguous ? { ...result, alternativeTime: fromMinuteOfDay(swapDayHalf(minuteOfDay)) } : result;
}
