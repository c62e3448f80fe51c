import { WORKDAYS } from '@/config/weekdays';
import { addDoneItems, getOpenItemsByDate, truncateItems } from '@/lib/calendar/calendarItems';
import { buildDeadline } from '@/lib/cards/deadline';
import { addDays } from '@/lib/dates/localDate';
import { readDoneCardsByRange } from '@/services/calendar/readDoneCardsByRange';
import { reopenCard } from '@/services/cards/completeCard';
import { rescheduleCard } from '@/services/cards/rescheduleCard';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const WEEK = { start: '2027-01-11', end: '2027-01-17' };
const NEXT_WEEK = { start: '2027-01-18', end: '2027-01-24' };
const DONE = { status: 'done', doneAt: '2027-01-11T15:00:00.000Z', doneDate: '2027-01-11' };

async function readDoneCards(app) {
	const [cards] = (await readDoneCardsByRange(app.context, [WEEK])).values();
	return cards;
}

function flattenItems(app, doneCards) {
	const { tables, planningDate: date } = app.state;
	return [...addDoneItems(getOpenItemsByDate(tables, date, WEEK), tables, doneCards).values()].flat();
}

async function listItems(rows) {
	const app = await startTestApp({ rows });
	return flattenItems(app, await readDoneCards(app));
}

test('a card with only a deadline is on its due date and can be moved', async () => {
	const cards = [buildTestCard('Tax', buildDeadline('2027-01-15', '18:00'))];
	expect(await listItems({ cards })).toMatchObject([
		{ kind: 'deadline', date: '2027-01-15', time: '18:00', isMovable: true },
	]);
});

test('a card planned before its deadline appears on both dates, and only the plan can be moved', async () => {
	const cards = [buildTestCard('Tax', { plannedDate: '2027-01-14', ...buildDeadline('2027-01-15', null) })];
	expect(await listItems({ cards })).toMatchObject([
		{ kind: 'plan', date: '2027-01-14', isDue: false, isMovable: true },
		{ kind: 'deadline', date: '2027-01-15', time: null, isMovable: false },
	]);
});

test('a card planned on its due date appears once, as due', async () => {
	const cards = [buildTestCard('Tax', { plannedDate: '2027-01-15', ...buildDeadline('2027-01-15', null) })];
	expect(await listItems({ cards })).toMatchObject([{ kind: 'plan', isDue: true }]);
});

test('a card without dates is absent', async () => {
	expect(await listItems({ cards: [buildTestCard('Read')] })).toEqual([]);
});

test('future occurrences are virtual, and the template is absent', async () => {
	const rows = buildTestSeries('Run', { freq: 'daily', interval: 2, startDate: '2027-01-14' });
	expect(await listItems(rows)).toMatchObject([
		{ kind: 'plan', isVirtual: true, date: '2027-01-14' },
		{ kind: 'plan', isVirtual: true, date: '2027-01-16' },
	]);
});

describe('a weekly card that is due the day after its plan', () => {
	const buildRows = startDate =>
		buildTestSeries('Report', { freq: 'weekly', startDate }, buildDeadline(addDays(startDate, 1), null));

	test('has a virtual deadline for each future occurrence', async () => {
		expect(await listItems(buildRows('2027-01-14'))).toMatchObject([
			{ kind: 'plan', date: '2027-01-14', isVirtual: true },
			{ kind: 'deadline', date: '2027-01-15', isVirtual: true, isMovable: false },
		]);
	});

	test('has a deadline on a page that does not contain its plan', async () => {
		const app = await startTestApp({ rows: buildRows('2027-01-17') });
		const itemsByDate = app.select((tables, today) => getOpenItemsByDate(tables, today, NEXT_WEEK));
		expect(itemsByDate.get('2027-01-18')).toMatchObject([{ kind: 'deadline' }]);
	});

	test('appears twice on a date to which an earlier occurrence was moved', async () => {
		const app = await startTestApp({ rows: buildRows('2027-01-14') });
		await rescheduleCard(app.context, 'Report_2027-01-14', '2027-01-21', null);
		const itemsByDate = app.select((tables, today) => getOpenItemsByDate(tables, today, NEXT_WEEK));
		expect(itemsByDate.get('2027-01-21').map(item => item.key)).toEqual(['Report_2027-01-14', 'Report_2027-01-21']);
	});
});

test('a paused series is absent until the pause ends', async () => {
	const rows = buildTestSeries('Run', { freq: 'daily', startDate: '2027-01-14', pausedUntil: '2027-01-17' });
	expect(await listItems(rows)).toMatchObject([{ date: '2027-01-17' }]);
});

