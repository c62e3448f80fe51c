import { mergeRows } from '@/lib/backup/mergeRows';
import { buildRule } from '@/lib/recurrence/fillPatternDefaults';
import {
	buildLinkedRows,
	buildLocation,
	buildSession,
	buildStep,
	EARLIER_INSTANT,
	LATER_INSTANT,
} from '@/test/support/backupBuilders';
import { buildTestCard, buildRowSet } from '@/test/support/builders';

const olderCard = buildTestCard('card', { title: 'Older', updatedAt: EARLIER_INSTANT });
const newerCard = buildTestCard('card', { title: 'Newer', updatedAt: LATER_INSTANT });
const rule = buildRule('rule', { freq: 'daily', startDate: '2027-01-04' }, EARLIER_INSTANT);
const template = buildTestCard('template', { ruleId: 'rule' });

function mergePartialRows(local, incoming) {
	const addTemplates = rows => buildRowSet({ cards: rows.rules?.map(() => template) ?? [], ...rows });
	return mergeRows(addTemplates(local), addTemplates(incoming)).rows;
}

function createDeletedException(occurrenceDate) {
	return { ruleId: 'rule', occurrenceDate, kind: 'deleted', movedTo: null, recordedDate: '2027-01-11' };
}

test('merging rows with themselves changes nothing', () => {
	expect(mergePartialRows(buildLinkedRows(), buildLinkedRows())).toEqual(buildLinkedRows());
});

test('merging into an empty database yields the incoming rows', () => {
	expect(mergePartialRows({}, buildLinkedRows())).toEqual(buildLinkedRows());
});

test('a newer incoming card replaces the local card', () => {
	expect(mergePartialRows({ cards: [olderCard] }, { cards: [newerCard] }).cards).toEqual([newerCard]);
});

test('an older incoming card is ignored', () => {
	expect(mergePartialRows({ cards: [newerCard] }, { cards: [olderCard] }).cards).toEqual([newerCard]);
});

test('a tie keeps the local card', () => {
	const incomingCard = { ...olderCard, title: 'Incoming' };
	expect(mergePartialRows({ cards: [olderCard] }, { cards: [incomingCard] }).cards).toEqual([olderCard]);
});

test('a newer incoming rule replaces the local rule', () => {
	const newerRule = { ...rule, interval: 2, updatedAt: LATER_INSTANT };
	expect(mergePartialRows({ rules: [rule] }, { rules: [newerRule] }).rules).toEqual([newerRule]);
});

describe('steps and location reminders follow the newer card', () => {
	const olderRows = {
		cards: [{ ...olderCard, locationId: 'home' }],
		steps: [buildStep('first', 'card'), buildStep('second', 'card', { order: 1 })],
		locationReminders: [buildLocation('home', 'card')],
	};
	const newerRows = { cards: [newerCard], steps: [buildStep('first', 'card', { done: true })] };

	test('when it is incoming', () => {
		expect(mergePartialRows(olderRows, newerRows)).toEqual(buildRowSet(newerRows));
	});

	test('when it is local', () => {
		expect(mergePartialRows(newerRows, olderRows)).toEqual(buildRowSet(newerRows));
	});
});

test('exceptions are merged as a union', () => {
	const [first, second] = ['2027-01-05', '2027-01-06'].map(createDeletedException);
	const merged = mergePartialRows(
		{ rules: [rule], exceptions: [first] },
		{ rules: [rule], exceptions: [first, second] },
	);
	expect(merged.exceptions).toEqual([first, second]);
});

test('a deletion replaces a move that was recorded on the same date', () => {
	const deletion = createDeletedException('2027-01-20');
	const move = { ...deletion, kind: 'moved', movedTo: '2027-01-21T00:00' };
	const merged = mergePartialRows({ rules: [rule], exceptions: [move] }, { rules: [rule], exceptions: [deletion] });
	expect(merged.exceptions).toEqual([deletion]);
});

test('sessions are merged as a union', () => {
	const [first, second] = [buildSession('first'), buildSession('second')];
	const merged = mergePartialRows({ focusSessions: [first] }, { focusSessions: [second, first] });
	expect(merged.focusSessions).toEqual([first, second]);
});

test('an ended session replaces its running local version', () => {
	const local = { focusSessions: [buildSession('session', { endedAt: null })] };
	const incoming = { focusSessions: [buildSession('session')] };
	expect(mergePartialRows(local, incoming).focusSessions).toEqual(incoming.focusSessions);
});

test('at most one session runs after a merge', () => {
	const local = { focusSessions: [buildSession('local', { endedAt: null })] };
	const incoming = { focusSessions: [buildSession('incoming', { endedAt: null })] };
	expect(mergePartialRows(local, incoming).focusSessions).toEqual(local.focusSessions);
});

test('a date that has a local hand keeps it', () => {
	const createHand = cardIds => ({ date: '2027-01-04', cardIds, dealtAt: EARLIER_INSTANT });
	const merged = mergePartialRows({ hands: [createHand([])] }, { cards: [olderCard], hands: [createHand(['card'])] });
	expect(merged.hands).toEqual([createHand([])]);
});

test('a purged occurrence does not reappear, and nothing refers to it', () => {
	const occurrence = buildTestCard('rule_2027-01-05', { ruleId: 'rule', occurrenceDate: '2027-01-05' });
	const merged = mergePartialRows(
		{ rules: [rule], exceptions: [createDeletedException('2027-01-05')] },
		{
			rules: [rule],
			cards: [occurrence],
			steps: [buildStep('step', occurrence.id)],
			hands: [{ date: '2027-01-05', cardIds: [occurrence.id], dealtAt: EARLIER_INSTANT }],
			focusSessions: [buildSession('session', { cardId: occurrence.id })],
		},
	);
	expect(merged).toMatchObject({
		cards: [template],
		steps: [],
		hands: [{ cardIds: [] }],
		focusSessions: [{ cardId: null }],
	});
});

test('the counts distinguish added, updated and unchanged cards', () => {
	const local = buildRowSet({ cards: [olderCard, buildTestCard('same'), buildTestCard('local')] });
	const incoming = buildRowSet({
		cards: [newerCard, buildTestCard('same'), buildTestCard('new-1'), buildTestCard('new-2')],
	});
	expect(mergeRows(local, incoming).counts).toEqual({
		addedCount: 2,
		updatedCount: 1,
		unchangedCount: 1,
		localCardCount: 3,
	});
});
