import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chip';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { SegmentedChoice } from '@/components/ui/SegmentedChoice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ISO_WEEKDAYS } from '@/config/weekdays';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { normalizeLabels } from '@/lib/cards/normalizeCardFields';
import { suggestLabels } from '@/lib/editor/labels';
import type { LabelCount } from '@/lib/labels/cardLabels';
import { getLabelName, getTagWeekdays, isSameName, isTag, withLabelName } from '@/lib/labels/editLabels';
import { removeLabel, renameLabel, toggleTagWeekday } from '@/services/labels/editLabels';
import { SPACING } from '@/styles/tokens';

import { getLabelColor } from './FilterChip';
import { NameInput } from './NameInput';

interface LabelSheetProps {
	labelCount: LabelCount;
	allLabels: readonly LabelCount[];
	onClose: () => void;
}

function TagWeekdaysSection({ tag }: { tag: string }) {
	const t = useTranslator();
	const context = useAppContext();
	const { formatWeekdayName } = useFormatter();
	const weekdays = useAppStore(state => getTagWeekdays(state.tables.settings.tagSchedules, tag));
	const choices = ISO_WEEKDAYS.map((weekday: number) => ({
		value: weekday,
		label: formatWeekdayName(weekday, 'long'),
		text: formatWeekdayName(weekday, 'narrow'),
	}));
	return (
		<Section title={t('deck.labels.days')}>
			<SegmentedChoice
				label={t('deck.labels.days')}
				choices={choices}
				value={weekdays}
				fill="surface"
				selectedFill="actionSnooze"
				onSelect={weekday => void toggleTagWeekday(context, tag, weekday)}
			/>
			<Text variant="caption" color="textMuted" style={styles.daysNote}>
				{t('deck.labels.daysNote')}
			</Text>
		</Section>
	);
}

function RenameSheet({ labelCount: { label }, allLabels, onClose }: LabelSheetProps) {
	const t = useTranslator();
	const context = useAppContext();
	const currentName = getLabelName(label);
	// A suggestion sets the text, which remounts the input with it.
	const [defaultText, setDefaultText] = useState({ text: currentName, revision: 0 });
	const [typedText, setTypedText] = useState(currentName);
	const [name = ''] = normalizeLabels([typedText]);
	const otherNames = allLabels
		.filter(other => isTag(other.label) === isTag(label) && other.label !== label)
		.map(other => getLabelName(other.label));
	const mergeName = otherNames.find(otherName => isSameName(otherName, name));

	function selectSuggestion(text: string) {
		setTypedText(text);
		setDefaultText({ text, revision: defaultText.revision + 1 });
	}

	function confirmName() {
		if (name === '') return;
		onClose();
		if (name !== currentName) void renameLabel(context, label, name);
	}

	return (
		<Sheet
			title={t('deck.labels.rename')}
			subject={label}
			note={mergeName && t('deck.labels.mergeNote', { label: withLabelName(label, mergeName) })}
			actions={
				<ActionButton
					label={t(mergeName ? 'deck.labels.confirmMerge' : 'deck.labels.confirmRename')}
					color={getLabelColor(label)}
					disabledReason={name === '' ? t('errors.validation.personEmpty') : null}
					onPress={confirmName}
				/>
			}
			onClose={onClose}
		>
			<NameInput
				key={defaultText.revision}
				autoFocus
				selectTextOnFocus
				label={t('deck.labels.newName')}
				autoCapitalize={isTag(label) ? 'none' : 'words'}
				defaultValue={defaultText.text}
				onChangeText={setTypedText}
				onSubmitEditing={confirmName}
			/>
			<View style={styles.suggestions}>
				{suggestLabels(otherNames, [], name === currentName || mergeName ? '' : name).map(otherName => (
					<Chip
						key={otherName}
						label={withLabelName(label, otherName)}
						fill={otherName === mergeName ? getLabelColor(label) : 'surface'}
						onPress={() => selectSuggestion(otherName)}
					/>
				))}
			</View>
		</Sheet>
	);
}

/** A tag's days, and the way to rename, merge or remove a tag or a person. */
export function LabelEditSheet(props: LabelSheetProps) {
	const { labelCount, onClose } = props;
	const { label, cardCount } = labelCount;
	const t = useTranslator();
	const context = useAppContext();
	const [step, setStep] = useState<'overview' | 'rename' | 'remove'>('overview');

	function confirmRemoval() {
		onClose();
		void removeLabel(context, label);
	}

	if (step === 'rename') return <RenameSheet {...props} />;
	if (step === 'remove') {
		return (
			<ConfirmDialog
				title={t('deck.labels.removeTitle', { label })}
				message={t('deck.labels.removeMessage', { count: cardCount })}
				confirmLabel={t('deck.labels.confirmRemove')}
				color="actionDelete"
				onConfirm={confirmRemoval}
				onClose={onClose}
			/>
		);
	}
	return (
		<Sheet
			title={label}
			message={t('deck.labels.usage', { count: cardCount })}
			actions={<ActionButton label={t('common.done')} color={getLabelColor(label)} onPress={() => onClose()} />}
			onClose={onClose}
		>
			{isTag(label) && <TagWeekdaysSection tag={getLabelName(label)} />}
			<Section>
				<Row icon="pen" fill="surface" label={t('deck.labels.rename')} onPress={() => setStep('rename')} />
				<Row
					icon="trash"
					fill="surface"
					iconColor="actionDelete"
					label={t('deck.labels.remove')}
					onPress={() => setStep('remove')}
				/>
			</Section>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	daysNote: { padding: SPACING.groupGap },
	suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
