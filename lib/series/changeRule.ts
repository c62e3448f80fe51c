import { getCommittedDate, isPristine, isSnoozed, type Occurrence } from '@/lib/cards/cardState';
import { markSnoozed, markUnsnoozed } from '@/lib/cards/transitions';
import { deleteCard, hasCheckedStep, saveCard, saveRule, touchCard } from '@/lib/cards/writeCard';
import { getLaterDate } from '@/lib/dates/localDate';
import { syncHandMembership } from '@/lib/deal/hand';
import { ValidationError } from '@/lib/errors';
import { buildRule } from '@/lib/recurrence/fillPatternDefaults';
import { findNextOccurrence, isOccurrenceDate } from '@/lib/recurrence/occurrenceDates';
import type { Draft } from '@/lib/tables/Draft';
import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern, RecurrenceRule } from '@/types/recurrence';

import { ensureOpenOccurrence } from './completionRule';
import type { Series } from './listSeries';
import { getFirstDate } from './startSeries';
import { findCurrentVirtualOccurrence, getOccurrence } from './virtualOccurrences';

/** The missed occurrence stays until the next one arrives. Coming ones follow the rule, unless the user set them. */
function applyFixedRule(draft: Draft, series: Series, rule: RecurrenceRule): void {
	const today = draft.now.planningDate;
	const currentCard = findCurrentVirtualOccurrence(draft.tables, series);
	if (currentCard && currentCard.occurrenceDate < today) saveCard(draft, currentCard);
	saveRule(draft, rule);

	for (const card of series.openOccurrences.filter(card => card.occurrenceDate >= today && isPristine(card))) {
		if (isOccurrenceDate(rule, card.occurrenceDate)) {
			const { plannedDate } = getOccurrence({ ...series, rule }, card.occurrenceDate);
			syncHandMembership(draft, saveCard(draft, card, { plannedDate }));
		} else if (!hasCheckedStep(draft, card)) {
			deleteCard(draft, card.id);
		}
	}
}

/** When the rule's one date changes, `card` moves to it and is the one open occurrence. */
function applyCompletionRule(draft: Draft, series: Series, card: Occurrence, rule: RecurrenceRule): void {
	if (series.rule.isCompletionBased && rule.startDate === series.rule.startDate) {
		saveRule(draft, rule);
		return;
	}
	const startDate = getLaterDate(rule.startDate, draft.now.planningDate);
	const movedRule = { ...rule, startDate, pausedUntil: null };
	const { plannedDate, dueAt, isDueAllDay } = getOccurrence({ ...series, rule: movedRule }, startDate);
	const deadline = card.customizedFields.includes('dueAt') ? {} : { dueAt, isDueAllDay };
	syncHandMembership(draft, touchCard(draft, card, { plannedDate, snoozeUntil: null, ...deadline }));
	for (const other of series.openOccurrences) {
		if (other.id !== card.id && isPristine(other)) deleteCard(draft, other.id);
	}
	saveRule(draft, movedRule);
}

/** Gives the series of `card` a new pattern from today on. It keeps its pause and its exceptions. */
export function changePattern(draft: Draft, series: Series, card: Occurrence, pattern: RecurrencePattern): void {
	const { id, pausedUntil } = series.rule;
	const holidays = { ...series.rule.holidays, ...pattern.holidays };
	const rule = buildRule(
		id,
		{ ...pattern, effectiveDate: draft.now.planningDate, pausedUntil, holidays },
		draft.now.instant,
	);
	// The caller applies `pattern.pausedUntil` next, so the stored pause must not fail the validation.
	getFirstDate({ ...rule, ...pattern, effectiveDate: rule.effectiveDate });
	if (rule.isCompletionBased) applyCompletionRule(draft, series, card, rule);
	else applyFixedRule(draft, series, rule);
}

/** Skips the occurrences before `until`. One that holds the user's edits or progress is snoozed until then instead. */
export function pauseSeries(draft: Draft, series: Series, until: LocalDate): void {
	const pausedRule = { ...series.rule, pausedUntil: until };
	// Without a later occurrence, no card would remain through which to end the pause.
	if (findNextOccurrence(pausedRule, until) === null) throw new ValidationError('pauseAfterEnd');
	for (const card of series.openOccurrences) {
		if (getCommittedDate(card) >= until) continue;
		const isSkipped = !pausedRule.isCompletionBased && card.occurrenceDate < until;
		if (isPristine(card) && (isSkipped || !hasCheckedStep(draft, card))) {
			deleteCard(draft, card.id);
		} else if (card.snoozeUntil === series.rule.pausedUntil || !isSnoozed(card, until)) {
			markSnoozed(draft, card, until);
		}
	}
	saveRule(draft, pausedRule);
	ensureOpenOccurrence(draft, series.rule.id);
}

/** Ends the pause today. The dates that it has skipped stay skipped. */
export function resumeSeries(draft: Draft, { rule, openOccurrences }: Series): void {
	for (const card of openOccurrences) {
		if (card.snoozeUntil === rule.pausedUntil) markUnsnoozed(draft, card);
		else if (rule.isCompletionBased && isPristine(card) && !hasCheckedStep(draft, card)) deleteCard(draft, card.id);
	}
	saveRule(draft, { ...rule, pausedUntil: draft.now.planningDate });
	ensureOpenOccurrence(draft, rule.id);
}
