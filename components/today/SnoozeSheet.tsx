import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeadlineNote } from '@/hooks/useDeadlineNote';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { isOccurrence } from '@/lib/cards/cardState';
import { addDays } from '@/lib/dates/localDate';
import { summarizeHand } from '@/lib/deal/hand';
import { snoozeCard } from '@/services/cards/snoozeCard';
import { moveCardToBottom } from '@/services/hand/addCardToHand';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

import { ChoiceRow } from './ChoiceRow';

export function SnoozeSheet({ card, onClose }: { card: Card; onClose: () => void }) {
	const t = useTranslator();
	const context = useAppContext();
	const today = useAppStore(state => state.planningDate);
	const getDeadlineNote = useDeadlineNote(card);
	const { openCards } = useTables(summarizeHand);
	const canMoveToBottom = openCards.slice(0, -1).some(({ id }) => id === card.id);

	function moveToBottom() {
		void moveCardToBottom(context, card.id);
		onClose();
	}

	function confirmDate(date: LocalDate) {
		void snoozeCard(context, card.id, date);
		onClose();
	}

	return (
		<DatePickerSheet
			title={t('today.snoozeSheet.title')}
			message={isOccurrence(card) ? t('today.snoozeSheet.repeatMessage') : undefined}
			color="actionSnooze"
			leading={
				canMoveToBottom && (
					<ChoiceRow
						icon="arrow-down"
						color="actionSnooze"
						title={t('today.later')}
						description={t('today.snoozeSheet.laterDescription')}
						onPress={moveToBottom}
					/>
				)
			}
			initialDate={card.snoozeUntil}
			minimumDate={addDays(today, 1)}
			getConfirmLabel={date => t('today.snoozeSheet.confirm', { date })}
			getNote={getDeadlineNote}
			onConfirm={confirmDate}
			onClose={onClose}
		/>
	);
}
