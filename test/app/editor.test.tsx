import { screen } from '@testing-library/react-native';

import { MAX_TITLE_LENGTH } from '@/config/limits';
import { buildDeadline } from '@/lib/cards/deadline';
import { buildTestCard } from '@/test/support/builders';
import { adjustWheel, pressButton, pressControl, replaceText } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

function renderEditor(fields = {}, otherCards = []) {
	return renderApp({ path: '/card/Report', rows: { cards: [buildTestCard('Report', fields), ...otherCards] } });
}

async function readSavedCard(app) {
	await app.waitUntilIdle();
	return (await app.readRows()).cards.find(card => card.id === 'Report');
}

describe('typed text', () => {
	test('is saved after a pause', async () => {
		const app = await renderEditor();
		await replaceText('Notes', 'Two pages');
		await app.advanceTimers(1000);
		expect((await readSavedCard(app)).notes).toBe('Two pages');
	});

	test('is saved on leaving at once', async () => {
		const app = await renderEditor();
		await replaceText('Title', 'Annual report');
		await pressButton('Back');
		await screen.findByRole('tab', { name: 'Today' });
		expect((await readSavedCard(app)).title).toBe('Annual report');
	});

	test('is saved when the app goes to the background', async () => {
		const app = await renderEditor();
		await replaceText('Notes', 'Two pages');
		await app.setForeground(false);
		expect((await readSavedCard(app)).notes).toBe('Two pages');
	});

	test('in the tag sheet is saved when the app goes to the background', async () => {
		const app = await renderEditor();
		await pressButton(/^Tags/);
		await replaceText('Add a tag', 'work');
		await app.setForeground(false);
		expect((await readSavedCard(app)).tags).toEqual(['work']);
	});

	test('that cannot be saved is named when Complete is pressed', async () => {
		const app = await renderEditor();
		await replaceText('Title', '');
		await pressButton('Complete');
		await app.waitUntilIdle();
		expect(app.state.toast.message).toBe('A card needs a title.');
	});

	test('stays in its input when the write fails', async () => {
		const app = await renderEditor();
		app.fakes.databaseFaults.isNextWriteFailing = true;
		await replaceText('Notes', 'Two pages');
		await app.advanceTimers(1000);
		expect(screen.getByText('Not saved')).toBeOnTheScreen();
		expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Two pages');
	});
});

describe('a title over the limit', () => {
	const LONG_TITLE = 'x'.repeat(MAX_TITLE_LENGTH + 1);

	test('shows the limit', async () => {
		await renderEditor();
		await replaceText('Title', LONG_TITLE);
		expect(await screen.findByText('A title can have up to 200 characters.')).toBeOnTheScreen();
	});

	test('is discarded only after a question', async () => {
		const app = await renderEditor();
		await replaceText('Title', LONG_TITLE);
		await pressButton('Back');
		await pressButton('Discard');
		await screen.findByRole('tab', { name: 'Today' });
		expect((await readSavedCard(app)).title).toBe('Report');
	});
});

test('the priority is saved', async () => {
	const app = await renderEditor();
	await pressControl('radio', 'High priority');
	expect((await readSavedCard(app)).priority).toBe(3);
});

test('a deadline takes a date and a time', async () => {
	const app = await renderEditor();
	await pressButton('Due, None');
	await pressButton('Friday 15 January');
	await pressButton('Time, Any time');
	await adjustWheel('Hour', 'increment');
	await pressButton('Set');
	await pressButton('Set Fri 15 Jan');
	expect(await readSavedCard(app)).toMatchObject({ dueAt: '2027-01-15T10:00', isDueAllDay: false });
});

test('the picker of a new deadline opens on the planned date', async () => {
	await renderEditor({ plannedDate: '2027-01-22' });
	await pressButton('Due, None');
	expect(screen.getByRole('button', { name: 'Set Fri 22 Jan' })).toBeOnTheScreen();
});

test('clearing the planned date clears its time', async () => {
	const app = await renderEditor({ plannedDate: '2027-01-14', plannedTime: '10:00' });
	await pressButton('Planned, Tomorrow, 10:00');
	await pressButton('Clear');
	expect(await readSavedCard(app)).toMatchObject({ plannedDate: null, plannedTime: null });
});

test('a plan after the deadline has a note', async () => {
	await renderEditor({ plannedDate: '2027-01-20', ...buildDeadline('2027-01-15', null) });
	expect(screen.getByText(/after its deadline/)).toBeOnTheScreen();
});

test('a reminder after closing time has a note', async () => {
	await renderApp({
		path: '/card/Report',
		rows: { cards: [buildTestCard('Report', { plannedDate: '2027-01-14', plannedTime: '23:00' })] },
		prepare: fakes => Object.assign(fakes.permissions.statuses, { notifications: 'granted' }),
	});
	expect(screen.getByText(/08:00/)).toBeOnTheScreen();
});

test('a tag from the deck is suggested and added', async () => {
	const app = await renderEditor({}, [buildTestCard('Other', { tags: ['design'] })]);
	await pressButton('Tags, None');
	await pressButton('#design');
	expect((await readSavedCard(app)).tags).toEqual(['design']);
});

test('a typed name is added when its sheet closes', async () => {
	const app = await renderEditor();
	await pressButton('People, None');
	await replaceText('Add a person', 'Lin');
	await pressButton('Close');
	expect((await readSavedCard(app)).people).toEqual(['Lin']);
});

test('a snoozed card can be unsnoozed', async () => {
	const app = await renderEditor({ snoozeUntil: '2027-02-01' });
	await pressButton('Wake');
	expect((await readSavedCard(app)).snoozeUntil).toBeNull();
});

test('a card can be added to the hand', async () => {
	const app = await renderEditor({ plannedDate: '2027-02-01' });
	await pressButton('Add to hand');
	await screen.findByRole('button', { name: 'In hand' });
	expect(app.listHandTitles()).toEqual(['Report']);
});

test('a finished card can be reopened', async () => {
	const app = await renderEditor({ status: 'done', doneAt: '2027-01-11T15:00:00.000Z', doneDate: '2027-01-11' });
	await pressButton('Reopen');
	expect((await readSavedCard(app)).status).toBe('open');
});

test('an unknown card id says so', async () => {
	await renderApp({ path: '/card/unknown' });
	expect(await screen.findByRole('heading', { name: 'Card not found' })).toBeOnTheScreen();
});
