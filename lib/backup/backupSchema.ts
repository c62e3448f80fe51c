import * as z from 'zod';

import {
	MAX_BUDGET_MIN,
	MAX_CLOSING_TIME,
	MAX_DEAL_SIZE,
	MAX_ESTIMATE_MIN,
	MAX_FOCUS_MIN,
	MAX_NOTES_LENGTH,
	MAX_RADIUS_M,
	MAX_TITLE_LENGTH,
	MIN_BUDGET_MIN,
	MIN_CLOSING_TIME,
	MIN_DEAL_SIZE,
	MIN_FOCUS_MIN,
	MIN_RADIUS_M,
} from '@/config/limits';
import { cleanText } from '@/lib/cards/normalizeCardFields';
import { isValidLocalTime } from '@/lib/dates/localTime';
import { findLunarDate } from '@/lib/lunar/lunarDate';
import { CARD_SOURCES, CARD_STATUSES, PRIORITIES, type Card, type Hand, type Step } from '@/types/card';
import type { FocusSession } from '@/types/focus';
import type { LocationReminder } from '@/types/location';
import { FREQUENCIES, type RecurrenceException, type RecurrenceRule } from '@/types/recurrence';
import { LANGUAGES, type Settings } from '@/types/settings';

// Each schema is annotated with its domain type, so a field added to a type fails to compile until it is backed up.

// SQLite cuts text off at a NUL character. Text loses the character; an id that has one is rejected.
const text = z.string().overwrite(cleanText);
const id = z.string().regex(/^[^\0]+$/);
const count = z.int().min(0);
const localDate = z.iso.date();
const localTime = z.iso.time({ precision: -1 });
const localDateTime = z.iso.datetime({ local: true, precision: -1 }).length('YYYY-MM-DDTHH:mm'.length);
// Instants are compared as strings, so another offset or precision is converted to the format of `toISOString`.
const canonicalInstant = z.iso.datetime({ precision: 3 });
const instant = canonicalInstant.or(
	z.iso
		.datetime({ offset: true })
		.transform(value => new Date(value).toISOString())
		.pipe(canonicalInstant),
);
const month = z.int().min(1).max(12);

function createPositionSchema(maximum: number) {
	return z.int().min(1).max(maximum).or(z.literal(-1));
}

export const cardSchema: z.ZodType<Card> = z
	.object({
		id,
		// `max` counts code points, and the editor counts UTF-16 code units.
		title: text.min(1).refine(title => title.length <= MAX_TITLE_LENGTH),
		notes: text.max(MAX_NOTES_LENGTH),
		dueAt: localDateTime.nullable(),
		isDueAllDay: z.boolean(),
		plannedDate: localDate.nullable(),
		plannedTime: localTime.nullable(),
		priority: z.literal(PRIORITIES),
		estimateMin: z.int().min(1).max(MAX_ESTIMATE_MIN).nullable(),
		tags: z.array(z.string()),
		people: z.array(z.string()),
		source: z.enum(CARD_SOURCES),
		status: z.enum(CARD_STATUSES),
		createdAt: instant,
		updatedAt: instant,
		lastTouchedAt: instant,
		lastDealtDate: localDate.nullable(),
		doneAt: instant.nullable(),
		doneDate: localDate.nullable(),
		burnedAt: instant.nullable(),
		snoozeUntil: localDate.nullable(),
		rescheduleCount: count,
		ruleId: id.nullable(),
		occurrenceDate: localDate.nullable(),
		isCustomized: z.boolean(),
		locationId: id.nullable(),
		delegatedTo: text.nullable(),
	})
	.refine(card => card.status !== 'done' || card.doneAt !== null, { path: ['doneAt'] })
	.refine(card => card.status !== 'done' || card.doneDate !== null, { path: ['doneDate'] })
	.refine(card => card.status !== 'burned' || card.burnedAt !== null, { path: ['burnedAt'] });

export const stepSchema: z.ZodType<Step> = z.object({
	id,
	cardId: id,
	text,
	order: count,
	done: z.boolean(),
});

export const ruleSchema: z.ZodType<RecurrenceRule> = z
	.object({
		id,
		freq: z.enum(FREQUENCIES),
		startDate: localDate,
		interval: z.int().min(1),
		byWeekday: z.array(z.int().min(1).max(7)),
		byMonthDay: createPositionSchema(31).nullable(),
		bySetPos: createPositionSchema(5).nullable(),
		byMonth: month.nullable(),
		lunarMonth: month.nullable(),
		lunarDay: z.int().min(1).max(30).nullable(),
		lunarLeap: z.boolean(),
		count: count.nullable(),
		until: localDate.nullable(),
		isCompletionBased: z.boolean(),
		updatedAt: instant,
	})
	.refine(rule => rule.freq !== 'lunarYearly' || findLunarDate(rule.startDate) !== null, { path: ['startDate'] });

export const exceptionSchema: z.ZodType<RecurrenceException> = z.object({
	ruleId: id,
	occurrenceDate: localDate,
	kind: z.enum(['deleted', 'moved']),
	movedTo: localDateTime.nullable(),
	recordedDate: localDate,
});

export const handSchema: z.ZodType<Hand> = z.object({
	date: localDate,
	cardIds: z.array(id),
	dealtAt: instant,
});

export const focusSessionSchema: z.ZodType<FocusSession> = z.object({
	id,
	cardId: id.nullable(),
	startedAt: instant,
	localDate,
	endedAt: instant.nullable(),
	plannedMin: count,
	minutes: count,
	completed: z.boolean(),
	pausedAt: instant.nullable(),
	pausedMs: count,
	calendarEventId: z.string().nullable(),
});

export const locationReminderSchema: z.ZodType<LocationReminder> = z.object({
	id,
	cardId: id,
	label: text,
	lat: z.number().min(-90).max(90),
	lng: z.number().min(-180).max(180),
	radiusM: z.number().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
	onEnter: z.boolean(),
});

const settingsSchema: z.ZodType<Settings> = z.object({
	dealSize: z.int().min(MIN_DEAL_SIZE).max(MAX_DEAL_SIZE),
	budgetMin: z.int().min(MIN_BUDGET_MIN).max(MAX_BUDGET_MIN).nullable(),
	decayOn: z.boolean(),
	closingTime: z
		.string()
		.refine(time => time === MAX_CLOSING_TIME || (isValidLocalTime(time) && time >= MIN_CLOSING_TIME)),
	autoCompleteSteps: z.boolean(),
	holidaysOn: z.boolean(),
	focusCalendarOn: z.boolean(),
	focusMin: z.int().min(MIN_FOCUS_MIN).max(MAX_FOCUS_MIN),
	language: z.enum([...LANGUAGES, 'system']),
});

const uncheckedRows = z.array(z.unknown());

/** The top level of a backup. Rows are checked one at a time afterwards, so that the first bad row ends the work. */
export const documentSchema = z.object({
	version: z.int().min(1),
	exportedAt: instant,
	settings: settingsSchema,
	cards: uncheckedRows,
	steps: uncheckedRows,
	rules: uncheckedRows,
	exceptions: uncheckedRows,
	hands: uncheckedRows,
	focusSessions: uncheckedRows,
	locationReminders: uncheckedRows,
});
