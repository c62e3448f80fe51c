import { readFile } from 'node:fs/promises';

import { buildLinkedRows } from '@/test/support/backupBuilders';
import { buildTestCard } from '@/test/support/builders';

import { expect, test } from './support/fixtures';

const rows = buildLinkedRows();

async function downloadExport(page, buttonName) {
	const download = page.waitForEvent('download');
	await page.getByRole('button', { name: buttonName }).click();
	return (await download).path();
}

function waitForSnapshot(app) {
	return expect.poll(() => app.evaluate(({ fakes }) => fakes.snapshotStorage.listFileNames())).toHaveLength(1);
}

async function importBackupFile(page, filePath) {
	const chooser = page.waitForEvent('filechooser');
	await page.getByRole('button', { name: 'Choose a file' }).click();
	await (await chooser).setFiles(filePath);
	await page.getByRole('button', { name: 'Import', exact: true }).click();
	await expect(page.getByRole('button', { name: 'Open deck' })).toBeVisible();
}

test('acceptance 12: after export, delete all data and import, cards, rules, steps and sessions are identical', async ({
	app,
	page,
}) => {
	await app.open({ path: '/settings', rows });
	const expected = await app.readRows();

	await page.getByRole('button', { name: /^Export/ }).click();
	const filePath = await downloadExport(page, 'Export backup');
	await page.getByRole('button', { name: 'Back', exact: true }).click();

	await page.getByRole('button', { name: 'Delete all data' }).click();
	await page.getByRole('button', { name: 'Delete all', exact: true }).click();
	await expect(page.getByText('All data deleted')).toBeVisible();
	expect(await app.readRows()).toMatchObject({ cards: [], rules: [], steps: [], focusSessions: [] });

	await page.getByRole('button', { name: /^Import/ }).click();
	await importBackupFile(page, filePath);
	await app.relaunch({ path: '/' });
	expect(await app.readRows()).toEqual(expected);
});

for (const [formatName, buttonName, expectedText] of [
	['Markdown', 'Export Markdown', '- [x] Send the invoice'],
	['Spreadsheet', 'Export CSV', 'id,title,notes'],
	['Deadlines', 'Export iCal', 'DTSTART:20270115T170000'],
]) {
	test(`${formatName} is exported as a file`, async ({ app, page }) => {
		await app.open({ path: '/export', rows });
		await page.getByRole('radio', { name: formatName }).click();
		expect(await readFile(await downloadExport(page, buttonName), 'utf8')).toContain(expectedText);
	});
}

test('a daily snapshot restores a card that was finished by mistake', async ({ app, page }) => {
	await app.open({ rows: { cards: [buildTestCard('Book the dentist')] } });
	await waitForSnapshot(app);
	await page.getByRole('button', { name: 'Done', exact: true }).click();
	await expect.poll(() => app.readRows()).toMatchObject({ cards: [{ status: 'done' }] });

	await app.relaunch({ path: '/snapshots' });
	await page.getByRole('button', { name: /Daily · 1 card/ }).click();
	await page.getByRole('button', { name: 'Restore', exact: true }).click();

	await expect(page.getByText('Restored')).toBeVisible();
	expect((await app.readRows()).cards).toMatchObject([{ status: 'open' }]);
});

test('a database that does not open is restored from the error screen, and its file is kept', async ({ app, page }) => {
	await app.open({ rows });
	const expected = await app.readRows();
	await waitForSnapshot(app);
	await app.relaunch({
		beforeLaunch: () =>
			app.evaluate(async ({ fakes }) => {
				const database = await fakes.databaseProvider.open();
				await database.execute('DROP TABLE steps');
				await database.close();
			}),
	});

	await page.getByRole('button', { name: /^Restore/ }).click();
	await page.getByRole('button', { name: /Daily · 3 cards/ }).click();
	await page
		.getByRole('dialog', { name: /^Go back to/ })
		.getByRole('button', { name: 'Restore' })
		.click();

	await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
	expect(await app.readRows()).toEqual(expected);
	expect(await app.evaluate(({ fakes }) => fakes.snapshotStorage.listFileNames())).toContainEqual(
		expect.stringMatching(/^unreadable_/),
	);
});

test('damage that the daily check finds is repaired from what can still be read', async ({ app, page }) => {
	await app.open({ rows });
	const expected = await app.readRows();
	await app.relaunch({
		now: '2027-01-14T23:00',
		beforeLaunch: () =>
			app.evaluate(async ({ fakes }) => {
				const database = await fakes.databaseProvider.open();
				await database.execute(`UPDATE cards SET notes = char(0) WHERE id = 'invoice'`);
				await database.close();
			}),
	});

	await expect(page.getByRole('heading', { name: 'Your deck needs repair' })).toBeVisible({ timeout: 15_000 });
	await page.getByRole('button', { name: 'Restore' }).click();
	await page.getByRole('button', { name: /^What can still be read/ }).click();
	await page
		.getByRole('dialog', { name: /^Keep what/ })
		.getByRole('button', { name: 'Restore' })
		.click();

	await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
	expect(await app.readRows()).toEqual(expected);
});
