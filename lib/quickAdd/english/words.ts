import { createMatcher, createWordTable, joinWords, PHRASE_MASK, type PhraseReader } from '../createMatcher';
import type { DayPeriod, Matcher } from '../phrase';

/** Numbers each group of space-separated spellings from 1. */
function createNumberedTable(spellingGroups: string[]) {
	const entries = spellingGroups.flatMap((group, index) => group.split(' ').map(word => [word, index + 1] as const));
	return createWordTable(Object.fromEntries(entries));
}

export const WEEKDAYS = createNumberedTable([
	'monday mon',
	'tuesday tues tue',
	'wednesday wensday weds wed',
	'thursday thurs thur thu',
	'friday fri',
	'saturday sat',
	'sunday sun',
]);

export const MONTHS = createNumberedTable([
	'january jan',
	'february feb',
	'march mar',
	'april apr',
	'may',
	'june jun',
	'july jul',
	'august aug',
	'september sept sep',
	'october oct',
	'november nov',
	'december dec',
]);

export const DAY_PERIODS = createWordTable<DayPeriod>({
	morning: 'morning',
	morn: 'morning',
	lunchtime: 'noon',
	'lunch time': 'noon',
	afternoon: 'afternoon',
	arvo: 'afternoon',
	evening: 'evening',
	night: 'night',
	nite: 'night',
});

export const WORKDAY = '(?:week|work ?|working |business )day';

/** Words that start a new clause or complement, so the phrase before them does not describe them. */
const FUNCTION_WORD = joinWords(
	`about after and around as at because before beginning but by deadline due each ending every except for from if in
	near of on or please pls re regarding remind since so starting then through till to until via when while with w/
	i we he she they is was are will`,
);

/** The verbs that commonly start a task. A phrase before one of them does not describe it. */
export const TASK_VERB = joinWords(
	`ask bake bring buy call cancel clean collect cook do drop email feed finish fix get give go iron leave make meditate
	meet mow order pack pay pick practice practise prepare put read renew return send sort start stretch submit take
	text tidy vacuum visit walk wash watch water write`,
);

/** Precedes a "by" that is not a particle: "stop by Friday" is a visit, and "renew the bus pass by Friday" a deadline. */
export const NOT_A_VISIT = String.raw`(?<!\b(?:stop|drop|swing|com|pop|pass)(?:e?s|\w?ing) |(?:^|[,;] |\b(?:to|and|I|we|you|will|ll|can|please|pls) )(?:stop|drop|swing|come|pop|pass) )`;

/** The words with which a speaker replaces what they just said. */
export const CORRECTION =
	'(?:[ ,.]+(?:(?:no|wait|sorry|um|uh|scratch that|actually|oh|or rather|I mean|make (?:that|it))[ ,.]+){1,3}|[ ,]*(?:[哦啊呃哎]?(?:不对|不是,|说错了)|[哦啊]不|不,)[ ,]*(?:应该)?是?)';

/** The first code unit of an emoji. */
const EMOJI = String.raw`\u2600-\u27BF\uD83C-\uD83E`;

/** Matches where an English clause ends. */
export const CLAUSE_END = String.raw`(?=\s*(?:$|[,.;:!?()–—${EMOJI}${PHRASE_MASK}]|-[ ${PHRASE_MASK}])|\s+(?:&|${FUNCTION_WORD}(?!\w)))`;

/** Excludes a number that identifies or counts something: "room 9a", "chapter 8". */
export const NOT_AN_IDENTIFIER = String.raw`(?<!\b${joinWords(
	`v version chapters? ch pages? part size score[ds]? rated? room rm unit flat apt steps? episodes? ep season gate seat
	platform terminal number no level lesson week day table line route bus item question exercise section form grade
	year channel issue ticket figure sprint`,
)}\.? ?|第)`;

/** A hyphen before one of these words is a range or a suffix, and before another word it makes a compound. */
const RANGE_END_WORD = String.raw`(?:${MONTHS.pattern}|${WEEKDAYS.pattern}|noon|midnight|ish)\b`;

const WORD_START = String.raw`\b(?=\w)(?<!['$£€¥#]|\d[.:/](?=\d))`;
const WORD_END = String.raw`(?![\w'%°]|-(?!${RANGE_END_WORD})[a-z]|(?<=\d)[.:/]\d)`;

/** Matches whole words only, which excludes "today's", "30-minute", "$5" and the "5h" of "1.5h". */
export function createWordMatcher(source: string, readPhrase: PhraseReader, flags = 'i'): Matcher {
	return createMatcher(`${WORD_START}(?:${source})${WORD_END}`, readPhrase, flags);
}
