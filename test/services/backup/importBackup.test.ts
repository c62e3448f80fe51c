import { DEFAULT_SETTINGS } from '@/config/defaults';
import { mergeBackup, previewBackupMerge, replaceWithBackup } from '@/services/backup/importBackup';
import { listSnapshots } from '@/services/backup/snapshots';
import { buildBackup, buildLinkedRows } from '@/test/support/backupBuilders';
import { buildTestCard } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const backup = buildBackup({ cards: [buildTestCard('Imported')], settings: { ...DEFAULT_SETTINGS, dealSize: 7 } });
const largeBackup = buildBackup({ cards: Array.from({ length: 400 }, (_, index) => buildTestCard(`Card ${index}`)) });

function startPopulatedApp() {
	return startTestApp({ rows: buildLinkedRows(), settings: { dealSize: 2 } });
}

async function listCardIds(app) {
	return (await app.readRows()).cards.map(card => card.id);
}

test('replacing leaves only the cards of the backup', async () => {
	const app = await startPopulatedApp();
	await replaceWithBackup(app.context, backup);
	expect(await listCardIds(app)).toEqual(['Imported']);
});

test('replacing applies the settings of the backup', async () => {
	const app = await startPopulatedApp();
	await replaceWithBackup(app.context, backup);
	expect(app.state.tables.settings.dealSize).toBe(7);
});

test('merging keeps the local cards', async () => {
	const app = await startPopulatedApp();
	await mergeBackup(app.context, backup);
	expect(await listCardIds(app)).toEqual(['Imported', 'invoice', 'rent', 'review']);
});

test('merging keeps the local settings', async () => {
	const app = await startPopulatedApp();
	await mergeBackup(app.context, backup);
	expect(app.state.tables.settings.dealSize).toBe(2);
});

test('dealing a card here does not outrank its completion in the backup', async () => {
	const app = await startTestApp({ rows: { cards: [buildTestCard('Report')] } });
	const doneAt = '2027-01-11T12:00:00.000Z';
	const doneCard = buildTestCard('Report', { status: 'done', doneAt, doneDate: '2027-01-11', updatedAt: doneAt });
	await mergeBackup(app.context, buildBackup({ cards: [doneCard] }));
	expect((await app.getCard('Report')).status).toBe('done');
});

test('a merge preview counts the cards and writes nothing', async () => {
	const app = await startPopulatedApp();
	expect(await previewBackupMerge(app.context, backup)).toMatchObject({ addedCount: 1, localCardCount: 3 });
	expect(await listCardIds(app)).not.toContain('Imported');
});

test('progress is reported after each batch', async () => {
	const app = await startPopulatedApp();
	const fractions = [];
	await replaceWithBackup(app.context, largeBackup, fraction => fractions.push(fraction));
	expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
});

describe.each([
	['replace', replaceWithBackup],
	['merge', mergeBackup],
])('a %s', (_, importBackup) => {
	test('takes a snapshot of the old data first', async () => {
		const app = await startPopulatedApp();
		await importBackup(app.context, backup);
		expect(await listSnapshots(app.fakes)).toContainEqual(expect.objectContaining({ reason: 'import', cardCount: 3 }));
	});

	test('that fails midway leaves the old data whole', async () => {
		const app = await startPopulatedApp();
		const [expectedRows, expectedTables] = [await app.readRows(), app.state.tables];
		await app.context.database.execute(
			`CREATE TRIGGER failMidway BEFORE INSERT ON cards WHEN NEW.id = 'Card 250' BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
		);

		await expect(importBackup(app.context, largeBackup)).rejects.toThrow('disk full');

		expect(await app.readRows()).toEqual(expectedRows);
		expect(app.state.tables).toBe(expectedTables);
	});

	test('does not start without its snapshot', async () => {
		const app = await startPopulatedApp();
		app.fakes.snapshotStorage.isWriteFailing = true;
		await expect(importBackup(app.context, backup)).rejects.toThrow('no space left');
		expect(await listCardIds(app)).not.toContain('Imported');
	});
});
