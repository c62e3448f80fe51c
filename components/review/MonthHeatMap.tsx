import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { getMonthEnd, getMonthNumber, listMonthWeeks } from '@/lib/dates/localMonth';
import { getHeatLevel, HEAT_LEVEL_THRESHOLDS, summarizeActivity } from '@/lib/review/activity';
import { SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';
import type { ActivityByDate } from '@/types/review';

import { getHeatStyle } from './heatScale';

// In view box units: a cell is 10 wide, with a gap of 2.
const CELL_PITCH = 12;
const GRID_WIDTH = 7 * CELL_PITCH - 2;
const GRID_HEIGHT = 6 * CELL_PITCH - 2;
const ROUNDED_SQUARE = 'm2 0h6a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2h-6a2 2 0 0 1-2-2v-6a2 2 0 0 1 2-2z';

/** Returns one path for all matching dates, so that a year takes at most 61 native views instead of 365. */
function buildCellPath(weeks: (LocalDate | null)[][], isIncluded: (date: LocalDate) => boolean): string {
	return weeks
		.flatMap((week, rowIndex) =>
			week.map((date, columnIndex) =>
				date !== null && isIncluded(date)
					? `M${columnIndex * CELL_PITCH} ${rowIndex * CELL_PITCH}${ROUNDED_SQUARE}`
					: '',
			),
		)
		.join('');
}

interface MonthHeatMapProps {
	/** The first date of the month. */
	month: LocalDate;
	activity: ActivityByDate;
	onOpen: (month: LocalDate) => void;
}

export const MonthHeatMap = memo(function MonthHeatMap({ month, activity, onOpen }: MonthHeatMapProps) {
	const t = useTranslator();
	const { colors } = useTheme();
	const { today, formatDuration, formatMonthName, formatMonthYear } = useFormatter();
	const weeks = listMonthWeeks(month, useFirstWeekday());
	const todayPath = buildCellPath(weeks, date => date === today);
	const { doneCount, focusMinutes, activeDayCount } = summarizeActivity(activity, month, getMonthEnd(month));
	const hasActivity = doneCount + focusMinutes > 0;
	const label = hasActivity
		? t('review.monthSummary', {
				month: formatMonthYear(month),
				cards: t('common.cardCount', { count: doneCount }),
				days: t('review.dayCount', { count: activeDayCount }),
				focus: formatDuration(focusMinutes),
			})
		: t('review.noActivity', { period: formatMonthYear(month) });

	return (
		<Touchable label={label} onPress={() => onOpen(month)} style={styles.month}>
			<Text variant="labelSmall" size={13} color={todayPath ? 'actionPrimary' : 'textMuted'} style={styles.name}>
				{formatMonthName(getMonthNumber(month), 'short')}
			</Text>
			<View style={styles.grid}>
				<Svg width="100%" height="100%" viewBox={`-1 -1 ${GRID_WIDTH + 2} ${GRID_HEIGHT + 2}`}>
					{HEAT_LEVEL_THRESHOLDS.map((_, level) => {
						const { fill, opacity } = getHeatStyle(level);
						const path = buildCellPath(weeks, date => getHeatLevel(activity.get(date)?.doneCount ?? 0) === level);
						return path ? <Path key={level} d={path} fill={colors[fill]} fillOpacity={opacity} /> : null;
					})}
					{todayPath ? <Path d={todayPath} fill="none" stroke={colors.actionPrimary} strokeWidth={1.5} /> : null}
				</Svg>
			</View>
		</Touchable>
	);
});

const styles = StyleSheet.create({
	month: { width: '25%', paddingHorizontal: SPACING.segmentGap },
	name: { letterSpacing: 0 },
	grid: { aspectRatio: GRID_WIDTH / GRID_HEIGHT },
});
