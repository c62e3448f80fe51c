import ICAL from 'ical.js';

import { buildDeadline } from '@/lib/cards/deadline';
import { exportIcal } from '@/lib/export/exportIcal';
import { LATER_INSTANT } from '@/test/support/backupBuilders';
import { buildTestCard } from '@/test/support/builders';
import { setTimeZone, TEST_TIME_ZONES } from '@/test/support/timeZones';

function createDueCard(fields = {}) {
	return buildTestCard('card', { ...buildDeadline('2027-01-15', '17:30'), ...fields });
}

function exportAndParse(...cards) {
	const calendar = new ICAL.Component(ICAL.parse(exportIcal(cards, 'Deadlines')));
	return calendar.getAllSubcomponents('vevent').map(component => new ICAL.Event(component));
}

test('only cards with a deadline become events', () => {
	const events = exportAndParse(
		createDueCard({ title: 'Due' }),
		buildTestCard('planned', { plannedDate: '2027-01-15' }),
	);
	expect(events.map(event => event.summary)).toEqual(['Due']);
});

test('Chinese text, commas, semicolons, backslashes and newlines read back unchanged', () => {
	const title = '评审设计稿，v2, final; C:\\new 🎉';
	const notes = `第一行\n${'很长的备注🙂, '.repeat(40)}\nEND:VEVENT`;
	const [event] = exportAndParse(createDueCard({ title, notes }));
	expect([event.summary, event.description]).toEqual([title, notes]);
});

test('tags become categories', () => {
	const [event] = exportAndParse(createDueCard({ tags: ['设计', 'a,b'] }));
	expect(event.component.getFirstProperty('categories').getValues()).toEqual(['设计', 'a,b']);
});

test('control characters are left out', () => {
	expect(exportAndParse(createDueCard({ title: 'a\u0007b' }))[0].summary).toBe('ab');
});

test('no line exceeds 75 octets', () => {
	const lines = exportIcal([createDueCard({ notes: '设计'.repeat(200) })], 'Deadlines').split('\r\n');
	expect(Math.max(...lines.map(line => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
});

describe.each(TEST_TIME_ZONES)('in %s', timeZone => {
	beforeEach(() => setTimeZone(timeZone));

	test('an all-day deadline covers exactly its date', () => {
		const [event] = exportAndParse(createDueCard(buildDeadline('2027-12-31', null)));
		expect([event.startDate.toString(), event.endDate.toString()]).toEqual(['2027-12-31', '2028-01-01']);
	});

	test('a timed deadline keeps its wall-clock time, even in a DST gap', () => {
		const [event] = exportAndParse(createDueCard(buildDeadline('2027-03-14', '02:30')));
		expect(event.startDate.toString()).toBe('2027-03-14T02:30:00');
	});
});

test('the UID stays the same after the card is edited', () => {
	const editedCard = createDueCard({ title: 'Edited', updatedAt: LATER_INSTANT, ...buildDeadline('2027-02-01', null) });
	expect(exportAndParse(createDueCard(), editedCard).map(event => event.uid)).toEqual(['card@handful', 'card@handful']);
});

test('a card id cannot add a property', () => {
	const [event] = exportAndParse(createDueCard({ id: 'card\r\nLOCATION:x' }));
	expect(event.location).toBeNull();
});
