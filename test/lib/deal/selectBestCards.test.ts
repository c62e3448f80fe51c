import { selectBestCards } from '@/lib/deal/selectBestCards';
import { buildTestCard } from '@/test/support/builders';
import { buildTables } from '@/test/support/buildTables';

const TODAY = '2027-01-13';

function pickTitles(cards, { cardCount = 9, remainingMin = Infinity } = {}) {
	return selectBestCards(buildTables({ cards }), TODAY, cards, { cardCount, remainingMin }).map(card => card.title);
}

test('the highest scores are dealt, whatever the order of entry', () => {
	const cards = [3, 0, 2, 1, 3].map((priority, index) => buildTestCard(`card ${index}`, { priority }));
	expect(pickTitles(cards, { cardCount: 2 })).toEqual(['card 0', 'card 4']);
});

test('a card that exceeds the remaining budget is skipped', () => {
	const cards = [
		buildTestCard('25', { priority: 3, estimateMin: 25 }),
		buildTestCard('20', { priority: 2, estimateMin: 20 }),
		buildTestCard('5', { priority: 1, estimateMin: 5 }),
	];
	expect(pickTitles(cards, { remainingMin: 30 })).toEqual(['25', '5']);
});

test('a card without an estimate counts 15 minutes', () => {
	expect(pickTitles([buildTestCard('a'), buildTestCard('b')], { remainingMin: 29 })).toEqual(['a']);
});

test.each([
	['the earlier deadline', { dueAt: '2027-06-01T09:00' }, { dueAt: '2027-07-01T09:00', plannedDate: TODAY }],
	['a deadline over none', { dueAt: '2027-06-01T09:00' }, {}],
	['the card planned for today', { plannedDate: TODAY, lastDealtDate: '2027-01-12' }, {}],
	['a missed plan', { plannedDate: '2027-01-05', lastDealtDate: '2027-01-12' }, {}],
	['the least recently dealt', { lastDealtDate: '2027-01-02' }, { lastDealtDate: '2027-01-12' }],
	['a card that was never dealt', {}, { lastDealtDate: '2027-01-12', createdAt: '2020-01-01T00:00:00.000Z' }],
	['the older card', { createdAt: '2020-01-01T00:00:00.000Z' }, {}],
])('equal scores prefer %s', (_, preferredFields, otherFields) => {
	const cards = [buildTestCard('other', otherFields), buildTestCard('preferred', preferredFields)];
	expect(pickTitles(cards)).toEqual(['preferred', 'other']);
});
