import { type Deadline, getDueDate, shiftDeadline } from '@/lib/cards/deadline';
import { listSteps } from '@/lib/cards/findCard';
import { saveSteps, touchCard } from '@/lib/cards/writeCard';
import { countDaysBetween } from '@/lib/dates/localDate';
import { getHandCardIds, setHandCardIds } from '@/lib/deal/hand';
import { ValidationError } from '@/lib/errors';
import { findNextOccurrence } from '@/lib/recurrence/findNextOccurrence';
import type { Draft } from '@/lib/tables/Draft';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';

import { buildRule } from './buildRule';
import { buildOccurrence, copySteps } from './virtualOccurrences';

export function getFirstDate(pattern: RecurrencePattern): LocalDate {
	const firstDate = findNextOccurrence(pattern, pattern.startDate);
	if (firstDate === null) throw new ValidationError('ruleNeverMatches');
	return firstDate;
}

/** A deadline before `firstDate` moves with the card, or every occurrence would arrive overdue. */
function getTemplateDeadline(card: Card, firstDate: LocalDate): Deadline {
	const dueDate = getDueDate(card);
	const dayCount =
		dueDate !== null && dueDate < firstDate ? countDaysBetween(card.plannedDate ?? dueDate, firstDate) : 0;
	return shiftDeadline(card, Math.max(0, dayCount));
}

/**
 * Makes `card` the template of a new series and returns the id of its first occurrence, which takes over the
 * card's progress: its checked steps, its snooze, its focus sessions and, unless it is later, its slot in the hand.
 */
export function startSeries(draft: Draft, card: Card, pattern: RecurrencePattern): string {
	const today = draft.now.planningDate;
	const firstDate = getFirstDate(pattern);
	const rule = buildRule(draft.createId(), pattern, draft.now.instant);
	const steps = listSteps(draft.tables, today, card);
	draft.set('rules', rule.id, rule);
	const template = touchCard(draft, card, {
		ruleId: rule.id,
		occurrenceDate: null,
		customizedFields: [],
		plannedDate: firstDate,
		...getTemplateDeadline(card, firstDate),
		snoozeUntil: null,
		delegatedTo: null,
	});
	saveSteps(draft, card.id, copySteps(steps, template));

	const occurrence = buildOccurrence({ rule, template }, firstDate);
	const handCardIds = getHandCardIds(draft.tables, today);
	const staysInHand = handCardIds.includes(card.id) && firstDate <= today;
	const sessions = [...draft.tables.focusSessions.values()].filter(session => session.cardId === card.id);
	const hasProgress = steps.some(step => step.done) || sessions.length > 0;
	if (staysInHand || hasProgress || card.snoozeUntil !== null) {
		const { snoozeUntil, delegatedTo, lastDealtDate } = card;
		touchCard(draft, occurrence, {
			snoozeUntil,
			delegatedTo,
			lastDealtDate,
			customizedFields: hasProgress ? ['steps'] : [],
		});
		const occurrenceSteps = copySteps(steps, occurrence).map(step => ({ ...step, done: !!steps[step.order]?.done }));
		saveSteps(draft, occurrence.id, occurrenceSteps);
	}
	for (const session of sessions) draft.set('focusSessions', session.id, { ...session, cardId: occurrence.id });
	if (handCardIds.includes(card.id)) {
		const replacementIds = staysInHand ? [occurrence.id] : [];
		setHandCardIds(
			draft,
			handCardIds.flatMap(id => (id === card.id ? replacementIds : [id])),
		);
	}
	return occurrence.id;
}
