import fc from 'fast-check';

import { buildDeadline } from '@/lib/cards/deadline';
import { addDays } from '@/lib/dates/localDate';
import { createMoment } from '@/lib/dates/localTime';
import { listReminders } from '@/lib/reminders/cardReminders';
import { planReminders } from '@/lib/reminders/planReminders';
import { listSeries } from '@/lib/series/listSeries';
import { listVirtualOccurrences } from '@/lib/series/virtualOccurrences';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { buildTables } from '@/test/support/buildTables';
import { combineRows, toLocalDateTime } from '@/test/support/reminders';
import { setTimeZone, TEST_TIME_ZONES } from '@/test/support/timeZones';

const TODAY = '2027-01-13';
const NOW = `${TODAY}T08:00`;
const SLOT_COUNT = 60;

function buildPlan(rows, now = NOW) {
	return planReminders(buildTables(rows), createMoment(new Date(now)), { slotCount: SLOT_COUNT });
}

function listFireTimes(rows, now) {
	return buildPlan(rows, now).map(({ fireAtMs }) => toLocalDateTime(fireAtMs));
}

function listTitles(plan) {
	return plan.map(({ entries }) => entries.map(({ card }) => card.title).join());
}

describe('one card', () => {
	test.each(['07:59', '08:00'])('planned for %s has no reminder at 08:00', plannedTime => {
		expect(buildPlan({ cards: [buildTestCard('Card', { plannedDate: TODAY, plannedTime })] })).toEqual([]);
	});

	test.each(['done', 'burned'])('that is %s has none', status => {
		expect(buildPlan({ cards: [buildTestCard('Card', { status, ...buildDeadline(TODAY, '18:00') })] })).toEqual([]);
	});

	test("keeps last night's deferred reminder at 00:30", () => {
		const cards = [buildTestCard('Card', { plannedDate: TODAY, plannedTime: '23:00' })];
		expect(listFireTimes({ cards }, '2027-01-14T00:30')).toEqual(['2027-01-14T08:00']);
	});
});

test('the cards of one night share a summary', () => {
	const cards = [
		buildTestCard('Essay', buildDeadline(TODAY, '23:59')),
		buildTestCard('Tablet', { plannedDate: TODAY, plannedTime: '22:30' }),
	];
	expect(listTitles(buildPlan({ cards }))).toEqual(['Essay,Tablet', 'Essay', 'Tablet']);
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

	test("a birthday takes its series' own reminders", () => {
		const rows = buildTestSeries('Mum', { freq: 'yearly', startDate: '2027-05-10' }, { reminderOffsets: [10_080, 0] });
		expect(listFireTimes(rows).slice(0, 2)).toEqual(['2027-05-03T09:00', '2027-05-10T09:00']);
	});

	test('a paused series has none until the pause ends', () => {
		const pattern = { freq: 'daily', startDate: TODAY };
		const rows = buildTestSeries('Run', pattern, { plannedTime: '10:00' });
		const rules = [{ ...rows.rules[0], pausedUntil: '2027-02-01' }];
		expect(listFireTimes({ ...rows, rules })[0]).toBe('2027-02-01T10:00');
	});

	test('a series with a lead time reminds when the card arrives and when it is due', () => {
		const rows = buildTestSeries(
			'Rent',
			{ freq: 'monthly', startDate: '2027-02-05' },
			buildDeadline('2027-02-05', null),
		);
		const rules = [{ ...rows.rules[0], leadDays: 7 }];
		expect(listFireTimes({ ...rows, rules }).slice(0, 2)).toEqual(['2027-01-29T09:00', '2027-02-05T09:00']);
	});

	test('a workday series skips a rest day and includes a make-up day', () => {
		const pattern = { freq: 'weekly', byWeekday: [1, 2, 3, 4, 5], startDate: TODAY };
		const rows = buildTestSeries('Report', pattern, { plannedTime: '10:00' });
		const holidays = { '2027-01-14': 'restDay', '2027-01-16': 'workday' };
		const rules = [{ ...rows.rules[0], usesHolidayCalendar: true, holidays }];
		const fireDates = listFireTimes({ ...rows, rules }).map(fireTime => fireTime.slice(0, 10));
		expect(fireDates.slice(0, 3)).toEqual([TODAY, '2027-01-15', '2027-01-16']);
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
		expect(new Set(buildPlan(rows).map(({ fireAtMs }) => new Date(fireAtMs).getHours()))).toEqual(new Set([9]));
	});
});

