import { isPlannedLater, isSnoozed } from '@/lib/cards/cardState';
import { type Deadline, getDueDate, shiftDeadline } from '@/lib/cards/deadline';
import { listSteps } from '@/lib/cards/findCard';
import { saveCard, saveRule, saveSteps, touchCard } from '@/lib/cards/writeCard';
import { countDaysBetween, getEarlierDate, getLaterDate } from '@/lib/dates/localDate';
import { getHandCardIds, removeFromHand, setHandCardIds } from '@/lib/deal/hand';
import { ValidationError } from '@/lib/errors';
import { buildRule } from '@/lib/recurrence/fillPatternDefaults';
import { findNextOccurrence } from '@/lib/recurrence/occurrenceDates';
import type { Draft } from '@/lib/tables/Draft';
import type { Card, CustomizableField } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';

import { copySteps, getOccurrence } from './virtualOccurrences';

/** Throws a `ValidationError` if `pattern` has no date. */
export function getFirstDate(pattern: RecurrencePattern): LocalDate {
	const firstDate = findNextOccurrence(pattern, pattern.startDate);
	if (firstDate === null) throw new ValidationError('ruleNeverMatches');
	return firstDate;
}

/** Returns `pattern` as a new rule stores it: without an occurrence before `today`. */
function getPatternFromToday(pattern: RecurrencePattern, today: LocalDate): RecurrencePattern {
	const startDate = pattern.isCompletionBased ? getLaterDate(pattern.startDate, today) : pattern.startDate;
	return { ...pattern, startDate, effectiveDate: today };
}

/** A deadline before `firstDate` moves with the card, or every occurrence would arrive overdue. */
export function getFirstDeadline(card: Deadline & Pick<Card, 'plannedDate'>, firstDate: LocalDate): Deadline {
	const dueDate = getDueDate(card);
	if (dueDate === null || dueDate >= firstDate) return shiftDeadline(card, 0);
	const plannedDate = getEarlierDate(card.plannedDate ?? dueDate, dueDate);
	return shiftDeadline(card, countDaysBetween(plannedDate, firstDate));
}

/** `occurrence` takes over the checked steps, snooze, focus sessions and hand position of `card`, if it has any. */
function transferProgress(draft: Draft, card: Card, occurrence: Card, checkedIndexes: number[]): void {
	const today = draft.now.planningDate;
	const handCardIds = getHandCardIds(draft.tables, today);
	const sessions = [...draft.tables.focusSessions.values()].filter(session => session.cardId === card.id);
	const { snoozeUntil, delegatedTo, lastDealtDate, pinnedDate } = card;
	const staysInHand = handCardIds.includes(card.id) && !isPlannedLater(occurrence, today);
	if (!staysInHand) removeFromHand(draft, card.id);
	const isSnoozedOrDelegated = isSnoozed(card, today) || delegatedTo !== null;
	const hasProgress = checkedIndexes.length > 0 || sessions.length > 0 || (pinnedDate ?? today) > today;
	if (!staysInHand && !isSnoozedOrDelegated && !hasProgress) return;

	const customizedFields: CustomizableField[] = isSnoozedOrDelegated ? ['plannedDate'] : [];
	saveCard(draft, occurrence, { snoozeUntil, delegatedTo, lastDealtDate, pinnedDate, customizedFields });
	const steps = draft.tables.steps.get(occurrence.id) ?? [];
	saveSteps(
		draft,
		occurrence.id,
		steps.map(step => ({ ...step, done: checkedIndexes.includes(step.order) })),
	);
	for (const session of sessions) draft.set('focusSessions', session.id, { ...session, cardId: occurrence.id });
	if (!staysInHand) return;
	setHandCardIds(
		draft,
		handCardIds.map(id => (id === card.id ? occurrence.id : id)),
	);
}

/** Makes `card` the template of a new series, and returns the id of its first occurrence. */
export function startSeries(draft: Draft, card: Card, pattern: RecurrencePattern): string {
	const today = draft.now.planningDate;
	const rule = buildRule(draft.createId(), getPatternFromToday(pattern, today), draft.now.instant);
	const firstDate = getFirstDate(rule);
	const steps = listSteps(draft.tables, today, card);
	saveRule(draft, rule);
	const template = touchCard(draft, card, {
		ruleId: rule.id,
		plannedDate: firstDate,
		...getFirstDeadline(card, firstDate),
		snoozeUntil: null,
		delegatedTo: null,
		pinnedDate: null,
		extraReminderAt: null,
	});
	saveSteps(draft, card.id, copySteps(steps, template));

	const occurrence = getOccurrence({ rule, template }, firstDate);
	transferProgress(
		draft,
		card,
		occurrence,
		steps.flatMap((step, index) => (step.done ? [index] : [])),
	);
	return occurrence.id;
}
