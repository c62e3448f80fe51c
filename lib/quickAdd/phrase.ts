import type { Priority } from '@/types/card';
import type { LocalDate, Moment } from '@/types/dates';
import type { QuickAddRule } from '@/types/quickAdd';
import type { Frequency } from '@/types/recurrence';

export type DayPeriod = 'earlyMorning' | 'morning' | 'noon' | 'afternoon' | 'evening' | 'night';

export interface ClockTime {
	/** 0 to 24. */
	hour: number;
	minute: number;
	/** False when `hour` could be before or after noon. */
	isExact: boolean;
}

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

export interface CalendarDuration {
	amount: number;
	unit: CalendarUnit;
}

export interface Repetition {
	/** Absent for a bare "every", which takes its frequency from the selector that follows. */
	freq?: Frequency;
	interval: number;
	isCompletionBased?: boolean;
}

/** The parts of a schedule. Adjacent phrases that state different parts form one group. */
export interface ScheduleParts {
	date?: LocalDate;
	/** The days that the phrase selects when it repeats: "Friday" selects weekday 5 of each week. */
	selector?: QuickAddRule;
	clock?: ClockTime;
	/** The end of a time range. */
	endClock?: ClockTime;
	period?: DayPeriod;
	repetition?: Repetition;
	/** Set by wording that is a deadline in itself, such as "within 3 days". */
	isDeadline?: true;
}

/**
 * The position in which an ambiguous phrase counts when it has neither an adjacent phrase nor a marker:
 * `clauseEnd` at the end of a clause or before its main verb, `edge` also at its start, `none` nowhere.
 */
export type StandalonePosition = 'anywhere' | 'edge' | 'clauseEnd' | 'none';

export type PhraseValue = { position?: StandalonePosition } & (
	| { kind: 'literal' }
	| { kind: 'tag' | 'person'; name: string }
	| { kind: 'priority'; priority: Priority }
	| { kind: 'estimate'; minutes: number }
	| { kind: 'ruleCount'; count: number }
	| { kind: 'ruleDuration'; duration: CalendarDuration }
	| ({ kind: 'schedule' } & ScheduleParts)
);

export interface Span {
	start: number;
	/** Exclusive. */
	end: number;
}

export type Phrase = PhraseValue & Span & { text: string };
export type SchedulePhrase = Extract<Phrase, { kind: 'schedule' }>;

export interface ParseContext {
	now: Moment;
	isDayFirst: boolean;
}

/** Finds the phrases of one form in `text`, where the phrases of earlier matchers are masked. */
export type Matcher = (text: string, context: ParseContext) => (PhraseValue & Span)[];
