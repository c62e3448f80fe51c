import { useAppContext } from '@/hooks/useAppContext';
import { updateCard } from '@/services/cards/updateCard';
import type { Card } from '@/types/card';

import { RemindRow } from './RemindRow';

/** @deprecated Mount `RemindRow` with the form's values. */
export function ReminderNote({ card }: { card: Card }) {
	const context = useAppContext();
	if (card.status !== 'open') return null;
	return <RemindRow card={card} onChange={changes => void updateCard(context, card.id, changes)} />;
}
