import { MAX_EARLIER_DRAFT_COUNT, QUICK_ADD_DRAFT_FLAG } from '@/config/capture';
import type { AppContext } from '@/services/app/AppContext';
import { setFlag } from '@/services/app/flags';
import type { CardSource } from '@/types/card';
import type { QuickAddDraft } from '@/types/quickAdd';

export interface Drafts {
	current: QuickAddDraft;
	/** Drafts that shared or linked text displaced, most recent first. */
	earlier: QuickAddDraft[];
}

export function createDraft(text = '', source: CardSource = 'typed'): QuickAddDraft {
	return { text, source, ignoredPhrases: [], confirmedPeople: [], isCardPerLine: false };
}

export function parseDrafts(flagValue: string | undefined): Drafts {
	return flagValue === undefined ? { current: createDraft(), earlier: [] } : JSON.parse(flagValue);
}

export function getDrafts({ store }: AppContext): Drafts {
	return parseDrafts(store.getState().flags[QUICK_ADD_DRAFT_FLAG]);
}

/** Drafts are stored on every change, so they survive a dismissal and a restart. */
function saveDrafts(context: AppContext, drafts: Drafts): void {
	const isEmpty = drafts.current.text === '' && drafts.earlier.length === 0;
	void setFlag(context, QUICK_ADD_DRAFT_FLAG, isEmpty ? null : JSON.stringify(drafts));
}

/** Emptying the text also resets the source and the removed chips. */
export function updateDraft(context: AppContext, changes: Partial<QuickAddDraft>): void {
	const { current, earlier } = getDrafts(context);
	saveDrafts(context, { current: changes.text === '' ? createDraft() : { ...current, ...changes }, earlier });
}

/** Makes `draft` the current one, and keeps the text that it displaces as an earlier draft. */
export function openDraft(context: AppContext, draft: QuickAddDraft): void {
	const { current, earlier } = getDrafts(context);
	const otherDrafts = [current, ...earlier].filter(({ text }) => text.trim() !== '' && text !== draft.text);
	saveDrafts(context, { current: draft, earlier: otherDrafts.slice(0, MAX_EARLIER_DRAFT_COUNT) });
}
