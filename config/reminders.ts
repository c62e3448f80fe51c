/** When a reminder without a time fires. */
export const UNTIMED_REMINDER_TIME = '09:00';

/** When a notification from the closed period fires, on the next day. */
export const DEFERRED_REMINDER_TIME = '08:00';

/** iOS keeps 64 pending notifications. One is for the end of focus, and one for the next deferred location alert. */
export const MAX_PENDING_NOTIFICATION_COUNT = 62;

/** How late Android may deliver a notification without the exact-alarm permission. */
export const MAX_DELIVERY_DELAY_MS = 60 * 60 * 1000;

export const LOCATION_ALERT_COOLDOWN_MS = 60 * 60 * 1000;
export const RADIUS_CHOICES_M = [100, 200, 500, 1000];
export const DEFAULT_RADIUS_M = 200;
export const MAX_LOCATION_LABEL_LENGTH = 60;
