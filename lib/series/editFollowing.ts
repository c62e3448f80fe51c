import type { Occurrence } from '@/lib/cards/cardState';
import { shiftDeadline } from '@/lib/cards/deadline';
import { saveSteps, touchCard } from '@/lib/cards/writeCard';
import { countDaysBetween } from '@/lib/dates/localDate';
import type { Draft } from '@/lib/tables/Draft';
import type { Card, CardFields, Step } from '@/types/card';
import type { LocalDate } from '@/types/dates';

import { findSegment, findSeries } from './listSeries';
import { listOpenOccurrencesFrom, splitSegment } from './seriesRange';
import { copySteps } from './virtualOccurrences';

/** Returns the templates and the other open occurrences that follow `card`, splitting its series at it first. */
function listFollowingCards(draft: Draft, card: Occurrence): Card[] {
	const today = draft.now.planningDate;
	const seriesBeforeSplit = findSeries(draft.tables, today, card);
	const segment = findSegment(draft.tables, today, card);
	if (!seriesBeforeSplit || !segment) return [];

	const { startDate } = splitSegment(draft, seriesBeforeSplit, segment, card.occurrenceDate).rule;
	const series = findSeries(draft.tables, today, card) ?? seriesBeforeSplit;
	return [
		...series.segments.filter(({ rule }) => rule.startDate >= startDate).map(({ template }) => template),
		...listOpenOccurrencesFrom(series, card.occurrenceDate).filter(({ id }) => id !== card.id),
	];
}

function getAnchorDate(card: Card, fallbackDate: LocalDate): LocalDate {
	return card.occurrenceDate ?? card.plannedDate ?? fallbackDate;
}

/**
 * Copies the fields named in `changedNames` from `card` to the occurrences that follow it. A deadline keeps its
 * offset from each occurrence's date. The planned date belongs to one occurrence and is never copied.
 */
export function copyFieldsToFollowing(draft: Draft, card: Occurrence, changedNames: (keyof CardFields)[]): void {
	const names = changedNames.filter(name => name !== 'plannedDate' && (name !== 'plannedTime' || card.plannedDate));
	if (names.length === 0) return;
	const fields: Partial<CardFields> = Object.fromEntries(names.map(name => [name, card[name]]));
	const isDeadlineChanged = 'dueAt' in fields || 'isDueAllDay' in fields;

	for (const target of listFollowingCards(draft, card)) {
		const dayCount = countDaysBetween(card.occurrenceDate, getAnchorDate(target, card.occurrenceDate));
		touchCard(draft, target, {
			...fields,
			...(isDeadlineChanged && shiftDeadline(card, dayCount)),
			...(target.plannedDate === null && { plannedTime: null }),
		});
	}
}

/** Gives the occurrences that follow `card` unchecked copies of `steps`. One that the user has edited keeps its own. */
export function copyStepsToFollowing(draft: Draft, card: Occurrence, steps: readonly Step[]): void {
	for (const target of listFollowingCards(draft, card)) {
		if (target.customizedFields.length > 0) continue;
		touchCard(draft, target);
		saveSteps(draft, target.id, copySteps(steps, target));
	}
}
