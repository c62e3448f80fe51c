import { MAX_NOTES_LENGTH, MAX_STEP_COUNT, MAX_TITLE_LENGTH } from '@/config/limits';
import { parseFirstCard, parseLines, readImportFixture } from '@/test/support/importFiles';

test('reads every column', async () => {
	expect(await parseFirstCard(readImportFixture('handful.csv'))).toMatchObject({
		id: 'card-passport',
		title: 'Renew the passport',
		notes: 'Two photos, matte.\nBring the old one.',
		status: 'open',
		priority: 3,
		dueAt: '2027-03-02T23:59',
		isDueAllDay: true,
		plannedDate: '2027-01-21',
		plannedTime: '10:00',
		estimateMin: 45,
		tags: ['admin', 'travel'],
		source: 'typed',
		createdAt: '2027-01-04T08:15:00.000Z',
		rescheduleCount: 2,
	});
});

test('only the title is required', async () => {
	expect(await parseFirstCard('title', 'Call')).toMatchObject({ status: 'open', source: 'import', priority: 0 });
});

test('subtasks become steps, with or without boxes and bullets', async () => {
	const { steps } = await parseLines('title,subtasks', 'Pack,"[x] Passport\n- [ ] Charger\n\nSocks"');
	expect(steps).toMatchObject([
		{ text: 'Passport', done: true, order: 0 },
		{ text: 'Charger', done: false, order: 1 },
		{ text: 'Socks', done: false, order: 2 },
	]);
});

test.each(['home, deep work', 'home;deep work', '#home #deep work', 'home、deep work、HOME'])(
	'%s is two tags',
	async tags => {
		expect((await parseFirstCard('title,tags', `Call,"${tags}"`)).tags).toEqual(['home', 'deep work']);
	},
);

test('a completion time without a status marks the card done on that local date', async () => {
	const card = await parseFirstCard('title,completed_at', 'Call,2027-01-09T02:00:00Z');
	expect(card).toMatchObject({ status: 'done', doneAt: '2027-01-09T02:00:00.000Z', doneDate: '2027-01-08' });
});

test('an open card keeps its completion time in the notes', async () => {
	const card = await parseFirstCard('title,status,completed_at', 'Call,Open,2027-01-09');
	expect(card).toMatchObject({ status: 'open', doneAt: null, notes: 'Completed: 2027-01-09' });
});

test.each(['90', '90.0', '9e1', '９０', '89,5', '90 min', '1.5h', '1 h 30 min', '1:30', '90分钟', '1小时30分'])(
	'the estimate %s is 90 minutes',
	async estimate => {
		expect((await parseFirstCard('title;estimate_min', `Call;${estimate}`)).estimateMin).toBe(90);
	},
);

test.each(['n/a', 'N/A', '-', '—'])('%s is an empty cell', async text => {
	const card = await parseFirstCard('title,notes,due,estimate_min,tags,recurrence', `Call${`,${text}`.repeat(5)}`);
	expect(card).toMatchObject({ notes: '', dueAt: null, estimateMin: null, tags: [], ruleId: null });
});

test.each([
	['In progress', 'open'],
	['已完成', 'done'],
	['TRUE', 'done'],
	['Cancelled', 'burned'],
])('the status %s is %s', async (text, status) => {
	expect((await parseFirstCard('title,status', `Call,${text}`)).status).toBe(status);
});

test.each([
	['priority', '4'],
	['status', 'maybe'],
	['status', 'constructor'],
	['estimate_min', '-5'],
	['estimate_min', '1.200'],
	['estimate_min', 'NaN'],
	['reschedule_count', '1.5'],
])('rejects the %s %s', async (column, value) => {
	const parsing = parseLines(`title,${column}`, `Call,${value}`);
	await expect(parsing).rejects.toMatchObject({ code: 'invalidValue', lineNumber: 2, column, value });
});

test('rejects an id that is used twice', async () => {
	const parsing = parseLines('id,title', 'a,Call', 'a,Write');
	await expect(parsing).rejects.toMatchObject({ code: 'duplicateId', lineNumber: 3, value: 'a' });
});

test('equal row numbers in two files are different cards', async () => {
	const [first, second] = [await parseFirstCard('id,title', '1,Call'), await parseFirstCard('id,title', '1,Write')];
	expect(first.id).not.toBe(second.id);
});

test('identical rows without ids are separate cards', async () => {
	const { cards } = await parseLines('title', 'Call', 'Call');
	expect(new Set(cards.map(card => card.id)).size).toBe(2);
});

test('a copy of an exported repeating row gets a rule of its own', async () => {
	const { rules } = await parseLines('id,title,recurrence', 'a,Run,FREQ=DAILY;X-ID=r1', 'b,Read,FREQ=DAILY;X-ID=r1');
	expect(new Set(rules.map(rule => rule.id)).size).toBe(2);
});

test('a snoozed repeating row starts after its snooze', async () => {
	const { rules } = await parseLines('title,recurrence,snooze_until', 'Run,FREQ=WEEKLY;BYDAY=TU,2027-02-01');
	expect(rules[0].startDate).toBe('2027-02-02');
});

describe('limits', () => {
	test('a long title is cut between characters and kept whole in the notes', async () => {
		const title = '😀'.repeat(MAX_TITLE_LENGTH);
		expect(await parseLines('title', title)).toMatchObject({
			cards: [{ title: `${'😀'.repeat(99)}…`, notes: title }],
			warnings: [{ code: 'titleShortened', lineNumber: 2 }],
		});
	});

	test('steps beyond the limit are kept in the notes', async () => {
		const stepLines = Array.from({ length: MAX_STEP_COUNT + 1 }, (_, index) => `Step ${index}`);
		const { cards, steps } = await parseLines('title,subtasks', `Pack,"${stepLines.join('\n')}"`);
		expect([steps.length, cards[0].notes]).toEqual([MAX_STEP_COUNT, `[ ] Step ${MAX_STEP_COUNT}`]);
	});

	test('an estimate of more than a day is kept in the notes', async () => {
		const card = await parseFirstCard('title,estimate_min', 'Paint,3000');
		expect(card).toMatchObject({ estimateMin: null, notes: 'Estimate: 3000 min' });
	});

	test('notes over the limit are rejected with their line', async () => {
		const parsing = parseLines('title,notes', `Read,${'x'.repeat(MAX_NOTES_LENGTH + 1)}`);
		await expect(parsing).rejects.toMatchObject({ code: 'notesTooLong', lineNumber: 2 });
	});
});
