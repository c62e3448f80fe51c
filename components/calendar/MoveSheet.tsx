import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { useAppContext } from '@/hooks/useAppContext';
import { useDeadlineNote } from '@/hooks/useDeadlineNote';
import { useTranslator } from '@/hooks/useTranslator';
import { getDueDate } from '@/lib/cards/deadline';
import { rescheduleCard } from '@/services/cards/rescheduleCard';
import type { Card } from '@/types/card';

/** Does what a drag does, with a date picker. */
export function MoveSheet({ card, onClose }: { card: Card; onClose: () => void }) {
	const t = useTranslator();
	const context = useAppContext();
	const getDeadlineNote = useDeadlineNote(card);

	return (
		<DatePickerSheet
			hasTime
			title={card.title}
			initialDate={card.plannedDate ?? getDueDate(card)}
			initialTime={card.plannedTime}
			getNote={getDeadlineNote}
			getConfirmLabel={date => t('calendar.moveTo', { date })}
			onConfirm={(date, time) => {
				onClose();
				void rescheduleCard(context, card.id, date, time);
			}}
			onClose={onClose}
		/>
	);
}
