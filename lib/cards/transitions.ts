import { removeFromHand } from '@/lib/deal/hand';
import { advanceCompletionRule } from '@/lib/series/advanceCompletionRule';
import type { Draft } from '@/lib/tables/Draft';
import type { Card } from '@/types/card';
import type { LocalDate, LocalTime } from '@/types/dates';

import { isOccurrence, isPlannedLater } from './cardState';
import { validateDate } from './normalizeCardFields';
import { customizeCard, touchCard } from './writeCard';

export function markDone(draft: Draft, card: Card): Card {
	const doneCard = touchCard(draft, card, {
		status: 'done',
		doneAt: draft.now.instant,
		doneDate: draft.now.planningDate,
		doneUtcOffsetMin: 0 - new Date(draft.now.instant).getTimezoneOffset(),
	});
	if (isOccurrence(card)) advanceCompletionRule(draft, card, draft.now.planningDate);
	return doneCard;
}

/** Writes a card that the user brought back. A past occurrence must not be superseded the moment it returns. */
function reactivateCard(draft: Draft, card: Card, changes: Partial<Card>): Card {
	const isPastOccurrence = isOccurrence(card) && card.occurrenceDate < draft.now.planningDate;
	return isPastOccurrence ? customizeCard(draft, card, changes) : touchCard(draft, card, changes);
}

export function markOpen(draft: Draft, card: Card): Card {
	return reactivateCard(draft, card, { status: 'open', doneAt: null, doneDate: null, doneUtcOffsetMin: null });
}

export function markDeleted(draft: Draft, card: Card): Card {
	removeFromHand(draft, card.id);
	return touchCard(draft, card, { status: 'burned', burnedAt: draft.now.instant });
}

export function markRestored(draft: Draft, card: Card): Card {
	return reactivateCard(draft, card, { status: card.doneAt === null ? 'open' : 'done', burnedAt: null });
}

export function markSnoozed(draft: Draft, card: Card, until: LocalDate): Card {
	validateDate(until);
	if (until > draft.now.planningDate) removeFromHand(draft, card.id);
	return touchCard(draft, card, { snoozeUntil: until });
}

/** Plans `card` for `date` and `time`. The deadline never changes; a later date takes the card out of the hand. */
export function planCard(draft: Draft, card: Card, date: LocalDate | null, time: LocalTime | null): Card {
	if (date !== null) validateDate(date);
	const plannedTime = date === null ? null : time;
	const plannedCard = touchCard(draft, card, {
		plannedDate: date,
		plannedTime,
		rescheduleCount: card.rescheduleCount + (date === card.plannedDate ? 0 : 1),
		customizedFields: isOccurrence(card) && plannedTime !== card.plannedTime ? ['plannedTime'] : card.customizedFields,
	});
	if (card.status === 'open' && isPlannedLater(plannedCard, draft.now.planningDate)) removeFromHand(draft, card.id);
	return plannedCard;
}
