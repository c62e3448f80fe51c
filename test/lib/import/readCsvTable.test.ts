import Papa from 'papaparse';

import { parseFirstCard, parseLines, readImportFixture } from '@/test/support/importFiles';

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

test('decomposed accents are composed', async () => {
	expect(await parseFirstCard('title', 'Cafe\u0301')).toMatchObject({ title: 'Café' });
});

test('control characters are removed', async () => {
	expect(await parseFirstCard('title,notes', 'Ca\0ll,So\x1bon\x1a')).toMatchObject({ title: 'Call', notes: 'Soon' });
});

test('padding inside a quoted cell is kept', async () => {
	expect(await parseFirstCard('title,notes', 'Call,"a, ""b"", c"')).toMatchObject({ notes: 'a, "b", c' });
});

test.each([
	[{ code: 'missingColumn', lineNumber: 1, column: 'title' }, ['name,when', 'Call,today']],
	[{ code: 'missingColumn', lineNumber: 3, column: 'title' }, ['My tasks', '', 'task,notes', 'Call,Soon']],
	[{ code: 'unknownColumn', lineNumber: 2, column: 'colour' }, ['', 'title,colour', 'Call,red']],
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
