import { createWordMatcher, type MatchGroups } from '../createMatcher';
import { addDuration, createMinuteOffset, createSchedule } from '../dateValues';
import type { CalendarDuration } from '../phrase';
import { AMOUNT, NUMBER, parseEnglishNumber } from './numbers';
import { CALENDAR_UNITS } from './words';

const HOUR_UNIT = '(?:hours?|hrs?|h)';
const MINUTE_UNIT = '(?:minutes?|mins?|m)';

const CLOCK_DURATION = `(?:${[
	'(?<fraction>half an?|(?:a )?half|(?:a )?quarter of an) hour',
	String.raw`(?<hours>\d{1,2}\.\d{1,2}|${AMOUNT})(?<halfBefore> and a half)? ?${HOUR_UNIT}` +
		String.raw`(?:(?<halfAfter> and a half)|(?: and)? ?(?<extraMinutes>${NUMBER}) ?${MINUTE_UNIT}|(?<bareMinutes>[0-5]\d))?`,
	`(?<minutes>${NUMBER}) ?${MINUTE_UNIT}`,
].join('|')})`;

export const CALENDAR_DURATION = `(?:(?<amount>${AMOUNT}) ?(?<unit>${CALENDAR_UNITS.pattern})s?|(?<fortnight>a fortnight))`;

/** "100m" and "250m" are distances, and "3M" is a name or millions. */
const NON_DURATION_PATTERN = /^(?:for )?(?:\d+M|\d+00 ?m|(?:2[5-9]|[3-9]\d)\d ?m)$/;

function readMinutes(groups: MatchGroups): number {
	if (groups.fraction) return /half/i.test(groups.fraction) ? 30 : 15;
	const hourCount = parseEnglishNumber(groups.hours) + (groups.halfBefore || groups.halfAfter ? 0.5 : 0);
	return Math.round(hourCount * 60) + parseEnglishNumber(groups.minutes ?? groups.extraMinutes ?? groups.bareMinutes);
}

export function readCalendarDuration({ amount, unit, fortnight }: MatchGroups): CalendarDuration {
	if (fortnight) return { amount: 2, unit: 'week' };
	return { amount: parseEnglishNumber(amount), unit: CALENDAR_UNITS.getValue(unit) ?? 'day' };
}

const OFFSET_PREFIX = '(?:(?<prefix>in|(?<within>within))(?: about| the next)? )?';
const OFFSET_SUFFIX = "(?:(?<suffix> from now| from today| later)|'? time)?";

/** "in 20 minutes", "3 days from now", "within a week". */
export const ENGLISH_OFFSET_MATCHERS = [
	createWordMatcher(`${OFFSET_PREFIX}${CLOCK_DURATION}${OFFSET_SUFFIX}`, (groups, { now }) =>
		groups.prefix || groups.suffix
			? createSchedule({ ...createMinuteOffset(now, readMinutes(groups)), ...(groups.within && { isDeadline: true }) })
			: null,
	),
	createWordMatcher(`${OFFSET_PREFIX}${CALENDAR_DURATION}${OFFSET_SUFFIX}`, (groups, { now }) =>
		groups.prefix || groups.suffix
			? createSchedule({
					date: addDuration(now.planningDate, readCalendarDuration(groups)),
					...(groups.within && { isDeadline: true }),
				})
			: null,
	),
];

/** "30m", "1.5h", "for half an hour". */
export const ENGLISH_ESTIMATE_MATCHER = createWordMatcher(
	String.raw`(?<!\b(?:swim|sprint|dive) (?=\d+ ?m\b))(?<!\b(?:every|to|than|last|past|first|extra|of|after|by|the|an?) )(?<prefix>(?:for|takes|est\.?|estimate:?) (?:about )?)?(?:about |around )?` +
		String.raw`${CLOCK_DURATION}(?! (?:before|after|early|late|ago|of|from|a day)\b)`,
	(groups, _context, text) => {
		if (NON_DURATION_PATTERN.test(text)) return null;
		// A singular unit describes the next noun, as in "10 minute workout", and so does the length in "5m cable".
		const canStartText = /^\d/.test(text) && /(?:s|\d(?:h|hr|min)|\d\dm)$/i.test(text);
		const position = groups.prefix ? 'anywhere' : canStartText ? 'edge' : 'clauseEnd';
		return { kind: 'estimate', minutes: readMinutes(groups), position };
	},
);
