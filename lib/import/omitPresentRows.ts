import { isTemplate } from '@/lib/cards/cardState';
import { parseOccurrenceId } from '@/lib/series/occurrenceId';
import type { Card } from '@/types/card';
import type { CardImport } from '@/types/import';

import { findPresentCardIds, type StoredIds } from './findPresentCardIds';

/**
 * Returns the rows that the database lacks. A series that is already stored keeps its own rule and open
 * occurrences, so that only its history is added.
 */
export function omitPresentRows(rows: CardImport, stored: StoredIds): CardImport {
	const presentCardIds = findPresentCardIds(rows, stored);
	const presentTemplates = rows.cards.filter(isTemplate).filter(card => presentCardIds.has(card.id));
	const presentRuleIds = new Set([...stored.ruleIds, ...presentTemplates.map(card => card.ruleId)]);
	const isNew = (card: Card) => {
		if (presentCardIds.has(card.id)) return false;
		if (isTemplate(card)) return !presentRuleIds.has(card.ruleId);
		const ruleId = card.status === 'open' ? parseOccurrenceId(card.id)?.ruleId : undefined;
		return ruleId === undefined || !presentRuleIds.has(ruleId);
	};

	const rules = rows.rules.filter(rule => !presentRuleIds.has(rule.id));
	const newRuleIds = new Set(rules.map(rule => rule.id));
	const hasRule = ({ ruleId }: Card) => ruleId === null || newRuleIds.has(ruleId) || stored.ruleIds.has(ruleId);
	const cards = rows.cards
		.filter(isNew)
		.map(card => (hasRule(card) ? card : { ...card, ruleId: null, occurrenceDate: null, customizedFields: [] }));
	const newCardIds = new Set(cards.map(card => card.id));
	return {
		...rows,
		cards,
		rules,
		steps: rows.steps.filter(step => newCardIds.has(step.cardId)),
		exceptions: rows.exceptions.filter(exception => newRuleIds.has(exception.ruleId)),
		warnings: rows.warnings.filter(({ cardId }) => cardId === null || newCardIds.has(cardId)),
	};
}
