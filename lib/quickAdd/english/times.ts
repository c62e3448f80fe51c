import { createWordMatcher, joinWords, type MatchGroups, PHRASE_MASK } from '../createMatcher';
import { createSchedule } from '../dateValues';
import type { ClockTime } from '../phrase';
import { createClock, shiftClock } from '../resolveTime';
import { HOUR, MINUTE_WORD, parseEnglishNumber } from './numbers';
import { CLAUSE_END, DAY_PERIODS, TASK_VERB, WEEKDAYS } from './words';

const AT = '(?:(?:at around|at about|at|around) )';
const MERIDIEM = String.raw`(?:[ap]\.m\.?|[ap] ?m)`;
const MINUTES = String.raw`(?:[:.](?<minute>[0-5]\d)(?::00)?|[ -](?<minuteWord>${MINUTE_WORD}|[0-5]\d\b))`;

/** After these verbs, "by 5" and "at 5" are quantities. */
const QUANTITY_VERB = joinWords(
	'increase decrease raise reduce lower multiply divide extend shorten price sell rate cap thermostat'.split(' '),
);
const NOT_A_QUANTITY = String.raw`(?<!\b${QUANTITY_VERB}\b.*|\d by |\b(?:look|looking|aim) at )`;

/** After these words, "3:16" is a ratio, a score or a verse. */
const NOT_A_REFERENCE = String.raw`(?<!\b(?:ratio|scale|score|verse|(?:read|study|memori[sz]e) (?:\d )?\w+(?<!\bat|\bby)) (?=\d+:(?!00|15|30|45))|比例|比分)`;

function readClock(hourText?: string, minuteText?: string, meridiem?: string): ClockTime | null {
	const hour = parseEnglishNumber(hourText);
	const minute = parseEnglishNumber(minuteText);
	if (!meridiem) return createClock(hour, minute, hourText);
	if (hour > 12) return createClock(hour, minute);
	return createClock((hour % 12) + (/^p/i.test(meridiem) ? 12 : 0), minute, '00');
}

function readTime({ hour, minute, minuteWord, meridiem }: MatchGroups) {
	const clock = readClock(hour, minute ?? minuteWord, meridiem);
	return clock && createSchedule({ clock });
}

/** In "11-1pm" the start takes the meridiem that puts it before the end. */
function readTimeRange(groups: MatchGroups) {
	if (!groups.endMeridiem && !(groups.minute && groups.endMinute) && !groups.from) return null;
	const endClock = readClock(groups.endHour, groups.endMinute, groups.endMeridiem);
	const clock = readClock(groups.hour, groups.minute, groups.meridiem ?? groups.endMeridiem);
	if (!clock || !endClock) return null;
	const isMorningStart = !groups.meridiem && groups.endMeridiem && clock.hour >= 12 && clock.hour > endClock.hour;
	return createSchedule({
		clock: isMorningStart ? shiftClock(clock, -12 * 60) : clock,
		endClock,
		position: groups.endMeridiem || groups.minute ? 'anywhere' : 'none',
	});
}

