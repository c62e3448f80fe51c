import { DEFAULT_SETTINGS } from '@/config/defaults';
import { buildRule } from '@/lib/recurrence/fillPatternDefaults';
import type { Backup } from '@/types/backup';
import type { Card, Step } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { FocusSession } from '@/types/focus';
import type { LocationReminder } from '@/types/location';
import type { RowSet } from '@/types/tables';

import { buildRowSet, buildTestCard } from './builders';

export const EARLIER_INSTANT = '2027-01-04T14:00:00.000Z';
export const LATER_INSTANT = '2027-01-11T14:00:00.000Z';

export function buildDoneCard(id: string, doneDate: LocalDate, fields: Partial<Card> = {}): Card {
	return buildTestCard(id, { status: 'done', doneDate, doneAt: `${doneDate}T14:00:00.000Z`, ...fields });
}

export function buildStep(id: string, cardId: string, fields: Partial<Step> = {}): Step {
	return { id, cardId, text: id, order: 0, done: false, ...fields };
}

export function buildSession(id: string, fields: Partial<FocusSession> = {}): FocusSession {
	return {
		id,
		cardId: null,
		startedAt: EARLIER_INSTANT,
		localDate: '2027-01-04',
		endedAt: '2027-01-04T14:25:00.000Z',
		plannedMin: 25,
		minutes: 25,
		completed: true,
		pausedAt: null,
		pausedMs: 0,
		calendarEventId: null,
		...fields,
	};
}

export function buildLocation(id: string, cardId: string): LocationReminder {
	return { id, cardId, label: id, lat: 31.2304, lng: 121.4737, radiusM: 200, onEnter: true };
}

export function buildBackup(fields: Partial<Backup> = {}): Backup {
	return { ...buildRowSet({}), settings: DEFAULT_SETTINGS, exportedAt: LATER_INSTANT, ...fields };
}

/** Returns rows in every table. */
export function buildLinkedRows(): RowSet {
	return {
		cards: [
			buildTestCard('review', {
				title: '评审稿, "v2"',
				notes: 'First line\nSecond line',
				dueAt: '2027-01-15T17:00',
				tags: ['设计'],
				people: ['Lin'],
				locationId: 'office',
			}),
			buildTestCard('rent', { title: 'Pay the rent', ruleId: 'monthly', plannedDate: '2027-02-01' }),
			buildDoneCard('invoice', '2027-01-04', { title: 'Send the invoice' }),
		],
		steps: [buildStep('read', 'review', { done: true }), buildStep('reply', 'review', { order: 1 })],
		rules: [buildRule('monthly', { freq: 'monthly', startDate: '2027-02-01' }, EARLIER_INSTANT)],
		exceptions: [
			{ ruleId: 'monthly', occurrenceDate: '2027-03-01', kind: 'deleted', movedTo: null, recordedDate: '2027-01-04' },
		],
		hands: [{ date: '2027-01-04', cardIds: ['invoice'], dealtAt: EARLIER_INSTANT }],
		focusSessions: [buildSession('session', { cardId: 'invoice' })],
		locationReminders: [buildLocation('office', 'review')],
	};
}
