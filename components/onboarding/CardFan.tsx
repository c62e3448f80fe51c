import { Canvas, CardShape, Group } from '@/components/ui/illustrations/shapes';
import type { ColorName } from '@/styles/palettes';

const FAN_COLORS: readonly ColorName[] = ['actionSplit', 'actionPrimary', 'actionFocus'];
const MAX_SPREAD_DEGREES = 40;
const MAX_STEP_DEGREES = 17;
/** The distance from a card's center to the point around which the cards turn. */
const PIVOT_DISTANCE = 162;
const PIVOT_Y = 143;
/** Lowers the outer cards, so that their corners stay behind the middle card. */
const DROP_PER_DEGREE = 0.8;

/** The illustration of a hand of `cardCount` cards. */
export function CardFan({ cardCount }: { cardCount: number }) {
	const stepDegrees = Math.min(MAX_STEP_DEGREES, MAX_SPREAD_DEGREES / Math.max(1, cardCount - 1));
	return (
		<Canvas>
			{Array.from({ length: cardCount }, (_, index) => {
				const angle = (index - (cardCount - 1) / 2) * stepDegrees;
				return (
					<Group key={index} y={PIVOT_Y + Math.abs(angle) * DROP_PER_DEGREE} angle={angle}>
						<CardShape y={-PIVOT_DISTANCE} accent={FAN_COLORS[index % FAN_COLORS.length]} />
					</Group>
				);
			})}
		</Canvas>
	);
}
