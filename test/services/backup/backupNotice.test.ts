import { LAST_BACKUP_FLAG } from '@/config/backup';
import { setFlag } from '@/services/app/flags';
import { selectBackupNotice } from '@/services/backup/backupNotice';
import { DAILY_SNAPSHOT_DELAY_MS } from '@/services/backup/startDailySnapshots';
import { buildDoneCard } from '@/test/support/backupBuilders';
import { buildTestCard } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const LAST_YEAR = '2026-01-01T12:00:00.000Z';

function startWithCards(cardCount, buildCard) {
	return startTestApp({ rows: { cards: Array.from({ length: cardCount }, (_, index) => buildCard(`Card ${index}`)) } });
}

afterEach(() => jest.useRealTimers());

test.each([
	[19, LAST_YEAR, null],
	[20, LAST_YEAR, 'due'],
	[20, '2026-12-14T12:00:00.000Z', 'due'],
	[20, '2026-12-15T12:00:00.000Z', null],
])('without any backup, %i cards from %s give %s', async (cardCount, createdAt, expectedNotice) => {
	const app = await startWithCards(cardCount, id => buildTestCard(id, { createdAt }));
	expect(selectBackupNotice(app.state)).toBe(expectedNotice);
});

test.each([
	['2026-12-15T12:00:00.000Z', null],
	['2026-12-14T12:00:00.000Z', 'due'],
	['2028-01-13T12:00:00.000Z', 'due'],
	['2027-01-1', 'due'],
])('a last backup at "%s" gives %s', async (lastBackupAt, expectedNotice) => {
	const app = await startWithCards(20, id => buildTestCard(id, { createdAt: LAST_YEAR }));
	await setFlag(app.context, LAST_BACKUP_FLAG, lastBackupAt);
	expect(selectBackupNotice(app.state)).toBe(expectedNotice);
});

test('finished cards count', async () => {
	jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
	const app = await startWithCards(20, id => buildDoneCard(id, '2026-02-01', { createdAt: LAST_YEAR }));
	await jest.advanceTimersByTimeAsync(DAILY_SNAPSHOT_DELAY_MS);
	await app.waitUntilIdle();
	expect(selectBackupNotice(app.state)).toBe('due');
});
