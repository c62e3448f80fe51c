export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 100_000;
export const MAX_STEP_COUNT = 500;
export const MAX_ESTIMATE_MIN = 24 * 60;
export const MAX_LOCATION_REMINDER_COUNT = 20;
export const MAX_IMPORT_FILE_MEGABYTES = 100;
export const MAX_IMPORT_FILE_BYTES = MAX_IMPORT_FILE_MEGABYTES * 1024 * 1024;
/** In characters: several times a row with the longest notes, in which every character is a doubled quotation mark. */
export const MAX_CSV_RECORD_LENGTH = 2_000_000;
export const MAX_CSV_COLUMN_COUNT = 100;

export const MIN_DEAL_SIZE = 1;
export const MAX_DEAL_SIZE = 9;
export const MIN_BUDGET_MIN = 5;
export const MAX_BUDGET_MIN = 24 * 60;
export const MIN_FOCUS_MIN = 5;
export const MAX_FOCUS_MIN = 90;
export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 1000;
export const MIN_CLOSING_TIME = '18:00';
export const MAX_CLOSING_TIME = '24:00';
export const MAX_DAY_START_TIME = '05:00';

export const MAX_REMINDER_OFFSET_COUNT = 3;
export const MAX_REMINDER_OFFSET_MIN = 365 * 24 * 60;

/** Below the shortest gap between two dates, so that a card never lapses before its own deadline. */
export const MAX_LEAD_DAYS = { daily: 0, weekly: 0, monthly: 27, yearly: 90, lunarYearly: 90 } as const;
