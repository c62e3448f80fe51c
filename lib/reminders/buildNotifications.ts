import type { ParseKeys } from 'i18next';

import { DEFERRED_REMINDER_TIME, MAX_CLOSING_SUMMARY_LINE_COUNT } from '@/config/reminders';
import { countDaysBetween, toLocalDate } from '@/lib/dates/localDate';
import { isClosedAt } from '@/lib/dates/localTime';
import type { Formatter } from '@/lib/format/createFormatter';
import type { CardNotification, DailyNotification, NotificationBody } from '@/types/adapters/reminders';
import type { Card } from '@/types/card';
import type { LocationReminder } from '@/types/location';
import type { Settings } from '@/types/settings';

import type { Reminder } from './cardReminders';
import type { CardReminder, PlannedNotification } from './planReminders';

const LOCATION_ALERT_PREFIX = 'location:';

const DAY_NAME_KEYS = new Map<number, ParseKeys>([
	[-1, 'reminders.text.yesterday'],
	[0, 'reminders.text.today'],
	[1, 'reminders.text.tomorrow'],
]);

type Translate = (key: ParseKeys, values?: Record<string, string | number>) => string;

export function getLocationAlertId(cardId: string): string {
	return LOCATION_ALERT_PREFIX + cardId;
}

export function isLocationAlert({ id }: CardNotification): boolean {
	return id.startsWith(LOCATION_ALERT_PREFIX);
}

/** Returns a value that changes when `card` is re-planned, snoozed or given another deadline. */
export function getScheduleKey({ plannedDate, plannedTime, dueAt, snoozeUntil }: Card): string {
	return [plannedDate, plannedTime, dueAt, snoozeUntil].join();
}

function buildCardBody(card: Card, text: string): NotificationBody {
	return { title: card.title, text, cardId: card.id, scheduleKeys: { [card.id]: getScheduleKey(card) } };
}

/** A plan repeats a few texts hundreds of times, and translating each would take longer than planning. */
function createCachingTranslator({ t }: Formatter): Translate {
	const texts = new Map<string, string>();
	return (key, values = {}) => {
		const cacheKey = `${key}\n${Object.values(values).join('\n')}`;
		const text = texts.get(cacheKey) ?? t(key, values);
		texts.set(cacheKey, text);
		return text;
	};
}

/** The text is relative to the moment at which it is read, not to the moment of scheduling. */
function describeReminder(reminder: Reminder, formatter: Formatter, translate: Translate): string {
	const { type, subject, offsetMin, fireAtMs, deferredFromMs } = reminder;
	if (!subject) return translate('reminders.text.requested');

	const dayOffset = fireAtMs === subject.timeMs ? 0 : countDaysBetween(toLocalDate(new Date(fireAtMs)), subject.date);
	const isPast = subject.time === null ? dayOffset < 0 : fireAtMs > subject.timeMs;
	const kind = subject.kind === 'due' && isPast ? 'overdue' : subject.kind;
	const dayKey = DAY_NAME_KEYS.get(dayOffset);
	const day = dayKey ? translate(dayKey) : formatter.formatDate(subject.date);
	if (subject.time === null) return translate(`reminders.text.${kind}.day`, { day });

	const time = formatter.formatTime(subject.time);
	if (kind !== 'due' && deferredFromMs !== null && dayOffset === -1) {
		return translate(`reminders.text.${kind}.lastNight`, { time });
	}
	const isEarly = type === 'offset' && offsetMin > 0;
	const format = dayOffset === 0 && !isEarly ? 'time' : 'dayAndTime';
	return translate(`reminders.text.${kind}.${format}`, { day, time });
}

function compareSubjects(first: CardReminder, second: CardReminder): number {
	return (first.reminder.subject?.timeMs ?? 0) - (second.reminder.subject?.timeMs ?? 0);
}

function buildBody({ entries }: PlannedNotification, formatter: Formatter, translate: Translate): NotificationBody {
	const describeEntry = ({ reminder }: CardReminder) => describeReminder(reminder, formatter, translate);
	const [first] = entries;
	if (first.reminder.type !== 'summary') return buildCardBody(first.card, describeEntry(first));
	if (entries.length === 1) {
		return buildCardBody(first.card, translate('reminders.summary.single', { text: describeEntry(first) }));
	}

	const namedEntries = [...entries].sort(compareSubjects).slice(0, MAX_CLOSING_SUMMARY_LINE_COUNT);
	const lines = namedEntries.map(entry => `${entry.card.title} · ${describeEntry(entry)}`);
	const otherCount = entries.length - namedEntries.length;
	if (otherCount > 0) lines.push(translate('reminders.summary.more', { count: otherCount }));
	return {
		title: translate('reminders.summary.title', { count: entries.length }),
		text: lines.join('\n'),
		cardId: null,
		scheduleKeys: Object.fromEntries(namedEntries.map(({ card }) => [card.id, getScheduleKey(card)])),
	};
}

/** A reminder at the time of its subject keeps the id that version 1.0 gave it, and so replaces that notification. */
function getNotificationId({ entries: [{ card, reminder }], fireAtMs }: PlannedNotification): string {
	const { type, subject, offsetMin } = reminder;
	if (type === 'summary') return `summary:${toLocalDate(new Date(fireAtMs))}`;
	const name = type === 'offset' && subject ? subject.kind : type;
	return offsetMin === 0 ? `${name}:${card.id}` : `${name}-${offsetMin}:${card.id}`;
}

/** A plan reuses its entries until their cards change, so most notifications are the same after a write. */
const notificationsByEntry = new WeakMap<CardReminder, { cacheKey: string; notification: CardNotification }>();

export function buildNotifications(plan: PlannedNotification[], formatter: Formatter): CardNotification[] {
	const translate = createCachingTranslator(formatter);
	const cacheKey = JSON.stringify([formatter.locale, formatter.today]);

	function buildNotification(planned: PlannedNotification): CardNotification {
		const body = buildBody(planned, formatter, translate);
		if (planned.isAtLimit) body.text = translate('reminders.text.atLimit', { text: body.text });
		return { id: getNotificationId(planned), fireAt: new Date(planned.fireAtMs).toISOString(), body };
	}

	return plan.map(planned => {
		if (planned.isAtLimit || planned.entries.length > 1) return buildNotification(planned);
		const [entry] = planned.entries;
		const cached = notificationsByEntry.get(entry);
		if (cached?.cacheKey === cacheKey) return cached.notification;
		const notification = buildNotification(planned);
		notificationsByEntry.set(entry, { cacheKey, notification });
		return notification;
	});
}

export function buildLocationAlertBody(
	card: Card,
	{ label }: LocationReminder,
	isDeferred: boolean,
	{ t }: Formatter,
): NotificationBody {
	const locationLabel = label || t('location.alert.unnamed');
	return buildCardBody(
		card,
		t(isDeferred ? 'location.alert.deferred' : 'location.alert.arrived', { label: locationLabel }),
	);
}

/** The text names no card and no count, because it repeats unchanged while the app stays closed. */
export function buildDailyHandNotification(settings: Settings, { t }: Formatter): DailyNotification | null {
	const time = settings.dailyHandNotificationTime;
	if (time === null) return null;
	return {
		time: isClosedAt(time, settings) ? DEFERRED_REMINDER_TIME : time,
		title: t('reminders.dailyHand.notificationTitle'),
		text: t('reminders.dailyHand.notificationText'),
	};
}
