import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text } from '@/components/ui/Text';
import { useAppContext } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useTranslator';
import { completeCard } from '@/services/cards/completeCard';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import type { ColorName } from '@/styles/palettes';

import { SelectionSheet, type SelectionSheetName } from './SelectionSheet';
import type { CardSelection } from './useCardSelection';

/** The actions on the selected cards. In the Deck it replaces the tab bar. */
export function SelectionBar({ selection }: { selection: CardSelection }) {
	const t = useTranslator();
	const context = useAppContext();
	const [sheetName, setSheetName] = useState<SelectionSheetName | null>(null);
	const { selectedCards, applyAction } = selection;

	function renderButton(label: string, icon: IconName, color: ColorName, onPress: () => void) {
		return (
			<SegmentButton
				label={label}
				fill="surface"
				disabledReason={selectedCards.length === 0 ? t('deck.selection.noneSelected') : null}
				onPress={onPress}
				style={styles.button}
			>
				<Icon name={icon} size={20} color={color} />
				<Text variant="labelTiny" numberOfLines={1} adjustsFontSizeToFit>
					{label}
				</Text>
			</SegmentButton>
		);
	}

	const completeCards = () => void applyAction(cardIds => completeCard(context, cardIds));
	const deleteCards = () => void applyAction(cardIds => softDeleteCard(context, cardIds));

	return (
		<>
			<SegmentBar role="toolbar" aria-label={t('deck.selection.actions')} roundEdge="bottom">
				{renderButton(t('deck.selection.complete'), 'check', 'actionComplete', completeCards)}
				{renderButton(t('deck.selection.plan'), 'calendar', 'actionSchedule', () => setSheetName('plan'))}
				{renderButton(t('deck.selection.snooze'), 'moon', 'actionSnooze', () => setSheetName('snooze'))}
				{renderButton(t('deck.selection.delete'), 'fire', 'actionDelete', deleteCards)}
				{renderButton(t('deck.selection.more'), 'ellipsis', 'textMuted', () => setSheetName('more'))}
			</SegmentBar>
			{sheetName && <SelectionSheet name={sheetName} selection={selection} onChangeSheet={setSheetName} />}
		</>
	);
}

const styles = StyleSheet.create({
	button: { minHeight: 52, flexDirection: 'column', gap: 3, paddingHorizontal: 0 },
});
