import Papa from 'papaparse';

import { MAX_CSV_COLUMN_COUNT, MAX_CSV_RECORD_LENGTH } from '@/config/limits';
import { parseContents, parseFirstCard, parseLines, readImportFixture } from '@/test/support/importFiles';

const mapCells = (records, transform) => records.map(record => record.map(transform));
const quoteCell = cell => `"${cell.replaceAll('"', '""')}"`;

/** Each function writes the records as a spreadsheet or an editor might. */
const WRITERS = {
	'CRLF line ends': records => Papa.unparse(records, { newline: '\r\n' }),
	'CR line ends': records => Papa.unparse(records, { newline: '\r' }),
	semicolons: records => Papa.unparse(records, { delimiter: ';' }),
	tabs: records => Papa.unparse(records, { delimiter: '\t' }),
	'every cell quoted': records => Papa.unparse(records, { quotes: true }),
	'a title above the header': records => Papa.unparse([['My tasks', ''], [], ...records]),
	'a separator hint': records => `sep=;\n${Papa.unparse(records, { delimiter: ';' })}`,
	'empty rows': records => Papa.unparse(records.flatMap(record => [record, ['', '', '']])),
	'padded cells': records => Papa.unparse(mapCells(records, cell => ` ${cell} `)),
	'spaces before quotes': records => records.map(record => record.map(quoteCell).join(', ')).join('\n'),
	'reversed columns': records => Papa.unparse(records.map(record => record.toReversed())),
	'a trailing delimiter': records => Papa.unparse(records.map(record => [...record, ''])),
	'a Markdown fence and a message around it': records =>
		`Here it is:\n\`\`\`csv\n${Papa.unparse(records)}\n\`\`\`\nSee you`,
	'a repeated header': records => Papa.unparse([...records, records.find(record => record.length > 1)]),
};

describe.each(['handful.csv', 'todoist.csv', 'ticktick.csv'])('%s', fileName => {
	test.each(Object.entries(WRITERS))('reads the same with %s', async (_description, writeRecords) => {
		const text = readImportFixture(fileName);
		const { cards, steps, rules } = await parseLines(text);
		const records = Papa.parse(text, { delimiter: ',', skipEmptyLines: true }).data;
		expect(await parseLines(writeRecords(records))).toMatchObject({ cards, steps, rules });
	});
});

test('column names match in any letter case and spelling of spaces', async () => {
	expect(await parseFirstCard('TITLE,Snooze Until', 'Call,2027-02-01')).toMatchObject({ snoozeUntil: '2027-02-01' });
});

test('a single column may have unquoted commas', async () => {
	expect(await parseFirstCard('title', 'Buy milk, eggs')).toMatchObject({ title: 'Buy milk, eggs' });
});

test('export details above the header are not mistaken for it', async () => {
	const { cards } = await parseLines('Title,My export', 'Source,Phone', 'title,notes', 'Call,Soon');
	expect(cards).toMatchObject([{ title: 'Call', notes: 'Soon' }]);
});

test.each([
	['sorted above the header', ['Call,2027-02-01', 'title,due', 'Write,2027-02-02'], 'Call, 2027-02-01', 1],
	['behind a line that looks like a fence', ['title', 'Write', '~~~', 'Call'], 'Call', 4],
])('a task %s is listed as skipped', async (_description, lines, title, lineNumber) => {
	expect((await parseLines(...lines)).warnings).toMatchObject([{ code: 'skippedLine', title, lineNumber }]);
});

test('decomposed accents are composed', async () => {
	expect(await parseFirstCard('title', 'Cafe\u0301')).toMatchObject({ title: 'Café' });
});

test('control characters are removed', async () => {
	expect(await parseFirstCard('title,notes', 'Ca\0ll,So\x1bon\x1a')).toMatchObject({ title: 'Call', notes: 'Soon' });
});

test('terminal colour codes are removed whole', async () => {
	expect(await parseFirstCard('title', '\x1b[32mCall\x1b[0m')).toMatchObject({ title: 'Call' });
});

test('padding inside a quoted cell is kept', async () => {
	expect(await parseFirstCard('title,notes', 'Call,"a, ""b"", c"')).toMatchObject({ notes: 'a, "b", c' });
});

test.each([
	[{ code: 'missingColumn', lineNumber: 1, column: 'title' }, ['name,when', 'Call,today']],
	[{ code: 'missingColumn', lineNumber: 3, column: 'title' }, ['My tasks', '', 'task,notes', 'Call,Soon']],
	[{ code: 'unknownColumn', lineNumber: 2, column: 'colour' }, ['', 'title,colour', 'Call,red']],
	[{ code: 'unknownColumn', lineNumber: 1, column: 'Due Date' }, ['Title,Due Date', 'Call,2027-01-20']],
	[{ code: 'unknownColumn', column: 'Description' }, ['Title,Description,Priority,Date', 'Call,Soon,1,2027-01-20']],
	[{ code: 'duplicateColumn', lineNumber: 1, column: 'Title' }, ['title,notes,Title', 'a,b,c']],
	[{ code: 'extraCell', lineNumber: 2, value: 'eggs' }, ['title,notes', 'Shop,milk,eggs']],
	[{ code: 'unclosedQuote', lineNumber: 3 }, ['title,notes', 'a,b', 'c,"cut sh']],
	[{ code: 'misplacedQuote', lineNumber: 2 }, ['title,notes', '"5" nails",b', 'c,d']],
	[{ code: 'missingValue', lineNumber: 3, column: 'title' }, ['title,notes', 'a,b', ',d']],
])('rejects a file with %j', async (expectedError, lines) => {
	await expect(parseLines(...lines)).rejects.toMatchObject(expectedError);
});

