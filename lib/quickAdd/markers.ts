import { CHINESE_VERB } from './chinese/words';
import { joinPatterns } from './createMatcher';
import { CLAUSE_END, NOT_A_VISIT } from './english/words';
import { HEDGE, HESITATION } from './fillers';
import type { PhraseRun, ScheduleGroup, ScheduleParts, ScheduleRole } from './phrase';

/** Words around a run that give it a role, and leave the title with it. */
interface Marker {
	role: ScheduleRole;
	/** Matches the end of the text before the run. */
	prefix?: RegExp;
	/** Matches the start of the text after the run. */
	suffix?: RegExp;
	isApplicable?: (parts: ScheduleParts, hasRule: boolean) => boolean;
}

const createPrefix = (...sources: string[]) => new RegExp(`${joinPatterns(...sources)}$`, 'i');
const createSuffix = (...sources: string[]) => new RegExp(`^${joinPatterns(...sources)}`, 'i');
const canBoundRule = (parts: ScheduleParts, hasRule: boolean) => hasRule && Boolean(parts.date) && !parts.repetition;

/** 前 is "before" unless it starts a word such as 前往 or 前台. */
const BEFORE = `(?:[之以]前|前(?:(?=${CHINESE_VERB}(?<!进))|(?![往台端任面排门厅后辈夕景进线沿提男女夫妻几]|同事)))`;
/** After these verbs, "for" names the day of the appointment and not its topic. */
const BOOKING_VERB = String.raw`\b(?:book|schedule|reserve|arrange|set|reservation|appointment|appt|reminder|alarm)\w*\b`;
const VERB_WITH_ON = String.raw`\b(?:turn|switch|put|try|log|sign|pass|work|move|carry|keep|leave|get|decide|focus)\b`;
const FROM_THEN_ON = ' ?起(?![床飞来草诉名早])';
const STARTING = String.raw`\b(?:starting|starts|beginning|begins|effective|as of)(?: on| from| at)? `;

/** The first applicable marker wins. */
const MARKERS: Marker[] = [
	{
		role: 'ruleException',
		prefix: createPrefix(
			String.raw`\b(?:except(?: for)?|excluding|excl\.?|(?:but )?not|but|apart from|other than|skip(?:ping)?)(?: on| at)?(?: the)? `,
			'(?:除了|除咗|除去|除|不含|不包括) ?',
		),
		suffix: createSuffix(' ?(?:除外|不算|休息|不用|[以之]外|外(?![出卖面语]))', String.raw` (?:off|excluded)\b`),
		isApplicable: (parts, hasRule) => hasRule && parts.selector?.freq === 'weekly',
	},
	{
		role: 'ruleEnd',
		prefix: createPrefix(
			String.raw`\b(?:(?:up )?until|till?|through|thru|(?:ending|ends)(?: on)?) `,
			'(?:一?直到|持续到|截[止至]到|截至|(?<![签报迟收])[到至]) ?',
		),
		suffix: createSuffix(' ?(?:为止|结束|止)'),
		isApplicable: (parts, hasRule) => canBoundRule(parts, hasRule) && !parts.endDate,
	},
	{
		role: 'ruleStart',
		prefix: createPrefix(STARTING, String.raw`\b(?:from|start) `, '[从自] ?'),
		suffix: createSuffix(' ?开始', FROM_THEN_ON, String.raw` onwards?\b`),
		isApplicable: (parts, hasRule) => canBoundRule(parts, hasRule) && (parts.selector?.byWeekday?.length ?? 1) === 1,
	},
	{
		role: 'deadline',
		prefix: createPrefix(
			String.raw`\b(?:(?:is |are |it's )?due(?: date)?|(?:with a |the )?deadline|ddl)(?: back| in)?(?: is)?(?: on| by| before| of| for| at)? ?[:-]? ?`,
			String.raw`\b(?:${NOT_A_VISIT}(?:(?:at the )?latest )?by(?: no later than| latest)?|(?:at the )?latest(?: on)?(?<!the latest(?<!at the latest))|(?:on or |just |right )?before|b4|prior to|not? later than|nlt|within) `,
			'(?:(?:截[止至](?:日期|时间)?|ddl|deadline) ?[到于是为]?|最[晚迟](?:要?在|到)?|不[晚迟]于|不能晚于|期限) ?:? ?',
		),
		suffix: createSuffix(
			String.raw`,? (?:at the (?:very |absolute )?latest|or (?:sooner|earlier|before)|latest(?=\W*$))\b`,
			' ?(?:deadline|ddl|due)$',
			` ?(?:下班|或)?${BEFORE}(?:截止)?`,
			' ?截止(?!日期|时间)',
		),
	},
	{
		role: 'plan',
		prefix: createPrefix(String.raw`\b(?:from|between) `, '从 ?'),
		suffix: createSuffix('(?:之间|期间)'),
		isApplicable: ({ endDate, endClock, selector }) =>
			Boolean(endDate ?? endClock) || (selector?.byWeekday?.length ?? 1) > 2,
	},
	{
		role: 'plan',
		prefix: createPrefix(
			STARTING,
			'^from ',
			String.raw`\b(?:(?:is )?(?:scheduled|planned|set) for|for(?<=${BOOKING_VERB}.*)) `,
		),
	},
	{ role: 'plan', suffix: createSuffix(FROM_THEN_ON), isApplicable: ({ clock, period }) => !clock && !period },
	{ role: 'plan', prefix: createPrefix(String.raw`\bfor `), isApplicable: ({ clock }) => Boolean(clock) },
	{
		role: 'plan',
		prefix: createPrefix(String.raw`\b(?:on )?(?:this|(?:the )?next) `),
		isApplicable: ({ findDate, selector }) =>
			Boolean(findDate) && selector?.freq !== 'weekly' && selector?.freq !== 'monthly',
	},
	{ role: 'plan', prefix: createPrefix(String.raw`\bon `), isApplicable: ({ selector }) => Boolean(selector) },
	// Before other days "on" may belong to the verb: "turn the heating on tomorrow".
	{
		role: 'plan',
		prefix: createPrefix(String.raw`\bon (?<!${VERB_WITH_ON}.*)`),
		isApplicable: ({ date }) => Boolean(date),
	},
];

