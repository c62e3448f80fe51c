import { getUndealtCounter, groupUndealtCards, listMissedPlans } from '@/lib/deal/undealtCards';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { buildTables } from '@/test/support/buildTables';

const TODAY = '2027-01-13';
const NOW = { planningDate: TODAY, calendarDate: TODAY, time: '16:00' };
const RENT = { freq: 'monthly', startDate: '2026-11-01' };

function findGroupName(tables, now = NOW) {
	return Object.entries(groupUndealtCards(tables, now)).find(([, cards]) => cards.length > 0)?.[0];
}

describe('groupUndealtCards', () => {
	test.each([
		['due yesterday', 'late', { dueAt: '2027-01-12T18:00' }],
		['due earlier today', 'late', { dueAt: '2027-01-13T10:00' }],
		['late and planned for next week', 'late', { dueAt: '2027-01-12T18:00', plannedDate: '2027-01-20' }],
		['due later today', 'today', { dueAt: '2027-01-13T18:00' }],
		['due today and planned tomorrow', 'today', { dueAt: '2027-01-13T18:00', plannedDate: '2027-01-14' }],
		['due today and planned yesterday', 'today', { dueAt: '2027-01-13T18:00', plannedDate: '2027-01-12' }],
		['planned for this morning', 'today', { plannedDate: TODAY, plannedTime: '08:00' }],
		['planned yesterday', 'earlier', { plannedDate: '2027-01-12' }],
		['due today and snoozed', undefined, { dueAt: '2027-01-13T18:00', snoozeUntil: '2027-01-20' }],
		['due tomorrow', undefined, { dueAt: '2027-01-14T00:00' }],
		['without dates', undefined, {}],
	])('a card %s is in the group %s', (_, expectedName, fields) => {
		expect(findGroupName(buildTables({ cards: [buildTestCard('a', fields)] }))).toBe(expectedName);
	});

	test('a card in the hand is left out', () => {
		const hands = [{ date: TODAY, cardIds: ['a'], dealtAt: '2027-01-13T14:00:00.000Z' }];
		expect(findGroupName(buildTables({ cards: [buildTestCard('a', { plannedDate: TODAY })], hands }))).toBeUndefined();
	});

	test('a missed occurrence is planned earlier', () => {
		const { earlier } = groupUndealtCards(buildTables(buildTestSeries('rent', RENT)), NOW);
		expect(earlier.map(card => card.id)).toEqual(['rent_2027-01-01']);
	});

	test('today’s cards are ordered by planned time or deadline, untimed last', () => {
		const cards = [
			buildTestCard('untimed', { plannedDate: TODAY, priority: 3 }),
			buildTestCard('19:00', { plannedDate: TODAY, plannedTime: '19:00' }),
			buildTestCard('18:00', { dueAt: '2027-01-13T18:00' }),
		];
		const { today } = groupUndealtCards(buildTables({ cards }), NOW);
		expect(today.map(card => card.title)).toEqual(['18:00', '19:00', 'untimed']);
	});

	test('earlier cards are ordered by priority, not by time of day', () => {
		const early = buildTestSeries('early', RENT, { plannedTime: '07:00' });
		const rent = buildTestSeries('rent', RENT, { priority: 3 });
		const tables = buildTables({ rules: [...early.rules, ...rent.rules], cards: [...early.cards, ...rent.cards] });
		expect(groupUndealtCards(tables, NOW).earlier.map(card => card.title)).toEqual(['rent', 'early']);
	});

	test.each([
		['an all-day deadline of the planning date', 'today', { dueAt: '2027-01-13T23:59', isDueAllDay: true }],
		['a deadline at 00:30', 'late', { dueAt: '2027-01-14T00:30' }],
		['a deadline at 02:00', 'today', { dueAt: '2027-01-14T02:00' }],
	])('at 01:00 with a day start of 04:00, %s is in the group %s', (_, expectedName, fields) => {
		const tables = buildTables({ cards: [buildTestCard('a', fields)] }, { dayStartTime: '04:00' });
		expect(findGroupName(tables, { ...NOW, calendarDate: '2027-01-14', time: '01:00' })).toBe(expectedName);
	});
});

test('missed plans exclude occurrences, late cards and today’s plans', () => {
	const { rules, cards } = buildTestSeries('rent', RENT);
	cards.push(
		buildTestCard('missed', { plannedDate: '2027-01-10', dueAt: '2027-01-20T18:00' }),
		buildTestCard('late', { plannedDate: '2027-01-10', dueAt: '2027-01-11T18:00' }),
		buildTestCard('today', { plannedDate: TODAY }),
	);
	expect(listMissedPlans(buildTables({ rules, cards }), TODAY).map(card => card.title)).toEqual(['missed']);
});

test.each([
	['a week late', '2027-01-06T18:00', true, { kind: 'late', cardCount: 1 }],
	['reduced by decay', '2027-01-05T18:00', true, { kind: 'undealt', cardCount: 2 }],
	['long overdue without decay', '2026-01-05T18:00', false, { kind: 'late', cardCount: 1 }],
	['still ahead', '2027-01-13T18:00', true, { kind: 'undealt', cardCount: 2 }],
])('the counter with a deadline that is %s', (_, dueAt, decayOn, expectedCounter) => {
	const cards = [buildTestCard('a', { dueAt }), buildTestCard('b', { plannedDate: TODAY })];
	expect(getUndealtCounter(cards, NOW, decayOn)).toEqual(expectedCounter);
});
