export const STALE_DAY_COUNT = 14;
export const TRIAGE_BATCH_SIZE = 10;
export const DELEGATION_SNOOZE_DAY_COUNT = 7;

/** The ISO weekday on which Today offers triage. */
export const TRIAGE_WEEKDAY = 7;
