import { calculateDecay, calculateScore, calculateUrgency } from '@/lib/deal/score';
import { buildTestCard } from '@/test/support/builders';

const TODAY = '2027-01-13';

test.each([
	[-1, 30],
	[0, 30],
	[2, 26],
	[15, 0],
	[40, 0],
])('urgency at %i days to the deadline is %i', (daysToDue, expected) => {
	expect(calculateUrgency(daysToDue)).toBe(expected);
});

test.each([
	[7, 0],
	[8, 2],
	[19, 24],
	[365, 25],
])('decay at %i days overdue is %i', (daysOverdue, expected) => {
	expect(calculateDecay(daysOverdue)).toBe(expected);
});

test('a card without a deadline scores only its priority', () => {
	expect(calculateScore(buildTestCard('a', { priority: 2 }), TODAY, true).total).toBe(20);
});

test('days to the deadline are calendar days', () => {
	expect(calculateScore(buildTestCard('a', { dueAt: '2027-01-14T00:05' }), TODAY, true).daysToDue).toBe(1);
});

test('the planned date does not change the score', () => {
	const card = buildTestCard('a', { priority: 3, dueAt: '2027-01-15T18:00', plannedDate: '2027-03-01' });
	expect(calculateScore(card, TODAY, true).total).toBe(56);
});

test.each([
	[true, 5],
	[false, 30],
])('with decayOn %p a card a year overdue scores %i', (decayOn, expected) => {
	expect(calculateScore(buildTestCard('a', { dueAt: '2026-01-13T09:00' }), TODAY, decayOn).total).toBe(expected);
});
