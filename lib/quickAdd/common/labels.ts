import { PRIORITIES } from '@/types/card';

import { CHINESE_VERB } from '../chinese/words';
import { createMatcher, HAN } from '../createMatcher';

/** Latin, Greek, Cyrillic, kana and Hangul letters. */
const LETTER = String.raw`A-Za-z\u00C0-\u052F\u3040-\u30FF\uAC00-\uD7AF`;
const LABEL_START = String.raw`(?<![${LETTER}\d_&/#@])`;
const TAG_WORD = String.raw`[${LETTER}${HAN}\d_]+`;
const NAME_WORD = String.raw`[${LETTER}][${LETTER}\d_]*`;

/** An issue number or a hexadecimal colour. */
const NON_TAG_PATTERN = /^(?:\d+(?:[号楼室].*)?|(?=.*\d)[\da-f]{6})$/i;

/** Chinese has no spaces, so a run too long for a name ends at its first verb. */
const CHINESE_NAME = String.raw`[${HAN}]{1,4}(?![${HAN}·])|[${HAN}]{2,4}?(?=${CHINESE_VERB})|[${HAN}·]+`;

/** A name with spaces or symbols: @"Mary Ann". It precedes the literals, which include quoted text. */
export const QUOTED_LABEL_MATCHER = createMatcher(
	`${LABEL_START}(?<symbol>[#@])["“](?<name>[^"”]+)["”]`,
	({ symbol, name = '' }) => (name.trim() ? { kind: symbol === '#' ? 'tag' : 'person', name: name.trim() } : null),
);

export const LABEL_MATCHERS = [
	createMatcher(String.raw`${LABEL_START}#(?<name>${TAG_WORD}(?:[-/]${TAG_WORD})*)(?:#(?!\S))?`, ({ name }) =>
		name && !NON_TAG_PATTERN.test(name) ? { kind: 'tag', name } : null,
	),
	createMatcher(
		String.raw`(?:\bwith )?${LABEL_START}@(?!noon\b|midnight\b)(?<name>${NAME_WORD}(?:(?:[-.]|'(?!s\b))${NAME_WORD})*|${CHINESE_NAME})`,
		({ name }) => (name ? { kind: 'person', name } : null),
	),
	createMatcher(String.raw`(?<!\S)!{1,3}(?!\S)`, (_groups, _context, marks) => ({
		kind: 'priority',
		priority: PRIORITIES[marks.length] ?? 0,
	})),
];
