import { DELEGATION_SNOOZE_DAY_COUNT } from '@/config/triage';
import { normalizeLabels } from '@/lib/cards/normalizeCardFields';
import { markSnoozed, planCard } from '@/lib/cards/transitions';
import { addDays } from '@/lib/dates/localDate';
import { appendToHand, isClosed } from '@/lib/deal/dealCards';
import { ValidationError } from '@/lib/errors';
import { i18n } from '@/locales/i18n';
import { describeCardAction } from '@/services/actions/describeCardAction';
import { runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import type { LocalDate, LocalTime } from '@/types/dates';

/** "Do now": plans the card for today and, before closing time, adds it to the hand. */
export function planCardForToday(context: AppContext, cardId: string) {
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			if (card.status !== 'open') return;
			const today = draft.now.planningDate;
			const plannedCard = planCard(draft, card, today, card.plannedDate === today ? card.plannedTime : null);
			if (!isClosed(draft)) appendToHand(draft, [plannedCard]);
		},
		{ describeForUndo: describeCardAction('plannedToday') },
	);
}

/** "Schedule": unlike `rescheduleCard`, it counts as a touch even when the card already has that date. */
export function scheduleCard(context: AppContext, cardId: string, date: LocalDate, time: LocalTime | null) {
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			if (card.status === 'open') planCard(draft, card, date, time);
		},
		{ describeForUndo: describeCardAction('rescheduled') },
	);
}

/** "Delegate": records who has the card and snoozes it. */
export function delegateCard(context: AppContext, cardId: string, name: string) {
	const [person] = normalizeLabels([name]);
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			if (person === undefined) throw new ValidationError('personEmpty');
			if (card.status !== 'open') return;
			markSnoozed(
				draft,
				{ ...card, delegatedTo: person },
				addDays(draft.now.planningDate, DELEGATION_SNOOZE_DAY_COUNT),
			);
		},
		{ describeForUndo: ({ title }) => ({ tone: 'snooze', message: i18n.t('actions.delegated', { person, title }) }) },
	);
}
