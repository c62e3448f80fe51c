import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';

import { REMIND_LATER_DELAY_MIN, UNTIMED_REMINDER_TIME } from '@/config/reminders';
import { isPlannedLater, isSnoozed } from '@/lib/cards/cardState';
import { findRule } from '@/lib/cards/findCard';
import { markUnsnoozed, planForTomorrow } from '@/lib/cards/transitions';
import { touchCard } from '@/lib/cards/writeCard';
import { addDays } from '@/lib/dates/localDate';
import { toEpochMs } from '@/lib/dates/localTime';
import type { Draft } from '@/lib/tables/Draft';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

import { listReminders, type Reminder } from './cardReminders';

/** Writes the card's extra reminder and returns its time. The same time is not written twice. */
function setExtraReminder(draft: Draft, card: Card, fireAtMs: number): number {
	const extraReminderAt = new Date(fireAtMs).toISOString();
	if (card.extraReminderAt !== extraReminderAt) touchCard(draft, card, { extraReminderAt });
	return fireAtMs;
}

/** Sets the extra reminder of `card` to fire after `REMIND_LATER_DELAY_MIN`, and returns that time. Its dates do not change. */
export function delayReminder(draft: Draft, card: Card): number {
	return setExtraReminder(draft, card, addMinutes(startOfMinute(draft.now.instant), REMIND_LATER_DELAY_MIN).getTime());
}

function findReminderOn({ tables }: Draft, card: Card, date: LocalDate): Reminder | undefined {
	const { settings } = tables;
	const startMs = toEpochMs(date, settings.dayStartTime);
	const endMs = toEpochMs(addDays(date, 1), '00:00');
	return listReminders(card, findRule(tables, card)?.freq, { current: settings }).find(
		({ type, fireAtMs }) => type !== 'summary' && fireAtMs >= startMs && fireAtMs < endMs,
	);
}

/**
 * Plans `card` for tomorrow, unless it is already planned for then or later, and unsnoozes it by then. Returns the time
 * of its reminder tomorrow: that of its own, or else of an extra one at `UNTIMED_REMINDER_TIME`.
 */
export function postponeReminder(draft: Draft, card: Card): number {
	const today = draft.now.planningDate;
	const tomorrow = addDays(today, 1);
	const unsnoozedCard = isSnoozed(card, tomorrow) ? markUnsnoozed(draft, card) : card;
	const plannedCard = isPlannedLater(unsnoozedCard, today) ? unsnoozedCard : planForTomorrow(draft, unsnoozedCard);
	const ownReminder = findReminderOn(draft, plannedCard, tomorrow);
	return ownReminder?.fireAtMs ?? setExtraReminder(draft, plannedCard, toEpochMs(tomorrow, UNTIMED_REMINDER_TIME));
}
