import { useTranslation } from 'react-i18next';

import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { useAppContext } from '@/hooks/useAppContext';
import { useDeadlineNote } from '@/hooks/useDeadlineNote';
import { useFormatter } from '@/hooks/useFormatter';
import { addDays } from '@/lib/dates/localDate';
import { snoozeCard } from '@/services/cards/snoozeCard';
import type { Card } from '@/types/card';

/** Asks for a date and snoozes `card` until then. `onClose` is called on confirmation too. */
export function SnoozeSheet({ card, onClose }: { card: Card; onClose: () => void }) {
	const { t } = useTranslation();
	const { today } = useFormatter();
	const context = useAppContext();
	const getNote = useDeadlineNote(card);
	return (
		<DatePickerSheet
			title={t('editor.snoozeTitle')}
			color="actionSnooze"
			initialDate={card.snoozeUntil}
			minimumDate={addDays(today, 1)}
			getNote={getNote}
			getConfirmLabel={date => t('editor.snoozeTo', { date })}
			onConfirm={date => {
				onClose();
				void snoozeCard(context, card.id, date);
			}}
			onClose={onClose}
		/>
	);
}
