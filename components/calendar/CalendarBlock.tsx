import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLate } from '@/hooks/useIsLate';
import { useTheme } from '@/hooks/useTheme';
import type { CalendarItem } from '@/lib/calendar/calendarItems';
import { truncateToWords } from '@/lib/format/truncateToWords';
import { type ColorName, PRIORITY_COLORS } from '@/styles/palettes';
import { RADII } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';

import { useCalendarActions } from './CalendarActions';
import { ItemButton } from './ItemButton';

const MONTH_FONT_SIZE = 11;
const COMPACT_MONTH_FONT_SIZE = 10;
const MONTH_PADDING = 2;
const WEEK_FONT_SIZE = 13;
const WEEK_LINE_HEIGHT = 15;
const WEEK_PADDING = 5;
const FLAG_WIDTH = 14;
/** A narrower block shares its day with an overlapping one. */
const MIN_FULL_WIDTH = 100;
const LANE_FONT_SIZE = 12;
const LANE_PADDING = 3;
/** A shorter block gives every line to its title. */
const MIN_DETAIL_LINE_COUNT = 3;

/** Returns null unless the deadline of `item` is on its date. */
export function useDeadlineColor({ card, isDue }: CalendarItem): ColorName | null {
	const isLate = useIsLate(card);
	if (!isDue) return null;
	return isLate ? 'actionDelete' : 'actionPrimary';
}

function getColors({ kind, isVirtual }: CalendarItem, accent: ColorName | null) {
	if (kind === 'done') return { fill: 'surface', color: 'textMuted' } as const;
	if (isVirtual) return { fill: 'surfaceLow', color: accent ?? 'textMuted' } as const;
	return accent ? ({ fill: accent, color: 'onAccent' } as const) : ({ fill: 'card', color: 'cardText' } as const);
}

interface BlockProps {
	item: CalendarItem;
	style: StyleProp<ViewStyle>;
	renderContent: (color: ColorName) => ReactNode;
}

/** White when planned, amber when due, red when late, indigo when done, and dashed when virtual. */
function Block({ item, style, renderContent }: BlockProps) {
	const { colors } = useTheme();
	const { fill, color } = getColors(item, useDeadlineColor(item));
	return (
		<ItemButton
			item={item}
			style={[
				styles.block,
				style,
				{ backgroundColor: colors[fill] },
				item.isVirtual && [styles.dashed, { borderColor: colors[color] }],
			]}
		>
			{renderContent(color)}
		</ItemButton>
	);
}

/** Shows the whole words that fit `width`. A deadline also differs in shape, because a flag would displace its title. */
export function MonthBlock({ item, width, height }: { item: CalendarItem; width: number; height: number }) {
	const fontSize = useTheme().isCompact ? COMPACT_MONTH_FONT_SIZE : MONTH_FONT_SIZE;
	const text = truncateToWords(item.card.title, width - 2 * MONTH_PADDING, fontSize);
	return (
		<Block
			item={item}
			style={[styles.monthBlock, item.isVirtual && styles.dashedMonthBlock, item.isDue && styles.dueShape, { height }]}
			renderContent={color => (
				<Text
					variant="chip"
					size={fontSize}
					color={color}
					numberOfLines={1}
					maxFontSizeMultiplier={1}
					style={item.kind === 'done' ? doneMonthTitleStyle : styles.monthTitle}
				>
					{text}
				</Text>
			)}
		/>
	);
}

interface WeekBlockProps {
	item: CalendarItem;
	width: number;
	height: number;
	/** False in the week's narrow days. */
	hasText: boolean;
	style?: StyleProp<ViewStyle>;
}

