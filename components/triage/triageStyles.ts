import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/styles/palettes';
import type { TriageAction } from '@/types/triage';

interface TriageStyle {
	icon: IconName;
	color: ColorName;
	/** The direction from the stack in which the card leaves: -1 is left or up. */
	directionX: -1 | 1;
	directionY: -1 | 0 | 1;
}

export const TRIAGE_STYLES: Record<TriageAction, TriageStyle> = {
	doNow: { icon: 'bolt', color: 'actionComplete', directionX: -1, directionY: -1 },
	schedule: { icon: 'calendar', color: 'actionSchedule', directionX: 1, directionY: -1 },
	delegate: { icon: 'user', color: 'actionSnooze', directionX: -1, directionY: 1 },
	burn: { icon: 'fire', color: 'actionDelete', directionX: 1, directionY: 1 },
	keep: { icon: 'layer-group', color: 'actionPrimary', directionX: -1, directionY: 0 },
	complete: { icon: 'check', color: 'actionComplete', directionX: 1, directionY: 0 },
};
