import { createSampleDeck } from '@/dev/sample/createSampleDeck';
import { buildDoneCard, buildSession } from '@/test/support/backupBuilders';

import { test } from './support/fixtures';

const LONG_TITLE = 'Compare the three quotes for the kitchen window, 再把结论和报价单一起发给房东确认, then file them';

test('review', async ({ app, page, t, capture, variant }) => {
	const rows = createSampleDeck(variant.language, '2027-01-13');
	for (const { title } of rows.cards.slice(0, 2))
		rows.cards.push(buildDoneCard(`done-${title}`, '2027-01-13', { title }));
	rows.focusSessions.push(buildSession('today', { localDate: '2027-01-13', minutes: 50 }));
	await app.open({ path: '/review', rows });
	await capture('review');

	await page.getByRole('button', { name: t('common.picker.previousYear') }).click();
	await page.getByText(t('review.focusHours')).scrollIntoViewIfNeeded();
	await capture('review-year');

	await page.getByRole('button', { name: /^(November 2026|2026年11月)/ }).click();
	await capture('review-month');

	await app.evaluate(async ({ getContext }) => {
		(await getContext()).database.query = () => Promise.reject(new Error('Injected failure'));
	});
	await page.getByRole('button', { name: t('common.picker.previousMonth') }).click();
	await capture('review-error');
});

test('review without history', async ({ app, capture }) => {
	await app.open({ path: '/review', rows: {} });
	await capture('review-empty');
});

test('review with many long cards', async ({ app, page, t, capture }) => {
	const cards = Array.from({ length: 120 }, (_, index) =>
		buildDoneCard(`${index}`, '2027-01-13', { title: LONG_TITLE }),
	);
	const focusSessions = [buildSession('session', { localDate: '2027-01-13', minutes: 1080 })];
	await app.open({ path: '/review', rows: { cards, focusSessions } });
	await capture('review-many');

	await page.getByRole('button', { name: t('review.showAll', { count: cards.length }) }).click();
	await capture('review-month-many');
});
