import { CHINESE_VERB } from './chinese/words';
import type { ScheduleParts, Span } from './phrase';

/** The field that a group of schedule phrases sets. `ruleStart` and `ruleEnd` bound a recurrence rule. */
export type ScheduleRole = 'plan' | 'deadline' | 'ruleStart' | 'ruleEnd';

interface Marker {
	role: ScheduleRole;
	/** Matches the end of the text before the group. */
	prefix?: RegExp;
	/** Matches the start of the text after the group. */
	suffix?: RegExp;
}

const RULE_MARKERS: Marker[] = [
	{
		role: 'ruleEnd',
		prefix:
			/(?:\b(?:until|till?|through|thru|(?:ending|ends)(?: on)?) |(?:一?直到|持续到|截[止至]到|截至|(?<![签报迟收])[到至]) ?)$/i,
		suffix: /^ ?(?:为止|结束|止)/,
	},
	{
		role: 'ruleStart',
		prefix: /(?:\b(?:(?:starting|starts|beginning)(?: on| from)?|from) |[从自] ?)$/i,
		suffix: /^ ?(?:开始|起(?![床飞来草]))/,
	},
];

/** 前 is "before" unless it starts a word such as 前往 or 前台. */
const BEFORE = `(?:[之以]前|前(?:(?=${CHINESE_VERB})|(?![往台端任面排门厅后辈夕景进线沿提男女夫妻]|同事)))`;

const DEADLINE_MARKER: Marker = {
	role: 'deadline',
	prefix: new RegExp(
		`(?:${[
			String.raw`\b(?:(?:is |are )?due(?: date)?|(?:with a )?deadline|ddl)(?: back| in)?(?: is| on| by| before| of)? ?:? ?`,
			// "Stop by Friday" is a visit on Friday.
			String.raw`\b(?:(?<!\b(?:stop|drop|swing|come|pop|pass) )by|before|not? later than|within) `,
			'(?:截[止至](?:日期|时间)?[到于是为]?|最[晚迟](?:要?在|到)?|不[晚迟]于|期限) ?:? ?',
		].join('|')})$`,
		'i',
	),
	suffix: new RegExp(
		`^(?: at the latest\\b| ?(?:deadline|ddl|due)$| ?(?:下班)?${BEFORE}(?:截止)?| ?截止(?!日期|时间))`,
		'i',
	),
};

const ON_PREFIX = /\bon $/i;
/** Prepositions that carry no meaning of their own. They do not make an ambiguous phrase count. */
const NEUTRAL_PREFIX =
	/(?:@ ?|(?:(?:务必|必须|一定要|要|需要?|请)?赶?(?<![现正实存所好自])在|(?<![关对由等终属])于|(?<![服听])从) ?)$/;

export interface MarkedSpan extends Span {
	role: ScheduleRole;
	hasMarker: boolean;
}

function measureMatch(pattern: RegExp | undefined, text: string): number {
	return pattern?.exec(text)?.[0].length ?? 0;
}

/** Returns the role that the words around `span` give it, with the span extended over those words. */
export function applyMarkers(text: string, span: Span, parts: ScheduleParts, hasRule: boolean): MarkedSpan {
	const textBefore = text.slice(0, span.start);
	const textAfter = text.slice(span.end);
	const canBoundRule = hasRule && parts.date !== undefined && !parts.repetition;

	for (const { role, prefix, suffix } of canBoundRule ? [...RULE_MARKERS, DEADLINE_MARKER] : [DEADLINE_MARKER]) {
		const prefixLength = measureMatch(prefix, textBefore);
		const suffixLength = measureMatch(suffix, textAfter);
		if (prefixLength === 0 && suffixLength === 0) continue;
		const start = span.start - (prefixLength || measureMatch(NEUTRAL_PREFIX, textBefore));
		return { role, hasMarker: true, start, end: span.end + suffixLength };
	}

	// Only a named day takes "on", which leaves it in "turn the heating on tomorrow".
	const onLength = parts.selector ? measureMatch(ON_PREFIX, textBefore) : 0;
	return {
		role: parts.isDeadline ? 'deadline' : 'plan',
		hasMarker: onLength > 0,
		start: span.start - (onLength || measureMatch(NEUTRAL_PREFIX, textBefore)),
		end: span.end,
	};
}
