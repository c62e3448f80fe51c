import { listDeckItems } from '@/lib/deck/listDeckItems';
import { buildTestCard } from '@/test/support/builders';

const PLANNED_CARD = buildTestCard('planned', { plannedDate: '2027-01-14' });
const SECOND_CARD = buildTestCard('second', { plannedDate: '2027-01-14' });
const DUE_CARD = buildTestCard('due', { dueAt: '2027-01-16T18:00' });
const BUCKET_CARDS = { today: [], thisWeek: [PLANNED_CARD, SECOND_CARD, DUE_CARD], someday: [], noDate: [] };

test('This week has a heading for each day with cards', () => {
	expect(listDeckItems(BUCKET_CARDS, []).items.slice(2, -2)).toEqual([
		{ date: '2027-01-14' },
		PLANNED_CARD,
		SECOND_CARD,
		{ date: '2027-01-16' },
		DUE_CARD,
	]);
});

test.each([
	[[], [0, 1, 7, 8]],
	[['thisWeek'], [0, 1, 2, 3]],
])('with %j collapsed the headers are at %j', (collapsedBuckets, expectedIndexes) => {
	expect(listDeckItems(BUCKET_CARDS, collapsedBuckets).headerIndexes).toEqual(expectedIndexes);
});