/** Words that carry no meaning of their own. They do not make an ambiguous phrase count. */
const NEUTRAL_PREFIX = createPrefix(
	String.raw`(?:(?:${HEDGE}|${HESITATION}|\bat),? ){1,3}`,
	`(?:${HESITATION}|那个啥?|哎呀?)+[ ,]*`,
	String.raw`\b(?:(?:in |during |for )?the week (?:of|commencing|beginning)|w/c) `,
	String.raw`(?:\b(?:when|date|time)|(?<![止名])(?:时间|日期)): ?`,
	'[@~] ?',
	'(?:(?:[敬烦]?请)?(?:务必|必须|一定要|要|需要?)?[赶定]?(?<![现正实存所好自])在|(?:[敬烦]?请|务必|须|需|将|[兹拟谨])*(?<![关对由等终属晚迟])[定订]?于|(?<![服听])从|大概|大约|差不多|可能|估计|尽量|争取|最好|等一?下|[待等一]会儿?) ?',
);
const NEUTRAL_SUFFIX = createSuffix(
	'的时候|的话|呢',
	'[当那]天',
	'左右|(?:的|这个)?样子|[吧喔啊呀啦哦](?!台)(?:大概)?',
	'一整天|全天',
	String.raw`[ -](?:all day|or so|or something|ish|itself|some ?time|I think|I guess|um|uh|maybe)\b`,
);
/** These would be left without a complement when the run ends the clause: "the exam is on Friday". */
const COPULA_PREFIX = createPrefix(
	String.raw`(?<=\w )(?:is|are|will be) `,
	String.raw`(?<=\S )(?:and )?remind me `,
	'(?<=[^,但可就还总])是',
);
/** These would be left without a subject when the run starts the text: "tomorrow is Dad's birthday". */
const COPULA_SUFFIX = createSuffix(' is(?= )', '是(?![否不])');
const CLAUSE_END_PATTERN = new RegExp(`^(?!\\s*\\w)(?:${CLAUSE_END}|。)`, 'i');

function measureMatch(pattern: RegExp | undefined, text: string): number {
	return pattern?.exec(text)?.[0].length ?? 0;
}

/** Returns `run` with the role that the words around it give it, and with its span extended over those words. */
export function applyMarkers(text: string, run: PhraseRun, hasRule: boolean): ScheduleGroup {
	let start = run.start - measureMatch(NEUTRAL_PREFIX, text.slice(0, run.start));
	// In "Friday (Jan 15)" the closing bracket belongs to the run.
	let end = run.end + (/\([^)]*$/.test(text.slice(run.start, run.end)) && text[run.end] === ')' ? 1 : 0);
	end += measureMatch(NEUTRAL_SUFFIX, text.slice(end));
	const textBefore = text.slice(0, start);
	const textAfter = text.slice(end);

	const marker = MARKERS.find(
		({ prefix, suffix, isApplicable }) =>
			(isApplicable?.(run.parts, hasRule) ?? true) && (prefix?.test(textBefore) || suffix?.test(textAfter)),
	);
	start -= measureMatch(marker?.prefix, textBefore);
	end += measureMatch(marker?.suffix, textAfter);
	start -= measureMatch(NEUTRAL_PREFIX, text.slice(0, start));
	if (CLAUSE_END_PATTERN.test(text.slice(end))) start -= measureMatch(COPULA_PREFIX, text.slice(0, start));

	if (text.slice(0, start).trim() === '') end += measureMatch(COPULA_SUFFIX, text.slice(end));

	const role = marker?.role ?? 'plan';
	return {
		...run,
		start,
		end,
		role: role === 'plan' && run.parts.isDeadline ? 'deadline' : role,
		hasMarker: Boolean(marker),
	};
}
