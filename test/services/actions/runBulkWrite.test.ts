import { deleteAllRows } from '@/db/rowSet';
import { runBulkWrite } from '@/services/actions/runBulkWrite';
import { buildTestCard } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

let app;

beforeEach(async () => {
	app = await startTestApp({ rows: { cards: [buildTestCard('Report')] } });
});

test('one failed read after the commit still shows the new rows', async () => {
	app.fakes.databaseFaults.failingReadCountAfterCommit = 1;
	await runBulkWrite(app.context, deleteAllRows);
	expect([app.state.tables.cards.size, app.state.databaseFailure]).toEqual([0, null]);
});

test('reads that keep failing after the commit resolve, and take the outdated rows off the screen', async () => {
	app.fakes.databaseFaults.failingReadCountAfterCommit = Infinity;
	await runBulkWrite(app.context, deleteAllRows);
	expect(app.state.databaseFailure).toBe('reloadFailed');
});

test('a deal that fails after the commit does not say that nothing was changed', async () => {
	const { database } = app.context;
	const { runTransaction } = database;
	database.runTransaction = async work => {
		await runTransaction(work);
		app.fakes.databaseFaults.isNextWriteFailing = true;
	};
	await runBulkWrite(app.context, deleteAllRows);
	expect(app.state.toast).toBeNull();
});

test('nothing is written if the snapshot fails', async () => {
	app.fakes.snapshotStorage.isWriteFailing = true;
	await expect(runBulkWrite(app.context, deleteAllRows, { snapshotReason: 'import' })).rejects.toThrow('no space');
	expect((await app.readRows()).cards).toHaveLength(1);
});
