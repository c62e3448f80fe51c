import { BUCKETS, groupDeckCards } from '@/lib/deck/groupDeckCards';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { buildTables } from '@/test/support/buildTables';

const SUNDAY = '2027-01-17';

function findBucket(fields) {
	const buckets = groupDeckCards(buildTables({ cards: [buildTestCard('a', fields)] }), SUNDAY);
	return BUCKETS.find(bucket => buckets[bucket].length > 0);
}

test.each([
	[{ plannedDate: '2027-01-02' }, 'today'],
	[{ plannedDate: SUNDAY }, 'today'],
	[{ plannedDate: '2027-01-18' }, 'thisWeek'],
	[{ plannedDate: '2027-01-23' }, 'thisWeek'],
	[{ plannedDate: '2027-01-24' }, 'someday'],
	[{ dueAt: '2027-01-19T12:00' }, 'thisWeek'],
	[{ dueAt: '2027-01-17T12:00', plannedDate: '2027-03-01' }, 'someday'],
	[{}, 'noDate'],
	[{ snoozeUntil: '2027-01-18' }, undefined],
	[{ status: 'burned' }, undefined],
])('a card with %j is in bucket %s', (fields, expectedBucket) => {
	expect(findBucket(fields)).toBe(expectedBucket);
});

test('Today lists the hand first, in its order', () => {
	const cards = [buildTestCard('late', { plannedDate: '2027-01-02' }), buildTestCard('a'), buildTestCard('b')];
	const hands = [{ date: SUNDAY, cardIds: ['b', 'a'], dealtAt: '2027-01-17T14:00:00.000Z' }];
	expect(groupDeckCards(buildTables({ cards, hands }), SUNDAY).today.map(card => card.id)).toEqual(['b', 'a', 'late']);
});

test('a series shows its next occurrence and not its template', () => {
	const tables = buildTables(buildTestSeries('gym', { freq: 'daily', startDate: '2027-01-19' }));
	const cardIds = Object.values(groupDeckCards(tables, SUNDAY)).flatMap(cards => cards.map(card => card.id));
	expect(cardIds).toEqual(['gym_2027-01-19']);
});

test('Today lists late deadlines, then deadlines and plans of today, then missed plans', () => {
	const cards = [
		buildTestCard('missed plan', { plannedDate: '2026-12-01' }),
		buildTestCard('planned today', { plannedDate: SUNDAY }),
		buildTestCard('due today', { dueAt: `${SUNDAY}T18:00` }),
		buildTestCard('late', { dueAt: '2027-01-15T18:00', plannedDate: SUNDAY }),
	];
	const cardIds = groupDeckCards(buildTables({ cards }), SUNDAY).today.map(card => card.id);
	expect(cardIds).toEqual(['late', 'due today', 'planned today', 'missed plan']);
});
