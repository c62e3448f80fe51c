import type { Card } from '@/types/card';

/** Returns an open card in which every field that `fields` omits has its default. */
export function buildCard(fields: Pick<Card, 'id' | 'title' | 'createdAt'> & Partial<Card>): Card {
	return {
		notes: '',
		dueAt: null,
		isDueAllDay: false,
		plannedDate: null,
		plannedTime: null,
		priority: 0,
		estimateMin: null,
		tags: [],
		people: [],
		reminderOffsets: null,
		repeatsReminder: false,
		ignoresClosingTime: false,
		source: 'typed',
		status: 'open',
		updatedAt: fields.createdAt,
		lastTouchedAt: fields.createdAt,
		lastDealtDate: null,
		pinnedDate: null,
		extraReminderAt: null,
		doneAt: null,
		doneDate: null,
		doneUtcOffsetMin: null,
		burnedAt: null,
		snoozeUntil: null,
		rescheduleCount: 0,
		ruleId: null,
		occurrenceDate: null,
		customizedFields: [],
		locationId: null,
		delegatedTo: null,
		...fields,
	};
}
