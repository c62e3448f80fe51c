import { WORKDAYS } from '@/config/weekdays';

import { createWordTable, type MatchGroups, PHRASE_MASK } from '../createMatcher';
import { createSchedule } from '../dateValues';
import { addDurationToNow, createReminder, extendDuration, hasCalendarUnit, type UnitSize } from '../durations';
import { HEDGE, HESITATION } from '../fillers';
import type { Duration } from '../phrase';
import { AMOUNT, NUMBER, ORDINAL, parseEnglishNumber } from './numbers';
import { CLAUSE_END, createWordMatcher, WEEKDAYS } from './words';

function createUnitEntries(words: string[], unitSize: UnitSize) {
	return Object.fromEntries(words.map(word => [word, unitSize]));
}

export const UNITS = createWordTable<UnitSize>({
	...createUnitEntries(['minute', 'min', 'm'], { unit: 'minute', size: 1 }),
	...createUnitEntries(['hour', 'hr', 'h'], { unit: 'minute', size: 60 }),
	...createUnitEntries(['day', 'd'], { unit: 'day', size: 1 }),
	...createUnitEntries(['business day', 'working day', 'work day', 'workday', 'weekday'], {
		unit: 'day',
		size: 1,
		weekdays: WORKDAYS,
	}),
	...createUnitEntries(['week', 'wk', 'w'], { unit: 'week', size: 1 }),
	fortnight: { unit: 'week', size: 2 },
	...createUnitEntries(['month', 'mth', 'mo'], { unit: 'month', size: 1 }),
	...createUnitEntries(['year', 'yr'], { unit: 'year', size: 1 }),
});

const UNIT = String.raw`(?:more )?${UNITS.pattern}s?(?![a-z])`;
/** A unit of one or two letters needs digits before it, which excludes "a m" and "and". */
const FIRST_TERM = String.raw`${AMOUNT} ?(?<=[\d ])(?!(?<!\d ?)(?:[mhdw]|mo)s?\b)${UNIT}`;
const FURTHER_TERM = String.raw` and a half|(?<=h|hr)[0-5]\d\b(?! ?m)|(?: and)? ?${NUMBER} ?(?:days?|hours?|minutes?|months?|mins?|(?<=\d ?)[mh])\b`;
const TERM_PATTERN = new RegExp(
	String.raw`(?<amount>${AMOUNT}) ?(?:more )?(?<unit>${UNITS.pattern})s?(?![a-z])(?:(?<half> and a half)|(?<minutes>[0-5]\d\b(?! ?m)))?`,
	'gi',
);
/** "90 min", "1h30", "an hour and a half", "2 weeks and 3 days". */
export const DURATION = `(?:${FIRST_TERM}(?:${FURTHER_TERM})*)`;
const WHOLE_DURATION_PATTERN = new RegExp(`^${DURATION}$`, 'i');

export function parseDuration(text = ''): Duration {
	return [...text.matchAll(TERM_PATTERN)].reduce<Duration>((duration, { groups = {} }) => {
		const amount = parseEnglishNumber(groups.amount) + (groups.half ? 0.5 : 0) + Number(groups.minutes ?? 0) / 60;
		const unitSize = UNITS.getValue(groups.unit);
		return unitSize ? extendDuration(duration, amount, unitSize) : duration;
	}, {});
}

const BEFORE = '(?:before(?:hand)?|prior|ahead(?: of time)?|in advance|earlier|early)';
const DIRECTION = '(?:(?<before>before|prior to|ahead of)|after|from|following)';
const THE_DAY = '(?:the (?<article>day|night|week))';
const REMIND =
	'(?:(?:and |please )?(?:remind|alert|notify|ping|warn)(?: me)?|(?:(?:with|set|add) )?(?:an? )?(?:reminder|alert|alarm|notification)s?:?)';

const OFFSET_SEPARATOR_PATTERN = new RegExp(`(?: ${BEFORE})?(?:,? and(?: again)?|,) (?!a half)`, 'i');
/** "Remind me 2 days before March 5" states the plan, when the text has no earlier date to count from. */
const NOT_BEFORE_FIRST_DATE = `(?! of | (?:to )?${PHRASE_MASK}(?<=^[^${PHRASE_MASK}]*${PHRASE_MASK}))`;

/** After these words a duration is a distance, an amount of change or one end of a range. */
const NOT_AN_ESTIMATE = String.raw`(?<!\b(?:swim|sprint|dive) (?=\d+ ?m\b)|\b(?:every|to|or|than|last|past|first|extra|of|after|by|back|in|like|the|an?|half|\w+ty(?<=(?:twen|thir|for|fif)ty)) |\bin (?:say|just|only|over|${HEDGE}|${HESITATION}),? |\d ?[-–] ?)`;
/** "100m" and "250m" are distances, and "3M" is a name or millions. */
const NON_DURATION_PATTERN = /^(?:for )?(?:\d+M|\d+00 ?m|(?:2[5-9]|[3-9]\d)\d ?m)$/;

