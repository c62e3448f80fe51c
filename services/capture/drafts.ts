import * as v from 'valibot';

import {
	MAX_DRAFT_LENGTH,
	MAX_EARLIER_DRAFT_COUNT,
	MAX_EARLIER_DRAFTS_LENGTH,
	QUICK_ADD_DRAFT_FLAG,
} from '@/config/capture';
import { parseJsonFlag } from '@/lib/parseJsonFlag';
import { createDraft, replaceDraftText } from '@/lib/quickAdd/draft';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';
import { setFlag } from '@/services/app/flags';
import { CARD_SOURCES } from '@/types/card';
import type { QuickAddDraft } from '@/types/quickAdd';

export interface Drafts {
	current: QuickAddDraft;
	/** Drafts that shared or linked text displaced, most recent first. */
	earlier: QuickAddDraft[];
}

/** The length of a draft's start that a toast quotes. */
const EXCERPT_LENGTH = 40;

const optionalStrings = v.optional(v.array(v.string()), []);
const optionalBoolean = v.optional(v.boolean(), false);
const DRAFT_SCHEMA = v.object({
	text: v.string(),
	source: v.picklist(CARD_SOURCES),
	pageTitle: v.optional(v.string(), ''),
	ignoredPhrases: optionalStrings,
	swappedPhrases: optionalStrings,
	chosenNames: optionalStrings,
	confirmedPeople: optionalStrings,
	isCardPerLine: optionalBoolean,
	isOfferDeclined: optionalBoolean,
	ignoresClosingTime: optionalBoolean,
});
const DRAFTS_SCHEMA = v.object({ current: DRAFT_SCHEMA, earlier: v.array(DRAFT_SCHEMA) });

/** An unset or unreadable `flagValue` gives an empty draft. */
export function parseDrafts(flagValue: string | undefined): Drafts {
	return parseJsonFlag(flagValue, DRAFTS_SCHEMA) ?? { current: createDraft(), earlier: [] };
}

export function getDrafts({ store }: AppContext): Drafts {
	return parseDrafts(store.getState().flags[QUICK_ADD_DRAFT_FLAG]);
}

/** Drafts are stored on every change, so they survive a dismissal and a restart. A toast reports text that is cut. */
function saveDrafts(context: AppContext, { current, earlier }: Drafts): void {
	let { text } = current;
	if (text.length > MAX_DRAFT_LENGTH) {
		text = text.slice(0, MAX_DRAFT_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
		const limit = MAX_DRAFT_LENGTH.toLocaleString('en-US');
		showToast(context, { tone: 'error', message: i18n.t('capture.draftTruncated', { limit }) });
	}
	const isEmpty = text === '' && earlier.length === 0;
	void setFlag(
		context,
		QUICK_ADD_DRAFT_FLAG,
		isEmpty ? null : JSON.stringify({ current: { ...current, text }, earlier }),
	);
}

/** Emptying the text also resets the source and the corrections. */
export function updateDraft(context: AppContext, { text, ...changes }: Partial<QuickAddDraft>): void {
	const { current, earlier } = getDrafts(context);
	const editedDraft = text === undefined ? current : replaceDraftText(current, text);
	saveDrafts(context, { current: { ...editedDraft, ...changes }, earlier });
}

/** Returns the drafts that fit the limits. The user's own words come first, as shared text can be shared again. */
function selectKeptDrafts(drafts: QuickAddDraft[]): QuickAddDraft[] {
	const isUserAuthored = ({ source }: QuickAddDraft) => source === 'typed' || source === 'voice';
	const keptDrafts: QuickAddDraft[] = [];
	let totalLength = 0;
	for (const draft of [...drafts.filter(isUserAuthored), ...drafts.filter(draft => !isUserAuthored(draft))]) {
		if (keptDrafts.length === MAX_EARLIER_DRAFT_COUNT || totalLength + draft.text.length > MAX_EARLIER_DRAFTS_LENGTH)
			continue;
		keptDrafts.push(draft);
		totalLength += draft.text.length;
	}
	return drafts.filter(draft => keptDrafts.includes(draft));
}

/** Makes `draft` the current one, and keeps the text that it displaces. A toast names a draft that no longer fits. */
export function openDraft(context: AppContext, draft: QuickAddDraft): void {
	const { current, earlier } = getDrafts(context);
	const otherDrafts = [current, ...earlier].filter(({ text }) => text.trim() !== '' && text !== draft.text);
	const keptDrafts = selectKeptDrafts(otherDrafts);
	const droppedDrafts = otherDrafts.filter(otherDraft => !keptDrafts.includes(otherDraft));
	if (droppedDrafts[0]) {
		const text = droppedDrafts[0].text.slice(0, EXCERPT_LENGTH);
		showToast(context, {
			tone: 'info',
			message: i18n.t('capture.draftDropped', { count: droppedDrafts.length, text }),
		});
	}
	saveDrafts(context, { current: draft, earlier: keptDrafts });
}
