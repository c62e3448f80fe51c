import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Section } from '@/components/ui/Section';
import { SegmentButton } from '@/components/ui/Segment';
import { Sheet } from '@/components/ui/Sheet';
import { VirtualList } from '@/components/ui/VirtualList';
import { useTranslator } from '@/hooks/useTranslator';
import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';

const INLINE_ITEM_COUNT = 3;
const SHEET_LIST_HEIGHT_FRACTION = 0.6;

interface ExpandableListProps<Item> {
	title: string;
	items: Item[];
	renderRow: (item: Item, fill: ColorName) => ReactElement;
}

/** Shows the first items, and all of them in a sheet. Without items it shows nothing. */
export function ExpandableList<Item>({ title, items, renderRow }: ExpandableListProps<Item>) {
	const t = useTranslator();
	const { height } = useWindowDimensions();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const closeSheet = () => setIsSheetOpen(false);
	if (items.length === 0) return null;
	return (
		<Section title={title}>
			{items.slice(0, INLINE_ITEM_COUNT).map((item, index) => (
				<Fragment key={index}>{renderRow(item, 'surfaceLow')}</Fragment>
			))}
			{items.length > INLINE_ITEM_COUNT && (
				<SegmentButton
					label={t('importing.preview.showAll', { count: items.length })}
					color="actionPrimary"
					onPress={() => setIsSheetOpen(true)}
				/>
			)}
			{isSheetOpen && (
				<Sheet
					title={title}
					isScrollable={false}
					actions={<ActionButton label={t('common.close')} variant="outline" color="textMuted" onPress={closeSheet} />}
					onClose={closeSheet}
				>
					<View style={[styles.list, { height: height * SHEET_LIST_HEIGHT_FRACTION }]}>
						<VirtualList
							data={items}
							renderItem={({ item }) => <View style={styles.item}>{renderRow(item, 'surface')}</View>}
						/>
					</View>
				</Sheet>
			)}
		</Section>
	);
}

const styles = StyleSheet.create({
	list: { flexShrink: 1 },
	item: { paddingBottom: SPACING.rowGap },
});
