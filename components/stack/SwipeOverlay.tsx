import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { useTranslator } from '@/hooks/useTranslator';

import { ActionOverlay } from './ActionOverlay';
import type { CardMotion } from './useCardMotion';
import type { SwipeDirection } from './useSwipe';

const OVERLAYS = {
	left: { wordKey: 'common.tomorrow', color: 'actionSchedule', edge: 'right' },
	right: { wordKey: 'common.done', color: 'actionComplete', edge: 'left' },
	down: { wordKey: 'today.later', color: 'actionSnooze', edge: 'top' },
} as const;

interface SwipeOverlayProps {
	cardId: string;
	motion: CardMotion;
	direction: SharedValue<SwipeDirection>;
}

function DirectionOverlay({ cardId, motion, direction, name }: SwipeOverlayProps & { name: SwipeDirection }) {
	const t = useTranslator();
	const { wordKey, color, edge } = OVERLAYS[name];
	const overlayProgress = useDerivedValue(() =>
		motion.cardId.get() === cardId && direction.get() === name ? motion.progress.get() : 0,
	);
	return <ActionOverlay word={t(wordKey)} color={color} progress={overlayProgress} edge={edge} />;
}

/** The color and word of the action that the top card is nearing. */
export function SwipeOverlay(props: SwipeOverlayProps) {
	return (['left', 'right', 'down'] as const).map(name => <DirectionOverlay key={name} name={name} {...props} />);
}
