import { isSnoozed } from '@/lib/cards/cardState';
import { getDueDate } from '@/lib/cards/deadline';
import { addDays, listDates } from '@/lib/dates/localDate';
import { selectDeal } from '@/lib/deal/dealCards';
import { summarizeHand } from '@/lib/deal/hand';
import { listMissedPlans, listUndealtTodayCards } from '@/lib/deal/undealtCards';
import { listOpenCards } from '@/lib/deck/listOpenCards';
import { completeCard } from '@/services/cards/completeCard';
import { postponeCard } from '@/services/cards/rescheduleCard';
import { snoozeCard } from '@/services/cards/snoozeCard';
import { moveCardToBottom } from '@/services/hand/addCardToHand';
import { distributeMissedPlans } from '@/services/hand/catchUp';
import { createRandom } from '@/test/support/createRandom';
import { startTestApp } from '@/test/support/startTestApp';

const START_DATE = '2027-01-13';
const DAY_COUNT = 90;
const ABSENCE = { start: addDays(START_DATE, 30), end: addDays(START_DATE, 40) };
const SIMULATION_TIMEOUT_MS = 120_000;

const SERIES = [
	{ title: 'Tablets', plannedTime: '22:30', pattern: { freq: 'daily', startDate: START_DATE } },
	{ title: 'Stretch', pattern: { freq: 'daily', startDate: START_DATE } },
	{ title: 'Bins', pattern: { freq: 'weekly', byWeekday: [3], startDate: START_DATE } },
	{ title: 'Plants', pattern: { freq: 'daily', interval: 3, startDate: START_DATE, isCompletionBased: true } },
	{ title: 'Invoice', dueAt: '2027-02-05T17:00', pattern: { freq: 'monthly', startDate: '2027-02-05', leadDays: 7 } },
	{ title: 'Rent', priority: 2, pattern: { freq: 'monthly', startDate: '2027-02-01' } },
];

function buildRandomCard(random, date) {
	const plannedDate = random.getBoolean(0.6) ? addDays(date, random.getInteger(0, 12)) : null;
	return {
		title: `Card of ${date}`,
		priority: random.getInteger(0, 3),
		estimateMin: random.pickItem([null, 10, 30, 60]),
		tags: random.getBoolean(0.3) ? ['work'] : [],
		plannedDate,
		plannedTime: plannedDate && random.getBoolean(0.3) ? '14:00' : null,
		dueAt: random.getBoolean(0.3) ? `${addDays(date, random.getInteger(0, 14))}T10:00` : null,
	};
}

async function applyRandomHandActions(app, random, date) {
	for (const { id } of app.select(summarizeHand).openCards) {
		const actions = [
			() => completeCard(app.context, id),
			() => completeCard(app.context, id),
			() => postponeCard(app.context, id),
			() => snoozeCard(app.context, id, addDays(date, random.getInteger(1, 5))),
			() => moveCardToBottom(app.context, id),
		];
		await random.pickItem(actions)();
	}
}

/** Stored cards come from the database, so that a card which the store lost would also be reported. */
async function listCommitmentIds(app, date) {
	const storedCards = (await app.readRows()).cards.filter(card => card.ruleId === null || card.occurrenceDate !== null);
	return [...storedCards, ...app.select(listOpenCards)]
		.filter(card => card.status === 'open' && !isSnoozed(card, date))
		.filter(card => [card.plannedDate, getDueDate(card)].some(cardDate => cardDate !== null && cardDate <= date))
		.map(card => card.id);
}

async function listHiddenCardIds(app, date) {
	const visibleCards = [...app.select(summarizeHand).openCards, ...app.select(listUndealtTodayCards)];
	const visibleIds = new Set(visibleCards.map(card => card.id));
	return (await listCommitmentIds(app, date)).filter(cardId => !visibleIds.has(cardId));
}

/** Uses the app on each date outside the absence, and returns what it observed on each. */
async function runSimulation(seed) {
	const random = createRandom(seed);
	const settings = { budgetMin: 90, tagSchedules: [{ tag: 'work', weekdays: [1, 2, 3, 4, 5] }] };
	const app = await startTestApp({ settings });
	for (const series of SERIES) await app.addCard(series);

	const days = [];
	for (const date of listDates(addDays(START_DATE, 1), addDays(START_DATE, DAY_COUNT))) {
		if (date >= ABSENCE.start && date < ABSENCE.end) continue;
		const previewIds = selectDeal(app.state.tables, date).map(card => card.id);
		if (date === ABSENCE.end) await app.relaunch(`${date}T08:00`);
		else await app.setClock(`${date}T08:00`);
		const dealtIds = app.select(summarizeHand).openCards.map(card => card.id);
		const missedPlanCount = app.select(listMissedPlans).length;
		const hiddenIds = await listHiddenCardIds(app, date);

		for (let count = random.getInteger(1, 4); count > 0; count--) await app.addCard(buildRandomCard(random, date));
		await applyRandomHandActions(app, random, date);
		if (random.getBoolean(0.05)) await distributeMissedPlans(app.context);
		hiddenIds.push(...(await listHiddenCardIds(app, date)));
		days.push({ date, previewIds, dealtIds, missedPlanCount, hiddenIds });
	}
	return days;
}

describe.each([1, 2])('90 days with a ten-day absence, seed %i', seed => {
	let days;
	beforeAll(async () => {
		days = await runSimulation(seed);
	}, SIMULATION_TIMEOUT_MS);

	test('the absence leaves missed plans', () => {
		expect(days.find(day => day.date === ABSENCE.end).missedPlanCount).toBeGreaterThanOrEqual(5);
	});

	test('every commitment is in the hand or in listUndealtTodayCards, morning and evening', () => {
		expect(days.filter(day => day.hiddenIds.length > 0)).toEqual([]);
	});

	test('each morning deals the hand that selectDeal gave in advance', () => {
		expect(days.map(day => day.dealtIds)).toEqual(days.map(day => day.previewIds));
	});
});
