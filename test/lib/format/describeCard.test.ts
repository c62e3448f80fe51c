import { createFormatter } from '@/lib/format/createFormatter';
import { describeDeadline, listDetailParts } from '@/lib/format/describeCard';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';

const formatter = createFormatter({ language: 'en', languageTag: 'en-GB', uses24HourClock: true }, '2027-01-13');

function describeDetail(fields, relations = {}) {
	const parts = listDetailParts(buildTestCard('Card', fields), { stepCount: 0, ...relations }, formatter);
	return parts.map(part => part.text).join(' · ');
}

test.each([
	[{ plannedDate: '2027-01-13', plannedTime: '10:00', tags: ['design'] }, '10:00 · #design'],
	[{ plannedDate: '2027-01-15', estimateMin: 90 }, 'Fri · 90 min'],
	[{ people: ['Sam', 'Lin'], delegatedTo: 'Sam' }, 'Waiting on Sam · @Lin'],
	[{ snoozeUntil: '2027-02-01' }, 'Snoozed until 1 Feb'],
	[{ snoozeUntil: '2027-01-13' }, ''],
	[{ status: 'done', doneDate: '2027-01-06', estimateMin: 5 }, 'Done 6 Jan'],
])('the detail line of %j is "%s"', (fields, expected) => {
	expect(describeDetail(fields)).toBe(expected);
});

test('the detail line names the rule, the location and the steps', () => {
	const [rule] = buildTestSeries('Bins', { freq: 'weekly', startDate: '2027-01-13' }).rules;
	const relations = { rule, locationLabel: 'Home', stepCount: 3, doneStepCount: 1 };
	expect(describeDetail({}, relations)).toBe('Every Wednesday · Home · 1/3 steps');
});

test.each([
	['2027-01-11T23:59', true, '2 days late', 'overdue'],
	['2027-01-13T23:59', true, 'Today', 'soon'],
	['2027-01-13T18:00', false, '18:00', 'soon'],
	['2027-01-15T18:00', false, 'Fri', 'later'],
	['2027-01-31T23:59', true, '31 Jan', 'later'],
])('the deadline %s (all day: %s) reads "%s"', (dueAt, isDueAllDay, text, urgency) => {
	expect(describeDeadline(buildTestCard('Card', { dueAt, isDueAllDay }), formatter)).toMatchObject({ text, urgency });
});

test('a done card shows no deadline', () => {
	expect(describeDeadline(buildTestCard('Card', { status: 'done', dueAt: '2027-01-11T10:00' }), formatter)).toBeNull();
});

test('a deadline tomorrow reads "Due tomorrow" in full', () => {
	const card = buildTestCard('Card', { dueAt: '2027-01-14T10:00' });
	expect(describeDeadline(card, formatter).accessibleText).toBe('Due tomorrow');
});
