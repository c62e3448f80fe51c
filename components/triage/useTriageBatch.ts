import { useState } from 'react';

import { TRIAGE_BATCH_SIZE } from '@/config/triage';
import { useTables } from '@/hooks/useTables';
import { listOldestCards, listStaleCards } from '@/lib/triage/listStaleCards';
import type { Card } from '@/types/card';
import type { TriageAction } from '@/types/triage';

function takeBatchIds(staleCards: readonly Card[]): string[] {
	return listOldestCards(staleCards, TRIAGE_BATCH_SIZE).map(card => card.id);
}

/** One round of triage. A card is pending for as long as it is stale, so an undo puts it back by itself. */
export function useTriageBatch() {
	const staleCards = useTables(listStaleCards);
	const [batchIds, setBatchIds] = useState(() => takeBatchIds(staleCards));
	const [actionsById, setActionsById] = useState<Record<string, TriageAction>>({});
	const pendingCards = staleCards
		.filter(card => batchIds.includes(card.id))
		.sort((first, second) => batchIds.indexOf(first.id) - batchIds.indexOf(second.id));

	const sortedIds = batchIds.filter(cardId => !pendingCards.some(card => card.id === cardId));

	return {
		batchSize: batchIds.length,
		pendingCards,
		staleCount: staleCards.length,
		chosenActions: sortedIds.flatMap(cardId => actionsById[cardId] ?? []),
		recordAction: (cardId: string, action: TriageAction) =>
			setActionsById(actions => ({ ...actions, [cardId]: action })),
		startNextBatch: () => setBatchIds(takeBatchIds(staleCards)),
	};
}
