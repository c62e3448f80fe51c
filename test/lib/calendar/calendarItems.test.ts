import { addStoredDoneCards, groupItemsByDate, truncateItems } from '@/lib/calendar/calendarItems';
import { buildDeadline } from '@/lib/cards/deadline';
import { readDoneCardsByRange } from '@/services/calendar/readDoneCardsByRange';
import { reopenCard } from '@/services/cards/completeCard';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const WEEK = { start: '2027-01-11', end: '2027-01-17' };
const DONE = { status: 'done', doneAt: '2027-01-11T15:00:00.000Z', doneDate: '2027-01-11' };

async function readDoneCards(app) {
	const [cards] = (await readDoneCardsByRange(app.context, [WEEK])).values();
	return cards;
}

function flattenItems(app, doneCards) {
	const { tables, planningDate: date } = app.state;
	return [...addStoredDoneCards(groupItemsByDate(tables, date, WEEK), tables, doneCards).values()].flat();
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
		{ kind: 'virtual', date: '2027-01-14' },
		{ kind: 'virtual', date: '2027-01-16' },
	]);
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

test('a day lists timed cards, then untimed ones by priority, then done ones', async () => {
	const plannedDate = '2027-01-14';
	const cards = [
		buildTestCard('Done', { ...DONE, plannedDate, plannedTime: '07:00' }),
		buildTestCard('Low', { plannedDate, priority: 1 }),
		buildTestCard('Urgent', { plannedDate, priority: 3 }),
		buildTestCard('Timed', { plannedDate, plannedTime: '15:00' }),
	];
	expect((await listItems({ cards })).map(item => item.card.title)).toEqual(['Timed', 'Urgent', 'Low', 'Done']);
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
