import type { Instant, LocalDate } from './dates';
import type { Settings } from './settings';
import type { RowSet } from './tables';

/** Every row of the database. */
export interface DatabaseContents extends RowSet {
	settings: Settings;
}

export interface Backup extends DatabaseContents {
	exportedAt: Instant;
}

export const EXPORT_FORMATS = ['json', 'markdown', 'csv', 'ical'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const SNAPSHOT_REASONS = ['daily', 'import', 'restore', 'migration', 'clock', 'salvage'] as const;
export type SnapshotReason = (typeof SNAPSHOT_REASONS)[number];

/** A stored copy of the database file. The user knows it as a snapshot. */
export interface DatabaseSnapshot {
	fileName: string;
	/** Orders snapshots whatever the clock said. It is 0 for those of release 1.0.0, whose names lack it. */
	sequenceNumber: number;
	createdAt: Instant;
	/** The local date at `createdAt`. */
	localDate: LocalDate;
	reason: SnapshotReason;
	cardCount: number;
}
