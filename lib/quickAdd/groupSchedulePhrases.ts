import { minutesInDay } from 'date-fns/constants';

import { buildRuns } from './buildRuns';
import { maskSpans, PHRASE_MASK } from './createMatcher';
import { addDuration, hasCalendarUnit } from './durations';
import { applyMarkers } from './markers';
import { hasDay } from './mergeParts';
import type { ParseContext, ScheduleGroup, ScheduleParts, SchedulePhrase } from './phrase';
import { isDescriptive, isInMessage, isInPosition, isReportedClause, isSubordinate } from './position';
import { shiftClock } from './resolveTime';

/** Applies the offset of `parts` to its date or time. It keeps an offset that has no anchor or lands in the past. */
function applyOffset(parts: ScheduleParts, { today }: ParseContext): ScheduleParts {
	const { offset, date, clock, repetition } = parts;
	if (!offset) return parts;
	const { duration, direction } = offset;
	if (!hasCalendarUnit(duration)) {
		const minuteCount = direction * (duration.minute ?? 0);
		const isValid = clock && Math.abs(minuteCount) < minutesInDay;
		return isValid ? { ...parts, offset: undefined, clock: shiftClock(clock, minuteCount) } : parts;
	}
	const shiftedDate = date && !repetition && !duration.minute && addDuration(date, duration, direction);
	if (!shiftedDate || shiftedDate < today) return parts;
	return { ...parts, date: shiftedDate, offset: undefined, selector: undefined, findDate: undefined };
}

function isScheduleGroup(maskedText: string, group: ScheduleGroup): boolean {
	const { hasMarker, phrases, parts, start, end } = group;
	if (phrases.every(({ bareNumber }) => bareNumber !== undefined) && !parts.endClock) return false;
	if (group.role === 'plan' && isInMessage(maskedText, group)) return false;
	const hasValidPosition =
		hasMarker || phrases.length > 1 || phrases.some(phrase => isInPosition(maskedText, { ...phrase, start, end }));
	const canDescribe = !hasMarker || Boolean(parts.endDate ?? parts.endClock) || maskedText[group.end] === '的';
	return hasValidPosition && !(canDescribe && isDescriptive(maskedText, group, parts));
}

/** Returns whether `group` states a day or time that `earlierGroup` already set. */
function isDuplicatePart(group: ScheduleGroup, earlierGroup: ScheduleGroup): boolean {
	const [parts, earlierParts] = [group.parts, earlierGroup.parts];
	const hasDayOrRule = (candidate: ScheduleParts) => hasDay(candidate) || candidate.repetition;
	const isSamePart = (hasDayOrRule(parts) && hasDayOrRule(earlierParts)) || (parts.clock && earlierParts.clock);
	return group.role === earlierGroup.role && Boolean(isSamePart);
}

/** In "book a table for Feb 14 by Friday" the day after the deadline is the occasion, and not the plan. */
function isEventDate(maskedText: string, { start, parts }: ScheduleGroup, groups: ScheduleGroup[]): boolean {
	const dueDate = groups.find(({ role }) => role === 'deadline')?.parts.date;
	return Boolean(dueDate && parts.date && parts.date > dueDate) && /^for /i.test(maskedText.slice(start));
}

/** Returns the groups that schedule the task. The other phrases describe something in the title. */
export function groupSchedulePhrases(maskedText: string, phrases: SchedulePhrase[], context: ParseContext) {
	const runs = buildRuns(maskedText, phrases, context);
	const hasRule = runs.some(run => run.parts.repetition);
	const groups: ScheduleGroup[] = [];
	for (const run of runs) {
		const group = applyMarkers(maskedText, { ...run, parts: applyOffset(run.parts, context) }, hasRule);
		// In "call tomorrow to confirm Friday" the second day is the topic of the call.
		const isTopic = groups.some(earlierGroup => {
			const link = maskedText.slice(earlierGroup.end, run.start);
			return isDuplicatePart(group, earlierGroup)
				? isSubordinate(link)
				: group.role === 'plan' && isReportedClause(link);
		});
		if (!isTopic && isScheduleGroup(maskSpans(maskedText, groups, PHRASE_MASK), group)) groups.push(group);
	}
	return groups.filter(group => !isEventDate(maskedText, group, groups));
}
