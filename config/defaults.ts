import type { Settings } from '@/types/settings';

export const DEFAULT_SETTINGS: Settings = {
	dealSize: 3,
	budgetMin: null,
	decayOn: true,
	closingTime: '22:00',
	dayStartTime: '00:00',
	dailyHandNotificationTime: null,
	tagSchedules: [],
	autoCompleteSteps: true,
	holidaysOn: false,
	focusCalendarOn: false,
	focusMin: 25,
	language: 'system',
};

/** The minutes that a card without an estimate takes from the budget. */
export const DEFAULT_ESTIMATE_MIN = 15;

/** The time stored in `dueAt` for a deadline without a time. */
export const ALL_DAY_DUE_TIME = '23:59';

/** The lead time of a new series whose dates are deadlines. */
export const DEFAULT_LEAD_DAYS = 7;

export const DELETED_CARD_RETENTION_DAYS = 90;
export const TOAST_DURATION_MS = 5000;
