import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardFace } from '@/components/stack/CardFace';
import { type CardSize, CardStack } from '@/components/stack/CardStack';
import { FlipView } from '@/components/stack/FlipView';
import { SwipeButtons } from '@/components/stack/SwipeButtons';
import { SwipeOverlay } from '@/components/stack/SwipeOverlay';
import { useSwipe } from '@/components/stack/useSwipe';
import { useAnnouncement } from '@/components/ui/announcements';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMoment } from '@/hooks/useMoment';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { buildCard } from '@/lib/cards/buildCard';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

const CARD_WIDTH_RATIO = 0.91;
const PRACTICE_CARDS = [
	{ id: 'complete', priority: 2 },
	{ id: 'postpone', priority: 1 },
] as const;

function PracticeFront({ card, size, onFlip }: { card: Card; size: CardSize; onFlip: () => void }) {
	const t = useTranslator();
	return (
		<CardFace
			card={card}
			size={size}
			background={<Touchable label={t('today.showBack')} onPress={onFlip} style={StyleSheet.absoluteFill} />}
			badge={<Chip isUpperCase label={t('shell.onboarding.practice.badge')} fill="cardTint" />}
			footer={
				<View style={styles.hint}>
					<Icon name="hand-pointer" color="cardTextMuted" />
					<Text variant="rowTitle" color="cardTextMuted" style={styles.hintText}>
						{t('shell.onboarding.practice.flipHint')}
					</Text>
				</View>
			}
			corner={null}
		/>
	);
}

function PracticeBack({ onFlip }: { onFlip: () => void }) {
	const t = useTranslator();
	const { colors } = useTheme();
	const message = t('shell.onboarding.practice.backMessage');
	return (
		<Touchable
			label={t('today.showFront')}
			aria-valuetext={message}
			onPress={onFlip}
			style={[styles.back, { backgroundColor: colors.cardTint }]}
		>
			<Icon name="rotate" size={32} color="cardTextMuted" />
			<Text variant="title" color="cardText">
				{t('shell.onboarding.practice.backTitle')}
			</Text>
			<Text color="cardText">{message}</Text>
		</Touchable>
	);
}

/** Cards that behave like those of Today and are never stored. Either swipe dismisses each of them. */
export function PracticeStack({ onFinish }: { onFinish: () => void }) {
	const t = useTranslator();
	const { instant } = useMoment();
	const [swipeCount, setSwipeCount] = useState(0);
	const cards = PRACTICE_CARDS.slice(swipeCount).map(fields =>
		buildCard({ ...fields, title: t(`shell.onboarding.practice.${fields.id}`), createdAt: instant }),
	);
	const topCardId = cards[0]?.id ?? '';
	useAnnouncement(cards[0]?.title ?? null);

	const { motion, gesture, swipeCard, direction } = useSwipe(topCardId, async () => {
		if (cards.length > 1) setSwipeCount(swipeCount + 1);
		else onFinish();
		return true;
	});

	return (
		<>
			<CardStack
				cards={cards}
				motion={motion}
				gesture={gesture}
				maxWidthRatio={CARD_WIDTH_RATIO}
				renderCard={(card, size) => (
					<FlipView
						motion={motion}
						renderFront={flipCard => <PracticeFront card={card} size={size} onFlip={flipCard} />}
						renderBack={flipCard => <PracticeBack onFlip={flipCard} />}
					/>
				)}
				overlay={<SwipeOverlay cardId={topCardId} motion={motion} direction={direction} />}
			/>
			<Text color="textMuted" style={styles.message}>
				{t('shell.onboarding.practice.message')}
			</Text>
			<SwipeButtons onSwipe={swipeCard} />
		</>
	);
}

const styles = StyleSheet.create({
	hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.groupGap },
	hintText: { flexShrink: 1 },
	back: { ...SHAPES.card, flex: 1, justifyContent: 'center', gap: SPACING.screenMargin, padding: SPACING.section },
	message: { textAlign: 'center', padding: SPACING.groupGap },
});