/** Times that a meridiem, a colon or a word identifies. */
export const ENGLISH_TIME_MATCHERS = [
	createWordMatcher(
		String.raw`(?:(?<from>from|between) |at )?(?<hour>${HOUR})(?::(?<minute>[0-5]\d))? ?(?<meridiem>${MERIDIEM})?` +
			String.raw`(?: ?[-–~] ?| (?:to|until|till) |(?<=between .*) and )(?<endHour>${HOUR})(?::(?<endMinute>[0-5]\d))?(?: ?(?<endMeridiem>${MERIDIEM}))?`,
		(groups, _context, text) => (/^(?:at )?(?:five|ten) to /i.test(text) ? null : readTimeRange(groups)),
	),
	createWordMatcher(
		String.raw`(?<at>${AT})?(?:a )?(?<offset>half|quarter|five|ten|twenty(?:[ -]five)?)(?: minutes)? (?<direction>past|after|to) ` +
			String.raw`(?<hour>${HOUR})(?: ?(?<meridiem>${MERIDIEM}))?`,
		({ at, offset = '', direction = '', hour, meridiem }) => {
			const clock = readClock(hour, undefined, meridiem);
			const minuteCount = /half/i.test(offset) ? 30 : /quarter/i.test(offset) ? 15 : parseEnglishNumber(offset);
			const isBefore = /to/i.test(direction);
			const isAmbiguous = isBefore && !at && !meridiem && minuteCount !== 15;
			return (
				clock &&
				createSchedule({
					clock: shiftClock(clock, isBefore ? -minuteCount : minuteCount),
					position: isAmbiguous ? 'none' : 'anywhere',
				})
			);
		},
	),
	// A number before a spoken minute may be a day, as in "May 5 10 am", so only words and "at" allow a space.
	createWordMatcher(
		String.raw`${AT}?(?<hour>${HOUR})(?:(?<=[a-z]|at \d+)${MINUTES}|(?=[:.]\d)[:.](?<digits>[0-5]\d))?(?: o'? ?clock)? ?(?<meridiem>${MERIDIEM})`,
		groups => readTime({ ...groups, minute: groups.minute ?? groups.digits }),
	),
	createWordMatcher(String.raw`${AT}?(?<hour>\d{1,2})(?<minute>[0-5]\d)(?<meridiem>[ap]m)`, readTime),
	createWordMatcher(String.raw`${AT}?(?<hour>${HOUR}) ?o'? ?clock(?: sharp)?`, readTime),
	createWordMatcher(
		String.raw`${NOT_A_REFERENCE}${AT}?(?<hour>\d{1,2}):(?<minute>[0-5]\d)(?::00)?(?! ?(?:scale|ratio|比例|模型))`,
		readTime,
	),
	createWordMatcher(`(?<at>${AT})?(?:12 |twelve )?(?<name>noon|midday|midnight)`, ({ at, name = '' }) =>
		createSchedule({
			clock: { hour: /night/i.test(name) ? 24 : 12, minute: 0, isExact: true },
			position: at ? 'anywhere' : 'clauseEnd',
		}),
	),
	createWordMatcher(`(?:in the|at(?= night)) (?<period>${DAY_PERIODS.pattern})`, ({ period }) =>
		createSchedule({ period: DAY_PERIODS.getValue(period), position: 'clauseEnd' }),
	),
	createWordMatcher(
		String.raw`(?<period>${DAY_PERIODS.pattern})(?<=(?:day|days|weekend|morrow|tmrw?|\b${WEEKDAYS.pattern}) \w+)`,
		({ period }) => createSchedule({ period: DAY_PERIODS.getValue(period), position: 'none' }),
	),
];

/** A number that only its preposition marks as an hour: "at 7", "by five thirty". Dates are matched before it. */
export const ENGLISH_BARE_HOUR_MATCHERS = [
	createWordMatcher(
		`${AT}${NOT_A_QUANTITY}(?<hour>${HOUR})${MINUTES}?(?: sharp)?(?:${CLAUSE_END}|(?= ${TASK_VERB}\\b))`,
		readTime,
	),
	createWordMatcher(
		String.raw`(?<=\b(?:by|before|due) |@ ?)${NOT_A_QUANTITY}(?<hour>${HOUR})${MINUTES}?${CLAUSE_END}`,
		readTime,
	),
	// Before the title, as in "tomorrow at 7 call Kim". A capital after the number starts an address.
	createWordMatcher(
		String.raw`(?<=^[\s${PHRASE_MASK}]*)[Aa]t (?<hour>${HOUR})${MINUTES}?(?= (?![A-Z][a-z]+ (?:St|Ave|R(?:oa)?d|Lane)))`,
		readTime,
		'',
	),
	// Directly after a date, as in "Monday 9".
	createWordMatcher(String.raw`(?<=${PHRASE_MASK} )(?<hour>${HOUR})${MINUTES}?(?= ${PHRASE_MASK}| *$)`, groups => {
		const time = readTime(groups);
		return time && { ...time, position: 'none' };
	}),
];
