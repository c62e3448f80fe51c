import Papa from 'papaparse';

import { TICKTICK_COLUMNS } from '@/lib/import/ticktick/ticktickRows';
import { parseLines, readImportFixture } from '@/test/support/importFiles';
import { setTimeZone, TEST_TIME_ZONES } from '@/test/support/timeZones';

function parseRows(...rows) {
	const data = rows.map(row => ({ 'List Name': 'Inbox', Title: 'Call', Status: 0, ...row }));
	return parseLines(Papa.unparse({ fields: TICKTICK_COLUMNS, data }));
}

const parseCard = async row => (await parseRows(row)).cards[0];
const createDates = instant => ({ 'Start Date': instant, 'Due Date': instant });

test('reads an export with its preamble', async () => {
	expect((await parseLines(readImportFixture('ticktick.csv'))).cards).toMatchObject([
		{ title: 'Fix the kitchen tap', priority: 2, tags: ['diy', 'weekend', 'Home'], plannedDate: '2027-01-16' },
		{ title: '收拾行李', priority: 3, tags: [], notes: '别忘了转换插头' },
		{ title: 'Back up the laptop', status: 'open', doneAt: null, plannedDate: '2027-01-17' },
		{ title: 'Call the bank', priority: 1, plannedDate: '2027-01-14', plannedTime: '10:30', notes: '' },
		{ title: 'Book the boiler service', status: 'done', doneAt: '2027-01-08T16:20:00.000Z' },
		{ title: 'Learn the ukulele', status: 'burned' },
	]);
});

describe.each(TEST_TIME_ZONES)('on a phone in %s', phoneZone => {
	test.each([
		['2026-03-09T23:00:00+0000', 'Europe/Copenhagen', 'true'],
		['2026-03-09T23:00:00+0000', 'Europe/Copenhagen', ''],
		['2026-03-09T16:00:00+0000', '', 'true'],
		['2026-03-09T16:00:00+0000', 'Mars/Olympus', 'true'],
		['2026-03-09T11:00:00+0000', 'Pacific/Auckland', 'true'],
		['2026-03-10T11:00:00+0000', 'Pacific/Pago_Pago', 'true'],
	])('the all-day date %s in zone "%s" with flag "%s" is 10 March', async (instant, timeZone, isAllDay) => {
		setTimeZone(phoneZone);
		const card = await parseCard({ ...createDates(instant), Timezone: timeZone, 'Is All Day': isAllDay });
		expect(card).toMatchObject({ plannedDate: '2026-03-10', plannedTime: null, dueAt: null });
	});
});

test('a floating time keeps its clock reading', async () => {
	const settings = { Timezone: 'Asia/Shanghai', 'Is All Day': false, 'Is Floating': true };
	const card = await parseCard({ ...createDates('2027-01-14T01:00:00+0000'), ...settings });
	expect(card).toMatchObject({ plannedDate: '2027-01-14', plannedTime: '09:00' });
});

test('a range of days is a plan and a deadline', async () => {
	const card = await parseCard({ 'Start Date': '2027-01-14', 'Due Date': '2027-01-20 17:00:00' });
	expect(card).toMatchObject({ plannedDate: '2027-01-14', dueAt: '2027-01-20T17:00' });
});

test('a range within a day is a plan and an estimate', async () => {
	const card = await parseCard({ 'Start Date': '2027-01-14 10:00:00', 'Due Date': '2027-01-14 11:30:00' });
	expect(card).toMatchObject({ plannedTime: '10:00', estimateMin: 90, dueAt: null });
});

test('the abandoned status may have a typographic minus sign', async () => {
	expect((await parseCard({ Status: '−1' })).status).toBe('burned');
});

test('a completed repeating task starts no series', async () => {
	expect((await parseRows({ Status: 1, Repeat: 'FREQ=DAILY' })).rules).toEqual([]);
});

test('checklist lines become steps', async () => {
	const { steps } = await parseRows({ Content: '▪Passport\r▫Charger▫Socks' });
	expect(steps.map(({ text, done }) => [text, done])).toEqual([
		['Passport', true],
		['Charger', false],
		['Socks', false],
	]);
});

