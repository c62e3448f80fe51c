import { StyleSheet, View } from 'react-native';

import { VirtualList, type VirtualListProps } from '@/components/ui/VirtualList';
import { SPACING } from '@/styles/tokens';

function RowSeparator() {
	return <View style={styles.separator} />;
}

/** A recycling list of rows that fills the remaining height. */
export function CardList<Item>(props: VirtualListProps<Item>) {
	return (
		<VirtualList
			ItemSeparatorComponent={RowSeparator}
			indicatorStyle="white"
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			// Anchoring would push a row that is added at the top, such as by an undo, out of view.
			maintainVisibleContentPosition={{ disabled: true }}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	separator: { height: SPACING.rowGap },
});
