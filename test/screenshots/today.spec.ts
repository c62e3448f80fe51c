import { LAST_ACTIVE_DATE_FLAG } from '@/config/today';
import { buildTestCard, buildTestSeries, buildTestSteps } from '@/test/support/builders';

import { test } from './support/fixtures';

const TODAY = '2027-01-13';
const LONG_TITLE =
	'Ask the building manager about the leaking roof above the bicycle shed, and whether the insurance covers the two bicycles that rusted over the winter while nobody was looking at them at all 问物业';

function getButton(page, name) {
	return page.getByRole('button', { name, exact: typeof name === 'string' }).last();
}

function matchMessage(message) {
	return new RegExp(`^${message.replaceAll('0', '\\d+')}$`);
}

function getUndealtCounter(page, t) {
	const labels = [t('today.status.alsoLabel', { count: 0 }), t('today.status.lateLabel', { count: 0 })];
	return getButton(page, matchMessage(`(${labels.join('|')})`));
}

function closeSheet(page, t) {
	return getButton(page, t('common.close')).tap({ position: { x: 20, y: 10 } });
}

function buildCommitmentRows() {
	const tablets = buildTestSeries('Take the tablets', { freq: 'daily', startDate: TODAY }, { plannedTime: '12:30' });
	const cards = [
		buildTestCard('Send the invoice', {
			priority: 3,
			dueAt: `${TODAY}T17:00`,
			estimateMin: 15,
			tags: ['home'],
			notes: 'Use the new address. https://invoices.example.com/draft/42',
		}),
		buildTestCard('Renew the parking permit', { dueAt: '2027-01-10T18:00' }),
		buildTestCard('预约牙医', { dueAt: `${TODAY}T09:00`, tags: ['health'] }),
		buildTestCard('Team sync', { plannedDate: TODAY, plannedTime: '10:00', estimateMin: 30, people: ['Lin'] }),
		buildTestCard('Put the bins out', { plannedDate: TODAY }),
		buildTestCard('Learn to juggle', { tags: ['fun'] }),
		...Array.from({ length: 6 }, (_, index) => buildTestCard(`Errand ${index + 1}`, { plannedDate: '2027-01-08' })),
	];
	return { rules: tablets.rules, cards: [...cards, ...tablets.cards] };
}

test('today', async ({ app, page, t, capture }) => {
	await app.open();
	await capture('today');

	const { x, y } = await app.touch.pressDown(page.getByTestId('top-card'));
	await app.touch.moveTo({ x: x + page.viewportSize().width * 0.31, y });
	await capture('today-swipe-done');
	await app.touch.moveTo({ x: x - page.viewportSize().width * 0.31, y });
	await capture('today-swipe-tomorrow');
	await app.touch.moveTo({ x, y });
	await app.touch.moveTo({ x, y: y + page.viewportSize().width * 0.35 });
	await capture('today-swipe-later');
	await app.touch.moveTo({ x, y });
	await app.touch.release();
	await capture('today-at-rest');

	await getButton(page, t('today.showBack')).tap({ position: { x: 100, y: 30 } });
	await capture('today-back');

	for (const [name, label] of [
		['today-hand', matchMessage(t('today.status.leftLabel', { count: 0 }))],
		['today-snooze', t('today.snooze')],
	]) {
		await getButton(page, label).tap();
		await capture(name);
		await closeSheet(page, t);
	}

	await getButton(page, t('common.done')).tap();
	await capture('today-undo');
});

