import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildTestCard } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const LABELLED_ROWS = { cards: [buildTestCard('Old card', { tags: ['design'], people: ['Lin'] })] };

const getInput = () => screen.getByLabelText('New card');
const enterText = text => fireEvent.changeText(getInput(), text);

async function addCard(app) {
	await pressButton('Add to deck');
	await app.waitUntilIdle();
	return (await app.readRows()).cards.find(card => card.title !== 'Old card');
}

test('removing a chip returns its words to the title', async () => {
	const app = await renderApp({ path: '/add' });
	await enterText('Watch the sunrise tomorrow');
	await pressButton('Remove Tomorrow (Thu)');
	expect(await addCard(app)).toMatchObject({ title: 'Watch the sunrise tomorrow', plannedDate: null });
});

test('the chip of a repeat shows its end', async () => {
	await renderApp({ path: '/add' });
	await enterText('Antibiotics every day 3 times');
	expect(screen.getByRole('button', { name: 'Remove Every day, 3 times' })).toBeOnTheScreen();
});

test('a text without a title cannot be added, and says why', async () => {
	await renderApp({ path: '/add' });
	await enterText('tomorrow');
	expect(screen.getByRole('button', { name: 'Add to deck' })).toBeDisabled();
	expect(screen.getByText('Type what the card is for.')).toBeOnTheScreen();
});

test('the return key adds the card', async () => {
	const app = await renderApp({ path: '/add' });
	await enterText('Buy stamps');
	await fireEvent(getInput(), 'submitEditing');
	await app.waitUntilIdle();
	expect((await app.readRows()).cards).toMatchObject([{ title: 'Buy stamps', source: 'typed' }]);
});

test('the date and time of a calendar slot are the plan', async () => {
	const app = await renderApp({ path: '/add?date=2027-01-20&time=14:30' });
	await enterText('Dentist');
	expect(await addCard(app)).toMatchObject({ plannedDate: '2027-01-20', plannedTime: '14:30' });
});

test('an invalid date parameter is ignored', async () => {
	const app = await renderApp({ path: '/add?date=2027-02-30&time=14:30' });
	await enterText('Dentist');
	expect(await addCard(app)).toMatchObject({ plannedDate: null, plannedTime: null });
});

test('a suggestion completes a known tag', async () => {
	await renderApp({ path: '/add', rows: LABELLED_ROWS });
	await enterText('Review #de');
	await pressButton('#design');
	expect(getInput()).toHaveDisplayValue('Review #design ');
});

test('a known person named without @ can be added from a chip', async () => {
	const app = await renderApp({ path: '/add', rows: LABELLED_ROWS });
	await enterText('Call Lin');
	await pressButton('Lin');
	expect(await addCard(app)).toMatchObject({ title: 'Call Lin', people: ['Lin'] });
});

test('a pasted list becomes a card per line', async () => {
	const app = await renderApp({ path: '/add' });
	await enterText('stamps\nmilk tomorrow');
	await userEvent.press(screen.getByRole('radio', { name: 'A card per line' }));
	await pressButton('Add 2 cards');
	expect(await screen.findByText('Added: 2 cards')).toBeOnTheScreen();
	expect((await app.readRows()).cards).toHaveLength(2);
});

test('the details button opens the new card in the editor', async () => {
	const app = await renderApp({ path: '/add' });
	await enterText('Buy stamps');
	await pressButton('Add and edit details');
	await app.waitUntilIdle();
	const [card] = (await app.readRows()).cards;
	expect(app.router.getPathname()).toBe(`/card/${card.id}`);
});

test('a denied microphone shows a toast and does not listen', async () => {
	const app = await renderApp({ path: '/add', prepare: fakes => (fakes.permissions.statuses.microphone = 'denied') });
	await pressButton('Dictate');
	expect(await screen.findByText(/The microphone is off/)).toBeOnTheScreen();
	expect(app.fakes.speechRecognizer.isListening).toBe(false);
});

test('closing the sheet stops listening', async () => {
	const app = await renderApp({ path: '/add' });
	await pressButton('Dictate');
	await screen.findByRole('button', { name: 'Stop listening' });
	await pressButton('Close');
	await app.advanceTimers(500);
	expect(app.fakes.speechRecognizer.isListening).toBe(false);
});

test('a draft that shared text displaced can be resumed', async () => {
	const app = await renderApp({ path: '/add' });
	await enterText('Buy stamps');
	await act(() => app.fakes.sharedTextReceiver.shareText('Read this'));
	await addCard(app);
	await pressButton('Draft: Buy stamps');
	expect(getInput()).toHaveDisplayValue('Buy stamps');
});

