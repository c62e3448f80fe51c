import { buildDeadline } from '@/lib/cards/deadline';
import { normalizeLabels, removeListMarker } from '@/lib/cards/normalizeCardFields';
import type { CardSource } from '@/types/card';
import type { QuickAddDraft, QuickAddOptions, QuickAddResult, QuickAddToken } from '@/types/quickAdd';
import type { RecurrencePattern } from '@/types/recurrence';

import { isPersonNamed } from './labelSuggestions';
import { normalizeText } from './normalizeText';
import { parseQuickAddText } from './parseQuickAddText';
import { splitHeadline } from './title';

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
	const filterRetainedPhrases = (phrases: string[]) =>
		phrases.filter(
			phrase =>
				(isInsertionOrDeletion || removedCount <= retainedCount - phrase.length) &&
				normalizeText(text).includes(normalizeText(phrase)),
		);
	return {
		...draft,
		text,
		ignoredPhrases: filterRetainedPhrases(draft.ignoredPhrases),
		swappedPhrases: filterRetainedPhrases(draft.swappedPhrases),
		chosenNames: filterRetainedPhrases(draft.chosenNames),
	};
}

const LINE_BREAK_PATTERN = /[\r\n\u2028\u2029]+/;

/** Returns the lines that have text, without their list markers. */
export function listLines(text: string): string[] {
	return text
		.split(LINE_BREAK_PATTERN)
		.map(line => removeListMarker(line.trim()))
		.filter(line => line !== '');
}

function addConfirmedPeople(result: QuickAddResult, confirmedPeople: string[]): QuickAddResult {
	const statedPeople = result.people ?? [];
	const namedPeople = confirmedPeople.filter(name => isPersonNamed(result.title, name));
	const people = normalizeLabels([...statedPeople, ...namedPeople]);
	const tokens = people
		.slice(statedPeople.length)
		.map((name): QuickAddToken => ({ kind: 'person', name, phrases: [] }));
	const offeredCards = result.offeredCards?.map(card => addConfirmedPeople(card, confirmedPeople));
	return { ...result, people, tokens: [...result.tokens, ...tokens], offeredCards };
}

/** Reads the whole draft as one card, with the corrections that the user made. */
export function readDraft(draft: QuickAddDraft, now: Date, options: QuickAddOptions): QuickAddResult {
	const { text, ignoredPhrases, swappedPhrases, chosenNames, pageTitle: literalText } = draft;
	const result = parseQuickAddText(text, now, { ...options, ignoredPhrases, swappedPhrases, chosenNames, literalText });
	return addConfirmedPeople(result, draft.confirmedPeople);
}

/** Returns the offered cards of `result`, unless the user declined them or they have no title. */
export function listAcceptedOffers(draft: QuickAddDraft, { offeredCards = [] }: QuickAddResult): QuickAddResult[] {
	return draft.isOfferDeclined ? [] : offeredCards.filter(card => card.title);
}

/** Reads one item of a list. A line such as "Monday" has no other words, so it is kept as the title. */
export function readLine(line: string, draft: QuickAddDraft, now: Date, options: QuickAddOptions): QuickAddResult {
	const result = parseQuickAddText(line, now, { ...options, literalText: draft.pageTitle });
	return result.title ? result : { title: splitHeadline(line).headline, tokens: [] };
}

export function getPattern({ rule, plannedDate }: QuickAddResult): RecurrencePattern | null {
	return rule && plannedDate ? { ...rule, startDate: plannedDate } : null;
}

export function getCardFields(result: QuickAddResult) {
	return {
		title: result.title,
		notes: result.notes ?? '',
		plannedDate: result.plannedDate ?? null,
		plannedTime: result.plannedTime ?? null,
		...buildDeadline(result.dueDate ?? null, result.dueTime ?? null),
		reminderOffsets: result.reminderOffsets ?? null,
		priority: result.priority ?? 0,
		estimateMin: result.estimateMin ?? null,
		tags: result.tags ?? [],
		people: result.people ?? [],
	};
}
