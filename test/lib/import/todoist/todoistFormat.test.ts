import { parseFiles, parseFirstCard, parseLines, readImportFixture } from '@/test/support/importFiles';

const parseDate = (text, language = 'en') =>
	parseLines('TYPE,CONTENT,DATE,DATE_LANG', `task,Call,"${text}",${language}`);

test('reads a task with its label, duration, deadline and comment', async () => {
	expect(await parseFirstCard(readImportFixture('todoist.csv'))).toMatchObject({
		title: 'Renew the passport',
		notes: 'Two photos, matte.\n\nThe office closes at noon on Fridays.',
		tags: ['admin'],
		people: [],
		estimateMin: 45,
		dueAt: '2027-03-02T23:59',
		plannedDate: null,
		source: 'import',
	});
});

test('the section becomes a tag and the assignee a person', async () => {
	const { cards } = await parseLines(readImportFixture('todoist.csv'));
	expect(cards[4]).toMatchObject({ title: 'Feed the lemon tree', tags: ['Garden'], people: ['Lin'] });
});

test('priority 1 is the highest', async () => {
	const { cards } = await parseLines(
		'TYPE,CONTENT,PRIORITY',
		'task,a,1',
		'task,b,2',
		'task,c,3',
		'task,d,4',
		'task,e,',
	);
	expect(cards.map(card => card.priority)).toEqual([3, 2, 1, 0, 0]);
});

test('an email address is not a label', async () => {
	const card = await parseFirstCard('TYPE,CONTENT', 'task,Write to kim@example.com @work');
	expect(card).toMatchObject({ title: 'Write to kim@example.com', tags: ['work'] });
});

test('a Markdown link leaves its text in the title and its address in the notes', async () => {
	const card = await parseFirstCard('TYPE,CONTENT', 'task,* Read [the guide](https://example.com/a)');
	expect(card).toMatchObject({ title: 'Read the guide', notes: 'https://example.com/a' });
});

test('subtasks at every depth become steps of their top task', async () => {
	const { cards, steps } = await parseLines('TYPE,CONTENT,INDENT', 'task,a,1', 'task,b,2', 'task,c,3', 'task,d,1');
	expect(steps).toMatchObject([
		{ cardId: cards[0].id, text: 'b' },
		{ cardId: cards[0].id, text: 'c' },
	]);
});

test('an indented task at the start of a section is a card', async () => {
	const { cards } = await parseLines('TYPE,CONTENT,INDENT', 'task,a,1', 'section,Next,', 'task,b,2');
	expect(cards.map(card => card.title)).toEqual(['a', 'b']);
});

test("a subtask's date and description are kept in the notes", async () => {
	const header = 'TYPE,CONTENT,INDENT,DATE,DESCRIPTION';
	expect(await parseLines(header, 'task,Trip,1,,', 'task,Book,2,4 Feb,Window seat')).toMatchObject({
		cards: [{ notes: 'Book\n4 Feb\nWindow seat' }],
		warnings: [{ code: 'subtaskDetails', value: 'Book' }],
	});
});

test('an attachment is kept as a link', async () => {
	const comment = 'note,"See [[file {""file_name"":""a.pdf"",""file_url"":""https://example.com/a.pdf""}]]"';
	const card = await parseFirstCard('TYPE,CONTENT', 'task,Sign', comment);
	expect(card.notes).toBe('See\n\nAttachment: a.pdf https://example.com/a.pdf');
});

test('a comment on the project becomes a card', async () => {
	expect(await parseLines('TYPE,CONTENT', 'note,The gate code is in the drawer')).toMatchObject({
		cards: [{ title: 'The gate code is in the drawer' }],
		warnings: [{ code: 'projectComment' }],
	});
});

test('a column that Todoist adds later is ignored, also in separator rows', async () => {
	const { cards } = await parseLines('TYPE,CONTENT,IS_COLLAPSED', ',,false', 'task,Call,false');
	expect(cards).toMatchObject([{ title: 'Call' }]);
});

test('rejects an unknown row type', async () => {
	const parsing = parseLines('TYPE,CONTENT', 'Total,12');
	await expect(parsing).rejects.toMatchObject({ code: 'invalidValue', lineNumber: 2, column: 'TYPE' });
});

