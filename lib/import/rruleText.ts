import * as v from 'valibot';

import { MAX_LEAD_DAYS } from '@/config/limits';
import { WORKDAYS } from '@/config/weekdays';
import { isValidLocalDate, toLocalDate } from '@/lib/dates/localDate';
import { fillPatternDefaults, isWorkweekPattern } from '@/lib/recurrence/fillPatternDefaults';
import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern, RecurrenceRule } from '@/types/recurrence';

import { formatBasicDate, joinRruleParts, WEEKDAY_CODES } from './rruleParts';

// RRULE values (RFC 5545) with Chinese lunar dates (RFC 7529), TickTick's extensions and this app's X- parts.

export interface ImportedRecurrence {
	pattern: Omit<RecurrencePattern, 'startDate'>;
	/** The source's wording, for the notes if the pattern turns out to have no dates. */
	text: string;
	/** Defaults to the task's date. */
	startDate?: LocalDate;
	/** Present only in a CSV that this app exported. */
	ruleId?: string;
	deletedDates?: LocalDate[];
}

const MAX_INTERVAL = 999;
const MAX_COUNT = 999;
const MAX_LUNAR_DAY = 30;
const FREQUENCY_BY_CODE = { DAILY: 'daily', WEEKLY: 'weekly', MONTHLY: 'monthly', YEARLY: 'yearly' } as const;

/** Reads `20270113` or `20270113T045959Z`. Returns an invalid date for other text. */
function parseBasicDate(text: string): LocalDate {
	const isoText = text.replace(/^(\d{4})(\d\d)(\d\d)/, '$1-$2-$3').replace(/T(\d\d)(\d\d)(\d\d)/, 'T$1:$2:$3');
	return isoText.endsWith('Z') ? toLocalDate(new Date(isoText)) : isoText.replace(/T[\d:]+$/, '');
}

const integer = v.pipe(v.string(), v.regex(/^[+-]?\d{1,6}$/), v.transform(Number));
const date = v.pipe(v.string(), v.transform(parseBasicDate), v.check(isValidLocalDate));
const list = v.pipe(
	v.string(),
	v.transform(text => text.split(',')),
);
const weekday = v.pipe(
	v.string(),
	v.regex(new RegExp(`^(\\+?[1-5]|-1)?(${WEEKDAY_CODES.join('|')})$`)),
	v.transform(text => ({ weekday: WEEKDAY_CODES.indexOf(text.slice(-2)) + 1, position: Number(text.slice(0, -2)) })),
);

function createPositionSchema(maximum: number) {
	return v.pipe(
		integer,
		v.check(position => position === -1 || (position >= 1 && position <= maximum)),
	);
}

/** Strict, because ignoring a part such as BYHOUR would change the dates. */
const partsSchema = v.strictObject({
	FREQ: v.picklist(['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY']),
	INTERVAL: v.optional(v.pipe(integer, v.minValue(1), v.maxValue(MAX_INTERVAL)), '1'),
	BYDAY: v.optional(v.pipe(list, v.array(weekday))),
	BYMONTHDAY: v.optional(createPositionSchema(31)),
	BYSETPOS: v.optional(createPositionSchema(5)),
	BYMONTH: v.optional(v.pipe(v.string(), v.regex(/^(0?[1-9]|1[0-2])L?$/))),
	COUNT: v.optional(v.pipe(integer, v.minValue(0), v.maxValue(MAX_COUNT))),
	UNTIL: v.optional(date),
	DTSTART: v.optional(date),
	WKST: v.optional(v.picklist(WEEKDAY_CODES), 'MO'),
	RSCALE: v.optional(v.literal('CHINESE')),
	TT_SKIP: v.optional(v.pipe(list, v.array(v.picklist(['WEEKEND', 'HOLIDAY'])))),
	'X-FROM': v.optional(v.literal('COMPLETION')),
	'X-NOT-BEFORE': v.optional(date),
	'X-PAUSED-UNTIL': v.optional(date),
	'X-LEAD-DAYS': v.optional(v.pipe(integer, v.minValue(0), v.maxValue(MAX_LEAD_DAYS.yearly))),
	'X-HOLIDAYS': v.optional(v.literal('CN')),
	'X-EXCEPT': v.optional(v.pipe(list, v.array(date))),
	'X-ID': v.optional(v.pipe(v.string(), v.nonEmpty())),
});

