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
	`^.{0,3}?${joinWords('老师 经理 医生 大夫 律师 师傅 主任 教授 老板 阿姨 叔叔 先生 女士 小姐 同学 教练 总监 会计')}|^.[总姐哥工叔姨]`,
);
const MIN_NAME_LENGTH = 2;
/** A longer run of Chinese characters is a name and the words after it. */
const MAX_NAME_LENGTHS = { tag: 6, person: 3 };

function findKnownName(run: string, names: readonly string[] = []): string | undefined {
	const matchingNames = names.map(normalizeText).filter(name => name && run.startsWith(name));
	return matchingNames.sort((first, second) => second.length - first.length)[0];
}

function findBoundary(run: string, pattern: RegExp): number | undefined {
	for (let index = MIN_NAME_LENGTH; index < run.length; index++) {
		// A single character at the end is more likely part of the name than a verb.
		if (pattern.test(run.slice(index)) && (index < run.length - 1 || run.length > 3)) return index;
	}
	return undefined;
}

/** Chinese has no spaces, so a name ends at a known label, else before the first time or verb. */
function findChineseName(run: string, kind: LabelKind, isSetApart: boolean, context: ParseContext): string {
	const chosenName = findKnownName(run, context.chosenNames);
	if (chosenName) return chosenName;
	const knownName = findKnownName(run, context.knownLabels?.[kind === 'tag' ? 'tags' : 'people']);
	const timeIndex = run.length > 4 ? findBoundary(run, TIME_WORD_PATTERN) : undefined;
	const isShort = run.length <= MAX_NAME_LENGTHS[kind] && timeIndex === undefined;
	if (run.includes('·') || (isSetApart && (isShort || (kind === 'tag' && timeIndex === undefined)))) return run;
	const titledName = kind === 'person' ? TITLED_NAME_PATTERN.exec(run)?.[0] : undefined;
	const endIndex =
		kind === 'tag' ? (timeIndex ?? findBoundary(run, BOUNDARY_PATTERN)) : findBoundary(run, BOUNDARY_PATTERN);
	return (
		knownName ??
		titledName ??
		run.slice(0, endIndex ?? (run.length > MAX_NAME_LENGTHS[kind] + 1 ? MIN_NAME_LENGTH : undefined))
	);
}

/** `#tag` and `@person`. */
export const matchLabels: Matcher = (text, context) =>
	[...text.matchAll(LABEL_PATTERN)].flatMap(({ 0: matchedText, index: start, groups = {} }) => {
		const kind: LabelKind = groups.tag ? 'tag' : 'person';
		const run = groups.tag ?? groups.person ?? '';
		const end = start + matchedText.length;
		if (kind === 'tag' && NON_TAG_PATTERN.test(run)) return [];
		if (groups.closing || !HAN_PATTERN.test(run)) return { kind, name: run, start, end };

		const isSetApart = end < text.length || /[\s,]$/.test(text.slice(0, start));
		const name = findChineseName(run, kind, isSetApart, context);
		const isCertain = name === run && (isSetApart || run.length <= MIN_NAME_LENGTH);
		const alternativeNames = [name.slice(0, -1), run.slice(0, name.length + 1)].filter(
			other => other && other !== name,
		);
		return { kind, name, ...(!isCertain && { alternativeNames }), start, end: start + 1 + name.length };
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
