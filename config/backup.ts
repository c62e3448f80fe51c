export const MAX_DAILY_SNAPSHOT_COUNT = 7;
export const MAX_CLOCK_SNAPSHOT_COUNT = 3;
/** The limit for import, restore and migration snapshots together. */
export const MAX_EVENT_SNAPSHOT_COUNT = 10;
export const MAX_SNAPSHOT_TOTAL_BYTES = 200 * 1024 * 1024;
/** This many snapshots stay even if they exceed `MAX_SNAPSHOT_TOTAL_BYTES`. */
export const MIN_SNAPSHOT_COUNT = 2;

/** A larger difference between two consecutive dates of use is a clock jump. */
export const MAX_CLOCK_STEP_DAYS = 7;

export const MAX_AUTOMATIC_BACKUP_COUNT = 7;
export const BACKUP_NOTICE_MIN_CARD_COUNT = 20;
export const BACKUP_NOTICE_DAYS = 30;

/** The instant of the last JSON backup, shared or automatic. */
export const LAST_BACKUP_FLAG = 'lastBackupAt';
export const AUTOMATIC_BACKUP_FLAG = 'automaticBackup';
export const DECK_SUMMARY_FLAG = 'deckSummary';

export const DATABASE_NAME = 'handful.db';
