import { createWordTable, joinWords, type MatchGroups, PHRASE_MASK } from '../createMatcher';
import { createSchedule, extendSchedule } from '../dateValues';
import type { ClockTime, DayPeriod } from '../phrase';
import { createClock, shiftClock } from '../resolveTime';
import { HOUR, MINUTE_WORD, NUMBER, parseEnglishNumber } from './numbers';
import { CLAUSE_END, CORRECTION, createWordMatcher, DAY_PERIODS, NOT_AN_IDENTIFIER, TASK_VERB } from './words';

const AT = String.raw`(?:(?:at,? (?:(?:around|about|like|approx\.?|exactly|u[mh]|erm?),? ?){1,2}(?<! )|at|around|approx\.?) )`;
const MERIDIEM = String.raw`(?:[ap] ?\. ?m(?: ?\.)?|[ap] ?m|in the [ap]m)`;
const SECONDS = String.raw`(?::[0-5]\d)?`;
const MINUTES = String.raw`(?:[:.](?<minute>[0-5]\d)|[ -](?<minuteWord>${MINUTE_WORD})| (?<minuteDigits>[0-5][05])\b)`;
const PRECISION = '(?:[ -]?ish| sharp| on the dot)?';
const O_CLOCK = "(?: ?o'? ?clock)";
const HALF_DAY_PERIODS = createWordTable<DayPeriod>({ am: 'morning', pm: 'afternoon', eve: 'evening' });
const NAMED_HOUR = '(?:12 ?|twelve )?(?<name>noon|mid[ -]?day|mid[ -]?night)';

/** Two bare numbers further apart than this are more likely a score. */
const MAX_BARE_RANGE_HOURS = 9;
/** After these nouns, two numbers are hours: "lunch 12-1". */
const EVENT_NOUN = joinWords(
	'meeting mtg lunch dinner call class gym shift work workshop party practice training interview',
);

/** After these verbs, "by 5" and "at 5" are quantities. */
const QUANTITY_VERB = joinWords(
	'increase decrease raise reduce lower multiply divide extend shorten price sell rate cap thermostat oven bake',
);
const NOT_A_QUANTITY = String.raw`(?<!\b${QUANTITY_VERB}\b.*|\d by |\b(?:look|looking|aim) at )`;

/** After these words, "3:16" is a ratio, a score or a verse. */
const NOT_A_REFERENCE = String.raw`(?<!\b(?:ratio|scale|score|verse|(?:read|study|memori[sz]e) (?:\d )?\w+(?<!\bat|\bby)) (?=\d+:(?!00|15|30|45))|比例|比分)`;

function readClock({
	hour: hourText,
	minute,
	minuteWord,
	minuteDigits,
	meridiem,
	name,
}: MatchGroups): ClockTime | null {
	if (name) return { hour: /night/i.test(name) ? 24 : 12, minute: 0, isExact: true };
	const hour = parseEnglishNumber(hourText);
	const minuteCount = parseEnglishNumber(minute ?? minuteWord ?? minuteDigits);
	if (!meridiem || hour > 12) return createClock(hour, minuteCount, hourText);
	return createClock((hour % 12) + (/p/i.test(meridiem) ? 12 : 0), minuteCount, '00');
}

function readTime(groups: MatchGroups) {
	const clock = readClock(groups);
	return clock && createSchedule({ clock });
}

/** "quarter to six", "20 min past eight". Without "at" or a unit, "five to six" may be a range. */
function readRelativeTime(groups: MatchGroups) {
	const { at, offset = '', unit, direction = '', meridiem, name } = groups;
	const isFraction = /half|quarter/i.test(offset);
	const minuteCount = parseEnglishNumber(offset) * (isFraction ? 60 : 1);
	const isBefore = !/past|after/i.test(direction);
	const isRange = isBefore && !unit && minuteCount <= 12 && (/^\d/.test(offset) || minuteCount % 5 !== 0);
	const clock = readClock(groups);
	if (!clock || isRange || minuteCount >= 60) return null;
	const isUnambiguous = !isBefore || isFraction || at || unit || meridiem || name;
	return createSchedule({
		clock: shiftClock(clock, isBefore ? -minuteCount : minuteCount),
		position: isUnambiguous ? 'anywhere' : 'none',
	});
}

