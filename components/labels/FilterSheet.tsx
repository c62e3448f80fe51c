import { useRouter } from 'expo-router';
import { FlatList, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Segment, SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { type CardFilter, type FilterMode, getFilterMode, setFilterMode } from '@/lib/deck/cardFilter';
import type { LabelCount } from '@/lib/labels/cardLabels';
import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';

import { getLabelColor } from './FilterChip';

interface FilterSheetProps {
	labelCounts: readonly LabelCount[];
	filter: CardFilter;
	onChange: (filter: CardFilter) => void;
	onClose: () => void;
}

/** Lists every label with a button for each mode. */
export function FilterSheet({ labelCounts, filter, onChange, onClose }: FilterSheetProps) {
	const t = useTranslator();
	const router = useRouter();

	function openLabelsScreen() {
		onClose();
		router.navigate('/labels');
	}

	function renderModeButton(key: string, mode: FilterMode, label: string, selectedFill: ColorName) {
		const isSelected = getFilterMode(filter, key) === mode;
		return (
			<SegmentButton
				role="checkbox"
				aria-checked={isSelected}
				label={label}
				text={t(`deck.filter.modes.${mode}`)}
				fill={isSelected ? selectedFill : 'surface'}
				color={isSelected ? 'onAccent' : 'textMuted'}
				onPress={() => onChange(setFilterMode(filter, key, isSelected ? null : mode))}
				style={styles.modeButton}
			/>
		);
	}

	function renderRow({ label, key, cardCount }: LabelCount) {
		return (
			<SegmentBar>
				<Segment fill="surface" style={styles.name}>
					<Text variant="rowTitle" numberOfLines={1} style={styles.label}>
						{label}
					</Text>
					<Text color="textMuted">{t('deck.number', { value: cardCount })}</Text>
				</Segment>
				{renderModeButton(key, 'included', t('deck.filter.include', { label }), getLabelColor(label))}
				{renderModeButton(key, 'excluded', t('deck.filter.exclude', { label }), 'actionDelete')}
			</SegmentBar>
		);
	}

	return (
		<Sheet
			title={t('deck.filter.title')}
			message={t('deck.filter.message')}
			isScrollable={false}
			actions={[
				<ActionButton
					key="edit"
					label={t('deck.filter.editLabels')}
					variant="outline"
					color="textMuted"
					onPress={openLabelsScreen}
				/>,
				<ActionButton key="done" label={t('common.done')} onPress={() => onClose()} />,
			]}
			onClose={onClose}
		>
			<FlatList
				data={labelCounts}
				extraData={filter}
				renderItem={({ item }) => renderRow(item)}
				indicatorStyle="white"
				contentContainerStyle={styles.rows}
			/>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	rows: { gap: SPACING.segmentGap },
	name: { justifyContent: 'space-between', paddingHorizontal: SPACING.screenMargin },
	label: { flexShrink: 1 },
	modeButton: { flexGrow: 0, flexBasis: 64 },
});
