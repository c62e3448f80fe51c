/** When a reminder without a time fires. */
export const UNTIMED_REMINDER_TIME = '09:00';

/** When a notification from the closed period fires, on the next day. */
export const DEFERRED_REMINDER_TIME = '08:00';

/** The default reminders of a timed deadline, in minutes before it. */
export const DEFAULT_DEADLINE_OFFSETS_MIN = [60, 0];

/** How long before the closing time its summary fires. */
export const CLOSING_SUMMARY_LEAD_MIN = 15;
export const MAX_CLOSING_SUMMARY_LINE_COUNT = 5;

/** The repeats of a card with `repeatsReminder`, in minutes after its last reminder. */
export const REPEAT_DELAYS_MIN = [10, 20, 30];

/** The delay of the `remindLater` action. */
export const REMIND_LATER_DELAY_MIN = 15;

export const DEFAULT_DAILY_HAND_TIME = '08:00';

/** What a notification opens when it is not about one card. */
export const TODAY_ROUTE = '/';

/** The slots that reminders leave free: for the end of focus, the daily notification and location alerts. */
export const PENDING_NOTIFICATION_MARGIN = 4;

/** The share of the slots that daily and weekly series cannot take from the other reminders of the next days. */
export const RESERVED_SLOT_RATIO = 2 / 3;
export const RESERVED_SLOT_DAY_COUNT = 60;

/** How late Android may deliver a notification without the exact-alarm permission. */
export const MAX_DELIVERY_DELAY_MS = 60 * 60 * 1000;

export const LOCATION_ALERT_COOLDOWN_MS = 60 * 60 * 1000;
export const RADIUS_CHOICES_M = [100, 200, 500, 1000];
export const DEFAULT_RADIUS_M = 200;
export const MAX_LOCATION_LABEL_LENGTH = 60;

// The system persists these names across updates. An event for a name that is not defined unregisters its task.
export const GEOFENCE_TASK_NAME = 'geofence';
export const NOTIFICATION_ACTION_TASK_NAME = 'notification-action';
