import { StyleSheet, View } from 'react-native';

import { CardFace } from '@/components/stack/CardFace';
import type { CardSize } from '@/components/stack/CardStack';
import { type CardMotion, isMotionIdle } from '@/components/stack/useCardMotion';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useTables';
import { omitTitleFromNotes } from '@/lib/cards/splitText';
import { getTimeOn } from '@/lib/deal/hand';
import { findLinks, type NoteLink } from '@/lib/links/findLinks';
import { setStepDone } from '@/services/cards/steps';
import type { Card } from '@/types/card';

import { CardBadge } from './CardBadge';
import { CardLabels } from './CardLabels';
import { CardSteps } from './CardSteps';
import { NoteLinks } from './NoteLinks';

const NOTES_EXCERPT_LENGTH = 400;
const NOTES_LINE_HEIGHT_SHARE = 60;
const MIN_HEIGHT_FOR_STEPS_AND_LABELS = 240;
const MIN_HEIGHT_FOR_NOTES_AND_LINK = 340;
const MIN_HEIGHT_FOR_NOTES_AND_STEPS = 420;

interface CardFrontProps {
	card: Card;
	size: CardSize;
	motion: CardMotion;
	onFlip: () => void;
}

/** Returns the start of `notes` without the link that the front shows as a chip. */
function getNotesExcerpt(notes: string, link: NoteLink | undefined): string {
	return (link ? notes.replace(link.text, '') : notes).slice(0, NOTES_EXCERPT_LENGTH).trim();
}

export function CardFront({ card, size, motion, onFlip }: CardFrontProps) {
	const { t, today, formatTime } = useFormatter();
	const context = useAppContext();
	const steps = useTables(tables => tables.steps.get(card.id));
	const time = getTimeOn(card, today);
	const link = steps ? undefined : findLinks(card.notes)[0];
	const notes = getNotesExcerpt(omitTitleFromNotes(card), link);
	const minHeightForNotes = steps ? MIN_HEIGHT_FOR_NOTES_AND_STEPS : MIN_HEIGHT_FOR_NOTES_AND_LINK;
	const isNotesShown = notes !== '' && (!(steps ?? link) || size.height >= minHeightForNotes);

	function checkStep(stepId: string, isDone: boolean) {
		if (isMotionIdle(motion)) void setStepDone(context, card.id, stepId, isDone);
	}

	return (
		<CardFace
			card={card}
			size={size}
			background={<Touchable label={t('today.showBack')} onPress={onFlip} style={StyleSheet.absoluteFill} />}
			badge={<CardBadge card={card} />}
			timeText={time === null ? undefined : formatTime(time)}
			footer={(!steps || size.height >= MIN_HEIGHT_FOR_STEPS_AND_LABELS) && <CardLabels card={card} />}
			corner={card.estimateMin === null ? null : { value: card.estimateMin, unit: t('today.minuteUnit') }}
		>
			{(isNotesShown || steps || link) && (
				<>
					{isNotesShown && (
						<View style={styles.notes}>
							<Text
								color="cardTextMuted"
								numberOfLines={(steps ?? link) ? 2 : Math.max(1, Math.floor(size.height / NOTES_LINE_HEIGHT_SHARE) - 2)}
							>
								{notes}
							</Text>
						</View>
					)}
					{link && <NoteLinks notes={link.text} fill="cardTint" canOpen={() => isMotionIdle(motion)} />}
					{steps && <CardSteps cardId={card.id} steps={steps} onChange={checkStep} />}
				</>
			)}
		</CardFace>
	);
}

const styles = StyleSheet.create({
	notes: { flexShrink: 1, overflow: 'hidden', pointerEvents: 'none' },
});
