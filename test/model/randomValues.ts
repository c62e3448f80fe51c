import { isTemplate } from '@/lib/cards/cardState';
import { buildDeadline } from '@/lib/cards/deadline';
import { addDays } from '@/lib/dates/localDate';
import { listCardsInRange } from '@/lib/deck/listCardsInRange';
import { listOpenCards } from '@/lib/deck/listOpenCards';

const TIMES = [null, null, '00:00', '02:30', '09:00', '21:45', '23:30'];
const TITLES = ['Pay rent', '评审稿', `It's 100% "done"`, '😀', 'a, b. c'];

export function pickDate({ app, random }, minimumOffset = -3) {
	return addDays(app.state.planningDate, random.getInteger(minimumOffset, 12));
}

export function pickTime({ random }) {
	return random.pickItem(TIMES);
}

export function pickFields(world) {
	const { random } = world;
	return random.pickItem([
		() => ({ title: random.pickItem(TITLES) }),
		() => ({ notes: random.pickItem(TITLES), tags: [random.pickItem(TITLES)] }),
		() => ({ priority: random.getInteger(0, 3), estimateMin: random.pickItem([null, 5, 60]) }),
		() => ({ plannedDate: pickDate(world), plannedTime: pickTime(world) }),
		() => ({ plannedDate: null }),
		() => buildDeadline(pickDate(world), pickTime(world)),
	])();
}

export function pickPattern(world) {
	const { random } = world;
	const selectors = random.pickItem([
		{ freq: 'daily' },
		{ freq: 'daily', interval: 3 },
		{ freq: 'daily', interval: 2, isCompletionBased: true },
		{ freq: 'weekly', byWeekday: [1, 4] },
		{ freq: 'monthly', byMonthDay: -1, leadDays: 7 },
		{ freq: 'weekly', byWeekday: [1, 2, 3, 4, 5], usesHolidayCalendar: true },
		{ freq: 'monthly', byWeekday: [2], bySetPos: 2 },
		{ freq: 'lunarYearly', lunarMonth: 12, lunarDay: 23 },
	]);
	const end = random.pickItem([{}, { count: 1 }, { count: 5 }, { until: addDays(world.app.state.planningDate, 20) }]);
	return { ...selectors, ...end, startDate: pickDate(world, 0) };
}

/** Returns a card that the user can reach: open, on the calendar in the next two weeks, or finished. */
export function pickCard({ app, random, rows }) {
	const { tables, planningDate: date } = app.state;
	const cards = random.pickItem([
		listOpenCards(tables, date),
		listOpenCards(tables, date),
		listCardsInRange(tables, date, date, addDays(date, 14)),
		rows.cards.filter(card => card.status === 'done' && !isTemplate(card)),
	]);
	return cards.length > 0 ? random.pickItem(cards) : undefined;
}
