import { minutesInDay } from 'date-fns/constants';

import { ALL_DAY_DUE_TIME } from '@/config/defaults';
import type { QuickAddTokenKind } from '@/types/quickAdd';

import { hasDay, hasTime } from './mergeParts';
import type { ParseContext, ResolvedToken, ScheduleGroup, ScheduleParts, SchedulePhrase } from './phrase';
import {
	measureTimeRange,
	type ResolvedDateTime,
	resolveDateTime,
	resolveMinuteOfDay,
	toClockTime,
} from './resolveTime';

type TokenSource = Pick<ResolvedToken, 'phrases' | 'spans'>;

/** The tokens of a schedule, and the groups that they account for. */
export interface ScheduleResolution {
	tokens: ResolvedToken[];
	groups: (ScheduleGroup | undefined)[];
}

function isTimePhrase(phrase: SchedulePhrase, group: ScheduleGroup): boolean {
	const isTime = hasTime(phrase) || Boolean(phrase.offset?.duration.minute);
	const isDayNumber = phrase.bareNumber !== undefined && (!group.parts.clock || Boolean(group.parts.endDate));
	return isTime && !isDayNumber && !hasDay(phrase) && !phrase.repetition;
}

/**
 * Returns the words of `groups` that state their day, their time or both. Each phrase takes the link before it, and
 * the first and last take the markers.
 */
export function getTokenSource(groups: (ScheduleGroup | undefined)[], part?: 'day' | 'time'): TokenSource {
	const source: TokenSource = { phrases: [], spans: [] };
	for (const group of new Set(groups)) {
		group?.phrases.forEach((phrase, index, phrases) => {
			if (part && isTimePhrase(phrase, group) !== (part === 'time')) return;
			source.phrases.push(phrase.text);
			source.spans.push({
				start: phrases[index - 1]?.end ?? group.start,
				end: index === phrases.length - 1 ? group.end : phrase.end,
			});
		});
	}
	return source;
}

/** A token without words of its own is implied by the kinds in `impliedBy`. */
export function createToken(
	kind: QuickAddTokenKind,
	fields: ResolvedToken['fields'],
	source: TokenSource,
	impliedBy?: QuickAddTokenKind[],
): ResolvedToken {
	return { kind, fields, ...source, ...(impliedBy && source.phrases.length === 0 && { impliedBy }) };
}

/** The time of a plan, from the groups that state it. */
export interface PlanTime {
	parts: ScheduleParts;
	groups: ScheduleGroup[];
	isDefault: boolean;
}

/** Collects the time from `dayGroups` and from groups without a day: "tomorrow evening call Kim at 7". */
export function findPlanTime(
	groups: ScheduleGroup[],
	dayGroups: (ScheduleGroup | undefined)[],
	context: ParseContext,
): PlanTime {
	const candidates = groups.filter(
		group =>
			group.role !== 'deadline' && (dayGroups.includes(group) || !(hasDay(group.parts) || group.parts.repetition)),
	);
	const clockGroup = candidates.find(({ parts }) => parts.clock);
	const periodGroup = clockGroup?.parts.period ? clockGroup : candidates.find(({ parts }) => parts.period);
	const timeGroups = [clockGroup, periodGroup].filter(group => group !== undefined);
	const isDefault = timeGroups.length === 0 && context.defaultTime !== undefined;
	const clock = isDefault && context.defaultTime ? toClockTime(context.defaultTime) : clockGroup?.parts.clock;
	return {
		parts: { clock, endClock: clockGroup?.parts.endClock, period: periodGroup?.parts.period },
		groups: timeGroups,
		isDefault,
	};
}

/** Returns the tokens for the time of `plan` and for the estimate that a time range gives. */
export function createTimeTokens({ time, alternativeTime }: ResolvedDateTime, planTime: PlanTime): ResolvedToken[] {
	if (!time) return [];
	const source = getTokenSource(planTime.groups, 'time');
	const timeToken = createToken(
		'time',
		{ plannedTime: time },
		source,
		planTime.isDefault ? undefined : ['date', 'rule'],
	);
	const estimateMin = planTime.parts.endClock && measureTimeRange(time, planTime.parts.endClock);
	return [
		{ ...timeToken, ...(alternativeTime && { alternativeTime }) },
		...(estimateMin ? [createToken('estimate', { estimateMin }, getTokenSource([]), ['time'])] : []),
	];
}

/** Midnight ends the stated day. A period without a time, as in "by tonight", leaves the deadline all-day. */
export function createDeadlineToken(parts: ScheduleParts, source: TokenSource, context: ParseContext): ResolvedToken {
	const isMidnight = resolveMinuteOfDay(parts) === minutesInDay;
	const { date, time, alternativeTime }: ResolvedDateTime = isMidnight
		? { date: parts.date ?? context.today, time: ALL_DAY_DUE_TIME }
		: resolveDateTime(parts.clock || parts.period === 'noon' ? parts : { date: parts.date }, context);
	const token = createToken('deadline', { dueDate: date, ...(time && { dueTime: time }) }, source, ['rule']);
	return { ...token, ...(alternativeTime && { alternativeTime }) };
}
