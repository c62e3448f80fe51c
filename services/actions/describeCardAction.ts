import type { actions } from '@/locales/en/actions';
import { i18n } from '@/locales/i18n';
import type { Card } from '@/types/card';
import type { ToastContent, ToastTone } from '@/types/toast';

const TONES = {
	added: 'primary',
	updated: 'info',
	completed: 'complete',
	reopened: 'info',
	postponed: 'schedule',
	postponedPastDeadline: 'schedule',
	postponedIntoNext: 'schedule',
	repeatSet: 'schedule',
	repeatEnded: 'delete',
	paused: 'snooze',
	resumed: 'snooze',
	rescheduled: 'schedule',
	snoozed: 'snooze',
	unsnoozed: 'snooze',
	deleted: 'delete',
	restored: 'complete',
	addedToHand: 'primary',
	plannedToday: 'complete',
} satisfies Partial<Record<keyof typeof actions, ToastTone>>;

/** Returns a `describeForUndo` function whose toast names one card, or counts many. */
export function describeCardAction(action: keyof typeof TONES) {
	return (card: Pick<Card, 'title'>, cardCount = 1): ToastContent => {
		const title = cardCount === 1 ? card.title : i18n.t('common.cardCount', { count: cardCount });
		return { tone: TONES[action], message: i18n.t(`actions.${action}`, { title }) };
	};
}

/** Describes an edit that completed or reopened a card through its steps. Any other edit gets no toast. */
export function describeStatusChange(card: Card, savedCard: Card): ToastContent | null {
	if (savedCard.status === card.status) return null;
	return describeCardAction(savedCard.status === 'done' ? 'completed' : 'reopened')(savedCard);
}
