import { selectDeal } from '@/lib/deal/dealCards';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { buildTables } from '@/test/support/buildTables';

const TODAY = '2027-01-13';
const DAILY = { freq: 'daily', startDate: '2027-01-01' };
const scoredCards = [3, 2, 1].map(priority => buildTestCard(`p${priority}`, { priority }));

function listDealtTitles(rows, settings = {}) {
	return selectDeal(buildTables(rows, settings), TODAY).map(card => card.title);
}

function joinRows(seriesList, cards) {
	return {
		rules: seriesList.flatMap(series => series.rules),
		cards: [...seriesList.flatMap(series => series.cards), ...cards],
	};
}

describe('picks', () => {
	const buildRows = fields => ({ cards: [...scoredCards, buildTestCard('pick', { pinnedDate: TODAY, ...fields })] });

	test('a pick replaces the lowest-scoring card', () => {
		expect(listDealtTitles(buildRows({}))).toEqual(['p3', 'p2', 'pick']);
	});

	test.each([
		['is for another date', { pinnedDate: '2027-01-12' }],
		['is done', { status: 'done' }],
		['is snoozed', { snoozeUntil: '2027-01-20' }],
		['is planned later', { plannedDate: '2027-01-20' }],
	])('a pick that %s is left out', (_, fields) => {
		expect(listDealtTitles(buildRows(fields))).toEqual(['p3', 'p2', 'p1']);
	});

	test('a pick is dealt over the budget', () => {
		expect(listDealtTitles(buildRows({ estimateMin: 60 }), { budgetMin: 30 })).toEqual(['pick']);
	});

	test('the other cards share what a pick leaves of the budget', () => {
		expect(listDealtTitles(buildRows({}), { budgetMin: 30 })).toEqual(['p3', 'pick']);
	});

	test('a pick is dealt outside the schedule of its tag', () => {
		const tagSchedules = [{ tag: 'garden', weekdays: [7] }];
		expect(listDealtTitles(buildRows({ tags: ['garden'] }), { tagSchedules })).toContain('pick');
	});
});

test('a card is not dealt outside the schedule of its tag', () => {
	const cards = [buildTestCard('weed', { tags: ['garden'] })];
	expect(listDealtTitles({ cards }, { tagSchedules: [{ tag: 'garden', weekdays: [7] }] })).toEqual([]);
});

test('an occurrence is dealt within its lead days', () => {
	const pattern = { freq: 'monthly', startDate: '2027-01-18', leadDays: 7 };
	expect(listDealtTitles(buildTestSeries('invoice', pattern, { dueAt: '2027-01-18T17:00' }))).toEqual(['invoice']);
});

describe('ties', () => {
	test('three timed routines and five undated cards deal undated cards', () => {
		const routines = ['07:00', '12:30', '22:30'].map(time => buildTestSeries(time, DAILY, { plannedTime: time }));
		const cards = ['a', 'b', 'c', 'd', 'e'].map(title => buildTestCard(title, { lastDealtDate: '2027-01-12' }));
		expect(listDealtTitles(joinRows(routines, cards))).toEqual(['a', 'b', 'c']);
	});

	test('a missed monthly occurrence wins over an older undated card', () => {
		const rent = buildTestSeries('rent', { freq: 'monthly', startDate: '2026-11-01' });
		const card = buildTestCard('a', { createdAt: '2020-01-01T00:00:00.000Z' });
		expect(listDealtTitles(joinRows([rent], [card]), { dealSize: 1 })).toEqual(['rent']);
	});

	test('an untimed routine counts as dealt when its series was', () => {
		const routine = buildTestSeries('stretch', DAILY, { lastDealtDate: '2027-01-12' });
		const card = buildTestCard('a', { lastDealtDate: '2027-01-05' });
		expect(listDealtTitles(joinRows([routine], [card]), { dealSize: 1 })).toEqual(['a']);
	});
});

describe('hand order', () => {
	test('untimed cards come first, then timed ones by time', () => {
		const cards = [
			buildTestCard('night', { priority: 3, plannedDate: TODAY, plannedTime: '22:30' }),
			buildTestCard('noon', { priority: 2, plannedDate: TODAY, plannedTime: '12:00' }),
			buildTestCard('untimed'),
		];
		expect(listDealtTitles({ cards })).toEqual(['untimed', 'noon', 'night']);
	});

	test('the time of a missed plan does not count', () => {
		const missedCard = buildTestCard('missed', { priority: 3, plannedDate: '2027-01-10', plannedTime: '22:30' });
		expect(listDealtTitles({ cards: [buildTestCard('untimed'), missedCard] })).toEqual(['missed', 'untimed']);
	});
});
