import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/deck/CardList';
import { CardRow } from '@/components/deck/CardRow';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import type { CalendarItem } from '@/lib/calendar/calendarItems';
import type { Holiday } from '@/lib/calendar/holidays';
import { findLunarDate } from '@/lib/lunar/lunarDate';
import { formatLunarDay, formatLunarMonth } from '@/lib/lunar/lunarLabels';
import { SIZES, SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';

import type { CalendarActions } from './CalendarActions';

/** Returns the lunar date of `date`, followed by its holiday if it has one. */
export function useDayDetail(date: LocalDate, holiday: Holiday | undefined): string {
	const t = useTranslator();
	const lunarDate = findLunarDate(date);
	const lunarText = lunarDate
		? t(lunarDate.isLeapMonth ? 'calendar.lunarLeapDate' : 'calendar.lunarDate', {
				month: lunarDate.month,
				day: lunarDate.day,
				monthName: formatLunarMonth(lunarDate.month, lunarDate.isLeapMonth),
				dayName: formatLunarDay(lunarDate.day),
			})
		: t('calendar.outsideLunarRange');
	if (!holiday) return lunarText;
	return `${lunarText} · ${t(`calendar.holidays.descriptions.${holiday.kind}`, { name: holiday.name })}`;
}

interface DayRowProps {
	item: CalendarItem;
	fill: DayListProps['rowFill'];
	onMove: CalendarActions['moveCard'];
}

function DayRow({ item: { card, kind, date }, fill, onMove }: DayRowProps) {
	const t = useTranslator();
	return (
		<View style={styles.row}>
			<View style={styles.card}>
				<CardRow card={card} impliedDate={date} fill={fill} />
			</View>
			{kind !== 'done' && (
				<IconButton
					icon="calendar-day"
					fill={fill}
					color="actionSchedule"
					label={t('calendar.moveCard', { title: card.title })}
					onPress={() => onMove(card)}
					style={styles.moveButton}
				/>
			)}
		</View>
	);
}

interface DayListProps {
	items: readonly CalendarItem[];
	actions: CalendarActions;
	header?: ReactElement;
	/** Later rows wait for a scroll, so that a page turn need not render them. This many must overflow the list. */
	initialRowCount?: number;
	rowFill?: 'surface' | 'surfaceLow';
}

export function DayList({ items, actions, header, initialRowCount, rowFill = 'surfaceLow' }: DayListProps) {
	const t = useTranslator();
	const [isScrolled, setIsScrolled] = useState(false);
	return (
		<CardList
			data={isScrolled ? items : items.slice(0, initialRowCount)}
			onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
			keyExtractor={item => item.key}
			renderItem={({ item }) => <DayRow item={item} fill={rowFill} onMove={actions.moveCard} />}
			showsVerticalScrollIndicator={!header}
			ListHeaderComponent={header}
			ListEmptyComponent={
				<Text color="textMuted" style={styles.empty}>
					{t('calendar.emptyDay')}
				</Text>
			}
		/>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', gap: SPACING.rowGap },
	card: { flex: 1 },
	moveButton: { width: SIZES.touchTarget },
	empty: { paddingHorizontal: SPACING.inset, paddingVertical: SPACING.groupGap },
});
