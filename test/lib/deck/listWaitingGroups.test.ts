import { listWaitingGroups } from '@/lib/deck/listWaitingGroups';
import { buildTestCard } from '@/test/support/builders';
import { buildTables } from '@/test/support/buildTables';

test('open delegated cards are grouped by person, the earliest follow-up first', () => {
	const cards = [
		buildTestCard('venue', { delegatedTo: 'sam', snoozeUntil: '2027-01-25' }),
		buildTestCard('invoice', { delegatedTo: 'Lin', snoozeUntil: '2027-01-20' }),
		buildTestCard('roof', { delegatedTo: 'Sam' }),
		buildTestCard('finished', { delegatedTo: 'Sam', status: 'done' }),
		buildTestCard('mine', { people: ['Sam'] }),
	];
	expect(listWaitingGroups(buildTables({ cards }), '2027-01-13')).toMatchObject([
		{ person: 'Sam', cards: [{ id: 'roof' }, { id: 'venue' }] },
		{ person: 'Lin', cards: [{ id: 'invoice' }] },
	]);
});
