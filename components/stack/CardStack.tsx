import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { CARD_ASPECT_RATIO } from '@/styles/tokens';
import type { Card } from '@/types/card';

import { FADE } from './animations';
import { LAYER_OFFSET, StackLayer } from './StackLayer';
import type { CardMotion } from './useCardMotion';

export interface CardSize {
	width: number;
	height: number;
}

const MAX_LAYER_COUNT = 3;
const DEAL_DURATION_MS = 600;

interface CardStackProps {
	/** The top card first. */
	cards: readonly Card[];
	motion: CardMotion;
	gesture: PanGesture;
	/** The share of the available width that a card may take. */
	maxWidthRatio: number;
	renderCard: (card: Card, size: CardSize) => ReactNode;
	/** Drawn over the top card, and moves with it. */
	overlay: ReactNode;
}

/** Keeps 5:7 where the height allows. In a short area the card keeps its width, which its text needs. */
function fitCard(area: CardSize, maxWidthRatio: number): CardSize {
	const width = Math.round(area.width * maxWidthRatio);
	const maxHeight = area.height - LAYER_OFFSET * (MAX_LAYER_COUNT - 1);
	return { width, height: Math.round(Math.min(width / CARD_ASPECT_RATIO, maxHeight)) };
}

/** Stacked cards that fill the remaining height. They are dealt in one by one when the stack mounts. */
export function CardStack({ cards, motion, gesture, maxWidthRatio, renderCard, overlay }: CardStackProps) {
	const [area, setArea] = useState<CardSize>({ width: 0, height: 0 });
	const dealProgress = useSharedValue(0);
	const size = fitCard(area, maxWidthRatio);
	// The new top card answers a swipe. Its overlay, the second card's face and a new bottom layer follow later.
	const builtCardIds = useDeferredValue(cards)
		.slice(0, MAX_LAYER_COUNT)
		.map(card => card.id);
	const [builtTopCardId, builtSecondCardId] = builtCardIds;
	const layers = cards
		.slice(0, MAX_LAYER_COUNT)
		.filter((card, depth) => depth < MAX_LAYER_COUNT - 1 || builtCardIds.includes(card.id));

	useEffect(() => dealProgress.set(withTiming(1, { ...FADE, duration: DEAL_DURATION_MS })), [dealProgress]);

	return (
		<View
			testID="card-stack"
			style={styles.area}
			// A hidden tab reports an empty layout, which must not collapse the cards.
			onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setArea(layout)}
		>
			<GestureDetector gesture={gesture}>
				<View collapsable={false} style={[styles.stack, { width: size.width, height: Math.max(0, size.height) }]}>
					{layers
						.map((card, depth) => (
							<StackLayer
								key={card.id}
								depth={depth}
								layerCount={Math.min(cards.length, MAX_LAYER_COUNT)}
								topCardId={layers[0]?.id}
								motion={motion}
								dealProgress={dealProgress}
							>
								{(depth === 0 || card.id === builtSecondCardId) && renderCard(card, size)}
								{card.id === builtTopCardId && depth === 0 && overlay}
							</StackLayer>
						))
						.reverse()}
				</View>
			</GestureDetector>
		</View>
	);
}

const styles = StyleSheet.create({
	area: { flex: 1, zIndex: 1, alignItems: 'center', justifyContent: 'center' },
	stack: { marginRight: LAYER_OFFSET * 2, marginBottom: LAYER_OFFSET * 2 },
});
