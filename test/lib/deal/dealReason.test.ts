import { getDealReason } from '@/lib/deal/dealReason';
import { buildTestCard } from '@/test/support/builders';
import { buildTables } from '@/test/support/buildTables';

const TODAY = '2027-01-13';
const hands = [{ date: TODAY, cardIds: ['dealt'], dealtAt: '2027-01-13T14:00:00.000Z' }];

test.each([
	['pinned', { pinnedDate: TODAY, priority: 3 }, {}],
	['score', { priority: 1 }, {}],
	['earlierDeadline', { dueAt: '2027-06-01T09:00' }, { dueAt: '2027-07-01T09:00' }],
	['planned', { plannedDate: '2027-01-10' }, {}],
	['leastRecentlyDealt', {}, {}],
	['freeSlot', {}, { priority: 3 }],
	['freeSlot', {}, { plannedDate: TODAY }],
])('the reason is %s for %j against %j', (expectedReason, fields, otherFields) => {
	const card = buildTestCard('dealt', { lastDealtDate: TODAY, ...fields });
	const tables = buildTables({ cards: [card, buildTestCard('other', otherFields)], hands });
	expect(getDealReason(tables, TODAY, card)).toBe(expectedReason);
});
