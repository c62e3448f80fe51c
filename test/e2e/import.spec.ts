import { chooseImportFile } from './support/chooseImportFile';
import { expect, test } from './support/fixtures';

const FIXTURE_DIRECTORY = 'test/fixtures/import';

test('a Todoist export is in the deck after a relaunch', async ({ app, page }) => {
	await app.open({ path: '/import' });

	await chooseImportFile(page, `${FIXTURE_DIRECTORY}/todoist.csv`);
	await expect(page.getByText('From the Todoist export “todoist.csv”')).toBeVisible();
	await page.getByRole('button', { name: 'Import', exact: true }).tap();
	await page.getByRole('button', { name: 'Open deck' }).tap();
	await expect(page).toHaveURL(/\/deck$/);
	await app.relaunch();

	await expect(page.getByRole('button', { name: 'Put the bins out', exact: true })).toBeVisible();
});

test('a TickTick backup adds nothing the second time', async ({ app, page }) => {
	await app.open({ path: '/import' });
	await chooseImportFile(page, `${FIXTURE_DIRECTORY}/ticktick.csv`);
	await page.getByRole('button', { name: 'Import', exact: true }).tap();
	await page.getByRole('button', { name: 'Import more' }).tap();

	await chooseImportFile(page, `${FIXTURE_DIRECTORY}/ticktick.csv`);

	await expect(page.getByText('All 6 cards are already here.')).toBeVisible();
});

test('a file with a wrong header is rejected, and another can be chosen', async ({ app, page }) => {
	await app.open({ path: '/import' });

	await chooseImportFile(page, { name: 'tasks.csv', text: 'My tasks\r\nname;when\r\nCall;today' });
	await expect(page.getByRole('alert')).toContainText('Line 2 of “tasks.csv”');
	await chooseImportFile(page, `${FIXTURE_DIRECTORY}/handful.csv`, 'Other file');

	await expect(page.getByRole('heading', { name: '6 cards ready to add' })).toBeVisible();
});

test("a spreadsheet's own columns are matched and imported", async ({ app, page }) => {
	await app.open({ path: '/import' });
	await chooseImportFile(page, { name: '任务.csv', text: '任务, 截止日期, 地点\r\n交房租, 2027年1月20日, 银行\r\n' });

	await page.getByRole('button', { name: 'Match columns' }).tap();
	await page.getByRole('button', { name: '地点 becomes Notes' }).tap();
	await page.getByRole('radio', { name: 'Tag' }).tap();
	await page.getByRole('button', { name: 'Preview' }).tap();
	await page.getByRole('button', { name: 'Import', exact: true }).tap();

	await expect(page.getByRole('heading', { name: '1 card added' })).toBeVisible();
	expect((await app.readRows()).cards).toMatchObject([{ title: '交房租', dueAt: '2027-01-20T23:59', tags: ['银行'] }]);
});

test('several Todoist projects are imported at once', async ({ app, page }) => {
	await app.open({ path: '/import' });

	await chooseImportFile(
		page,
		['Home.csv', 'Work.csv'].map(name => ({ name, text: 'TYPE,CONTENT\ntask,Plan\n' })),
	);
	await page.getByRole('button', { name: 'Import', exact: true }).tap();

	await expect(page.getByRole('heading', { name: '2 cards added' })).toBeVisible();
	expect((await app.readRows()).cards.flatMap(card => card.tags).sort()).toEqual(['Home', 'Work']);
});

test('the chosen reminder lists become cards', async ({ app, page }) => {
	await app.open({ path: '/import' });

	await page.getByRole('button', { name: 'Apple Reminders' }).tap();
	await page.getByRole('checkbox', { name: 'Home' }).tap();
	await page.getByRole('checkbox', { name: 'Errands' }).tap();
	await page.getByRole('button', { name: 'Preview' }).tap();
	await page.getByRole('button', { name: 'Import', exact: true }).tap();

	await expect(page.getByRole('heading', { name: '1 card added' })).toBeVisible();
	expect((await app.readRows()).cards).toMatchObject([{ title: '提交报销单', plannedTime: '10:00' }]);
});
