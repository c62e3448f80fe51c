import { DEFAULT_SETTINGS } from '@/config/defaults';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { chooseImportFile } from '@/test/e2e/support/chooseImportFile';
import { createDataset } from '@/test/support/createDataset';

import { applyFontScaleLimits } from './support/applyFontScaleLimits';
import { expect, test } from './support/fixtures';

const LONG_TITLE =
	'Ask the building manager about the leaking roof above the bicycle shed 问物业车棚屋顶漏水什么时候修';
const LARGE_FILE = {
	name: 'Everything from the old phone, exported in January 旧手机上的全部任务.csv',
	text: `title,recurrence,subtasks,status\n${`${LONG_TITLE},FREQ=HOURLY,Call,open\nPay rent,,,done\n`.repeat(200)}`,
};

test('import of a file', async ({ app, page, t, capture }) => {
	const tapButton = name => page.getByRole('button', { name, exact: true }).tap();
	const chooseFile = async file => {
		await chooseImportFile(page, file, t('importing.sources.chooseFile'));
		await expect(page.getByRole('button', { name: t('common.back') })).toBeVisible();
		await expect(page.getByText(t('importing.sources.body'))).toBeHidden();
		await expect(page.getByText(t('importing.reading'))).toBeHidden();
	};
	await app.open({ path: '/import' });
	await capture('import-sources');

	await chooseFile('test/fixtures/import/todoist.csv');
	await capture('import-preview');
	await app.failNextWrite();
	await tapButton(t('importing.confirm'));
	await expect(page.getByRole('alert')).toBeVisible();
	await capture('import-write-failed');
	await tapButton(t('common.retry'));
	await expect(page.getByRole('button', { name: t('importing.result.openDeck') })).toBeVisible();
	await capture('import-result');
	await tapButton(t('importing.result.importMore'));

	await chooseFile('test/fixtures/import/todoist.csv');
	await capture('import-nothing-new');
	await tapButton(t('importing.otherSource'));

	await chooseFile({ name: 'Tasks.csv', text: 'My tasks\n\ntitle,colour\nCall,red' });
	await capture('import-rejected');
	await tapButton(t('common.back'));

	const rows = createDataset({ openCount: 40, completedCount: 170, ruleCount: 4 });
	const text = serializeBackup({ ...rows, settings: DEFAULT_SETTINGS, exportedAt: '2027-01-03T12:00:00.000Z' });
	await chooseFile({ name: 'handful-2027-01-03-backup.json', text });
	await capture('import-backup');
	await page.getByRole('radio', { name: new RegExp(`^${t('importing.backup.replace')}`) }).tap();
	await tapButton(t('importing.confirm'));
	await capture('import-backup-confirmation');
});

test('import of a spreadsheet with its own columns', async ({ app, page, t, capture }) => {
	const tapButton = name => page.getByRole('button', { name }).last().tap();
	const text = [
		'Task,Due Date,Time needed before the weekly meeting,项目,Status,Remarks,Done by',
		`${LONG_TITLE},02/03/2027,15 min,家务,In progress,Ask Lin first,`,
		'交房租,05/03/2027,n/a,Money,Done,-,',
		'Paint the shed,after Easter,2 h,Garden,Cancelled,Two coats,',
		'Book the dent',
	].join('\n');
	await app.open({ path: '/import' });
	await chooseImportFile(page, { name: 'My tasks.csv', text }, t('importing.sources.chooseFile'));
	await tapButton(t('importing.match.headline'));
	await expect(page.getByRole('switch')).toBeAttached();
	await capture('import-match');
	await tapButton(/^Time needed/);
	await capture('import-match-fields');
	await page.getByRole('radio', { name: t('importing.match.fields.estimate_min') }).tap();
	await tapButton(/^Done by/);
	await page.getByRole('radio', { name: t('importing.match.fields.skip') }).tap();
	await page.getByRole('switch').scrollIntoViewIfNeeded();
	await capture('import-match-end');
	await tapButton(t('importing.match.preview'));
	await expect(page.getByText(t('importing.dateOrder.dayFirst'))).toBeVisible();
	await capture('import-date-order');
	await tapButton(t('importing.dateOrder.dayFirst'));
	await expect(page.getByText(t('importing.warnings.incompleteRow'))).toBeAttached();
	await capture('import-match-preview');
	await tapButton(t('importing.confirm'));
	await expect(page.getByRole('button', { name: t('importing.result.openDeck') })).toBeVisible();
	await capture('import-result-by-status');
});