test('rows that sorting moved above the header are not skipped', async () => {
	const parsing = parseLines('Call,Soon,open,1', 'title,notes,status,priority', 'Write,Later,open,2');
	await expect(parsing).rejects.toMatchObject({ code: 'rowAboveHeader', lineNumber: 1 });
});

test('the line number of a bad value counts blank lines and the line breaks inside cells', async () => {
	const parsing = parseLines('title,notes,priority', 'a,"one\r\ntwo",1', '', 'b,"three\nfour",9');
	await expect(parsing).rejects.toMatchObject({ code: 'invalidValue', lineNumber: 6, column: 'priority', value: '9' });
});

test('an export of another app is rejected with the column that it lacks', async () => {
	const parsing = parseLines(readImportFixture('todoist.csv').replace('TYPE,', 'KIND,'));
	await expect(parsing).rejects.toMatchObject({ code: 'missingColumn', column: 'TYPE' });
});

test('a header with too many columns is rejected for their count, not their names', async () => {
	const parsing = parseLines('day,'.repeat(MAX_CSV_COLUMN_COUNT + 1));
	await expect(parsing).rejects.toMatchObject({ code: 'tooManyColumns', lineNumber: 1 });
});

test('rejects a row with too many columns', async () => {
	const parsing = parseLines('title', `Call${'\t'.repeat(MAX_CSV_COLUMN_COUNT)}`);
	await expect(parsing).rejects.toMatchObject({ code: 'tooManyColumns', lineNumber: 2 });
});

test.each(['x', '"" ', 'x\n'])('rejects a huge quoted cell of %j with its line', async text => {
	const parsing = parseLines('title,notes', 'a,b', `c, "${text.repeat(2 * MAX_CSV_RECORD_LENGTH)}"`);
	await expect(parsing).rejects.toMatchObject({ code: 'recordTooLong', lineNumber: 3 });
});

describe('a file of several chunks', () => {
	const notes = '设计, "", "稿"\n'.repeat(3000);
	const createText = titleLength => {
		const rows = Array.from({ length: 6 }, () => `Call, ${quoteCell(notes)}\r\n`.replaceAll('"\n', '"\r\n'));
		return `title,notes\r\n${'x'.repeat(titleLength)},\r\n${rows.join('')}`;
	};

	// A line of the notes has 23 bytes, so these lengths put the chunk boundary at each of its bytes.
	test.each(Array.from({ length: 23 }, (_, index) => index + 1))('keeps its cells whole (%#)', async titleLength => {
		const { cards } = await parseContents(createText(titleLength));
		expect(cards.slice(1).map(card => card.notes === notes)).toEqual(Array(6).fill(true));
	});

	test('keeps counting lines', async () => {
		const parsing = parseContents(`${createText(1)},no title\r\n`);
		await expect(parsing).rejects.toMatchObject({ code: 'missingValue', lineNumber: 2 + 6 * 3001 + 1 });
	});
});

describe('a file that is truncated in its last row', () => {
	test.each([
		['handful.csv', 'Learn the uk', 9],
		['todoist.csv', 'Order bu', 15],
		['ticktick.csv', '"Learn the ukulele",', 17],
	])('is rejected when it is the export %s', async (fileName, lastText, lineNumber) => {
		const text = readImportFixture(fileName);
		const parsing = parseContents(text.slice(0, text.indexOf(lastText) + lastText.length));
		await expect(parsing).rejects.toMatchObject({ code: 'truncatedFile', lineNumber });
	});

	test('is listed to check when it is a spreadsheet', async () => {
		const { warnings } = await parseLines('title,due', 'A9 sand,2027-01-20', 'A10 pa');
		expect(warnings).toMatchObject([{ code: 'incompleteRow', title: 'A10 pa', lineNumber: 3 }]);
	});

	test('is not rejected for its truncated date', async () => {
		const parsing = parseLines('title,due,notes', 'A9 sand,2027-01-20,', 'A10 paint,2027-0');
		await expect(parsing).rejects.toMatchObject({ code: 'truncatedFile', lineNumber: 3 });
	});

	test('is not reported when other rows also omit their last cells and a line break ends it', async () => {
		expect((await parseLines('title,due', 'Sand', 'Paint', '')).warnings).toEqual([]);
	});
});
