import { useState } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';
import {
	createHandPreview,
	type HandPreview,
	listPreviewCards,
	pinPreviewCard,
	replacePreviewCard,
} from '@/lib/nextHand/handPreview';
import { isSuccess } from '@/services/actions/runAction';
import { setPinnedCards } from '@/services/nextHand/pinnedCards';
import type { LocalDate } from '@/types/dates';

/** The previewed hand of `date` and the actions on it. Until the first Swap or Pick it follows the deck. */
export function useHandPreview(date: LocalDate) {
	const t = useTranslator();
	const context = useAppContext();
	const tables = useAppStore(state => state.tables);
	const [editedPreview, setEditedPreview] = useState<HandPreview | null>(null);
	const [changeText, setChangeText] = useState<string | null>(null);
	const preview = editedPreview ?? createHandPreview(tables, date);
	const cards = listPreviewCards(tables, preview);

	function changePreview(nextPreview: HandPreview) {
		const nextCards = listPreviewCards(tables, nextPreview);
		const index = nextCards.findIndex((card, cardIndex) => card.id !== cards[cardIndex]?.id);
		const titles = { title: nextCards[index]?.title, previousTitle: cards[index]?.title };
		setChangeText(t(titles.previousTitle === undefined ? 'nextHand.added' : 'nextHand.replaced', titles));
		setEditedPreview(nextPreview);
		context.adapters.haptics.play('selection');
	}

	async function keepHand(): Promise<boolean> {
		const cardIds = cards.map(card => card.id);
		// Storing marks every card as a pick, which must not relabel the cards while they leave.
		setEditedPreview({ ...preview, cardIds });
		return isSuccess(await setPinnedCards(context, date, cardIds));
	}

	async function clearKeptHand() {
		if (isSuccess(await setPinnedCards(context, date, []))) setEditedPreview(null);
	}

	return {
		tables,
		cards,
		pinnedCardIds: preview.pinnedCardIds,
		/** Describes the last Swap or Pick for a screen reader. */
		changeText,
		swapCard: (cardId: string) => changePreview(replacePreviewCard(tables, preview, cardId)),
		pickCard: (cardId: string) => changePreview(pinPreviewCard(tables, preview, cardId)),
		keepHand,
		clearKeptHand,
	};
}
