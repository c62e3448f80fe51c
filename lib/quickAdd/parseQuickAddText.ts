import { createMoment } from '@/lib/dates/localTime';
import type { QuickAddOptions, QuickAddResult } from '@/types/quickAdd';

import { buildTitle } from './buildTitle';
import { PHRASE_MASK } from './createMatcher';
import { findPhrases, maskSpan, normalizeText } from './findPhrases';
import { createDefaultGroups, groupSchedulePhrases } from './groupSchedulePhrases';
import { resolveAttributes } from './resolveAttributes';
import { resolveSchedule } from './resolveSchedule';
import { splitHeadline } from './splitHeadline';

/**
 * Reads the fields of a card from one line of English, Chinese or both.
 *
 * Matchers find phrases, adjacent schedule phrases form groups, the words around a group give it a role, and the
 * groups resolve to dates. A phrase that sets no field stays in the title. Only the first line or sentence is read.
 */
export function parseQuickAddText(text: string, now: Date, options: QuickAddOptions = {}): QuickAddResult {
	const { headline, notes } = splitHeadline(text);
	const context = { now: createMoment(now), isDayFirst: options.isDayFirst ?? false };
	const normalizedText = normalizeText(headline);
	const foundPhrases = findPhrases(normalizedText, context);
	// An ignored phrase stays masked, so that removing one chip does not change how its neighbors are read.
	const maskedText = foundPhrases.reduce((result, phrase) => maskSpan(result, phrase, PHRASE_MASK), normalizedText);
	const phrases = foundPhrases.filter(phrase => !options.ignoredPhrases?.includes(phrase.text));

	const schedulePhrases = phrases.filter(phrase => phrase.kind === 'schedule');
	const groups = [...groupSchedulePhrases(maskedText, schedulePhrases), ...createDefaultGroups(options)];
	const schedule = resolveSchedule(groups, phrases, context.now);
	const hasEstimate = schedule.fields.estimateMin !== undefined;
	const attributes = resolveAttributes(
		maskedText,
		phrases.filter(phrase => !hasEstimate || phrase.kind !== 'estimate'),
	);

	return {
		title: buildTitle(headline, [...schedule.spans, ...attributes.spans]),
		...(notes && { notes }),
		...schedule.fields,
		...attributes.fields,
		tokens: [...schedule.tokens, ...attributes.tokens],
	};
}
