import { listOldestCards, listStaleCards } from '@/lib/triage/listStaleCards';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { buildTables } from '@/test/support/buildTables';
import { setTimeZone, TEST_TIME_ZONES } from '@/test/support/timeZones';

const TODAY = '2027-03-27';
const LONG_AGO = '2026-11-01T12:00:00.000Z';

function listStaleIds(rows) {
	return listStaleCards(buildTables(rows), TODAY).map(card => card.id);
}

function buildTouchedCard(localDateTime) {
	return buildTestCard('a', { lastTouchedAt: new Date(localDateTime).toISOString() });
}

describe.each(TEST_TIME_ZONES)('in %s', timeZone => {
	beforeEach(() => setTimeZone(timeZone));

	test('a card untouched for 13 days is not stale', () => {
		expect(listStaleIds({ cards: [buildTouchedCard('2027-03-14T01:00')] })).toEqual([]);
	});

	test('a card untouched for 14 days is stale', () => {
		expect(listStaleIds({ cards: [buildTouchedCard('2027-03-13T23:59')] })).toEqual(['a']);
	});
});

test.each([
	['snoozed', { snoozeUntil: '2027-04-01' }],
	['planned for a later day', { plannedDate: '2027-03-28' }],
	['done', { status: 'done' }],
])('a card that is %s is not stale', (_, fields) => {
	expect(listStaleIds({ cards: [buildTestCard('a', { lastTouchedAt: LONG_AGO, ...fields })] })).toEqual([]);
});

test('a series is never stale', () => {
	const series = buildTestSeries('rent', { freq: 'monthly', startDate: '2026-11-01' }, { lastTouchedAt: LONG_AGO });
	expect(listStaleIds(series)).toEqual([]);
});

test('listOldestCards returns the given number of cards, oldest first', () => {
	const cards = [3, 5, 1, 4, 2].map(day => buildTestCard(`${day}`, { lastTouchedAt: `2026-11-0${day}T12:00:00.000Z` }));
	expect(listOldestCards(cards, 3).map(card => card.id)).toEqual(['1', '2', '3']);
});
