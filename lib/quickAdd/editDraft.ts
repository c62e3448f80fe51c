import type { CardSource } from '@/types/card';
import type { QuickAddDraft } from '@/types/quickAdd';

import { normalizeText } from './normalizeText';

/** A browser shares a page as its title, then its URL. */
const SHARED_PAGE_PATTERN = /^\s*(\S[^\r\n]{0,1000}?)\s*https?:\/\/\S+\s*$/;

export function createDraft(text = '', source: CardSource = 'typed'): QuickAddDraft {
	return {
		text,
		source,
		pageTitle: (source === 'share' && SHARED_PAGE_PATTERN.exec(text)?.[1]) || '',
		ignoredPhrases: [],
		swappedPhrases: [],
		chosenNames: [],
		confirmedPeople: [],
		isCardPerLine: false,
		isOfferDeclined: false,
		ignoresClosingTime: false,
	};
}

/** Returns the number of characters at the start and end of `previousText` that `text` still has. */
function countRetainedCharacters(previousText: string, text: string): number {
	const maxCount = Math.min(previousText.length, text.length);
	let prefixLength = 0;
	while (prefixLength < maxCount && previousText[prefixLength] === text[prefixLength]) prefixLength++;
	let suffixLength = 0;
	while (prefixLength + suffixLength < maxCount && previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)) {
		suffixLength++;
	}
	return prefixLength + suffixLength;
}

/** A correction belongs to its words in their sentence. It ends when they are deleted or the sentence is replaced. */
export function replaceDraftText(draft: QuickAddDraft, text: string): QuickAddDraft {
	if (text === '') return createDraft();
	const retainedCount = countRetainedCharacters(draft.text, text);
	const removedCount = draft.text.length - retainedCount;
	const isInsertionOrDeletion = retainedCount === Math.min(draft.text.length, text.length);
	const keepPresent = (phrases: string[]) =>
		phrases.filter(
			phrase =>
				(isInsertionOrDeletion || removedCount <= retainedCount - phrase.length) &&
				normalizeText(text).includes(normalizeText(phrase)),
		);
	return {
		...draft,
		text,
		ignoredPhrases: keepPresent(draft.ignoredPhrases),
		swappedPhrases: keepPresent(draft.swappedPhrases),
		chosenNames: keepPresent(draft.chosenNames),
	};
}
