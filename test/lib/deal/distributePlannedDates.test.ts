import { getDueDate } from '@/lib/cards/deadline';
import { addDays } from '@/lib/dates/localDate';
import { distributePlannedDates } from '@/lib/deal/distributePlannedDates';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { buildTables } from '@/test/support/buildTables';
import { createRandom } from '@/test/support/createRandom';

const TODAY = '2027-01-13';

function buildMissedPlan(title, fields = {}) {
	return buildTestCard(title, { plannedDate: '2027-01-05', ...fields });
}

function getDatesByTitle(cards, dealSize, rules = []) {
	const assignments = distributePlannedDates(buildTables({ cards, rules }, { dealSize }), TODAY);
	return Object.fromEntries(assignments.map(({ card, date }) => [card.title, date]));
}

test('the best scores get the earliest dates, dealSize a day', () => {
	const cards = [0, 3, 2].map(priority => buildMissedPlan(`p${priority}`, { priority }));
	expect(getDatesByTitle(cards, 2)).toEqual({ p3: '2027-01-14', p2: '2027-01-14', p0: '2027-01-15' });
});

test('existing plans count', () => {
	const cards = [buildMissedPlan('a'), buildTestCard('planned', { plannedDate: '2027-01-14' })];
	expect(getDatesByTitle(cards, 1)).toEqual({ a: '2027-01-15' });
});

test('a daily series does not fill the days', () => {
	const { rules, cards } = buildTestSeries('stretch', { freq: 'daily', startDate: '2027-01-14' });
	expect(getDatesByTitle([...cards, buildMissedPlan('a')], 1, rules)).toEqual({ a: '2027-01-14' });
});

test('a better card leaves free the only day before a deadline', () => {
	const cards = [buildMissedPlan('better', { priority: 3 }), buildMissedPlan('due', { dueAt: '2027-01-14T18:00' })];
	expect(getDatesByTitle(cards, 1)).toEqual({ due: '2027-01-14', better: '2027-01-15' });
});

test('a deadline wins over dealSize when every earlier day is full', () => {
	const cards = ['a', 'b'].map(title => buildMissedPlan(title, { dueAt: '2027-01-14T18:00' }));
	expect(getDatesByTitle(cards, 1)).toEqual({ a: '2027-01-14', b: '2027-01-14' });
});

describe.each([1, 2, 3, 4, 5])('60 random cards, seed %i', seed => {
	const random = createRandom(seed);
	const cards = Array.from({ length: 60 }, (_, index) =>
		buildMissedPlan(`card ${index}`, {
			priority: random.getInteger(0, 3),
			// Deadlines are a day apart, so that they can all be met within dealSize.
			dueAt: random.getBoolean(0.5) ? `${addDays(TODAY, index + 1)}T18:00` : null,
		}),
	);
	const dealSize = random.getInteger(1, 4);
	const assignments = distributePlannedDates(buildTables({ cards }, { dealSize }), TODAY);

	test('no card passes its deadline', () => {
		expect(assignments.filter(({ card, date }) => date > (getDueDate(card) ?? date))).toEqual([]);
	});

	test('no day exceeds dealSize', () => {
		const counts = assignments.map(({ date }) => assignments.filter(other => other.date === date).length);
		expect(Math.max(...counts)).toBe(dealSize);
	});
});
