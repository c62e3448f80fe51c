import type { Instant, LocalDate } from './dates';

/** A focus timer run. It is running, or paused, while `endedAt` is null. */
export interface FocusSession {
	id: string;
	/** Null after the card is purged. */
	cardId: string | null;
	startedAt: Instant;
	/** The local date at `startedAt`. Review counts the whole session on this date. */
	localDate: LocalDate;
	endedAt: Instant | null;
	plannedMin: number;
	/** The logged minutes; 0 until the session ends. */
	minutes: number;
	completed: boolean;
	pausedAt: Instant | null;
	/** The total duration of the pauses that have ended. */
	pausedMs: number;
	calendarEventId: string | null;
}
