import { StyleSheet, View } from 'react-native';

import { CardFace } from '@/components/stack/CardFace';
import type { CardSize } from '@/components/stack/CardStack';
import { type CardMotion, isAtRest } from '@/components/stack/useCardMotion';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppContext } from '@/hooks/useAppContext';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { setStepDone } from '@/services/cards/steps';
import type { Card } from '@/types/card';

import { CardBadge } from './CardBadge';
import { CardLabels } from './CardLabels';
import { CardSteps } from './CardSteps';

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

export function CardFront({ card, size, motion, onFlip }: CardFrontProps) {
	const t = useTranslator();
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
	notes: { flexShrink: 1, overflow: 'hidden', pointerEvents: 'none' },
});
