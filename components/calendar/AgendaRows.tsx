import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCardFilter } from '@/hooks/useCardFilter';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import {
	type AgendaEmptyDatesRow,
	type AgendaItemRow,
	type DaySummary,
	MAX_EMPTY_DATE_COUNT,
} from '@/lib/calendar/agendaRows';
import type { Holiday, HolidaysByDate } from '@/lib/calendar/holidays';
import { getIsoWeekday } from '@/lib/dates/localDate';
import { getDayOfMonth } from '@/lib/dates/localMonth';
import { isFilterActive } from '@/lib/deck/cardFilter';
import type { ColorName } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';

import { useCalendarActions } from './CalendarActions';
import { useDeadlineColor } from './CalendarBlock';
import { DAY_SUBTITLE_HEIGHT, HolidayMark, LunarDayLabel, useDayLabel, useHasLunarLabels } from './DayLabels';
import { ItemButton } from './ItemButton';

/** The distance from the left edge of the agenda to its cards. */
export const AGENDA_GUTTER_WIDTH = 54;
const HEADING_HEIGHT = 48;
const LOAD_HEIGHT = 14;
const TIME_WIDTH = 36;
const TWELVE_HOUR_TIME_WIDTHS = { en: 54, 'zh-Hans': 68 };
/** From this load on, it is rounded to half hours to fit the heading. */
const MIN_ROUNDED_LOAD_MIN = 120;

function DateLines({ date, holiday, color }: { date: LocalDate; holiday: Holiday | undefined; color?: ColorName }) {
	const { formatWeekdayName } = useFormatter();
	return (
		<>
			<View style={styles.weekday}>
				<Text variant="labelTiny" size={12} color={color} maxFontSizeMultiplier={1}>
					{formatWeekdayName(getIsoWeekday(date))}
				</Text>
				{holiday && <HolidayMark holiday={holiday} color={color} />}
			</View>
			<Text variant="action" size={24} color={color} maxFontSizeMultiplier={1} style={styles.dayNumber}>
				{getDayOfMonth(date)}
			</Text>
		</>
	);
}

/** Names the date at the top of the agenda once its own heading has scrolled away. */
export function StickyDate({ date, holiday }: { date: LocalDate; holiday: Holiday | undefined }) {
	const { colors } = useTheme();
	const color = date === useFormatter().today ? 'actionPrimary' : undefined;
	return (
		<View aria-hidden style={[styles.gutter, styles.stickyDate, { backgroundColor: colors.background }]}>
			<DateLines date={date} holiday={holiday} color={color} />
		</View>
	);
}

interface DayHeadingProps {
	date: LocalDate;
	summary: DaySummary;
	holiday: Holiday | undefined;
	height: number;
	isDropTarget: boolean;
}

/** A press opens the day's sheet, which has a Move button for each card. */
function DayHeading({ date, summary: { cardCount, loadMin }, holiday, height, isDropTarget }: DayHeadingProps) {
	const { colors } = useTheme();
	const { t, today, formatDuration } = useFormatter();
	const { openDay } = useCalendarActions();
	const hasLunarLabel = useHasLunarLabels();
	const dayLabel = useDayLabel(date, cardCount, holiday);
	const todayFill = date === today ? colors.actionPrimary : undefined;
	const backgroundColor = isDropTarget ? colors.actionSchedule : todayFill;
	const color = backgroundColor ? 'onAccent' : undefined;

	function formatLoad(minutes: number): string {
		if (minutes < MIN_ROUNDED_LOAD_MIN) return formatDuration(minutes);
		return t('common.duration.hours', { hours: Math.round(minutes / 30) / 2 });
	}

	return (
		<Touchable
			label={
				loadMin === null ? dayLabel : t('calendar.agenda.dayWithLoad', { dayLabel, load: formatDuration(loadMin) })
			}
			onPress={() => openDay(date)}
			style={[styles.heading, { height, backgroundColor }]}
		>
			<DateLines date={date} holiday={holiday} color={color} />
			{hasLunarLabel && <LunarDayLabel date={date} color={color} />}
			{loadMin !== null && (
				<Text variant="labelTiny" size={10} color={color ?? 'textMuted'} numberOfLines={1} maxFontSizeMultiplier={1}>
					{formatLoad(loadMin)}
				</Text>
			)}
		</Touchable>
	);
}

interface ItemRowProps {
	row: AgendaItemRow;
	holiday: Holiday | undefined;
	isDropTarget: boolean;
}

