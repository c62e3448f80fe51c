import { isOccurrence, isTemplate } from '@/lib/cards/cardState';
import type { Card } from '@/types/card';
import type { RowSet } from '@/types/tables';

/**
 * Returns the rows to write so that `current` regains what has expired since `earlier`: purged cards and lapsed
 * occurrences, with their links. Every other change since then stays.
 */
export function listExpiredRows(earlier: RowSet, current: RowSet): RowSet {
	const currentCards = new Map(current.cards.map(card => [card.id, card]));
	const currentRules = new Map(current.rules.map(rule => [rule.id, rule]));
	const missingCards = earlier.cards.filter(card => !currentCards.has(card.id));
	const purgedRuleIds = new Set(
		missingCards.filter(card => isTemplate(card) && card.status === 'burned').map(card => card.ruleId),
	);
	// A change of rule also deletes open occurrences, which have then not lapsed.
	const unchangedRuleIds = new Set(
		earlier.rules.filter(rule => currentRules.get(rule.id)?.updatedAt === rule.updatedAt).map(rule => rule.id),
	);

	const isPurged = ({ status, ruleId }: Card) =>
		status === 'burned' && (ruleId === null || currentRules.has(ruleId) || purgedRuleIds.has(ruleId));
	const isLapsed = (card: Card) => card.status === 'open' && isOccurrence(card) && unchangedRuleIds.has(card.ruleId);
	const expiredCards = missingCards.filter(card => isPurged(card) || isLapsed(card));
	const expiredIds = new Set<string | null>(expiredCards.map(card => card.id));

	// Purging a series turned its remaining occurrences into ordinary cards.
	const relinkedCards = earlier.cards.flatMap(({ id, ruleId, occurrenceDate, customizedFields }) => {
		const card = currentCards.get(id);
		return card?.ruleId === null && purgedRuleIds.has(ruleId)
			? [{ ...card, ruleId, occurrenceDate, customizedFields }]
			: [];
	});
	return {
		cards: [...expiredCards, ...relinkedCards],
		rules: earlier.rules.filter(rule => purgedRuleIds.has(rule.id)),
		exceptions: earlier.exceptions.filter(exception => purgedRuleIds.has(exception.ruleId)),
		steps: earlier.steps.filter(step => expiredIds.has(step.cardId)),
		locationReminders: earlier.locationReminders.filter(location => expiredIds.has(location.cardId)),
		focusSessions: earlier.focusSessions.filter(session => expiredIds.has(session.cardId) && session.endedAt !== null),
		hands: earlier.hands
			.filter(hand => hand.cardIds.some(id => expiredIds.has(id)))
			.map(hand => ({ ...hand, cardIds: hand.cardIds.filter(id => expiredIds.has(id) || currentCards.has(id)) })),
	};
}
