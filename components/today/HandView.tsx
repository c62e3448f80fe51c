import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { type CardSize, CardStack } from '@/components/stack/CardStack';
import { FlipView } from '@/components/stack/FlipView';
import { SwipeButtons } from '@/components/stack/SwipeButtons';
import { SwipeOverlay } from '@/components/stack/SwipeOverlay';
import type { CardMotion } from '@/components/stack/useCardMotion';
import { type SwipeDirection, useSwipe } from '@/components/stack/useSwipe';
import { useAppContext } from '@/hooks/useAppContext';
import { completeCard } from '@/services/cards/completeCard';
import { postponeCard } from '@/services/cards/rescheduleCard';
import { moveCardToBottom } from '@/services/hand/addCardToHand';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

import { CardBack } from './CardBack';
import { CardFront } from './CardFront';
import { CardToolBar } from './CardToolBar';
import type { TodaySheet } from './TodaySheets';

const CARD_WIDTH_RATIO = 0.91;
const SWIPE_ACTIONS = { left: postponeCard, right: completeCard, down: moveCardToBottom };

const HandCard = memo(function HandCard({ card, motion, ...size }: CardSize & { card: Card; motion: CardMotion }) {
	return (
		<FlipView
			motion={motion}
			renderFront={flipCard => <CardFront card={card} size={size} motion={motion} onFlip={flipCard} />}
			renderBack={flipCard => <CardBack card={card} onFlip={flipCard} />}
		/>
	);
});

interface HandViewProps {
	topCard: Card;
	/** The open cards of the hand, `topCard` first. */
	cards: readonly Card[];
	onOpenSheet: (sheet: TodaySheet) => void;
}

/** `cards` is a new array after every write, and a render during a drag would configure the gesture again. */
function hasSameCards(previous: HandViewProps, next: HandViewProps): boolean {
	return shallow(previous.cards, next.cards) && previous.onOpenSheet === next.onOpenSheet;
}

/** The stack of today's cards with the actions for the top one. */
export const HandView = memo(function HandView({ topCard, cards, onOpenSheet }: HandViewProps) {
	const context = useAppContext();
	const applySwipe = async (swipeDirection: SwipeDirection) =>
		(await SWIPE_ACTIONS[swipeDirection](context, topCard.id)).status === 'saved';
	const { motion, gesture, swipeCard, direction } = useSwipe(topCard.id, applySwipe, cards.length > 1);

	return (
		<>
			<CardStack
				cards={cards}
				motion={motion}
				gesture={gesture}
				maxWidthRatio={CARD_WIDTH_RATIO}
				renderCard={(card, size) => <HandCard card={card} motion={motion} {...size} />}
				overlay={<SwipeOverlay cardId={topCard.id} motion={motion} direction={direction} />}
			/>
			<View style={styles.actions}>
				<CardToolBar onOpenSheet={onOpenSheet} />
				<SwipeButtons onSwipe={swipeCard} />
			</View>
		</>
	);
}, hasSameCards);

const styles = StyleSheet.create({ actions: { gap: SPACING.segmentGap } });
