import { createLocalDateTime } from '@/lib/dates/localTime';
import type { Draft } from '@/lib/tables/Draft';
import type { Card, Step } from '@/types/card';
import type { RecurrenceException } from '@/types/recurrence';

import { isOccurrence, type Occurrence } from './cardState';
import { isVirtual, listSteps } from './findCard';

function buildException(draft: Draft, card: Occurrence): RecurrenceException | null {
	const { ruleId, occurrenceDate, plannedDate, plannedTime } = card;
	const exception = { ruleId, occurrenceDate, recordedDate: draft.now.planningDate };
	if (card.status === 'burned') return { ...exception, kind: 'deleted', movedTo: null };
	if (card.status === 'done' || plannedDate === null || plannedDate === occurrenceDate) return null;
	return { ...exception, kind: 'moved', movedTo: createLocalDateTime(plannedDate, plannedTime ?? '00:00') };
}

export function saveSteps(draft: Draft, cardId: string, steps: readonly Step[]): void {
	draft.set('steps', cardId, steps.length > 0 ? steps : null);
}

/**
 * Writes `card` with `changes` and returns the result. A virtual occurrence materializes with fresh steps, and
 * an occurrence's exception follows its status and date.
 */
export function saveCard(draft: Draft, card: Card, changes: Partial<Card> = {}): Card {
	if (isVirtual(draft.tables, card)) saveSteps(draft, card.id, listSteps(draft.tables, draft.now.planningDate, card));
	const savedCard = { ...card, ...changes };
	draft.set('cards', card.id, savedCard);
	if (isOccurrence(savedCard)) draft.set('exceptions', card.id, buildException(draft, savedCard));
	return savedCard;
}

/**
 * Like `saveCard`, for a change that the user made: it also sets `updatedAt` and `lastTouchedAt`. Dealing must not
 * use it, or a card that was only dealt would win a backup merge against an edited one.
 */
export function touchCard(draft: Draft, card: Card, changes: Partial<Card> = {}): Card {
	return saveCard(draft, card, { ...changes, updatedAt: draft.now.instant, lastTouchedAt: draft.now.instant });
}

/** Like `touchCard`, for a change to the card's content: an occurrence then outlasts the next one. */
export function customizeCard(draft: Draft, card: Card, changes: Partial<Card> = {}): Card {
	return touchCard(draft, card, { ...changes, customizedFields: isOccurrence(card) ? ['plannedDate'] : [] });
}

/** Deletes an open card and every reference to it. */
export function deleteCard(draft: Draft, cardId: string): void {
	draft.set('cards', cardId, null);
	draft.set('steps', cardId, null);
	draft.set('exceptions', cardId, null);
	draft.set('locationReminders', cardId, null);
	for (const hand of [...draft.tables.hands.values()]) {
		if (!hand.cardIds.includes(cardId)) continue;
		draft.set('hands', hand.date, { ...hand, cardIds: hand.cardIds.filter(id => id !== cardId) });
	}
	for (const session of [...draft.tables.focusSessions.values()]) {
		if (session.cardId === cardId) draft.set('focusSessions', session.id, { ...session, cardId: null });
	}
}
