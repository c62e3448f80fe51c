import { Checkbox } from '@/components/ui/Checkbox';
import { useAppContext } from '@/hooks/useAppContext';
import { useRowAction } from '@/hooks/useRowAction';
import { useTranslator } from '@/hooks/useTranslator';
import { completeCard, reopenCard } from '@/services/cards/completeCard';
import type { Card } from '@/types/card';

/** Completes an open card and reopens a done one. */
export function CardCheckbox({ card }: { card: Card }) {
	const t = useTranslator();
	const context = useAppContext();
	const isDone = card.status === 'done';
	const toggleCard = isDone ? reopenCard : completeCard;
	const { isPending, startAction } = useRowAction(`${card.id}:${card.status}`, () => toggleCard(context, card.id));
	return (
		<Checkbox
			label={t(isDone ? 'deck.row.reopen' : 'deck.row.complete', { title: card.title })}
			isChecked={isPending ? !isDone : isDone}
			onChange={startAction}
		/>
	);
}
