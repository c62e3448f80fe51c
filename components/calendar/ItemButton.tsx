import { type ReactNode, use } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { DRAG_DELAY_MS, DragHandleContext } from '@/hooks/useItemDrag';
import type { CalendarItem } from '@/lib/calendar/calendarItems';

import { useCalendarActions } from './CalendarActions';

function getLabelKey({ kind, isVirtual, isDue }: CalendarItem) {
	if (kind !== 'plan') return kind;
	if (isVirtual) return isDue ? 'virtualAndDeadline' : 'virtual';
	return isDue ? 'planAndDeadline' : 'plan';
}

interface ItemButtonProps {
	item: CalendarItem;
	style: StyleProp<ViewStyle>;
	children: ReactNode;
}

/** The behavior of an item in every view: a press opens its card, and a long press or the Move action moves it. */
export function ItemButton({ item, style, children }: ItemButtonProps) {
	const { t, formatDateTime } = useFormatter();
	const { openCard, moveCard } = useCalendarActions();
	const dragHandle = use(DragHandleContext);
	const { card, date, time } = item;
	return (
		<Touchable
			label={t(`calendar.item.${getLabelKey(item)}`, { title: card.title, when: formatDateTime(date, time) })}
			accessibilityActions={item.isMovable ? [{ name: 'move', label: t('calendar.move') }] : undefined}
			onAccessibilityAction={() => moveCard(card)}
			onPress={() => openCard(card)}
			// A long press belongs to the drag, so its release must not count as a press.
			delayLongPress={DRAG_DELAY_MS}
			onLongPress={() => {}}
			onPressIn={() => dragHandle?.pressItem(item)}
			onPressOut={() => dragHandle?.releaseItem(item)}
			style={[style, dragHandle?.draggedItemKey === item.key && styles.dragged]}
		>
			{children}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	dragged: { opacity: 0.25 },
});
