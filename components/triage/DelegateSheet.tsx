import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chip';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Sheet } from '@/components/ui/Sheet';
import { TextInput } from '@/components/ui/TextInput';
import { MAX_TITLE_LENGTH } from '@/config/limits';
import { DELEGATION_SNOOZE_DAY_COUNT } from '@/config/triage';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useTables';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { normalizeLabels } from '@/lib/cards/normalizeCardFields';
import { addDays } from '@/lib/dates/localDate';
import { listKnownLabels } from '@/lib/deck/listKnownLabels';
import { suggestLabels } from '@/lib/editor/labels';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

const MAX_SUGGESTION_COUNT = 6;

interface DelegateFormProps {
	card: Card;
	onConfirm: (person: string) => void;
}

/** Holds the typed name inside the sheet, where the input gets its value in the same commit. */
function DelegateForm({ card, onConfirm }: DelegateFormProps) {
	const t = useTranslator();
	const { colors } = useTheme();
	const [text, setText] = useState('');
	const [name = ''] = normalizeLabels([text]);
	const knownPeople = normalizeLabels([...card.people, ...useTables(listKnownLabels).people]);
	const suggestions = suggestLabels(knownPeople, [], text).slice(0, MAX_SUGGESTION_COUNT);

	function confirmName() {
		if (name !== '') onConfirm(name);
	}

	return (
		<>
			<TextInput
				isOnCard
				autoFocus
				variant="title"
				label={t('triage.delegateSheet.name')}
				placeholder={t('triage.delegateSheet.name')}
				autoCapitalize="words"
				autoCorrect={false}
				maxLength={MAX_TITLE_LENGTH}
				returnKeyType="done"
				value={text}
				onChangeText={setText}
				onSubmitEditing={confirmName}
				style={[styles.input, { backgroundColor: colors.card }]}
			/>
			<View style={styles.suggestions}>
				{suggestions.map(person => (
					<Chip key={person} label={`@${person}`} fill="actionSplit" onPress={() => onConfirm(person)} />
				))}
			</View>
			<SegmentBar roundEdge="bottom">
				<ActionButton
					color="actionSnooze"
					label={t('triage.delegateSheet.confirm')}
					disabledReason={name === '' ? t('errors.validation.personEmpty') : null}
					onPress={confirmName}
				/>
			</SegmentBar>
		</>
	);
}

export function DelegateSheet({ onClose, ...formProps }: DelegateFormProps & { onClose: () => void }) {
	const t = useTranslator();
	const { today, formatDate } = useFormatter();
	const date = formatDate(addDays(today, DELEGATION_SNOOZE_DAY_COUNT));
	return (
		<Sheet
			title={t('triage.delegateSheet.title')}
			subject={formProps.card.title}
			message={t('triage.delegateSheet.message', { date })}
			onClose={onClose}
		>
			<DelegateForm {...formProps} />
		</Sheet>
	);
}

const styles = StyleSheet.create({
	input: { ...SHAPES.segment, minHeight: SIZES.action, paddingHorizontal: SPACING.inset },
	suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.segmentGap },
});
