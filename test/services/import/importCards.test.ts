import { listCardsInRange } from '@/lib/deck/listCardsInRange';
import { exportCsv } from '@/lib/export/exportCsv';
import { listSnapshots } from '@/services/backup/snapshots';
import { completeCard } from '@/services/cards/completeCard';
import { updateCard } from '@/services/cards/updateCard';
import { importCards } from '@/services/import/importCards';
import { previewFiles } from '@/services/import/previewImport';
import { createImportFile } from '@/test/fakes/import/FakeFilePicker';
import { buildDoneCard } from '@/test/support/backupBuilders';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { createDataset } from '@/test/support/createDataset';
import { readImportFixture } from '@/test/support/importFiles';
import { startTestApp } from '@/test/support/startTestApp';

const DAILY_SERIES = buildTestSeries('Run', { freq: 'daily', startDate: '2027-01-10' });

const previewText = (app, text) => previewFiles(app.context, [createImportFile('tasks.csv', text)]);

async function importText(app, text, onProgress) {
	await importCards(app.context, (await previewText(app, text)).rows, onProgress);
	await app.waitUntilIdle();
}

const listIdsOnDate = (app, date) =>
	listCardsInRange(app.state.tables, app.state.planningDate, date, date).map(card => card.id);

test('a preview changes nothing', async () => {
	const app = await startTestApp();
	await previewText(app, readImportFixture('todoist.csv'));
	expect((await app.readRows()).cards).toEqual([]);
});

test('imported cards are in the store at once', async () => {
	const app = await startTestApp();
	await importText(app, 'id,title\ncall,Call Mum');
	expect(app.state.tables.cards.get('call')).toMatchObject({ title: 'Call Mum' });
});

test.each(['handful.csv', 'todoist.csv', 'ticktick.csv'])(
	'a second import of %s has nothing to add',
	async fileName => {
		const app = await startTestApp();
		await importText(app, readImportFixture(fileName));
		await app.setClock('2027-01-20T09:00');
		expect(await previewText(app, readImportFixture(fileName))).toMatchObject({
			rows: { cards: [], steps: [], rules: [], warnings: [] },
			presentTitles: { length: 6 },
		});
	},
);

test('a CSV that the app has just exported has nothing to add', async () => {
	const app = await startTestApp({ rows: createDataset({ openCount: 40, completedCount: 40, ruleCount: 10 }) });
	const { rows } = await previewText(app, exportCsv(await app.readRows()));
	expect(rows).toMatchObject({ cards: [], steps: [], rules: [], exceptions: [] });
});

test('a card that was edited after the preview is not overwritten', async () => {
	const app = await startTestApp();
	const { rows } = await previewText(app, 'id,title\ncall,Call Mum');
	await importCards(app.context, rows);
	await updateCard(app.context, 'call', { title: 'Call Dad' });
	await importCards(app.context, rows);
	expect((await app.readRows()).cards).toMatchObject([{ title: 'Call Dad' }]);
});

describe('an exported series', () => {
	test('has one card for today on another phone', async () => {
		const source = await startTestApp({ rows: DAILY_SERIES });
		const destination = await startTestApp();
		await importText(destination, exportCsv(await source.readRows()));
		expect(listIdsOnDate(destination, '2027-01-13')).toEqual(['Run_2027-01-13']);
	});

	test("does not deal today's completed occurrence again on another phone", async () => {
		const source = await startTestApp({ rows: DAILY_SERIES });
		await completeCard(source.context, 'Run_2027-01-13');
		const destination = await startTestApp();
		await importText(destination, exportCsv(await source.readRows()));
		expect(await destination.getCard('Run_2027-01-13')).toMatchObject({ status: 'done', ruleId: 'Run' });
	});

	test('does not restore an occurrence that has since lapsed', async () => {
		const app = await startTestApp({ rows: DAILY_SERIES });
		const text = exportCsv(await app.readRows());
		await app.setClock('2027-01-15T09:00');
		expect((await previewText(app, text)).rows.cards).toEqual([]);
	});
});

test('an occurrence that another part of a split series holds is already present', async () => {
	const firstPart = buildTestSeries('Gym', { freq: 'daily', startDate: '2027-01-01', until: '2027-01-03' });
	const secondPart = buildTestSeries('Gym~a', { freq: 'daily', startDate: '2027-01-10' });
	const doneCard = buildDoneCard('Gym~a_2027-01-05', '2027-01-05', { ruleId: 'Gym~a', occurrenceDate: '2027-01-05' });
	const rows = {
		rules: [...firstPart.rules, ...secondPart.rules],
		cards: [...firstPart.cards, ...secondPart.cards, doneCard],
	};
	const app = await startTestApp({ rows });
	const text = exportCsv(await app.readRows()).replace('Gym~a_2027-01-05', 'Gym_2027-01-05');
	expect((await previewText(app, text)).rows.cards).toEqual([]);
});

test('a failed write leaves the database as it was', async () => {
	const app = await startTestApp({ rows: { cards: [buildTestCard('Call')] } });
	const rowsBefore = await app.readRows();
	app.fakes.databaseFaults.isNextWriteFailing = true;
	await expect(importText(app, readImportFixture('todoist.csv'))).rejects.toThrow('Injected failure');
	expect(await app.readRows()).toEqual(rowsBefore);
});

test('a snapshot is taken first', async () => {
	const app = await startTestApp({ rows: { cards: [buildTestCard('Call')] } });
	await importText(app, readImportFixture('todoist.csv'));
	expect(await listSnapshots(app.fakes)).toContainEqual(expect.objectContaining({ reason: 'import', cardCount: 1 }));
});

test('progress is reported between batches', async () => {
	const app = await startTestApp();
	const fractions = [];
	await importText(app, `title\n${'Call\n'.repeat(400)}`, fraction => fractions.push(fraction));
	expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

test('the counts of a preview are those of the Deck, Review and the deleted cards', async () => {
	const source = await startTestApp({ rows: DAILY_SERIES });
	await completeCard(source.context, 'Run_2027-01-13');
	await importText(source, readImportFixture('handful.csv'));
	const { counts } = await previewText(await startTestApp(), exportCsv(await source.readRows()));
	expect(counts).toEqual({ open: 5, snoozed: 1, done: 2, burned: 1 });
});
