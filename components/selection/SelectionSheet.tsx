import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { ChoiceDialog, type DialogChoice } from '@/components/ui/Dialog';
import { PRIORITY_LABEL_KEYS } from '@/components/ui/PriorityDots';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useTranslator } from '@/hooks/useTranslator';
import { isSnoozed } from '@/lib/cards/cardState';
import { isPastDeadline } from '@/lib/cards/deadline';
import { addDays } from '@/lib/dates/localDate';
import { rescheduleCard } from '@/services/cards/rescheduleCard';
import { snoozeCard, unsnoozeCard } from '@/services/cards/snoozeCard';
import { updateCard } from '@/services/cards/updateCard';
import { addCardToHand } from '@/services/hand/addCardToHand';
import { changeTags } from '@/services/labels/changeTags';
import { selectIsClosed } from '@/store/selectors';
import { PRIORITY_COLORS } from '@/styles/palettes';
import { type Card, PRIORITIES } from '@/types/card';
import type { LocalDate } from '@/types/dates';

import { SelectionTagsSheet } from './SelectionTagsSheet';
import type { CardSelection } from './useCardSelection';

export type SelectionSheetName = 'plan' | 'snooze' | 'more' | 'priority' | 'tags';
type MoreChoice = 'hand' | 'unsnooze' | 'priority' | 'tags';

interface SelectionSheetProps {
	name: SelectionSheetName;
	selection: CardSelection;
	/** Null closes the sheet. An action closes it too, by ending the selection. */
	onChangeSheet: (name: SelectionSheetName | null) => void;
}

function SelectionDateSheet({ name, selection: { selectedCards, applyAction }, onChangeSheet }: SelectionSheetProps) {
	const t = useTranslator();
	const context = useAppContext();
	const today = useAppStore(state => state.planningDate);

	function getDeadlineNote(date: LocalDate): string | null {
		const getTime = name === 'plan' ? (card: Card) => card.plannedTime : () => null;
		const count = selectedCards.filter(card => isPastDeadline(card, date, getTime(card))).length;
		return count === 0 ? null : t('deck.selection.pastDeadline', { count });
	}

	const sharedProps = {
		subject: t('common.cardCount', { count: selectedCards.length }),
		getNote: getDeadlineNote,
		onClose: () => onChangeSheet(null),
	};
	if (name === 'snooze') {
		return (
			<DatePickerSheet
				title={t('deck.selection.snoozeTitle')}
				color="actionSnooze"
				minimumDate={addDays(today, 1)}
				getConfirmLabel={date => t('today.snoozeSheet.confirm', { date })}
				onConfirm={date => void applyAction(cardIds => snoozeCard(context, cardIds, date))}
				{...sharedProps}
			/>
		);
	}
	const planCards = (date: LocalDate | null) => void applyAction(cardIds => rescheduleCard(context, cardIds, date));
	return (
		<DatePickerSheet
			title={t('deck.selection.planTitle')}
			minimumDate={today}
			onConfirm={planCards}
			clearLabel={t('deck.buckets.noDate')}
			onClear={selectedCards.some(card => card.plannedDate !== null) ? () => planCards(null) : undefined}
			{...sharedProps}
		/>
	);
}

function MoreActionsDialog({ selection: { selectedCards, applyAction }, onChangeSheet }: SelectionSheetProps) {
	const t = useTranslator();
	const context = useAppContext();
	const today = useAppStore(state => state.planningDate);
	const isClosed = useAppStore(selectIsClosed);
	const choices: DialogChoice<MoreChoice>[] = [
		{
			value: 'hand',
			label: t('deck.selection.addToHand'),
			icon: 'clone',
			disabledReason: isClosed ? t('errors.validation.handClosed') : null,
		},
		{ value: 'priority', label: t('deck.selection.priority'), icon: 'circle-exclamation' },
		{ value: 'tags', label: t('deck.labels.tags'), icon: 'hashtag' },
	];
	if (selectedCards.some(card => isSnoozed(card, today))) {
		choices.unshift({ value: 'unsnooze', label: t('deck.snoozed.wake'), icon: 'mug-hot' });
	}

	function handleChoice(choice: MoreChoice) {
		if (choice === 'hand') void applyAction(cardIds => addCardToHand(context, cardIds));
		else if (choice === 'unsnooze') void applyAction(cardIds => unsnoozeCard(context, cardIds));
		else onChangeSheet(choice);
	}

	return (
		<ChoiceDialog
			title={t('common.cardCount', { count: selectedCards.length })}
			choices={choices}
			onSelect={handleChoice}
			onClose={() => onChangeSheet(null)}
		/>
	);
}

function PriorityDialog({ selection: { selectedCards, applyAction }, onChangeSheet }: SelectionSheetProps) {
	const t = useTranslator();
	const context = useAppContext();
	return (
		<ChoiceDialog
			title={t('deck.selection.priority')}
			choices={[...PRIORITIES].reverse().map(priority => ({
				value: priority,
				label: t(PRIORITY_LABEL_KEYS[priority]),
				icon: 'circle',
				color: PRIORITY_COLORS[priority],
			}))}
			selectedValue={PRIORITIES.find(priority => selectedCards.every(card => card.priority === priority))}
			onSelect={priority => void applyAction(cardIds => updateCard(context, cardIds, { priority }))}
			onClose={() => onChangeSheet(null)}
		/>
	);
}

export function SelectionSheet(props: SelectionSheetProps) {
	const { name, selection, onChangeSheet } = props;
	const context = useAppContext();
	switch (name) {
		case 'plan':
		case 'snooze':
			return <SelectionDateSheet {...props} />;
		case 'more':
			return <MoreActionsDialog {...props} />;
		case 'priority':
			return <PriorityDialog {...props} />;
		case 'tags':
			return (
				<SelectionTagsSheet
					cards={selection.selectedCards}
					onConfirm={changes => void selection.applyAction(cardIds => changeTags(context, cardIds, changes))}
					onClose={() => onChangeSheet(null)}
				/>
			);
	}
}
