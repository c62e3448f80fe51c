import { addDays, countDaysBetween } from '@/lib/dates/localDate';
import { addMonths } from '@/lib/dates/localMonth';
import { parseQuickAddText } from '@/lib/quickAdd/parseQuickAddText';
import type { LocalDate, LocalTime, Moment } from '@/types/dates';
import type { DateOrder } from '@/types/import';
import type { QuickAddRule } from '@/types/quickAdd';

import { findMonthNumber, parseDateCell } from '../csv/parseDateCell';

export interface TodoistDate {
	date: LocalDate;
	time: LocalTime | null;
	rule: QuickAddRule | null;
	/** Set when the text leaves `date` open and the importer chose it. */
	assumption: 'assumedPastDate' | 'assumedStartDate' | null;
}

/** A date without a year that passed within this many days is overdue, not almost a year away. */
const MAX_OVERDUE_DAYS = 90;
/** Words of other languages can look like English ones: `mar` is Tuesday in Spanish. */
const READABLE_LANGUAGE_PATTERN = /^(en|zh|$)/i;
const RECURRENCE_PATTERN = /^(every|ev\b|each\b|after\b|每)/i;
/** Quick add reads no dates in the past. */
const PAST_DATE_PATTERN = /^(?:yesterday|昨天|(\d{1,3}) days? ago)$/i;
const NUMERIC_DATE_PATTERN = /\d[/.]\d/;

/** Rewrites Todoist's own shorthand in the words that quick add reads. */
function expandShorthand(text: string): string {
	return text
		.replace(/^ev\b/i, 'every')
		.replace(/^after (?=\d+ (day|week|month|year))/i, 'every! ')
		.replace(/^every!? \d\d?$/i, '$&th')
		.replace(/ ?@ ?/g, ' at ')
		.replace(/\bending\b/i, 'until');
}

function isMonthDayWithoutYear(text: string): boolean {
	const words = text.toLowerCase().match(/[a-z]+/g) ?? [];
	const hasMonth = words.some(word => findMonthNumber(word) > 0) || /\d ?月 ?\d|\d\/\d/.test(text);
	return hasMonth && !/\d{4}|year|next|年/i.test(text);
}

/** The export omits the next date of a recurrence, so "every year" and "every 2 weeks" do not say when they fall. */
function isStartOpen(text: string, rule: QuickAddRule): boolean {
	if (/start|from|begin|起|开始/i.test(text)) return false;
	const hasSelector = Boolean(rule.byWeekday?.length || rule.byMonthDay || rule.lunarDay);
	return (rule.interval ?? 1) > 1 || (rule.freq !== 'daily' && !hasSelector);
}

function parseFreeText(text: string, now: Moment, isDayFirst: boolean): TodoistDate | null {
	const result = parseQuickAddText(expandShorthand(text), new Date(now.instant), { isDayFirst });
	const { plannedDate: date, plannedTime: time = null, rule = null } = result;
	// Any word that is left over, or that sets another field, may change what the date means.
	const isFullyRead =
		result.title === '' && !result.notes && result.tokens.every(({ kind }) => ['date', 'time', 'rule'].includes(kind));
	if (!isFullyRead || date === undefined || (rule === null && RECURRENCE_PATTERN.test(text))) return null;

	if (rule) return { date, time, rule, assumption: isStartOpen(text, rule) ? 'assumedStartDate' : null };

	const previousDate = addMonths(date, -12);
	const overdueDays = countDaysBetween(previousDate, now.planningDate);
	if (isMonthDayWithoutYear(text) && overdueDays > 0 && overdueDays <= MAX_OVERDUE_DAYS) {
		return { date: previousDate, time, rule, assumption: 'assumedPastDate' };
	}
	return { date, time, rule, assumption: null };
}

function parseTodoistDate(text: string, language: string, order: DateOrder | null, now: Moment): TodoistDate | null {
	const cell = parseDateCell(text.toLowerCase(), order);
	if (cell) return { date: cell.date, time: cell.time, rule: null, assumption: null };
	const [pastText, dayCount = 1] = PAST_DATE_PATTERN.exec(text) ?? [];
	if (pastText) return { date: addDays(now.planningDate, -Number(dayCount)), time: null, rule: null, assumption: null };
	if (!READABLE_LANGUAGE_PATTERN.test(language)) return null;

	const result = parseFreeText(text, now, order === 'dayFirst');
	const isOrderUnknown = order === null && NUMERIC_DATE_PATTERN.test(text);
	if (!isOrderUnknown) return result;
	return JSON.stringify(result) === JSON.stringify(parseFreeText(text, now, true)) ? result : null;
}

export type TodoistDateReader = (text: string, language: string) => TodoistDate | null;

/** Returns a function that reads a free-text date, or returns null. Files repeat a few texts, so it caches them. */
export function createTodoistDateReader(order: DateOrder | null, now: Moment): TodoistDateReader {
	const datesByKey = new Map<string, TodoistDate | null>();
	return (text, language) => {
		const key = `${language}\n${text}`;
		if (!datesByKey.has(key)) datesByKey.set(key, parseTodoistDate(text, language, order, now));
		return datesByKey.get(key) ?? null;
	};
}

/** Returns whether `text`, which could not be read, was meant as a recurrence. */
export function isRecurrenceText(text: string): boolean {
	return RECURRENCE_PATTERN.test(text);
}
