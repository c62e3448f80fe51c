import { joinPatterns, joinWords } from './createMatcher';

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

const ENGLISH_OPENER = String.raw`(?:(?:${HESITATION}|please|pls|can you|could you|hey|siri|ok|okay|alright|right|yeah|so|and|also|like),? )*`;
const CHINESE_OPENER = `(?:(?:${HESITATION}|那个|就是|对了|好的?|哎|喂|请|麻烦|你|帮我|帮忙|记得)[ ,]*)*`;

/** Words that ask the app to keep the task: "um, remind me to", 帮我记一下. */
export const REQUEST = joinPatterns(
	`${ENGLISH_OPENER}(?:remind me|(?:set|add|make|create) (?:me )?a (?:reminder|note|task)|note to self)(?: to| about| that| of|[,:])? `,
	String.raw`${CHINESE_OPENER}(?:提醒(?:一下我|我一下|我(?![们的爸妈哥姐弟妹家])|一下(?=[\s,]))|(?<=帮我|帮忙)记(?:一下|下|着)|(?:设置?|加)一?个提醒)[\s,:]*`,
);

/** Words that only introduce a task with a date: "don't forget to", 记得, "um so". */
export const LEAD_IN = joinPatterns(
	`${ENGLISH_OPENER}(?:(?:don'?t|do not) (?:let me )?forget|remember) to `,
	'(?:(?:friendly |gentle |quick )?reminder|to-?do|task|温馨提[示醒]|提醒|待办) ?: ?',
	`${CHINESE_OPENER}(?:记得|别忘了|别忘记|不要忘了|不要忘记)[ ,]*`,
	`(?:(?:so|ok|okay|yeah|alright|${HESITATION}),? ){2,}`,
	`${HESITATION}[ ,]*(?:那个|就是)?[ ,]*`,
);
