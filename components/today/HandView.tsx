import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionOverlay } from '@/components/stack/ActionOverlay';
import { CardStack } from '@/components/stack/CardStack';
import { ActionButton } from '@/components/ui/ActionButton';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useOpenFocus } from '@/hooks/useOpenFocus';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

import { FlippableCard } from './FlippableCard';
import { SnoozeSheet } from './SnoozeSheet';
import { SplitSheet } from './SplitSheet';
import { LEFT, RIGHT, useSwipe } from './useSwipe';

const CARD_WIDTH_RATIO = 0.91;

interface HandViewProps {
	topCard: Card;
	/** The open cards of the hand, `topCard` first. */
	cards: readonly Card[];
}

/** The stack of today's cards with the actions for the top one. */
export function HandView({ topCard, cards }: HandViewProps) {
	const { t } = useTranslation();
	const openFocus = useOpenFocus();
	const { motion, gesture, swipe, leftStrength, rightStrength } = useSwipe(topCard.id);
	// A sheet keeps the card for which it opened, even if the top card changes underneath.
	const [sheet, setSheet] = useState<{ name: 'snooze' | 'split'; card: Card } | null>(null);
	const closeSheet = () => setSheet(null);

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
						<ActionOverlay word={t('common.tomorrow')} color="actionSchedule" strength={leftStrength} />
						<ActionOverlay word={t('today.done')} color="actionComplete" strength={rightStrength} size={72} />
					</>
				}
			/>
			<View style={styles.actions}>
				<SegmentBar>
					<SegmentButton
						icon="stopwatch"
						iconColor="actionFocus"
						label={t('today.focus')}
						onPress={() => openFocus(topCard.id)}
					/>
					<SegmentButton
						icon="moon"
						iconColor="actionSnooze"
						label={t('today.snooze')}
						onPress={() => setSheet({ name: 'snooze', card: topCard })}
					/>
					<SegmentButton
						icon="scissors"
						iconColor="actionSplit"
						label={t('today.split')}
						onPress={() => setSheet({ name: 'split', card: topCard })}
					/>
				</SegmentBar>
				<SegmentBar roundEdge="bottom">
					<ActionButton
						variant="outline"
						color="actionSchedule"
						icon="arrow-left"
						label={t('common.tomorrow')}
						onPress={() => swipe(LEFT)}
					/>
					<ActionButton
						variant="outline"
						color="actionComplete"
						icon="arrow-right"
						iconPosition="end"
						label={t('today.done')}
						onPress={() => swipe(RIGHT)}
					/>
				</SegmentBar>
			</View>
			{sheet?.name === 'snooze' && <SnoozeSheet card={sheet.card} onClose={closeSheet} />}
			{sheet?.name === 'split' && <SplitSheet card={sheet.card} onClose={closeSheet} />}
		</>
	);
}

const styles = StyleSheet.create({ actions: { gap: SPACING.segmentGap } });
