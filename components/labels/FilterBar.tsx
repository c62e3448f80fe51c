import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppContext } from '@/hooks/useAppContext';
import { useCardFilter } from '@/hooks/useCardFilter';
import { useDeferredTables } from '@/hooks/useDeferredTables';
import { useTranslator } from '@/hooks/useTranslator';
import {
	addFilterLabels,
	type CardFilter,
	countDeckLabels,
	EMPTY_FILTER,
	getFilterMode,
	isFilterActive,
	listFilterKeys,
	setFilterMode,
} from '@/lib/deck/cardFilter';
import type { LabelCount } from '@/lib/labels/cardLabels';
import { saveCardFilter } from '@/services/labels/cardFilter';
import { SPACING } from '@/styles/tokens';

import { FilterChip, LabelFilterChip } from './FilterChip';
import { FilterSheet } from './FilterSheet';

/** The sheet lists every label. */
const MAX_UNSET_CHIP_COUNT = 12;

/** Returns the labels of `leadingFilter`, then the most used ones and any other that `filter` holds. */
function listChipLabels(labelCounts: LabelCount[], filter: CardFilter, leadingFilter: CardFilter): LabelCount[] {
	const isLeading = ({ key }: LabelCount) => getFilterMode(leadingFilter, key) !== null;
	const otherLabels = labelCounts
		.filter(label => !isLeading(label))
		.filter(({ key }, index) => index < MAX_UNSET_CHIP_COUNT || getFilterMode(filter, key) !== null);
	return [...labelCounts.filter(isLeading), ...otherLabels];
}

interface FilterChipsProps {
	labelCounts: LabelCount[];
	filter: CardFilter;
	onChange: (filter: CardFilter) => void;
}

/** The chips that are active when it mounts come first, where they are visible without scrolling. */
function FilterChips({ labelCounts, filter, onChange }: FilterChipsProps) {
	const t = useTranslator();
	const [leadingFilter] = useState(filter);
	const isActive = isFilterActive(filter);
	return (
		<ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
			<FilterChip
				label={t('deck.filter.showAll')}
				aria-selected={!isActive}
				fill={isActive ? 'surfaceLow' : 'surface'}
				onPress={() => onChange(EMPTY_FILTER)}
			>
				<Text variant="chip" color={isActive ? 'textMuted' : 'text'}>
					{t('deck.filter.all')}
				</Text>
			</FilterChip>
			{listChipLabels(labelCounts, filter, leadingFilter).map(labelCount => (
				<LabelFilterChip
					key={labelCount.key}
					labelCount={labelCount}
					mode={getFilterMode(filter, labelCount.key)}
					onChangeMode={mode => onChange(setFilterMode(filter, labelCount.key, mode))}
				/>
			))}
		</ScrollView>
	);
}

/** The bar of the filter that the Deck and the Calendar share. Without any label it renders nothing. */
export function FilterBar() {
	const t = useTranslator();
	const context = useAppContext();
	const isFocused = useIsFocused();
	const filter = useCardFilter();
	const labelCounts = addFilterLabels(useDeferredTables(countDeckLabels), filter);
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	if (labelCounts.length === 0) return null;
	const activeCount = listFilterKeys(filter).length;
	const isActive = activeCount > 0;
	const saveFilter = (nextFilter: CardFilter) => void saveCardFilter(context, nextFilter);

	return (
		<View style={styles.bar}>
			{/* A new key moves the active chips to the start, but only when the user cannot be pressing them. */}
			<FilterChips
				key={`${isFocused}:${isSheetOpen}`}
				labelCounts={labelCounts}
				filter={filter}
				onChange={saveFilter}
			/>
			<FilterChip
				label={isActive ? t('deck.filter.activeCount', { count: activeCount }) : t('deck.filter.title')}
				fill={isActive ? 'actionPrimary' : 'surface'}
				onPress={() => setIsSheetOpen(true)}
			>
				<Icon name="filter" size={13} color={isActive ? 'onAccent' : 'text'} />
				{isActive && (
					<Text variant="chip" color="onAccent">
						{activeCount}
					</Text>
				)}
			</FilterChip>
			{isSheetOpen && (
				<FilterSheet
					labelCounts={labelCounts}
					filter={filter}
					onChange={saveFilter}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	// The touch targets are taller than the chips, and extend into the gaps around the bar.
	bar: { flexDirection: 'row', gap: 6, marginVertical: -SPACING.segmentGap },
	chips: { gap: 6 },
});