test('import of several projects', async ({ app, page, t, capture }) => {
	const createProject = (name, ...rows) => ({ name: `${name}.csv`, text: `TYPE,CONTENT,DATE\n${rows.join('\n')}\n` });
	const confirmButton = page.getByRole('button', { name: t('importing.confirm'), exact: true });
	const home = createProject('Home', 'task,Plan the week,', 'task,修厨房的水龙头,');
	const work = createProject('工作', 'task,Plan the week,every 3 hours');
	await app.open({ path: '/import' });
	await chooseImportFile(page, home, t('importing.sources.chooseFile'));
	await confirmButton.tap();
	await page.getByRole('button', { name: t('importing.result.importMore') }).tap();

	await chooseImportFile(page, [home, { name: 'Scan.pdf', text: '%PDF-1.7' }], t('importing.sources.chooseFile'));
	await expect(page.getByRole('alert')).toBeVisible();
	await capture('import-wrong-file');
	await chooseImportFile(page, [home, work], t('importing.failure.chooseAnother'));
	await expect(confirmButton).toBeVisible();
	await capture('import-projects');
});

test('import of a large file', async ({ app, page, t, variant, capture }) => {
	await app.open({ path: '/import' });
	await chooseImportFile(page, LARGE_FILE, t('importing.sources.chooseFile'));
	const showAllButton = page.getByRole('button', { name: t('importing.preview.showAll', { count: 200 }) });
	await expect(showAllButton).toBeVisible();
	await capture('import-preview-long');
	await showAllButton.tap();
	await capture('import-warnings');
	await page
		.getByRole('button', { name: t('common.close') })
		.last()
		.tap();

	// The write stalls partway, so the app never becomes idle and `capture` cannot be used.
	await app.evaluate(async ({ getContext }) => {
		const { database } = await getContext();
		const runStatement = database.run;
		let statementCount = 0;
		database.run = (...parameters) => (++statementCount > 4 ? new Promise(() => {}) : runStatement(...parameters));
	});
	await page.getByRole('button', { name: t('importing.confirm'), exact: true }).tap();
	await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '66');
	if (variant.isLargeText) await page.evaluate(applyFontScaleLimits);
	await page.screenshot({ path: `screenshots/${variant.name}/import-progress.png` });
});

test('import of reminders', async ({ app, page, t, capture }) => {
	const openReminders = () => page.getByRole('button', { name: t('importing.sources.reminders') }).tap();
	const goBack = () => page.getByRole('button', { name: t('common.back') }).tap();
	await app.open({ path: '/import', permissions: { systemReminders: 'denied' } });
	await openReminders();
	await capture('import-reminders-denied');

	await app.setForeground(false);
	await app.evaluate(({ fakes }) => void (fakes.permissions.statuses.systemReminders = 'granted'));
	await app.setForeground(true);
	await page.getByRole('checkbox').last().tap();
	await capture('import-reminders');
	await page.getByRole('button', { name: t('importing.reminders.preview') }).tap();
	await capture('import-reminders-preview');
	await goBack();

	await app.evaluate(({ fakes }) => void (fakes.systemReminderStore.lists = []));
	await openReminders();
	await capture('import-reminders-empty');
	await goBack();

	await app.evaluate(({ fakes }) => void (fakes.systemReminderStore.readLists = () => new Promise(() => {})));
	await openReminders();
	await capture('import-reading');
});