/** "3 Fridays from now", "the Friday before", "the first Monday after". */
export const ENGLISH_WEEKDAY_OFFSET_MATCHER = createWordMatcher(
	`(?:(?<amount>${NUMBER}|(?:the )?${ORDINAL})|the(?: last)?) (?<weekday>${WEEKDAYS.pattern})s? ` +
		`(?:(?<now>from (?:now|today))|${DIRECTION}(?! next\\b| \\d+ ?[ap]m))`,
	({ amount, weekday, now, before }, context) => {
		const duration = { day: parseEnglishNumber(amount ?? '1'), weekdays: [WEEKDAYS.getValue(weekday) ?? 1] };
		return createSchedule(
			now ? addDurationToNow(duration, context) : { offset: { duration, direction: before ? -1 : 1 } },
		);
	},
);

/** The British "a week on Friday" and "two weeks today". */
export const ENGLISH_WEEK_OFFSET_MATCHER = createWordMatcher(
	String.raw`(?<weeks>${AMOUNT} (?:weeks?|fortnight))(?<!\b(?:in|for|once|twice|times|every) \w+ \w+)(?= (?:today|tomorrow|(?:on )?${WEEKDAYS.pattern})\b)`,
	({ weeks }) => createSchedule({ offset: { duration: parseDuration(weeks), direction: 1 } }),
);

function readReminder({ offsets, length }: MatchGroups) {
	const offsetTexts = (offsets ?? length ?? '').replace(/\bthe /gi, 'a ').split(OFFSET_SEPARATOR_PATTERN);
	return offsetTexts.every(text => WHOLE_DURATION_PATTERN.test(text))
		? createReminder(offsetTexts.map(parseDuration))
		: null;
}

/** "remind me 2 weeks before", "alert 1 day and 1 hour before", "with a 10 min reminder". */
export const ENGLISH_REMINDER_MATCHER = createWordMatcher(
	String.raw`(?:${REMIND} (?<offsets>[\w ,.]{2,60}?) ${BEFORE}${NOT_BEFORE_FIRST_DATE}|(?:with (?:an? )?)?(?<length>(?:\d+ ?|(?<=with an? )\w+ )[a-z]+) (?:reminder|alert|warning))${CLAUSE_END}`,
	readReminder,
);

export const ENGLISH_DURATION_MATCHERS = [
	// "a week before" + a date.
	createWordMatcher(
		`(?:in )?(?:(?<duration>${DURATION})|${THE_DAY}|day) ${DIRECTION}(?= ${PHRASE_MASK})`,
		({ duration, article = 'day', before }) =>
			createSchedule({
				offset: {
					duration: parseDuration(duration ?? `a ${article.replace(/night/i, 'day')}`),
					direction: before ? -1 : 1,
				},
				...(/night/i.test(article) && { period: 'night' }),
			}),
	),
	// "in 20 minutes", "3 days from now", "within a week".
	createWordMatcher(
		`(?:(?<prefix>(?<within>within|in (?:less than|under)|in(?= the next))|in)(?:,? (?:about|another|the next|${HEDGE}|${HESITATION}))*,? )?` +
			`(?<duration>${DURATION}|(?<=next )(?:hour|week|month))(?:(?<suffix> from (?:right )?now| later| hence)|'? time|'s time| or so)?(?! (?:before|prior|ahead)\\b(?! ${PHRASE_MASK}))`,
		({ prefix, within, duration = '', suffix }, context) => {
			const parts = addDurationToNow(parseDuration(/^[a-z]+$/i.test(duration) ? `a ${duration}` : duration), context);
			return prefix || suffix ? createSchedule({ ...parts, ...(within && { isDeadline: true }) }) : null;
		},
	),
	// "30m", "1.5h", "for half an hour".
	createWordMatcher(
		String.raw`${NOT_AN_ESTIMATE}(?<prefix>(?:for|(?:it )?takes|(?:should|will) take|est\.?|estimated?:?|allow) )?(?:(?:about|${HEDGE}) )?(?<duration>${DURATION})(?: long)?` +
			String.raw`(?! (?:before|after|early|late|ago|of|from|a day|away|drive|walk)\b|-\d)`,
		({ prefix, duration: durationText }, _context, text) => {
			const duration = parseDuration(durationText);
			if (hasCalendarUnit(duration) || NON_DURATION_PATTERN.test(text)) return null;
			// A singular unit describes the next noun, as in "10 minute workout", and so does the length in "5m cable".
			const canStartText = /^\d/.test(text) && /(?:s|\d(?:h|hr|min)|\d\dm)$/i.test(text);
			const position = prefix ? 'anywhere' : canStartText ? 'edge' : 'clauseEnd';
			return { kind: 'estimate', minutes: duration.minute ?? 0, position };
		},
	),
];
