import { MAX_TITLE_LENGTH } from '@/config/limits';
import type { KnownLabels } from '@/types/quickAdd';

interface LabelCompletion {
	kind: 'tag' | 'person';
	name: string;
	/** The draft text after the user picks this completion. */
	completedText: string;
}

const MAX_SUGGESTION_COUNT = 6;
const PARTIAL_LABEL_PATTERN = /(?<![A-Za-z\d])([#＃@＠])([^\s#＃@＠]*)$/;
const WORD_CHARACTER_PATTERN = /[a-z\d]/;

/** Quotes a name that the parser would otherwise end early, as at the space in "Mary Ann". */
function quoteName(name: string): string {
	return /^(?:[A-Za-z]\w*|[\u3400-\u9FFF]{1,4})$/.test(name) ? name : `"${name}"`;
}

/** Returns the known tags or people that contain the `#` or `@` word at the end of `text`, prefix matches first. */
export function listLabelCompletions(
	text: string,
	knownLabels: KnownLabels,
	usedLabels: KnownLabels,
): LabelCompletion[] {
	const [, symbol, partialName] = PARTIAL_LABEL_PATTERN.exec(text.slice(-MAX_TITLE_LENGTH)) ?? [];
	if (symbol === undefined || partialName === undefined) return [];

	const kind = /[#＃]/.test(symbol) ? 'tag' : 'person';
	const field = kind === 'tag' ? 'tags' : 'people';
	const query = partialName.toLowerCase();
	const usedNames = usedLabels[field].map(name => name.toLowerCase());
	const textBefore = text.slice(0, text.length - partialName.length);
	const getMatchIndex = (name: string) => name.toLowerCase().indexOf(query);
	return knownLabels[field]
		.filter(name => getMatchIndex(name) !== -1 && !usedNames.includes(name.toLowerCase()))
		.sort((first, second) => Math.sign(getMatchIndex(first)) - Math.sign(getMatchIndex(second)))
		.slice(0, MAX_SUGGESTION_COUNT)
		.map(name => ({ kind, name, completedText: `${textBefore}${quoteName(name)} ` }));
}

/** A Latin name must be a whole word, so that "Al" is not found in "call". */
export function isPersonNamed(title: string, name: string): boolean {
	const text = title.toLowerCase();
	const key = name.toLowerCase();
	const continuesWord = (edgeIndex: number, neighborIndex: number) =>
		WORD_CHARACTER_PATTERN.test(text.charAt(edgeIndex)) && WORD_CHARACTER_PATTERN.test(text.charAt(neighborIndex));

	for (let index = text.indexOf(key); key.length > 1 && index !== -1; index = text.indexOf(key, index + 1)) {
		const end = index + key.length;
		if (!continuesWord(index, index - 1) && !continuesWord(end - 1, end)) return true;
	}
	return false;
}

/** Returns the known people whom `title` names without `@`. */
export function listNamedPeople(title: string, knownPeople: readonly string[], usedPeople: string[]): string[] {
	const usedNames = usedPeople.map(name => name.toLowerCase());
	return knownPeople
		.filter(name => !usedNames.includes(name.toLowerCase()) && isPersonNamed(title, name))
		.slice(0, MAX_SUGGESTION_COUNT);
}
