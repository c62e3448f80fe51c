import { createMatcher, HAN, joinWords } from '../createMatcher';
import type { PhraseValue } from '../phrase';

const FILE_EXTENSIONS = 'pdf docx? xlsx? pptx? csv txt md zip png jpe?g mp[34] json com org net io cn';
const WEEKDAY_NAME_PREFIXES = 'cyber ash palm shrove maundy giving taco casual ruby freaky manic tgi';
const WEEKDAY_NAME_SUFFIXES = 'school roast paper times best market addams';
const WEEKDAY = '(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day';

const readLiteral = (): PhraseValue => ({ kind: 'literal' });

/** Text that stays in the title even when it contains a date. */
export const LITERAL_MATCHERS = [
	createMatcher(String.raw`\b(?:[A-Za-z]{2,12}://|www\.)[^\s${HAN}]+`, readLiteral),
	createMatcher(String.raw`\b[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+`, readLiteral),
	createMatcher(String.raw`\b[\w-]{1,64}\.${joinWords(FILE_EXTENSIONS)}\b(?:/[^\s${HAN}]*)?`, readLiteral, 'i'),
	createMatcher(String.raw`《[^》]*》?|“[^”]*”|「[^」]*」|"[^"]*"|\x60[^\x60]*\x60|(?<!\S)'[^']+'(?!\w)`, readLiteral),
	createMatcher(
		String.raw`\b${joinWords(WEEKDAY_NAME_PREFIXES)} ${WEEKDAY}s?\b|\b${WEEKDAY} ${joinWords(WEEKDAY_NAME_SUFFIXES)}\b(?! run)|\b24/7\b|黑色星期[五六]|圣周[四五六]`,
		readLiteral,
		'i',
	),
	// Capitals mark the name of a work or a publication, unless the whole text is in title case.
	createMatcher(
		[
			String.raw`\b${WEEKDAY} (?:Night|Morning) [A-Z][a-z]+`,
			String.raw`\b(?:The Day After|[A-Z]\w+(?: of)?) (?:Today|Tomorrow|Tonight|Daily|Weekly|Monthly)\b(?<=\b[a-z]+ .*)`,
			String.raw`\b(?:Today|Tomorrow|Tonight)(?: [A-Z][a-z]+)+(?= [a-z]|$)(?<=\b[a-z]+ .*)`,
			String.raw`\b(?:\d+|[A-Z][a-z]+) (?:Minutes|Hours|Days|Weeks|Years)\b(?<=\b(?:[a-z]{3,}|Watch|Read) .*)`,
			String.raw`Friday the 13th(?<=[Ww]atch .{15})`,
		].join('|'),
		readLiteral,
	),
	// No rule repeats by the lunar month, and a Gregorian one would fall on other days.
	createMatcher(
		`(?:[农阴旧]历的?每个?月的?|每个?月的?[农阴旧]历的?|每个?月的?(?=初[一二三四五六七八九十](?![次个些下起定点])))` +
			String.raw`(?:[、和与及]?[初廿一二三四五六七八九十\d]{1,4}[日号]?(?![点时:\d])){0,4}`,
		readLiteral,
	),
	// A past week or month describes the task and does not schedule it.
	createMatcher(
		String.raw`(?<![早晚马网线路])上+个?(?:(?:周|星期|礼拜)[一二三四五六日天末]|月(?:\d+[号日]|[底末初]))`,
		readLiteral,
	),
];
