import { getDealAvailability, listAutomaticCandidates, listDealCandidates } from '@/lib/deal/candidates';
import { buildTestCard } from '@/test/support/builders';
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

describe('a tag limited to weekends, on a Wednesday', () => {
	const settings = { tagSchedules: [{ tag: 'Garden', weekdays: [6, 7] }] };

	test.each([
		['an undated card', {}, 0],
		['a missed plan', { plannedDate: '2027-01-10' }, 0],
		['a card that is due later', { dueAt: '2027-01-14T18:00' }, 0],
		['a card with a second tag', { tags: ['home', 'garden'] }, 0],
		['a card that is planned today', { plannedDate: TODAY }, 1],
		['a card that is due today', { dueAt: '2027-01-13T18:00' }, 1],
		['a late card', { dueAt: '2027-01-10T18:00' }, 1],
		['a card with a longer tag', { tags: ['gardening'] }, 1],
	])('the automatic candidate count of %s', (_, fields, expectedCount) => {
		const tables = buildTables({ cards: [buildTestCard('a', { tags: ['garden'], ...fields })] }, settings);
		expect(listAutomaticCandidates(tables, TODAY)).toHaveLength(expectedCount);
	});

	test('is named as the reason when nothing else can be dealt', () => {
		const tables = buildTables({ cards: [buildTestCard('a', { tags: ['garden'] })] }, settings);
		expect(getDealAvailability(tables, TODAY, false)).toBe('outsideTagSchedule');
	});
});

describe('getDealAvailability', () => {
	test.each([
		['deckEmpty', []],
		['allPlannedLater', [buildTestCard('b', { plannedDate: '2027-02-01' })]],
		['allSnoozed', [buildTestCard('b', { snoozeUntil: '2027-02-01' })]],
		[
			'allSnoozedOrPlannedLater',
			[buildTestCard('b', { snoozeUntil: '2027-02-01' }), buildTestCard('c', { plannedDate: '2027-02-01' })],
		],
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
