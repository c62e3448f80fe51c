import fc from 'fast-check';
import Papa from 'papaparse';

import { normalizeLabels } from '@/lib/cards/normalizeCardFields';
import { exportCsv } from '@/lib/export/exportCsv';
import { fillPatternDefaults } from '@/lib/recurrence/fillPatternDefaults';
import { buildRowSet, buildTestCard, buildTestSeries, buildTestSteps } from '@/test/support/builders';
import { createDataset } from '@/test/support/createDataset';
import { parseLines } from '@/test/support/importFiles';

const exportRows = rows => exportCsv(buildRowSet(rows));
const readRecords = rows => Papa.parse(exportRows(rows), { header: true, skipEmptyLines: true }).data;
const reimportRows = rows => parseLines(exportRows(rows));

test('starts with a byte order mark and the 18 columns', () => {
	expect(exportRows({})).toBe(
		'\ufeffid,title,notes,status,priority,due,planned,snooze_until,estimate_min,tags,people,recurrence,subtasks,source,created_at,completed_at,reschedule_count,focus_sessions\r\n',
	);
});

test('writes dates as a spreadsheet reads them', () => {
	const fields = { dueAt: '2027-03-02T23:59', isDueAllDay: true, plannedDate: '2027-01-21', plannedTime: '10:00' };
	expect(readRecords({ cards: [buildTestCard('Call', fields)] })).toMatchObject([
		{ due: '2027-03-02', planned: '2027-01-21 10:00' },
	]);
});

test('counts the focus sessions of a card', () => {
	const focusSessions = [{ cardId: 'Call' }, { cardId: 'Call' }, { cardId: null }];
	expect(readRecords({ cards: [buildTestCard('Call')], focusSessions })).toMatchObject([{ focus_sessions: '2' }]);
});

test.each(['=1+1', '+44 20', '-5 degrees', '@home', '\t=1+1', '=1\n+1'])('%j stays text in a spreadsheet', text => {
	const [record] = readRecords({ cards: [buildTestCard('Call', { id: text, title: text, notes: text })] });
	expect([record.id, record.title, record.notes]).toEqual([`'${text}`, `'${text}`, `'${text}`]);
});

test('any text re-imports unchanged', async () => {
	const fragment = fc.constantFrom(...'\'"=+-@#,;，、\\[]x稿😀', ' a', '[x] a', 'n/a', '—');
	const line = fc.array(fragment, { minLength: 1, maxLength: 6 }).map(fragments => fragments.join('').trim());
	const labels = fc.array(line, { maxLength: 3 }).map(normalizeLabels);
	const notes = fc.tuple(fc.constantFrom('', ' ', '\n'), line, line).map(([pad, a, b]) => `${pad}${a}\n\n${b}`);
	const fields = fc.record({ title: line, notes, tags: labels, people: labels });
	const property = fc.asyncProperty(fields, line, async (cardFields, stepText) => {
		const rows = { cards: [buildTestCard('card', cardFields)], steps: buildTestSteps('card', [stepText]) };
		expect(await reimportRows(rows)).toMatchObject({ cards: [{ ...cardFields }], steps: [{ text: stepText }] });
	});
	await fc.assert(property, { seed: 7, numRuns: 200 });
});

test('every column of a dataset re-imports unchanged', async () => {
	const dataset = createDataset({ openCount: 60, completedCount: 60, ruleCount: 12 });
	const rows = { ...dataset, focusSessions: [] };
	expect(readRecords(await reimportRows(rows))).toEqual(readRecords(rows));
});

test.each([
	{ freq: 'weekly', interval: 2, byWeekday: [1, 7], until: '2027-06-30' },
	{ freq: 'daily', interval: 3, isCompletionBased: true, count: 5 },
	{ freq: 'monthly', byWeekday: [1, 2, 3, 4, 5], bySetPos: -1 },
	{ freq: 'monthly', byMonthDay: 5, leadDays: 7, pausedUntil: '2027-03-01', effectiveDate: '2027-01-13' },
	{ freq: 'weekly', byWeekday: [1, 2, 3, 4, 5], usesHolidayCalendar: true },
	{ freq: 'yearly', byMonth: 2, byMonthDay: 29 },
	{ freq: 'lunarYearly', lunarMonth: 6, lunarDay: 30, lunarLeap: true },
])('the rule %j re-imports with its id', async selectors => {
	const pattern = { ...selectors, startDate: '2027-01-04' };
	const { rules } = await reimportRows(buildTestSeries('Run', pattern, { plannedDate: '2026-12-01' }));
	expect(rules).toMatchObject([{ id: 'Run', ...fillPatternDefaults(pattern) }]);
});

test('a deleted occurrence stays deleted', async () => {
	const exception = { ruleId: 'Run', occurrenceDate: '2027-01-20', kind: 'deleted' };
	const series = buildTestSeries('Run', { freq: 'daily', startDate: '2027-01-04' });
	expect((await reimportRows({ ...series, exceptions: [exception] })).exceptions).toMatchObject([exception]);
});

test.each([
	[{}, []],
	[{ title: 'Run with Lin' }, ['title']],
	[{ plannedDate: '2027-01-20' }, ['plannedDate']],
	[{ snoozeUntil: '2027-01-20' }, ['plannedDate']],
])('an occurrence with %j re-imports with the customized fields %j', async (fields, customizedFields) => {
	const { rules, cards } = buildTestSeries('Run', { freq: 'daily', startDate: '2027-01-04' });
	const link = { id: 'Run_2027-01-13', ruleId: 'Run', occurrenceDate: '2027-01-13' };
	const occurrence = buildTestCard('Run', { ...link, plannedDate: '2027-01-13', ...fields });
	const imported = await reimportRows({ rules, cards: [occurrence, ...cards] });
	expect(imported.cards[0]).toMatchObject({ ...link, customizedFields });
});
