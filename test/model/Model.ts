import { millisecondsInDay } from 'date-fns/constants';

import { DELETED_CARD_RETENTION_DAYS } from '@/config/defaults';
import { parseOccurrenceId } from '@/lib/series/occurrenceId';

/** What the user's actions should have done to each card, tracked without any of the app's logic. */
export class Model {
	/** By card id: `{ status, previousStatus, burnedAtMs }`. A status of `purged` means that the row is gone. */
	cards = new Map();
	/** By toast id: the card that the undo reverts, and its earlier entry. */
	undoEntries = new Map();
	/** A backup taken earlier, with the entries of that time. */
	savedBackup = null;

	getStatus(cardId) {
		return this.cards.get(cardId)?.status;
	}

	setStatus(cardId, status, fields = {}) {
		// An open occurrence may lapse or be replaced at any time, so nothing is expected of it.
		if (status === 'open' && parseOccurrenceId(cardId)) this.cards.delete(cardId);
		else this.cards.set(cardId, { status, ...fields });
	}

	recordUndo(toastId, cardId, entry) {
		this.undoEntries.set(toastId, { cardId, entry });
	}

	undo(toastId) {
		const { cardId, entry } = this.undoEntries.get(toastId);
		if (entry) this.cards.set(cardId, entry);
		else this.cards.delete(cardId);
	}

	purgeExpiredCards(nowMs) {
		for (const [cardId, { status, burnedAtMs }] of this.cards) {
			const isExpired = nowMs - burnedAtMs >= DELETED_CARD_RETENTION_DAYS * millisecondsInDay;
			if (status === 'burned' && isExpired) this.setStatus(cardId, 'purged');
		}
	}
}