/** Times that a meridiem, a colon or a word identifies. */
export const ENGLISH_TIME_MATCHERS = [
	createWordMatcher(
		String.raw`(?<at>${AT})?(?<!from )(?:a )?(?<offset>half|(?:three )?quarters?|${NUMBER})(?<unit> min(?:ute)?s?)? (?<direction>past|after|to|till?|(?<=quarter )of) ` +
			String.raw`(?:${NAMED_HOUR}|(?<hour>${HOUR})${O_CLOCK}?(?: ?(?<meridiem>${MERIDIEM}))?)`,
		readRelativeTime,
	),
	// A number before a spoken minute may be a day, as in "the 5 10 am", so only words and "at" allow a space.
	createWordMatcher(
		String.raw`${AT}?(?<hour>${NUMBER})(?:(?:(?<=[a-z]|at \d+)|(?=[:.]))${MINUTES}${SECONDS})?${O_CLOCK}?${PRECISION} ?(?<meridiem>${MERIDIEM})${PRECISION}`,
		readTime,
	),
	createWordMatcher(
		String.raw`${AT}?(?<hour>\d{1,2})(?<minute>[0-5]\d) ?(?:(?<meridiem>${MERIDIEM})|(?<=\d{4} ?)h(?:ou)?rs)`,
		readTime,
	),
	// "9a" and "7p" are also seats and prices.
	createWordMatcher(
		String.raw`(?<at>[Aa]t )?(?=\d)${NOT_AN_IDENTIFIER}(?<hour>1[0-2]|[1-9])(?::?(?<minute>[0-5]\d))?(?<meridiem>[ap])`,
		groups => extendSchedule(readTime(groups), { position: groups.at || groups.minute ? 'anywhere' : 'edge' }),
		'',
	),
	// "15h30" is a time, and "1h30" a duration.
	createWordMatcher(
		String.raw`(?<!\b(?:for|in|within|every) )(?<at>${AT})?(?<hour>\d{1,2})h(?<minute>[0-5]\d)?`,
		groups => {
			const isTime = groups.at || groups.hour?.startsWith('0') || Number(groups.hour) >= (groups.minute ? 7 : 13);
			return isTime && Number(groups.hour) < 24 ? readTime({ ...groups, hour: groups.hour?.padStart(2, '0') }) : null;
		},
	),
	createWordMatcher(String.raw`${AT}?(?<hour>${HOUR})(?:${O_CLOCK}${PRECISION}|[ -]?ish)`, readTime),
	createWordMatcher(
		String.raw`(?<at>${AT})?(?=\d)${NOT_A_REFERENCE}(?<hour>\d{1,2}):(?<minute>[0-5]\d)${SECONDS}${PRECISION}(?: ?hrs)?(?! ?(?:scale|ratio|比例|模型))`,
		// Alone, an inexact hour with uneven minutes is more likely a reference: "John 3:16".
		groups => {
			const time = readTime(groups);
			const isWeak = !groups.at && !time?.clock?.isExact && Number(groups.minute) % 5 !== 0;
			return extendSchedule(time, { position: isWeak ? 'none' : 'anywhere' });
		},
	),
	createWordMatcher(`(?<at>${AT})?${NAMED_HOUR}${PRECISION}`, groups =>
		extendSchedule(readTime(groups), { position: groups.at ? 'anywhere' : 'clauseEnd' }),
	),
	createWordMatcher(
		`(?:(?:first thing |early |late |later )?in the|at(?= night| lunch)|around(?= lunch)) (?:early |late )?(?<period>${DAY_PERIODS.pattern})|first thing(?! (?:I|to|we)\\b)`,
		({ period }) => createSchedule({ period: DAY_PERIODS.getValue(period) ?? 'morning', position: 'clauseEnd' }),
	),
	createWordMatcher(`(?:mid[ -]?(?=morning|afternoon)|(?=lunch))(?<period>${DAY_PERIODS.pattern})`, ({ period }) =>
		createSchedule({ period: DAY_PERIODS.getValue(period), position: 'clauseEnd' }),
	),
	createWordMatcher(
		`(?<=^|on |[,.] )(?:the )?(?<period>${DAY_PERIODS.pattern})(?= (?:of )?${PHRASE_MASK})`,
		({ period }) => createSchedule({ period: DAY_PERIODS.getValue(period), position: 'none' }),
	),
];

