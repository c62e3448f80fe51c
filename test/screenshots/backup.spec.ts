import { createSnapshotFileName } from '@/lib/backup/snapshotFiles';
import { listDates } from '@/lib/dates/localDate';

import { test } from './support/fixtures';

const SNAPSHOT_FILE_NAMES = [
	{ localDate: '2026-12-02', time: '14:10', reason: 'migration' },
	{ localDate: '2026-12-28', time: '15:40', reason: 'clock' },
	{ localDate: '2027-01-05', time: '18:20', reason: 'salvage' },
	...listDates('2027-01-06', '2027-01-12').map(localDate => ({ localDate, time: '13:05', reason: 'daily' })),
	{ localDate: '2027-01-12', time: '20:30', reason: 'import' },
].map(({ localDate, time, reason }, index) =>
	createSnapshotFileName({
		createdAt: `${localDate}T${time}:00.000Z`,
		localDate,
		reason,
		cardCount: 812 + 3 * index,
		sequenceNumber: index + 1,
	}),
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

test('recovery from damage', async ({ app, page, t, capture }) => {
	await app.open({ beforeLaunch: () => writeSnapshotFiles(app) });
	await app.evaluate(async ({ getContext }) =>
		(await getContext()).store.setState({ databaseFailure: 'reloadFailed' }),
	);
	await capture('reload-failed');

	await app.evaluate(async ({ getContext }) => (await getContext()).store.setState({ databaseFailure: 'damaged' }));
	await capture('damaged');

	await page.getByRole('button', { name: t('backup.snapshots.restore') }).click();
	const salvageButton = page.getByRole('button', { name: t('backup.recovery.salvage') });
	await salvageButton.waitFor();
	await capture('damaged-choices');

	await salvageButton.click();
	await capture('damaged-salvage');
});

test('automatic backup', async ({ app, page, t, capture }) => {
	await app.open({ path: '/backup' });
	await capture('automatic-backup-off');

	await page.getByRole('button', { name: t('backup.automatic.chooseDirectory') }).click();
	const backUpButton = page.getByRole('button', { name: t('backup.automatic.backUpNow') });
	await backUpButton.waitFor();
	await capture('automatic-backup-on');

	await app.evaluate(({ fakes }) => void (fakes.externalStorage.isDirectoryMissing = true));
	await backUpButton.click();
	await page.getByText(t('backup.automatic.failures.directoryMissing')).waitFor();
	await capture('automatic-backup-failing');

	await app.navigate('/settings');
	const errorLogButton = page.getByRole('button', { name: t('backup.errorLog.title') });
	await page.getByRole('button', { name: t('backup.deleteAll.label') }).scrollIntoViewIfNeeded();
	await capture('settings-backup-failing');

	await errorLogButton.click();
	await capture('error-log');
});
