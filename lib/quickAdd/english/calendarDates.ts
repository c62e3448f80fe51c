import { Chrono, configuration, type ParsedResult } from 'chrono-node/en';

import { parseLocalDate } from '@/lib/dates/localDate';

import { selectYearDay } from '../dateValues';
import type { Matcher, StandalonePosition } from '../phrase';
import { MONTHS } from './words';

/** Without refiners chrono reports each date separately, and this pipeline decides what adjacent words mean. */
function createChrono(isDayFirst: boolean): Chrono {
	return new Chrono({ parsers: configuration.createConfiguration(true, isDayFirst).parsers, refiners: [] });
}

const MONTH_FIRST_CHRONO = createChrono(false);
const DAY_FIRST_CHRONO = createChrono(true);

const MONTH_NAME_PATTERN = new RegExp(`(?<![a-z])${MONTHS.pattern}(?![a-z])`, 'i');
const JOINED_NUMBERS_PATTERN = /\d[/.-]\d/;
const FRACTION_PATTERN = /^(?:1\/[2348]|2\/3|3\/[48]|[57]\/8)$/;
const FULL_YEAR_PATTERN = /\b(?:19|20|21)\d\d\b/;
const SLASH_DATE_PATTERN = /^\d+\/\d+(?:\/\d+)?$/;
/** A number after one of these words identifies or counts something. */
const IDENTIFIER_PREFIX_PATTERN =
	/(?:\b(?:v|version|chapters?|pages?|part|size|score[ds]?|rated?|room|unit|flat|apt|steps?|episode)\.? ?|[\w第])$/i;

function hasLetter({ text }: ParsedResult): boolean {
	return /[a-z]/i.test(text);
}

/** The order of day and month applies to numbers alone. Day-first chrono would take "Jan 24" for January 2024. */
function parseDates(text: string, today: Date, isDayFirst: boolean): ParsedResult[] {
	const results = MONTH_FIRST_CHRONO.parse(text, today);
	if (!isDayFirst || !JOINED_NUMBERS_PATTERN.test(text)) return results;
	const numericResults = DAY_FIRST_CHRONO.parse(text, today).filter(result => !hasLetter(result));
	return [...results.filter(hasLetter), ...numericResults].sort((first, second) => first.index - second.index);
}

function isCalendarDate(result: ParsedResult): boolean {
	const { start, text } = result;
	if (!start.isCertain('day') || !start.isCertain('month') || start.isCertain('weekday')) return false;
	// Without a full year, numbers joined by dots or hyphens are versions or ranges.
	return hasLetter(result) || FULL_YEAR_PATTERN.test(text) || SLASH_DATE_PATTERN.test(text);
}

function getPosition(dateText: string): StandalonePosition {
	if (FULL_YEAR_PATTERN.test(dateText)) return 'anywhere';
	return FRACTION_PATTERN.test(dateText) ? 'none' : 'edge';
}

/** Dates with a month name or in numbers, read by chrono-node: "March 8", "the 5th of May", "2028-02-29", "1/15". */
export const matchCalendarDates: Matcher = (text, { now, isDayFirst }) => {
	// Other text has no calendar date, and skips chrono's patterns.
	if (!MONTH_NAME_PATTERN.test(text) && !JOINED_NUMBERS_PATTERN.test(text)) return [];
	const results = parseDates(text, parseLocalDate(now.planningDate), isDayFirst);
	const phrases: ReturnType<Matcher> = [];
	for (const result of results.filter(isCalendarDate)) {
		const textBefore = text.slice(0, result.index);
		if (result.index < (phrases.at(-1)?.end ?? 0)) continue;
		if (/^\d/.test(result.text) && IDENTIFIER_PREFIX_PATTERN.test(textBefore)) continue;

		const { start } = result;
		const year = start.isCertain('year') ? (start.get('year') ?? undefined) : undefined;
		const value = selectYearDay(now.planningDate, start.get('month') ?? 0, start.get('day') ?? 0, year);
		if (!value) continue;

		const articleLength = /\bof\b/i.test(result.text) ? (/\bthe $/i.exec(textBefore)?.[0].length ?? 0) : 0;
		const prepositionLength = /^on\s*/i.exec(result.text)?.[0].length ?? 0;
		phrases.push({
			...value,
			position: getPosition(result.text),
			start: result.index + prepositionLength - articleLength,
			end: result.index + result.text.trimEnd().length,
		});
	}
	return phrases;
};
