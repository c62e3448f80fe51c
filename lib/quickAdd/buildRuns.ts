import { minutesInDay } from 'date-fns/constants';

import { WORKDAYS } from '@/config/weekdays';
import { getMonthStart } from '@/lib/dates/localMonth';
import { fromMinuteOfDay } from '@/lib/dates/localTime';
import type { LocalDate } from '@/types/dates';

import { listWeekdayRange, selectWeekdays } from './dateValues';
import { getWeekdays, hasDay, hasTime, mergeParts, pickDay, pickTime, toMonthDay } from './mergeParts';
import type { ParseContext, PhraseRun, ScheduleParts, SchedulePhrase } from './phrase';
import { resolveMinuteOfDay, toClockTime } from './resolveTime';

// A run grows in three steps: adjacent phrases merge, two runs form a range, and several runs form a list.

const ADJACENT_PATTERN = /^[\s,.()]*(?:(?:u[mh]|[呃嗯]),? ?)?(?:(?:on the|on|at|of|in|@|的|T)\s*)?$/i;
/** These join a day to its time: "Saturday from 7pm", "Jan 20 - 3pm". */
const TIME_LINK_PATTERN = /^\s*(?:,? ?from|between|for|[-–—:|·]|从)\s*$/i;
const RANGE_PATTERN = /^\s*(?:to|through|thru|until|'?till?|[-–—~]+|一?直?到|至)\s*$/i;
const AND_PATTERN = /^\s*(?:,? ?(?:and|&)(?: again| also| then)?(?: on| at)?|[和及与跟、]|以及|还有)\s*$/i;
const SEPARATOR_PATTERN = /^\s*[,/+]\s*$/;
const BETWEEN_PATTERN = /\bbetween $/i;

const HALF_DAY_MIN = minutesInDay / 2;
const MAX_VARIANT_COUNT = 7;

function joinRuns(first: PhraseRun, second: PhraseRun, parts: ScheduleParts): PhraseRun {
	return { start: first.start, end: second.end, parts, phrases: [...first.phrases, ...second.phrases] };
}

/** Joins each run to the previous one wherever `join` returns a run. `link` is the text between them. */
function reduceRuns(
	text: string,
	runs: PhraseRun[],
	join: (first: PhraseRun, second: PhraseRun, link: string) => PhraseRun | null,
): PhraseRun[] {
	return runs.reduce<PhraseRun[]>((result, run) => {
		const previousRun = result.at(-1);
		const joinedRun = previousRun && join(previousRun, run, text.slice(previousRun.end, run.start));
		return joinedRun ? [...result.slice(0, -1), joinedRun] : [...result, run];
	}, []);
}

function joinAdjacentRuns(first: PhraseRun, second: PhraseRun, link: string, today: LocalDate): PhraseRun | null {
	const { bareNumber } = second.parts;
	const isTimeLink = hasTime(second.parts) && (bareNumber === undefined || /from|between|从/i.test(link));
	if (!ADJACENT_PATTERN.test(link) && !(isTimeLink && TIME_LINK_PATTERN.test(link))) return null;
	// A weekday before a daily rule is its exception or its start: 除了周日每天.
	if (second.parts.repetition?.freq === 'daily' && (getWeekdays(first.parts)?.length ?? 5) < 3) return null;
	// A number before a day is an hour only with a part of the day: "8 this evening", but "buy 8 tomorrow".
	const isLeadingNumber = first.parts.bareNumber !== undefined && !first.parts.repetition && first.start > 0;
	if (isLeadingNumber && !second.parts.period) return null;
	// In "Friday 29" the number is a day, and in "Friday 9" an hour.
	const isDayNumber = getWeekdays(first.parts) && !first.parts.repetition && (bareNumber ?? 0) > 12;
	const parts = mergeParts(first.parts, (isDayNumber && toMonthDay(second.parts, today)) || second.parts);
	return parts && joinRuns(first, second, parts);
}

function isMonthDay({ selector, clock }: ScheduleParts): boolean {
	return Boolean(selector?.byMonthDay) && !clock;
}

/** A day without a month or week takes that of its neighbor: "Jan 20 to 22", "1 and 15 March", 下周一和周三. */
function alignDays(first: ScheduleParts, second: ScheduleParts, today: LocalDate): [ScheduleParts, ScheduleParts] {
	const start = (second.selector?.byMonthDay && !hasDay(first) && toMonthDay(first, today)) || first;
	const end = (isMonthDay(start) && toMonthDay(second, today)) || second;
	const inMonthOf = (day: ScheduleParts, { date = today, selector }: ScheduleParts): ScheduleParts => ({
		...day,
		date: day.findDate?.(getMonthStart(date)),
		selector: selector?.byMonth ? { ...selector, byMonthDay: day.selector?.byMonthDay } : day.selector,
	});
	const lacksMonth = ({ findDate, selector }: ScheduleParts) => findDate && selector?.freq === 'monthly';
	if (lacksMonth(start) && !lacksMonth(end) && end.selector?.byMonthDay) return [inMonthOf(start, end), end];
	if (lacksMonth(end) && start.selector?.byMonth) return [start, inMonthOf(end, start)];
	return [start, start.date && !start.findDate && end.findDate ? { ...end, date: end.findDate(start.date) } : end];
}

function createDateRange(start: ScheduleParts, end: ScheduleParts): ScheduleParts | null {
	const endDate = start.date && (end.findDate?.(start.date) ?? end.date);
	if (!start.date || !endDate || endDate <= start.date) return null;
	const shared = { ...pickTime(hasTime(start) ? start : end), repetition: start.repetition ?? end.repetition };
	const [[firstWeekday] = [], [lastWeekday] = []] = [getWeekdays(start), getWeekdays(end)];
	if (!firstWeekday || !lastWeekday) return shared.repetition ? null : { ...start, ...shared, endDate };
	return {
		...start,
		...shared,
		endDate,
		selector: selectWeekdays(endDate, listWeekdayRange(firstWeekday, lastWeekday)).selector,
	};
}

/** In "11-1pm" the start is the reading that comes last before the end. */
function createTimeRange(start: ScheduleParts, end: ScheduleParts): ScheduleParts | null {
	if (!start.clock || !end.clock || (hasDay(start) && hasDay(end))) return null;
	const endMinute = end.clock.isExact || end.period ? resolveMinuteOfDay(end) : undefined;
	const parts = mergeParts(start, { ...end, clock: undefined, period: undefined });
	if (!parts || endMinute === undefined) return parts && { ...parts, endClock: end.clock };

	const toClock = (minute: number) => toClockTime(fromMinuteOfDay((minute + minutesInDay) % minutesInDay));
	if (start.clock.isExact || start.period) return { ...parts, endClock: toClock(endMinute) };
	const lengthMin = (endMinute - (start.clock.hour * 60 + start.clock.minute) + minutesInDay) % HALF_DAY_MIN;
	return { ...parts, clock: toClock(endMinute - (lengthMin || HALF_DAY_MIN)), endClock: toClock(endMinute) };
}

function joinRange(first: PhraseRun, second: PhraseRun, hasRule: boolean, today: LocalDate): PhraseRun | null {
	const endsRule = hasRule && getWeekdays(first.parts) && hasDay(second.parts) && !getWeekdays(second.parts);
	if (endsRule || first.parts.endDate || first.parts.endClock) return null;
	const [start, end] = alignDays(first.parts, second.parts, today);
	const parts = hasDay(start) && hasDay(end) ? createDateRange(start, end) : createTimeRange(start, end);
	return parts && joinRuns(first, second, { ...parts, bareNumber: undefined });
}

/** Each item of a list takes the parts that it lacks from the others: "every day at 8am and 8pm". */
function completeVariants(items: ScheduleParts[]): ScheduleParts[] {
	const repetition = items.find(item => item.repetition)?.repetition;
	return items.map((item, index) => {
		const neighbors = [item, ...items.slice(0, index).reverse(), ...items.slice(index + 1)];
		const timeSource = neighbors.find(hasTime) ?? item;
		const period = timeSource.period ?? (timeSource.clock?.isExact ? undefined : items[index - 1]?.period);
		const day = pickDay(neighbors.find(hasDay) ?? item);
		return { ...item, ...day, ...pickTime(timeSource), period, repetition: item.repetition ?? repetition };
	});
}

function joinListItem(list: PhraseRun, item: PhraseRun, today: LocalDate): PhraseRun | null {
	const items = list.variants ?? [list.parts];
	const [previous, next] = alignDays(items.at(-1) ?? list.parts, item.parts, today);
	const isSameKind = (hasDay(previous) && hasDay(next)) || (hasTime(previous) && hasTime(next));
	if (!isSameKind || items.length === MAX_VARIANT_COUNT) return null;
	return { ...joinRuns(list, item, list.parts), variants: [...items.slice(0, -1), previous, next] };
}

/** Weekdays at one time are a single rule when they repeat, or are written like a timetable: "Mon Wed Fri 7am". */
function completeList(run: PhraseRun, text: string, hasRule: boolean, today: LocalDate): PhraseRun {
	if (!run.variants) return run;
	const variants = completeVariants(run.variants);
	const [first = run.parts] = variants;
	const timeKeys = new Set(variants.map(variant => JSON.stringify(pickTime(variant))));
	const weekdays = variants.flatMap(variant => getWeekdays(variant) ?? []);
	const isTersePair =
		hasTime(first) && /^[a-z]/i.test(run.phrases[0]?.text ?? '') && !/\band\b|&/i.test(text.slice(run.start, run.end));
	const isTimetable = variants.every(({ findDate }) => findDate) && (weekdays.length > 2 || isTersePair);
	if (timeKeys.size > 1 || !variants.every(getWeekdays) || !(hasRule || isTimetable))
		return { ...run, parts: first, variants };
	const repetition = first.repetition ?? (hasRule ? undefined : { interval: 1 });
	return { ...run, variants: undefined, parts: { ...first, ...pickDay(selectWeekdays(today, weekdays)), repetition } };
}

/** "Monday to Friday" is a rule beside "every" or with a time, and otherwise the coming range of dates. */
function completeWeekdayRange(run: PhraseRun, hasRule: boolean, today: LocalDate): PhraseRun {
	const { parts } = run;
	const weekdays = getWeekdays(parts);
	if (!parts.endDate || !weekdays) return run;
	const isRoutine = hasTime(parts) && parts.findDate && weekdays.length >= WORKDAYS.length;
	if (!hasRule && !isRoutine) return run;
	const repetition = parts.repetition ?? (hasRule ? undefined : { interval: 1 });
	return { ...run, parts: { ...parts, ...pickDay(selectWeekdays(today, weekdays)), repetition } };
}

/** Joins `phrases` into runs by the words between them. `text` has every phrase masked. */
export function buildRuns(text: string, phrases: SchedulePhrase[], { today }: ParseContext): PhraseRun[] {
	const hasRule = phrases.some(phrase => phrase.repetition);
	const singleRuns = phrases.map(phrase => ({
		start: phrase.start,
		end: phrase.end,
		parts: phrase,
		phrases: [phrase],
	}));
	const mergedRuns = reduceRuns(text, singleRuns, (first, second, link) =>
		joinAdjacentRuns(first, second, link, today),
	);
	const ranges = reduceRuns(text, mergedRuns, (first, second, link) => {
		const isBetween = AND_PATTERN.test(link) && BETWEEN_PATTERN.test(text.slice(0, first.phrases.at(-1)?.start));
		return RANGE_PATTERN.test(link) || isBetween ? joinRange(first, second, hasRule, today) : null;
	}).map(run => completeWeekdayRange(run, hasRule, today));
	return reduceRuns(text, ranges, (list, item, link) => {
		const isAlike = (test: (parts: ScheduleParts) => unknown) =>
			test(list.variants?.at(-1) ?? list.parts) && test(item.parts);
		// A comma lists only like items, as "tomorrow, Monday" may be one day misnamed. Weekdays and 早晚 need no mark.
		const isListed =
			AND_PATTERN.test(link) ||
			(SEPARATOR_PATTERN.test(link) && [getWeekdays, isMonthDay, hasTime].some(isAlike)) ||
			(link.trim() === '' && isAlike(getWeekdays)) ||
			(link === '' && isAlike(({ period }) => period));
		return isListed ? joinListItem(list, item, today) : null;
	}).map(run => completeList(run, text, hasRule, today));
}
