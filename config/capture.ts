export const LINK_SCHEME = 'handful';

export const QUICK_ADD_DRAFT_FLAG = 'quickAddDrafts';
/** Set from the arrival of shared text until the sheet opens. */
export const QUICK_ADD_REQUESTED_FLAG = 'isQuickAddRequested';
export const MAX_EARLIER_DRAFT_COUNT = 5;
/** With MAX_EARLIER_DRAFTS_LENGTH, this keeps the stored drafts under the 2 MB that Android reads as one value. */
export const MAX_DRAFT_LENGTH = 200_000;
export const MAX_EARLIER_DRAFTS_LENGTH = MAX_DRAFT_LENGTH + 50_000;
/** Bounds the time that adding a pasted list takes. */
export const MAX_LIST_LINE_COUNT = 500;

export const FINISH_LINK_FLAG = 'lastFinishLink';
/** A finish link that arrives within this time of the previous one is the same request delivered again. */
export const FINISH_LINK_DUPLICATE_WINDOW_MS = 30_000;
