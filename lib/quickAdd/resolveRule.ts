import { DEFAULT_LEAD_DAYS } from '@/config/defaults';
import { ISO_WEEKDAYS } from '@/config/weekdays';
import { addDays } from '@/lib/dates/localDate';
import { findNextOccurrence } from '@/lib/recurrence/occurrenceDates';
import type { LocalDate } from '@/types/dates';
import type { QuickAddRule } from '@/types/quickAdd';
import type { Frequency } from '@/types/recurrence';

import { addDuration, type UnitSize } from './durations';
import { getWeekdays, hasDay, pickTime } from './mergeParts';
import type { DurationUnit, ParseContext, Phrase, Repetition, ScheduleGroup, ScheduleParts } from './phrase';
import { resolveDateTime } from './resolveTime';
import {
	createDeadlineToken,
	createTimeTokens,
	createToken,
	findPlanTime,
	getTokenSource,
	type ScheduleResolution,
} from './scheduleTokens';

const FREQUENCY_BY_UNIT: Partial<Record<DurationUnit, Frequency>> = {
	day: 'daily',
	week: 'weekly',
	month: 'monthly',
	year: 'yearly',
};

/** Returns null when no rule repeats every `amount` of the unit: 0 days, 4 hours, 3 workdays. */
export function createRepetition(amount: number, { unit, size, weekdays }: UnitSize, isCompletionBased = false) {
	const freq = FREQUENCY_BY_UNIT[unit];
	const interval = amount * size;
	return freq && !weekdays && interval > 0 && Number.isInteger(interval) ? { freq, interval, isCompletionBased } : null;
}

/** Returns whether `selector` picks days within the periods of `repetition`, as "Friday" does for "every week". */
function isSelectorOf({ freq, interval }: Repetition, selector: QuickAddRule | undefined): boolean {
	if (!selector) return false;
	if (freq === undefined || freq === selector.freq) return true;
	if (freq === 'yearly') return selector.freq === 'lunarYearly';
	// "Every day, Monday to Friday" narrows a daily rule.
	return freq === 'daily' && interval === 1 && (selector.byWeekday?.length ?? 0) > 1;
}

/** Returns null for a bare "every" without a selector. */
function combineRule(repetition: Repetition, selector: QuickAddRule | undefined): QuickAddRule | null {
	const base = selector ?? (repetition.freq && { freq: repetition.freq });
	if (!base) return null;
	return {
		...base,
		...(repetition.interval > 1 && { interval: repetition.interval }),
		...(repetition.isCompletionBased && { isCompletionBased: true }),
	};
}

/** Returns null when `rule` is not a set of weekdays, or no weekday remains. */
function excludeWeekdays(rule: QuickAddRule, exception: ScheduleGroup): QuickAddRule | null {
	const excludedWeekdays = (exception.variants ?? [exception.parts]).flatMap(parts => getWeekdays(parts) ?? []);
	const weekdays = rule.freq === 'daily' && !rule.interval ? ISO_WEEKDAYS : getWeekdays({ selector: rule });
	const byWeekday = weekdays?.filter(weekday => !excludedWeekdays.includes(weekday));
	return byWeekday?.length && !rule.usesHolidayCalendar ? { ...rule, freq: 'weekly', byWeekday } : null;
}

/** The interval counts from the first occurrence, so it has no part in finding it, except for a calendar quarter. */
function findFirstOccurrence(rule: QuickAddRule, startDate: LocalDate, day: ScheduleParts = {}): LocalDate | undefined {
	if (day.selector?.interval) return day.findDate?.(startDate);
	return findNextOccurrence({ ...rule, interval: 1, isCompletionBased: false, startDate }, startDate) ?? undefined;
}

/** A count before the rule belongs to the title: "stretch 3 times every day". */
function findRuleLimit(phrases: Phrase[], ruleGroup: ScheduleGroup): Phrase | undefined {
	return phrases.find(phrase =>
		phrase.kind === 'ruleCount' ? phrase.count > 0 && phrase.start > ruleGroup.start : phrase.kind === 'ruleDuration',
	);
}

/** "For 6 weeks" is a count when each week has one occurrence, and an end date otherwise. */
function limitRule(rule: QuickAddRule, startDate: LocalDate, limit: Phrase | undefined): QuickAddRule {
	if (limit?.kind === 'ruleCount') return { ...rule, count: limit.count };
	if (limit?.kind !== 'ruleDuration') return rule;
	const { duration } = limit;
	const count = {
		daily: duration.day,
		weekly: duration.week,
		monthly: duration.month,
		yearly: duration.year,
		lunarYearly: duration.year,
	}[rule.freq];
	const isOnePerUnit = Object.keys(duration).length === 1 && !rule.interval && (rule.byWeekday?.length ?? 1) === 1;
	return count && isOnePerUnit ? { ...rule, count } : { ...rule, until: addDays(addDuration(startDate, duration), -1) };
}

