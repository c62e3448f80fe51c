import { mergeBackup } from '@/services/backup/importBackup';
import { completeCard, reopenCard } from '@/services/cards/completeCard';
import { rescheduleCard } from '@/services/cards/rescheduleCard';
import { updateCard } from '@/services/cards/updateCard';
import { setRecurrence } from '@/services/series/seriesActions';
import { buildBackup } from '@/test/support/backupBuilders';
import { startTestApp } from '@/test/support/startTestApp';

import { DAILY, listCalendarDates, listOpenIds, startSeriesApp, WEDNESDAYS } from './startSeriesApp';

const DETACHED_ID = 's_2027-01-20';

/** The rule ends before 30 January, so it still has the date of the detached card. */
async function startAppWithDetachedCard() {
	const app = await startSeriesApp(WEDNESDAYS);
	await rescheduleCard(app.context, DETACHED_ID, '2027-01-30');
	await setRecurrence(app.context, DETACHED_ID, null);
	return app;
}

test('a detached card does not return as an occurrence after it is completed', async () => {
	const app = await startAppWithDetachedCard();
	await completeCard(app.context, DETACHED_ID);
	await app.relaunch();
	expect(listCalendarDates(app)).toEqual(['01-13', '01-27']);
});

test('a backup merge keeps a detached card', async () => {
	const exporter = await startAppWithDetachedCard();
	const importer = await startTestApp();
	await mergeBackup(importer.context, buildBackup(await exporter.readRows()));
	expect(listOpenIds(importer)).toContain(DETACHED_ID);
});

test('a completion-based series continues when a completed detached card has the id of its next date', async () => {
	const app = await startSeriesApp({ ...DAILY, interval: 7, isCompletionBased: true });
	await completeCard(app.context, 's_2027-01-13');
	await updateCard(app.context, DETACHED_ID, { notes: 'Bring soil' });
	await reopenCard(app.context, 's_2027-01-13');
	await completeCard(app.context, DETACHED_ID);
	await app.relaunch();
	await completeCard(app.context, 's_2027-01-13');
	await app.relaunch();
	expect(listCalendarDates(app)).toEqual(['01-20']);
});