test('a series with a lead time is planned ahead of its deadline', async () => {
	const pattern = { freq: 'monthly', startDate: '2027-01-17', leadDays: 3 };
	expect(await listItems(buildTestSeries('Rent', pattern, buildDeadline('2027-01-17', null)))).toMatchObject([
		{ kind: 'plan', date: '2027-01-14' },
		{ kind: 'deadline', date: '2027-01-17' },
	]);
});

test('a series on workdays skips a rest day and includes a make-up workday', async () => {
	const holidays = { '2027-01-15': 'restDay', '2027-01-17': 'workday' };
	const pattern = { freq: 'weekly', byWeekday: WORKDAYS, startDate: '2027-01-14', usesHolidayCalendar: true, holidays };
	expect(await listItems(buildTestSeries('Clock in', pattern))).toMatchObject([
		{ date: '2027-01-14' },
		{ date: '2027-01-17' },
	]);
});

test.each([
	['every day', { freq: 'daily' }, true],
	['every weekday', { freq: 'weekly', byWeekday: WORKDAYS }, true],
	['every other day', { freq: 'daily', interval: 2 }, false],
	['three days a week', { freq: 'weekly', byWeekday: [2, 4, 6] }, false],
])('isDaily of an occurrence that repeats %s', async (_title, pattern, expected) => {
	const [item] = await listItems(buildTestSeries('Run', { ...pattern, startDate: '2027-01-14' }));
	expect(item.isDaily).toBe(expected);
});

test('done cards come from the database, on their planned date or else their due date', async () => {
	const cards = [
		buildTestCard('Planned', { ...DONE, plannedDate: '2027-01-11', ...buildDeadline('2027-01-12', null) }),
		buildTestCard('Due', { ...DONE, ...buildDeadline('2027-01-17', null) }),
		buildTestCard('Earlier', { ...DONE, plannedDate: '2027-01-10' }),
	];
	expect(await listItems({ cards })).toMatchObject([
		{ kind: 'done', date: '2027-01-11', isMovable: false },
		{ kind: 'done', date: '2027-01-17', isMovable: false },
	]);
});

test('a reopened card replaces its stale done row', async () => {
	const app = await startTestApp({ rows: { cards: [buildTestCard('Tax', { ...DONE, plannedDate: '2027-01-11' })] } });
	const doneCards = await readDoneCards(app);
	await reopenCard(app.context, 'Tax');
	expect(flattenItems(app, doneCards)).toMatchObject([{ kind: 'plan' }]);
});

test('a day lists all-day deadlines, timed cards, untimed ones by priority, then done ones', async () => {
	const plannedDate = '2027-01-14';
	const cards = [
		buildTestCard('Done', { ...DONE, plannedDate, plannedTime: '07:00' }),
		buildTestCard('Due', buildDeadline(plannedDate, null)),
		buildTestCard('Low', { plannedDate, priority: 1 }),
		buildTestCard('Urgent', { plannedDate, priority: 3 }),
		buildTestCard('Timed', { plannedDate, plannedTime: '15:00' }),
	];
	expect((await listItems({ cards })).map(item => item.card.title)).toEqual(['Due', 'Timed', 'Urgent', 'Low', 'Done']);
});

describe('truncateItems', () => {
	const DATE = '2027-01-15';

	async function truncateDate(cards, lineCount) {
		const daily = buildTestSeries('Pills', { freq: 'daily', startDate: DATE }, { plannedTime: '07:00' });
		const yearly = buildTestSeries('Birthday', { freq: 'yearly', startDate: DATE });
		const rows = { rules: [...daily.rules, ...yearly.rules], cards: [...daily.cards, ...yearly.cards, ...cards] };
		const items = (await listItems(rows)).filter(item => item.date === DATE);
		const { visibleItems, overflowCount } = truncateItems(items, lineCount);
		return { titles: visibleItems.map(item => item.card.title), overflowCount };
	}

	test('keeps items that fit in their order', async () => {
		expect(await truncateDate([], 2)).toEqual({ titles: ['Pills', 'Birthday'], overflowCount: 0 });
	});

	test('hides done cards and frequent repeats first, and leaves a line for their count', async () => {
		const cards = [buildTestCard('Visa', { plannedDate: DATE }), buildTestCard('Tax', { plannedDate: DATE, ...DONE })];
		expect(await truncateDate(cards, 3)).toEqual({ titles: ['Visa', 'Birthday'], overflowCount: 2 });
	});
});
