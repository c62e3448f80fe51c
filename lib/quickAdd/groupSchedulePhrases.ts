import { getIsoWeekday } from '@/lib/dates/localDate';
import type { QuickAddOptions } from '@/types/quickAdd';

import { applyMarkers, type MarkedSpan } from './markers';
import type { ScheduleParts, SchedulePhrase, Span } from './phrase';
import { isDescriptive, isInPosition } from './position';
import { toClockTime } from './resolveTime';

/** Adjacent phrases that state one schedule together, such as "every" + "Friday" + "at 9". */
interface PhraseRun extends Span {
	parts: ScheduleParts;
	phrases: SchedulePhrase[];
}

/** A run with its role, and with its marker words in its span. */
export type ScheduleGroup = PhraseRun & MarkedSpan;

const CONNECTOR_PATTERN = /^[\s,.(]*(?:(?:on|at|of|in|@|的|T)\s*)?$/i;
const CONJUNCTION_PATTERN = /^\s*(?:(?:and|or|&|-)(?: on)?|[和或及、])\s*$/i;

function isWeekdayOf(weekday: ScheduleParts, day: ScheduleParts): boolean {
	const weekdays = weekday.selector?.freq === 'weekly' ? weekday.selector.byWeekday : undefined;
	return (
		weekdays?.length === 1 && day.selector?.freq !== 'weekly' && !!day.date && getIsoWeekday(day.date) === weekdays[0]
	);
}

/** Returns null when both state the same part. A weekday may accompany its own date: "Friday, Jan 15". */
function mergeParts(first: ScheduleParts, second: ScheduleParts): ScheduleParts | null {
	if ((first.clock && second.clock) || (first.period && second.period && first.period !== second.period)) return null;
	if (first.repetition?.freq && second.repetition?.freq) return null;
	const repetition = first.repetition?.freq || !second.repetition ? first.repetition : second.repetition;
	const merged = { ...first, ...second, repetition };

	const hasTwoDays = (first.date ?? first.selector) && (second.date ?? second.selector);
	if (!hasTwoDays || isWeekdayOf(first, second)) return merged;
	return isWeekdayOf(second, first) ? { ...merged, date: first.date, selector: first.selector } : null;
}

function mergeAdjacentPhrases(text: string, phrases: SchedulePhrase[]) {
	const runs: PhraseRun[] = [];
	for (const phrase of phrases) {
		const run = runs.at(-1);
		const parts = run && CONNECTOR_PATTERN.test(text.slice(run.end, phrase.start)) && mergeParts(run.parts, phrase);
		if (run && parts) Object.assign(run, { end: phrase.end, parts, phrases: [...run.phrases, phrase] });
		else runs.push({ start: phrase.start, end: phrase.end, parts: phrase, phrases: [phrase] });
	}
	return runs;
}

/** A card cannot hold "today or tomorrow" or "the 1st and 15th", and half of either would be wrong. */
function areListedDays(text: string, first?: PhraseRun, second?: PhraseRun): boolean {
	if (!first || !second || !CONJUNCTION_PATTERN.test(text.slice(first.end, second.start))) return false;
	return [first, second].every(({ parts }) => parts.date ?? parts.selector);
}

/** Returns the groups that schedule the task. The other phrases are part of the title. */
export function groupSchedulePhrases(maskedText: string, phrases: SchedulePhrase[]): ScheduleGroup[] {
	const runs = mergeAdjacentPhrases(maskedText, phrases);
	const hasRule = runs.some(run => run.parts.repetition);
	return runs.flatMap((run, index) => {
		const markedSpan = applyMarkers(maskedText, run, run.parts, hasRule);
		const isListed = areListedDays(maskedText, runs[index - 1], run) || areListedDays(maskedText, run, runs[index + 1]);
		if (isListed && !markedSpan.hasMarker) return [];

		const isScheduling =
			markedSpan.hasMarker || run.phrases.length > 1 || run.phrases.some(phrase => isInPosition(maskedText, phrase));
		const canDescribe = !markedSpan.hasMarker || maskedText[markedSpan.end] === '的';
		if (!isScheduling || (canDescribe && isDescriptive(maskedText, markedSpan, Boolean(run.parts.clock)))) return [];
		return [{ ...run, ...markedSpan }];
	});
}

/** Returns groups without text for the default date and time. They go last, so any group from the text wins. */
export function createDefaultGroups({ defaultDate, defaultTime }: QuickAddOptions): ScheduleGroup[] {
	const partsList: ScheduleParts[] = [];
	if (defaultDate) partsList.push({ date: defaultDate });
	if (defaultTime) partsList.push({ clock: toClockTime(defaultTime) });
	return partsList.map(parts => ({ parts, phrases: [], role: 'plan', hasMarker: false, start: 0, end: 0 }));
}
