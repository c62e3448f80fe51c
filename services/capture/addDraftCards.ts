import { MAX_LIST_LINE_COUNT } from '@/config/capture';
import { getCardFields, getPattern, listLines, readDraft, readLine } from '@/lib/quickAdd/readDraft';
import { i18n } from '@/locales/i18n';
import { isSuccess } from '@/services/actions/runAction';
import { showToast } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';
import { createCards } from '@/services/cards/createCards';
import type { QuickAddDraft, QuickAddOptions, QuickAddResult } from '@/types/quickAdd';

import { getDrafts, openDraft, updateDraft } from './drafts';

function readCards(draft: QuickAddDraft, now: Date, options: QuickAddOptions): QuickAddResult[] {
	const lines = listLines(draft.text);
	if (draft.isCardPerLine && lines.length > 1) return lines.map(line => readLine(line, now, options));
	const result = readDraft(draft, now, options);
	return result.title ? [result] : [];
}

/** Adds the current draft to the deck and resolves to the new ids. If the write fails, the draft stays. */
export async function addDraftCards(context: AppContext, options: QuickAddOptions = {}): Promise<string[]> {
	const draft = getDrafts(context).current;
	if (draft.isCardPerLine && listLines(draft.text).length > MAX_LIST_LINE_COUNT) {
		showToast(context, { tone: 'error', message: i18n.t('capture.tooManyLines', { limit: MAX_LIST_LINE_COUNT }) });
		return [];
	}

	const results = readCards(draft, context.adapters.clock.getNow(), options);
	const [firstResult] = results;
	if (!firstResult) return [];

	// Clearing first lets the user type the next card at once, and leaves a second tap nothing to add.
	updateDraft(context, { text: '' });
	const outcome = await createCards(
		context,
		results.map(result => ({ ...getCardFields(result), pattern: getPattern(result), source: draft.source })),
	);
	if (!isSuccess(outcome)) {
		openDraft(context, draft);
		return [];
	}

	const message =
		results.length === 1
			? i18n.t('capture.added', { title: firstResult.title })
			: i18n.t('capture.addedMany', { count: results.length });
	showToast(context, { tone: 'primary', message });
	context.adapters.haptics.play('selection');
	return outcome.value;
}
