import { handleNotificationAction } from '@/services/reminders/handleNotificationAction';
import { buildTestSeries } from '@/test/support/builders';
import { startPermittedApp } from '@/test/support/reminders';

const LAPSED_ID = 'Pills_2027-01-13';
const CURRENT_ID = 'Pills_2027-01-14';

describe('after the next occurrence has arrived', () => {
	let app;

	beforeEach(async () => {
		const rows = buildTestSeries('Pills', { freq: 'daily', startDate: '2027-01-13' }, { plannedTime: '21:30' });
		app = await startPermittedApp({ rows });
		await app.relaunch('2027-01-14T00:10');
	});

	function pressAction(action) {
		return handleNotificationAction(app.context, { action, cardId: LAPSED_ID, notificationId: `planned:${LAPSED_ID}` });
	}

	async function readStatuses() {
		const occurrences = (await app.readRows()).cards.filter(card => card.occurrenceDate !== null);
		return Object.fromEntries(occurrences.map(card => [card.id, card.status]));
	}

	test('Done completes the lapsed occurrence and leaves the current one open', async () => {
		await pressAction('complete');
		expect(await readStatuses()).toEqual({ [LAPSED_ID]: 'done', [CURRENT_ID]: 'open' });
	});

	test('undo reverses a Done that was reported twice at once', async () => {
		await Promise.all([pressAction('complete'), pressAction('complete')]);
		await app.undo();
		expect(await readStatuses()).toEqual({ [CURRENT_ID]: 'open' });
	});

	test('Tomorrow leaves only the current occurrence', async () => {
		await pressAction('postpone');
		expect(await readStatuses()).toEqual({ [CURRENT_ID]: 'open' });
	});
});
