import type { SqlExecutor } from '@/types/adapters/database';

import { rebuildSearchColumns } from './search';
import { upgradeSeriesRows } from './upgradeSeriesRows';

/**
 * The schema, as an ordered list of scripts. `PRAGMA user_version` is the number of scripts applied.
 * A released script never changes; append another. Column names equal the field names in `types/`.
 */
export const MIGRATIONS: readonly string[] = [
	`
	CREATE TABLE rules (
		id TEXT PRIMARY KEY NOT NULL,
		freq TEXT NOT NULL,
		startDate TEXT NOT NULL,
		interval INTEGER NOT NULL CHECK (interval >= 1),
		byWeekday TEXT NOT NULL,
		byMonthDay INTEGER,
		bySetPos INTEGER,
		byMonth INTEGER,
		lunarMonth INTEGER,
		lunarDay INTEGER,
		lunarLeap INTEGER NOT NULL,
		count INTEGER,
		until TEXT,
		isCompletionBased INTEGER NOT NULL,
		updatedAt TEXT NOT NULL
	);

	CREATE TABLE exceptions (
		ruleId TEXT NOT NULL REFERENCES rules (id) ON DELETE CASCADE,
		occurrenceDate TEXT NOT NULL,
		kind TEXT NOT NULL CHECK (kind IN ('deleted', 'moved')),
		movedTo TEXT,
		recordedDate TEXT NOT NULL,
		PRIMARY KEY (ruleId, occurrenceDate)
	);

	CREATE TABLE cards (
		id TEXT PRIMARY KEY NOT NULL,
		status TEXT NOT NULL CHECK (status IN ('open', 'done', 'burned')),
		title TEXT NOT NULL,
		source TEXT NOT NULL,
		dueAt TEXT,
		isDueAllDay INTEGER NOT NULL,
		plannedDate TEXT,
		plannedTime TEXT,
		priority INTEGER NOT NULL CHECK (priority BETWEEN 0 AND 3),
		estimateMin INTEGER,
		tags TEXT NOT NULL,
		people TEXT NOT NULL,
		createdAt TEXT NOT NULL,
		updatedAt TEXT NOT NULL,
		lastTouchedAt TEXT NOT NULL,
		lastDealtDate TEXT,
		doneAt TEXT,
		doneDate TEXT,
		burnedAt TEXT,
		snoozeUntil TEXT,
		rescheduleCount INTEGER NOT NULL,
		ruleId TEXT REFERENCES rules (id),
		occurrenceDate TEXT,
		isCustomized INTEGER NOT NULL,
		locationId TEXT,
		delegatedTo TEXT,
		searchText TEXT NOT NULL,
		notes TEXT NOT NULL
	);
	CREATE INDEX cardsByStatus ON cards (status, doneDate, doneAt);
	CREATE INDEX cardsByRule ON cards (ruleId, occurrenceDate) WHERE ruleId IS NOT NULL;
	CREATE INDEX cardsByOccurrenceDate ON cards (occurrenceDate) WHERE occurrenceDate IS NOT NULL;
	CREATE INDEX cardsByPlannedDate ON cards (plannedDate) WHERE plannedDate IS NOT NULL;

	CREATE TABLE steps (
		id TEXT PRIMARY KEY NOT NULL,
		cardId TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
		text TEXT NOT NULL,
		"order" INTEGER NOT NULL,
		done INTEGER NOT NULL
	);
	CREATE INDEX stepsByCard ON steps (cardId, "order");

	CREATE TABLE hands (
		date TEXT PRIMARY KEY NOT NULL,
		dealtAt TEXT NOT NULL
	);

	CREATE TABLE handCards (
		date TEXT NOT NULL REFERENCES hands (date) ON DELETE CASCADE,
		position INTEGER NOT NULL,
		cardId TEXT NOT NULL REFERENCES cards (id) ON DELETE CASCADE,
		PRIMARY KEY (date, position)
	);
	CREATE INDEX handCardsByCard ON handCards (cardId);

	CREATE TABLE focusSessions (
		id TEXT PRIMARY KEY NOT NULL,
		cardId TEXT REFERENCES cards (id) ON DELETE SET NULL,
		startedAt TEXT NOT NULL,
		localDate TEXT NOT NULL,
		endedAt TEXT,
		plannedMin INTEGER NOT NULL,
		minutes INTEGER NOT NULL,
		completed INTEGER NOT NULL,
		pausedAt TEXT,
		pausedMs INTEGER NOT NULL,
		calendarEventId TEXT
	);
	CREATE INDEX focusSessionsByCard ON focusSessions (cardId);
	CREATE INDEX focusSessionsByDate ON focusSessions (localDate, minutes);
	CREATE INDEX runningFocusSessions ON focusSessions (startedAt) WHERE endedAt IS NULL;

	CREATE TABLE locationReminders (
		id TEXT PRIMARY KEY NOT NULL,
		cardId TEXT NOT NULL UNIQUE REFERENCES cards (id) ON DELETE CASCADE,
		label TEXT NOT NULL,
		lat REAL NOT NULL,
		lng REAL NOT NULL,
		radiusM INTEGER NOT NULL,
		onEnter INTEGER NOT NULL
	);

	CREATE TABLE settings (
		name TEXT PRIMARY KEY NOT NULL,
		value TEXT NOT NULL
	);
	`,
	`
	DROP INDEX cardsByPlannedDate;
	CREATE INDEX doneCardsByCalendarDate ON cards (coalesce(plannedDate, substr(dueAt, 1, 10))) WHERE status = 'done';
	CREATE INDEX doneCardsWithSearchText ON cards (doneDate, doneAt, searchText) WHERE status = 'done';
	`,
	`
	ALTER TABLE rules ADD COLUMN effectiveDate TEXT;
	ALTER TABLE rules ADD COLUMN pausedUntil TEXT;
	ALTER TABLE rules ADD COLUMN leadDays INTEGER NOT NULL DEFAULT 0;
	ALTER TABLE rules ADD COLUMN usesHolidayCalendar INTEGER NOT NULL DEFAULT 0;
	ALTER TABLE rules ADD COLUMN holidays TEXT NOT NULL DEFAULT '{}';

	ALTER TABLE cards ADD COLUMN customizedFields TEXT NOT NULL DEFAULT '[]';
	ALTER TABLE cards ADD COLUMN reminderOffsets TEXT NOT NULL DEFAULT 'null';
	ALTER TABLE cards ADD COLUMN repeatsReminder INTEGER NOT NULL DEFAULT 0;
	ALTER TABLE cards ADD COLUMN ignoresClosingTime INTEGER NOT NULL DEFAULT 0;
	ALTER TABLE cards ADD COLUMN extraReminderAt TEXT;
	ALTER TABLE cards ADD COLUMN pinnedDate TEXT;
	ALTER TABLE cards ADD COLUMN doneUtcOffsetMin INTEGER;
	UPDATE cards SET customizedFields = '["plannedDate"]' WHERE isCustomized;
	DROP INDEX doneCardsWithSearchText;
	ALTER TABLE cards DROP COLUMN isCustomized;

	ALTER TABLE cards ADD COLUMN searchMask0 INTEGER NOT NULL DEFAULT 0;
	ALTER TABLE cards ADD COLUMN searchMask1 INTEGER NOT NULL DEFAULT 0;
	ALTER TABLE cards ADD COLUMN searchMask2 INTEGER NOT NULL DEFAULT 0;
	ALTER TABLE cards ADD COLUMN searchMask3 INTEGER NOT NULL DEFAULT 0;
	-- The long texts move to the end of the row, so that an overflow page holds nothing else.
	ALTER TABLE cards DROP COLUMN searchText;
	ALTER TABLE cards ADD COLUMN searchText TEXT NOT NULL DEFAULT '';
	ALTER TABLE cards RENAME COLUMN notes TO earlierNotes;
	ALTER TABLE cards ADD COLUMN notes TEXT NOT NULL DEFAULT '';
	UPDATE cards SET notes = earlierNotes, earlierNotes = '' WHERE earlierNotes != '';
	ALTER TABLE cards DROP COLUMN earlierNotes;
	CREATE INDEX doneCardsWithSearchMasks
		ON cards (doneDate, doneAt, searchMask0, searchMask1, searchMask2, searchMask3) WHERE status = 'done';
	`,
];

/** Conversions that SQL cannot express. Each runs on data from before its `version`, after all of the scripts. */
export const ROW_UPGRADES: readonly { version: number; upgradeRows: (sql: SqlExecutor) => Promise<void> }[] = [
	{ version: 3, upgradeRows: upgradeSeriesRows },
	{ version: 3, upgradeRows: rebuildSearchColumns },
];
