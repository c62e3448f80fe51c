import { PRIORITIES } from '@/types/card';

import { CHINESE_VERB } from '../chinese/words';
import { createMatcher, HAN, HAN_PATTERN, joinWords } from '../createMatcher';
import { normalizeText } from '../normalizeText';
import type { Matcher, ParseContext } from '../phrase';

type LabelKind = 'tag' | 'person';

/** Latin, Greek, Cyrillic, kana and Hangul letters. */
const LETTER = String.raw`A-Za-z\u00C0-\u052F\u3040-\u30FF\uAC00-\uD7AF`;
const LABEL_START = String.raw`(?<![${LETTER}\d_&/#@])`;
const TAG_WORD = String.raw`[${LETTER}${HAN}\d_]+`;
const NAME_WORD = String.raw`[${LETTER}][${LETTER}\d_]*`;

const LABEL_PATTERN = new RegExp(
	String.raw`${LABEL_START}(?:#(?<tag>${TAG_WORD}(?:[-/]${TAG_WORD})*)(?<closing>#(?![\w#]))?|` +
		String.raw`@(?!noon\b|midnight\b)(?<person>${NAME_WORD}(?:(?:[-.]|'(?!s\b))${NAME_WORD})*|[${HAN}·]+))`,
	'g',
);

/** An issue number or a hexadecimal colour. */
const NON_TAG_PATTERN = /^(?:\d+(?:[号楼室].*)?|(?=.*\d)[\da-f]{6})$/i;

const TIME_WORD = String.raw`[今明后][天早晚]|[下本这每]个?[周月天]|每[日年]|周[一二三四五六日末]|星期|礼拜|[上下中]午|[早晚]上|月底|\d+[月号日点:]|[一二两三四五六七八九十]+[点号]`;
const TIME_WORD_PATTERN = new RegExp(`^(?:${TIME_WORD})`);
const BOUNDARY_PATTERN = new RegExp(`^(?:${TIME_WORD}|${CHINESE_VERB}|[的说])`);
/** A form of address ends a name: 王老师, 李总. */
const TITLED_NAME_PATTERN = new RegExp(
	`^.{0,3}?${joinWords('妈妈 爸爸 老师 经理 医生 大夫 律师 师傅 主任 教授 老板 阿姨 叔叔 先生 女士 小姐 同学 教练 总监 会计')}|^.[总姐哥叔姨]`,
);
const MIN_NAME_LENGTH = 2;
/** A longer run of Chinese characters is a name and the words after it. */
const MAX_PERSON_LENGTH = 3;

function findKnownName(run: string, names: readonly string[] = []): string | undefined {
	const matchingNames = names.map(normalizeText).filter(name => name && run.startsWith(name));
	return matchingNames.sort((first, second) => second.length - first.length)[0];
}

/** A single character at the end of `run` is more likely part of the name than a verb. */
function findBoundary(run: string, pattern: RegExp): number | undefined {
	for (let index = MIN_NAME_LENGTH; index < run.length - 1; index++) {
		if (pattern.test(run.slice(index))) return index;
	}
	return undefined;
}

function inferTag(run: string, isSpaceDelimited: boolean): string {
	const timeIndex = run.length > 4 ? findBoundary(run, TIME_WORD_PATTERN) : undefined;
	if (timeIndex === undefined && isSpaceDelimited) return run;
	return run.slice(0, timeIndex ?? findBoundary(run, BOUNDARY_PATTERN));
}

function inferPerson(run: string, isSpaceDelimited: boolean): string {
	const titledName = TITLED_NAME_PATTERN.exec(run)?.[0];
	if (titledName) return titledName;
	if (run.length <= MAX_PERSON_LENGTH || run.includes('·')) return run;
	const boundaryIndex = findBoundary(run, BOUNDARY_PATTERN) ?? run.length;
	if (isSpaceDelimited && boundaryIndex === run.length) return run;
	return run.slice(0, boundaryIndex <= MAX_PERSON_LENGTH ? boundaryIndex : MIN_NAME_LENGTH);
}

/** Chinese has no spaces, so a name ends at a known label, else before the first time or verb. */
function findChineseName(run: string, kind: LabelKind, isSpaceDelimited: boolean, context: ParseContext): string {
	const inferredName = kind === 'tag' ? inferTag(run, isSpaceDelimited) : inferPerson(run, isSpaceDelimited);
	// A space on both sides marks a new name, even one that starts like a known one.
	const knownNames =
		isSpaceDelimited && inferredName === run ? [] : context.knownLabels?.[kind === 'tag' ? 'tags' : 'people'];
	return findKnownName(run, context.chosenNames) ?? findKnownName(run, knownNames) ?? inferredName;
}

/** `#tag` and `@person`. */
export const matchLabels: Matcher = (text, context) =>
	[...text.matchAll(LABEL_PATTERN)].flatMap(({ 0: matchedText, index: start, groups = {} }) => {
		const kind: LabelKind = groups.tag ? 'tag' : 'person';
		const run = groups.tag ?? groups.person ?? '';
		const end = start + matchedText.length;
		if (kind === 'tag' && NON_TAG_PATTERN.test(run)) return [];
		if (groups.closing || !HAN_PATTERN.test(run)) return { kind, name: run, start, end };

		const textBefore = text.slice(0, start);
		const isSpaceDelimited =
			end < text.length ? kind === 'tag' || !HAN_PATTERN.test(textBefore.slice(-1)) : /[\s,]$/.test(textBefore);
		const name = findChineseName(run, kind, isSpaceDelimited, context);
		const isUnambiguous = name === run && (isSpaceDelimited || run.length <= MIN_NAME_LENGTH);
		const alternativeNames = [name.slice(0, -1), run.slice(0, name.length + 1)].filter(
			other => other && other !== name,
		);
		return { kind, name, ...(!isUnambiguous && { alternativeNames }), start, end: start + 1 + name.length };
	});

/** A name with spaces or symbols: @"Mary Ann". It precedes the literals, which include quoted text. */
export const QUOTED_LABEL_MATCHER = createMatcher(
	`${LABEL_START}(?<symbol>[#@])["“](?<name>[^"”]+)["”]`,
	({ symbol, name = '' }) => (name.trim() ? { kind: symbol === '#' ? 'tag' : 'person', name: name.trim() } : null),
);

/** A single mark directly after a word is punctuation, and Chinese needs no space around two or three. */
export const PRIORITY_MATCHER = createMatcher(
	String.raw`(?<!\S)!{1,3}(?!\S)|(?<=[${HAN}])!{2,3}(?!\S)|^!{1,3}(?=[\w${HAN}])`,
	(_groups, _context, marks) => ({ kind: 'priority', priority: PRIORITIES[marks.length] ?? 0 }),
);
