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
	reminderOffsets?: number[];
	tags?: string[];
	people?: string[];
	priority?: Priority;
	estimateMin?: number;
}

export type QuickAddTokenKind =
	'date' | 'time' | 'deadline' | 'rule' | 'reminder' | 'person' | 'tag' | 'priority' | 'estimate';

/** One recognised field, shown as a chip. */
export interface QuickAddToken {
	kind: QuickAddTokenKind;
	/** The source text of the field. Passing it in `ignoredPhrases` returns it to the title. */
	phrases: string[];
	/** Set on a field that follows from others, such as the first date of a rule. It lasts while one of them does. */
	impliedBy?: QuickAddTokenKind[];
	/** The name of a tag or person. */
	name?: string;
	/** For a Chinese name that no space ends: the name with its boundary one character earlier or later. */
	alternativeNames?: string[];
	/** For an hour that could be before or after noon: the other reading, which `swappedPhrases` selects. */
	alternativeTime?: LocalTime;
}

export interface QuickAddResult extends QuickAddFields {
	tokens: QuickAddToken[];
	/** One card for each listed day or time, when one card cannot hold them. The result itself then has no schedule. */
	offeredCards?: QuickAddResult[];
}

export interface KnownLabels {
	tags: readonly string[];
	people: readonly string[];
}

/** What the user has corrected by tapping chips. */
export interface QuickAddCorrections {
	/** Phrases to leave in the title. */
	ignoredPhrases: string[];
	/** Phrases whose hour is in the other half of the day than the parser assumes. */
	swappedPhrases: string[];
	/** Chinese names whose boundary the user chose. They take precedence over `knownLabels`. */
	chosenNames: string[];
}

export interface QuickAddOptions extends Partial<QuickAddCorrections> {
	/** When true, 5/3 is 5 March. Defaults to false. */
	isDayFirst?: boolean;
	/** Before this time, "today" is the previous date. Defaults to 00:00. */
	dayStartTime?: LocalTime;
	knownLabels?: KnownLabels;
	/** A part of the text that is never parsed: the title of a shared page. */
	literalText?: string;
	/** The planned date and time where the text states none. Their tokens have no phrases. */
	defaultDate?: LocalDate;
	defaultTime?: LocalTime;
}

/** What the user has entered in the quick add sheet and not yet added. */
export interface QuickAddDraft extends QuickAddCorrections {
	text: string;
	source: CardSource;
	/** The title of the shared page in `text`, or an empty string. */
	pageTitle: string;
	/** Known people whom the text names without `@`, and whom the user confirmed. */
	confirmedPeople: string[];
	isCardPerLine: boolean;
	/** True when the user chose one card in place of `offeredCards`. */
	isOfferDeclined: boolean;
	ignoresClosingTime: boolean;
}
