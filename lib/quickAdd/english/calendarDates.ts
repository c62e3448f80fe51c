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

/** Text without a month name or joined numbers has no calendar date, and skips chrono's patterns. */
const DATE_HINT_PATTERN = new RegExp(String.raw`(?<![a-z])${MONTHS.pattern}(?![a-z])|\d[/.-]\d`, 'i');
const FRACTION_PATTERN = /^(?:1\/[2348]|2\/3|3\/[48]|[57]\/8)$/;
const FULL_YEAR_PATTERN = /\b(?:19|20|21)\d\d\b/;
const SLASH_DATE_PATTERN = /^\d+\/\d+(?:\/\d+)?$/;
/** A number after one of these words identifies or counts something. */
const IDENTIFIER_PREFIX_PATTERN =
	/(?:\b(?:v|version|chapters?|pages?|part|size|score[ds]?|rated?|room|unit|flat|apt|steps?|episode)\.? ?|[\w第])$/i;

function isCalendarDate({ start, text }: ParsedResult): boolean {
	if (!start.isCertain('day') || !start.isCertain('month') || start.isCertain('weekday')) return false;
	// Without a full year, numbers joined by dots or hyphens are versions or ranges.
	return /[a-z]/i.test(text) || FULL_YEAR_PATTERN.test(text) || SLASH_DATE_PATTERN.test(text);
}

function getPosition(dateText: string): StandalonePosition {
	if (FULL_YEAR_PATTERN.test(dateText)) return 'anywhere';
	return FRACTION_PATTERN.test(dateText) ? 'none' : 'edge';
}

/** Dates with a month name or in numbers, read by chrono-node: "March 8", "the 5th of May", "2028-02-29", "1/15". */
export const matchCalendarDates: Matcher = (text, { now, isDayFirst }) => {
	if (!DATE_HINT_PATTERN.test(text)) return [];
	const results = (isDayFirst ? DAY_FIRST_CHRONO : MONTH_FIRST_CHRONO).parse(text, parseLocalDate(now.date));
	const phrases: ReturnType<Matcher> = [];
	for (const result of results.filter(isCalendarDate)) {
		const textBefore = text.slice(0, result.index);
		if (result.index < (phrases.at(-1)?.end ?? 0)) continue;
		if (/^\d/.test(result.text) && IDENTIFIER_PREFIX_PATTERN.test(textBefore)) continue;

		const { start } = result;
		const year = start.isCertain('year') ? (start.get('year') ?? undefined) : undefined;
		const value = selectYearDay(now.date, start.get('month') ?? 0, start.get('day') ?? 0, year);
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
