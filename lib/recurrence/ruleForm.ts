import { DEFAULT_LEAD_DAYS } from '@/config/defaults';
import { MAX_LEAD_DAYS } from '@/config/limits';
import { addDays, getIsoWeekday, getLaterDate } from '@/lib/dates/localDate';
import { addMonths, getDayOfMonth, getMonthNumber } from '@/lib/dates/localMonth';
import { findLunarDate } from '@/lib/lunar/lunarDate';
import type { LocalDate } from '@/types/dates';
import type { Frequency, RecurrencePattern } from '@/types/recurrence';

import { fillPatternDefaults, isWorkweek } from './fillPatternDefaults';
import { countOccurrencesBefore, findNextOccurrence, findPreviousOccurrence } from './occurrenceDates';

const DEFAULT_COUNT = 10;
const DEFAULT_UNTIL_MONTH_COUNT = 3;

const DAY_FIELD_NAMES = [
	'weekdays',
	'monthDay',
	'position',
	'positionWeekdays',
	'month',
	'lunarMonth',
	'lunarDay',
	'lunarLeap',
] as const;

export const DAY_MODES = ['date', 'weekday'] as const;
export const END_MODES = ['never', 'count', 'until'] as const;

/** The builder's state. It holds a value for every control, so that switching modes loses no choice. */
export interface RuleForm {
	freq: Frequency;
	interval: number;
	startDate: LocalDate;
	/** The date of the card itself, at which a completion-based rule starts. */
	cardDate: LocalDate;
	/** The deadline of an unplanned card. Until the user sets a start, it is the last date of the rule by then. */
	latestStartDate: LocalDate | null;
	isCompletionBased: boolean;
	dayMode: (typeof DAY_MODES)[number];
	/** The weekdays of a weekly rule. */
	weekdays: number[];
	monthDay: number;
	position: number;
	/** The weekday, or weekdays, among which `position` counts. */
	positionWeekdays: number[];
	month: number;
	lunarMonth: number;
	lunarDay: number;
	lunarLeap: boolean;
	/** Until the user chooses the days, they follow `startDate`. */
	areDaysChosen: boolean;
	usesHolidayCalendar: boolean;
	holidays: Required<RecurrencePattern>['holidays'];
	/** Null until the user chooses; see `getFormLeadDays`. */
	leadDays: number | null;
	pausedUntil: LocalDate | null;
	endMode: (typeof END_MODES)[number];
	count: number;
	until: LocalDate;
}

type DayFields = Pick<RuleForm, (typeof DAY_FIELD_NAMES)[number]>;

/** The dates of the card whose rule is being edited. */
export interface CardDates {
	plannedDate: LocalDate | null;
	dueDate: LocalDate | null;
}

function getEndMode({ count, until }: RecurrencePattern): RuleForm['endMode'] {
	if (until) return 'until';
	return count ? 'count' : 'never';
}

/** Returns the choices under which every frequency falls on `date`. */
function getDayFields(date: LocalDate): DayFields {
	const monthDay = getDayOfMonth(date);
	const lunarDate = findLunarDate(date);
	return {
		weekdays: [getIsoWeekday(date)],
		monthDay,
		position: Math.ceil(monthDay / 7),
		positionWeekdays: [getIsoWeekday(date)],
		month: getMonthNumber(date),
		lunarMonth: lunarDate?.month ?? 1,
		lunarDay: lunarDate?.day ?? 1,
		lunarLeap: lunarDate?.isLeapMonth ?? false,
	};
}

/** A change applies from today, so a rule with a count is shown as what remains of it. */
function getRemainingPattern(pattern: RecurrencePattern, today: LocalDate): Required<RecurrencePattern> {
	const rule = fillPatternDefaults(pattern);
	if (rule.count === null || rule.isCompletionBased || rule.startDate >= today) return rule;
	const nextDate = findNextOccurrence({ ...rule, pausedUntil: null }, today);
	if (nextDate === null) return rule;
	const startDate = rule.interval === 1 ? today : nextDate;
	return { ...rule, startDate, count: rule.count - countOccurrencesBefore(rule, startDate) };
}

