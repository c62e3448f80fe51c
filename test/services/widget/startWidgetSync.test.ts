import { completeCard } from '@/services/cards/completeCard';
import { postponeCard } from '@/services/cards/rescheduleCard';
import { updateSettings } from '@/services/settings/updateSettings';
import { NIGHT_PALETTE } from '@/styles/palettes';
import { buildTestCard } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const rows = { cards: [buildTestCard('Write', { priority: 3, estimateMin: 25 }), buildTestCard('Read')] };

async function getContent(app, localTime) {
	await app.waitUntilIdle();
	return app.fakes.homeWidget.getContent(localTime && new Date(localTime));
}

test('the widget shows the top card, the count and the date', async () => {
	expect(await getContent(await startTestApp({ rows }))).toMatchObject({
		title: 'Write',
		countLabel: '2 left',
		estimateLabel: '25',
		priority: 3,
		dateLabel: 'Wed 13 Jan',
	});
});

test('completing the top card shows the next one', async () => {
	const app = await startTestApp({ rows });
	await completeCard(app.context, 'Write');
	expect(await getContent(app)).toMatchObject({ title: 'Read', countLabel: '1 left', estimateLabel: '' });
});

test('a write that is rolled back does not reach the widget', async () => {
	const app = await startTestApp({ rows });
	app.fakes.databaseFaults.isNextWriteFailing = true;
	await completeCard(app.context, 'Write');
	expect((await getContent(app)).title).toBe('Write');
});

test('an empty hand says so', async () => {
	expect(await getContent(await startTestApp())).toMatchObject({ firstLine: 'Hand', secondLine: 'empty' });
});

test('a finished hand says so', async () => {
	const app = await startTestApp({ rows });
	await Promise.all(rows.cards.map(card => completeCard(app.context, card.id)));
	expect(await getContent(app)).toMatchObject({ firstLine: 'All', secondLine: 'done' });
});

test('a hand with a postponed card is not all done', async () => {
	const app = await startTestApp({ rows });
	await completeCard(app.context, 'Write');
	await postponeCard(app.context, 'Read');
	expect(await getContent(app)).toMatchObject({ firstLine: 'Hand', secondLine: 'empty' });
});

test('a finished hand is not all done while a commitment remains', async () => {
	const cards = [rows.cards[0], buildTestCard('Post', { plannedDate: '2027-01-12' })];
	const app = await startTestApp({ rows: { cards }, settings: { dealSize: 1 } });
	await completeCard(app.context, 'Write');
	expect(await getContent(app)).toMatchObject({ firstLine: 'Hand', secondLine: 'empty' });
});

test('a first launch after closing time says that the day is closed', async () => {
	const app = await startTestApp({ rows, now: '2027-01-13T22:30' });
	expect((await getContent(app)).firstLine).toBe('Closed');
});

test('the widget follows the language', async () => {
	const app = await startTestApp({ rows });
	await updateSettings(app.context, { language: 'zh-Hans' });
	expect((await getContent(app)).countLabel).toBe('剩 2 张');
});

test('a change outside the hand does not reload the widget', async () => {
	const app = await startTestApp({ rows });
	const { updateCount } = app.fakes.homeWidget;
	await app.addCard({ title: 'Later' });
	await app.setClock('2027-01-13T09:01');
	expect(app.fakes.homeWidget.updateCount).toBe(updateCount);
});

test('no content has a null, which iOS cannot store', async () => {
	const app = await startTestApp({ rows: { cards: [buildTestCard('Read')] } });
	const values = app.fakes.homeWidget.timeline.flatMap(entry => Object.values(entry.content));
	expect(new Set(values.map(value => typeof value))).toEqual(new Set(['string', 'number']));
});

describe('while the app stays closed', () => {
	test('the card dims at closing time', async () => {
		expect(await getContent(await startTestApp({ rows }), '2027-01-13T22:00')).toMatchObject({
			title: 'Write',
			backgroundColor: NIGHT_PALETTE.card,
		});
	});

	test.each([
		['2027-01-14T00:00', 'Thu 14 Jan', 'Tap to'],
		['2027-01-14T22:00', 'Thu 14 Jan', 'Closed'],
		['2027-01-20T09:00', 'Wed 20 Jan', 'Tap to'],
		['2027-03-01T09:00', 'Handful', 'Tap to'],
	])('%s shows no old card and no wrong date', async (time, dateLabel, firstLine) => {
		expect(await getContent(await startTestApp({ rows }), time)).toMatchObject({
			kind: 'message',
			dateLabel,
			firstLine,
		});
	});

	test.each([
		['2027-01-14T03:59', { title: 'Write', dateLabel: 'Wed 13 Jan', backgroundColor: NIGHT_PALETTE.card }],
		['2027-01-14T04:00', { firstLine: 'Tap to', dateLabel: 'Thu 14 Jan' }],
	])('%s follows a day start of 04:00', async (time, expectedContent) => {
		const app = await startTestApp({ rows });
		await updateSettings(app.context, { dayStartTime: '04:00' });
		expect(await getContent(app, time)).toMatchObject(expectedContent);
	});

	test('a closing time of 24:00 never closes', async () => {
		const app = await startTestApp({ settings: { closingTime: '24:00' } });
		expect(app.fakes.homeWidget.timeline.map(entry => entry.content.firstLine)).not.toContain('Closed');
	});
});
