import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeadlineNote } from '@/hooks/useDeadlineNote';
import { useTranslator } from '@/hooks/useTranslator';
import { isOccurrence } from '@/lib/cards/cardState';
import { addDays } from '@/lib/dates/localDate';
import { snoozeCard } from '@/services/cards/snoozeCard';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

export function SnoozeSheet({ card, onClose }: { card: Card; onClose: () => void }) {
	const t = useTranslator();
	const context = useAppContext();
	const today = useAppStore(state => state.planningDate);
	const getDeadlineNote = useDeadlineNote(card);

	function confirmDate(date: LocalDate) {
		void snoozeCard(context, card.id, date);
		onClose();
	}

	return (
		<DatePickerSheet
			title={t('today.snoozeSheet.title')}
			message={isOccurrence(card) ? t('today.snoozeSheet.repeatMessage') : undefined}
			color="actionSnooze"
			initialDate={card.snoozeUntil}
			minimumDate={addDays(today, 1)}
			getConfirmLabel={date => t('today.snoozeSheet.confirm', { date })}
			getNote={getDeadlineNote}
			onConfirm={confirmDate}
			onClose={onClose}
		/>
	);
}
