import { getDealAvailability, listDealCandidates, listUndealtTodayCards } from '@/lib/deal/candidates';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { buildTables } from '@/test/support/buildTables';

const TODAY = '2027-01-13';
const HAND = { date: TODAY, cardIds: ['a'], dealtAt: '2027-01-13T14:00:00.000Z' };

test.each([
	['without a plan', {}, 1],
	['planned for a past day', { plannedDate: '2027-01-01' }, 1],
	['planned for tomorrow', { plannedDate: '2027-01-14' }, 0],
	['snoozed until tomorrow', { snoozeUntil: '2027-01-14' }, 0],
	['snoozed until today', { snoozeUntil: TODAY }, 1],
	['that is done', { status: 'done' }, 0],
	['that is burned', { status: 'burned' }, 0],
])('the candidate count of a card %s', (_, fields, expectedCount) => {
	expect(listDealCandidates(buildTables({ cards: [buildTestCard('a', fields)] }), TODAY)).toHaveLength(expectedCount);
});

describe('listUndealtTodayCards', () => {
	test.each([
		['due today', { dueAt: '2027-01-13T18:00' }, 1],
		['planned today', { plannedDate: TODAY }, 1],
		['due today and planned tomorrow', { dueAt: '2027-01-13T18:00', plannedDate: '2027-01-14' }, 1],
		['due today and snoozed', { dueAt: '2027-01-13T18:00', snoozeUntil: '2027-01-20' }, 0],
		['without dates', {}, 0],
	])('the count of a card %s', (_, fields, expectedCount) => {
		expect(listUndealtTodayCards(buildTables({ cards: [buildTestCard('a', fields)] }), TODAY)).toHaveLength(
			expectedCount,
		);
	});

	test('a card in the hand is left out', () => {
		const tables = buildTables({ cards: [buildTestCard('a', { plannedDate: TODAY })], hands: [HAND] });
		expect(listUndealtTodayCards(tables, TODAY)).toEqual([]);
	});

	test('today’s cards come before missed occurrences', () => {
		const { rules, cards } = buildTestSeries(
			'rent',
			{ freq: 'monthly', startDate: '2026-11-01' },
			{ plannedTime: '07:00' },
		);
		const tables = buildTables({ rules, cards: [...cards, buildTestCard('a', { plannedDate: TODAY })] });
		expect(listUndealtTodayCards(tables, TODAY).map(card => card.title)).toEqual(['a', 'rent']);
	});

	test('missed occurrences are ordered by priority, not by time of day', () => {
		const pattern = { freq: 'monthly', startDate: '2026-11-01' };
		const early = buildTestSeries('early', pattern, { plannedTime: '07:00' });
		const rent = buildTestSeries('rent', pattern, { priority: 3 });
		const tables = buildTables({ rules: [...early.rules, ...rent.rules], cards: [...early.cards, ...rent.cards] });
		expect(listUndealtTodayCards(tables, TODAY).map(card => card.title)).toEqual(['rent', 'early']);
	});

	test('a missed occurrence is included', () => {
		const tables = buildTables(buildTestSeries('rent', { freq: 'monthly', startDate: '2026-11-01' }));
		expect(listUndealtTodayCards(tables, TODAY).map(card => card.id)).toEqual(['rent_2027-01-01']);
	});
});

describe('getDealAvailability', () => {
	test.each([
		['deckEmpty', []],
		['allPlannedLater', [buildTestCard('b', { plannedDate: '2027-02-01' })]],
		['budgetSpent', [buildTestCard('b', { estimateMin: 16 })]],
		['available', [buildTestCard('b', { estimateMin: 15 })]],
	])('is %s', (expected, otherCards) => {
		const tables = buildTables({ cards: [buildTestCard('a'), ...otherCards], hands: [HAND] }, { budgetMin: 30 });
		expect(getDealAvailability(tables, TODAY, false)).toBe(expected);
	});

	test('is closed after closing time', () => {
		expect(getDealAvailability(buildTables({ cards: [buildTestCard('a')] }), TODAY, true)).toBe('closed');
	});
});
