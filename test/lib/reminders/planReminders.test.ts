import fc from 'fast-check';

import { buildDeadline } from '@/lib/cards/deadline';
import { addDays } from '@/lib/dates/localDate';
import { createMoment } from '@/lib/dates/localTime';
import { listCardsInRange } from '@/lib/deck/listCardsInRange';
import { isUpcoming, listCardReminders, toInstant } from '@/lib/reminders/cardReminders';
import { planReminders } from '@/lib/reminders/planReminders';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { buildTables } from '@/test/support/buildTables';
import { setTimeZone, TEST_TIME_ZONES } from '@/test/support/timeZones';

const TODAY = '2027-01-13';

function listFireTimes(rows, { now = `${TODAY}T08:00`, closingTime = '22:00' } = {}) {
	return planReminders(buildTables(rows, { closingTime }), createMoment(new Date(now))).map(({ fireAt }) => fireAt);
}

function listCardFireTimes(fields, options) {
	return listFireTimes({ cards: [buildTestCard('Card', fields)] }, options);
}

describe('one card', () => {
	test.each([
		['a planned time', { plannedDate: TODAY, plannedTime: '10:00' }, [`${TODAY}T10:00`]],
		['a planned date alone', { plannedDate: TODAY }, []],
		['a timed deadline', buildDeadline(TODAY, '18:00'), [`${TODAY}T18:00`]],
		['an all-day deadline', buildDeadline(TODAY, null), [`${TODAY}T09:00`]],
		['a past time', { plannedDate: TODAY, plannedTime: '07:59' }, []],
		['the current minute', { plannedDate: TODAY, plannedTime: '08:00' }, []],
		['an early time', { plannedDate: '2027-01-14', plannedTime: '06:00' }, ['2027-01-14T06:00']],
	])('%s', (_name, fields, expected) => {
		expect(listCardFireTimes(fields)).toEqual(expected);
	});

	test('a plan and a deadline at the same time are one reminder', () => {
		const fields = { plannedDate: TODAY, plannedTime: '10:00', ...buildDeadline(TODAY, '10:00') };
		expect(listCardFireTimes(fields)).toHaveLength(1);
	});

	test.each(['done', 'burned'])('a %s card has none', status => {
		expect(listCardFireTimes({ status, ...buildDeadline(TODAY, '18:00') })).toEqual([]);
	});

	test('a snoozed card keeps only its deadline', () => {
		const fields = { plannedDate: TODAY, plannedTime: '10:00', ...buildDeadline(TODAY, '18:00') };
		expect(listCardFireTimes({ ...fields, snoozeUntil: '2027-01-20' })).toEqual([`${TODAY}T18:00`]);
	});

	test('a time planned for after the snooze ends is kept, since the app may stay closed until then', () => {
		const fields = { plannedDate: '2027-01-20', plannedTime: '10:00', snoozeUntil: '2027-01-20' };
		expect(listCardFireTimes(fields)).toEqual(['2027-01-20T10:00']);
	});
});

describe('closing time', () => {
	test.each([
		['21:00', '2027-01-14T08:00'],
		['22:00', '2027-01-14T08:00'],
		['23:00', `${TODAY}T22:00`],
		['24:00', `${TODAY}T22:00`],
	])('under a %s closing, 22:00 fires at %s', (closingTime, expected) => {
		expect(listCardFireTimes({ plannedDate: TODAY, plannedTime: '22:00' }, { closingTime })).toEqual([expected]);
	});

	test("at 00:30 last night's deferred reminder is still planned", () => {
		const fireTimes = listCardFireTimes({ plannedDate: TODAY, plannedTime: '23:00' }, { now: '2027-01-14T00:30' });
		expect(fireTimes).toEqual(['2027-01-14T08:00']);
	});
});

