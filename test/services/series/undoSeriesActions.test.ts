import { completeCard, reopenCard } from '@/services/cards/completeCard';
import { postponeCard, rescheduleCard } from '@/services/cards/rescheduleCard';
import { snoozeCard } from '@/services/cards/snoozeCard';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import { updateCard } from '@/services/cards/updateCard';
import { startFocus, stopFocus } from '@/services/focus/sessionActions';
import { setRecurrence, setSeriesPause } from '@/services/series/seriesActions';

import { DAILY, startSeriesApp, WEDNESDAYS } from './startSeriesApp';

const CARD_ID = 's_2027-01-13';

/** Leaves `CARD_ID` missed, with a hand and a focus session that are in the database but not in the store. */
async function startAppWithHistory() {
	const app = await startSeriesApp({ ...WEDNESDAYS, byWeekday: [3, 5] }, { stepTexts: ['one', 'two'] });
	await startFocus(app.context, CARD_ID, 25);
	await app.setClock('2027-01-13T09:10');
	await stopFocus(app.context);
	await app.relaunch('2027-01-14T09:00');
	return app;
}

test.each([
	['a pause', context => setSeriesPause(context, CARD_ID, '2027-01-27')],
	['Tomorrow with a merge', context => postponeCard(context, CARD_ID)],
	['a rule change', context => setRecurrence(context, CARD_ID, DAILY)],
	[
		'a change to counting from completion',
		context => setRecurrence(context, 's_2027-01-15', { ...DAILY, isCompletionBased: true }),
	],
	['ending the rule', context => setRecurrence(context, CARD_ID, null)],
	['a series edit', context => updateCard(context, CARD_ID, { title: 'Swim' }, { scope: 'series' })],
	['a move', context => rescheduleCard(context, CARD_ID, '2027-01-20')],
	['a snooze', context => snoozeCard(context, CARD_ID, '2027-01-20')],
	['a completion', context => completeCard(context, CARD_ID)],
	['deleting this and following', context => softDeleteCard(context, CARD_ID, 'following')],
	['deleting the series', context => softDeleteCard(context, CARD_ID, 'series')],
])('undoing %s restores every row', async (_, runSeriesAction) => {
	const app = await startAppWithHistory();
	const expectedRows = await app.readRows();
	await runSeriesAction(app.context);
	await app.undo();
	expect(await app.readRows()).toEqual(expectedRows);
});

test('undoing a reopen restores the hands of the occurrence that it removed', async () => {
	const app = await startSeriesApp({ ...DAILY, isCompletionBased: true });
	await completeCard(app.context, CARD_ID);
	await app.relaunch('2027-01-14T09:00');
	await app.relaunch('2027-01-15T09:00');
	const expectedRows = await app.readRows();
	await reopenCard(app.context, CARD_ID);
	await app.undo();
	expect(await app.readRows()).toEqual(expectedRows);
});
