import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { CalendarItem, CalendarPage } from '@/lib/calendar/calendarItems';
import type { Holiday } from '@/lib/calendar/holidays';
import { getIsoWeekday } from '@/lib/dates/localDate';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';
import type { Language } from '@/types/settings';

import { useCalendarActions } from './CalendarActions';
import { HolidayMark, LunarDayLabel, useDayLabel } from './DayLabels';
import { ItemStack } from './ItemStack';

const DAYS_HEIGHT = 48;
const SUBTITLE_HEIGHT = 12;
const LINE_HEIGHT = 26;
const MAX_LINE_COUNT = 3;
const MAX_COMPACT_LINE_COUNT = 2;

function listAllDayItems(items: readonly CalendarItem[]): CalendarItem[] {
	return items.filter(item => item.time === null);
}

/** The all-day row grows with its fullest day, up to a limit. */
export function getWeekHeaderLayout(page: CalendarPage, language: Language, isCompact: boolean) {
	const itemCounts = [...page.itemsByDate.values()].map(items => listAllDayItems(items).length);
	const lineCount = Math.min(isCompact ? MAX_COMPACT_LINE_COUNT : MAX_LINE_COUNT, Math.max(1, ...itemCounts));
	const hasSubtitle = language === 'zh-Hans' || page.holidays.size > 0;
	return {
		lineCount,
		daysHeight: DAYS_HEIGHT + (hasSubtitle ? SUBTITLE_HEIGHT : 0),
		allDayHeight: lineCount * LINE_HEIGHT + SPACING.rowGap,
	};
}

function DayHeading({ date, cardCount, holiday }: { date: LocalDate; cardCount: number; holiday?: Holiday }) {
	const { colors } = useTheme();
	const { today, formatWeekdayName } = useFormatter();
	const { showDay } = useCalendarActions();
	const todayColor = date === today ? 'onAccent' : undefined;
	return (
		<Touchable
			label={useDayLabel(date, cardCount, holiday)}
			onPress={() => showDay(date)}
			style={[styles.heading, date === today && { backgroundColor: colors.actionPrimary }]}
		>
			<Text variant="labelTiny" color={todayColor ?? 'textMuted'} maxFontSizeMultiplier={1}>
				{formatWeekdayName(getIsoWeekday(date))}
			</Text>
			<Text variant="label" size={19} color={todayColor} maxFontSizeMultiplier={1}>
				{Number(date.slice(8))}
			</Text>
			<View style={styles.subtitle}>
				<LunarDayLabel date={date} color={todayColor} />
				{holiday && <HolidayMark holiday={holiday} color={todayColor} />}
			</View>
		</Touchable>
	);
}

/** The day headings and the all-day row. */
export const WeekHeader = memo(function WeekHeader({ page, gutterWidth }: { page: CalendarPage; gutterWidth: number }) {
	const t = useTranslator();
	const { colors, isCompact } = useTheme();
	const { locale, formatLongDate } = useFormatter();
	const { addCard } = useCalendarActions();
	const { lineCount, daysHeight, allDayHeight } = getWeekHeaderLayout(page, locale.language, isCompact);

	return (
		<View style={styles.header}>
			<View style={{ width: gutterWidth, paddingTop: daysHeight }}>
				<Text variant="labelTiny" size={9} color="textMuted" maxFontSizeMultiplier={1} style={styles.allDayLabel}>
					{t('calendar.allDay')}
				</Text>
			</View>
			{[...page.itemsByDate].map(([date, items], dayIndex) => (
				<View key={dayIndex} style={styles.column}>
					<View style={{ height: daysHeight }}>
						<DayHeading date={date} cardCount={items.length} holiday={page.holidays.get(date)} />
					</View>
					<View style={{ height: allDayHeight }}>
						<Touchable
							label={t('calendar.addCardOn', { date: formatLongDate(date) })}
							onPress={() => addCard(date, null)}
							style={[styles.allDayCell, { backgroundColor: colors.surfaceLow }]}
						/>
						<ItemStack date={date} items={listAllDayItems(items)} lineCount={lineCount} lineHeight={LINE_HEIGHT} />
					</View>
				</View>
			))}
		</View>
	);
});

const styles = StyleSheet.create({
	header: { flexDirection: 'row' },
	column: { flex: 1, paddingHorizontal: 1 },
	heading: { ...SHAPES.chip, flex: 1, alignItems: 'center', paddingTop: 3, marginBottom: SPACING.segmentGap },
	subtitle: { flexDirection: 'row', alignItems: 'center', gap: 1, marginTop: -2 },
	allDayLabel: { width: 22, textAlign: 'center' },
	allDayCell: { ...SHAPES.segment, position: 'absolute', top: 0, left: 0, right: 0, bottom: SPACING.segmentGap },
});
