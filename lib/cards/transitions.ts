import { addDays } from '@/lib/dates/localDate';
import { getUtcOffsetMin } from '@/lib/dates/localTime';
import { restoreToHand, syncHandMembership } from '@/lib/deal/hand';
import { advanceCompletionRule, rewindCompletionRule } from '@/lib/series/completionRule';
import { findSeries } from '@/lib/series/listSeries';
import { createOccurrenceId } from '@/lib/series/occurrenceId';
import type { Draft } from '@/lib/tables/Draft';
import type { Card } from '@/types/card';
import type { LocalDate, LocalTime } from '@/types/dates';

import { isOccurrence, isPristine, isSnoozed } from './cardState';
import { findCard } from './findCard';
import { validateDate, validateLaterDate } from './normalizeCardFields';
import { customizeCard, skipOccurrence, touchCard } from './writeCard';

export function markDone(draft: Draft, card: Card): Card {
	const { instant, planningDate } = draft.now;
	const doneUtcOffsetMin = getUtcOffsetMin(new Date(instant));
	const doneCard = touchCard(draft, card, {
		status: 'done',
		doneAt: instant,
		doneDate: planningDate,
		doneUtcOffsetMin,
	});
	if (isOccurrence(card)) advanceCompletionRule(draft, card, planningDate);
	return doneCard;
}

/** Opens a finished card. An occurrence that a later one has replaced must not lapse the moment it returns. */
function reactivateCard(draft: Draft, card: Card, changes: Partial<Card>): Card {
	const currentDate = findSeries(draft.tables, draft.now.planningDate, card)?.currentDate;
	const hasLapsed = isOccurrence(card) && card.occurrenceDate < (currentDate ?? '');
	if (isOccurrence(card)) rewindCompletionRule(draft, card);
	const openCard = customizeCard(draft, card, hasLapsed ? ['plannedDate'] : [], { ...changes, status: 'open' });
	restoreToHand(draft, openCard);
	return openCard;
}

export function markOpen(draft: Draft, card: Card): Card {
	return reactivateCard(draft, card, { doneAt: null, doneDate: null, doneUtcOffsetMin: null });
}

export function markDeleted(draft: Draft, card: Card): Card {
	return syncHandMembership(draft, touchCard(draft, card, { status: 'burned', burnedAt: draft.now.instant }));
}

export function markRestored(draft: Draft, card: Card): Card {
	if (card.doneAt === null) return reactivateCard(draft, card, { burnedAt: null });
	return syncHandMembership(draft, touchCard(draft, card, { status: 'done', burnedAt: null }));
}

export function markSnoozed(draft: Draft, card: Card, until: LocalDate): Card {
	validateLaterDate(until, draft.now.planningDate);
	return syncHandMembership(draft, customizeCard(draft, card, ['plannedDate'], { snoozeUntil: until }));
}

export function markUnsnoozed(draft: Draft, card: Card): Card {
	return syncHandMembership(draft, touchCard(draft, card, { snoozeUntil: null }));
}

/** Returns whether planning `card` for `date` ends its snooze. */
export function isSnoozeEndedBy(card: Card, date: LocalDate | null): boolean {
	return date !== null && isSnoozed(card, date);
}

/** Plans `card` for `date` and `time`. The deadline never changes. */
export function planCard(draft: Draft, card: Card, date: LocalDate | null, time: LocalTime | null): Card {
	if (date !== null) validateDate(date);
	const plan = { plannedDate: date, plannedTime: date === null ? null : time };
	const changedNames = (['plannedDate', 'plannedTime'] as const).filter(name => plan[name] !== card[name]);
	const plannedCard = customizeCard(draft, card, changedNames, {
		...plan,
		rescheduleCount: card.rescheduleCount + (date === card.plannedDate ? 0 : 1),
		snoozeUntil: isSnoozeEndedBy(card, date) ? null : card.snoozeUntil,
	});
	return syncHandMembership(draft, plannedCard);
}

/** Returns the open occurrence of `tomorrow` into which `card` merges: it has arrived, and only its date was set. */
function findMergeTarget(draft: Draft, card: Card, tomorrow: LocalDate): Card | undefined {
	if (!isOccurrence(card) || card.occurrenceDate >= tomorrow || card.delegatedTo !== null) return undefined;
	if (card.customizedFields.some(name => name !== 'plannedDate')) return undefined;
	const nextCard = findCard(draft.tables, draft.now.planningDate, createOccurrenceId(card.ruleId, tomorrow));
	const isAvailable =
		nextCard?.status === 'open' && nextCard.plannedDate === tomorrow && !isSnoozed(nextCard, tomorrow);
	return isAvailable ? nextCard : undefined;
}

/** Plans `card` for tomorrow at the same time. Returns the card that then stands there: after a merge, the next one. */
export function planForTomorrow(draft: Draft, card: Card): Card {
	const tomorrow = addDays(draft.now.planningDate, 1);
	const nextCard = findMergeTarget(draft, card, tomorrow);
	if (!nextCard || !isOccurrence(card)) return planCard(draft, card, tomorrow, card.plannedTime);
	if (isPristine(card)) skipOccurrence(draft, card);
	else markDeleted(draft, card);
	return nextCard;
}
