import { hasDay, pickTime } from './mergeParts';
import type { ParseContext, Phrase, ResolvedToken, ScheduleGroup } from './phrase';
import { resolveRule } from './resolveRule';
import { resolveDateTime } from './resolveTime';
import {
	createDeadlineToken,
	createTimeTokens,
	createToken,
	findPlanTime,
	getTokenSource,
	type ScheduleResolution,
} from './scheduleTokens';

function resolveSingleSchedule(groups: ScheduleGroup[], text: string, context: ParseContext): ScheduleResolution {
	const dayGroup = groups.find(({ role, parts }) => role === 'plan' && parts.date);
	const deadlineGroup = groups.find(({ role, parts }) => role === 'deadline' && (parts.date ?? !hasDay(parts)));
	const planTime = findPlanTime(groups, [dayGroup], context);
	const usedGroups = [dayGroup, deadlineGroup, ...planTime.groups];
	const date = dayGroup?.parts.date ?? context.defaultDate;

	// In "tomorrow by 5pm" the date belongs to the deadline.
	if (deadlineGroup && !deadlineGroup.parts.date && (!planTime.parts.clock || planTime.isDefault)) {
		const parts = {
			...dayGroup?.parts,
			...pickTime(deadlineGroup.parts),
			date,
			period: deadlineGroup.parts.period ?? planTime.parts.period,
		};
		return { tokens: [createDeadlineToken(parts, getTokenSource(usedGroups), context)], groups: usedGroups };
	}
	// In "due Friday, hand in at 5pm" a time without a day of its own has no date to go with.
	if (deadlineGroup?.parts.date && !date && planTime.groups.some(group => group.start > deadlineGroup.start)) {
		return { tokens: [], groups: [] };
	}

	const tokens: ResolvedToken[] = [];
	const plan =
		date || planTime.groups.length > 0
			? resolveDateTime({ ...dayGroup?.parts, ...planTime.parts, date }, context)
			: null;
	if (plan) {
		const notes = dayGroup?.parts.endDate && text.slice(dayGroup.start, dayGroup.end).trim();
		const fields = { plannedDate: plan.date, ...(notes && { notes }) };
		tokens.push(createToken('date', fields, getTokenSource([dayGroup], 'day'), date ? undefined : ['time']));
		tokens.push(...createTimeTokens(plan, planTime));
	}
	if (deadlineGroup) {
		const { parts } = deadlineGroup;
		const dueDate = parts.endDate ?? parts.date ?? plan?.date;
		tokens.push(createDeadlineToken({ ...parts, date: dueDate }, getTokenSource([deadlineGroup]), context));
	}
	return { tokens, groups: usedGroups };
}

/** Returns the tokens for `groups`, or null when one card cannot hold them all. `text` is the text as typed. */
export function resolveSchedule(
	groups: ScheduleGroup[],
	phrases: Phrase[],
	text: string,
	context: ParseContext,
): ResolvedToken[] | null {
	const planTimeCount = groups.filter(({ role, parts }) => role !== 'deadline' && parts.clock).length;
	if (planTimeCount > 1 || groups.some(({ parts }) => parts.offset)) return null;
	const ruleGroup = groups.find(({ role, parts }) => parts.repetition && role !== 'ruleException');
	const resolution = ruleGroup
		? resolveRule(ruleGroup, groups, phrases, context)
		: resolveSingleSchedule(groups, text, context);
	return resolution && groups.every(group => resolution.groups.includes(group)) ? resolution.tokens : null;
}