/** A range or a whole week bounds a rule at both ends: "every day next week". */
function findPeriodEnd(group: ScheduleGroup | undefined): LocalDate | undefined {
	const { endDate, scope, date } = group?.parts ?? {};
	const isWholeScope = scope && group?.role === 'plan' && date === scope.startDate;
	return isWholeScope ? addDays(addDuration(scope.startDate, { [scope.unit]: 1 }), -1) : endDate;
}

/** The deadline is that of the first occurrence; later ones keep the same offset. */
function getRuleDeadline({ parts }: ScheduleGroup, startDate: LocalDate, statesRuleDay: boolean): ScheduleParts {
	const date = statesRuleDay ? startDate : (parts.findDate?.(startDate) ?? parts.date ?? startDate);
	return { ...pickTime(parts), date, selector: parts.selector ?? { freq: 'daily' } };
}

/** Resolves a schedule that repeats as `ruleGroup` states. Returns null when the groups make no complete rule. */
export function resolveRule(
	ruleGroup: ScheduleGroup,
	groups: ScheduleGroup[],
	phrases: Phrase[],
	context: ParseContext,
): ScheduleResolution | null {
	const { repetition = { interval: 1 } } = ruleGroup.parts;
	const findGroup = (role: ScheduleGroup['role']) => groups.find(group => group.role === role && group !== ruleGroup);
	const dayGroups = groups.filter(({ role, parts }) => (role === 'plan' || role === 'deadline') && hasDay(parts));
	const selectorGroup = hasDay(ruleGroup.parts)
		? ruleGroup
		: dayGroups.find(({ parts }) => !parts.endDate && isSelectorOf(repetition, parts.selector));
	if (selectorGroup && !isSelectorOf(repetition, selectorGroup.parts.selector)) return null;

	const exceptionGroup = findGroup('ruleException');
	const baseRule = combineRule(repetition, selectorGroup?.parts.selector);
	const rule = baseRule && exceptionGroup ? excludeWeekdays(baseRule, exceptionGroup) : baseRule;
	if (!rule) return null;

	const startGroup =
		findGroup('ruleStart') ??
		dayGroups.find(group => group !== selectorGroup && group.role === 'plan' && !group.parts.repetition);
	const planTime = findPlanTime(
		groups,
		[ruleGroup, selectorGroup, startGroup, exceptionGroup, findGroup('ruleEnd')],
		context,
	);
	const nextTime = resolveDateTime(planTime.parts, context);
	const plan = planTime.parts.clock
		? nextTime
		: resolveDateTime({ ...planTime.parts, date: addDays(context.today, 2) }, context);
	const earliestDate = planTime.parts.clock ? nextTime.date : context.today;
	const startDate = findFirstOccurrence(
		rule,
		startGroup?.parts.date ?? context.defaultDate ?? earliestDate,
		selectorGroup?.parts,
	);
	if (!startDate) return null;

	const endGroup = findGroup('ruleEnd');
	const until = endGroup?.parts.findDate?.(startDate) ?? endGroup?.parts.date ?? findPeriodEnd(startGroup);
	const limit = until ? undefined : findRuleLimit(phrases, ruleGroup);
	const limitedRule = until ? { ...rule, until } : limitRule(rule, startDate, limit);
	if (limitedRule.until && limitedRule.until < startDate) return null;

	const deadlineGroup = groups.find(({ role }) => role === 'deadline');
	const isDueOnRuleDay = deadlineGroup === ruleGroup || deadlineGroup === selectorGroup;
	const hasLeadDays = deadlineGroup && isDueOnRuleDay && rule.freq !== 'daily' && rule.freq !== 'weekly';
	const ruleSource = getTokenSource([ruleGroup, selectorGroup, exceptionGroup, endGroup], 'day');
	if (limit) {
		ruleSource.phrases.push(limit.text);
		ruleSource.spans.push(limit);
	}

	const tokens = [
		createToken('date', { plannedDate: startDate }, getTokenSource([startGroup], 'day'), ['rule', 'time']),
		...createTimeTokens(plan, planTime),
		createToken('rule', { rule: { ...limitedRule, ...(hasLeadDays && { leadDays: DEFAULT_LEAD_DAYS }) } }, ruleSource),
	];
	if (deadlineGroup) {
		const source = getTokenSource([deadlineGroup], isDueOnRuleDay ? 'time' : undefined);
		tokens.push(createDeadlineToken(getRuleDeadline(deadlineGroup, startDate, isDueOnRuleDay), source, context));
	}
	return {
		tokens,
		groups: [ruleGroup, selectorGroup, exceptionGroup, startGroup, endGroup, deadlineGroup, ...planTime.groups],
	};
}
