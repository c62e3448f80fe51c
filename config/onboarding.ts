import type { LocalTime } from '@/types/dates';

/** The flag that is set when onboarding ends. */
export const ONBOARDED_FLAG = 'isOnboarded';

/** Settings offers every quarter of an hour. */
export const ONBOARDING_CLOSING_TIMES: readonly LocalTime[] = [
	'18:00',
	'19:00',
	'20:00',
	'21:00',
	'21:30',
	'22:00',
	'22:30',
	'23:00',
	'24:00',
];
