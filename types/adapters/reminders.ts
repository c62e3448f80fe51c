import type { ComponentType } from 'react';

import type { Instant, LocalTime } from '../dates';
import type { LocationReminder } from '../location';
import type { Unsubscribe } from './core';

export interface NotificationBody {
	title: string;
	text: string;
	/** The card that a tap opens and the buttons act on. Null for a summary of several cards, which has no buttons. */
	cardId: string | null;
	/** The `getScheduleKey` of each named card, by card id. Empty in a notification that version 1.0 created. */
	scheduleKeys: Record<string, string>;
}

export interface DailyNotification {
	time: LocalTime;
	title: string;
	text: string;
}

export interface CardNotification {
	id: string;
	fireAt: Instant;
	body: NotificationBody;
}

/** The system stores these identifiers in pending and delivered notifications. */
export const NOTIFICATION_ACTIONS = ['complete', 'remindLater', 'postpone'] as const;
export type NotificationAction = (typeof NOTIFICATION_ACTIONS)[number];

export interface NotificationActionEvent {
	action: NotificationAction;
	notificationId: string;
	cardId: string;
	/** The card's entry in the notification's `scheduleKeys`. */
	scheduleKey?: string;
}

/** What a tapped notification opens: its card, or the route in its `data.url`. */
export type NotificationTarget = { cardId: string } | { url: string };

export type NotificationLabels = Record<NotificationAction | 'channelName', string>;

/** Local notifications about cards. The lists omit notifications that were not created through this interface. */
export interface Notifier {
	/** How many notifications the platform lets the app have pending, whatever created them. */
	readonly pendingLimit: number;
	/** Creates or renames the Android channel and the action buttons. Call it before scheduling. */
	configure(labels: NotificationLabels): Promise<void>;
	/** Replaces any pending notification with the same `id`. `fireAt` must be in the future. */
	schedule(id: string, fireAt: Instant, body: NotificationBody): Promise<void>;
	cancel(id: string): Promise<void>;
	/** Rejects when no notification with `id` is pending. */
	reschedule(id: string, fireAt: Instant): Promise<void>;
	/** Replaces the one notification that repeats each day and opens Today. Null cancels it. */
	setDailyNotification(notification: DailyNotification | null): Promise<void>;
	/** Shows a notification immediately. */
	present(id: string, body: NotificationBody): Promise<void>;
	/** Removes a delivered notification from the notification centre. */
	dismiss(id: string): Promise<void>;
	listPending(): Promise<CardNotification[]>;
	listDelivered(): Promise<CardNotification[]>;
	/** Reports presses of an action button, including the press that launched the app. */
	subscribeToActions(listener: (event: NotificationActionEvent) => void): Unsubscribe;
	/** Reports a tap on any notification of the app, including the tap that launched it. */
	subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}

/** WGS-84. */
export type Coordinates = Pick<LocationReminder, 'lat' | 'lng'>;

export type GeofenceRegion = Pick<LocationReminder, 'id' | 'lat' | 'lng' | 'radiusM'>;

/** The system also sends one event per region on registration, and on iOS at every launch. */
export interface GeofenceEvent {
	regionId: string;
	isInside: boolean;
}

/** `unsupported` is an Android phone without Google Play Services; `disabled` is the phone's location switch. */
export type LocationAvailability = 'available' | 'disabled' | 'unsupported';

export interface LocationMonitor {
	getAvailability(): Promise<LocationAvailability>;
	/** Rejects when the phone cannot determine its position. */
	getCurrentPosition(): Promise<Coordinates>;
	/** Replaces all monitored regions. An empty list stops monitoring. */
	setRegions(regions: GeofenceRegion[]): Promise<void>;
}

export interface LocationMapProps {
	pin: Coordinates | null;
	radiusM: number;
	/** `#rrggbb`. */
	color: string;
	accessibilityLabel: string;
	onPinChange(pin: Coordinates): void;
}

export interface RemindersAdapters {
	notifier: Notifier;
	locationMonitor: LocationMonitor;
	/** Loads tiles when mounted, and may suspend. Null when this build or phone has no map. */
	LocationMap: ComponentType<LocationMapProps> | null;
}
