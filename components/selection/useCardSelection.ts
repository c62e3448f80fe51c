import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { type ActionResult, isSuccess } from '@/services/actions/runAction';
import type { Card } from '@/types/card';

/** Null while the list is not in selection mode. */
type SelectedIds = ReadonlySet<string> | null;

export interface CardSelection {
	isActive: boolean;
	/** Only cards that are still listed, so that an action never reaches one that a filter hides. */
	selectedCards: readonly Card[];
	listedCards: readonly Card[];
	/** Returns undefined outside selection mode. */
	isSelected: (card: Card) => boolean | undefined;
	/** Selects `cards` or, if all of them are selected, deselects them. Its identity is stable. */
	toggleCards: (cards: readonly Card[]) => void;
	clear: () => void;
	/** Ends the selection and runs `action` on its cards. A failure restores the selection. */
	applyAction: (action: (cardIds: string[]) => Promise<ActionResult<unknown>>) => Promise<void>;
}

function toggleIds(selectedIds: SelectedIds, cards: readonly Card[]): SelectedIds {
	const nextIds = new Set(selectedIds);
	const isAllSelected = cards.every(card => nextIds.has(card.id));
	for (const { id } of cards) {
		if (isAllSelected) nextIds.delete(id);
		else nextIds.add(id);
	}
	return nextIds.size === 0 ? null : nextIds;
}

/** The selection among `listedCards`. It ends with its last card, with an action, or by Android's back button. */
export function useCardSelection(listedCards: readonly Card[]): CardSelection {
	const { haptics } = useAdapters();
	const isFocused = useIsFocused();
	const [selectedIds, setSelectedIds] = useState<SelectedIds>(null);
	const selectedCards = selectedIds === null ? [] : listedCards.filter(card => selectedIds.has(card.id));
	const clear = () => setSelectedIds(null);
	useAndroidBackButton(selectedIds !== null && isFocused, clear);

	function toggleCards(cards: readonly Card[]) {
		haptics.play('selection');
		setSelectedIds(currentIds => toggleIds(currentIds, cards));
	}

	return {
		isActive: selectedIds !== null,
		selectedCards,
		listedCards,
		isSelected: card => selectedIds?.has(card.id),
		toggleCards,
		clear,
		async applyAction(action) {
			clear();
			const result = await action(selectedCards.map(card => card.id));
			if (!isSuccess(result)) setSelectedIds(selectedIds);
		},
	};
}
