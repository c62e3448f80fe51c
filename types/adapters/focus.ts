import type { Instant } from '../dates';
import type { WidgetTimeline } from '../widget';

export interface CountdownContent {
	/** The link that a tap opens. */
	url: string;
	title: string;
	/** The name of the feature or, while paused, of the state. */
	label: string;
	/** The end time or, while paused, the time left. */
	statusText: string;
	/** Replaces `label` when the countdown ends while the app is suspended. */
	finishedLabel: string;
	durationMs: number;
	timer: { isPaused: false; endsAtMs: number } | { isPaused: true; remainingMs: number; remainingText: string };
	backgroundColor: string;
	textColor: string;
	accentColor: string;
}

/** The countdown on the lock screen. There is at most one. */
export interface FocusCountdown {
	show(content: CountdownContent): Promise<void>;
	hide(): Promise<void>;
}

export interface FocusAlertRequest {
	fireAt: Instant;
	title: string;
	body: string;
}

/** The notification at the end of a session. There is at most one, and closing time does not move it. */
export interface FocusAlert {
	schedule(request: FocusAlertRequest): Promise<void>;
	cancel(): Promise<void>;
}

export interface FocusCalendarEvent {
	title: string;
	notes: string;
	startsAt: Instant;
	endsAt: Instant;
}

/** The app's own calendar. Both methods reject without the calendar permission. */
export interface FocusCalendar {
	/** Resolves to the name of the synchronized account that holds or would hold the calendar; null if it is local. */
	getSyncedAccountName(): Promise<string | null>;
	/** Creates the calendar if it is missing, and resolves to the id of the new event. */
	createEvent(event: FocusCalendarEvent): Promise<string>;
}

export interface HomeWidget {
	update(timeline: WidgetTimeline): void;
}

export interface FocusAdapters {
	focusCountdown: FocusCountdown;
	focusAlert: FocusAlert;
	focusCalendar: FocusCalendar;
	homeWidget: HomeWidget;
}