describe('with more reminders than slots', () => {
	function buildRoutines(fields) {
		return ['10:00', '11:00', '12:00', '13:00', '14:00'].map(time =>
			buildTestSeries(`Routine ${time}`, { freq: 'daily', startDate: TODAY }, fields(time)),
		);
	}
	const routines = buildRoutines(plannedTime => ({ plannedTime }));
	const deadline = { cards: [buildTestCard('Taxes', buildDeadline(addDays(TODAY, 28), null))] };

	function buildDailyCards(count, getFields) {
		return Array.from({ length: count }, (_, index) =>
			buildTestCard(`Card ${index}`, getFields(addDays(TODAY, index))),
		);
	}

	test('five daily routines do not displace a deadline four weeks ahead', () => {
		expect(listTitles(buildPlan(combineRows([...routines, deadline])))).toContain('Taxes');
	});

	test('five daily deadlines do not displace it either', () => {
		const dailyDeadlines = buildRoutines(time => buildDeadline(TODAY, time));
		expect(listTitles(buildPlan(combineRows([...dailyDeadlines, deadline])))).toContain('Taxes');
	});

	test('a monthly occurrence within 60 days gets a slot', () => {
		const rent = buildTestSeries('Rent', { freq: 'monthly', startDate: '2027-03-10' });
		expect(listTitles(buildPlan(combineRows([...routines, rent])))).toContain('Rent');
	});

	test('the last routine is marked as the limit, although a deadline follows', () => {
		const plan = buildPlan(combineRows([...routines, deadline]));
		expect(plan.filter(({ isAtLimit }) => isAtLimit)).toEqual([plan.at(-2)]);
	});

	test('routines keep a third of the slots', () => {
		const cards = buildDailyCards(50, date => buildDeadline(addDays(date, 7), '18:00'));
		const titles = listTitles(buildPlan(combineRows([...routines, { cards }])));
		expect(titles.filter(title => title.startsWith('Routine'))).toHaveLength(SLOT_COUNT / 3);
	});

	test('each of 40 deadlines gets one alert before any gets a reserved second', () => {
		const cards = buildDailyCards(40, date => buildDeadline(date, '18:00'));
		const titles = listTitles(buildPlan(combineRows([...routines, { cards }])));
		expect(titles).toEqual(expect.arrayContaining(cards.map(({ title }) => title)));
	});

	test('without routines the earliest are planned', () => {
		const cards = buildDailyCards(100, plannedDate => ({ plannedDate, plannedTime: '10:00' }));
		const expected = cards.slice(0, SLOT_COUNT).map(({ title }) => title);
		expect(listTitles(buildPlan({ cards: cards.toReversed() }))).toEqual(expected);
	});
});

test('the plan of daily and weekly series equals the earliest reminders of all their occurrences', () => {
	const seriesArbitrary = fc.record({
		freq: fc.constantFrom('daily', 'weekly'),
		startOffset: fc.integer({ min: -40, max: 40 }),
		count: fc.integer({ min: 1, max: 70 }),
		plannedTime: fc.constantFrom(null, '06:00', '10:00'),
		dueOffset: fc.option(fc.integer({ min: -5, max: 5 })),
		reminderOffsets: fc.constantFrom(null, [0], [30 * 1440, 60]),
	});
	fc.assert(
		fc.property(fc.array(seriesArbitrary, { maxLength: 5 }), specs => {
			const rows = combineRows(
				specs.map(({ freq, startOffset, count, dueOffset, ...fields }, index) => {
					const startDate = addDays(TODAY, startOffset);
					const deadline = buildDeadline(dueOffset === null ? null : addDays(startDate, dueOffset), null);
					return buildTestSeries(`Series${index}`, { freq, startDate, count }, { ...fields, ...deadline });
				}),
			);
			const tables = buildTables(rows);
			const expected = listSeries(tables, TODAY)
				.flatMap(series => listVirtualOccurrences(tables, series, '2026-01-01', '2029-01-01'))
				.flatMap(card => listReminders(card, 'daily', { current: tables.settings }))
				.map(({ fireAtMs }) => toLocalDateTime(fireAtMs))
				.filter(fireTime => fireTime > NOW);
			expect(listFireTimes(rows)).toEqual(expected.sort().slice(0, SLOT_COUNT));
		}),
		{ seed: 1, numRuns: 40 },
	);
});
