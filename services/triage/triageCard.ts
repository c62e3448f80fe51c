import { DELEGATION_SNOOZE_DAY_COUNT } from '@/config/triage';
import { normalizeLabels } from '@/lib/cards/normalizeCardFields';
import { markSnoozed, planCard } from '@/lib/cards/transitions';
import { touchCard } from '@/lib/cards/writeCard';
import { addDays } from '@/lib/dates/localDate';
import { isClosed, pinToHand } from '@/lib/deal/dealCards';
import { ValidationError } from '@/lib/errors';
import { i18n } from '@/locales/i18n';
import { describeCardAction } from '@/services/actions/describeCardAction';
import { runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { TriageSource } from '@/types/triage';

/** "Do now": plans the card for today and, before closing time, adds it to the hand. */
export function planCardForToday(context: AppContext, cardId: string) {
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			if (card.status !== 'open') return;
			const today = draft.now.planningDate;
			const plannedCard = planCard(draft, card, today, card.plannedDate === today ? card.plannedTime : null);
			if (!isClosed(draft)) pinToHand(draft, [plannedCard]);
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

/** "Delegate": records who has the card and snoozes it until `followUpDate`, by default for a week. */
export function delegateCard(context: AppContext, cardId: string, name: string, followUpDate?: LocalDate) {
	const [person] = normalizeLabels([name]);
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			if (person === undefined) throw new ValidationError('personEmpty');
			if (card.status !== 'open') return;
			const until = followUpDate ?? addDays(draft.now.planningDate, DELEGATION_SNOOZE_DAY_COUNT);
			markSnoozed(draft, { ...card, delegatedTo: person }, until);
		},
		{ describeForUndo: ({ title }) => ({ tone: 'snooze', message: i18n.t('actions.delegated', { person, title }) }) },
	);
}

/** "Keep": the card stays in the deck and is no longer stale. A missed plan loses its planned date. */
export function keepCard(context: AppContext, cardId: string, source: TriageSource) {
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			if (card.status !== 'open') return;
			if (source === 'missedPlans') planCard(draft, card, null, null);
			else touchCard(draft, card);
		},
		{ describeForUndo: ({ title }) => ({ tone: 'primary', message: i18n.t(`triage.${source}.kept`, { title }) }) },
	);
}