type Parts = v.InferOutput<typeof partsSchema> & { BYDAY: v.InferOutput<typeof weekday>[] };
type Selectors = ImportedRecurrence['pattern'];

function splitParts(text: string): Record<string, string> {
	const body = text.replace(/^RRULE:/i, '').replace(/^LUNAR:/i, 'RSCALE=CHINESE;');
	const entries = body
		.split(';')
		.filter(part => part.trim() !== '')
		.map(part => {
			const [name = '', ...valueParts] = part.split('=');
			const key = name.trim().toUpperCase();
			const value = valueParts.join('=').trim();
			return [key, key === 'X-ID' ? value : value.toUpperCase().replaceAll(' ', '')] as const;
		});
	return Object.fromEntries(entries);
}

function getLunarSelectors({ FREQ, BYDAY, BYMONTH, BYMONTHDAY, BYSETPOS }: Parts): Selectors | null {
	if (FREQ !== 'YEARLY' || BYDAY.length > 0 || BYSETPOS || (BYMONTHDAY ?? 0) > MAX_LUNAR_DAY) return null;
	return {
		freq: 'lunarYearly',
		lunarMonth: BYMONTH ? Number.parseInt(BYMONTH, 10) : null,
		lunarLeap: BYMONTH?.endsWith('L'),
		// Day 30 falls on the last day of a 29-day month.
		lunarDay: BYMONTHDAY === -1 ? MAX_LUNAR_DAY : BYMONTHDAY,
	};
}

function getWeekSelectors(parts: Parts): Selectors | null {
	const { FREQ, INTERVAL, BYDAY, BYMONTH, BYMONTHDAY, BYSETPOS, WKST } = parts;
	if (BYMONTH || BYMONTHDAY || BYSETPOS || BYDAY.some(day => day.position)) return null;
	const byWeekday = BYDAY.map(day => day.weekday);
	// The app's weeks start on Monday. Another start matters only when it separates the days of a skipping rule.
	const weekStart = WEEKDAY_CODES.indexOf(WKST) + 1;
	const spansWeekStart = byWeekday.some(day => day < weekStart) && byWeekday.some(day => day >= weekStart);
	if (FREQ === 'WEEKLY' && INTERVAL > 1 && spansWeekStart) return null;
	return { freq: FREQUENCY_BY_CODE[FREQ], byWeekday };
}

function getMonthSelectors({ FREQ, INTERVAL, BYDAY, BYMONTH, BYMONTHDAY, BYSETPOS }: Parts): Selectors | null {
	if (BYMONTH && (FREQ === 'MONTHLY' || BYMONTH.endsWith('L'))) return null;
	const selectors = { freq: FREQUENCY_BY_CODE[FREQ], byMonth: BYMONTH ? Number(BYMONTH) : null };
	if (BYDAY.length === 0) return BYSETPOS ? null : { ...selectors, byMonthDay: BYMONTHDAY };
	if (BYMONTHDAY || (FREQ === 'YEARLY' && !BYMONTH)) return null;

	const byWeekday = BYDAY.map(day => day.weekday);
	const dayPosition = BYDAY.find(day => day.position)?.position;
	if (dayPosition && (BYDAY.length > 1 || BYSETPOS)) return null;
	const bySetPos = dayPosition ?? BYSETPOS;
	if (bySetPos) return { ...selectors, byWeekday, bySetPos };
	return FREQ === 'MONTHLY' && INTERVAL === 1 ? { freq: 'weekly', byWeekday } : null;
}

