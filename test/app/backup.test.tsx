import { act, screen, userEvent } from '@testing-library/react-native';

import { serializeBackup } from '@/lib/backup/serializeBackup';
import { recordError } from '@/services/app/errorLog';
import { createSnapshot } from '@/services/backup/snapshots';
import { DAILY_SNAPSHOT_DELAY_MS } from '@/services/backup/startDailySnapshots';
import { buildBackup, buildLinkedRows } from '@/test/support/backupBuilders';
import { buildTestCard } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const rows = buildLinkedRows();

describe('export', () => {
	test('Settings shows the date of the last backup', async () => {
		await renderApp({ path: '/settings', rows });
		await pressButton('Export, No backup yet');
		await pressButton('Export backup');
		await screen.findByText(/^Exported at 09:00/);
		await pressButton('Back');
		expect(await screen.findByRole('button', { name: 'Export, Last backup 13 Jan' })).toBeOnTheScreen();
	});

	test('the selected format is shared', async () => {
		const app = await renderApp({ path: '/export', rows });
		await userEvent.press(screen.getByRole('radio', { name: /^Markdown/ }));
		await pressButton('Export Markdown');
		await screen.findByRole('button', { name: 'Export Markdown' });
		expect(app.fakes.fileSharer.sharedFiles).toMatchObject([{ mimeType: 'text/markdown' }]);
	});

	test('a failure says what to do', async () => {
		await renderApp({ path: '/export', prepare: fakes => (fakes.fileSharer.isFailing = true) });
		await pressButton('Export backup');
		expect(await screen.findByText(/Check that the phone has free space/)).toBeOnTheScreen();
	});
});

describe('Delete all data', () => {
	async function openDialog() {
		const app = await renderApp({ path: '/settings', rows });
		await pressButton('Delete all data');
		return app;
	}

	test('cancelling deletes nothing', async () => {
		const app = await openDialog();
		await pressButton('Cancel');
		expect((await app.readRows()).cards).toHaveLength(3);
	});

	test('a backup can be exported from the confirmation', async () => {
		await openDialog();
		await pressButton('Export a backup first, No backup yet');
		expect(await screen.findByText('Last backup: Today, 09:00')).toBeOnTheScreen();
	});

	test('confirming deletes the cards', async () => {
		const app = await openDialog();
		await pressButton('Delete all');
		await screen.findByText('All data deleted');
		expect((await app.readRows()).cards).toEqual([]);
	});

	test('a failure is shown in the confirmation', async () => {
		const app = await openDialog();
		app.fakes.databaseFaults.isNextWriteFailing = true;
		await pressButton('Delete all');
		expect(await screen.findByText('Couldn’t delete everything. Try again.')).toBeOnTheScreen();
	});
});

describe('snapshots', () => {
	async function selectDailySnapshot() {
		const app = await renderApp({ path: '/settings', rows });
		await createSnapshot(app.context, 'daily');
		await pressButton('Restore points');
		await pressButton('Today, 09:00, Daily · 3 cards');
		return app;
	}

	test('without any, the screen says when they appear', async () => {
		await renderApp({ path: '/snapshots' });
		expect(await screen.findByRole('heading', { name: 'None yet' })).toBeOnTheScreen();
	});

	test('after a restore, the replaced data is listed as a snapshot', async () => {
		await selectDailySnapshot();
		await pressButton('Restore');
		expect(await screen.findByRole('button', { name: /Before a restore · 3 cards/ })).toBeOnTheScreen();
	});

	test('a failed restore says that nothing changed', async () => {
		const app = await selectDailySnapshot();
		app.fakes.databaseFaults.isNextWriteFailing = true;
		await pressButton('Restore');
		expect(await screen.findByText(/Nothing was changed/)).toBeOnTheScreen();
	});
});

describe('automatic backup', () => {
	async function chooseDirectory() {
		const app = await renderApp({ path: '/backup', rows });
		await pressButton('Choose folder');
		await screen.findByText('Saved to your backup folder at 09:00.');
		return app;
	}

	test('choosing a directory writes the first backup', async () => {
		const app = await chooseDirectory();
		expect(app.fakes.externalStorage.files.size).toBe(1);
	});

	test.each([
		['isFull', /It may be full/],
		['isDirectoryMissing', /The backup folder is gone/],
	])('%s says what to do', async (fault, expectedText) => {
		const app = await chooseDirectory();
		app.fakes.externalStorage[fault] = true;
		await pressButton('Back up now');
		expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	});

	test('turning it off offers a directory again', async () => {
		await chooseDirectory();
		await pressButton('Turn off');
		expect(await screen.findByRole('button', { name: 'Choose folder' })).toBeOnTheScreen();
	});
});

test('Settings shares the error log', async () => {
	const app = await renderApp({ path: '/settings', prepare: fakes => recordError(fakes, 'test', new Error()) });
	await pressButton('Error log');
	await pressButton('Share');
	await app.advanceTimers(100);
	expect(app.fakes.fileSharer.sharedFiles).toMatchObject([{ name: 'handful-errors.txt' }]);
});

describe('damage found while the app runs', () => {
	async function findDamage() {
		const app = await renderApp({ rows });
		await app.context.database.execute(`UPDATE cards SET notes = 'Sent' || char(0) WHERE id = 'invoice'`);
		await app.setClock('2027-01-14T09:00');
		await app.advanceTimers(DAILY_SNAPSHOT_DELAY_MS);
		await screen.findByRole('heading', { name: 'Your deck needs repair' });
		return app;
	}

	async function confirmRestore() {
		await userEvent.press((await screen.findAllByRole('button', { name: 'Restore' })).at(-1));
		await screen.findByRole('tab', { name: 'Today' });
	}

	test('what can still be read becomes the deck', async () => {
		const app = await findDamage();
		await pressButton('Restore');
		await pressButton('What can still be read, 3 cards, with your latest changes');
		await confirmRestore();
		await act(() => app.launch());
		expect((await app.readRows()).cards).toMatchObject([{ notes: 'Sent' }, { id: 'rent' }, { id: 'review' }]);
	});

	test('a backup file becomes the deck', async () => {
		const app = await findDamage();
		app.fakes.filePicker.selectFile('backup.json', serializeBackup(buildBackup({ cards: [buildTestCard('Report')] })));
		await pressButton('Restore');
		await pressButton(/^A backup file/);
		await screen.findByRole('heading', { name: /^Restore the backup of/ });
		await confirmRestore();
		expect(await screen.findByRole('heading', { name: 'Report' })).toBeOnTheScreen();
	});

	test('a file that is no backup is refused', async () => {
		const app = await findDamage();
		app.fakes.filePicker.selectFile('cards.csv', 'title\nReport');
		await pressButton('Restore');
		await pressButton(/^A backup file/);
		expect(await screen.findByText(/Handful backup/)).toBeOnTheScreen();
	});

	test('the error log can be shared', async () => {
		const app = await findDamage();
		await pressButton('Share the error log');
		await app.advanceTimers(100);
		expect(new TextDecoder().decode(app.fakes.fileSharer.sharedFiles[0].bytes)).toContain('databaseFailure.damaged');
	});
});
