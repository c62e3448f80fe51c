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

// A lead-in is any sequence from a closed set of words around a cue, so its exact wording need not be listed.

const ENGLISH_OPENER = joinPatterns(
	HESITATION,
	joinWords('hey hi siri alexa ok okay alright right yeah yes yep so and then also like well now wait actually anyway'),
	'(?<=(?:ok|okay|hey) )google|one more thing',
);
const ENGLISH_REQUEST_WORD = joinPatterns(
	ENGLISH_OPENER,
	joinWords(
		`i i'd i'll you me can could would will please pls kindly just need want wanna gotta got have must mustn't should to do
		not don'?t let set add make create put leave give get in up a an another new quick little friendly gentle`,
	),
);
const CHINESE_OPENER_CHARACTERS = '呃嗯啊哦欸诶唉额哎呀喂嘿哈呢嘛吧那这内个啥什么就是说对了然后还有好的行';
const CHINESE_REQUEST_CHARACTERS = `${CHINESE_OPENER_CHARACTERS}请麻烦拜托唔该你您帮给替我忙手记得到时候等一下千万定要能不可以再想`;
const CHINESE_CUE_CHARACTERS = '自己住低着录别忘提醒叫喊吓设置加建弄添创新条闹钟日程待办备事';

const ENGLISH_REQUEST_CUE = joinPatterns(
	'remind me|(?:note|reminder) to self|reminder(?= to | that )',
	String.raw`(?<=\b(?:set|add|make|create|need|want|like|me|in|put) (?:\w+ ){0,2})(?:reminder|(?:note|task)(?= to | that |[,:]))`,
	'(?<=(?:put|add) .*)(?:on )?my (?:calendar|diary|list)',
);
const CHINESE_REQUEST_CUE = joinPatterns(
	'(?:提醒?|[叫喊])(?:一?[下吓]我|我一?[下吓]|我(?![们的爸妈哥姐弟妹家]))|(?:提醒|记录?|备忘)一?下(?=[ ,:])',
	'(?<=我|帮忙|帮手)记(?:录?一?下|着|住|低)|(?:设[置定]?|[加定建弄]|添加|创建|新建)一?[个条下](?:提醒|待办|备忘)',
);
const ENGLISH_LEAD_IN_CUE = joinPatterns(
	"(?:(?<=(?:n'?t|not) (?:let me )?)forget|remember) to ",
	'(?:reminder|to-?do|task|温馨提[示醒]|提醒|待办) ?: ?',
);
const CHINESE_LEAD_IN_CUE = '(?:(?<!唔)记得|唔记得|记住(?=[ ,])|(?:别|不要|唔好)忘[了记]了?)[ ,]*';

/** Words that ask the app to keep the task: "um, remind me to", 帮我记一下. */
const REQUEST = joinPatterns(
	`(?:${ENGLISH_REQUEST_WORD}[ ,]+)*${ENGLISH_REQUEST_CUE}(?:,? (?:for me|please|again|${HESITATION}))*(?: to| about| that| of|[,:])? `,
	`[${CHINESE_REQUEST_CHARACTERS} ,]{0,12}?${CHINESE_REQUEST_CUE}[ ,:啊哈呀]*`,
);

/** Words that only introduce a task with a date: "don't forget to", 记得, "um so". */
const LEAD_IN = joinPatterns(
	`(?:${ENGLISH_REQUEST_WORD}[ ,]+)*${ENGLISH_LEAD_IN_CUE}`,
	`[${CHINESE_REQUEST_CHARACTERS} ,]{0,12}?${CHINESE_LEAD_IN_CUE}`,
	`(?:${ENGLISH_OPENER}[ ,]+){2,}|(?:ok|okay|so|yeah|alright|hey),? |${HESITATION}[ ,]*(?:那个|就是)?[ ,]*`,
);

/** Chinese has no word boundaries, so these characters are a lead-in only as the whole text before the first phrase. */
const CHINESE_OPENING = joinPatterns(
	`[${CHINESE_OPENER_CHARACTERS} ,]+`,
	`(?=[^${PHRASE_MASK}]*(?:提醒|[别要]忘|记[得住着一下个]|[设加定]一?[个条]))[${CHINESE_REQUEST_CHARACTERS}${CHINESE_CUE_CHARACTERS} ,:]+`,
);

/** "Remind me" stays before an unread time, which would otherwise start the title with its preposition. */
const REQUEST_PATTERN = new RegExp(`^${REQUEST}(?<!\\bme )(?=\\S)`, 'i');
const LEAD_IN_PATTERN = new RegExp(`^(?:${REQUEST}|${LEAD_IN})+(?=\\S)`, 'i');
const OPENING_PATTERN = new RegExp(`^${CHINESE_OPENING}(?=${PHRASE_MASK}.*[^${PHRASE_MASK} ])`);
const CLOSING_PATTERN =
	/(?<=[^ ,])(?:,? (?:(?:and |please )?remind me|don't forget)|[ ,]*(?:(?:记得)?提醒(?:一下)?我(?:一下)?|别忘了))[.。]?$/i;

/** Returns the length of the lead-in of a normalized text. Without a schedule, only a request counts as one. */
export function measureLeadIn(text: string, hasSchedule: boolean): number {
	return (hasSchedule ? LEAD_IN_PATTERN : REQUEST_PATTERN).exec(text)?.[0].length ?? 0;
}

/** Returns the length of the Chinese lead-in that ends at the first phrase of `maskedText`: 就是那个, 帮我加个日程. */
export function measureOpening(maskedText: string): number {
	return OPENING_PATTERN.exec(maskedText)?.[0].length ?? 0;
}

/** Returns the length of a request at the end of a normalized text: "remind me", 别忘了. */
export function measureClosing(text: string): number {
	return CLOSING_PATTERN.exec(text)?.[0].length ?? 0;
}
