import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/deck/CardList';
import { CardRow } from '@/components/deck/CardRow';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { PriorityDots } from '@/components/ui/PriorityDots';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { CalendarItem, CalendarPage } from '@/lib/calendar/calendarItems';
import { describeDeadline } from '@/lib/format/describeCard';
import { findLunarDate } from '@/lib/lunar/lunarDate';
import { formatLunarDay, formatLunarMonth } from '@/lib/lunar/lunarLabels';
import { SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';

import type { CalendarActions } from './CalendarActions';

/** Returns the lunar date of `date`, followed by its holiday if it has one. */
export function useDayDetail(page: CalendarPage, date: LocalDate): string {
	const { t } = useTranslation();
	const lunarDate = findLunarDate(date);
	const holiday = page.holidays.get(date);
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
	const { t } = useTranslation();
	const deadline = describeDeadline(card, useFormatter());
	const trailing = kind !== 'done' && (
		<View style={styles.trailing}>
			{deadline ? (
				<Chip
					isUpperCase
					icon="flag"
					label={deadline.text}
					fill={deadline.urgency === 'overdue' ? 'actionDelete' : 'actionPrimary'}
				/>
			) : (
				<PriorityDots priority={card.priority} />
			)}
			<IconButton
				icon="calendar-day"
				fill={null}
				color="actionSchedule"
				label={t('calendar.moveCard', { title: card.title })}
				onPress={() => onMove(card)}
			/>
		</View>
	);
	return <CardRow card={card} impliedDate={date} fill={fill} trailing={trailing} />;
}

interface DayListProps {
	items: readonly CalendarItem[];
	actions: CalendarActions;
	header?: ReactElement;
	rowFill?: 'surface' | 'surfaceLow';
}

export function DayList({ items, actions, header, rowFill }: DayListProps) {
	const { t } = useTranslation();
	return (
		<CardList
			data={items}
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
	trailing: { flexDirection: 'row', alignItems: 'center' },
	empty: { paddingHorizontal: SPACING.inset, paddingVertical: SPACING.groupGap },
});