/** One card with its whole title. The heading of a date extends from its first row over the following ones. */
export const ItemRow = memo(function ItemRow({ row: { date, item, summary }, holiday, isDropTarget }: ItemRowProps) {
	const { colors, isCompact } = useTheme();
	const { t, locale, formatTime } = useFormatter();
	const { card, time, isDue, isVirtual } = item;
	const headingHeight =
		HEADING_HEIGHT + (useHasLunarLabels() ? DAY_SUBTITLE_HEIGHT : 0) + (summary?.loadMin ? LOAD_HEIGHT : 0);
	const deadlineColor = useDeadlineColor(item);
	const defaultFill = isVirtual ? colors.background : colors.surfaceLow;

	return (
		<View testID="agenda-row" style={summary ? styles.firstRow : styles.row}>
			<View style={[styles.gutter, summary?.cardCount === 1 && { height: headingHeight }]}>
				{summary && (
					<DayHeading
						date={date}
						summary={summary}
						holiday={holiday}
						height={headingHeight}
						isDropTarget={isDropTarget}
					/>
				)}
			</View>
			<ItemButton
				item={item}
				style={[
					styles.card,
					{ backgroundColor: isDropTarget ? colors.surface : defaultFill },
					isVirtual && [styles.dashed, { borderColor: colors.textMuted }],
				]}
			>
				<Text
					variant="chip"
					size={locale.uses24HourClock ? 14 : 13}
					color="textMuted"
					maxFontSizeMultiplier={1}
					style={{ width: locale.uses24HourClock ? TIME_WIDTH : TWELVE_HOUR_TIME_WIDTHS[locale.language] }}
				>
					{time && formatTime(time)}
				</Text>
				<Text variant="rowTitle" size={17} color={isVirtual ? 'textMuted' : 'text'} style={styles.title}>
					{card.title}
				</Text>
				{deadlineColor && isCompact && <Icon name="flag" size={14} color={deadlineColor} />}
				{deadlineColor && !isCompact && (
					<View>
						<Chip isUpperCase icon="flag" fill={deadlineColor} label={t('calendar.agenda.due')} />
					</View>
				)}
				{card.ruleId !== null && !isDue && <Icon name="repeat" size={14} color="textMuted" />}
			</ItemButton>
		</View>
	);
});

interface EmptyDatesRowProps {
	row: AgendaEmptyDatesRow;
	holidays: HolidaysByDate;
	dropDate: LocalDate | null;
}

/** Consecutive dates without cards. Each takes a drop, and a press adds a card on it. */
export function EmptyDatesRow({ row, holidays, dropDate }: EmptyDatesRowProps) {
	const { colors } = useTheme();
	const { t, today, formatLongDate, formatWeekdayName } = useFormatter();
	const { addCard } = useCalendarActions();
	const isFiltered = isFilterActive(useCardFilter());

	function renderDate(date: LocalDate, index: number) {
		const holiday = holidays.get(date);
		const todayFill = date === today ? colors.actionPrimary : undefined;
		const backgroundColor = date === dropDate ? colors.actionSchedule : todayFill;
		const color = backgroundColor ? 'onAccent' : undefined;
		return (
			<Touchable
				key={index}
				label={t('calendar.addCardOn', { date: formatLongDate(date) })}
				onPress={() => addCard(date, null)}
				style={[styles.emptyDate, { backgroundColor }]}
			>
				<Text variant="labelTiny" size={10} color={color ?? 'textMuted'} maxFontSizeMultiplier={1}>
					{formatWeekdayName(getIsoWeekday(date))}
				</Text>
				<View style={styles.weekday}>
					<Text variant="chip" color={color ?? 'textMuted'} maxFontSizeMultiplier={1}>
						{getDayOfMonth(date)}
					</Text>
					{holiday && <HolidayMark holiday={holiday} color={color} />}
				</View>
			</Touchable>
		);
	}

	return (
		<View testID="agenda-row" style={styles.firstRow}>
			<View style={[styles.gutter, styles.emptyLabel]}>
				<Text variant="labelTiny" size={10} color="textMuted" maxFontSizeMultiplier={1} style={styles.centeredText}>
					{t(isFiltered ? 'calendar.agenda.noMatches' : 'calendar.agenda.free')}
				</Text>
			</View>
			<View style={[styles.emptyDates, { borderColor: colors.surfaceLow }]}>{row.dates.map(renderDate)}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', paddingTop: SPACING.rowGap },
	firstRow: { flexDirection: 'row', paddingTop: SPACING.groupGap },
	gutter: { width: AGENDA_GUTTER_WIDTH - SPACING.segmentGap, marginRight: SPACING.segmentGap },
	heading: { ...SHAPES.chip, position: 'absolute', left: 0, right: 0, alignItems: 'center', paddingTop: 3 },
	stickyDate: {
		position: 'absolute',
		height: HEADING_HEIGHT,
		alignItems: 'center',
		paddingTop: 3,
		pointerEvents: 'none',
	},
	weekday: { flexDirection: 'row', alignItems: 'center', gap: 2 },
	dayNumber: { lineHeight: 26 },
	card: {
		...SHAPES.segment,
		flex: 1,
		minHeight: SIZES.touchTarget,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.groupGap,
		paddingHorizontal: 10,
		paddingVertical: 6,
		borderWidth: 1,
		borderColor: 'transparent',
	},
	dashed: { borderStyle: 'dashed' },
	title: { flex: 1 },
	emptyLabel: { alignItems: 'center', justifyContent: 'center' },
	centeredText: { textAlign: 'center' },
	emptyDates: { ...SHAPES.segment, flex: 1, flexDirection: 'row', borderWidth: 1 },
	emptyDate: {
		...SHAPES.segment,
		width: `${100 / MAX_EMPTY_DATE_COUNT}%`,
		minHeight: SIZES.touchTarget,
		alignItems: 'center',
		justifyContent: 'center',
	},
});
