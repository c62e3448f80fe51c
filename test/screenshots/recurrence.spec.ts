import { buildDeadline } from '@/lib/cards/deadline';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';

import { test } from './support/fixtures';

async function openBuilder({ app, page, t }, cardId, rows) {
	await app.open({ path: `/card/${cardId}`, rows });
	await page.getByRole('button', { name: `${t('recurrence.builder.title')}, ` }).tap();
	return key => page.getByRole('radio', { name: t(`recurrence.builder.${key}`), exact: true }).tap();
}

test('a new rule', async ({ app, page, t, capture }) => {
	const selectChoice = await openBuilder({ app, page, t }, 'Rent', { cards: [buildTestCard('Rent')] });
	await capture('repeat-weekly');
	await selectChoice('frequencies.monthly');
	await selectChoice('dayModes.weekday');
	await selectChoice('endModes.count');
	await capture('repeat-monthly');
	await selectChoice('frequencies.yearly');
	await selectChoice('dayModes.date');
	await selectChoice('endModes.until');
	await capture('repeat-yearly');
	await selectChoice('frequencies.lunarYearly');
	await selectChoice('endModes.never');
	await capture('repeat-lunar');
});

test('an existing rule', async ({ app, page, t, capture }) => {
	const pattern = { freq: 'daily', interval: 3, isCompletionBased: true, startDate: '2027-01-15' };
	await openBuilder({ app, page, t }, 'Water_2027-01-15', buildTestSeries('Water', pattern));
	await capture('repeat-after-completion');
});

test('a rule with deadlines', async ({ app, page, t, capture }) => {
	const cards = [buildTestCard('Rent', buildDeadline('2027-01-25', null))];
	const selectChoice = await openBuilder({ app, page, t }, 'Rent', { cards });
	await selectChoice('frequencies.monthly');
	await capture('repeat-run-up');
	await selectChoice('frequencies.weekly');
	await page.getByRole('switch', { name: t('recurrence.chinaWorkdays') }).tap();
	await capture('repeat-workdays');
});

test('pausing and ending a rule', async ({ app, page, t, capture }) => {
	const tapButton = name => page.getByRole('button', { name, exact: true }).tap();
	await openBuilder(
		{ app, page, t },
		'Gym_2027-01-13',
		buildTestSeries('Gym', { freq: 'weekly', startDate: '2027-01-13' }),
	);
	await tapButton(t('recurrence.builder.remove'));
	await capture('repeat-end-question');
	await tapButton(t('common.cancel'));
	await page.getByRole('button', { name: `${t('recurrence.builder.pause')}, ` }).tap();
	await capture('repeat-pause-sheet');
	await page.getByRole('button', { name: new RegExp(`^${t('common.picker.setTo', { date: '.*20' })}`) }).tap();
	await capture('repeat-paused');
	await tapButton(t('recurrence.builder.confirm'));
	await capture('editor-paused');
});

test('a lunar rule outside the table', async ({ app, page, t, capture }) => {
	const cards = [buildTestCard('Rent', { plannedDate: '2101-06-01' })];
	const selectChoice = await openBuilder({ app, page, t }, 'Rent', { cards });
	await selectChoice('frequencies.lunarYearly');
	await capture('repeat-out-of-range');
});
