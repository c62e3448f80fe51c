import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { SegmentButton } from '@/components/ui/Segment';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

import { DealtCard } from './DealtCard';
import { calculateGridLayout, type GridLayout } from './gridLayout';
import { PreviewCardFace } from './PreviewCardFace';

/** Keeps the corners of the tilted cards inside the scroll view. */
const GRID_INSET = SPACING.segmentGap;
/** Hides the outline of a slot behind its tilted card. */
const OUTLINE_INSET = 6;
/** Lets the screen's own transition start first. */
const FIRST_ENTRY_DELAY_MS = 150;
const ENTRY_INTERVAL_MS = 80;

export interface PreviewSlotContent {
	card: Card;
	isPinned: boolean;
	/** Why the card cannot be swapped; null when it can. */
	swapDisabledReason: string | null;
}

interface PreviewSlotProps extends PreviewSlotContent {
	grid: GridLayout;
	index: number;
	stackProgress: SharedValue<number>;
	onSwap: (cardId: string) => void;
}

function PreviewSlot({ card, isPinned, swapDisabledReason, grid, index, stackProgress, onSwap }: PreviewSlotProps) {
	const t = useTranslator();
	const { colors } = useTheme();
	// The replaced card stays mounted for its exit.
	const [history, setHistory] = useState<{ current: Card; replaced: Card | null }>({ current: card, replaced: null });
	if (history.current.id !== card.id) setHistory({ current: card, replaced: history.current });
	const slotStyle = useAnimatedStyle(() => ({ opacity: Math.max(0, 1 - 3 * stackProgress.get()) }));
	const slot = grid.slots[index];
	if (!slot) return null;

	const { cardWidth, cardHeight, buttonOffset } = grid;
	const shownCards = history.replaced && history.replaced.id !== card.id ? [history.replaced, card] : [card];
	return (
		<>
			{shownCards.map(shownCard => (
				<DealtCard
					key={shownCard.id}
					grid={grid}
					slot={slot}
					index={index}
					entryDelayMs={history.replaced ? 0 : FIRST_ENTRY_DELAY_MS + index * ENTRY_INTERVAL_MS}
					isReplaced={shownCard !== card}
					stackProgress={stackProgress}
				>
					<PreviewCardFace
						card={shownCard}
						isPinned={isPinned && shownCard === card}
						width={cardWidth}
						height={cardHeight}
					/>
				</DealtCard>
			))}
			<Animated.View
				style={[
					styles.slot,
					{ left: slot.x, top: slot.y, width: cardWidth, height: buttonOffset + SIZES.segment },
					slotStyle,
				]}
			>
				<View style={[styles.outline, { height: cardHeight - 2 * OUTLINE_INSET, borderColor: colors.surface }]} />
				<SegmentButton
					icon="shuffle"
					iconColor="actionSchedule"
					text={t('nextHand.swap')}
					label={t('nextHand.swapLabel', { title: card.title })}
					disabledReason={swapDisabledReason}
					onPress={() => onSwap(card.id)}
				/>
			</Animated.View>
		</>
	);
}

interface PreviewGridProps extends Pick<PreviewSlotProps, 'stackProgress' | 'onSwap'> {
	slots: readonly PreviewSlotContent[];
}

/** The cards of the preview, each above its Swap button. */
export function PreviewGrid({ slots, ...slotProps }: PreviewGridProps) {
	const { isCompact } = useTheme();
	const width = useWindowDimensions().width - 2 * (SPACING.screenMargin + GRID_INSET);
	const grid = calculateGridLayout(slots.length, width, isCompact);
	return (
		<View testID="next-hand" style={[styles.grid, { height: grid.height }]}>
			{slots.map((content, index) => (
				<PreviewSlot key={index} grid={grid} index={index} {...content} {...slotProps} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { zIndex: 1, margin: GRID_INSET },
	slot: { position: 'absolute', justifyContent: 'space-between' },
	outline: { ...SHAPES.card, margin: OUTLINE_INSET, borderWidth: 2, borderStyle: 'dashed' },
});
