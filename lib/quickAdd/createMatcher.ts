import type { Matcher, ParseContext, PhraseValue, Span } from './phrase';

/** Replaces each character of a recognised phrase, so later patterns skip it and can test for it. */
export const PHRASE_MASK = '\uE000';
/** Replaces each character of text that stays in the title whatever it contains. */
export const LITERAL_MASK = '\uE001';
/** Replaces each character of a phrase that the grammar recognised but that sets no field. */
export const UNREAD_MASK = '\uE002';

export const HAN = String.raw`\u3400-\u9FFF`;
export const HAN_PATTERN = new RegExp(`[${HAN}]`);

export type MatchGroups = Partial<Record<string, string>>;

/** Returns null when the match is not a valid phrase, such as 30 February. */
export type PhraseReader = (groups: MatchGroups, context: ParseContext, matchedText: string) => PhraseValue | null;

export function maskSpans(text: string, spans: readonly Span[], mask: string): string {
	return spans.reduce(
		(result, { start, end }) => result.slice(0, start) + mask.repeat(end - start) + result.slice(end),
		text,
	);
}

/** The pattern compiles on first use, which keeps it out of the app's launch. */
export function createMatcher(source: string, readPhrase: PhraseReader, flags = ''): Matcher {
	let pattern: RegExp | undefined;
	return (text, context) => {
		pattern ??= new RegExp(source, `g${flags}`);
		const phrases: ReturnType<Matcher> = [];
		pattern.lastIndex = 0;
		for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
			const value = readPhrase(match.groups ?? {}, context, match[0]);
			if (value) phrases.push({ ...value, start: match.index, end: match.index + match[0].length });
		}
		return phrases;
	};
}

/** Returns an alternation of patterns, in the given order. */
export function joinPatterns(...sources: string[]): string {
	return `(?:${sources.join('|')})`;
}

function joinLongestFirst(words: readonly string[]): string {
	const sortedWords = [...words].sort((first, second) => second.length - first.length);
	return joinPatterns(...sortedWords).replaceAll(' ', '[ -]+');
}

/** Returns an alternation of the words in `wordList`, which white space separates. */
export function joinWords(wordList: string): string {
	return joinLongestFirst(wordList.trim().split(/\s+/));
}

/** A list of words or phrases, with its pattern and a value for each. A space matches any run of spaces or hyphens. */
interface WordTable<Value> {
	pattern: string;
	getValue(word: string | undefined): Value | undefined;
}

export function createWordTable<Value>(entries: Record<string, Value>): WordTable<Value> {
	const values = new Map(Object.entries(entries));
	return {
		pattern: joinLongestFirst(Object.keys(entries)),
		getValue: word => (word === undefined ? undefined : values.get(word.toLowerCase().replace(/[ -]+/g, ' '))),
	};
}
