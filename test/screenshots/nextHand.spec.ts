import { test as baseTest } from '@/test/screenshots/support/fixtures';
import { buildTestCard } from '@/test/support/builders';

const PATH = '/tomorrow';
const now = '2027-01-13T20:45';

const DEAL_DURATION_MS = 1000;

const test = baseTest.extend({
	capture: ({ capture, page }, provide) =>
		provide(async name => {
			await page.waitForTimeout(DEAL_DURATION_MS);
			await capture(name);
		}),
});

/** Matches a message whatever its title is. */
const matchLabel = (t, key) => new RegExp(`^${t(key, { title: '.+' })}$`);

test('tomorrow’s hand', async ({ app, page, t, capture }) => {
	await app.open({ path: PATH, now });
	await capture('next-hand');
	await page.getByRole('button', { name: t('nextHand.pickFromDeck') }).tap();
	await capture('next-hand-pick-sheet');
	await page.getByRole('textbox').fill('zzz');
	await capture('next-hand-pick-no-match');
	await page.getByRole('textbox').fill('');
	const pickButtons = page.getByRole('dialog').getByRole('button', { name: matchLabel(t, 'nextHand.pickLabel') });
	await pickButtons.nth(3).tap();
	await capture('next-hand-picked');
	await page.getByRole('button', { name: t('nextHand.keep', { count: 3 }) }).tap();
	await page.getByRole('tab').first().waitFor();
	await app.navigate(PATH);
	await capture('next-hand-kept');
});

test('tomorrow’s hand at other deal sizes', async ({ app, capture }) => {
	for (const dealSize of [1, 2, 4, 5, 9]) {
		await app.open({ path: PATH, now, settings: { dealSize, budgetMin: null } });
		await capture(`next-hand-${dealSize}`);
	}
});

test('tomorrow’s hand with few cards', async ({ app, page, t, capture }) => {
	await app.open({ path: PATH, now, rows: {} });
	await capture('next-hand-empty');

	const title = 'Reorganise the international correspondence '.repeat(4).trim();
	const cards = [buildTestCard(title, { plannedDate: '2027-02-01', estimateMin: 120 })];
	await app.open({ path: PATH, now, rows: { cards }, settings: { budgetMin: 60 } });
	await capture('next-hand-none-ready');
	await page.getByRole('button', { name: t('nextHand.pickFromDeck') }).tap();
	await page
		.getByRole('button', { name: matchLabel(t, 'nextHand.pickLabel') })
		.last()
		.tap();
	await capture('next-hand-notes');
});