describe('series', () => {
	test('future occurrences are planned, and the template is not', () => {
		const rows = buildTestSeries('Run', { freq: 'weekly', startDate: TODAY, count: 2 }, { plannedTime: '10:00' });
		expect(listFireTimes(rows)).toEqual([`${TODAY}T10:00`, '2027-01-20T10:00']);
	});

	test.each([
		[{ freq: 'monthly', startDate: '2027-02-01' }, '2027-02-01T09:00'],
		[{ freq: 'yearly', startDate: '2026-03-05' }, '2027-03-05T09:00'],
		[{ freq: 'lunarYearly', startDate: TODAY, lunarMonth: 12, lunarDay: 23 }, '2027-01-30T09:00'],
		[{ freq: 'daily', startDate: TODAY }, undefined],
		[{ freq: 'weekly', startDate: TODAY }, undefined],
	])('the first reminder of the untimed rule %j is %s', (pattern, expected) => {
		expect(listFireTimes(buildTestSeries('Card', pattern))[0]).toBe(expected);
	});

	test('a deleted occurrence has none', () => {
		const rows = buildTestSeries('Run', { freq: 'daily', startDate: TODAY, count: 3 }, { plannedTime: '10:00' });
		const exception = { ruleId: 'Run', occurrenceDate: '2027-01-14', kind: 'deleted', recordedDate: TODAY };
		expect(listFireTimes({ ...rows, exceptions: [exception] })).toEqual([`${TODAY}T10:00`, '2027-01-15T10:00']);
	});

	test('a missed occurrence keeps the reminder of its later deadline', () => {
		const pattern = { freq: 'monthly', startDate: '2027-01-01', count: 1 };
		expect(listFireTimes(buildTestSeries('Rent', pattern, buildDeadline('2027-01-15', null)))).toEqual([
			'2027-01-15T09:00',
		]);
	});

	test.each(TEST_TIME_ZONES)('daily 09:00 stays 09:00 across DST in %s', timeZone => {
		setTimeZone(timeZone);
		const rows = buildTestSeries('Run', { freq: 'daily', startDate: '2027-03-01' }, { plannedTime: '09:00' });
		const hours = listFireTimes(rows).map(fireAt => new Date(toInstant(fireAt)).getHours());
		expect(new Set(hours)).toEqual(new Set([9]));
	});
});

test('of 100 upcoming reminders the earliest 60 are planned', () => {
	const dates = Array.from({ length: 100 }, (_, index) => addDays(TODAY, index));
	const cards = dates.toReversed().map(date => buildTestCard(date, { plannedDate: date, plannedTime: '10:00' }));
	expect(listFireTimes({ cards })).toEqual(dates.slice(0, 60).map(date => `${date}T10:00`));
});

test('the plan equals the earliest reminders of every expanded occurrence', () => {
	const seriesArbitrary = fc.record({
		freq: fc.constantFrom('daily', 'weekly', 'monthly'),
		startOffset: fc.integer({ min: -40, max: 40 }),
		count: fc.integer({ min: 1, max: 70 }),
		plannedTime: fc.constantFrom(null, '06:00', '10:00', '23:00'),
		dueOffset: fc.option(fc.integer({ min: -5, max: 5 })),
	});
	fc.assert(
		fc.property(fc.array(seriesArbitrary, { maxLength: 5 }), specs => {
			const series = specs.map(({ freq, startOffset, count, plannedTime, dueOffset }, index) => {
				const startDate = addDays(TODAY, startOffset);
				const deadline = buildDeadline(dueOffset === null ? null : addDays(startDate, dueOffset), null);
				return buildTestSeries(`Series${index}`, { freq, startDate, count }, { plannedTime, ...deadline });
			});
			const rows = { cards: series.flatMap(({ cards }) => cards), rules: series.flatMap(({ rules }) => rules) };
			const tables = buildTables(rows);
			const expected = listCardsInRange(tables, TODAY, '2026-01-01', '2034-01-01')
				.flatMap(card => listCardReminders(tables, card))
				.filter(reminder => isUpcoming(reminder, createMoment(new Date(`${TODAY}T08:00`))))
				.map(({ fireAt }) => fireAt);
			expect(listFireTimes(rows)).toEqual(expected.sort().slice(0, 60));
		}),
		{ seed: 1, numRuns: 40 },
	);
});