test('descendants become steps even when they precede their parent', async () => {
	const { cards, steps } = await parseRows(
		{ Title: 'Grandchild', taskId: 3, parentId: 2, Status: 2 },
		{ Title: 'Child', taskId: 2, parentId: 1 },
		{ Title: 'Parent', taskId: 1 },
	);
	expect(steps).toMatchObject([
		{ cardId: cards[0].id, text: 'Grandchild', done: true },
		{ cardId: cards[0].id, text: 'Child', done: false },
	]);
});

test("a subtask's notes and date are kept in its parent's notes", async () => {
	const child = { Title: 'Book', parentId: 1, Content: 'Window seat', ...createDates('2027-02-04') };
	expect((await parseRows({ taskId: 1 }, child)).cards).toMatchObject([{ notes: 'Book\n2027-02-04\nWindow seat' }]);
});

test('an open subtask of a completed task stays an open card', async () => {
	const { cards } = await parseRows({ taskId: 1, Status: 2 }, { Title: 'Child', parentId: 1 });
	expect(cards[1]).toMatchObject({ title: 'Child', status: 'open' });
});

test('a subtask whose parent is missing is a card', async () => {
	expect((await parseRows({ parentId: 99 })).cards).toHaveLength(1);
});

test('tasks that are parents of each other are both kept', async () => {
	const { cards, steps } = await parseRows({ taskId: 1, parentId: 2 }, { taskId: 2, parentId: 1 });
	expect([cards.length, steps.length]).toEqual([1, 1]);
});

test('ids do not depend on taskId, which every export renumbers', async () => {
	expect((await parseCard({ taskId: 1 })).id).toBe((await parseCard({ taskId: 7 })).id);
});

test.each([
	['2027-01-16T16:00:00+0000', '2027-01-16T23:59'],
	['2027-01-14T16:00:00+0000', null],
])('a range of whole days that ends at the midnight %s has the deadline %s', async (end, dueAt) => {
	const card = await parseCard({ 'Start Date': '2027-01-13T16:00:00+0000', 'Due Date': end, 'Is All Day': true });
	expect(card).toMatchObject({ plannedDate: '2027-01-14', dueAt });
});

describe('reminders', () => {
	const TIMED = createDates('2027-01-14 10:00:00');
	const ALL_DAY = { ...createDates('2027-01-13T16:00:00+0000'), 'Is All Day': true };
	const RANGE = { 'Start Date': '2027-01-14 10:00:00', 'Due Date': '2027-01-15 10:00:00' };

	test.each([
		['on time for a timed task', TIMED, 'PT0S', null],
		['before a timed task', TIMED, '-PT60M\nPT0S', [60, 0]],
		['at 09:00 of an all-day task', ALL_DAY, 'P0DT9H0M0S', [0]],
		['at 09:00 two days before an all-day task', ALL_DAY, '-P1DT15H0M0S', [2880]],
		['before the start of a range', RANGE, 'TRIGGER:-PT30M', [1470]],
	])('%s', async (_description, dates, text, reminderOffsets) => {
		expect(await parseCard({ ...dates, Reminder: text })).toMatchObject({ reminderOffsets, notes: '' });
	});

	test('one in the evening of an all-day task becomes its planned time', async () => {
		expect((await parseCard({ ...ALL_DAY, Reminder: 'P0DT18H0M0S' })).plannedTime).toBe('18:00');
	});

	test('a fourth is kept in the notes', async () => {
		const card = await parseCard({ ...TIMED, Reminder: '-PT5M\n-PT30M\n-PT1H\n-P1D' });
		expect(card).toMatchObject({ reminderOffsets: [60, 30, 5], notes: 'Reminder: -P1D' });
	});

	test('one on a task without a date is kept in the notes', async () => {
		expect(await parseCard({ Reminder: '-PT30M' })).toMatchObject({ notes: 'Reminder: -PT30M' });
	});
});

test('a task without a title is named and reported', async () => {
	expect(await parseRows({ Title: '' })).toMatchObject({
		cards: [{ title: 'Untitled' }],
		warnings: [{ code: 'untitled' }],
	});
});
