import type { Formatter } from '@/lib/format/createFormatter';
import { i18n } from '@/locales/i18n';
import type { CardNotification, NotificationBody } from '@/types/adapters/reminders';
import type { Card } from '@/types/card';
import type { LocationReminder } from '@/types/location';

import { toInstant, type Reminder } from './cardReminders';

const LOCATION_ALERT_PREFIX = 'location:';

export function getLocationAlertId(cardId: string): string {
	return LOCATION_ALERT_PREFIX + cardId;
}

export function isLocationAlert({ id }: CardNotification): boolean {
	return id.startsWith(LOCATION_ALERT_PREFIX);
}

/** The text is relative to the moment at which it is read, not to the moment of scheduling. */
export function buildReminderNotification(reminder: Reminder, formatter: Formatter): CardNotification {
	const { card, kind, time, fireAt, isDeferred, isAtLimit } = reminder;
	const scheduleText =
		time === null
			? i18n.t(`reminders.text.${kind}.untimed`)
			: i18n.t(`reminders.text.${kind}.${isDeferred ? 'deferred' : 'timed'}`, { time: formatter.formatTime(time) });
	const text = isAtLimit ? i18n.t('reminders.text.atLimit', { scheduleText }) : scheduleText;
	return { id: `${kind}:${card.id}`, fireAt: toInstant(fireAt), body: { title: card.title, text, cardId: card.id } };
}

export function buildLocationAlertBody(card: Card, { label }: LocationReminder, isDeferred: boolean): NotificationBody {
	const locationLabel = label || i18n.t('places.alert.unnamed');
	const text = i18n.t(isDeferred ? 'places.alert.deferred' : 'places.alert.arrived', { place: locationLabel });
	return { title: card.title, text, cardId: card.id };
}
