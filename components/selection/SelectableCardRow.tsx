import { useRouter } from 'expo-router';
import { memo } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { CardRow, type CardRowProps } from '@/components/deck/CardRow';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

import { type SwipeAction, useRowSwipe } from './useRowSwipe';

const SWIPE_STYLES = {
	complete: { color: 'actionComplete', icon: 'check', alignItems: 'flex-start' },
	postpone: { color: 'actionSchedule', icon: 'calendar', alignItems: 'flex-end' },
} as const;

/** Below the threshold the color stays faint, so that a full one always means that a release acts. */
const APPROACH_OPACITY = 0.6;

interface SwipeUnderlayProps {
	action: SwipeAction;
	offset: SharedValue<number>;
	threshold: number;
}

function SwipeUnderlay({ action, offset, threshold }: SwipeUnderlayProps) {
	const t = useTranslator();
	const { colors } = useTheme();
	const { color, icon, alignItems } = SWIPE_STYLES[action];
	const fadeStyle = useAnimatedStyle(() => {
		const progress = Math.abs(offset.get()) / threshold;
		return { opacity: progress >= 1 ? 1 : progress * APPROACH_OPACITY };
	});
	return (
		<Animated.View aria-hidden style={[styles.underlay, { alignItems, backgroundColor: colors[color] }, fadeStyle]}>
			<View style={styles.underlayLabel}>
				<Icon name={icon} color="onAccent" />
				<Text variant="action" size={15} color="onAccent" maxFontSizeMultiplier={1}>
					{t(`deck.row.swipes.${action}`)}
				</Text>
			</View>
		</Animated.View>
	);
}

interface SelectableCardRowProps extends Omit<CardRowProps, 'onPress' | 'touchableProps'> {
	onToggle: (cards: readonly Card[]) => void;
}

/** The row of an open card that swipes, and that a long press selects. Each gesture is also an accessibility action. */
export const SelectableCardRow = memo(function SelectableCardRow({ onToggle, ...rowProps }: SelectableCardRowProps) {
	const { card, isSelected } = rowProps;
	const t = useTranslator();
	const router = useRouter();
	const isSelecting = isSelected !== undefined;
	const { gesture, offset, threshold, revealedAction, runSwipeAction } = useRowSwipe(card, !isSelecting);
	const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

	function toggleCard() {
		if (offset.get() === 0) onToggle([card]);
	}

	function openCard() {
		if (offset.get() === 0) router.navigate({ pathname: '/card/[id]', params: { id: card.id } });
	}

	function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
		if (actionName === 'complete' || actionName === 'postpone') void runSwipeAction(actionName);
		else toggleCard();
	}

	const accessibilityActions = [
		{ name: 'complete', label: t('deck.row.swipes.complete') },
		{ name: 'postpone', label: t('deck.row.swipes.postpone') },
		{ name: 'select', label: t('deck.selection.select') },
	];

	return (
		<GestureDetector gesture={gesture}>
			<View testID="swipe-row" collapsable={false} style={styles.frame}>
				{revealedAction && <SwipeUnderlay action={revealedAction} offset={offset} threshold={threshold} />}
				<Animated.View style={slideStyle}>
					<CardRow
						{...rowProps}
						onPress={isSelecting ? toggleCard : openCard}
						touchableProps={{
							onLongPress: toggleCard,
							accessibilityActions: isSelecting ? undefined : accessibilityActions,
							onAccessibilityAction: handleAccessibilityAction,
						}}
					/>
				</Animated.View>
			</View>
		</GestureDetector>
	);
});

const styles = StyleSheet.create({
	frame: { ...SHAPES.segment, overflow: 'hidden' },
	underlay: { position: 'absolute', inset: 0, justifyContent: 'center', paddingHorizontal: SPACING.screenMargin },
	underlayLabel: { alignItems: 'center', gap: SPACING.rowGap },
});