function WeekBlockText({ item, width, height, color }: Omit<WeekBlockProps, 'hasText'> & { color: ColorName }) {
	const { formatTime } = useFormatter();
	const { card, time } = item;
	const isFullWidth = width >= MIN_FULL_WIDTH;
	const lineCount = Math.max(1, Math.floor((height - WEEK_PADDING) / WEEK_LINE_HEIGHT));
	const hasDetail = isFullWidth && time !== null && lineCount >= MIN_DETAIL_LINE_COUNT;
	return (
		<View style={styles.weekText}>
			<Text
				variant="chip"
				size={isFullWidth ? WEEK_FONT_SIZE : LANE_FONT_SIZE}
				color={color}
				numberOfLines={hasDetail ? lineCount - 1 : lineCount}
				maxFontSizeMultiplier={1}
				style={[styles.weekLine, item.kind === 'done' && styles.struck]}
			>
				{card.title}
			</Text>
			{hasDetail && (
				<Text
					variant="chip"
					size={LANE_FONT_SIZE}
					color={color === 'cardText' ? 'cardTextMuted' : color}
					numberOfLines={1}
					maxFontSizeMultiplier={1}
					style={styles.weekLine}
				>
					{[formatTime(time), ...card.tags.map(tag => `#${tag}`)].join(' · ')}
				</Text>
			)}
		</View>
	);
}

/** A block of the week's all-day row or timeline. In a shared lane it shows text only if its first word fits. */
export function WeekBlock({ item, width, height, hasText, style }: WeekBlockProps) {
	const { colors } = useTheme();
	const { card, kind, time, isDue } = item;
	const laneTextWidth = width - 2 * LANE_PADDING - (isDue ? FLAG_WIDTH : 0);
	const isTextShown =
		hasText && (width >= MIN_FULL_WIDTH || truncateToWords(card.title, laneTextWidth, LANE_FONT_SIZE) !== '');
	const hasPriority = hasText && time !== null && kind === 'plan' && !item.isVirtual && card.priority > 0;
	return (
		<Block
			item={item}
			style={[
				styles.weekBlock,
				time !== null && styles.timed,
				!isTextShown && styles.textless,
				{ height, paddingHorizontal: width >= MIN_FULL_WIDTH ? WEEK_PADDING : LANE_PADDING },
				style,
			]}
			renderContent={color => (
				<>
					{hasPriority && (
						<View style={[styles.priority, { backgroundColor: colors[PRIORITY_COLORS[card.priority]] }]} />
					)}
					{isDue && (
						<View style={styles.flag}>
							<Icon name="flag" size={10} color={color} />
						</View>
					)}
					{isTextShown && <WeekBlockText item={item} width={width} height={height} color={color} />}
				</>
			)}
		/>
	);
}

export function OverflowCount({ count, style }: { count: number; style?: StyleProp<TextStyle> }) {
	return (
		<Text variant="chip" size={MONTH_FONT_SIZE} color="textMuted" maxFontSizeMultiplier={1} style={style}>
			{`+${count}`}
		</Text>
	);
}

interface OverflowButtonProps {
	date: LocalDate;
	count: number;
	hasText?: boolean;
	style?: StyleProp<ViewStyle>;
}

/** Counts the cards of `date` that do not fit. A press opens the day's sheet. */
export function OverflowButton({ date, count, hasText = true, style }: OverflowButtonProps) {
	const { t, formatLongDate } = useFormatter();
	const { openDay } = useCalendarActions();
	return (
		<Touchable
			label={t('calendar.overflow', { count, date: formatLongDate(date) })}
			onPress={() => openDay(date)}
			style={[styles.overflow, style]}
		>
			{hasText && <OverflowCount count={count} />}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	block: { borderRadius: RADII.segment, overflow: 'hidden' },
	dashed: { borderWidth: 1, borderStyle: 'dashed' },
	struck: { textDecorationLine: 'line-through' },
	monthBlock: { justifyContent: 'center', paddingHorizontal: MONTH_PADDING },
	dashedMonthBlock: { paddingHorizontal: MONTH_PADDING - 1 },
	dueShape: { borderTopLeftRadius: 6, borderBottomRightRadius: 6 },
	// The width of a title is an estimate, and an ellipsis would replace a third of it.
	monthTitle: { minWidth: '200%', lineHeight: 13 },
	weekBlock: { flexDirection: 'row', alignItems: 'center', gap: 4 },
	timed: { alignItems: 'flex-start', paddingTop: WEEK_PADDING, borderBottomRightRadius: RADII.card },
	textless: { justifyContent: 'center' },
	flag: { height: WEEK_LINE_HEIGHT, justifyContent: 'center' },
	weekText: { flex: 1 },
	weekLine: { lineHeight: WEEK_LINE_HEIGHT },
	priority: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
	overflow: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.segment },
});

const doneMonthTitleStyle = [styles.monthTitle, styles.struck];
