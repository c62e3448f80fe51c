import { StyleSheet, View } from 'react-native';

import { ActionOverlay } from '@/components/stack/ActionOverlay';
import { CardStack } from '@/components/stack/CardStack';
import { ActionButton } from '@/components/ui/ActionButton';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

import { CardToolBar, type ToolSheet } from './CardToolBar';
import { FlippableCard } from './FlippableCard';
import { LEFT, RIGHT, useSwipe } from './useSwipe';

const CARD_WIDTH_RATIO = 0.91;

interface HandViewProps {
	topCard: Card;
	/** The open cards of the hand, `topCard` first. */
	cards: readonly Card[];
	onOpenSheet: (sheet: ToolSheet) => void;
}

/** The stack of today's cards with the actions for the top one. */
export function HandView({ topCard, cards, onOpenSheet }: HandViewProps) {
	const t = useTranslator();
	const { motion, gesture, swipeCard, leftStrength, rightStrength } = useSwipe(topCard.id);

	return (
		<>
			<CardStack
				cards={cards}
				motion={motion}
				gesture={gesture}
				maxWidthRatio={CARD_WIDTH_RATIO}
				renderCard={(card, size) => <FlippableCard card={card} motion={motion} {...size} />}
				overlay={
					<>
						<ActionOverlay word={t('common.tomorrow')} color="actionSchedule" strength={leftStrength} edge="right" />
						<ActionOverlay word={t('common.done')} color="actionComplete" strength={rightStrength} edge="left" />
					</>
				}
			/>
			<View style={styles.actions}>
				<CardToolBar onOpenSheet={onOpenSheet} />
				<SegmentBar roundEdge="bottom">
					<ActionButton
						variant="outline"
						color="actionSchedule"
						icon="arrow-left"
						label={t('common.tomorrow')}
						onPress={() => swipeCard(LEFT)}
					/>
					<ActionButton
						variant="outline"
						color="actionComplete"
						icon="arrow-right"
						iconPosition="end"
						label={t('common.done')}
						onPress={() => swipeCard(RIGHT)}
					/>
				</SegmentBar>
			</View>
		</>
	);
}

const styles = StyleSheet.create({ actions: { gap: SPACING.segmentGap } });
