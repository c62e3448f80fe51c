/** The choices of "Deal for…". */
export const DEAL_FILTER_MINUTES = [10, 30, 60] as const;

/** How long before a card's time, and before closing time, the banner appears. */
export const BANNER_LEAD_MIN = 120;

/** "Welcome back" needs this many days since the last use, and this many missed plans. */
export const MIN_ABSENCE_DAY_COUNT = 3;
export const MIN_CATCH_UP_CARD_COUNT = 5;

/** The last two planning dates on which the app was in the foreground. */
export const LAST_ACTIVE_DATE_FLAG = 'lastActiveDate';
export const PREVIOUS_ACTIVE_DATE_FLAG = 'previousActiveDate';

/** Each flag holds the planning date on which that banner was dismissed. */
export const BANNER_DISMISSED_FLAGS = {
	catchUp: 'catchUpDismissedDate',
	nextHand: 'nextHandDismissedDate',
	triage: 'triageDismissedDate',
	backup: 'backupDismissedDate',
} as const;
