import type { Instant } from './dates';

// iOS stores widget content in a property list, so no field may be null or undefined.

interface WidgetFrame {
	/** The link that a tap opens. */
	url: string;
	/** The date that the content describes. */
	dateLabel: string;
	backgroundColor: string;
	textColor: string;
	mutedColor: string;
	accentColor: string;
}

export interface WidgetCardContent extends WidgetFrame {
	kind: 'card';
	title: string;
	countLabel: string;
	priority: number;
	/** Empty for a card without an estimate. */
	estimateLabel: string;
	accentTextColor: string;
}

/** Two lines of display text, shown when there is no current card. */
export interface WidgetMessageContent extends WidgetFrame {
	kind: 'message';
	firstLine: string;
	secondLine: string;
}

export type WidgetContent = WidgetCardContent | WidgetMessageContent;

export interface WidgetEntry {
	startsAt: Instant;
	content: WidgetContent;
}

/** The current entry, then the later ones in order. */
export type WidgetTimeline = [WidgetEntry, ...WidgetEntry[]];
