import type { actions } from '@/locales/en/actions';
import { i18n } from '@/locales/i18n';
import type { Card } from '@/types/card';
import type { ToastContent, ToastTone } from '@/types/toast';

const TONES = {
	completed: 'complete',
	reopened: 'info',
	postponed: 'schedule',
	rescheduled: 'schedule',
	snoozed: 'snooze',
	unsnoozed: 'snooze',
	deleted: 'delete',
	restored: 'complete',
	addedToHand: 'primary',
	plannedToday: 'complete',
} satisfies Partial<Record<keyof typeof actions, ToastTone>>;

/** Returns a `describeForUndo` function whose toast names the card. */
export function describeCardAction(action: keyof typeof TONES): (card: Card) => ToastContent {
	return ({ title }) => ({ tone: TONES[action], message: i18n.t(`actions.${action}`, { title }) });
}
