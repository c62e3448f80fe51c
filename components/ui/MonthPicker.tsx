import { StyleSheet, View } from 'react-native';

import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { addMonths, getDayOfMonth, getMonthEnd, listGridWeekdays, listMonthWeeks } from '@/lib/dates/localMonth';
import { listNumbers } from '@/lib/format/wheelValues';
import type { ColorName } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';

import { useAnnouncement } from './announcements';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Every month takes six rows, so that the paging buttons stay under the finger. */
const WEEK_INDEXES = listNumbers(0, 5);
const COMPACT_CELL_HEIGHT = 32;

interface MonthPickerProps {
	/** Any date in the displayed month. */
	month: LocalDate;
	selectedDate: LocalDate;
	minimumDate?: LocalDate;
	color: ColorName;
	onChangeMonth: (month: LocalDate) => void;
	onSelect: (date: LocalDate) => void;
}

export function MonthPicker({ month, selectedDate, minimumDate, color, onChangeMonth, onSelect }: MonthPickerProps) {
	const t = useTranslator();
	const { colors, isCompact } = useTheme();
	const { today, formatDate, formatLongDate, formatMonthYear, formatWeekdayName } = useFormatter();
	const firstWeekday = useFirstWeekday();
	useAnnouncement(formatMonthYear(month));
	const weeks = listMonthWeeks(month, firstWeekday);
	const cellHeight = isCompact ? COMPACT_CELL_HEIGHT : SIZES.touchTarget;

	function getDisabledReason(date: LocalDate): string | null {
		if (minimumDate === undefined || date >= minimumDate) return null;
		return t('common.picker.tooEarly', { date: formatDate(minimumDate) });
	}

	function renderPagingButton(label: string, icon: IconName, monthCount: number) {
		const targetMonth = addMonths(month, monthCount);
		return (
			<IconButton
				isRepeatable
				label={label}
				icon={icon}
				fill={null}
				color={Math.abs(monthCount) === 1 ? 'text' : 'textMuted'}
				disabledReason={monthCount < 0 ? getDisabledReason(getMonthEnd(targetMonth)) : null}
				onPress={() => onChangeMonth(targetMonth)}
			/>
		);
	}

	function renderDay(date: LocalDate | null, index: number) {
		if (date === null) return <View key={index} style={styles.cell} />;
		const isSelected = date === selectedDate;
		const unselectedColor = date === today ? 'actionPrimary' : 'text';
		return (
			<Touchable
				key={index}
				label={formatLongDate(date)}
				aria-selected={isSelected}
				disabledReason={getDisabledReason(date)}
				onPress={() => onSelect(date)}
				style={[styles.cell, isSelected && { backgroundColor: colors[color] }]}
			>
				<Text variant="label" color={isSelected ? 'onAccent' : unselectedColor}>
					{getDayOfMonth(date)}
				</Text>
			</Touchable>
		);
	}

	return (
		<View>
			<View style={styles.row}>
				{renderPagingButton(t('common.picker.previousYear'), 'angles-left', -12)}
				{renderPagingButton(t('common.picker.previousMonth'), 'chevron-left', -1)}
				<Text variant="label" numberOfLines={1} adjustsFontSizeToFit style={styles.centeredText}>
					{formatMonthYear(month, isCompact ? 'short' : 'long')}
				</Text>
				{renderPagingButton(t('common.picker.nextMonth'), 'chevron-right', 1)}
				{renderPagingButton(t('common.picker.nextYear'), 'angles-right', 12)}
			</View>
			<View aria-hidden style={[styles.row, styles.weekdays]}>
				{listGridWeekdays(firstWeekday).map(weekday => (
					<Text key={weekday} variant="labelSmall" size={13} color="textMuted" style={styles.centeredText}>
						{formatWeekdayName(weekday, 'narrow')}
					</Text>
				))}
			</View>
			{WEEK_INDEXES.map(index => (
				<View key={index} style={[styles.row, { minHeight: cellHeight }]}>
					{weeks[index]?.map(renderDay)}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center' },
	weekdays: { paddingVertical: SPACING.segmentGap },
	centeredText: { flex: 1, textAlign: 'center' },
	cell: { ...SHAPES.chip, flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
