import Papa from 'papaparse';

import { TICKTICK_COLUMNS } from '@/lib/import/ticktick/ticktickRows';
import { importCards } from '@/services/import/importCards';
import { previewFiles } from '@/services/import/previewImport';
import { createImportFile } from '@/test/fakes/import/FakeFilePicker';
import { buildTestCard } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const CREATED_AT = '2026-12-12T09:00:00.000Z';
const COMPLETION = { Status: 2, 'Completed Time': '2027-01-12T10:00:00+0000' };

const previewFile = (app, file) => previewFiles(app.context, [file]);
const listNewTitles = async (app, file) => (await previewFile(app, file)).rows.cards.map(card => card.title);

async function startAppWithImport(file) {
	const app = await startTestApp();
	await importCards(app.context, (await previewFile(app, file)).rows);
	return app;
}

describe('a newer TickTick backup', () => {
	function createBackup(...rows) {
		const data = rows.map(row => ({
			'List Name': 'Home',
			Title: 'Paint',
			Status: 0,
			'Created Time': CREATED_AT,
			...row,
		}));
		return createImportFile('TickTick.csv', Papa.unparse({ fields: TICKTICK_COLUMNS, data }));
	}

	test.each([
		['completed', COMPLETION],
		['moved to another list', { 'List Name': 'Garage' }],
		['renamed', { Title: 'Paint the door' }],
	])('does not add a task that was since %s', async (_description, change) => {
		const app = await startAppWithImport(createBackup({}));
		expect(await listNewTitles(app, createBackup(change))).toEqual([]);
	});

	test('adds a task of the same title that was created later', async () => {
		const app = await startAppWithImport(createBackup({}));
		const file = createBackup(COMPLETION, { 'Created Time': '2027-01-12T11:00:00+0000' });
		expect((await previewFile(app, file)).rows.cards).toMatchObject([{ status: 'open' }]);
	});

	test('distinguishes tasks that were created in the same second', async () => {
		const app = await startAppWithImport(createBackup({}));
		expect(await listNewTitles(app, createBackup({ Title: 'Sand' }, COMPLETION))).toEqual(['Sand']);
	});

	test('adds only the new history of a repeating task that moved', async () => {
		const app = await startAppWithImport(createBackup({ Repeat: 'FREQ=DAILY' }));
		const file = createBackup(COMPLETION, { Repeat: 'FREQ=DAILY', 'List Name': 'Garage' });
		expect((await previewFile(app, file)).rows).toMatchObject({ cards: [{ status: 'done' }], rules: [] });
	});

	test('recognizes a card that version 1.0 imported and the user renamed', async () => {
		const card = buildTestCard('ticktick-d6131f58bcd209c7-1', { title: 'Renamed', createdAt: CREATED_AT });
		const app = await startTestApp({ rows: { cards: [card] } });
		expect(await listNewTitles(app, createBackup(COMPLETION))).toEqual([]);
	});
});

describe('a Todoist project', () => {
	/** The ids that version 1.0 gave to the tasks "Plan" and "Paint". */
	const LEGACY_ROWS = {
		cards: ['todoist-4c96cf942132bf6a-1', 'todoist-7399df0570ffad68-1'].map(id => buildTestCard(id)),
	};

	const createProject = (name, ...titles) =>
		createImportFile(`${name}.csv`, ['TYPE,CONTENT', ...titles.map(title => `task,${title}`)].join('\n'));

	test('adds a task whose title another project also has', async () => {
		const app = await startAppWithImport(createProject('Home', 'Plan'));
		expect(await listNewTitles(app, createProject('Work', 'Plan'))).toEqual(['Plan']);
	});

	test.each(['Home (1)', 'Home(1)', 'Home 2', 'Home-2', 'Home copy', 'Home - Copy (2)', 'Home的副本'])(
		'adds only its new tasks when it is downloaded again as %s',
		async name => {
			const app = await startAppWithImport(createProject('Home', 'Plan', 'Paint'));
			expect(await listNewTitles(app, createProject(name, 'Plan', 'Paint', 'Sand'))).toEqual(['Sand']);
		},
	);

	test('whose name only looks like a second download keeps a task of the same title', async () => {
		const app = await startAppWithImport(createProject('Sprint', 'Plan', 'Paint'));
		expect(await listNewTitles(app, createProject('Sprint 2', 'Plan', 'Hire'))).toEqual(['Plan', 'Hire']);
	});

	test('that version 1.0 imported adds only its new tasks', async () => {
		const app = await startTestApp({ rows: LEGACY_ROWS });
		expect(await listNewTitles(app, createProject('Home', 'Plan', 'Paint', 'Sand'))).toEqual(['Sand']);
	});

	test('adds a task whose title is in another project that version 1.0 imported', async () => {
		const app = await startTestApp({ rows: LEGACY_ROWS });
		expect(await listNewTitles(app, createProject('Work', 'Plan', 'Hire'))).toEqual(['Plan', 'Hire']);
	});
});
