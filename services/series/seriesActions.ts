import { isOccurrence, type Occurrence } from '@/lib/cards/cardState';
import { findCard } from '@/lib/cards/findCard';
import { validateLaterDate } from '@/lib/cards/normalizeCardFields';
import { listOpenCards } from '@/lib/deck/listOpenCards';
import { changePattern, pauseSeries, resumeSeries } from '@/lib/series/changeRule';
import { stopRepeating } from '@/lib/series/deleteOccurrences';
import { findSeries, isPaused, type Series } from '@/lib/series/listSeries';
import { startSeries } from '@/lib/series/startSeries';
import type { Draft } from '@/lib/tables/Draft';
import { describeCardAction } from '@/services/actions/describeCardAction';
import { runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';

// The value of each action is the id of the card that stands in for `cardId` afterwards, which the editor follows.

function changeSeries(draft: Draft, card: Card, change: (series: Series, occurrence: Occurrence) => void): string {
	const today = draft.now.planningDate;
	const series = findSeries(draft.tables, today, card);
	if (!series || card.status !== 'open' || !isOccurrence(card)) return card.id;
	change(series, card);
	const findNextCard = () => listOpenCards(draft.tables, today).findLast(other => other.ruleId === card.ruleId);
	return (findCard(draft.tables, today, card.id) ?? findNextCard() ?? card).id;
}

function applyPause(draft: Draft, card: Card, until: LocalDate | null): void {
	const today = draft.now.planningDate;
	const series = findSeries(draft.tables, today, card);
	if (!series || until === series.rule.pausedUntil) return;
	if (until !== null) {
		validateLaterDate(until, today);
		pauseSeries(draft, series, until);
	} else if (isPaused(series.rule, today)) {
		resumeSeries(draft, series);
	}
}

/** Adds a rule to an open card, changes the rule of its series, or ends the series when `pattern` is null. */
export function setRecurrence(context: AppContext, cardId: string, pattern: RecurrencePattern | null) {
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			if (pattern && card.ruleId === null && card.status === 'open') return startSeries(draft, card, pattern);
			if (!pattern) return changeSeries(draft, card, (series, occurrence) => stopRepeating(draft, series, occurrence));
			return changeSeries(draft, card, (series, occurrence) => {
				changePattern(draft, series, occurrence, pattern);
				if (pattern.pausedUntil !== undefined) applyPause(draft, card, pattern.pausedUntil);
			});
		},
		{ describeForUndo: describeCardAction(pattern ? 'repeatSet' : 'repeatEnded') },
	);
}

/** Pauses the series of an occurrence until a later date, or ends its pause when `until` is null. */
export function setSeriesPause(context: AppContext, cardId: string, until: LocalDate | null) {
	return runCardAction(
		context,
		cardId,
		(draft, card) => changeSeries(draft, card, () => applyPause(draft, card, until)),
		{ describeForUndo: describeCardAction(until === null ? 'resumed' : 'paused') },
	);
}
