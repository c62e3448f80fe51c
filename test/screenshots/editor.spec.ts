import { MAX_TITLE_LENGTH } from '@/config/limits';
import { buildDeadline } from '@/lib/cards/deadline';
import { test } from '@/test/screenshots/support/fixtures';
import { buildTestCard, buildTestSeries, buildTestSteps } from '@/test/support/builders';

const LONG_TEXT = 'Compare the three quotes for the kitchen and 比较三份厨房装修报价 before the weekend. ';

test('editor sheets', async ({ app, page, t, capture }) => {
	const openSheet = label => page.getByRole('button', { name: new RegExp(`^${label}`) }).tap();
	const closeSheet = () =>
		page.getByRole('button', { name: t('common.close'), exact: true }).tap({ position: { x: 20, y: 20 } });

	await app.open({ path: '/card/catalogue' });
	await capture('editor');
	await openSheet(t('editor.planned'));
	await capture('editor-planned');
	await openSheet(t('common.picker.time'));
	await capture('editor-time');
	await closeSheet();
	await closeSheet();
	await openSheet(t('editor.estimate'));
	await capture('editor-estimate');
	await closeSheet();
	await openSheet(t('editor.tags.title'));
	await capture('editor-tags');
	await closeSheet();
	await capture('editor-end');
	await page.getByRole('textbox', { name: t('editor.title') }).fill('');
	await capture('editor-title-error');
	await page.getByRole('button', { name: t('common.back') }).tap();
	await capture('editor-unsaved');
});

test('editor states', async ({ app, page, t, capture }) => {
	const series = buildTestSeries('Run', { freq: 'daily', startDate: '2027-01-20' });
	const cards = [
		...series.cards,
		buildTestCard('empty', { title: 'Call the bank' }),
		buildTestCard('long', {
			title: LONG_TEXT.repeat(3).slice(0, MAX_TITLE_LENGTH),
			notes: LONG_TEXT.repeat(20),
			tags: ['kitchen', 'money', '装修', LONG_TEXT.trim()],
		}),
		buildTestCard('waiting', {
			title: 'Sign the lease',
			delegatedTo: 'Lin',
			snoozeUntil: '2027-01-20',
			plannedDate: '2027-01-21',
			...buildDeadline('2027-01-15', '23:00'),
		}),
		buildTestCard('done', {
			title: 'Pay rent',
			status: 'done',
			doneAt: '2027-01-11T15:00:00.000Z',
			doneDate: '2027-01-11',
		}),
		buildTestCard('burned', { title: 'Learn the ukulele', status: 'burned', burnedAt: '2027-01-11T15:00:00.000Z' }),
	];
	const stepTexts = Array.from({ length: 40 }, (_, index) => `${index + 1}. ${LONG_TEXT.slice(0, 20 + index * 3)}`);
	const rows = { cards, rules: series.rules, steps: buildTestSteps('long', stepTexts) };
	await app.open({ rows, permissions: { notifications: 'granted' } });

	for (const cardId of ['empty', 'waiting', 'done', 'burned', 'missing', 'long']) {
		await app.navigate(`/card/${cardId}`);
		await capture(`editor-${cardId}`);
	}
	await page.getByRole('button', { name: t('editor.steps.showAll', { count: 40 }) }).scrollIntoViewIfNeeded();
	await capture('editor-many-steps');
	await page.getByRole('button', { name: t('editor.steps.options', { text: stepTexts[18] }) }).tap();
	await capture('editor-step-menu');

	await app.navigate('/card/Run_2027-01-21');
	await page.getByRole('button', { name: t('editor.burn') }).tap();
	await capture('editor-delete-scope');
	await page.getByRole('button', { name: t('common.cancel') }).tap();
	await page.getByRole('radio', { name: t('common.priority.high') }).tap();
	await capture('editor-edit-scope');
});

test('a repeat with an end', async ({ app, page, t, capture }) => {
	const pattern = { freq: 'weekly', byWeekday: [1, 3, 5], startDate: '2027-01-13', until: '2027-03-30' };
	await app.open({ path: '/card/Run_2027-01-15', rows: buildTestSeries('Run', pattern) });
	await page.getByRole('button', { name: new RegExp(`^${t('recurrence.builder.title')}`) }).scrollIntoViewIfNeeded();
	await capture('editor-repeat-end');
	await page.getByRole('button', { name: t('today.snooze') }).tap();
	await capture('editor-repeat-snooze');
});
