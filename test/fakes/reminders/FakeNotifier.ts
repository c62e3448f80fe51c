import { compareNullLast } from '@/lib/compare';
import { Emitter } from '@/test/fakes/core/Emitter';
import type { Clock, Unsubscribe } from '@/types/adapters/core';
import type {
	CardNotification,
	DailyNotification,
	NotificationAction,
	NotificationActionEvent,
	NotificationBody,
	NotificationLabels,
	NotificationTarget,
	Notifier,
} from '@/types/adapters/reminders';
import type { Instant } from '@/types/dates';

interface NotifierCall {
	method: 'schedule' | 'cancel' | 'reschedule' | 'present' | 'dismiss';
	id: string;
	fireAt?: Instant;
}

/** Records calls in memory, and delivers a notification when `clock` reaches its time. */
export class FakeNotifier implements Notifier {
	readonly calls: NotifierCall[] = [];
	/** The limit of iOS. */
	pendingLimit = 64;
	labels: NotificationLabels | null = null;
	dailyNotification: DailyNotification | null = null;
	/** When true, due notifications stay pending, as Android's inexact alarms do for up to an hour. */
	isDeliveryDelayed = false;

	private readonly pendingById = new Map<string, CardNotification>();
	private readonly deliveredById = new Map<string, CardNotification>();
	private readonly actions = new Emitter<NotificationActionEvent>();
	private readonly taps = new Emitter<NotificationTarget>();

	constructor(private readonly clock: Clock) {}

	/** Earliest first. */
	get pending(): CardNotification[] {
		this.deliverDueNotifications();
		return [...this.pendingById.values()].sort((first, second) => compareNullLast(first.fireAt, second.fireAt));
	}

	get delivered(): CardNotification[] {
		this.deliverDueNotifications();
		return [...this.deliveredById.values()];
	}

	async configure(labels: NotificationLabels): Promise<void> {
		this.labels = labels;
	}

	async schedule(id: string, fireAt: Instant, body: NotificationBody): Promise<void> {
		this.calls.push({ method: 'schedule', id, fireAt });
		this.setPending({ id, fireAt, body });
	}

	async cancel(id: string): Promise<void> {
		this.calls.push({ method: 'cancel', id });
		this.pendingById.delete(id);
	}

	async reschedule(id: string, fireAt: Instant): Promise<void> {
		this.calls.push({ method: 'reschedule', id, fireAt });
		const notification = this.pendingById.get(id);
		if (!notification) throw new Error(`No notification with id "${id}" is pending.`);
		this.setPending({ ...notification, fireAt });
	}

	async setDailyNotification(notification: DailyNotification | null): Promise<void> {
		this.dailyNotification = notification;
	}

	async present(id: string, body: NotificationBody): Promise<void> {
		this.calls.push({ method: 'present', id });
		this.deliveredById.set(id, { id, fireAt: this.getNow(), body });
	}

	async dismiss(id: string): Promise<void> {
		this.calls.push({ method: 'dismiss', id });
		this.deliveredById.delete(id);
	}

	async listPending(): Promise<CardNotification[]> {
		return this.pending;
	}

	async listDelivered(): Promise<CardNotification[]> {
		return this.delivered;
	}

	subscribeToActions(listener: (event: NotificationActionEvent) => void): Unsubscribe {
		return this.actions.subscribe(listener);
	}

	subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe {
		return this.taps.subscribe(listener);
	}

	/** Simulates a tap on a delivered notification. */
	tapNotification(id: string): void {
		const { cardId } = this.getDelivered(id).body;
		this.deliveredById.delete(id);
		this.taps.emit(cardId === null ? { url: '/' } : { cardId });
	}

	/** Simulates a press of an action button. As on Android, the notification stays until it is dismissed. */
	pressAction(id: string, action: NotificationAction): void {
		const { cardId, scheduleKeys } = this.getDelivered(id).body;
		if (cardId === null) throw new Error(`The notification with id "${id}" has no buttons.`);
		this.actions.emit({ action, notificationId: id, cardId, scheduleKey: scheduleKeys[cardId] });
	}

	private getNow(): Instant {
		return this.clock.getNow().toISOString();
	}

	private getDelivered(id: string): CardNotification {
		const notification = this.delivered.find(delivered => delivered.id === id);
		if (!notification) throw new Error(`No notification with id "${id}" has been delivered.`);
		return notification;
	}

	private setPending(notification: CardNotification): void {
		if (notification.fireAt <= this.getNow()) throw new Error(`fireAt ${notification.fireAt} is not in the future.`);
		this.pendingById.set(notification.id, notification);
	}

	private deliverDueNotifications(): void {
		if (this.isDeliveryDelayed) return;
		const now = this.getNow();
		for (const notification of this.pendingById.values()) {
			if (notification.fireAt > now) continue;
			this.pendingById.delete(notification.id);
			this.deliveredById.set(notification.id, notification);
		}
	}
}