test('the sheet shows the title that it will save', async () => {
	await renderApp({ path: '/add' });
	await enterText('Send the essay to @Kim by Friday');
	expect(screen.getByLabelText('Card title: Send the essay to Kim')).toBeOnTheScreen();
});

test('a reminder in the text is saved', async () => {
	const app = await renderApp({ path: '/add' });
	await enterText('Essay by Friday, remind me a day before');
	expect(await addCard(app)).toMatchObject({ title: 'Essay', reminderOffsets: [1440] });
});

test('Ring after closing is saved with the card', async () => {
	const app = await renderApp({ path: '/add' });
	await enterText('Take the tablets at 11pm');
	await userEvent.press(screen.getByRole('switch', { name: /Ring after closing/ }));
	expect(await addCard(app)).toMatchObject({ ignoresClosingTime: true });
});

test('one tap moves an hour to the evening', async () => {
	const app = await renderApp({ path: '/add' });
	await enterText('Choir Friday at 7');
	await pressButton(/^(19:00|7:00\sPM)\?$/);
	expect(await addCard(app)).toMatchObject({ plannedTime: '19:00' });
});

test('one tap moves the boundary of a Chinese name', async () => {
	const app = await renderApp({ path: '/add' });
	await enterText('和@张伟来吃饭');
	await pressButton('@张伟来?');
	expect(await addCard(app)).toMatchObject({ title: '和张伟来吃饭', people: ['张伟来'] });
});

test('two times add a card each', async () => {
	const app = await renderApp({ path: '/add' });
	await enterText('Take pills tomorrow at 8am and 8pm');
	await pressButton('Add 2 cards');
	await app.waitUntilIdle();
	expect((await app.readRows()).cards.map(card => card.plannedTime).sort()).toEqual(['08:00', '20:00']);
});

test('declining the two cards keeps the whole text as one title', async () => {
	const app = await renderApp({ path: '/add' });
	await enterText('Take pills at 8am and 8pm');
	await userEvent.press(screen.getByRole('radio', { name: 'One card' }));
	expect(await addCard(app)).toMatchObject({ title: 'Take pills at 8am and 8pm', plannedTime: null });
});

test('a list shows every card', async () => {
	await renderApp({ path: '/add' });
	await enterText('one\ntwo\nthree\nfour\nfive\nsix');
	await userEvent.press(screen.getByRole('radio', { name: 'A card per line' }));
	expect(screen.getAllByLabelText(/^Card title:/)).toHaveLength(6);
});

test("the Hand button puts the new card in today's hand", async () => {
	const app = await renderApp({ path: '/add' });
	await enterText('Buy stamps');
	await pressButton('Add to today’s hand');
	await app.waitUntilIdle();
	const { cards, hands } = await app.readRows();
	expect(hands).toMatchObject([{ cardIds: [cards[0].id] }]);
});

test('undo deletes an added card', async () => {
	const app = await renderApp({ path: '/add' });
	await enterText('Buy stamps');
	await addCard(app);
	await pressButton('Undo');
	await app.waitUntilIdle();
	expect((await app.readRows()).cards).toEqual([]);
});

test('undo restores the typed text', async () => {
	const app = await renderApp({ path: '/add' });
	await enterText('Buy stamps tomorrow');
	await addCard(app);
	await pressButton('Undo');
	await app.waitUntilIdle();
	expect(getInput()).toHaveDisplayValue('Buy stamps tomorrow');
});

test('undo keeps the text typed since as a draft', async () => {
	const app = await renderApp({ path: '/add' });
	await enterText('Buy stamps');
	await addCard(app);
	await enterText('Oil the hinges');
	await pressButton('Undo');
	await app.waitUntilIdle();
	expect(screen.getByRole('button', { name: 'Draft: Oil the hinges' })).toBeOnTheScreen();
});

test('Clear can be undone', async () => {
	await renderApp({ path: '/add' });
	await enterText('Buy stamps');
	await pressButton('Clear the text');
	await pressButton('Undo clear');
	expect(getInput()).toHaveDisplayValue('Buy stamps');
});

test('a displaced draft is visible beside the shared text', async () => {
	const app = await renderApp({ path: '/add' });
	await enterText('Buy stamps');
	await act(() => app.fakes.sharedTextReceiver.shareText('Read this'));
	expect(screen.getByRole('button', { name: 'Draft: Buy stamps' })).toBeOnTheScreen();
});
