import { createSnapshotFileName } from '@/lib/backup/snapshotFiles';
import { listDates } from '@/lib/dates/localDate';

import { test } from './support/fixtures';

const SNAPSHOT_FILE_NAMES = [
	...listDates('2027-01-07', '2027-01-13').map(localDate => ({ localDate, time: '13:05', reason: 'daily' })),
	{ localDate: '2027-01-12', time: '20:30', reason: 'import' },
	{ localDate: '2026-12-02', time: '14:10', reason: 'migration' },
].map(({ localDate, time, reason }, index) =>
	createSnapshotFileName({ createdAt: `${localDate}T${time}:00.000Z`, localDate, reason, cardCount: 812 + 3 * index }),
);

/** The files are empty, so restoring one fails. */
function writeSnapshotFiles(app) {
	return app.evaluate(async ({ fakes }, fileNames) => {
		for (const fileName of fileNames) await fakes.snapshotStorage.writeFile(fileName, new Uint8Array());
	}, SNAPSHOT_FILE_NAMES);
}

test('export and delete all data', async ({ app, page, t, capture }) => {
	await app.open({ path: '/export', rows: {} });
	await capture('export');

	await page.getByRole('button', { name: t('backup.export.formats.json.action') }).click();
	await capture('export-backed-up');

	await page.getByRole('radio', { name: t('backup.export.formats.ical.name') }).click();
	await page.getByRole('button', { name: t('backup.export.formats.ical.action') }).click();
	await capture('export-error');

	await app.evaluate(({ fakes }) => void (fakes.fileSharer.shareFile = () => new Promise(() => {})));
	await page.getByRole('radio', { name: t('backup.export.formats.markdown.name') }).click();
	await page.getByRole('button', { name: t('backup.export.formats.markdown.action') }).click();
	await capture('export-busy');

	await app.navigate('/snapshots');
	await capture('snapshots-empty');

	await app.navigate('/settings');
	const deleteButton = page.getByRole('button', { name: t('backup.deleteAll.label') });
	await deleteButton.scrollIntoViewIfNeeded();
	await capture('settings-data');

	await deleteButton.click();
	await capture('delete-all');
});

test('restore points', async ({ app, page, t, capture }) => {
	await app.open({ path: '/snapshots', beforeLaunch: () => writeSnapshotFiles(app) });
	await capture('snapshots');

	await page.getByRole('button', { name: t('backup.snapshots.reasons.import') }).click();
	await capture('snapshots-confirm');

	await page.getByRole('button', { name: t('backup.snapshots.restore'), exact: true }).click();
	await capture('snapshots-error');
});

test('recovery from the database error screen', async ({ app, page, t, capture }) => {
	await app.open({ isOpenFailing: true, beforeLaunch: () => writeSnapshotFiles(app) });
	await page.getByRole('button', { name: t('backup.snapshots.restore') }).click();
	await capture('recovery');

	await page.getByRole('button', { name: t('backup.recovery.startEmpty') }).click();
	await capture('recovery-start-empty');
});
