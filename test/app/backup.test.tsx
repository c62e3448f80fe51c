import { screen, userEvent } from '@testing-library/react-native';

import { createSnapshot } from '@/services/backup/snapshots';
import { buildLinkedRows } from '@/test/support/backupBuilders';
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

describe('restore points', () => {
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

	test('after a restore, the replaced data is listed as a restore point', async () => {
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
