import { joinPatterns, joinWords, PHRASE_MASK } from './createMatcher';

// Dictated and chatty text surrounds a phrase with words that add nothing to it. They leave the title with the phrase.

/** A sound or word that fills a pause. */
export const HESITATION = joinPatterns(
	String.raw`\b${joinWords('um+ uh+ erm? hmm+ ah oh')}\b`,
	'[呃嗯啊哦欸诶唉额](?!外|度)',
);

/** A word that makes a time approximate or tentative. */
export const HEDGE = joinPatterns(
	String.raw`\b${joinWords('around roughly approx\\.? approximately exactly maybe probably prob perhaps ideally preferably hopefully')}`,
	String.raw`\b(?:some ?time|any ?time|let's say|I think|I guess|(?<!\b(?:would|I|d|you|we|t|looks?) )like)`,
);

// A lead-in is any sequence of a closed set of words around a cue, so its exact wording need not be listed.

const ENGLISH_OPENER = joinPatterns(
	HESITATION,
	joinWords('hey hi siri ok okay alright right yeah yes yep so and also like well now wait actually anyway btw'),
);
const ENGLISH_REQUEST_WORD = joinPatterns(
	ENGLISH_OPENER,
	joinWords(
		`i i'd i'll you me can could would will please pls kindly just need want wanna gotta got have must should to do not
		don'?t dont let set add make create put leave give get in up a an another new quick little friendly gentle`,
	),
);
const CHINESE_OPENER = joinPatterns(
	HESITATION,
	joinWords('那个啥? 这个 那什么 就是说? 对了 然后 还有 好的? 哎呀? 喂 嘿 内个'),
);
const CHINESE_REQUEST_WORD = joinPatterns(
	CHINESE_OPENER,
	joinWords('请 麻烦 拜托 唔该 劳驾 你 您 [帮给替]我 帮忙 帮手 记得 记住 到时候? 千万 一定 要 能不能 可以 再 那 我想'),
);

function createLeadIn(word: string, separator: string, cue: string): string {
	return `(?:${word}${separator})*${cue}`;
}

/** Words that ask the app to keep the task: "um, remind me to", 帮我记一下. */
const REQUEST = joinPatterns(
	createLeadIn(
		ENGLISH_REQUEST_WORD,
		'[ ,]+',
		String.raw`(?:remind me|(?<=\b(?:set|add|make|create|need|want|like|me|in|put) (?:\w+ ){0,2})(?:reminder|(?:note|task)(?= to | that |[,:]))|reminder(?= to)|note to self|(?<=(?:put|add) .*)(?:on )?my (?:calendar|diary|list))(?: for me)?(?:,? ${HESITATION})*(?: to| about| that| of|[,:])? `,
	),
	createLeadIn(
		CHINESE_REQUEST_WORD,
		'[ ,]*',
		String.raw`(?:提醒?(?:一?下我|我一?下|我(?![们的爸妈哥姐弟妹家]))|(?:提醒|记录?|备忘)一?下(?=[\s,:${PHRASE_MASK}])|(?<=我|帮忙|帮手)记(?:录?一?下|着|住|低)|(?:设[置定]?|[加定建弄]|添加|创建|新建)一?[个条下](?:提醒|待办|备忘))[\s,:啊哈呀]*`,
	),
);

/** Words that only introduce a task with a date: "don't forget to", 记得, "um so". */
const LEAD_IN = joinPatterns(
	createLeadIn(ENGLISH_REQUEST_WORD, '[ ,]+', String.raw`(?:(?<=(?:n'?t|not) (?:let me )?)forget|remember) to `),
	createLeadIn(ENGLISH_REQUEST_WORD, ' ', '(?:reminder|to-?do|task|温馨提[示醒]|提醒|待办) ?: ?'),
	createLeadIn(CHINESE_REQUEST_WORD, '[ ,]*', '(?:记得|记住(?=[ ,])|(?:别|不要|唔好)忘[了记]了?)[ ,]*'),
	String.raw`(?:${ENGLISH_OPENER}[ ,]+){2,}|(?:ok|okay|so|yeah|alright|hey),? `,
	`(?:${HESITATION}[ ,]*|${CHINESE_OPENER}(?=[ ,${PHRASE_MASK}]|${CHINESE_OPENER})[ ,]*)`,
);

const REQUEST_PATTERN = new RegExp(`^${REQUEST}(?=\\S)`, 'i');
const LEAD_IN_PATTERN = new RegExp(`^(?:${REQUEST}|${LEAD_IN})+(?=\\S)`, 'i');

/** Returns the length of the lead-in of a normalized text. Without a schedule, only a request counts as one. */
export function measureLeadIn(text: string, hasSchedule: boolean): number {
	return (hasSchedule ? LEAD_IN_PATTERN : REQUEST_PATTERN).exec(text)?.[0].length ?? 0;
}
