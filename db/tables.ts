import { buildSearchIndexEntry } from '@/lib/search/searchIndex';
import type { Card, Hand, Step } from '@/types/card';
import type { FocusSession } from '@/types/focus';
import type { LocationReminder } from '@/types/location';
import type { RecurrenceException, RecurrenceRule } from '@/types/recurrence';

import { SqlTable } from './SqlTable';

export const SEARCH_MASK_COLUMNS = ['searchMask0', 'searchMask1', 'searchMask2', 'searchMask3'];

export const cardsTable = new SqlTable<Card>({
	name: 'cards',
	primaryKey: ['id'],
	columns: {
		id: 'scalar',
		status: 'scalar',
		title: 'scalar',
		notes: 'scalar',
		source: 'scalar',
		dueAt: 'scalar',
		isDueAllDay: 'boolean',
		plannedDate: 'scalar',
		plannedTime: 'scalar',
		priority: 'scalar',
		estimateMin: 'scalar',
		tags: 'json',
		people: 'json',
		createdAt: 'scalar',
		updatedAt: 'scalar',
		lastTouchedAt: 'scalar',
		lastDealtDate: 'scalar',
		doneAt: 'scalar',
		doneDate: 'scalar',
		burnedAt: 'scalar',
		snoozeUntil: 'scalar',
		rescheduleCount: 'scalar',
		ruleId: 'scalar',
		occurrenceDate: 'scalar',
		customizedFields: 'json',
		reminderOffsets: 'json',
		repeatsReminder: 'boolean',
		ignoresClosingTime: 'boolean',
		extraReminderAt: 'scalar',
		pinnedDate: 'scalar',
		doneUtcOffsetMin: 'scalar',
		locationId: 'scalar',
		delegatedTo: 'scalar',
	},
	derivedColumns: {
		names: ['searchText', ...SEARCH_MASK_COLUMNS],
		getValues: card => {
			const { searchText, masks } = buildSearchIndexEntry(card);
			return [searchText, ...masks];
		},
	},
});

export const stepsTable = new SqlTable<Step>({
	name: 'steps',
	primaryKey: ['id'],
	columns: { id: 'scalar', cardId: 'scalar', text: 'scalar', order: 'scalar', done: 'boolean' },
});

export const rulesTable = new SqlTable<RecurrenceRule>({
	name: 'rules',
	primaryKey: ['id'],
	columns: {
		id: 'scalar',
		freq: 'scalar',
		startDate: 'scalar',
		interval: 'scalar',
		byWeekday: 'json',
		byMonthDay: 'scalar',
		bySetPos: 'scalar',
		byMonth: 'scalar',
		lunarMonth: 'scalar',
		lunarDay: 'scalar',
		lunarLeap: 'boolean',
		count: 'scalar',
		until: 'scalar',
		isCompletionBased: 'boolean',
		effectiveDate: 'scalar',
		pausedUntil: 'scalar',
		leadDays: 'scalar',
		usesHolidayCalendar: 'boolean',
		holidays: 'json',
		updatedAt: 'scalar',
	},
});

export const exceptionsTable = new SqlTable<RecurrenceException>({
	name: 'exceptions',
	primaryKey: ['ruleId', 'occurrenceDate'],
	columns: { ruleId: 'scalar', occurrenceDate: 'scalar', kind: 'scalar', movedTo: 'scalar', recordedDate: 'scalar' },
});

export const handsTable = new SqlTable<Omit<Hand, 'cardIds'>>({
	name: 'hands',
	primaryKey: ['date'],
	columns: { date: 'scalar', dealtAt: 'scalar' },
});

export const handCardsTable = new SqlTable<{ date: string; position: number; cardId: string }>({
	name: 'handCards',
	primaryKey: ['date', 'position'],
	columns: { date: 'scalar', position: 'scalar', cardId: 'scalar' },
});

export const focusSessionsTable = new SqlTable<FocusSession>({
	name: 'focusSessions',
	primaryKey: ['id'],
	columns: {
		id: 'scalar',
		cardId: 'scalar',
		startedAt: 'scalar',
		localDate: 'scalar',
		endedAt: 'scalar',
		plannedMin: 'scalar',
		minutes: 'scalar',
		completed: 'boolean',
		pausedAt: 'scalar',
		pausedMs: 'scalar',
		calendarEventId: 'scalar',
	},
});

export const locationRemindersTable = new SqlTable<LocationReminder>({
	name: 'locationReminders',
	primaryKey: ['id'],
	columns: {
		id: 'scalar',
		cardId: 'scalar',
		label: 'scalar',
		lat: 'scalar',
		lng: 'scalar',
		radiusM: 'scalar',
		onEnter: 'boolean',
	},
});

export const settingsTable = new SqlTable<{ name: string; value: unknown }>({
	name: 'settings',
	primaryKey: ['name'],
	columns: { name: 'scalar', value: 'json' },
});
