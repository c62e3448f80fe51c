import { buildTestCard } from '@/test/support/builders';

import { test } from './support/fixtures';

const SUNDAY = '2027-01-17T09:41';

test('triage', async ({ app, page, t, capture }) => {
	const getBox = action => page.getByRole('button', { name: t(`triage.actions.${action}`), exact: true });
	const waitForNextCard = async runAction => {
		const title = await page.getByTestId('top-card').last().getByRole('heading').textContent();
		await runAction();
		await page.getByRole('heading', { name: title }).last().waitFor({ state: 'hidden' });
	};

	await app.open({ now: SUNDAY });
	await capture('today-sunday');
	await app.navigate('/triage');
	await capture('triage');

	await app.touch.pressDown(page.getByTestId('top-card').last());
	await app.touch.moveTo({ x: 90, y: page.viewportSize().height * 0.27 });
	await capture('triage-drag');
	await waitForNextCard(() => app.touch.release());

	await getBox('schedule').tap();
	await page.getByRole('heading', { name: t('triage.scheduleTitle') }).waitFor();
	await capture('triage-schedule');
	await page
		.getByRole('button', { name: t('common.close') })
		.last()
		.tap({ position: { x: 20, y: 10 } });
	await getBox('delegate').tap();
	await page.getByRole('textbox').waitFor();
	await capture('triage-delegate');
	await page.getByRole('button', { name: /^@/ }).first().tap();
	await capture('triage-undo');

	while (await getBox('burn').isVisible()) await waitForNextCard(() => getBox('burn').tap());
	await capture('triage-summary');
});

test('triage with nothing stale', async ({ app, capture }) => {
	await app.open({ path: '/triage', rows: {} });
	await capture('triage-empty');
});

test('triage of missed plans', async ({ app, capture }) => {
	const cards = ['Descale the kettle', 'Return the library books', 'Water the ferns'].map(title =>
		buildTestCard(title, { plannedDate: '2027-01-08' }),
	);
	await app.open({ path: '/triage?source=missedPlans', rows: { cards }, settings: { dealSize: 1 } });
	await capture('triage-missed-plans');
});
