import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { getDayOfMonth, listGridWeekdays, listMonthWeeks } from '@/lib/dates/localMonth';
import { getHeatLevel } from '@/lib/review/activity';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';
import type { ActivityByDate, ActivityTotals } from '@/types/review';

import { getHeatStyle } from './heatScale';

interface DayCellProps {
	date: LocalDate;
	totals: ActivityTotals | undefined;
	isSelected: boolean;
	onSelect: (date: LocalDate) => void;
}

function DayCell({ date, totals, isSelected, onSelect }: DayCellProps) {
	const t = useTranslator();
	const { colors } = useTheme();
	const { today, formatDuration, formatLongDate } = useFormatter();
	const { fill, opacity, textColor } = getHeatStyle(getHeatLevel(totals?.doneCount ?? 0));
	const label = totals
		? t('review.daySummary', {
				date: formatLongDate(date),
				cards: t('common.cardCount', { count: totals.doneCount }),
				focus: formatDuration(totals.focusMinutes),
			})
		: t('review.noActivity', { period: formatLongDate(date) });

	return (
		<Touchable
			label={label}
			aria-selected={isSelected}
			// After a flight west, a date that is still ahead can already have activity.
			disabledReason={date > today && !totals ? t('review.notYet') : null}
			onPress={() => onSelect(date)}
			style={styles.cell}
		>
			<View style={[styles.fill, { backgroundColor: colors[fill], opacity }]} />
			{isSelected && <View style={[styles.fill, styles.selection, { borderColor: colors.actionPrimary }]} />}
			<Text variant="label" color={textColor}>
				{getDayOfMonth(date)}
			</Text>
		</Touchable>
	);
}

interface MonthGridProps {
	/** The grid shows the month of this date. */
	selectedDate: LocalDate;
	activity: ActivityByDate;
	onSelect: (date: LocalDate) => void;
}

export function MonthGrid({ selectedDate, activity, onSelect }: MonthGridProps) {
	const { formatWeekdayName } = useFormatter();
	const firstWeekday = useFirstWeekday();
	return (
		<View style={styles.grid}>
			<View aria-hidden style={styles.week}>
				{listGridWeekdays(firstWeekday).map(weekday => (
					<Text key={weekday} variant="labelSmall" size={13} color="textMuted" style={styles.weekday}>
						{formatWeekdayName(weekday, 'narrow')}
					</Text>
				))}
			</View>
			{listMonthWeeks(selectedDate, firstWeekday).map((week, weekIndex) => (
				<View key={weekIndex} style={styles.week}>
					{week.map((date, dayIndex) =>
						date === null ? (
							<View key={dayIndex} style={styles.cell} />
						) : (
							<DayCell
								key={dayIndex}
								date={date}
								totals={activity.get(date)}
								isSelected={date === selectedDate}
								onSelect={onSelect}
							/>
						),
					)}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { gap: SPACING.segmentGap },
	week: { flexDirection: 'row', gap: SPACING.segmentGap },
	weekday: { flex: 1, textAlign: 'center' },
	cell: { flex: 1, minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
	fill: { ...SHAPES.segment, position: 'absolute', inset: 0 },
	selection: { borderWidth: SIZES.outline },
});
