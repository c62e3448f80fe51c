import { handleNotificationAction } from '@/services/reminders/handleNotificationAction';
import { buildTestSeries } from '@/test/support/builders';
import { startPermittedApp } from '@/test/support/reminders';

const LAPSED_ID = 'Pills_2027-01-13';

describe('after the next occurrence has arrived', () => {
	async function pressActions(...actions) {
		const rows = buildTestSeries('Pills', { freq: 'daily', startDate: '2027-01-13' }, { plannedTime: '21:30' });
		const app = await startPermittedApp({ rows });
		await app.relaunch('2027-01-14T00:10');
		for (const action of actions) {
			await handleNotificationAction(app.context, {
				action,
				cardId: LAPSED_ID,
				notificationId: `planned:${LAPSED_ID}`,
			});
		}
		const { cards } = await app.readRows();
		return cards.filter(card => card.occurrenceDate !== null).map(({ id, status }) => `${id} ${status}`);
	}

	test('Done completes the lapsed occurrence and leaves the current one open', async () => {
		expect(await pressActions('complete')).toEqual([`${LAPSED_ID} done`, 'Pills_2027-01-14 open']);
	});

	test('Done acts once when it is reported twice', async () => {
		expect(await pressActions('complete', 'complete')).toEqual(await pressActions('complete'));
	});

	test('Tomorrow leaves only the current occurrence', async () => {
		expect(await pressActions('postpone')).toEqual(['Pills_2027-01-14 open']);
	});
});
