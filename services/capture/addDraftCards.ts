import { MAX_LIST_LINE_COUNT } from '@/config/capture';
import { getCardFields, getPattern, listAcceptedOffers, listLines, readDraft, readLine } from '@/lib/quickAdd/draft';
import { i18n } from '@/locales/i18n';
import { isSuccess } from '@/services/actions/runAction';
import { showToast } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';
import { createCards } from '@/services/cards/createCards';
import type { QuickAddDraft, QuickAddOptions, QuickAddResult } from '@/types/quickAdd';

import { getDrafts, openDraft, updateDraft } from './drafts';

function readCards(draft: QuickAddDraft, now: Date, options: QuickAddOptions): QuickAddResult[] {
	const lines = listLines(draft.text);
	if (draft.isCardPerLine && lines.length > 1) return lines.map(line => readLine(line, draft, now, options));
	const result = readDraft(draft, now, options);
	const offeredCards = listAcceptedOffers(draft, result);
	return offeredCards.length > 0 ? offeredCards : [result].filter(card => card.title);
}

/** Adds the current draft's cards, and resolves to their ids. An undo or a failed write restores the draft. */
export async function addDraftCards(
	context: AppContext,
	options: QuickAddOptions = {},
	{ addsToHand = false } = {},
): Promise<string[]> {
	const draft = getDrafts(context).current;
	if (draft.isCardPerLine && listLines(draft.text).length > MAX_LIST_LINE_COUNT) {
		showToast(context, { tone: 'error', message: i18n.t('capture.tooManyLines', { limit: MAX_LIST_LINE_COUNT }) });
		return [];
	}

	const { source, ignoresClosingTime } = draft;
	const newCards = readCards(draft, context.adapters.clock.getNow(), options).map(result => ({
		...getCardFields(result),
		pattern: getPattern(result),
		source,
		ignoresClosingTime,
	}));
	if (newCards.length === 0) return [];

	// Clearing first lets the user type the next card at once, and leaves a second call nothing to add.
	updateDraft(context, { text: '' });
	const outcome = await createCards(context, newCards, { addsToHand, onUndo: async () => openDraft(context, draft) });
	if (!isSuccess(outcome)) {
		openDraft(context, draft);
		return [];
	}
	context.adapters.haptics.play('selection');
	return outcome.value;
}
