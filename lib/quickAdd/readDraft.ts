import { buildDeadline } from '@/lib/cards/deadline';
import { normalizeLabels } from '@/lib/cards/normalizeCardFields';
import type { CardFields } from '@/types/card';
import type { QuickAddDraft, QuickAddOptions, QuickAddResult, QuickAddToken } from '@/types/quickAdd';
import type { RecurrencePattern } from '@/types/recurrence';

import { isPersonNamed } from './labelSuggestions';
import { parseQuickAddText } from './parseQuickAddText';
import { splitHeadline } from './splitHeadline';

const LINE_BREAK_PATTERN = /[\r\n\u2028\u2029]+/;
/** A bullet, a number or a checkbox at the start of a list item. */
const LIST_MARKER_PATTERN = /^(?:[-*+–]\s+|[•·▪◦☐□]\s*|\d{1,3}(?:[.)]\s+|[、）]\s*|\.(?=[^\d\s])))?(?:\[[ x]?\]\s*)?/i;

/** Returns the lines that have text, without their list markers. */
export function listLines(text: string): string[] {
	return text
		.split(LINE_BREAK_PATTERN)
		.map(line => line.trim().replace(LIST_MARKER_PATTERN, ''))
		.filter(line => line !== '');
}

/** Reads the whole draft as one card. */
export function readDraft(draft: QuickAddDraft, now: Date, options: QuickAddOptions): QuickAddResult {
	const result = parseQuickAddText(draft.text, now, { ...options, ignoredPhrases: draft.ignoredPhrases });
	const statedPeople = result.people ?? [];
	const namedPeople = draft.confirmedPeople.filter(name => isPersonNamed(result.title, name));
	const people = normalizeLabels([...statedPeople, ...namedPeople]);
	const tokens = people
		.slice(statedPeople.length)
		.map((name): QuickAddToken => ({ kind: 'person', name, phrases: [] }));
	return { ...result, people, tokens: [...result.tokens, ...tokens] };
}

/** Reads one item of a list. A line such as "Monday" has no other words, so it is kept as the title. */
export function readLine(line: string, now: Date, options: QuickAddOptions): QuickAddResult {
	const result = parseQuickAddText(line, now, options);
	return result.title ? result : { title: splitHeadline(line).headline, tokens: [] };
}

export function getPattern({ rule, plannedDate }: QuickAddResult): RecurrencePattern | null {
	return rule && plannedDate ? { ...rule, startDate: plannedDate } : null;
}

export function getCardFields(result: QuickAddResult): CardFields {
	return {
		title: result.title,
		notes: result.notes ?? '',
		plannedDate: result.plannedDate ?? null,
		plannedTime: result.plannedTime ?? null,
		...buildDeadline(result.dueDate ?? null, result.dueTime ?? null),
		priority: result.priority ?? 0,
		estimateMin: result.estimateMin ?? null,
		tags: result.tags ?? [],
		people: result.people ?? [],
		reminderOffsets: null,
		repeatsReminder: false,
		ignoresClosingTime: false,
	};
}
