import { buildTestCard } from '@/test/support/builders';

import { tapButton } from './support/controls';
import { expect, test } from './support/fixtures';

const EVENING = '2027-01-13T20:45';
const NEXT_MORNING = '2027-01-14T07:00';
const cards = [
	buildTestCard('Taxes', { priority: 3 }),
	buildTestCard('Roadmap', { priority: 2 }),
	buildTestCard('Passport', { priority: 1 }),
	buildTestCard('Notes', { plannedDate: '2027-01-14' }),
	buildTestCard('Garage'),
];
const options = { rows: { cards }, now: EVENING, settings: { dealSize: 2 } };

async function expectPreview(page, titles) {
	const swapButtons = page.getByRole('button', { name: /^Swap / });
	const listLabels = () => swapButtons.evaluateAll(buttons => buttons.map(button => button.ariaLabel));
	await expect.poll(listLabels).toEqual(titles.map(title => `Swap ${title}`));
}

async function keepHand(page) {
	await tapButton(page, /^Keep /);
	await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

async function listMorningHand(app) {
	await app.relaunch({ path: '/', now: NEXT_MORNING });
	return (await app.readRows()).hands.find(hand => hand.date === '2027-01-14').cardIds;
}

test("tomorrow's hand: two taps from Today keep the previewed hand", async ({ app, page }) => {
	await app.open(options);

	await page.getByRole('button', { name: /^Tomorrow’s hand/ }).tap();
	await expectPreview(page, ['Taxes', 'Roadmap']);
	await keepHand(page);

	const pinnedCards = (await app.readRows()).cards.filter(card => card.pinnedDate === '2027-01-14');
	expect(pinnedCards.map(card => card.title).sort()).toEqual(['Roadmap', 'Taxes']);
});

test("tomorrow's hand: a swapped card is not dealt in the morning", async ({ app, page }) => {
	await app.open({ ...options, path: '/tomorrow' });

	await tapButton(page, 'Swap Taxes');
	await expectPreview(page, ['Passport', 'Roadmap']);
	await keepHand(page);

	expect(await listMorningHand(app)).toEqual(['Roadmap', 'Passport']);
});

test("tomorrow's hand: a picked plan replaces the lowest card", async ({ app, page }) => {
	await app.open({ ...options, path: '/tomorrow' });

	await tapButton(page, 'Pick Notes');
	await keepHand(page);

	expect(await listMorningHand(app)).toEqual(['Taxes', 'Notes']);
});

test("tomorrow's hand: a search finds any deck card to pick", async ({ app, page }) => {
	await app.open({ ...options, path: '/tomorrow' });

	await tapButton(page, 'Pick from the deck');
	await page.getByRole('textbox', { name: 'Search the deck' }).fill('gar');
	await tapButton(page, 'Pick Garage');

	await expectPreview(page, ['Taxes', 'Garage']);
});

test("tomorrow's hand: closing without Keep changes nothing", async ({ app, page }) => {
	await app.open({ ...options, path: '/tomorrow' });

	await tapButton(page, 'Swap Taxes');
	await tapButton(page, 'Close');

	expect(await listMorningHand(app)).toEqual(['Taxes', 'Roadmap']);
});

test("tomorrow's hand: a double tap on Swap swaps once", async ({ app, page }) => {
	await app.open({ ...options, path: '/tomorrow' });

	await app.touch.doubleTap(page.getByRole('button', { name: 'Swap Taxes' }));

	await expectPreview(page, ['Passport', 'Roadmap']);
});

test("tomorrow's hand: it can be kept after closing time", async ({ app, page }) => {
	await app.open({ ...options, path: '/tomorrow', now: '2027-01-13T23:30' });

	await tapButton(page, 'Pick Notes');
	await keepHand(page);

	expect(await listMorningHand(app)).toContain('Notes');
});

test("tomorrow's hand: a kept hand can be cleared", async ({ app, page }) => {
	const pinnedCard = buildTestCard('Shed', { pinnedDate: '2027-01-14' });
	await app.open({ ...options, path: '/tomorrow', rows: { cards: [...cards, pinnedCard] } });
	await expectPreview(page, ['Taxes', 'Shed']);

	await tapButton(page, 'Let the deal decide');

	await expectPreview(page, ['Taxes', 'Roadmap']);
});

test("tomorrow's hand: after a failed write Keep can be tried again", async ({ app, page }) => {
	await app.open({ ...options, path: '/tomorrow' });
	await tapButton(page, 'Swap Taxes');
	await app.failNextWrite();
	await tapButton(page, /^Keep /);
	await expect(page.getByRole('alert')).toContainText('Couldn’t save');

	await keepHand(page);

	expect(await listMorningHand(app)).toEqual(['Roadmap', 'Passport']);
});

test("tomorrow's hand: at midnight the preview moves on a day", async ({ app, page }) => {
	await app.open({ ...options, path: '/tomorrow' });

	await app.setClock('2027-01-14T00:01');

	await expect(page.getByText('Fri 15 Jan')).toBeVisible();
});

test("tomorrow's hand: with reduced motion a new card fades in where it stands", async ({
	app,
	page,
	allowedConsoleMessages,
}) => {
	allowedConsoleMessages.push(/Reduced motion setting is enabled/);
	await page.emulateMedia({ reducedMotion: 'reduce' });
	await app.open({ ...options, path: '/tomorrow' });
	const getCard = name => page.getByRole('button', { name, exact: true }).locator('..');
	const slotBox = await getCard('Taxes').boundingBox();

	await tapButton(page, 'Swap Taxes');

	expect(await getCard('Passport').boundingBox()).toEqual(slotBox);
	await expect(getCard('Passport')).toHaveCSS('opacity', '1');
});

test("tomorrow's hand: a tap on a card opens it", async ({ app, page }) => {
	await app.open({ ...options, path: '/tomorrow' });

	await tapButton(page, 'Roadmap');

	await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Roadmap');
});
