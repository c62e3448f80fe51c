import { isOccurrence, isPristine, isTemplate } from '@/lib/cards/cardState';
import { coversDate } from '@/lib/recurrence/coversDate';
import { getAdvancedRule } from '@/lib/series/advanceCompletionRule';
import { createOccurrenceId, getSeriesId } from '@/lib/series/occurrenceId';
import { groupRows } from '@/lib/tables/groupRows';
import type { Card } from '@/types/card';
import type { Instant, LocalDate } from '@/types/dates';
import type { RecurrenceException, RecurrenceRule } from '@/types/recurrence';
import type { RowSet } from '@/types/tables';

// The rules of a series divide its dates among them. Taken by id from two sides, they would overlap.

type RulesBySeries = ReadonlyMap<string, RecurrenceRule[]>;
type SeriesRows = Pick<RowSet, 'cards' | 'rules' | 'exceptions'>;

function getLatestUpdate(rows: { updatedAt: Instant }[]): Instant {
	return rows.reduce((latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest), '');
}

/** Returns when `card` last changed in `rows`. For a template that is the last change to any part of its series. */
export function getLastChange(rows: RowSet, card: Card): Instant {
	if (!isTemplate(card)) return card.updatedAt;
	const isInSeries = (ruleId: string) => getSeriesId(ruleId) === getSeriesId(card.ruleId);
	return getLatestUpdate([
		...rows.rules.filter(rule => isInSeries(rule.id)),
		...rows.cards.filter(other => isTemplate(other) && isInSeries(other.ruleId)),
	]);
}

/** Takes all the rules of a series from the side that last changed one of them. A tie keeps the local rules. */
function selectRules(localRules: RecurrenceRule[], incomingRules: RecurrenceRule[]): Map<string, RecurrenceRule[]> {
	const rulesBySeries = groupRows(localRules, rule => getSeriesId(rule.id));
	for (const [seriesId, rules] of groupRows(incomingRules, rule => getSeriesId(rule.id))) {
		if (getLatestUpdate(rules) > getLatestUpdate(rulesBySeries.get(seriesId) ?? [])) rulesBySeries.set(seriesId, rules);
	}
	return rulesBySeries;
}

/** Returns the series whose template was replaced by a newer version of the card, with another rule or with none. */
function listReplacedSeriesIds(sourceCards: Card[], mergedCards: Card[]): string[] {
	const ruleIdsByCardId = new Map(mergedCards.map(card => [card.id, card.ruleId]));
	return sourceCards
		.filter(isTemplate)
		.filter(template => ruleIdsByCardId.get(template.id) !== template.ruleId)
		.map(template => getSeriesId(template.ruleId));
}

function hasRule(rulesBySeries: RulesBySeries, ruleId: string): boolean {
	return rulesBySeries.get(getSeriesId(ruleId))?.some(rule => rule.id === ruleId) ?? false;
}

/** Returns the rule for the occurrence of `ruleId` on `date`, or undefined when its series is gone. */
function findOwningRule(rulesBySeries: RulesBySeries, ruleId: string, date: LocalDate): RecurrenceRule | undefined {
	const rules = rulesBySeries.get(getSeriesId(ruleId)) ?? [];
	const coveringRule = rules.find(rule => coversDate(rule, date));
	return coveringRule ?? rules.find(rule => rule.id === ruleId) ?? rules[0];
}

/** Returns `card` linked to a rule that remains, or no card if it held nothing but what its rule gave it. */
function relinkCard(rulesBySeries: RulesBySeries, card: Card): Card[] {
	if (isTemplate(card)) return hasRule(rulesBySeries, card.ruleId) ? [card] : [];
	if (!isOccurrence(card) || (card.status !== 'open' && hasRule(rulesBySeries, card.ruleId))) return [card];

	const rule = findOwningRule(rulesBySeries, card.ruleId, card.occurrenceDate);
	if (rule) return [{ ...card, ruleId: rule.id }];
	if (card.status === 'open' && isPristine(card)) return [];
	return [{ ...card, ruleId: null, occurrenceDate: null, customizedFields: [] }];
}

function relinkException(rulesBySeries: RulesBySeries, exception: RecurrenceException): RecurrenceException[] {
	if (hasRule(rulesBySeries, exception.ruleId)) return [exception];
	const rule = findOwningRule(rulesBySeries, exception.ruleId, exception.occurrenceDate);
	return rule ? [{ ...exception, ruleId: rule.id }] : [];
}

/** A series is burned or open as a whole, as its newest template is. */
function alignTemplateStatuses(cards: Card[]): Card[] {
	const templatesBySeries = groupRows(cards.filter(isTemplate), template => getSeriesId(template.ruleId));
	return cards.map(card => {
		if (!isTemplate(card)) return card;
		const templates = templatesBySeries.get(getSeriesId(card.ruleId)) ?? [];
		const newest = templates.reduce((best, other) => (other.updatedAt > best.updatedAt ? other : best), card);
		return { ...card, status: newest.status, burnedAt: newest.burnedAt };
	});
}

/** A completion-based rule has one date. If the other side handled that occurrence, the series would end there. */
function advanceHandledRules({ rules, cards, exceptions }: SeriesRows): RecurrenceRule[] {
	const cardsById = new Map(cards.filter(isOccurrence).map(card => [card.id, card]));
	const exceptionsById = new Map(exceptions.map(row => [createOccurrenceId(row.ruleId, row.occurrenceDate), row]));
	const isIdUsed = (id: string) => cardsById.has(id) || exceptionsById.has(id);
	return rules.map(rule => {
		const { isCompletionBased, startDate } = rule;
		if (!isCompletionBased || !coversDate(rule, startDate)) return rule;
		const id = createOccurrenceId(rule.id, startDate);
		const exception = exceptionsById.get(id);
		const handledDate = exception?.kind === 'deleted' ? exception.recordedDate : cardsById.get(id)?.doneDate;
		return (handledDate && getAdvancedRule(rule, startDate, handledDate, isIdUsed)) || rule;
	});
}

/** Chooses the rules of each series, and makes the cards and exceptions in `merged` agree with them. */
export function mergeSeries(local: RowSet, incoming: RowSet, merged: Omit<SeriesRows, 'rules'>): SeriesRows {
	const rulesBySeries = selectRules(local.rules, incoming.rules);
	for (const seriesId of listReplacedSeriesIds([...local.cards, ...incoming.cards], merged.cards)) {
		rulesBySeries.delete(seriesId);
	}
	const rows = {
		rules: [...rulesBySeries.values()].flat(),
		cards: alignTemplateStatuses(merged.cards).flatMap(card => relinkCard(rulesBySeries, card)),
		exceptions: merged.exceptions.flatMap(exception => relinkException(rulesBySeries, exception)),
	};
	return { ...rows, rules: advanceHandledRules(rows) };
}
