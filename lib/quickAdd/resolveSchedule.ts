import { minutesInDay } from 'date-fns/constants';

import { ALL_DAY_DUE_TIME } from '@/config/defaults';
import { addDays } from '@/lib/dates/localDate';
import type { LocalDate, Moment } from '@/types/dates';
import type { QuickAddFields, QuickAddRule, QuickAddToken } from '@/types/quickAdd';

import type { ScheduleGroup } from './groupSchedulePhrases';
import type { Phrase, ScheduleParts, Span } from './phrase';
import { combineRule, findFirstOccurrence, isSelectorOf, limitByDuration } from './resolveRule';
import {
	addMinutesToDate,
	measureTimeRange,
	type ResolvedDateTime,
	resolveDateTime,
	resolveMinuteOfDay,
} from './resolveTime';

/** The fields that some phrases set, their chips, and the spans that leave the title. */
export interface Resolution {
	fields: Omit<QuickAddFields, 'title'>;
	tokens: QuickAddToken[];
	spans: Span[];
}

const hasTime = ({ clock, period }: ScheduleParts) => Boolean(clock ?? period);
const hasDay = ({ date, selector, repetition }: ScheduleParts) => Boolean(date ?? selector ?? repetition);

function listTexts(groups: (ScheduleGroup | undefined)[], isIncluded: (parts: ScheduleParts) => boolean = () => true) {
	const phrases = groups.flatMap(group => group?.phrases ?? []);
	return [...new Set(phrases.filter(isIncluded).map(phrase => phrase.text))];
}

function listSpans(spans: (Span | undefined)[]): Span[] {
	return spans.filter(span => span !== undefined);
}

/** Returns the time of `dayGroup`, or that of a separate group without a day: "tomorrow call Kim at 3". */
function findTime(groups: ScheduleGroup[], dayGroup: ScheduleGroup | undefined) {
	const timeGroups = groups.filter(({ role, parts }) => role === 'plan' && hasTime(parts) && !hasDay(parts));
	const candidates = dayGroup && hasTime(dayGroup.parts) ? [dayGroup, ...timeGroups] : timeGroups;
	const group = candidates.find(({ parts, phrases }) => parts.clock && phrases.length > 0) ?? candidates[0];
	const parts: ScheduleParts = {
		clock: group?.parts.clock,
		endClock: group?.parts.endClock,
		period: group?.parts.period ?? dayGroup?.parts.period,
	};
	return { group, parts, phrases: listTexts([dayGroup, group], hasTime) };
}

/** Midnight ends the stated day. A period without a time, as in "by tonight", leaves the deadline all-day. */
function resolveDeadline(parts: ScheduleParts, now: Moment): Pick<QuickAddFields, 'dueDate' | 'dueTime'> {
	if (resolveMinuteOfDay(parts) === minutesInDay)
		return { dueDate: parts.date ?? now.planningDate, dueTime: ALL_DAY_DUE_TIME };
	const { date, time } = resolveDateTime(parts.clock || parts.period === 'noon' ? parts : { date: parts.date }, now);
	return { dueDate: date, ...(time && { dueTime: time }) };
}

function createPlanResolution(plan: ResolvedDateTime, datePhrases: string[], time: ReturnType<typeof findTime>) {
	const fields: Resolution['fields'] = { plannedDate: plan.date };
	const tokens: QuickAddToken[] = [{ kind: 'date', phrases: datePhrases }];
	if (plan.time) {
		fields.plannedTime = plan.time;
		tokens.push({ kind: 'time', phrases: time.phrases });
	}
	const rangeMin = measureTimeRange(time.parts);
	if (rangeMin) {
		fields.estimateMin = rangeMin;
		tokens.push({ kind: 'estimate', phrases: time.phrases });
	}
	return { fields, tokens };
}

function findDeadlineGroup(groups: ScheduleGroup[]): ScheduleGroup | undefined {
	return groups.find(({ role, parts }) => role === 'deadline' && (parts.date ?? parts.repetition ?? !parts.selector));
}

function resolveSingleSchedule(groups: ScheduleGroup[], now: Moment): Resolution {
	const datedGroups = groups.filter(({ role, parts }) => role === 'plan' && parts.date && !parts.repetition);
	const dayGroup = datedGroups.find(({ parts }) => parts.clock) ?? datedGroups[0];
	const time = findTime(groups, dayGroup);
	const deadlineGroup = findDeadlineGroup(groups.filter(({ parts }) => !parts.repetition));
	const spans = listSpans([dayGroup, time.group, deadlineGroup]);

	// In "tomorrow by 5pm" the date belongs to the deadline.
	const isDateOfDeadline = deadlineGroup && !deadlineGroup.parts.date && !time.parts.clock;
	const hasPlan = (dayGroup ?? time.group) && !isDateOfDeadline;
	const resolution: Resolution = { fields: {}, tokens: [], spans };
	if (hasPlan) {
		const plan = resolveDateTime({ ...dayGroup?.parts, ...time.parts }, now);
		Object.assign(
			resolution,
			createPlanResolution(plan, dayGroup ? listTexts([dayGroup], hasDay) : time.phrases, time),
		);
	}
	if (deadlineGroup) {
		const defaults = isDateOfDeadline
			? { date: dayGroup?.parts.date, period: time.parts.period }
			: { date: resolution.fields.plannedDate };
		Object.assign(resolution.fields, resolveDeadline({ ...defaults, ...deadlineGroup.parts }, now));
		const deadlineGroups = isDateOfDeadline ? [dayGroup, time.group, deadlineGroup] : [deadlineGroup];
		resolution.tokens.push({ kind: 'deadline', phrases: listTexts(deadlineGroups) });
	}
	return resolution;
}

