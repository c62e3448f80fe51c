import { createLocalDateTime } from '@/lib/dates/localTime';
import type { Draft } from '@/lib/tables/Draft';
import type { Card, CustomizableField, Step } from '@/types/card';
import type { RecurrenceException, RecurrenceRule } from '@/types/recurrence';

import { DETACHED_FIELDS, isOccurrence, type Occurrence } from './cardState';
import { isVirtual, listSteps } from './findCard';

/** A change to any of these replaces a reminder that was requested from a notification. */
const SCHEDULE_FIELDS = ['plannedDate', 'plannedTime', 'dueAt', 'snoozeUntil'] as const;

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
	const { instant } = draft.now;
	const isRescheduled = SCHEDULE_FIELDS.some(name => name in changes && changes[name] !== card[name]);
	const extraReminderAt = isRescheduled ? null : card.extraReminderAt;
	return saveCard(draft, card, { extraReminderAt, ...changes, updatedAt: instant, lastTouchedAt: instant });
}

/** Like `touchCard`. On an occurrence it also records that the user has set the fields in `names`. */
export function customizeCard(draft: Draft, card: Card, names: CustomizableField[], changes: Partial<Card>): Card {
	const customizedFields = isOccurrence(card) ? [...new Set([...card.customizedFields, ...names])] : [];
	return touchCard(draft, card, { ...changes, customizedFields });
}

export function saveRule(draft: Draft, rule: RecurrenceRule): void {
	draft.set('rules', rule.id, { ...rule, updatedAt: draft.now.instant });
}

export function hasCheckedStep(draft: Draft, card: Card): boolean {
	return draft.tables.steps.get(card.id)?.some(step => step.done) ?? false;
}

/** Keeps the rule from deriving the id of `card` again. */
function excludeOccurrenceDate(draft: Draft, card: Occurrence): void {
	draft.set('exceptions', card.id, buildException(draft, { ...card, status: 'burned' }));
}

/** Turns `card` into an ordinary card, which keeps its id. */
export function detachOccurrence(draft: Draft, card: Occurrence): Card {
	const detachedCard = touchCard(draft, card, DETACHED_FIELDS);
	excludeOccurrenceDate(draft, card);
	return detachedCard;
}

/** Deletes `card` permanently. Its date stays deleted. */
export function skipOccurrence(draft: Draft, card: Occurrence): void {
	deleteCard(draft, card.id);
	excludeOccurrenceDate(draft, card);
}

/** Deletes an open card and the references to it in the store. The foreign keys clear those in the database. */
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
