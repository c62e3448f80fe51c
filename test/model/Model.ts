import { millisecondsInDay } from 'date-fns/constants';

import { DELETED_CARD_RETENTION_DAYS } from '@/config/defaults';
import { parseOccurrenceId } from '@/lib/series/occurrenceId';

/** What the user's actions should have done to each card, tracked without any of the app's logic. */
export class Model {
	/** By card id: `{ status, isSetByUser, previousStatus, burnedAtMs }`. With status `purged` the row is gone. */
	cards = new Map();
	/** The series in which the user did more than finish occurrences, check steps and focus. */
	touchedRuleIds = new Set();
	/** By toast id: the earlier entries of the cards that the undo reverts. */
	undoEntries = new Map();
	/** A backup taken earlier, with the entries of that time. */
	savedBackup = null;

	setStatus(cardId, status, fields = {}) {
		const isSetByUser = this.cards.get(cardId)?.isSetByUser ?? false;
		// An open occurrence that the user has neither edited nor placed may lapse, so nothing is expected of it.
		if (status === 'open' && parseOccurrenceId(cardId) && !isSetByUser) this.cards.delete(cardId);
		else this.cards.set(cardId, { status, isSetByUser, ...fields });
	}

	/** Records that the user edited or placed the open card `cardId`, which must stay from then on. */
	markSetByUser(cardId) {
		this.cards.set(cardId, { status: 'open', isSetByUser: true });
	}

	/** An action on one occurrence can burn, merge or restore others. Those only have to remain in the database. */
	acceptStatusChanges(rows, ruleId, nowMs) {
		for (const card of rows.cards) {
			const entry = this.cards.get(card.id);
			if (card.ruleId !== ruleId || !entry || entry.status === card.status) continue;
			this.setStatus(card.id, card.status, { previousStatus: entry.status, burnedAtMs: nowMs });
		}
	}

	recordUndo(toastId, previousCards) {
		const cardIds = [...new Set([...previousCards.keys(), ...this.cards.keys()])];
		const changedIds = cardIds.filter(cardId => previousCards.get(cardId) !== this.cards.get(cardId));
		this.undoEntries.set(
			toastId,
			changedIds.map(cardId => [cardId, previousCards.get(cardId)]),
		);
	}

	undo(toastId) {
		for (const [cardId, entry] of this.undoEntries.get(toastId)) {
			if (entry) this.cards.set(cardId, entry);
			else this.cards.delete(cardId);
		}
	}

	purgeExpiredCards(nowMs) {
		for (const [cardId, { status, burnedAtMs }] of this.cards) {
			const isExpired = nowMs - burnedAtMs >= DELETED_CARD_RETENTION_DAYS * millisecondsInDay;
			if (status === 'burned' && isExpired) this.setStatus(cardId, 'purged');
		}
	}
}
