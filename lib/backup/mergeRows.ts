import { createOccurrenceId } from '@/lib/series/occurrenceId';
import type { Card } from '@/types/card';
import type { Instant } from '@/types/dates';
import type { FocusSession } from '@/types/focus';
import type { RecurrenceException } from '@/types/recurrence';
import type { RowSet } from '@/types/tables';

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
 * reminders follow their card. Exceptions, hands and focus sessions are united.
 */
export function mergeRows(local: RowSet, incoming: RowSet): { rows: RowSet; counts: MergeCounts } {
	const exceptions = uniteRows(local.exceptions, incoming.exceptions, getExceptionKey, isRecordedLater);
	const cards = uniteRows(local.cards, omitPurgedOccurrences(incoming.cards, local.cards, exceptions), getId, isNewer);

	const localCards = new Set(local.cards);
	const acceptedCardIds = new Set(cards.filter(card => !localCards.has(card)).map(getId));
	const mergeCardChildren = <Row extends { id: string; cardId: string }>(localRows: Row[], incomingRows: Row[]) =>
		uniteRows(
			localRows.filter(row => !acceptedCardIds.has(row.cardId)),
			incomingRows.filter(row => acceptedCardIds.has(row.cardId)),
			getId,
		);

	const rows = clearDanglingReferences({
		cards,
		steps: mergeCardChildren(local.steps, incoming.steps),
		rules: uniteRows(local.rules, incoming.rules, getId, isNewer),
		exceptions,
		hands: uniteRows(local.hands, incoming.hands, hand => hand.date),
		focusSessions: mergeFocusSessions(local.focusSessions, incoming.focusSessions),
		locationReminders: mergeCardChildren(local.locationReminders, incoming.locationReminders),
	});
	const addedCount = cards.length - local.cards.length;
	const counts = {
		addedCount,
		updatedCount: acceptedCardIds.size - addedCount,
		unchangedCount: incoming.cards.length - acceptedCardIds.size,
		localCardCount: local.cards.length,
	};
	return { rows, counts };
}

function uniteRows<Row>(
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

function getExceptionKey(exception: RecurrenceException): string {
	return createOccurrenceId(exception.ruleId, exception.occurrenceDate);
}

function isNewer(incomingRow: { updatedAt: Instant }, localRow: { updatedAt: Instant }): boolean {
	return incomingRow.updatedAt > localRow.updatedAt;
}

function isRecordedLater(incomingRow: RecurrenceException, localRow: RecurrenceException): boolean {
	return incomingRow.recordedDate > localRow.recordedDate;
}

/** A deleted occurrence never reappears, even when its card is purged and the backup still holds it as open. */
function omitPurgedOccurrences(incomingCards: Card[], localCards: Card[], exceptions: RecurrenceException[]): Card[] {
	const purgedIds = new Set(exceptions.filter(exception => exception.kind === 'deleted').map(getExceptionKey));
	for (const card of localCards) purgedIds.delete(card.id);
	return incomingCards.filter(card => card.status !== 'open' || !purgedIds.has(card.id));
}

/** An ended session replaces its running version. A running session is not imported while another runs here. */
function mergeFocusSessions(localSessions: FocusSession[], incomingSessions: FocusSession[]): FocusSession[] {
	const isRunning = (session: FocusSession) => session.endedAt === null;
	const hasRunningSession = localSessions.some(isRunning);
	return uniteRows(
		localSessions,
		incomingSessions.filter(session => !(hasRunningSession && isRunning(session))),
		getId,
		(_incomingSession, localSession) => isRunning(localSession),
	);
}

/** A row from one side may refer to a card or a location reminder that the merge did not keep. */
function clearDanglingReferences(rows: RowSet): RowSet {
	const cardIds = new Set(rows.cards.map(getId));
	const locationIds = new Set(rows.locationReminders.map(getId));
	return {
		...rows,
		cards: rows.cards.map(card =>
			card.locationId === null || locationIds.has(card.locationId) ? card : { ...card, locationId: null },
		),
		hands: rows.hands.map(hand => ({ ...hand, cardIds: hand.cardIds.filter(cardId => cardIds.has(cardId)) })),
		focusSessions: rows.focusSessions.map(session =>
			session.cardId === null || cardIds.has(session.cardId) ? session : { ...session, cardId: null },
		),
	};
}
