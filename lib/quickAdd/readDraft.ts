import { buildDeadline } from '@/lib/cards/deadline';
import { normalizeLabels, removeListMarker } from '@/lib/cards/normalizeCardFields';
import type { QuickAddDraft, QuickAddOptions, QuickAddResult, QuickAddToken } from '@/types/quickAdd';
import type { RecurrencePattern } from '@/types/recurrence';

import { isPersonNamed } from './labelSuggestions';
import { parseQuickAddText } from './parseQuickAddText';
import { splitHeadline } from './splitHeadline';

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
