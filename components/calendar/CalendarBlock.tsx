import { use } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DRAG_DELAY_MS, DragHandleContext } from '@/hooks/useCalendarDrag';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { CalendarItem } from '@/lib/calendar/calendarItems';
import { PRIORITY_COLORS, type ColorName } from '@/styles/palettes';
import { RADII } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';

import { useCalendarActions } from './CalendarActions';

const DRAGGED_OPACITY = 0.25;
const FONT_SIZE = 11;
const LINE_HEIGHT = 13;
const TIMED_PADDING_TOP = 4;

function getColors({ kind, date }: CalendarItem, today: LocalDate): { fill: ColorName; color: ColorName } {
	switch (kind) {
		case 'plan':
			return { fill: 'card', color: 'cardText' };
		case 'virtual':
			return { fill: 'surfaceLow', color: 'textMuted' };
		case 'deadline':
			return { fill: date < today ? 'actionDelete' : 'actionPrimary', color: 'onAccent' };
		case 'done':
			return { fill: 'surface', color: 'textMuted' };
	}
}

interface CalendarBlockProps {
	item: CalendarItem;
	height: number;
	/** True on the timeline, where the title wraps and the top edge shows the priority. */
	isTimed?: boolean;
	style?: StyleProp<ViewStyle>;
}

/** A card on the calendar: white when planned, dashed when virtual, flagged when due and struck through when done. */
export function CalendarBlock({ item, height, isTimed = false, style }: CalendarBlockProps) {
	const t = useTranslator();
	const { colors } = useTheme();
	const { today, formatDateTime } = useFormatter();
	const { openCard, moveCard } = useCalendarActions();
	const dragHandle = use(DragHandleContext);
	const { card, kind, isDue } = item;
	const { fill, color } = getColors(item, today);
	const labelKey = kind === 'plan' && isDue ? 'planAndDeadline' : kind;
	const wholeLinesHeight = Math.floor((height - TIMED_PADDING_TOP) / LINE_HEIGHT) * LINE_HEIGHT;

	return (
		<Touchable
			label={t(`calendar.item.${labelKey}`, { title: card.title, when: formatDateTime(item.date, item.time) })}
			accessibilityActions={item.isMovable ? [{ name: 'move', label: t('calendar.move') }] : undefined}
			onAccessibilityAction={() => moveCard(card)}
			onPress={() => openCard(card)}
			// A long press belongs to the drag, so its release must not count as a press.
			delayLongPress={DRAG_DELAY_MS}
			onLongPress={() => {}}
			onPressIn={() => dragHandle?.pressItem(item)}
			onPressOut={() => dragHandle?.releaseItem(item)}
			style={[
				styles.block,
				isTimed && styles.timed,
				{ height, backgroundColor: colors[fill] },
				kind === 'virtual' && [styles.dashed, { borderColor: colors.textMuted }],
				dragHandle?.draggedItemKey === item.key && styles.dragged,
				style,
			]}
		>
			{isTimed && kind === 'plan' && card.priority > 0 && (
				<View style={[styles.priority, { backgroundColor: colors[PRIORITY_COLORS[card.priority]] }]} />
			)}
			<Text
				variant="chip"
				size={FONT_SIZE}
				color={color}
				numberOfLines={isTimed ? undefined : 1}
				maxFontSizeMultiplier={1}
				style={[
					styles.title,
					isTimed ? { maxHeight: wholeLinesHeight } : styles.singleLine,
					kind === 'done' && styles.struck,
				]}
			>
				{isDue && (
					<>
						<Icon name="flag" size={8} color={color} />
						{'\u00a0'}
					</>
				)}
				{card.title}
			</Text>
		</Touchable>
	);
}

export function OverflowCount({ count, style }: { count: number; style?: StyleProp<TextStyle> }) {
	return (
		<Text variant="chip" size={FONT_SIZE} color="textMuted" maxFontSizeMultiplier={1} style={[styles.title, style]}>
			{`+${count}`}
		</Text>
	);
}

interface OverflowButtonProps {
	date: LocalDate;
	count: number;
	style?: StyleProp<ViewStyle>;
}

/** Stands for the cards of `date` that do not fit, and shows them all when pressed. */
export function OverflowButton({ date, count, style }: OverflowButtonProps) {
	const t = useTranslator();
	const { formatLongDate } = useFormatter();
	const { showDay } = useCalendarActions();
	return (
		<Touchable
			label={t('calendar.overflow', { count, date: formatLongDate(date) })}
			onPress={() => showDay(date)}
			style={[styles.overflow, style]}
		>
			<OverflowCount count={count} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	block: {
		justifyContent: 'center',
		paddingHorizontal: 2,
		borderRadius: RADII.segment,
		overflow: 'hidden',
		// A touch that starts on a block belongs to the drag.
		touchAction: 'none',
	},
	timed: { justifyContent: 'flex-start', paddingTop: TIMED_PADDING_TOP, borderBottomRightRadius: RADII.card },
	dashed: { borderWidth: 1, borderStyle: 'dashed', paddingHorizontal: 1 },
	dragged: { opacity: DRAGGED_OPACITY },
	priority: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
	title: { lineHeight: LINE_HEIGHT, overflow: 'hidden' },
	// The block clips the title, because an ellipsis would take a third of its width.
	singleLine: { minWidth: '200%' },
	struck: { textDecorationLine: 'line-through' },
	overflow: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.segment },
});
