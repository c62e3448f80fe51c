import { createMatcher, joinPatterns, type MatchGroups, PHRASE_MASK } from '../createMatcher';
import { createSchedule, extendSchedule, selectYearDay } from '../dateValues';
import { HOUR, parseEnglishNumber } from '../english/numbers';
import { CLAUSE_END, CORRECTION, NOT_AN_IDENTIFIER } from '../english/words';
import type { ParseContext } from '../phrase';
import { createClock } from '../resolveTime';

const NUMBER_START = String.raw`(?=\d)(?<![\w$£€¥#./:]|[农阴旧]历的? ?|lunar )${NOT_AN_IDENTIFIER}`;
const NUMBER_END = String.raw`(?![\d%]|[./:]\d|(?!T\d)[A-Za-z])(?:[号日]|T(?=\d))?`;
const FRACTION_PATTERN = /^(?:1\/[2348]|2\/3|3\/[48]|[57]\/8)$/;
const MAX_MONTH_DAY = 31;

/** The order of day and month follows `isDayFirst`, unless only the other order gives a date: 25/12. */
function readNumericDate({ first, second, year }: MatchGroups, { today, isDayFirst }: ParseContext) {
	const fullYear = year === undefined ? undefined : Number(year.padStart(4, '20'));
	const monthFirstValue = selectYearDay(today, Number(first), Number(second), fullYear);
	const dayFirstValue = selectYearDay(today, Number(second), Number(first), fullYear);
	return isDayFirst ? (dayFirstValue ?? monthFirstValue) : (monthFirstValue ?? dayFirstValue);
}

/** Without a full year, numbers joined by dots or hyphens are versions or ranges. */
export const NUMERIC_DATE_MATCHERS = [
	createMatcher(
		String.raw`${NUMBER_START}(?<year>\d{4})[/.-](?<month>\d{1,2})[/.-](?<day>\d{1,2})${NUMBER_END}`,
		({ year, month, day }, { today }) => selectYearDay(today, Number(month), Number(day), Number(year)),
		'i',
	),
	createMatcher(
		String.raw`${NUMBER_START}(?<first>\d{1,2})[/.-](?<second>\d{1,2})[/.-](?<year>\d{4}|(?<=/)\d\d)${NUMBER_END}`,
		readNumericDate,
		'i',
	),
	createMatcher(
		String.raw`${NUMBER_START}(?<first>\d{1,2})/(?<second>\d{1,2})${NUMBER_END}(?! (?:h(?:ou)?r|inch|cup|mile))`,
		(groups, context, text) =>
			extendSchedule(readNumericDate(groups, context), { position: FRACTION_PATTERN.test(text) ? 'none' : 'edge' }),
		'i',
	),
];

const LINK = '(?: ?[-–~到至和、/] ?| (?:to|through|thru|until|till?|and|&)(?: at)? )';
const DIGITS_OR_HOUR = String.raw`(?<number>${HOUR})(?![\w%'/]|[.:]\d)`;

/** A number that takes its unit from the phrase that it is linked to: "2-4pm", "Jan 5 and 12", "Monday 9". */
export const BARE_NUMBER_MATCHER = createMatcher(
	String.raw`\b(?=${HOUR})(?<![$£€¥#.:])(?:${NOT_AN_IDENTIFIER}|(?=\d+[-–]${PHRASE_MASK}))${DIGITS_OR_HOUR}` +
		joinPatterns(
			String.raw`(?<=${PHRASE_MASK}(?:${LINK}|${CORRECTION}|, | )\w+)(?:${CLAUSE_END}|(?=${LINK}${PHRASE_MASK})|(?<=[-–~]\w+))`,
			String.raw`(?=(?:[、,] ?\d+)*${LINK}${PHRASE_MASK})(?! [-–] )`,
			String.raw`(?<!\b(?:for|of|to|with|buy|take|order|get) \w+)(?=,? ${PHRASE_MASK})`,
		),
	({ number }) => {
		const bareNumber = parseEnglishNumber(number);
		const clock = createClock(bareNumber, 0, number) ?? undefined;
		return bareNumber > 0 && bareNumber <= MAX_MONTH_DAY
			? createSchedule({ bareNumber, clock, position: 'none' })
			: null;
	},
	'i',
);