test('today with long text and many cards', async ({ app, page, t, capture }) => {
	const longFields = { title: LONG_TITLE, priority: 3, estimateMin: 240, dueAt: '2026-12-20T18:00' } as const;
	const labels = { tags: ['house-repairs', '家务', 'urgent'], people: ['Alexandria Montgomery'] };
	const cards = [
		buildTestCard('long', { ...longFields, ...labels }),
		buildTestCard('steps', { ...longFields, title: 'Move house', notes: LONG_TITLE, dueAt: null }),
		buildTestCard('notes', { title: 'Call the bank', notes: LONG_TITLE.repeat(5), priority: 2 }),
		...Array.from({ length: 40 }, (_, index) => buildTestCard(`Errand ${index + 1}`, { plannedDate: TODAY })),
	];
	const steps = buildTestSteps(
		'steps',
		Array.from({ length: 31 }, (_, index) => `Box ${index + 1}: ${LONG_TITLE}`),
	);
	await app.open({ rows: { cards, steps }, settings: { dealSize: 9, budgetMin: 720 } });
	await capture('today-long-title');
	await getButton(page, t('today.showBack')).tap({ position: { x: 100, y: 30 } });
	await capture('today-long-back');
	for (const name of ['today-many-steps', 'today-long-notes']) {
		await getButton(page, t('common.done')).tap();
		await page.waitForTimeout(500);
		await capture(name);
	}
	await getUndealtCounter(page, t).tap();
	await capture('today-also-many');
});

test('empty hands', async ({ app, page, t, capture }) => {
	await app.open({ rows: {} });
	await capture('today-empty-deck');

	const cards = [buildTestCard('Stretch', { estimateMin: 20 }), buildTestCard('Write the report', { estimateMin: 90 })];
	await app.open({ rows: { cards }, settings: { budgetMin: 30 } });
	await getButton(page, t('common.done')).tap();
	await page.getByRole('heading', { name: t('today.empty.title') }).waitFor();
	await capture('today-empty-budget-spent');
});

test('commitments', async ({ app, page, t, capture, variant }) => {
	await app.open({ rows: buildCommitmentRows(), settings: { dealSize: 1, budgetMin: 90 } });
	await capture('today-timed-banner');
	await getUndealtCounter(page, t).tap();
	await capture('today-also');
	await getButton(page, t('today.catchUp.title')).tap();
	await capture('today-catch-up');
	await getButton(page, t('today.catchUp.cancel')).tap();

	await getButton(page, t('common.done')).tap();
	await page.getByRole('heading', { name: t('today.empty.title') }).waitFor();
	await capture('today-empty-with-commitments');
	if (variant.isNight) return;

	await getButton(page, t('today.dealFilter.title')).tap();
	await capture('today-deal-filter');
	await closeSheet(page, t);
	await getButton(page, /Team sync.*19/).tap();
	await capture('today-timed-card');
	await getButton(page, t('today.showBack')).tap({ position: { x: 100, y: 30 } });
	await capture('today-back-picked');
});

test('banners', async ({ app, page, t, capture }) => {
	const cards = Array.from({ length: 21 }, (_, index) =>
		buildTestCard(`Errand ${index + 1}`, { plannedDate: '2026-12-04', createdAt: '2026-12-01T12:00:00.000Z' }),
	);
	const dismissBanner = () => getButton(page, new RegExp(t('today.banner.dismiss', { title: '' }))).tap();
	await app.open({ rows: { cards }, now: '2027-01-17T20:30', flags: { [LAST_ACTIVE_DATE_FLAG]: '2027-01-03' } });
	await capture('today-welcome-back-banner');
	await getButton(page, new RegExp(`^${t('today.banner.catchUp.title')}`)).tap();
	await capture('today-welcome-back');
	await getButton(page, t('today.catchUp.cancel')).tap();
	for (const name of ['today-next-hand-banner', 'today-triage-banner', 'today-backup-banner']) {
		await dismissBanner();
		await capture(name);
	}
	await getButton(page, t('today.showBack')).tap({ position: { x: 100, y: 30 } });
	await capture('today-back-tie-break');
});

test('first hand', async ({ app, page, t, capture }) => {
	const hands = [{ date: TODAY, cardIds: [], dealtAt: '2027-01-13T12:00:00.000Z' }];
	await app.open({ rows: { cards: [buildTestCard('Stretch'), buildTestCard('Call the bank')], hands } });
	await capture('today-ready-to-deal');

	await app.open({ rows: {}, now: `${TODAY}T22:45` });
	await capture('today-first-night');
	await app.navigate('/settings');
	await capture('settings-daily-hand');
	await getButton(page, new RegExp(`^${t('today.dayStart.title')}`)).tap();
	await capture('settings-day-start');
});