/** Words and numbers that only their context marks as a time: "at 7", "by five thirty". Dates are matched before it. */
export const ENGLISH_CONTEXTUAL_TIME_MATCHERS = [
	// A part of the day beside a day or a time: "Friday evening", "tomorrow am", "morning and evening".
	createWordMatcher(
		String.raw`(?<=${PHRASE_MASK} (?:and |& )?)` +
			String.raw`(?:early |late |mid[ -]?)?(?:(?<period>${DAY_PERIODS.pattern})(?<plural>s)?|(?<half>${HALF_DAY_PERIODS.pattern}))`,
		({ period, plural, half = '' }) =>
			createSchedule({
				period: DAY_PERIODS.getValue(period) ?? HALF_DAY_PERIODS.getValue(half),
				position: 'none',
				...(plural && { repetition: { interval: 1 } }),
			}),
	),
	createWordMatcher(`${AT}?half (?<hour>${HOUR})${PRECISION}${CLAUSE_END}`, groups =>
		readTime({ ...groups, minute: '30' }),
	),
	// "Tuesday 10-11", "from 2 to 4".
	createWordMatcher(
		String.raw`(?=${HOUR})${NOT_AN_IDENTIFIER}(?<=(?<event>\b${EVENT_NOUN} )?)(?<hour>${HOUR})(?: ?[-–~] ?| (?:to|until|till?) |(?<=between \w+) and )(?<endHour>${HOUR})` +
			String.raw`(?:${CLAUSE_END}|(?<=${PHRASE_MASK} \d+-\d+)(?! \w+s\b))`,
		({ hour, endHour, event }) => {
			const [clock, endClock] = [readClock({ hour }), readClock({ hour: endHour })];
			if (!clock || !endClock || (endClock.hour - clock.hour + 24) % 12 > MAX_BARE_RANGE_HOURS) return null;
			return createSchedule({ clock, endClock, position: event ? 'clauseEnd' : 'none' });
		},
	),
	createWordMatcher(
		`${AT}${NOT_A_QUANTITY}(?<hour>${HOUR})${MINUTES}?${PRECISION}(?:${CLAUSE_END}|(?= ${TASK_VERB}\\b| ?[-–] ?\\d|${CORRECTION}))`,
		readTime,
	),
	createWordMatcher(
		String.raw`(?:${AT}${NOT_A_QUANTITY}|(?<=${PHRASE_MASK} )(?=\d{4}))(?<hour>\d{1,2})(?<minute>[0-5][05])${PRECISION}${CLAUSE_END}`,
		readTime,
	),
	createWordMatcher(
		String.raw`(?<=\b(?:by|before|b4|due|alarm for) |@ ?)${NOT_A_QUANTITY}(?<hour>${HOUR})${MINUTES}?${CLAUSE_END}`,
		readTime,
	),
	// After a day, as in "tomorrow at 7 call Kim". A capital after the number starts an address.
	createWordMatcher(
		String.raw`(?:[Aa]t |(?<=@))(?<=(?:^|${PHRASE_MASK},? )(?:[Aa]t |@))(?<hour>${HOUR})${MINUTES}?(?= (?![A-Z][a-z]+ (?:St|Ave|R(?:oa)?d|Lane)))`,
		readTime,
		'',
	),
	// With minutes, beside a day: "Friday 7.30", "eight forty tomorrow".
	createWordMatcher(
		String.raw`(?<hour>${HOUR})(?:(?<=${PHRASE_MASK} \w+)|(?<=[a-z])|(?<!\b(?:pay|send|transfer|owe|costs?) \w+)(?=\.(?:00|15|30|45) ${PHRASE_MASK}))${MINUTES}${CLAUSE_END}`,
		groups => extendSchedule(readTime(groups), { position: 'none' }),
	),
];
