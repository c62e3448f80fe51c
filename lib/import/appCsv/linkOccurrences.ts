import { coversDate, getOriginalRuleId } from '@/lib/backup/upgradeSeries';
import { isOccurrence, isPristine, isTemplate, type Occurrence } from '@/lib/cards/cardState';
import { getLaterDate } from '@/lib/dates/localDate';
import { findPreviousOccurrence } from '@/lib/recurrence/occurrenceDates';
import type { SeriesDefinition } from '@/lib/series/listSeries';
import { createOccurrenceId, getExceptionKey, parseOccurrenceId } from '@/lib/series/occurrenceId';
import { getOccurrence } from '@/lib/series/virtualOccurrences';
import { groupRows } from '@/lib/tables/groupRows';
import { CUSTOMIZABLE_FIELDS, type Card, type CustomizableField } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { CardImport } from '@/types/import';
import type { RecurrenceException, RecurrenceRule } from '@/types/recurrence';

// Version 1.0 could split a series into parts, the rules `series` and `series~suffix`, and gave the occurrences of
// every part the id `series_date`. Each part is now a series of its own, as after `upgradeSeries`.

/** The last occurrence of a part that has ended had lapsed once a later part began. */
function expireEndedPart(rule: RecurrenceRule, parts: RecurrenceRule[], today: LocalDate): RecurrenceRule {
	const { until, effectiveDate } = rule;
	if (until === null || effectiveDate !== null) return rule;
	const laterPart = parts.find(part => part.startDate > until && findPreviousOccurrence(part, today) !== null);
	return laterPart ? { ...rule, effectiveDate: laterPart.startDate } : rule;
}

/** The CSV does not say what the user set on an occurrence, so it is whatever differs from the series. */
function listCustomizedFields(card: Occurrence, series: SeriesDefinition, getStepText: (card: Card) => string) {
	const original = getOccurrence(series, card.occurrenceDate);
	return CUSTOMIZABLE_FIELDS.filter((name: CustomizableField) => {
		if (name === 'steps') return getStepText(card) !== getStepText(series.template);
		return String(card[name]) !== String(original[name]) || (name === 'plannedDate' && card.snoozeUntil !== null);
	});
}

/**
 * The CSV does not say why an occurrence is still open after a later date of its series: it was edited, or that date was
 * deleted in advance. It counts as planned by the user, because it would otherwise lapse as soon as it is imported.
 */
function preserveSupersededOccurrences(cards: Card[], exceptions: RecurrenceException[], today: LocalDate): Card[] {
	const arrivedRows = [...cards.filter(isOccurrence), ...exceptions].filter(row => row.occurrenceDate <= today);
	const lastDates = new Map<string, LocalDate>();
	for (const { ruleId, occurrenceDate } of arrivedRows) {
		lastDates.set(ruleId, getLaterDate(occurrenceDate, lastDates.get(ruleId) ?? null));
	}
	return cards.map(card => {
		if (card.status !== 'open' || !isOccurrence(card) || !isPristine(card)) return card;
		const lastDate = lastDates.get(card.ruleId) ?? card.occurrenceDate;
		return card.occurrenceDate < lastDate ? { ...card, customizedFields: ['plannedDate'] } : card;
	});
}

/**
 * Attaches each exported occurrence, which its id identifies, to its rule. As a card of its own it would appear
 * beside the rule's virtual occurrence of the same date.
 */
export function linkOccurrences(rows: CardImport, today: LocalDate): CardImport {
	if (rows.rules.length === 0) return rows;
	const partsBySeriesId = groupRows(rows.rules, rule => getOriginalRuleId(rule.id));
	const rulesById = new Map(rows.rules.map(rule => [rule.id, rule]));
	const templatesByRuleId = new Map(rows.cards.filter(isTemplate).map(card => [card.ruleId, card]));
	const stepsByCardId = groupRows(rows.steps, step => step.cardId);
	const getStepText = (card: Card) =>
		stepsByCardId
			.get(card.id)
			?.map(step => step.text)
			.join('\n') ?? '';
	const cardIds = new Set(rows.cards.map(card => card.id));

	function findRule(ruleId: string, date: LocalDate): RecurrenceRule | undefined {
		const namedRule = rulesById.get(ruleId);
		if (namedRule && coversDate(namedRule, date)) return namedRule;
		const parts = partsBySeriesId.get(ruleId) ?? [];
		const coveringPart = parts.find(part => coversDate(part, date) && !cardIds.has(createOccurrenceId(part.id, date)));
		return coveringPart ?? namedRule;
	}

	const newIds = new Map<string | null, string>();
	const cards = rows.cards.map(card => {
		const link = card.ruleId === null ? parseOccurrenceId(card.id) : null;
		const rule = link && findRule(link.ruleId, link.occurrenceDate);
		const template = rule && templatesByRuleId.get(rule.id);
		if (!template) return card;
		const occurrence = { ...card, ruleId: rule.id, occurrenceDate: link.occurrenceDate };
		const customizedFields =
			card.status === 'open' ? listCustomizedFields(occurrence, { rule, template }, getStepText) : [];
		const id = createOccurrenceId(rule.id, link.occurrenceDate);
		if (id !== card.id) newIds.set(card.id, id);
		return { ...occurrence, id, customizedFields };
	});
	const relinkRow = <Row extends { cardId: string | null }>(row: Row): Row => {
		const cardId = newIds.get(row.cardId);
		return cardId === undefined ? row : { ...row, cardId };
	};
	const exceptions = moveExceptionsToParts(rows, findRule);
	return {
		...rows,
		cards: preserveSupersededOccurrences(cards, exceptions, today),
		steps: rows.steps.map(relinkRow),
		warnings: rows.warnings.map(relinkRow),
		rules: rows.rules.map(rule => expireEndedPart(rule, partsBySeriesId.get(getOriginalRuleId(rule.id)) ?? [], today)),
		exceptions,
	};
}

function moveExceptionsToParts(
	rows: CardImport,
	findRule: (ruleId: string, date: LocalDate) => RecurrenceRule | undefined,
) {
	const exceptions = rows.exceptions.map(row => ({
		...row,
		ruleId: findRule(row.ruleId, row.occurrenceDate)?.id ?? row.ruleId,
	}));
	return [...new Map(exceptions.map(row => [getExceptionKey(row), row])).values()];
}
