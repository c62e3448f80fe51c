import type { Page } from '@playwright/test';

import { buildTestCard } from '@/test/support/builders';

import { test } from './support/fixtures';

function getButton(page: Page, name: string | RegExp) {
	return page.getByRole('button', { name, exact: true });
}

function getRow(page: Page, index: number) {
	return page.locator('[data-testid="swipe-row"]:visible').nth(index);
}

function closeSheet(page: Page, closeLabel: string) {
	return getButton(page, closeLabel).tap({ position: { x: 20, y: 10 } });
}

test('filter', async ({ app, page, t, capture }) => {
	await app.open({ path: '/deck' });
	await getButton(page, /^#/).first().tap();
	await app.longPress(getButton(page, /^[#@]/).nth(1));
	await capture('filter');
	await getButton(page, t('deck.filter.activeCount', { count: 2 })).tap();
	await capture('filter-sheet');

	await app.open({ path: '/deck', rows: { cards: [buildTestCard('Report', { tags: ['work'] })] } });
	await app.longPress(getButton(page, /^#/));
	await capture('filter-empty');
});

test('selection', async ({ app, page, t, capture }) => {
	await app.open({ path: '/deck' });
	const { x, y } = await app.touch.pressDown(getRow(page, 1));
	await app.touch.moveTo({ x: x - 140, y });
	await capture('row-swipe');
	await app.touch.moveTo({ x, y });
	await app.touch.release();

	await app.longPress(getRow(page, 0));
	await getRow(page, 2).tap();
	await capture('selection');
	await getButton(page, t('deck.selection.plan')).tap();
	await capture('selection-plan');
	await closeSheet(page, t('common.close'));
	await getButton(page, t('deck.selection.more')).tap();
	await capture('selection-more');
	await getButton(page, t('deck.selection.priority')).tap();
	await capture('selection-priority');
	await getButton(page, t('common.cancel')).tap();
	await getButton(page, t('deck.selection.more')).tap();
	await getButton(page, t('deck.labels.tags')).tap();
	await page.getByRole('checkbox', { name: /^#/, checked: false }).last().tap();
	await capture('selection-tags');
	await getButton(page, t('deck.selection.applyTags')).tap();
	await capture('selection-undo');
});

test('selection in search and among snoozed cards', async ({ app, page, t, capture }) => {
	await app.open({ path: '/search' });
	await page.getByRole('textbox', { name: t('deck.search.label') }).fill('#');
	await app.longPress(getRow(page, 1));
	await capture('search-selection');
	await app.navigate('/snoozed');
	await app.longPress(getRow(page, 0));
	await capture('snoozed-selection');
});

test('tags and people', async ({ app, page, t, capture }) => {
	await app.open({ path: '/labels' });
	await getButton(page, /^#/).first().tap();
	await page.getByRole('checkbox').nth(5).tap();
	await page.getByRole('checkbox').nth(6).tap();
	await capture('label');
	await getButton(page, t('deck.labels.rename')).tap();
	await page.getByRole('textbox').waitFor();
	await getButton(page, /^#/).first().tap();
	await capture('label-merge');
	await closeSheet(page, t('common.close'));
	await capture('labels');
	await getButton(page, /^@/).first().tap();
	await getButton(page, t('deck.labels.remove')).tap();
	await capture('label-remove');

	await app.open({ path: '/labels', rows: {} });
	await capture('labels-empty');
});

test('waiting', async ({ app, page, t, capture }) => {
	const cards = [
		buildTestCard('Get a quote for the roof', { delegatedTo: 'Sam', snoozeUntil: '2027-01-12' }),
		buildTestCard('Book the venue', { delegatedTo: 'Sam', snoozeUntil: '2027-01-20', dueAt: '2027-01-18T18:00' }),
		buildTestCard('核对发票', { delegatedTo: '小林', snoozeUntil: '2027-01-15' }),
	];
	await app.open({ path: '/waiting', rows: { cards } });
	await capture('waiting');
	await getButton(page, t('deck.waiting.changeFollowUp', { title: 'Book the venue' })).tap();
	await capture('delegate-past-deadline');

	await app.open({ path: '/deck', rows: { cards: cards.slice(1) } });
	await capture('deck-all-snoozed');
});
