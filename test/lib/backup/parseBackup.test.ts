import { readFileSync } from 'node:fs';

import { MAX_NOTES_LENGTH, MAX_STEP_COUNT } from '@/config/limits';
import { parseBackupDocument } from '@/lib/backup/parseBackup';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { buildBackup, buildLinkedRows, buildStep } from '@/test/support/backupBuilders';
import { buildTestCard } from '@/test/support/builders';

const backup = buildBackup(buildLinkedRows());
const text = serializeBackup(backup);

const parseBackup = input => parseBackupDocument(JSON.parse(input));

function editBackup(edit) {
	const document = JSON.parse(text);
	edit(document);
	return JSON.stringify(document);
}

function expectRejection(input, details) {
	expect(() => parseBackup(input)).toThrow(expect.objectContaining({ name: 'ImportError', ...details }));
}

test('a serialized backup parses to the same contents', () => {
	expect(parseBackup(text)).toEqual(backup);
});

test('an empty backup parses', () => {
	expect(parseBackup(serializeBackup(buildBackup()))).toEqual(buildBackup());
});

test('a backup that an editor reformatted with CRLF line endings parses', () => {
	expect(parseBackup(JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n'))).toEqual(backup);
});

test.each(['2027-01-11T14:00:00Z', '2027-01-11T19:30:00.000+05:30'])('the instant %s is converted to UTC', instant => {
	const input = editBackup(document => (document.cards[0].updatedAt = instant));
	expect(parseBackup(input).cards[0].updatedAt).toBe('2027-01-11T14:00:00.000Z');
});

test('a NUL character is removed, so that SQLite keeps the text after it', () => {
	const input = editBackup(document => (document.cards[0].notes = 'before\0after'));
	expect(parseBackup(input).cards[0].notes).toBe('beforeafter');
});

test('a lunar rule that starts outside the lunar table is rejected', () => {
	const input = editBackup(({ rules }) => Object.assign(rules[0], { freq: 'lunarYearly', startDate: '2200-01-01' }));
	expectRejection(input, { code: 'invalidBackupField', column: 'rules[0].startDate' });
});

test('the sample backup of format version 1 parses', () => {
	// Version 1 left out the selectors that `startDate` implies.
	const rules = backup.rules.map(rule => ({ ...rule, byMonthDay: null }));
	expect(parseBackup(readFileSync('test/fixtures/backup/version1.json', 'utf8'))).toEqual({ ...backup, rules });
});

test.each(['[]', '{}', 'null', '{"format":"other","version":1}'])('%s is rejected as not a backup', input => {
	expectRejection(input, { code: 'notBackup' });
});

test('a newer version is rejected whatever its structure', () => {
	expectRejection('{"format":"handful-backup","version":99}', { code: 'newerBackupVersion', value: '99' });
});

test('a missing table is rejected instead of being read as empty', () => {
	const input = editBackup(document => delete document.steps);
	expectRejection(input, { code: 'invalidBackupField', column: 'steps', value: null });
});

test.each([
	['cards', 'title', ''],
	['cards', 'title', 'x'.repeat(201)],
	['cards', 'id', 'a\0b'],
	['cards', 'priority', 4],
	['cards', 'estimateMin', 0],
	['cards', 'estimateMin', 1441],
	['cards', 'plannedDate', '2027-02-29'],
	['cards', 'plannedTime', '24:30'],
	['cards', 'dueAt', '2027-01-15T17:00Z'],
	['cards', 'createdAt', '2027-01-04'],
	['rules', 'interval', 0],
	['rules', 'byMonthDay', 0],
	['locationReminders', 'lat', 91],
])('%s.%s with an invalid value is rejected with its path (%#)', (tableName, field, value) => {
	const input = editBackup(document => (document[tableName][0][field] = value));
	expectRejection(input, { code: 'invalidBackupField', column: `${tableName}[0].${field}`, value: String(value) });
});

test('a setting out of range is rejected with its path', () => {
	const input = editBackup(document => (document.settings.closingTime = '17:00'));
	expectRejection(input, { code: 'invalidBackupField', column: 'settings.closingTime', value: '17:00' });
});

test('a done card without a completion date is rejected', () => {
	const input = editBackup(document => (document.cards[2].doneDate = null));
	expectRejection(input, { code: 'invalidBackupField', column: 'cards[2].doneDate' });
});

test.each(['cards', 'steps', 'rules', 'exceptions', 'hands', 'focusSessions', 'locationReminders'])(
	'a duplicate row in %s is rejected',
	tableName => {
		const input = editBackup(document => document[tableName].push(document[tableName][0]));
		expectRejection(input, { code: 'duplicateId', column: tableName });
	},
);

test.each([
	['cards', 'ruleId', 'missing'],
	['cards', 'locationId', 'missing'],
	['steps', 'cardId', 'missing'],
	['exceptions', 'ruleId', 'missing'],
	['hands', 'cardIds', ['missing']],
	['focusSessions', 'cardId', 'missing'],
	['locationReminders', 'cardId', 'missing'],
])('a dangling reference in %s.%s is rejected', (tableName, field, reference) => {
	const input = editBackup(document => (document[tableName][0][field] = reference));
	expectRejection(input, { code: 'danglingReference', column: `${tableName}[0].${field}`, value: 'missing' });
});

describe('limits', () => {
	function serializeCard(notesLength, stepCount) {
		const steps = Array.from({ length: stepCount }, (_, order) => buildStep(`step-${order}`, 'card', { order }));
		return serializeBackup(buildBackup({ cards: [buildTestCard('card', { notes: 'x'.repeat(notesLength) })], steps }));
	}

	test('a card at both limits parses', () => {
		expect(parseBackup(serializeCard(MAX_NOTES_LENGTH, MAX_STEP_COUNT)).steps).toHaveLength(MAX_STEP_COUNT);
	});

	test('notes over the limit are rejected', () => {
		expectRejection(serializeCard(MAX_NOTES_LENGTH + 1, 0), { code: 'notesTooLong', column: 'cards[0].notes' });
	});

	test('steps over the limit are rejected', () => {
		expectRejection(serializeCard(0, MAX_STEP_COUNT + 1), { code: 'tooManySteps', value: 'card' });
	});
});
