import { i18n } from '@/locales/i18n';
import { isSuccess } from '@/services/actions/runAction';
import { initializeApp } from '@/services/app/initializeApp';
import { updateSettings } from '@/services/settings/updateSettings';
import { buildTestCard } from '@/test/support/builders';
import { returnToForeground } from '@/test/support/reminders';
import { createTestAdapters, startTestApp } from '@/test/support/startTestApp';

test('the interface and a headless task share one app', async () => {
	const fakes = await createTestAdapters();
	const [first, second] = await Promise.all([initializeApp(fakes), initializeApp(fakes)]);
	expect(first).toBe(second);
});

test('a retry after a failed open finds the data', async () => {
	const fakes = await createTestAdapters({ rows: { cards: [buildTestCard('a')] } });
	fakes.databaseFaults.isOpenFailing = true;
	await expect(initializeApp(fakes)).rejects.toThrow('unable to open');
	fakes.databaseFaults.isOpenFailing = false;
	expect((await initializeApp(fakes)).store.getState().tables.cards.size).toBe(1);
});

test('completed history stays out of the store', async () => {
	const doneFields = { status: 'done', doneAt: '2027-01-11T12:00:00.000Z', doneDate: '2027-01-11' };
	const app = await startTestApp({ rows: { cards: [buildTestCard('a', doneFields)] } });
	expect(app.state.tables.cards.size).toBe(0);
});

test('no permission is requested at launch', async () => {
	const card = buildTestCard('a', { plannedDate: '2027-01-14', plannedTime: '10:00' });
	expect((await startTestApp({ rows: { cards: [card] } })).fakes.permissions.promptedNames).toEqual([]);
});

test('permissions are read again on returning to the foreground', async () => {
	const app = await startTestApp();
	app.fakes.permissions.statuses.calendar = 'denied';
	await returnToForeground(app);
	expect(app.state.permissions.calendar).toBe('denied');
});

test('a changed time zone reloads the app', async () => {
	const app = await startTestApp();
	app.fakes.device.timeZone = 'Asia/Shanghai';
	await returnToForeground(app);
	expect(app.fakes.device.reloadCount).toBe(1);
});

test.each([
	[['zh-Hant-TW'], 'system', 'zh-Hans'],
	[['fr-FR', 'zh-CN'], 'system', 'zh-Hans'],
	[['fr-FR'], 'system', 'en'],
	[['zh-CN'], 'en', 'en'],
])('phone languages %j with the setting %s give %s', async (languageTags, language, expectedLanguage) => {
	const app = await startTestApp({ settings: { language } });
	app.fakes.device.locale = { languageTags, uses24HourClock: true };
	await returnToForeground(app);
	expect(i18n.language).toBe(expectedLanguage);
});

test.each([{ dealSize: 10 }, { closingTime: '17:30' }, { focusMin: 4 }])('the setting %j is refused', async changes => {
	const app = await startTestApp();
	expect(isSuccess(await updateSettings(app.context, changes))).toBe(false);
});
