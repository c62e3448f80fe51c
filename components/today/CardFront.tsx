import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardFace } from '@/components/stack/CardFace';
import type { CardSize } from '@/components/stack/CardStack';
import { type CardMotion, isAtRest } from '@/components/stack/useCardMotion';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useTables';
import { useTheme } from '@/hooks/useTheme';
import { setStepDone } from '@/services/cards/steps';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

import { CardBadge } from './CardBadge';
import { CardSteps } from './CardSteps';

const MAX_CHIP_COUNT = 3;
const MAX_COMPACT_CHIP_COUNT = 2;
const NOTES_EXCERPT_LENGTH = 400;
const NOTES_LINE_HEIGHT_SHARE = 60;
const MIN_HEIGHT_FOR_STEPS_AND_LABELS = 240;
const MIN_HEIGHT_FOR_NOTES_AND_STEPS = 420;

interface CardFrontProps {
	card: Card;
	size: CardSize;
	motion: CardMotion;
	onFlip: () => void;
}

function CardLabels({ card }: { card: Card }) {
	const { t } = useTranslation();
	const { today, formatTime } = useFormatter();
	const labels = [
		...(card.plannedTime !== null && card.plannedDate === today ? [formatTime(card.plannedTime)] : []),
		...(card.delegatedTo === null ? [] : [t('deck.row.waitingOn', { name: card.delegatedTo })]),
		...card.tags.map(tag => `#${tag}`),
		...card.people.map(person => `@${person}`),
	];
	const maxCount = useTheme().isCompact ? MAX_COMPACT_CHIP_COUNT : MAX_CHIP_COUNT;
	const shownLabels = labels.length > maxCount ? labels.slice(0, maxCount - 1) : labels;
	return (
		<View style={styles.labels}>
			{shownLabels.map(label => (
				<Chip key={label} label={label} fill="cardTint" />
			))}
			{labels.length > shownLabels.length && (
				<Text variant="chip" color="cardTextMuted">{`+${labels.length - shownLabels.length}`}</Text>
			)}
		</View>
	);
}

export function CardFront({ card, size, motion, onFlip }: CardFrontProps) {
	const { t } = useTranslation();
	const context = useAppContext();
	const steps = useTables(tables => tables.steps.get(card.id));
	const notes = card.notes.slice(0, NOTES_EXCERPT_LENGTH).trim();
	const isNotesShown = notes !== '' && (!steps || size.height >= MIN_HEIGHT_FOR_NOTES_AND_STEPS);

	function checkStep(stepId: string, isDone: boolean) {
		if (isAtRest(motion)) void setStepDone(context, card.id, stepId, isDone);
	}

	return (
		<CardFace
			card={card}
			size={size}
			background={<Touchable label={t('today.showBack')} onPress={onFlip} style={StyleSheet.absoluteFill} />}
			badge={<CardBadge card={card} />}
			footer={(!steps || size.height >= MIN_HEIGHT_FOR_STEPS_AND_LABELS) && <CardLabels card={card} />}
			corner={card.estimateMin === null ? null : { value: card.estimateMin, unit: t('today.minuteUnit') }}
		>
			{(isNotesShown || steps) && (
				<>
					{isNotesShown && (
						<View style={styles.notes}>
							<Text
								color="cardTextMuted"
								numberOfLines={steps ? 2 : Math.max(1, Math.floor(size.height / NOTES_LINE_HEIGHT_SHARE) - 2)}
							>
								{notes}
							</Text>
						</View>
					)}
					{steps && <CardSteps cardId={card.id} steps={steps} onChange={checkStep} />}
				</>
			)}
		</CardFace>
	);
}

const styles = StyleSheet.create({
	labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.segmentGap },
	notes: { flexShrink: 1, overflow: 'hidden', pointerEvents: 'none' },
});
