import { countRetentionDaysLeft } from '@/lib/cards/retention';
import { completeCard } from '@/services/cards/completeCard';
import { purgeCard } from '@/services/cards/purgeCards';
import { restoreCard, softDeleteCard } from '@/services/cards/softDeleteCard';
import { startFocus, stopFocus } from '@/services/focus/sessionActions';
import { buildTestCard, buildTestSteps } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const FIELDS = { plannedDate: '2027-01-13', plannedTime: '10:00', priority: 2, tags: ['home'] };
const rows = { cards: [buildTestCard('a', FIELDS)], steps: buildTestSteps('a', ['step']) };

test('a restored card is as it was', async () => {
	const app = await startTestApp({ rows });
	await softDeleteCard(app.context, 'a');
	await app.relaunch('2027-02-01T09:00');
	await restoreCard(app.context, 'a');
	expect(await app.getCard('a')).toMatchObject({ ...FIELDS, status: 'open', burnedAt: null });
});

test('a card that was done when it was burned is done when it is restored', async () => {
	const app = await startTestApp({ rows });
	await completeCard(app.context, 'a');
	await softDeleteCard(app.context, 'a');
	await restoreCard(app.context, 'a');
	expect((await app.getCard('a')).status).toBe('done');
});

test.each([
	[89, '2027-04-12T09:00', 1],
	[91, '2027-04-14T09:00', 0],
])('the card count at a launch %i days after burning', async (_, now, expectedCount) => {
	const app = await startTestApp({ rows });
	await softDeleteCard(app.context, 'a');
	await app.relaunch(now);
	expect((await app.readRows()).cards).toHaveLength(expectedCount);
});

test('a card burned just now has 90 days left', () => {
	expect(countRetentionDaysLeft('2027-01-13T09:00:00.000Z', new Date('2027-01-13T09:05Z'))).toBe(90);
});

test('purging drops the references to a card and keeps its focus session', async () => {
	const app = await startTestApp({ rows });
	await startFocus(app.context, 'a', 25);
	await app.setClock('2027-01-13T09:10');
	await stopFocus(app.context);
	await app.relaunch('2027-01-14T09:00');
	await softDeleteCard(app.context, 'a');
	await purgeCard(app.context, 'a');
	expect(await app.readRows()).toMatchObject({
		cards: [],
		steps: [],
		hands: [{ cardIds: [] }, { cardIds: [] }],
		focusSessions: [{ cardId: null, minutes: 10 }],
	});
});

test('an open card cannot be purged', async () => {
	const app = await startTestApp({ rows });
	await purgeCard(app.context, 'a');
	expect((await app.readRows()).cards).toHaveLength(1);
});
