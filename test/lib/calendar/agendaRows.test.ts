import { buildAgenda, findRowDate } from '@/lib/calendar/agendaRows';
import { getOpenItemsByDate } from '@/lib/calendar/calendarItems';
import { buildDeadline } from '@/lib/cards/deadline';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const TODAY = '2027-01-13';

async function createAgenda(rows, minRowCount = Infinity) {
	const { state } = await startTestApp({ rows });
	return buildAgenda(range => getOpenItemsByDate(state.tables, TODAY, range), TODAY, minRowCount);
}

async function listLoads(cards) {
	const { rows } = await createAgenda({ cards });
	return rows.filter(row => row.summary).map(row => row.summary.loadMin);
}

const buildPlan = (title, plannedDate, fields) => buildTestCard(title, { plannedDate, ...fields });

describe('the load of a date', () => {
	test('counts a card without an estimate as 15 minutes', async () => {
		expect(await listLoads([buildPlan('A', TODAY, { estimateMin: 60 }), buildPlan('B', TODAY)])).toEqual([75]);
	});

	test('is absent without any estimate', async () => {
		expect(await listLoads([buildPlan('A', TODAY)])).toEqual([null]);
	});

	test('counts a planned card on its plan and not on its deadline', async () => {
		const card = buildPlan('A', TODAY, { estimateMin: 60, ...buildDeadline('2027-01-15', null) });
		expect(await listLoads([card])).toEqual([60, null]);
	});

	test('counts a card without a plan on its deadline', async () => {
		expect(await listLoads([buildTestCard('A', { estimateMin: 60, ...buildDeadline(TODAY, null) })])).toEqual([60]);
	});
});

test('dates before the start are omitted', async () => {
	const { rows } = await createAgenda({ cards: [buildPlan('Old', '2027-01-12'), buildPlan('New', TODAY)] });
	expect(rows[0].item.card.title).toBe('New');
});

test('the dates between two cards share a row', async () => {
	const { rows } = await createAgenda({ cards: [buildPlan('A', TODAY), buildPlan('B', '2027-01-16')] });
	expect(rows[1]).toMatchObject({ type: 'emptyDates', dates: ['2027-01-14', '2027-01-15'] });
});

test('a long run of empty dates shows its first week', async () => {
	const { rows } = await createAgenda({ cards: [buildPlan('A', '2027-01-31')] });
	expect(rows[0].dates.at(-1)).toBe('2027-01-19');
});

test('only later months with cards have a heading', async () => {
	const { rows } = await createAgenda({ cards: [buildPlan('A', '2027-10-05')] });
	expect(rows.filter(row => row.type === 'month')).toMatchObject([{ date: '2027-10-01' }]);
});

describe('with a daily series', () => {
	const ROWS = buildTestSeries('Pills', { freq: 'daily', startDate: TODAY });

	test('it stops after the month that reaches minRowCount', async () => {
		const { rows, isComplete } = await createAgenda(ROWS, 30);
		expect([rows.at(-1).date, isComplete]).toEqual(['2027-02-28', false]);
	});

	test('it is complete after a year', async () => {
		const { rows, isComplete } = await createAgenda(ROWS);
		expect([rows.at(-1).date, isComplete]).toEqual(['2028-01-31', true]);
	});
});

test.each([
	[-0.1, '2027-01-14'],
	[0.2, '2027-01-15'],
	[0.9, '2027-01-16'],
])('at %f of its width, a row of three empty dates gives %s', (xFraction, expected) => {
	const row = { type: 'emptyDates', date: '2027-01-14', dates: ['2027-01-14', '2027-01-15', '2027-01-16'] };
	expect(findRowDate(row, xFraction)).toBe(expected);
});
