import type { Matcher, ParseContext, PhraseValue } from './phrase';

/** Replaces each character of a recognised phrase, so later patterns skip it and can test for it. */
export const PHRASE_MASK = '\uE000';
/** Replaces each character of text that stays in the title whatever it contains. */
export const LITERAL_MASK = '\uE001';

export const HAN = String.raw`\u3400-\u9FFF`;
export const HAN_PATTERN = new RegExp(`[${HAN}]`);

export type MatchGroups = Partial<Record<string, string>>;

/** Returns null when the match is not a valid phrase, such as 30 February. */
type PhraseReader = (groups: MatchGroups, context: ParseContext, matchedText: string) => PhraseValue | null;

export function createMatcher(source: string, readPhrase: PhraseReader, flags = ''): Matcher {
	const pattern = new RegExp(source, `g${flags}`);
	return (text, context) => {
		const phrases: ReturnType<Matcher> = [];
		pattern.lastIndex = 0;
		for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
			const value = readPhrase(match.groups ?? {}, context, match[0]);
			if (value) phrases.push({ ...value, start: match.index, end: match.index + match[0].length });
		}
		return phrases;
	};
}

/** Matches whole words only, which excludes "today's", "30-minute", "$5" and the "5h" of "1.5h". */
export function createWordMatcher(source: string, readPhrase: PhraseReader, flags = 'i'): Matcher {
	return createMatcher(String.raw`\b(?<!['$£€¥#]|\d[.:/])(?:${source})(?![\w'%°]|-[a-z]|[.:/]\d)`, readPhrase, flags);
}

/** Returns an alternation of `words`, longest first. A space matches any run of spaces or hyphens. */
export function joinWords(words: readonly string[]): string {
	const sortedWords = [...words].sort((first, second) => second.length - first.length);
	return `(?:${sortedWords.join('|').replaceAll(' ', '[ -]+')})`;
}

/** A list of words or phrases, with its pattern and a value for each. */
interface WordTable<Value> {
	pattern: string;
	getValue(word: string | undefined): Value | undefined;
}

export function createWordTable<Value>(entries: Record<string, Value>): WordTable<Value> {
	const values = new Map(Object.entries(entries));
	return {
		pattern: joinWords(Object.keys(entries)),
		getValue: word => (word === undefined ? undefined : values.get(word.toLowerCase().replace(/[ -]+/g, ' '))),
	};
}
