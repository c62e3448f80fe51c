import { assignField } from '@/lib/import/appCsv/columnMatch';
import { readColumnMatch } from '@/lib/import/readImportFiles';
import { createImportFile } from '@/test/fakes/import/FakeFilePicker';
import { parseContents, readImportFixture } from '@/test/support/importFiles';

const suggestMatch = text => readColumnMatch(createImportFile('Tasks.csv', text));
const listFields = match => match.columns.map(column => column.field);

async function parseMatched(text, editMatch = match => match) {
	return parseContents(text, { columnMatch: editMatch(await suggestMatch(text)) });
}

test.each([
	['Task, Due Date, Notes, Project', ['title', 'due', 'notes', 'tags']],
	['任务, 截止日期, 备注', ['title', 'due', 'notes']],
	['任务，截止日期，备注', ['title', 'due', 'notes']],
	['Title,Description,Priority,Date', ['title', 'notes', 'priority', 'planned']],
	['Name;Done?;Estimate (min);Colour', ['title', 'status', 'estimate_min', 'notes']],
	['Name,Title,Deadline,End date', ['notes', 'title', 'due', 'notes']],
])('suggests fields for the header %s', async (header, expectedFields) => {
	expect(listFields(await suggestMatch(header))).toEqual(expectedFields);
});

test('suggests the first column of text as the title when no name does', async () => {
	expect(listFields(await suggestMatch('Nr,Aufgabe,Ort\n1,Anrufen,Büro'))).toEqual(['notes', 'title', 'notes']);
});

test('shows the first distinct values of a column', async () => {
	const { columns } = await suggestMatch('Task,Project\na,Home\nb,-\nc,Home\nd,Work\ne,Car\nf,Garden');
	expect(columns[1].sampleValues).toEqual(['Home', 'Work', 'Car']);
});

test('finds the header under a title', async () => {
	expect((await suggestMatch('Tasks\n\nWas,Wann\nAnrufen,heute')).headerLineNumber).toBe(3);
});

test('does not take a row for the header because one of its values is a column name', async () => {
	expect((await suggestMatch('Chore,Room,Stage\nSweep,Hall,Started\nPaint,Hall,Planned')).headerLineNumber).toBe(1);
});

test.each([
	['Estimate (h)', 120],
	['Duration (hours)', 120],
	['时长（小时）', 120],
	['Estimate (min)', 2],
	['Duration (days)', null],
])('2 under %s is an estimate of %j minutes', async (columnName, estimateMin) => {
	expect((await parseMatched(`Task,${columnName}\nPaint,2`)).cards).toMatchObject([{ estimateMin }]);
});

test('names a column that has values and no header cell', async () => {
	expect((await suggestMatch('Task,\nCall,Soon')).columns[1].name).toBe('Column 2');
});

test('a field that takes one column moves its previous column to the notes', async () => {
	expect(listFields(assignField(await suggestMatch('Task,Due,When'), 2, 'due'))).toEqual(['title', 'notes', 'due']);
});

test('matched columns fill their fields', async () => {
	const { cards } = await parseMatched('Task, Due Date, Notes, Project\nPaint, 2027-01-20, Two coats, Home');
	expect(cards).toMatchObject([{ title: 'Paint', dueAt: '2027-01-20T23:59', notes: 'Two coats', tags: ['Home'] }]);
});

test('a further column joins the notes under its name', async () => {
	const { cards } = await parseMatched('title,notes,Remarks\nPaint,Two coats,Ask Lin');
	expect(cards[0].notes).toBe('Two coats\nRemarks: Ask Lin');
});

test('several columns can be tags', async () => {
	expect((await parseMatched('Task,Project,Labels\nPaint,Home,diy')).cards[0].tags).toEqual(['Home', 'diy']);
});

test('a skipped column is left out', async () => {
	const { cards } = await parseMatched('Task,Colour\nPaint,Red', match => assignField(match, 1, null));
	expect(cards[0].notes).toBe('');
});

test('a value that its field cannot hold is kept in the notes and reported', async () => {
	expect(await parseMatched('Task,Due Date\nPaint,after Easter')).toMatchObject({
		cards: [{ dueAt: null, notes: 'Due Date: after Easter' }],
		warnings: [{ code: 'unreadableValue', lineNumber: 2 }],
	});
});

test('a row of totals is reported', async () => {
	const { warnings } = await parseMatched('Task,Minutes\nPaint,90\nTotal,90');
	expect(warnings).toMatchObject([{ code: 'totalRow', lineNumber: 3 }]);
});

test('a row without a title is named and reported', async () => {
	expect((await parseMatched('Task,Notes\n,Two coats')).warnings).toMatchObject([{ code: 'untitled' }]);
});

test('a list without a header keeps its first line', async () => {
	const { cards } = await parseMatched('Call Mum\nBuy milk, eggs\nPaint', match => ({ ...match, hasHeader: false }));
	expect(cards.map(card => card.title)).toEqual(['Call Mum', 'Buy milk, eggs', 'Paint']);
});

test("the app's export with a further column keeps its ids and repeats", async () => {
	const text = readImportFixture('handful.csv');
	const { cards, rules } = await parseContents(text);
	expect(await parseMatched(text.replace('focus_sessions', 'focus_sessions,Remarks'))).toMatchObject({ cards, rules });
});
