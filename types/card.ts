import type { Instant, LocalDate, LocalDateTime, LocalTime } from './dates';

export const CARD_SOURCES = ['typed', 'voice', 'share', 'shortcut', 'import'] as const;
export type CardSource = (typeof CARD_SOURCES)[number];

export const CARD_STATUSES = ['open', 'done', 'burned'] as const;
export type CardStatus = (typeof CARD_STATUSES)[number];

export const PRIORITIES = [0, 1, 2, 3] as const;
export type Priority = (typeof PRIORITIES)[number];

/** The fields of a card that the user edits. */
export interface CardFields {
	title: string;
	notes: string;
	/** The deadline. Its time is `ALL_DAY_DUE_TIME` when `isDueAllDay` is true. */
	dueAt: LocalDateTime | null;
	isDueAllDay: boolean;
	plannedDate: LocalDate | null;
	/** Null whenever `plannedDate` is null. */
	plannedTime: LocalTime | null;
	priority: Priority;
	estimateMin: number | null;
	/** Without the leading `#`. */
	tags: string[];
	/** Without the leading `@`. */
	people: string[];
}

/**
 * A task. With `ruleId` and no `occurrenceDate` it is the template of a recurrence rule, and its
 * `plannedDate` is the date from which the deadline offset is measured. With both it is an occurrence.
 */
export interface Card extends CardFields {
	id: string;
	source: CardSource;
	status: CardStatus;
	createdAt: Instant;
	updatedAt: Instant;
	/** The time of the last user action on the card. Dealing does not change it. */
	lastTouchedAt: Instant;
	lastDealtDate: LocalDate | null;
	/** Kept while a done card is burned, so that restoring returns it to `done`. */
	doneAt: Instant | null;
	/** The local date at `doneAt`, in the time zone of the completion. */
	doneDate: LocalDate | null;
	burnedAt: Instant | null;
	snoozeUntil: LocalDate | null;
	rescheduleCount: number;
	ruleId: string | null;
	occurrenceDate: LocalDate | null;
	/** True for an occurrence that the user has edited. The next occurrence does not supersede it. */
	isCustomized: boolean;
	locationId: string | null;
	delegatedTo: string | null;
}

export interface Step {
	id: string;
	cardId: string;
	text: string;
	order: number;
	done: boolean;
}

/** The cards dealt on one date. The first open card is the top card; done cards stay in the list. */
export interface Hand {
	date: LocalDate;
	cardIds: string[];
	dealtAt: Instant;
}
