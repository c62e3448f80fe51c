import { createWordTable, joinPatterns } from '../createMatcher';

const CARDINAL_WORDS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
	sixteen seventeen eighteen nineteen`.split(/\s+/);
const ORDINAL_WORDS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
	fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`.split(/\s+/);
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const NUMBER_WORDS = createWordTable<number>({
	...Object.fromEntries(CARDINAL_WORDS.map((word, index) => [word, index + 1])),
	...Object.fromEntries(ORDINAL_WORDS.map((word, index) => [word, index + 1])),
	...Object.fromEntries(TENS_WORDS.map((word, index) => [word, (index + 2) * 10])),
	twentieth: 20,
	thirtieth: 30,
});

const UNIT_WORD = `(?:${CARDINAL_WORDS.slice(0, 9).join('|')})`;
const COMPOUND_WORD = `(?:${TENS_WORDS.join('|')})(?:[ -]${UNIT_WORD})?`;

export const NUMBER_WORD = String.raw`(?:${COMPOUND_WORD}|${CARDINAL_WORDS.join('|')})\b`;
export const NUMBER = String.raw`(?:\d{1,3}|${NUMBER_WORD})`;
/** A number before a unit: "1.5", "1/2", "a", "half an", "a couple of", "two and a half". */
export const AMOUNT = joinPatterns(
	String.raw`\d{1,2}\.\d{1,2}|[13]/[24]`,
	String.raw`(?:a )?(?:half|quarter of)(?: an?)?\b|three quarters of an`,
	String.raw`(?:a )?couple(?: of)?\b`,
	String.raw`(?:${NUMBER}|an?\b)(?: and an? half)?`,
);
export const HOUR = String.raw`(?:\d{1,2}|(?:${CARDINAL_WORDS.slice(0, 12).join('|')})\b)`;
/** The minutes of a spoken time: "oh five", "fifteen", "forty five". */
export const MINUTE_WORD = String.raw`(?:oh? ${UNIT_WORD}|${COMPOUND_WORD}|${CARDINAL_WORDS.slice(9).join('|')})\b`;
export const ORDINAL = String.raw`(?:\d{1,2}(?:st|nd|rd|th)|(?:(?:twenty|thirty)[ -])?(?:${ORDINAL_WORDS.join('|')})|twentieth|thirtieth)`;

/** Reads text that one of this module's patterns matched. Returns 0 for undefined. */
export function parseEnglishNumber(text = '0'): number {
	const [wholeText = '', halfText] = text.split(/ and an? /i);
	if (halfText) return parseEnglishNumber(wholeText) + 0.5;
	if (/^\d/.test(text)) return parseFloat(text) / Number(text.split('/')[1] ?? 1);
	if (/quarter/i.test(text)) return /three/i.test(text) ? 0.75 : 0.25;
	if (/half/i.test(text)) return 0.5;
	if (/couple/i.test(text)) return 2;
	if (/^an?$/i.test(text)) return 1;
	return text.split(/[ -]+/).reduce((sum, word) => sum + (NUMBER_WORDS.getValue(word) ?? 0), 0);
}
