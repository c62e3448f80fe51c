import { getOriginalRuleId } from '@/lib/backup/upgradeSeries';
import { compareNullLast } from '@/lib/compare';
import { isValidLocalDate } from '@/lib/dates/localDate';
import { createOccurrenceId, parseOccurrenceId } from '@/lib/series/occurrenceId';
import { groupRows } from '@/lib/tables/groupRows';
import type { Card } from '@/types/card';
import type { CardImport } from '@/types/import';

const INHERITED_FIELDS = ['title', 'notes', 'priority', 'estimateMin', 'plannedTime', 'tags', 'people'] as const;

function differsFromTemplate(card: Card, template: Card | undefined): boolean {
	return INHERITED_FIELDS.some(field => String(card[field]) !== String(template?.[field]));
}

/**
 * Attaches each exported occurrence, which its id identifies, to its rule. As a card of its own it would appear
 * beside the rule's virtual occurrence of the same date.
 */
export function linkOccurrences(rows: CardImport): CardImport {
	const sortedRules = [...rows.rules].sort((first, second) => compareNullLast(first.startDate, second.startDate));
	const rulesBySeriesId = groupRows(sortedRules, rule => getOriginalRuleId(rule.id));
	const templatesByRuleId = new Map(rows.cards.map(card => [card.ruleId, card]));
	const startedCardIds = new Set(rows.steps.filter(step => step.done).map(step => step.cardId));
	const cards = rows.cards.map(card => {
		const occurrence = card.ruleId === null ? parseOccurrenceId(card.id) : null;
		if (occurrence === null || !isValidLocalDate(occurrence.occurrenceDate)) return card;
		const { ruleId: seriesId, occurrenceDate } = occurrence;
		const seriesRules = rulesBySeriesId.get(seriesId);
		const rule = seriesRules?.findLast(({ startDate }) => startDate <= occurrenceDate) ?? seriesRules?.[0];
		if (rule === undefined) return card;
		const isCustomized = startedCardIds.has(card.id) || differsFromTemplate(card, templatesByRuleId.get(rule.id));
		return { ...card, ruleId: rule.id, occurrenceDate, customizedFields: isCustomized ? ['plannedDate' as const] : [] };
	});
	// Rules of one series share their occurrence ids, and an exception is stored under that id.
	const exceptionsById = new Map(rows.exceptions.map(row => [createOccurrenceId(row.ruleId, row.occurrenceDate), row]));
	return { ...rows, cards, exceptions: [...exceptionsById.values()] };
}
