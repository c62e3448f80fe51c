import { useState } from 'react';

import { Checkbox } from '@/components/ui/Checkbox';
import { useAppContext } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useTranslator';
import { completeCard, reopenCard } from '@/services/cards/completeCard';
import type { Card } from '@/types/card';

/** The checkbox shows its new state for this long before the row leaves the list. */
const FEEDBACK_DURATION_MS = 350;

/** Completes an open card and reopens a done one. */
export function CardCheckbox({ card }: { card: Card }) {
	const t = useTranslator();
	const context = useAppContext();
	// A list recycles its rows, so the state names the card that was pressed.
	const [pendingCard, setPendingCard] = useState<Card | null>(null);
	const isPending = pendingCard === card;
	const isDone = card.status === 'done';

	async function toggleCard() {
		await (isDone ? reopenCard : completeCard)(context, card.id);
		setPendingCard(currentCard => (currentCard === card ? null : currentCard));
	}

	function startToggle() {
		if (isPending) return;
		setPendingCard(card);
		context.adapters.haptics.play('selection');
		setTimeout(() => void toggleCard(), FEEDBACK_DURATION_MS);
	}

	return (
		<Checkbox
			label={t(isDone ? 'deck.row.reopen' : 'deck.row.complete', { title: card.title })}
			isChecked={isPending ? !isDone : isDone}
			onChange={startToggle}
		/>
	);
}
