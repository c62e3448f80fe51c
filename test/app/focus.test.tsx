import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { completeCard } from '@/services/cards/completeCard';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import { buildTestCard, buildTestSteps } from '@/test/support/builders';
import { doubleTap, pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const rows = { cards: [buildTestCard('Write'), buildTestCard('Read')], steps: buildTestSteps('Write', ['Outline']) };
let app;

async function pressControlAndWait(name, role = 'button') {
	await pressControl(role, name);
	await app.waitUntilIdle();
}

async function openSetup(options = {}) {
	app = await renderApp({ path: '/focus?cardId=Write', now: '2027-01-13T10:00', rows, ...options });
}

async function startSession(options = {}) {
	await openSetup(options);
	await pressControlAndWait('Start');
}

const getTimer = name => screen.getByRole('timer', { name });

describe('before the start', () => {
	test('the length comes from the settings', async () => {
		await openSetup({ settings: { focusMin: 45 } });
		expect(getTimer('45:00, Ends at 10:45')).toBeOnTheScreen();
	});

	test('a changed length applies to this session only', async () => {
		await openSetup();
		await pressControlAndWait('Longer');
		await pressControlAndWait('Start');
		expect((await app.readRows()).focusSessions).toMatchObject([{ plannedMin: 30 }]);
		expect(app.state.tables.settings.focusMin).toBe(25);
	});

	test.each([
		[5, 'Shorter'],
		[90, 'Longer'],
	])('at %d minutes %s is disabled', async (focusMin, name) => {
		await openSetup({ settings: { focusMin } });
		expect(screen.getByRole('button', { name })).toBeDisabled();
	});

	test('a failed start stays ready to start', async () => {
		await openSetup();
		app.fakes.databaseFaults.isNextWriteFailing = true;
		await pressControlAndWait('Start');
		expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
	});

	test.each(['/focus', '/focus?cardId=unknown'])('%s shows the empty state', async path => {
		await openSetup({ path });
		expect(await screen.findByRole('heading', { name: 'No session' })).toBeOnTheScreen();
	});
});

describe('during a session', () => {
	test('the ring counts down', async () => {
		await startSession();
		await app.setClock('2027-01-13T10:07:18');
		await app.advanceTimers(1000);
		expect(getTimer('17:42, Ends at 10:25')).toBeOnTheScreen();
	});

	test('pausing and resuming moves the end', async () => {
		await startSession();
		await pressControlAndWait('Pause');
		await app.setClock('2027-01-13T10:10');
		await pressControlAndWait('Resume');
		expect(getTimer('25:00, Ends at 10:35')).toBeOnTheScreen();
	});

	test('stopping shows the logged minutes', async () => {
		await startSession();
		await app.setClock('2027-01-13T10:12');
		await pressControlAndWait('Stop');
		expect(getTimer('12, Minutes logged')).toBeOnTheScreen();
	});

	test('the second tap of a double tap on Stop does not start another round', async () => {
		await startSession();
		await doubleTap(screen.getByRole('button', { name: 'Stop' }), () =>
			screen.findByRole('button', { name: 'Another round' }),
		);
		expect((await app.readRows()).focusSessions).toHaveLength(1);
	});

	test('Done completes the card and shows the minutes so far', async () => {
		await startSession();
		await app.setClock('2027-01-13T10:12');
		await pressControlAndWait('Done');
		expect(app.state.tables.cards.get('Write').status).toBe('done');
		expect(getTimer('12, Minutes logged')).toBeOnTheScreen();
	});

	test('undoing Done continues the session', async () => {
		await startSession();
		await pressControlAndWait('Done');
		await pressControlAndWait('Undo');
		expect(getTimer('25:00, Ends at 10:25')).toBeOnTheScreen();
	});

	test('checking the last step ends the session', async () => {
		await startSession();
		await pressControlAndWait('Outline', 'checkbox');
		expect(screen.getByText('This card is done.')).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: 'Another round' })).toBeNull();
	});

	test('a card burned meanwhile is reported', async () => {
		await startSession();
		await act(() => softDeleteCard(app.context, 'Write'));
		expect(screen.getByText('This card was burned.')).toBeOnTheScreen();
	});

	test('denied notifications are explained', async () => {
		await startSession({ prepare: fakes => (fakes.permissions.promptAnswers.notifications = 'denied') });
		expect(screen.getByText(/no alert will sound/)).toBeOnTheScreen();
	});
});

describe('focusing on a second card', () => {
	beforeEach(async () => {
		await startSession();
		await act(() => router.navigate('/focus?cardId=Read'));
	});

	test('can be cancelled', async () => {
		await pressControlAndWait('Cancel');
		expect((await app.readRows()).focusSessions).toMatchObject([{ cardId: 'Write', endedAt: null }]);
	});

	test('logs the first session and starts another', async () => {
		await app.setClock('2027-01-13T10:05');
		await pressControlAndWait('Switch');
		await pressControlAndWait('Start');
		expect((await app.readRows()).focusSessions).toMatchObject([
			{ cardId: 'Write', minutes: 5 },
			{ cardId: 'Read', endedAt: null },
		]);
	});
});

describe('when the time is up', () => {
	beforeEach(async () => {
		await startSession();
		await app.setClock('2027-01-13T10:25');
	});

	test('Done completes the card and leaves the screen', async () => {
		await pressControlAndWait('Done');
		expect(app.state.tables.cards.get('Write').status).toBe('done');
		expect(app.router.getPathname()).toBe('/');
	});

	test('Another round starts a session of the same length', async () => {
		await pressControlAndWait('Another round');
		expect(getTimer('25:00, Ends at 10:50')).toBeOnTheScreen();
	});

	test('no bar follows a result that was seen', async () => {
		await pressControlAndWait('Close');
		expect(screen.queryByRole('button', { name: /^Open focus/ })).toBeNull();
	});
});

describe('the bar', () => {
	beforeEach(async () => {
		await startSession();
		await pressControlAndWait('Minimise');
	});

	test('opens the session', async () => {
		await pressControlAndWait('Open focus: Write, 25:00');
		expect(app.router.getPathname()).toBe('/focus');
	});

	test('is hidden once the time is up and the card is done', async () => {
		await app.setClock('2027-01-13T10:25');
		await act(() => completeCard(app.context, 'Write'));
		expect(screen.queryByRole('button', { name: /^Open focus/ })).toBeNull();
	});

	test('is hidden on the day after the time was up', async () => {
		await app.setClock('2027-01-14T08:00');
		expect(screen.queryByRole('button', { name: /^Open focus/ })).toBeNull();
	});

	test('pauses the session', async () => {
		await pressControlAndWait('Pause');
		expect(app.fakes.focusCountdown.content.timer.isPaused).toBe(true);
	});

	test('shows the end until it is dismissed', async () => {
		await app.setClock('2027-01-13T10:25');
		expect(screen.getByRole('button', { name: 'Open focus: Write, Time is up' })).toBeOnTheScreen();
		await pressControlAndWait('Dismiss');
		expect(screen.queryByRole('button', { name: /^Open focus/ })).toBeNull();
	});
});
