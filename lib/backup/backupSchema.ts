import { minutesInDay } from 'date-fns/constants';
import * as v from 'valibot';

import {
	MAX_BUDGET_MIN,
	MAX_CLOSING_TIME,
	MAX_DAY_START_TIME,
	MAX_DEAL_SIZE,
	MAX_ESTIMATE_MIN,
	MAX_FOCUS_MIN,
	MAX_NOTES_LENGTH,
	MAX_RADIUS_M,
	MAX_REMINDER_OFFSET_COUNT,
	MAX_REMINDER_OFFSET_MIN,
	MAX_TITLE_LENGTH,
	MIN_BUDGET_MIN,
	MIN_CLOSING_TIME,
	MIN_DEAL_SIZE,
	MIN_FOCUS_MIN,
	MIN_RADIUS_M,
} from '@/config/limits';
import { cleanText } from '@/lib/cards/normalizeCardFields';
import { isValidLocalDate } from '@/lib/dates/localDate';
import { getDatePart, getTimePart, isValidLocalTime } from '@/lib/dates/localTime';
import { findLunarDate } from '@/lib/lunar/lunarDate';
import {
	CARD_SOURCES,
	CARD_STATUSES,
	CUSTOMIZABLE_FIELDS,
	PRIORITIES,
	type Card,
	type Hand,
	type Step,
} from '@/types/card';
import type { FocusSession } from '@/types/focus';
import type { LocationReminder } from '@/types/location';
import { FREQUENCIES, HOLIDAY_KINDS, type RecurrenceException, type RecurrenceRule } from '@/types/recurrence';
import { LANGUAGES, type Settings } from '@/types/settings';

// Each schema is annotated with its domain type, so a field added to a type fails to compile until it is backed up.

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

function createIntegerSchema(minimum: number, maximum = Number.MAX_SAFE_INTEGER) {
	return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

function createNumberSchema(minimum: number, maximum: number) {
	return v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));
}

function createPositionSchema(maximum: number) {
	return v.union([createIntegerSchema(1, maximum), v.literal(-1)]);
}

// SQLite cuts text off at a NUL character. Text loses the character; an id that has one is rejected.
const text = v.pipe(v.string(), v.transform(cleanText));
const id = v.pipe(v.string(), v.regex(/^[^\0]+$/));
const count = createIntegerSchema(0);
const month = createIntegerSchema(1, 12);
const localDate = v.pipe(v.string(), v.check(isValidLocalDate));
const localTime = v.pipe(v.string(), v.check(isValidLocalTime));
const localDateTime = v.pipe(
	v.string(),
	v.check(value => value[10] === 'T' && isValidLocalDate(getDatePart(value)) && isValidLocalTime(getTimePart(value))),
);
// Instants are compared as strings, so another offset or precision is converted to the format of `toISOString`.
const instant = v.pipe(
	v.string(),
	v.regex(INSTANT_PATTERN),
	v.check(value => isValidLocalDate(getDatePart(value)) && !Number.isNaN(Date.parse(value))),
	v.transform(value => new Date(value).toISOString()),
	v.length('YYYY-MM-DDTHH:mm:ss.sssZ'.length),
);

export const cardSchema: v.GenericSchema<unknown, Card> = v.pipe(
	v.object({
		id,
		title: v.pipe(text, v.nonEmpty(), v.maxLength(MAX_TITLE_LENGTH)),
		notes: v.pipe(text, v.maxCodePoints(MAX_NOTES_LENGTH)),
		dueAt: v.nullable(localDateTime),
		isDueAllDay: v.boolean(),
		plannedDate: v.nullable(localDate),
		plannedTime: v.nullable(localTime),
		priority: v.picklist(PRIORITIES),
		estimateMin: v.nullable(createIntegerSchema(1, MAX_ESTIMATE_MIN)),
		tags: v.array(v.string()),
		people: v.array(v.string()),
		source: v.picklist(CARD_SOURCES),
		status: v.picklist(CARD_STATUSES),
		createdAt: instant,
		updatedAt: instant,
		lastTouchedAt: instant,
		lastDealtDate: v.nullable(localDate),
		doneAt: v.nullable(instant),
		doneDate: v.nullable(localDate),
		burnedAt: v.nullable(instant),
		snoozeUntil: v.nullable(localDate),
		rescheduleCount: count,
		ruleId: v.nullable(id),
		occurrenceDate: v.nullable(localDate),
		customizedFields: v.array(v.picklist(CUSTOMIZABLE_FIELDS)),
		reminderOffsets: v.nullable(
			v.pipe(v.array(createIntegerSchema(0, MAX_REMINDER_OFFSET_MIN)), v.maxLength(MAX_REMINDER_OFFSET_COUNT)),
		),
		repeatsReminder: v.boolean(),
		ignoresClosingTime: v.boolean(),
		extraReminderAt: v.nullable(instant),
		pinnedDate: v.nullable(localDate),
		doneUtcOffsetMin: v.nullable(createNumberSchema(-minutesInDay, minutesInDay)),
		locationId: v.nullable(id),
		delegatedTo: v.nullable(text),
	}),
	v.forward(
		v.check(card => card.status !== 'done' || card.doneAt !== null),
		['doneAt'],
	),
	v.forward(
		v.check(card => card.status !== 'done' || card.doneDate !== null),
		['doneDate'],
	),
	v.forward(
		v.check(card => card.status !== 'burned' || card.burnedAt !== null),
		['burnedAt'],
	),
);

