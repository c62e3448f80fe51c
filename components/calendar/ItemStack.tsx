import { StyleSheet, View } from 'react-native';

import { truncateItems, type CalendarItem } from '@/lib/calendar/calendarItems';
import { SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';

import { CalendarBlock, OverflowButton } from './CalendarBlock';

interface ItemStackProps {
	date: LocalDate;
	items: readonly CalendarItem[];
	lineCount: number;
	/** Includes the gap under each line. */
	lineHeight: number;
}

/** One line per item, with an overflow count on the last line when they do not all fit. */
export function ItemStack({ date, items, lineCount, lineHeight }: ItemStackProps) {
	const { visibleItems, overflowCount } = truncateItems(items, lineCount);
	const height = lineHeight - SPACING.rowGap;
	return (
		<View style={styles.stack}>
			{visibleItems.map((item, index) => (
				<CalendarBlock key={index} item={item} height={height} />
			))}
			{overflowCount > 0 && <OverflowButton date={date} count={overflowCount} style={{ height }} />}
		</View>
	);
}

const styles = StyleSheet.create({
	stack: { gap: SPACING.rowGap, pointerEvents: 'box-none' },
});