function getSelectors(parts: Parts): Selectors | null {
	const isEveryDay = parts.FREQ === 'DAILY' && parts.INTERVAL === 1 && parts.BYDAY.length === 0;
	if (isEveryDay && parts.TT_SKIP?.includes('WEEKEND')) return { freq: 'weekly', byWeekday: WORKDAYS };
	if (parts.RSCALE) return getLunarSelectors(parts);
	return parts.FREQ === 'DAILY' || parts.FREQ === 'WEEKLY' ? getWeekSelectors(parts) : getMonthSelectors(parts);
}

/** Returns null for text that is not an RRULE, or that selects dates which no rule of the app can. */
export function parseRruleText(text: string): ImportedRecurrence | null {
	const result = v.safeParse(partsSchema, splitParts(text));
	if (!result.success) return null;
	const parts = { ...result.output, BYDAY: result.output.BYDAY ?? [] };
	const selectors = getSelectors(parts);
	if (!selectors) return null;
	// Of the rules that skip days, the app has only Monday to Friday.
	if (parts.TT_SKIP && !isWorkweekPattern({ ...selectors, interval: parts.INTERVAL, startDate: '' })) return null;
	return {
		text,
		pattern: {
			...selectors,
			interval: parts.INTERVAL,
			effectiveDate: parts['X-NOT-BEFORE'],
			pausedUntil: parts['X-PAUSED-UNTIL'],
			leadDays: parts['X-LEAD-DAYS'],
			usesHolidayCalendar: parts['X-HOLIDAYS'] !== undefined || parts.TT_SKIP?.includes('HOLIDAY'),
			count: parts.COUNT,
			until: parts.UNTIL,
			isCompletionBased: parts['X-FROM'] !== undefined,
		},
		startDate: parts.DTSTART,
		ruleId: parts['X-ID'],
		deletedDates: parts['X-EXCEPT'],
	};
}

/** DTSTART is omitted when it equals `plannedDate`, which `parseRruleText`'s callers use in its absence. */
export function formatRruleText(
	rule: RecurrenceRule,
	plannedDate: LocalDate | null,
	deletedDates: LocalDate[],
): string {
	const pattern = fillPatternDefaults(rule);
	const isLunar = pattern.freq === 'lunarYearly';
	const lunarMonth = pattern.lunarMonth && `${pattern.lunarMonth}${pattern.lunarLeap ? 'L' : ''}`;
	return joinRruleParts({
		RSCALE: isLunar ? 'CHINESE' : null,
		FREQ: isLunar ? 'YEARLY' : pattern.freq.toUpperCase(),
		INTERVAL: pattern.interval > 1 ? pattern.interval : null,
		BYMONTH: isLunar ? lunarMonth : pattern.byMonth,
		BYMONTHDAY: isLunar ? pattern.lunarDay : pattern.byMonthDay,
		BYDAY: pattern.byWeekday.map(day => WEEKDAY_CODES[day - 1]).join(','),
		BYSETPOS: pattern.bySetPos,
		COUNT: pattern.count,
		UNTIL: pattern.until && formatBasicDate(pattern.until),
		DTSTART: pattern.startDate === plannedDate ? null : formatBasicDate(pattern.startDate),
		'X-FROM': pattern.isCompletionBased ? 'COMPLETION' : null,
		'X-NOT-BEFORE': pattern.effectiveDate && formatBasicDate(pattern.effectiveDate),
		'X-PAUSED-UNTIL': pattern.pausedUntil && formatBasicDate(pattern.pausedUntil),
		'X-LEAD-DAYS': pattern.leadDays || null,
		'X-HOLIDAYS': pattern.usesHolidayCalendar ? 'CN' : null,
		'X-EXCEPT': deletedDates.map(formatBasicDate).join(','),
		'X-ID': rule.id,
	});
}
