// Version 1.0 exported `version1.csv` from the deck in `test/fixtures/released/`, which has split series.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { listCardsInRange } from '@/lib/deck/listCardsInRange';
import { importCards } from '@/services/import/importCards';
import { previewFiles } from '@/services/import/previewImport';
import { FakeClock } from '@/test/fakes/core/FakeClock';
import { FakeDatabaseProvider } from '@/test/fakes/core/FakeDatabaseProvider';
import { createFakeAdapters } from '@/test/fakes/createFakeAdapters';
import { createImportFile } from '@/test/fakes/import/FakeFilePicker';
import { readImportFixture } from '@/test/support/importFiles';
import { startTestApp, TestApp } from '@/test/support/startTestApp';

const NOW = '2027-01-13T09:20';

async function previewRows(app) {
	return (await previewFiles(app.context, [createImportFile('cards.csv', readImportFixture('version1.csv'))])).rows;
}

function openReleasedDatabase() {
	const bytes = gunzipSync(readFileSync(path.join(__dirname, '../../fixtures/released/database-2.db.gz')));
	const databaseProvider = new FakeDatabaseProvider(new Uint8Array(bytes));
	return new TestApp(createFakeAdapters(databaseProvider, new FakeClock(new Date(NOW)))).launch();
}

async function startAppWithImport() {
	const app = await startTestApp({ now: NOW });
	await importCards(app.context, await previewRows(app));
	return app;
}

function listCalendarLines(app) {
	const cards = app.select((tables, today) => listCardsInRange(tables, today, '2026-12-01', '2027-03-01'));
	return cards
		.filter(card => card.status === 'open')
		.map(card => [card.plannedDate, card.plannedTime, card.title, card.notes].join(' | '))
		.sort();
}

test('it gives every card on the calendar of the deck that it was exported from', async () => {
	const expected = listCalendarLines(await openReleasedDatabase());
	expect(new Set(listCalendarLines(await startAppWithImport()))).toEqual(new Set(expected));
});

test.each([
	['the deck that it was exported from', openReleasedDatabase],
	['a deck that has imported it', startAppWithImport],
])('it adds nothing to %s', async (_description, openApp) => {
	expect((await previewRows(await openApp())).cards).toEqual([]);
});