function limitRule(rule: QuickAddRule, startDate: LocalDate, until?: LocalDate, limit?: Phrase): QuickAddRule {
	if (until) return { ...rule, until };
	if (limit?.kind === 'ruleCount') return { ...rule, count: limit.count };
	return limit?.kind === 'ruleDuration' ? limitByDuration(rule, startDate, limit.duration) : rule;
}

function findRuleLimit(phrases: Phrase[], ruleGroup: ScheduleGroup): Phrase | undefined {
	// A count before the rule belongs to the title: "stretch 3 times every day".
	return phrases.find(phrase =>
		phrase.kind === 'ruleCount'
			? phrase.count > 0 && phrase.start > ruleGroup.start
			: phrase.kind === 'ruleDuration' && phrase.duration.amount > 0,
	);
}

/** Returns null when `groups` hold no complete rule. */
function resolveRecurringSchedule(groups: ScheduleGroup[], phrases: Phrase[], now: Moment): Resolution | null {
	const ruleGroup = groups.find(({ parts }) => parts.repetition);
	const repetition = ruleGroup?.parts.repetition;
	if (!ruleGroup || !repetition) return null;

	const dayGroups = [ruleGroup, ...groups.filter(group => group.role === 'plan' && !group.parts.repetition)];
	const selectorGroup = dayGroups.find(({ parts }) => isSelectorOf(repetition, parts.selector));
	const startGroup =
		groups.find(({ role }) => role === 'ruleStart') ??
		dayGroups.find(group => group !== selectorGroup && group.parts.date);
	const baseRule = combineRule(repetition, selectorGroup?.parts.selector);
	if (!baseRule) return null;

	const timedGroup = [ruleGroup, selectorGroup, startGroup].find(
		group => group?.role !== 'deadline' && group && hasTime(group.parts),
	);
	const time = findTime(groups, timedGroup);
	const minuteOfDay = resolveMinuteOfDay(time.parts);
	const plannedTime = minuteOfDay === undefined ? undefined : addMinutesToDate(now.planningDate, minuteOfDay).time;
	const hasPassedToday = time.parts.clock && resolveDateTime(time.parts, now).date > now.planningDate;
	const startDate = findFirstOccurrence(
		baseRule,
		startGroup?.parts.date ?? addDays(now.planningDate, hasPassedToday ? 1 : 0),
	);
	if (!startDate) return null;

	const endGroup = groups.find(({ role, parts }) => role === 'ruleEnd' && parts.date && parts.date >= startDate);
	const limit = endGroup ? undefined : findRuleLimit(phrases, ruleGroup);
	const rulePhrases = [...listTexts([ruleGroup, selectorGroup, endGroup], hasDay), ...(limit ? [limit.text] : [])];
	const plan = createPlanResolution(
		{ date: startDate, time: plannedTime },
		startGroup ? listTexts([startGroup], hasDay) : rulePhrases,
		time,
	);
	const resolution: Resolution = {
		fields: {
			...plan.fields,
			rule: limitRule(baseRule, startDate, endGroup?.parts.date, limit),
		},
		tokens: [...plan.tokens, { kind: 'rule', phrases: rulePhrases }],
		spans: listSpans([ruleGroup, selectorGroup, startGroup, time.group, endGroup, limit]),
	};

	const deadlineGroup = findDeadlineGroup(groups);
	if (deadlineGroup) {
		// The deadline is that of the first occurrence; later ones keep the same offset.
		const { date = startDate, selector } = deadlineGroup === ruleGroup ? {} : deadlineGroup.parts;
		const dueDate = date < startDate && selector ? findFirstOccurrence(selector, startDate) : date;
		Object.assign(resolution.fields, resolveDeadline({ ...deadlineGroup.parts, date: dueDate ?? date }, now));
		resolution.tokens.push({ kind: 'deadline', phrases: listTexts([deadlineGroup]) });
		resolution.spans.push(deadlineGroup);
	}
	return resolution;
}

export function resolveSchedule(groups: ScheduleGroup[], phrases: Phrase[], now: Moment): Resolution {
	return resolveRecurringSchedule(groups, phrases, now) ?? resolveSingleSchedule(groups, now);
}