test.each([
	['2027-01-20 10:00', '2027-01-20', '10:00'],
	['in 5 days', '2027-01-18', null],
	['3 days ago', '2027-01-10', null],
	['Jan 15 at 3pm', '2027-01-15', '15:00'],
	['3 Sep', '2027-09-03', null],
	['25/3', '2027-03-25', null],
	['1月20日', '2027-01-20', null],
])('the date %s is planned for %s', async (text, plannedDate, plannedTime) => {
	expect(await parseDate(text)).toMatchObject({ cards: [{ plannedDate, plannedTime, dueAt: null }], warnings: [] });
});

test('a date without a year that has just passed is overdue, not a year away', async () => {
	expect(await parseDate('4 Jan')).toMatchObject({
		cards: [{ plannedDate: '2027-01-04' }],
		warnings: [{ code: 'assumedPastDate', value: '2027-01-04' }],
	});
});

test.each([
	['every Friday', { freq: 'weekly', byWeekday: [5], startDate: '2027-01-15' }],
	['ev mon, fri @ 20:00', { freq: 'weekly', byWeekday: [1, 5], startDate: '2027-01-15' }],
	['every 15', { freq: 'monthly', byMonthDay: 15 }],
	['every! 3 days', { freq: 'daily', interval: 3, isCompletionBased: true }],
	['after 10 days', { freq: 'daily', interval: 10, isCompletionBased: true }],
	['every day ending 3 Feb', { freq: 'daily', until: '2027-02-03' }],
])('%s becomes a rule', async (text, expectedRule) => {
	expect((await parseDate(text)).rules).toMatchObject([expectedRule]);
});

test('a recurrence that does not say when it falls is reported', async () => {
	expect((await parseDate('every year')).warnings).toMatchObject([{ code: 'assumedStartDate', value: '2027-01-13' }]);
});

test.each([
	['every 3 hours', 'en', 'unsupportedRecurrence', 'Repeat: every 3 hours'],
	['every 2, 15, 27', 'en', 'unsupportedRecurrence', 'Repeat: every 2, 15, 27'],
	['5/3', 'en', 'unreadableDate', 'Date: 5/3'],
	['4 mar', 'es', 'unreadableDate', 'Date: 4 mar'],
])('%s in language %s is kept in the notes', async (text, language, code, notes) => {
	expect(await parseDate(text, language)).toMatchObject({
		cards: [{ plannedDate: null, notes }],
		warnings: [{ code }],
	});
});

describe('projects', () => {
	const PROJECT = 'TYPE,CONTENT,INDENT,DATE\ntask,Plan,1,whenever\ntask,Book,2,\n';

	test.each(['Home.csv', 'Home (2).csv', 'Home [2203306141].csv'])('%s is tagged with its project', async fileName => {
		expect((await parseFiles({ [fileName]: PROJECT })).cards[0].tags).toEqual(['Home']);
	});

	test('equal tasks of two projects are separate cards with their own steps', async () => {
		const { cards, steps } = await parseFiles({ 'Home.csv': PROJECT, 'Work.csv': PROJECT });
		expect(new Set(steps.map(step => step.cardId))).toEqual(new Set([cards[0].id, cards[1].id]));
		expect(cards[0].id).not.toBe(cards[1].id);
	});

	test('a warning names its file', async () => {
		const { warnings } = await parseFiles({ 'Home.csv': PROJECT, 'Work.csv': PROJECT });
		expect(warnings.map(warning => warning.fileName)).toEqual(['Home.csv', 'Work.csv']);
	});

	test.each([
		[{ code: 'truncatedFile', fileName: 'Work.csv' }, 'Work.csv', `${PROJECT}task,Pa`],
		[{ code: 'notTodoistProject', fileName: 'Sheet.csv' }, 'Sheet.csv', 'title\nCall'],
		[{ code: 'duplicateProject', value: 'Home' }, 'Home (1).csv', PROJECT],
	])('a second file is rejected with %j', async (expectedError, fileName, text) => {
		await expect(parseFiles({ 'Home.csv': PROJECT, [fileName]: text })).rejects.toMatchObject(expectedError);
	});
});
