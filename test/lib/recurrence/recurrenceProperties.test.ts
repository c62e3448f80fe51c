import fc from 'fast-check';

import { addDays } from '@/lib/dates/localDate';
import { fillPatternDefaults } from '@/lib/recurrence/fillPatternDefaults';
import {
	countOccurrencesBefore,
	findNextOccurrence,
	findPreviousOccurrence,
	listOccurrences,
} from '@/lib/recurrence/occurrenceDates';
import { createReferenceRule } from '@/test/support/createReferenceRule';
import { setTimeZone, TEST_TIME_ZONES } from '@/test/support/timeZones';

const RUN_OPTIONS = { seed: 5545, numRuns: 300 };
const FIRST_DATE = '2023-01-01';
const LAST_DATE = '2030-12-31';

const createIntegerArbitrary = (min, max) => fc.integer({ min, max });
const anyDate = createIntegerArbitrary(0, 2000).map(dayCount => addDays(FIRST_DATE, dayCount));
const anyWeekdays = fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
const anyPosition = fc.constantFrom(-1, 1, 2, 3, 4, 5);
// Above 28 the product falls back to the month's last day, where the RFC skips the month.
const anyMonthDay = fc.oneof(createIntegerArbitrary(1, 28), fc.constant(-1));

function createPatternArbitrary(freq, selectors = {}) {
	return fc.record({
		freq: fc.constant(freq),
		startDate: anyDate,
		interval: createIntegerArbitrary(1, 5),
		count: fc.option(createIntegerArbitrary(1, 40), { freq: 2 }),
		until: fc.option(anyDate, { freq: 2 }),
		...selectors,
	});
}

const anyRfcPattern = fc.oneof(
	createPatternArbitrary('daily'),
	createPatternArbitrary('daily', { byWeekday: anyWeekdays }),
	createPatternArbitrary('weekly'),
	createPatternArbitrary('weekly', { byWeekday: anyWeekdays }),
	createPatternArbitrary('monthly', { byMonthDay: anyMonthDay }),
	createPatternArbitrary('monthly', { byWeekday: anyWeekdays, bySetPos: anyPosition }),
	createPatternArbitrary('yearly', { byMonth: createIntegerArbitrary(1, 12), byMonthDay: anyMonthDay }),
	createPatternArbitrary('yearly', {
		byMonth: createIntegerArbitrary(3, 12),
		byWeekday: anyWeekdays,
		bySetPos: anyPosition,
	}),
);

const anyPattern = fc.oneof(
	{ arbitrary: anyRfcPattern, weight: 2 },
	{
		arbitrary: fc.constantFrom('monthly', 'yearly', 'lunarYearly').chain(freq => createPatternArbitrary(freq)),
		weight: 1,
	},
);

function assertForPatternAndDate(predicate) {
	fc.assert(fc.property(anyPattern, anyDate, predicate), RUN_OPTIONS);
}

test.each(TEST_TIME_ZONES)('listOccurrences agrees with rrule in %s', timeZone => {
	setTimeZone(timeZone);
	fc.assert(
		fc.property(anyRfcPattern, anyDate, (pattern, rangeStart) => {
			const rangeEnd = addDays(rangeStart, 500);
			const expected = createReferenceRule(pattern)
				.between(new Date(rangeStart), new Date(rangeEnd), true)
				.map(date => date.toISOString().slice(0, 10));
			expect(listOccurrences(pattern, rangeStart, rangeEnd)).toEqual(expected);
		}),
		{ seed: RUN_OPTIONS.seed + TEST_TIME_ZONES.indexOf(timeZone), numRuns: 150 },
	);
});

test('findNextOccurrence is the first listed date', () => {
	assertForPatternAndDate((pattern, date) => {
		const boundedPattern = { ...pattern, until: pattern.until ?? LAST_DATE };
		expect(findNextOccurrence(boundedPattern, date)).toBe(listOccurrences(boundedPattern, date, LAST_DATE)[0] ?? null);
	});
});

test('findPreviousOccurrence is the last listed date', () => {
	assertForPatternAndDate((pattern, date) => {
		expect(findPreviousOccurrence(pattern, date)).toBe(listOccurrences(pattern, FIRST_DATE, date).at(-1) ?? null);
	});
});

test('countOccurrencesBefore is the number of listed dates', () => {
	assertForPatternAndDate((pattern, date) => {
		expect(countOccurrencesBefore(pattern, date)).toBe(listOccurrences(pattern, FIRST_DATE, addDays(date, -1)).length);
	});
});

test('a filled pattern keeps its dates when it restarts at a later occurrence', () => {
	assertForPatternAndDate((pattern, date) => {
		const startDate = findNextOccurrence(pattern, date);
		fc.pre(startDate !== null);
		const count = pattern.count && pattern.count - countOccurrencesBefore(pattern, startDate);
		const restartedPattern = { ...fillPatternDefaults(pattern), startDate, count };
		expect(listOccurrences(restartedPattern, FIRST_DATE, LAST_DATE)).toEqual(listOccurrences(pattern, date, LAST_DATE));
	});
});
