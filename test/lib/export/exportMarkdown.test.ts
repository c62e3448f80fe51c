import { DEFAULT_SETTINGS } from '@/config/defaults';
import { buildDeadline } from '@/lib/cards/deadline';
import { escapeMarkdown, exportMarkdown } from '@/lib/export/exportMarkdown';
import { addRows, createEmptyTables } from '@/lib/tables/addRows';
import { buildDoneCard, buildStep, EARLIER_INSTANT } from '@/test/support/backupBuilders';
import { buildTestCard, buildTestSeries, buildTestSteps } from '@/test/support/builders';

function exportRows(rows, language = 'en') {
	const tables = addRows(createEmptyTables(DEFAULT_SETTINGS), rows);
	return exportMarkdown(tables, '2027-01-13', { language, languageTag: language, uses24HourClock: true });
}

test('cards are listed by bucket, then snoozed, then done with the latest date first', () => {
	const cards = [
		buildDoneCard('Send the invoice', '2027-01-04'),
		buildDoneCard('Book the dentist', '2027-01-12'),
		buildTestCard('Learn the ukulele'),
		buildTestCard('Buy napkins', { snoozeUntil: '2027-02-01' }),
		buildTestCard('Renew the passport', buildDeadline('2027-03-02', null)),
		buildTestCard('Call the bank', { plannedDate: '2027-01-14', plannedTime: '10:00' }),
		buildTestCard('Water the plants', { plannedDate: '2027-01-13' }),
	];
	expect(exportRows({ cards }).split('\n\n')).toEqual([
		'# Handful',
		'Exported 2027-01-13',
		'## Today',
		'- [ ] Water the plants — Planned 2027-01-13',
		'## This week',
		'- [ ] Call the bank — Planned 2027-01-14 10:00',
		'## Someday',
		'- [ ] Renew the passport — Due 2027-03-02',
		'## No date',
		'- [ ] Learn the ukulele',
		'## Snoozed',
		'- [ ] Buy napkins — Snoozed until 2027-02-01',
		'## Done',
		'### 2027-01-12',
		'- [x] Book the dentist',
		'### 2027-01-04',
		'- [x] Send the invoice\n',
	]);
});

test('steps are a nested checklist', () => {
	const steps = [buildStep('Read', 'Review', { done: true }), buildStep('Reply', 'Review', { order: 1 })];
	expect(exportRows({ cards: [buildTestCard('Review')], steps })).toContain(
		'- [ ] Review\n  - [x] Read\n  - [ ] Reply\n',
	);
});

test('notes are a nested quote that cannot start a section', () => {
	const cards = [buildTestCard('Review', { notes: 'First\r\n## Second' })];
	expect(exportRows({ cards })).toContain('- [ ] Review\n  > First  \n  > \\## Second  \n');
});

test('priority, estimate, tags and people follow the title', () => {
	const cards = [buildTestCard('评审稿', { priority: 2, estimateMin: 30, tags: ['设计'], people: ['Lin'] })];
	expect(exportRows({ cards })).toContain('- [ ] 评审稿 — !! · 30 min · #设计 · @Lin\n');
});

test('a series appears once, with its rule and its steps', () => {
	const series = buildTestSeries('Stretch', { freq: 'daily', startDate: '2027-01-01' });
	expect(exportRows({ ...series, steps: buildTestSteps('Stretch', ['Neck']) })).toMatch(
		/## Today\n\n- \[ \] Stretch — Planned 2027-01-13 · Every day\n {2}- \[ \] Neck\n$/,
	);
});

test('burned cards are omitted', () => {
	const cards = [buildTestCard('Burned', { status: 'burned', burnedAt: EARLIER_INSTANT })];
	expect(exportRows({ cards })).toBe('# Handful\n\nExported 2027-01-13\n\nNo cards.\n');
});

test('headings follow the language', () => {
	expect(exportRows({ cards: [buildTestCard('评审稿')] }, 'zh-Hans')).toContain('## 无日期');
});

test.each([
	['<img src=x>', '\\<img src=x\\>'],
	['![a](b)', '!\\[a\\](b)'],
	['*bold* _it_ `code` ~~gone~~', '\\*bold\\* \\_it\\_ \\`code\\` \\~\\~gone\\~\\~'],
	['C:\\new &amp;', 'C:\\\\new \\&amp;'],
	['1. first', '1\\. first'],
	['---', '\\---'],
	['two\nlines', 'two lines'],
	['snake_case, R&D, C# and 3.5', 'snake_case, R&D, C# and 3.5'],
])('%j stays text', (text, expected) => {
	expect(escapeMarkdown(text)).toBe(expected);
});

test.each([
	[{ freq: 'daily', pausedUntil: '2027-02-01' }, 'Paused until 2027-02-01'],
	[{ freq: 'monthly', leadDays: 7 }, 'Comes up 7 days ahead'],
	[{ freq: 'weekly', byWeekday: [1, 2, 3, 4, 5], usesHolidayCalendar: true }, 'China’s workdays'],
])('a series with %j says "%s"', (pattern, expectedText) => {
	const series = buildTestSeries('Rent', { ...pattern, startDate: '2027-01-25' }, buildDeadline('2027-01-25', null));
	expect(exportRows(series)).toContain(expectedText);
});
