import { useTranslation } from 'react-i18next';

import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { getDueDate } from '@/lib/cards/deadline';
import { rescheduleCard } from '@/services/cards/rescheduleCard';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

/** Does what a drag does, with a date picker. */
export function MoveSheet({ card, onClose }: { card: Card; onClose: () => void }) {
	const { t } = useTranslation();
	const context = useAppContext();
	const { formatDate } = useFormatter();
	const dueDate = getDueDate(card);
	const getDeadlineNote = (date: LocalDate) =>
		dueDate !== null && date > dueDate ? t('calendar.afterDeadline', { date: formatDate(dueDate) }) : null;

	return (
		<DatePickerSheet
			hasTime
			title={card.title}
			initialDate={card.plannedDate ?? dueDate}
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