/** A null `pattern` gives a weekly rule on the day of the card's planned date, else its due date, else today. */
export function createRuleForm(pattern: RecurrencePattern | null, card: CardDates, today: LocalDate): RuleForm {
	const cardDate = card.plannedDate ?? card.dueDate ?? today;
	// Dates before today would use up `count` without ever appearing.
	const startDate = getLaterDate(cardDate, today);
	const rule = getRemainingPattern(
		pattern ?? { freq: 'weekly', byWeekday: [getIsoWeekday(cardDate)], startDate },
		today,
	);
	const defaults = getDayFields(pattern ? (findNextOccurrence(rule, today) ?? rule.startDate) : cardDate);
	const isOnlyDue = !pattern && card.plannedDate === null && card.dueDate !== null && card.dueDate >= today;
	return {
		freq: rule.freq === 'daily' && rule.byWeekday.length > 0 ? 'weekly' : rule.freq,
		interval: rule.interval,
		startDate: rule.startDate,
		cardDate,
		latestStartDate: isOnlyDue ? card.dueDate : null,
		isCompletionBased: rule.isCompletionBased,
		dayMode: rule.bySetPos === null ? 'date' : 'weekday',
		weekdays: rule.byWeekday.length > 0 ? rule.byWeekday : defaults.weekdays,
		monthDay: rule.byMonthDay ?? defaults.monthDay,
		position: rule.bySetPos ?? defaults.position,
		positionWeekdays: rule.bySetPos === null ? defaults.positionWeekdays : rule.byWeekday,
		month: rule.byMonth ?? defaults.month,
		lunarMonth: rule.lunarMonth ?? defaults.lunarMonth,
		lunarDay: rule.lunarDay ?? defaults.lunarDay,
		lunarLeap: rule.lunarMonth === null ? defaults.lunarLeap : rule.lunarLeap,
		areDaysChosen: rule.byWeekday.length > 1 || rule.byMonthDay === -1 || rule.bySetPos === -1,
		usesHolidayCalendar: rule.usesHolidayCalendar,
		holidays: rule.holidays,
		leadDays: pattern ? rule.leadDays : null,
		pausedUntil: rule.pausedUntil !== null && rule.pausedUntil > today ? rule.pausedUntil : null,
		endMode: getEndMode(rule),
		count: rule.count ?? DEFAULT_COUNT,
		until: rule.until ?? addMonths(startDate, DEFAULT_UNTIL_MONTH_COUNT),
	};
}

/** Applies one control's `changes`, and those that follow from them. */
export function updateRuleForm(form: RuleForm, changes: Partial<RuleForm>, today: LocalDate): RuleForm {
	const areDaysChosen = form.areDaysChosen || DAY_FIELD_NAMES.some(name => name in changes);
	const nextForm = { ...form, ...changes, areDaysChosen };
	if (changes.startDate !== undefined) {
		return { ...nextForm, ...(!areDaysChosen && getDayFields(changes.startDate)), latestStartDate: null };
	}
	if (changes.isCompletionBased) return { ...nextForm, startDate: getLaterDate(form.startDate, form.cardDate, today) };
	if (form.latestStartDate === null || nextForm.isCompletionBased) return nextForm;

	const everyPeriod = buildPattern({ ...nextForm, startDate: today, interval: 1, endMode: 'never' });
	return { ...nextForm, startDate: findPreviousOccurrence(everyPeriod, form.latestStartDate) ?? today };
}

/** Returns the lead time in effect. Until the user chooses one, only a rule that starts on the deadline has it. */
export function getFormLeadDays(form: RuleForm): number {
	const defaultLeadDays = form.startDate === form.latestStartDate ? DEFAULT_LEAD_DAYS : 0;
	return form.isCompletionBased ? 0 : Math.min(form.leadDays ?? defaultLeadDays, MAX_LEAD_DAYS[form.freq]);
}

export function isUsingHolidayCalendar(form: RuleForm): boolean {
	const isWeekly = form.freq === 'weekly' && !form.isCompletionBased;
	return form.usesHolidayCalendar && isWeekly && isWorkweek([...form.weekdays].sort());
}

function getSelectors(form: RuleForm): Partial<RecurrencePattern> {
	if (form.isCompletionBased) return {};
	const daySelectors =
		form.dayMode === 'date'
			? { byMonthDay: form.monthDay }
			: { byWeekday: form.positionWeekdays, bySetPos: form.position };
	switch (form.freq) {
		case 'daily':
			return {};
		case 'weekly':
			return { byWeekday: form.weekdays };
		case 'monthly':
			return daySelectors;
		case 'yearly':
			return { ...daySelectors, byMonth: form.month };
		case 'lunarYearly':
			return { lunarMonth: form.lunarMonth, lunarDay: form.lunarDay, lunarLeap: form.lunarLeap };
	}
}

export function buildPattern(form: RuleForm): Required<RecurrencePattern> {
	return fillPatternDefaults({
		freq: form.freq,
		interval: form.interval,
		startDate: form.startDate,
		isCompletionBased: form.isCompletionBased,
		count: form.endMode === 'count' ? form.count : null,
		until: form.endMode === 'until' ? form.until : null,
		pausedUntil: form.pausedUntil,
		leadDays: getFormLeadDays(form),
		usesHolidayCalendar: isUsingHolidayCalendar(form),
		holidays: form.holidays,
		...getSelectors(form),
	});
}

/** Adds or removes `weekday`. The last remaining weekday stays. */
export function toggleWeekday(weekdays: number[], weekday: number): number[] {
	if (!weekdays.includes(weekday)) return [...weekdays, weekday];
	return weekdays.length > 1 ? weekdays.filter(other => other !== weekday) : weekdays;
}

/** Returns up to `maxCount` dates from `today` on. A completion-based pattern has its one date, even if past. */
export function listUpcomingDates(pattern: RecurrencePattern, today: LocalDate, maxCount: number): LocalDate[] {
	const dates: LocalDate[] = [];
	let date = findNextOccurrence(pattern, pattern.isCompletionBased ? pattern.startDate : today);
	while (date !== null && dates.length < maxCount) {
		dates.push(date);
		date = findNextOccurrence(pattern, addDays(date, 1));
	}
	return dates;
}
