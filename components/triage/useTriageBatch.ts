import { useState } from 'react';

import { TRIAGE_BATCH_SIZE } from '@/config/triage';
import { useAppStore } from '@/hooks/useAppStore';
import { isTriageCandidate, listOldestCards, listTriageCards } from '@/lib/triage/listStaleCards';
import type { Card } from '@/types/card';
import type { TriageAction, TriageSource } from '@/types/triage';

interface TriageChoice {
	action: TriageAction;
	/** The card's value before the action. An undo or a failed write restores it, and a deal does not change it. */
	lastTouchedAt: Card['lastTouchedAt'];
}

/** One round of triage. A card is pending until an action changes it, so that editing it keeps it on the stack. */
export function useTriageBatch(source: TriageSource) {
	const tables = useAppStore(state => state.tables);
	const today = useAppStore(state => state.planningDate);
	const sourceCards = listTriageCards(tables, today, source);
	const selectBatchIds = () => listOldestCards(sourceCards, TRIAGE_BATCH_SIZE, source).map(card => card.id);
	const [batchIds, setBatchIds] = useState(selectBatchIds);
	const [choicesById, setChoicesById] = useState<Record<string, TriageChoice | undefined>>({});

	const pendingCards: Card[] = [];
	const chosenActions: TriageAction[] = [];
	for (const cardId of batchIds) {
		const card = tables.cards.get(cardId);
		const choice = choicesById[cardId];
		if (choice && choice.lastTouchedAt !== card?.lastTouchedAt) chosenActions.push(choice.action);
		else if (card && isTriageCandidate(card, today)) pendingCards.push(card);
	}

	return {
		batchSize: batchIds.length,
		pendingCards,
		remainingCount: sourceCards.length,
		chosenActions,
		/** A null `action` withdraws the choice. */
		recordChoice(card: Card, action: TriageAction | null) {
			const choice = action ? { action, lastTouchedAt: card.lastTouchedAt } : undefined;
			setChoicesById(choices => ({ ...choices, [card.id]: choice }));
		},
		startNextBatch() {
			setBatchIds(selectBatchIds());
			setChoicesById({});
		},
	};
}
