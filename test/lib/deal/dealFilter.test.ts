import { findFilteredCard, listCandidateTags } from '@/lib/deal/dealFilter';
import { buildTestCard } from '@/test/support/builders';
import { buildTables } from '@/test/support/buildTables';

const TODAY = '2027-01-13';
const cards = [
	buildTestCard('long', { priority: 3, estimateMin: 60, dueAt: '2027-02-01T09:00', tags: ['workshop'] }),
	buildTestCard('unestimated', { priority: 2, tags: ['Work'] }),
	buildTestCard('short', { estimateMin: 10, lastDealtDate: '2027-01-02', tags: ['work'] }),
	buildTestCard('weed', { lastDealtDate: '2026-12-01', tags: ['garden'] }),
];
const tables = buildTables({ cards }, { tagSchedules: [{ tag: 'garden', weekdays: [7] }] });

test.each([
	[{ kind: 'maxMinutes', minutes: 10 }, 'short'],
	[{ kind: 'maxMinutes', minutes: 30 }, 'unestimated'],
	[{ kind: 'maxMinutes', minutes: 60 }, 'long'],
	[{ kind: 'tag', tag: 'work' }, 'unestimated'],
	[{ kind: 'tag', tag: 'home' }, undefined],
	[{ kind: 'leastRecentlyDealt' }, 'short'],
])('%j finds %s', (filter, expectedTitle) => {
	expect(findFilteredCard(tables, TODAY, filter)?.title).toBe(expectedTitle);
});

test('naming a tag overrides its schedule', () => {
	expect(findFilteredCard(tables, TODAY, { kind: 'tag', tag: 'garden' }).title).toBe('weed');
});

test('tags are listed once, most used first', () => {
	expect(listCandidateTags(tables, TODAY)).toEqual(['Work', 'workshop', 'garden']);
});
