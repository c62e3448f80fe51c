import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { RRule } from 'rrule';

import { getIsoWeekday } from '@/lib/dates/localDate';
import { parseQuickAddText } from '@/lib/quickAdd/parseQuickAddText';

export const PHRASE_DIRECTORY = join(process.cwd(), 'test/lib/quickAdd/data');

/** Reads a file of model-labelled phrases: one JSON object a line, with `text`, `now` and `expected`. */
export function readPhrases(path) {
	return readFileSync(resolve(PHRASE_DIRECTORY, path), 'utf8')
		.trim()
		.split('\n')
		.map(line => JSON.parse(line));
}

export function parseFields(text, now = '2027-01-13T09:00', options = {}) {
	const { tokens, offeredCards, ...fields } = parseQuickAddText(text, new Date(now), options);
	return fields;
}

/** Converts an RFC 5545 rule to the fields of a `QuickAddRule`. */
function parseRecurrence(recurrence) {
	const { freq, interval, count, until, byweekday = [], bymonth, bymonthday, bysetpos } = RRule.parseString(recurrence);
	return {
		freq: RRule.FREQUENCIES[freq].toLowerCase(),
		interval,
		count,
		until: until?.toISOString().slice(0, 10),
		byWeekday: byweekday.map(({ weekday }) => weekday + 1),
		bySetPos: bysetpos ?? byweekday[0]?.n,
		byMonth: bymonth,
		byMonthDay: bymonthday,
	};
}

/** Fills in the selectors that a rule takes from its first date, so that equal rules compare equal. */
function normalizeRule({ interval = 1, byWeekday = [], leadDays, ...rule }, startDate) {
	const hasMonthDay = ['monthly', 'yearly'].includes(rule.freq) && !rule.bySetPos;
	return {
		...rule,
		interval,
		byWeekday: rule.freq === 'weekly' && byWeekday.length === 0 ? [getIsoWeekday(startDate)] : [...byWeekday].sort(),
		byMonth: rule.byMonth ?? (rule.freq === 'yearly' ? Number(startDate.slice(5, 7)) : undefined),
		byMonthDay: rule.byMonthDay ?? (hasMonthDay ? Number(startDate.slice(8)) : undefined),
	};
}

/** Labels may give `recurrence` for `rule` and `estimateMinutes` for `estimateMin`. The wording of notes is free. */
export function normalizeFields({ recurrence, rule, estimateMinutes, estimateMin, notes, ...fields }) {
	const anyRule = recurrence ? parseRecurrence(recurrence) : rule;
	const normalizedFields = {
		...fields,
		rule: anyRule && normalizeRule(anyRule, fields.plannedDate ?? fields.dueDate),
		estimateMin: estimateMin ?? estimateMinutes,
		hasNotes: notes ? true : undefined,
	};
	return JSON.parse(JSON.stringify(normalizedFields));
}

const SCHEDULE_FIELDS = ['plannedDate', 'plannedTime', 'dueDate', 'dueTime', 'rule', 'reminderOffsets'];

function isSubsequence(part, whole) {
	let index = 0;
	for (const character of whole) if (part.startsWith(character, index)) index += character.length;
	return index >= part.length;
}

/**
 * `right`: every field and the title are as labelled. `untouched`: no schedule was read, no other field is wrong, and
 * the title has lost no labelled word. `harmful`: anything else, a schedule read in part included.
 */
export function classifyResult(actualFields, expectedFields) {
	const [{ title, ...actual }, { title: expectedTitle, ...expected }] = [actualFields, expectedFields].map(
		normalizeFields,
	);
	if (title === expectedTitle && isDeepStrictEqual(actual, expected)) return 'right';
	const hasOnlyRightAttributes = Object.entries(actual).every(
		([field, value]) => !SCHEDULE_FIELDS.includes(field) && isDeepStrictEqual(value, expected[field]),
	);
	const isMiss = Object.keys(actual).length < Object.keys(expected).length;
	return hasOnlyRightAttributes && isMiss && isSubsequence(expectedTitle, title) ? 'untouched' : 'harmful';
}