export const stepSchema: v.GenericSchema<unknown, Step> = v.object({
	id,
	cardId: id,
	text,
	order: count,
	done: v.boolean(),
});

export const ruleSchema: v.GenericSchema<unknown, RecurrenceRule> = v.pipe(
	v.object({
		id,
		freq: v.picklist(FREQUENCIES),
		startDate: localDate,
		interval: createIntegerSchema(1),
		byWeekday: v.array(createIntegerSchema(1, 7)),
		byMonthDay: v.nullable(createPositionSchema(31)),
		bySetPos: v.nullable(createPositionSchema(5)),
		byMonth: v.nullable(month),
		lunarMonth: v.nullable(month),
		lunarDay: v.nullable(createIntegerSchema(1, 30)),
		lunarLeap: v.boolean(),
		count: v.nullable(count),
		until: v.nullable(localDate),
		isCompletionBased: v.boolean(),
		effectiveDate: v.nullable(localDate),
		pausedUntil: v.nullable(localDate),
		leadDays: count,
		usesHolidayCalendar: v.boolean(),
		holidays: v.record(localDate, v.picklist(HOLIDAY_KINDS)),
		updatedAt: instant,
	}),
	v.forward(
		v.check(rule => rule.freq !== 'lunarYearly' || findLunarDate(rule.startDate) !== null),
		['startDate'],
	),
);

export const exceptionSchema: v.GenericSchema<unknown, RecurrenceException> = v.object({
	ruleId: id,
	occurrenceDate: localDate,
	kind: v.picklist(['deleted', 'moved']),
	movedTo: v.nullable(localDateTime),
	recordedDate: localDate,
});

export const handSchema: v.GenericSchema<unknown, Hand> = v.object({
	date: localDate,
	cardIds: v.array(id),
	dealtAt: instant,
});

export const focusSessionSchema: v.GenericSchema<unknown, FocusSession> = v.object({
	id,
	cardId: v.nullable(id),
	startedAt: instant,
	localDate,
	endedAt: v.nullable(instant),
	plannedMin: count,
	minutes: count,
	completed: v.boolean(),
	pausedAt: v.nullable(instant),
	pausedMs: count,
	calendarEventId: v.nullable(v.string()),
});

export const locationReminderSchema: v.GenericSchema<unknown, LocationReminder> = v.object({
	id,
	cardId: id,
	label: text,
	lat: createNumberSchema(-90, 90),
	lng: createNumberSchema(-180, 180),
	radiusM: createNumberSchema(MIN_RADIUS_M, MAX_RADIUS_M),
	onEnter: v.boolean(),
});

export const settingsSchema: v.GenericSchema<unknown, Settings> = v.object({
	dealSize: createIntegerSchema(MIN_DEAL_SIZE, MAX_DEAL_SIZE),
	budgetMin: v.nullable(createIntegerSchema(MIN_BUDGET_MIN, MAX_BUDGET_MIN)),
	decayOn: v.boolean(),
	closingTime: v.pipe(
		v.string(),
		v.check(time => time === MAX_CLOSING_TIME || (isValidLocalTime(time) && time >= MIN_CLOSING_TIME)),
	),
	dayStartTime: v.pipe(localTime, v.maxValue(MAX_DAY_START_TIME)),
	dailyHandNotificationTime: v.nullable(localTime),
	tagSchedules: v.array(v.object({ tag: v.string(), weekdays: v.array(createIntegerSchema(1, 7)) })),
	autoCompleteSteps: v.boolean(),
	holidaysOn: v.boolean(),
	focusCalendarOn: v.boolean(),
	focusMin: createIntegerSchema(MIN_FOCUS_MIN, MAX_FOCUS_MIN),
	language: v.picklist([...LANGUAGES, 'system']),
});

const uncheckedRows = v.array(v.unknown());

/** The top level of a backup. Rows are checked one at a time afterwards, so that the first bad row ends the work. */
export const documentSchema = v.object({
	version: createIntegerSchema(1),
	exportedAt: instant,
	settings: v.unknown(),
	cards: uncheckedRows,
	steps: uncheckedRows,
	rules: uncheckedRows,
	exceptions: uncheckedRows,
	hands: uncheckedRows,
	focusSessions: uncheckedRows,
	locationReminders: uncheckedRows,
});
