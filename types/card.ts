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
	/** The minutes before the deadline, or else the plan, at which to remind. Null means the default reminders. */
	reminderOffsets: number[] | null;
	/** Repeats the last reminder until the card is handled. */
	repeatsReminder: boolean;
	/** Exempts the card's reminders from the move out of the closed period. */
	ignoresClosingTime: boolean;
}

/** What an occurrence can hold apart from its series. `dueAt` includes `isDueAllDay`. */
export const CUSTOMIZABLE_FIELDS = [
	'title',
	'notes',
	'dueAt',
	'plannedDate',
	'plannedTime',
	'priority',
	'estimateMin',
	'tags',
	'people',
	'reminderOffsets',
	'repeatsReminder',
	'ignoresClosingTime',
	'steps',
] as const;
export type CustomizableField = (typeof CUSTOMIZABLE_FIELDS)[number];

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
	/** The date of the hand for which the user picked the card. */
	pinnedDate: LocalDate | null;
	/** One further reminder, requested from a notification. */
	extraReminderAt: Instant | null;
	/** Kept while a done card is burned, so that restoring returns it to `done`. */
	doneAt: Instant | null;
	/** The planning date at `doneAt`, in the time zone of the completion. */
	doneDate: LocalDate | null;
	/** The minutes by which that time zone was ahead of UTC. Null when unknown, as after an import. */
	doneUtcOffsetMin: number | null;
	burnedAt: Instant | null;
	snoozeUntil: LocalDate | null;
	rescheduleCount: number;
	ruleId: string | null;
	occurrenceDate: LocalDate | null;
	/** The fields that the user set on this occurrence. A series edit leaves them, and with any it does not lapse. */
	customizedFields: CustomizableField[];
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
