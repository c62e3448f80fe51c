import type { Priority } from '@/types/card';
import type { LocalDate, Moment } from '@/types/dates';
import type { QuickAddFields, QuickAddOptions, QuickAddRule, QuickAddToken } from '@/types/quickAdd';
import type { Frequency } from '@/types/recurrence';

export type DayPeriod = 'earlyMorning' | 'morning' | 'noon' | 'afternoon' | 'evening' | 'night';

export interface ClockTime {
	/** 0 to 24. */
	hour: number;
	minute: number;
	/** False when `hour` could be before or after noon. */
	isExact: boolean;
	/** Set when the user moved an inexact hour to the other half of the day. */
	isSwapped?: boolean;
}

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';
export type DurationUnit = CalendarUnit | 'minute';

/** An amount of each unit. With `weekdays`, `day` counts only those days, as in "4 business days". */
export type Duration = Partial<Record<DurationUnit, number>> & { weekdays?: number[] };

export interface Repetition {
	/** Absent for a bare "every", which takes its frequency from the selector that follows. */
	freq?: Frequency;
	interval: number;
	isCompletionBased?: boolean;
}

/** The parts of a schedule. Adjacent phrases that state different parts form one run. */
export interface ScheduleParts {
	date?: LocalDate;
	/** The last day of a date range. */
	endDate?: LocalDate;
	/** Set on a day that comes round again, such as "Friday". Returns the first one on or after `startDate`. */
	findDate?: (startDate: LocalDate) => LocalDate | undefined;
	/** The days that the phrase selects when it repeats: "Friday" selects weekday 5 of each week. */
	selector?: QuickAddRule;
	/** The week, month or year in which an adjacent day lies: "next week" + "on Tuesday". */
	scope?: { unit: Exclude<CalendarUnit, 'day'>; startDate: LocalDate };
	/** The distance from the adjacent day or time: "a week before". */
	offset?: { duration: Duration; direction: 1 | -1 };
	clock?: ClockTime;
	/** The end of a time range. */
	endClock?: ClockTime;
	period?: DayPeriod;
	/** A number without a unit. It is an hour, unless the phrase that it is linked to is a day of the month. */
	bareNumber?: number;
	repetition?: Repetition;
	/** Set by wording that is a deadline in itself, such as "within 3 days". */
	isDeadline?: true;
}

/**
 * The position in which an ambiguous phrase counts when it has neither an adjacent phrase nor a marker:
 * `clauseEnd` at the end of a clause or before its main verb, `clauseStart` at its start and before that verb, `edge` at
 * either end, `none` nowhere.
 */
export type StandalonePosition = 'anywhere' | 'edge' | 'clauseStart' | 'clauseEnd' | 'none';

export type PhraseValue = { position?: StandalonePosition } & (
	| { kind: 'literal' }
	| { kind: 'tag' | 'person'; name: string; alternativeNames?: string[] }
	| { kind: 'priority'; priority: Priority }
	| { kind: 'estimate'; minutes: number }
	| { kind: 'reminder'; offsets: number[] }
	| { kind: 'ruleCount'; count: number }
	| { kind: 'ruleDuration'; duration: Duration }
	| ({ kind: 'schedule' } & ScheduleParts)
);

export interface Span {
	start: number;
	/** Exclusive. */
	end: number;
}

export type Phrase = PhraseValue & Span & { text: string };
export type SchedulePhrase = Extract<Phrase, { kind: 'schedule' }>;

/** Adjacent phrases that state one schedule together, such as "every" + "Friday" + "at 9". */
export interface PhraseRun extends Span {
	parts: ScheduleParts;
	phrases: SchedulePhrase[];
	/** The items of a list that one card cannot hold. `parts` is the first of them. */
	variants?: ScheduleParts[];
}

/** The field that a run sets. The last three belong to a recurrence rule. */
export type ScheduleRole = 'plan' | 'deadline' | 'ruleStart' | 'ruleEnd' | 'ruleException';

/** A run with its role, and with its marker words in its span. */
export interface ScheduleGroup extends PhraseRun {
	role: ScheduleRole;
	hasMarker: boolean;
}

/** A span that leaves the title. `isInWord` marks the `@` of a name that stays, which leaves no gap. */
export type TitleCut = Span & { isInWord?: boolean };

/** A token with the card fields that it sets and the spans that it takes from the title. */
export interface ResolvedToken extends QuickAddToken {
	fields: Omit<QuickAddFields, 'title'>;
	spans: TitleCut[];
}

export interface ParseContext extends QuickAddOptions {
	now: Moment;
	/** The planning date, from which relative dates count. */
	today: LocalDate;
	/** The half of the day that the words of the sentence suggest for an hour without a marker. */
	periodHint?: 'morning' | 'evening';
}

/** Finds the phrases of one form in `text`, where the phrases of earlier matchers are masked. */
export type Matcher = (text: string, context: ParseContext) => (PhraseValue & Span)[];

/** The patterns of one language that withdraw a schedule. They match text in which its phrases are masked. */
export interface UnreadWordRules {
	/** The other patterns see a match of these two both as typed and masked as unread. */
	dayWord: string;
	timeWord: string;
	/** Ends where a phrase that was read starts. */
	beforePhrase: string;
	/** Starts where a phrase that was read ends. */
	afterPhrase: string;
	anywhere: string;
	/** Applies to a schedule that repeats. */
	withRule: string;
	/** Applies to a schedule that states only a time. */
	withoutDay: string;
	withTime?: string;
	/** Applies unless one run states both a day and a clock time, as an unknown word may be the missing part. */
	withIncompleteSchedule?: string;
}
