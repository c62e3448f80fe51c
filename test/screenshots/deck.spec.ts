import { buildTestCard } from '@/test/support/builders';
import { createDataset } from '@/test/support/createDataset';

import { expect, test } from './support/fixtures';

const LONG_FIELDS = {
	title: 'Ask the building manager about the leaking roof above the bicycle shed 问物业车棚屋顶漏水什么时候修',
	notes: `${'The surveyor came on Monday. '.repeat(20)}The roof needs new felt before the spring rain.`,
	tags: ['house-repairs', '家务', 'urgent'],
	people: ['Alexandria Montgomery'],
	delegatedTo: 'Alexandria Montgomery',
	dueAt: '2026-09-01T18:00',
	priority: 3,
} as const;

const LONG_CARDS = [
	buildTestCard('open', LONG_FIELDS),
	buildTestCard('snoozed', { ...LONG_FIELDS, snoozeUntil: '2028-03-01' }),
	buildTestCard('burned', { ...LONG_FIELDS, status: 'burned', burnedAt: '2026-10-16T12:00:00.000Z' }),
];

const LIST_PATHS = ['/deck', '/snoozed', '/waiting', '/deleted'];

test('deck, snoozed cards, search and ash heap', async ({ app, page, t, variant, capture }) => {
	await app.open({ path: '/deck' });
	await capture('deck');
	await page.getByRole('button', { expanded: true }).first().tap();
	await capture('deck-collapsed');

	await app.navigate('/snoozed');
	await capture('snoozed');

	await app.navigate('/search');
	await capture('search');
	await page.getByRole('textbox', { name: t('deck.search.label') }).fill(variant.language === 'en' ? 'lin' : '小林');
	await capture('search-results');
	await page.getByRole('textbox', { name: t('deck.search.label') }).fill('zebra');
	await capture('search-empty');

	await app.navigate('/deleted');
	await capture('deleted');
	const purgeLabel = new RegExp(t('deck.deleted.purgeCard', { title: '.*' }));
	await page.getByRole('button', { name: purgeLabel }).first().tap();
	await capture('deleted-confirmation');
});

test('deck with many cards', async ({ app, page, capture }) => {
	await app.open({ path: '/deck', rows: createDataset({ openCount: 2500, completedCount: 0 }) });
	await expect(page.getByRole('checkbox').first()).toBeVisible();
	await page.mouse.move(160, 300);
	await page.mouse.wheel(0, 90_000);
	await capture('deck-many');
});

test('empty lists', async ({ app, capture }) => {
	await app.open({ path: '/deck', rows: {} });
	for (const path of LIST_PATHS) {
		await app.navigate(path);
		await capture(`${path.slice(1)}-empty`);
	}
});

test('long text', async ({ app, page, t, capture }) => {
	await app.open({ path: '/deck', rows: { cards: LONG_CARDS } });
	for (const path of LIST_PATHS) {
		await app.navigate(path);
		await capture(`${path.slice(1)}-long-text`);
	}
	await app.navigate('/search');
	await page.getByRole('textbox', { name: t('deck.search.label') }).fill('felt');
	await capture('search-long-text');
});
