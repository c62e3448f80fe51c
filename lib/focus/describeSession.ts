import { FOCUS_URL } from '@/config/focus';
import { toLocalTime } from '@/lib/dates/localTime';
import type { Formatter } from '@/lib/format/createFormatter';
import { i18n } from '@/locales/i18n';
import { DAY_PALETTE } from '@/styles/palettes';
import type { CountdownContent, FocusAlertRequest, FocusCalendarEvent } from '@/types/adapters/focus';
import type { FocusSession } from '@/types/focus';

import { formatCountdown, getDurationMs, getPlannedEndMs, getRemainingMs } from './sessionTime';

/** Returns "Ends at 10:25". */
export function describeEndTime(endsAtMs: number, formatter: Formatter): string {
	return i18n.t('focus.endsAt', { time: formatter.formatTime(toLocalTime(new Date(endsAtMs))) });
}

export function buildCountdownContent(session: FocusSession, title: string, formatter: Formatter): CountdownContent {
	const content = {
		url: FOCUS_URL,
		title,
		finishedLabel: i18n.t('focus.finished'),
		durationMs: getDurationMs(session),
		backgroundColor: DAY_PALETTE.surfaceLow,
		textColor: DAY_PALETTE.text,
		accentColor: DAY_PALETTE.actionFocus,
	};
	if (session.pausedAt === null) {
		const endsAtMs = getPlannedEndMs(session);
		const statusText = describeEndTime(endsAtMs, formatter);
		return { ...content, label: i18n.t('focus.title'), statusText, timer: { isPaused: false, endsAtMs } };
	}
	const remainingMs = getRemainingMs(session, Date.parse(session.pausedAt));
	const remainingText = formatCountdown(remainingMs);
	return {
		...content,
		label: i18n.t('focus.paused'),
		statusText: i18n.t('focus.pausedWithTime', { time: remainingText }),
		timer: { isPaused: true, remainingMs, remainingText },
	};
}

export function buildAlertRequest(session: FocusSession, cardTitle: string): FocusAlertRequest {
	return {
		fireAt: new Date(getPlannedEndMs(session)).toISOString(),
		title: i18n.t('focus.alertTitle', { count: session.plannedMin }),
		body: cardTitle,
	};
}

/** The event is as long as the time in focus, without pauses. Null for a session that is active or under a minute. */
export function buildCalendarEvent(session: FocusSession, cardTitle: string | undefined): FocusCalendarEvent | null {
	if (session.endedAt === null || session.minutes === 0) return null;
	return {
		title: cardTitle ?? i18n.t('focus.title'),
		notes: i18n.t('focus.calendar.eventNotes', { count: session.minutes }),
		startsAt: session.startedAt,
		endsAt: new Date(Date.parse(session.endedAt) - session.pausedMs).toISOString(),
	};
}
