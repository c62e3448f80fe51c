import { MAX_ERROR_ENTRY_COUNT } from '@/lib/errorEntries';
import { readErrorLog, recordError, shareErrorLog } from '@/services/app/errorLog';
import { createTestAdapters } from '@/test/support/startTestApp';

let fakes;

beforeEach(async () => {
	fakes = await createTestAdapters();
});

async function readSharedText() {
	await shareErrorLog(fakes);
	return new TextDecoder().decode(fakes.fileSharer.sharedFiles.at(-1).bytes);
}

test('the shared log names the time, the operation and a known cause', async () => {
	recordError(
		fakes,
		'runAction',
		Object.assign(new Error('Error code 13: database or disk is full'), { code: 'ERR_SQLITE' }),
	);
	expect(await readSharedText()).toContain(
		'2027-01-13T14:00:00.000Z runAction (1x)\nError: ERR_SQLITE: database or disk is full',
	);
});

test.each([
	['a message', new Error('Cannot schedule "See the oncologist"')],
	['a message with a line like a stack frame', new Error('Notes:\n    at the oncologist (room:1:2)')],
	['a thrown string', 'See the oncologist'],
	['a code', Object.assign(new Error(), { code: 'See the oncologist' })],
])('card text in %s stays out of the log', async (_, error) => {
	recordError(fakes, 'test', error);
	expect(await readSharedText()).not.toContain('oncologist');
});

test('a new entry evicts the oldest', async () => {
	for (let index = 0; index <= MAX_ERROR_ENTRY_COUNT; index++) recordError(fakes, `source${index}`, new Error());
	const entries = await readErrorLog(fakes);
	expect([entries.length, entries.at(-1).source]).toEqual([MAX_ERROR_ENTRY_COUNT, 'source1']);
});

test('a recurring error is one entry with a count', async () => {
	for (let index = 0; index < 3; index++) recordError(fakes, 'test', new Error());
	expect(await readErrorLog(fakes)).toMatchObject([{ count: 3 }]);
});

test('the log persists across a relaunch', async () => {
	recordError(fakes, 'test', new Error());
	await readErrorLog(fakes);
	expect(await readErrorLog({ ...fakes })).toMatchObject([{ source: 'test' }]);
});

test('the log works while flag storage fails', async () => {
	fakes.flagStorage.fault = 'failing';
	recordError(fakes, 'test', new Error());
	expect(await readErrorLog(fakes)).toHaveLength(1);
});
