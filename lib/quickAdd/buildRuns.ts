import { WORKDAYS } from '@/config/weekdays';
import type { LocalDate } from '@/types/dates';

import { selectWeekdays } from './dateValues';
import { CORRECTION } from './english/words';
import { HEDGE, HESITATION } from './fillers';
import { getWeekdays, hasDay, hasTime, mergeParts, pickDay, pickTime, toMonthDay } from './mergeParts';
import type { ParseContext, PhraseRun, ScheduleParts, SchedulePhrase } from './phrase';
import { alignDays, createRange, isMonthDay } from './ranges';

// A run grows in four steps: adjacent phrases merge, two runs form a range, a correction replaces a run, and several
// runs form a list.

const ADJACENT_PATTERN = new RegExp(
	String.raw`^[\s,.()]*(?:(?:${HESITATION}|${HEDGE}|say|那个|大概|大约|差不多),? ?)*(?:(?:on the|on|at|of|in|@|的)\s*)?$`,
	'i',
);
/** These join a day to its time: "Saturday from 7pm", "Jan 20 - 3pm". */
const TIME_LINK_PATTERN = /^\s*(?:,? ?from|about|between|for|[-–—:|·⋅•・‧]|从)\s*$/i;
const RANGE_PATTERN = /^\s*(?:to|through|thru|until|'?till?|[-–—~]+|(?:一?直?到|至)(?:次日|第二天)?)\s*$/i;
const AND_PATTERN = /^\s*(?:,? ?(?:and|&)(?: again| also| then)?(?: on| at)?|[和及与跟、]|以及|还有)\s*$/i;
const SEPARATOR_PATTERN = /^\s*[,/+]\s*$/;
const CORRECTION_PATTERN = new RegExp(`^${CORRECTION}$`, 'i');
const NEGATION_PATTERN = /(?:\bnot (?:on |at )?|不是)$/i;
const CONTRAST_PATTERN = /^(?:,? (?:but|it's) |, |,?而?是)$/i;
const BETWEEN_PATTERN = /\bbetween $/i;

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
	// A day or two beside a daily rule are its exception or its bounds: 除了周日每天.
	const isDailyRule = [first, second].some(({ parts }) => parts.repetition?.freq === 'daily');
	const hasFewWeekdays = ({ parts }: PhraseRun) => hasDay(parts) && (getWeekdays(parts)?.length ?? 1) < 3;
	if (isDailyRule && [first, second].some(hasFewWeekdays)) return null;
	// A number before a day is an hour only with a part of the day: "8 this evening", but "buy 8 tomorrow".
	const isLeadingNumber = first.parts.bareNumber !== undefined && !first.parts.repetition && first.start > 0;
	if (isLeadingNumber && !second.parts.period) return null;
	// In "Friday 29" the number is a day, and in "Friday 9" an hour.
	const isDayNumber = getWeekdays(first.parts) && !first.parts.repetition && (bareNumber ?? 0) > 12;
	const parts = mergeParts(first.parts, (isDayNumber && toMonthDay(second.parts, today)) || second.parts);
	return parts && joinRuns(first, second, parts);
}

function joinRange(first: PhraseRun, second: PhraseRun, hasRule: boolean, today: LocalDate): PhraseRun | null {
	const endsRule = hasRule && getWeekdays(first.parts) && hasDay(second.parts) && !getWeekdays(second.parts);
	if (endsRule || first.parts.endDate || first.parts.endClock) return null;
	const parts = createRange(first.parts, second.parts, today);
	return parts && joinRuns(first, second, parts);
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

function areSameKind(first: ScheduleParts, second: ScheduleParts): boolean {
	return (hasDay(first) && hasDay(second)) || (hasTime(first) && hasTime(second));
}

function joinListItem(list: PhraseRun, item: PhraseRun, today: LocalDate): PhraseRun | null {
	const items = list.variants ?? [list.parts];
	const [previous, next] = alignDays(items.at(-1) ?? list.parts, item.parts, today);
	const hasPassed = [previous, next].some(({ date }) => date !== undefined && date < today);
	if (hasPassed || !areSameKind(previous, next) || items.length === MAX_VARIANT_COUNT) return null;
	return { ...joinRuns(list, item, list.parts), variants: [...items.slice(0, -1), previous, next] };
}

/** Weekdays at one time are a single rule when they repeat, or are written like a timetable: "Mon Wed Fri 7am". */
function completeList(run: PhraseRun, text: string, hasRule: boolean, today: LocalDate): PhraseRun {
	if (!run.variants) return run;
	const variants = completeVariants(run.variants);
	const [first = run.parts] = variants;
	const timeKeys = new Set(variants.map(variant => JSON.stringify(pickTime(variant))));
	const weekdays = variants.flatMap(variant => getWeekdays(variant) ?? []);
	const isAbbreviatedPair =
		hasTime(first) && /^[a-z]/i.test(run.phrases[0]?.text ?? '') && !/\band\b|&/i.test(text.slice(run.start, run.end));
	const isWeeklySchedule = variants.every(({ findDate }) => findDate) && (weekdays.length > 2 || isAbbreviatedPair);
	if (timeKeys.size > 1 || !variants.every(getWeekdays) || !(hasRule || isWeeklySchedule))
		return { ...run, parts: first, variants };
	const repetition = first.repetition ?? (hasRule ? undefined : { interval: 1 });
	return { ...run, variants: undefined, parts: { ...first, ...pickDay(selectWeekdays(today, weekdays)), repetition } };
}

/** "Monday to Friday" is a rule beside "every" or with a time, and otherwise the coming range of dates. */
function completeWeekdayRange(run: PhraseRun, hasRule: boolean, today: LocalDate): PhraseRun {
	const { parts } = run;
	const weekdays = getWeekdays(parts);
	if (!parts.endDate || !weekdays) return run;
	const isRecurring = hasTime(parts) && parts.findDate && weekdays.length >= WORKDAYS.length;
	if (!hasRule && !isRecurring) return run;
	const repetition = parts.repetition ?? (hasRule ? undefined : { interval: 1 });
	return { ...run, parts: { ...parts, ...pickDay(selectWeekdays(today, weekdays)), repetition } };
}

/** "Tuesday, no wait, Wednesday" and "not Thursday, Friday" mean the second day, and "Friday, not Thursday" the first. */
function joinCorrection(first: PhraseRun, second: PhraseRun, text: string, hasRule: boolean): PhraseRun | null {
	if (!areSameKind(first.parts, second.parts)) return null;
	const link = text.slice(first.end, second.start);
	const [, correctedParts = second.parts] = completeVariants([first.parts, second.parts]);
	if (CORRECTION_PATTERN.test(link)) return joinRuns(first, second, correctedParts);
	// Beside a rule, "not" starts an exception.
	if (hasRule) return null;
	if (/^[ ,]*$/.test(link.replace(NEGATION_PATTERN, '')) && NEGATION_PATTERN.test(link))
		return joinRuns(first, second, first.parts);
	const negation = CONTRAST_PATTERN.test(link) && NEGATION_PATTERN.exec(text.slice(0, first.start));
	return negation ? { ...joinRuns(first, second, correctedParts), start: negation.index } : null;
}

/** A comma lists only like items, as "tomorrow, Monday" may be one day misnamed. Weekdays and times need no mark. */
function isListLink(link: string, previous: ScheduleParts, next: ScheduleParts): boolean {
	const matchesBoth = (test: (parts: ScheduleParts) => unknown) => Boolean(test(previous) && test(next));
	if (SEPARATOR_PATTERN.test(link)) return [getWeekdays, isMonthDay, hasTime].some(matchesBoth);
	const isStatedTime = ({ clock, period, bareNumber }: ScheduleParts) => (link === '' ? period : clock && !bareNumber);
	if (link.trim() === '') return [getWeekdays, isStatedTime].some(matchesBoth);
	return AND_PATTERN.test(link);
}

function isRangeLink(link: string, text: string, first: PhraseRun): boolean {
	const isBetween = AND_PATTERN.test(link) && BETWEEN_PATTERN.test(text.slice(0, first.phrases.at(-1)?.start));
	return isBetween || RANGE_PATTERN.test(link);
}

/** Joins `phrases` into runs by the words between them. `text` has every phrase masked. */
export function buildRuns(text: string, phrases: SchedulePhrase[], { today }: ParseContext): PhraseRun[] {
	const hasRule = phrases.some(phrase => phrase.repetition);
	let runs = phrases.map((phrase): PhraseRun => ({
		start: phrase.start,
		end: phrase.end,
		parts: phrase,
		phrases: [phrase],
	}));
	runs = reduceRuns(text, runs, (first, second, link) => joinAdjacentRuns(first, second, link, today));
	runs = reduceRuns(text, runs, (first, second, link) =>
		isRangeLink(link, text, first) ? joinRange(first, second, hasRule, today) : null,
	).map(run => completeWeekdayRange(run, hasRule, today));
	runs = reduceRuns(text, runs, (first, second) => joinCorrection(first, second, text, hasRule));
	return reduceRuns(text, runs, (list, item, link) =>
		isListLink(link, list.variants?.at(-1) ?? list.parts, item.parts) ? joinListItem(list, item, today) : null,
	).map(run => completeList(run, text, hasRule, today));
}
