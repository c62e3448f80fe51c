import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NameInput } from '@/components/labels/NameInput';
import { ActionButton } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chip';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { DELEGATION_SNOOZE_DAY_COUNT } from '@/config/triage';
import { useAppContext } from '@/hooks/useAppContext';
import { useDeadlineNote } from '@/hooks/useDeadlineNote';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { normalizeLabels } from '@/lib/cards/normalizeCardFields';
import { addDays } from '@/lib/dates/localDate';
import { suggestLabels } from '@/lib/editor/labels';
import { listKnownLabels } from '@/lib/labels/cardLabels';
import { delegateCard } from '@/services/triage/triageCard';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

const MAX_SUGGESTION_COUNT = 6;

interface DelegateSheetProps {
	card: Card;
	/** Called on confirmation and on cancellation. */
	onClose: () => void;
}

/** Asks who has `card` and when to follow up, and delegates it. A suggested name confirms at once. */
export function DelegateSheet({ card, onClose }: DelegateSheetProps) {
	const t = useTranslator();
	const context = useAppContext();
	const { today, formatDate } = useFormatter();
	const getDeadlineNote = useDeadlineNote(card);
	const [typedText, setTypedText] = useState(card.delegatedTo ?? '');
	const [pickedDate, setPickedDate] = useState(card.delegatedTo === null ? null : card.snoozeUntil);
	const [isPickerOpen, setIsPickerOpen] = useState(false);

	const followUpDate = pickedDate && pickedDate > today ? pickedDate : addDays(today, DELEGATION_SNOOZE_DAY_COUNT);
	const knownPeople = normalizeLabels([...card.people, ...useTables(listKnownLabels).people]);
	const [name = ''] = normalizeLabels([typedText]);
	const query = name === card.delegatedTo ? '' : name;
	const suggestions = suggestLabels(knownPeople, [], query).slice(0, MAX_SUGGESTION_COUNT);

	function confirmPerson(person: string) {
		if (person === '') return;
		const knownPerson = knownPeople.find(other => other.toLowerCase() === person.toLowerCase());
		onClose();
		void delegateCard(context, card.id, knownPerson ?? person, followUpDate);
	}

	function selectDate(date: LocalDate) {
		setPickedDate(date);
		setIsPickerOpen(false);
	}

	return (
		<>
			<Sheet
				title={t('deck.delegate.title')}
				subject={card.title}
				note={getDeadlineNote(followUpDate, null)}
				actions={
					<ActionButton
						color="actionSnooze"
						label={t('deck.delegate.confirm')}
						disabledReason={name === '' ? t('errors.validation.personEmpty') : null}
						onPress={() => confirmPerson(name)}
					/>
				}
				onClose={onClose}
			>
				<NameInput
					autoFocus={card.delegatedTo === null}
					label={t('deck.delegate.name')}
					autoCapitalize="words"
					defaultValue={card.delegatedTo ?? ''}
					onChangeText={setTypedText}
					onSubmitEditing={() => confirmPerson(name)}
				/>
				<Row
					icon="calendar"
					fill="surface"
					label={t('deck.delegate.followUp')}
					value={formatDate(followUpDate)}
					onPress={() => setIsPickerOpen(true)}
				/>
				{suggestions.length > 0 && (
					<View style={styles.suggestions}>
						{suggestions.map(person => (
							<Chip key={person} label={`@${person}`} fill="actionSplit" onPress={() => confirmPerson(person)} />
						))}
					</View>
				)}
			</Sheet>
			{isPickerOpen && (
				<DatePickerSheet
					title={t('deck.delegate.followUp')}
					color="actionSnooze"
					initialDate={followUpDate}
					minimumDate={addDays(today, 1)}
					getNote={getDeadlineNote}
					onConfirm={selectDate}
					onClose={() => setIsPickerOpen(false)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.segmentGap },
});
