import type { CardSource, Priority } from './card';
import type { LocalDate, LocalTime } from './dates';
import type { RecurrencePattern } from './recurrence';

/** A recurrence pattern whose `startDate` is the `plannedDate` of the result. */
export type QuickAddRule = Omit<RecurrencePattern, 'startDate'>;

/** The card fields that a text states. A field that it does not state is absent. */
export interface QuickAddFields {
	/** Empty when every word of the text was recognised. */
	title: string;
	notes?: string;
	plannedDate?: LocalDate;
	plannedTime?: LocalTime;
	dueDate?: LocalDate;
	dueTime?: LocalTime;
	rule?: QuickAddRule;
	tags?: string[];
	people?: string[];
	priority?: Priority;
	estimateMin?: number;
}

export type QuickAddTokenKind = 'date' | 'time' | 'deadline' | 'rule' | 'person' | 'tag' | 'priority' | 'estimate';

/** One recognised field, shown as a chip. */
export interface QuickAddToken {
	kind: QuickAddTokenKind;
	/** The name of a tag or person. */
	name?: string;
	/** The source text of the field. Passing it in `ignoredPhrases` returns it to the title. */
	phrases: string[];
}

export interface QuickAddResult extends QuickAddFields {
	tokens: QuickAddToken[];
}

export interface QuickAddOptions {
	/** Phrases to leave in the title. */
	ignoredPhrases?: readonly string[];
	/** When true, 5/3 is 5 March. Defaults to false. */
	isDayFirst?: boolean;
	/** The planned date and time where the text states none. Their tokens have no phrases. */
	defaultDate?: LocalDate;
	defaultTime?: LocalTime;
}

/** What the user has entered in the quick add sheet and not yet added. */
export interface QuickAddDraft {
	text: string;
	source: CardSource;
	ignoredPhrases: string[];
	/** Known people whom the text names without `@`, and whom the user confirmed. */
	confirmedPeople: string[];
	isCardPerLine: boolean;
}
