import { isOccurrence } from '@/lib/cards/cardState';
import { getExceptionKey } from '@/lib/series/occurrenceId';
import type { Card } from '@/types/card';
import type { Instant } from '@/types/dates';
import type { FocusSession } from '@/types/focus';
import type { RecurrenceException } from '@/types/recurrence';
import type { RowSet } from '@/types/tables';

import { getLastChange, reconcileSeries } from './mergeSeries';

export interface MergeCounts {
	/** Incoming cards that are new. */
	addedCount: number;
	/** Incoming cards that replace an older local version. */
	updatedCount: number;
	/** Incoming cards that change nothing. */
	unchangedCount: number;
	localCardCount: number;
}

/**
 * Merges by id. For cards and rules the newer `updatedAt` wins and a tie keeps the local row. Steps and location
 * reminders follow their card. Exceptions, hands and focus sessions are the union of both sides.
 */
export function mergeRows(local: RowSet, incoming: RowSet): { rows: RowSet; counts: MergeCounts } {
	const exceptions = mergeByKey(local.exceptions, incoming.exceptions, getExceptionKey, shouldReplaceException);
	// Where the two versions of a card belong to different rules, the older version is dropped with its whole series.
	const isCardNewer = (incomingCard: Card, localCard: Card) =>
		incomingCard.ruleId === localCard.ruleId
			? isNewer(incomingCard, localCard)
			: getLastChange(incoming, incomingCard) > getLastChange(local, localCard);
	const incomingCards = omitPurgedOccurrences(incoming.cards, local.cards, exceptions);
	const cards = mergeByKey(local.cards, incomingCards, getId, isCardNewer);

	const localCards = new Set(local.cards);
	const acceptedCardIds = new Set(cards.filter(card => !localCards.has(card)).map(getId));
	const mergeCardChildren = <Row extends { id: string; cardId: string }>(localRows: Row[], incomingRows: Row[]) =>
		mergeByKey(
			localRows.filter(row => !acceptedCardIds.has(row.cardId)),
			incomingRows.filter(row => acceptedCardIds.has(row.cardId)),
			getId,
		);

	const rows = clearDanglingReferences({
		...reconcileSeries({ cards, exceptions, rules: mergeByKey(local.rules, incoming.rules, getId, isNewer) }),
		steps: mergeCardChildren(local.steps, incoming.steps),
		hands: mergeByKey(local.hands, incoming.hands, hand => hand.date),
		focusSessions: mergeFocusSessions(local.focusSessions, incoming.focusSessions),
		locationReminders: mergeCardChildren(local.locationReminders, incoming.locationReminders),
	});
	const localCardIds = new Set(local.cards.map(getId));
	const changedCards = rows.cards.filter(card => acceptedCardIds.has(card.id));
	const addedCount = changedCards.filter(card => !localCardIds.has(card.id)).length;
	const counts = {
		addedCount,
		updatedCount: changedCards.length - addedCount,
		unchangedCount: incoming.cards.length - changedCards.length,
		localCardCount: local.cards.length,
	};
	return { rows, counts };
}

function mergeByKey<Row>(
	localRows: Row[],
	incomingRows: Row[],
	getKey: (row: Row) => string,
	shouldReplace: (incomingRow: Row, localRow: Row) => boolean = () => false,
): Row[] {
	const rowsByKey = new Map(localRows.map(row => [getKey(row), row]));
	for (const incomingRow of incomingRows) {
		const key = getKey(incomingRow);
		const localRow = rowsByKey.get(key);
		if (localRow === undefined || shouldReplace(incomingRow, localRow)) rowsByKey.set(key, incomingRow);
	}
	return [...rowsByKey.values()];
}

function getId(row: { id: string }): string {
	return row.id;
}

function isNewer(incomingRow: { updatedAt: Instant }, localRow: { updatedAt: Instant }): boolean {
	return incomingRow.updatedAt > localRow.updatedAt;
}

/** On the same date a deletion wins, or the occurrence would come back once its card is purged. */
function shouldReplaceException(incomingRow: RecurrenceException, localRow: RecurrenceException): boolean {
	if (incomingRow.recordedDate === localRow.recordedDate) return incomingRow.kind === 'deleted';
	return incomingRow.recordedDate > localRow.recordedDate;
}

/** A deleted occurrence never reappears, even when its card is purged and the backup still holds it as open. */
function omitPurgedOccurrences(incomingCards: Card[], localCards: Card[], exceptions: RecurrenceException[]): Card[] {
	const purgedIds = new Set(exceptions.filter(exception => exception.kind === 'deleted').map(getExceptionKey));
	for (const card of localCards) purgedIds.delete(card.id);
	return incomingCards.filter(card => card.status !== 'open' || !isOccurrence(card) || !purgedIds.has(card.id));
}

/** An ended session replaces its running version. A running session is not imported while another runs here. */
function mergeFocusSessions(localSessions: FocusSession[], incomingSessions: FocusSession[]): FocusSession[] {
	const isRunning = (session: FocusSession) => session.endedAt === null;
	const hasRunningSession = localSessions.some(isRunning);
	return mergeByKey(
		localSessions,
		incomingSessions.filter(session => !(hasRunningSession && isRunning(session))),
		getId,
		(_incomingSession, localSession) => isRunning(localSession),
	);
}

/** A row from one side may refer to a card or a location reminder that the merge did not keep. */
function clearDanglingReferences(rows: RowSet): RowSet {
	const cardIds = new Set(rows.cards.map(getId));
	const locationReminders = rows.locationReminders.filter(location => cardIds.has(location.cardId));
	const locationIds = new Set(locationReminders.map(getId));
	return {
		...rows,
		cards: rows.cards.map(card =>
			card.locationId === null || locationIds.has(card.locationId) ? card : { ...card, locationId: null },
		),
		steps: rows.steps.filter(step => cardIds.has(step.cardId)),
		locationReminders,
		hands: rows.hands.map(hand => ({ ...hand, cardIds: hand.cardIds.filter(cardId => cardIds.has(cardId)) })),
		focusSessions: rows.focusSessions.map(session =>
			session.cardId === null || cardIds.has(session.cardId) ? session : { ...session, cardId: null },
		),
	};
}
