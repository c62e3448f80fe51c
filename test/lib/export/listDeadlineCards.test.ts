import { DEFAULT_SETTINGS } from '@/config/defaults';
import { buildDeadline, getDueDate } from '@/lib/cards/deadline';
import { listDeadlineCards } from '@/lib/export/exportIcal';
import { addRows, createEmptyTables } from '@/lib/tables/addRows';
import { buildDoneCard } from '@/test/support/backupBuilders';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';

const deadline = buildDeadline('2027-01-31', null);

function listCards(rows) {
	return listDeadlineCards(addRows(createEmptyTables(DEFAULT_SETTINGS), rows), '2027-01-13');
}

test('open and snoozed cards with a deadline are listed, and done cards are not', () => {
	const cards = [
		buildTestCard('Open', deadline),
		buildTestCard('Snoozed', { ...deadline, snoozeUntil: '2027-01-20' }),
		buildTestCard('No deadline'),
		buildDoneCard('Done', '2027-01-12', deadline),
	];
	expect(listCards({ cards }).map(card => card.title)).toEqual(['Open', 'Snoozed']);
});

test('a series lists each deadline of the coming year once', () => {
	const series = buildTestSeries('Rent', { freq: 'monthly', interval: 3, startDate: '2027-01-31' }, deadline);
	expect(listCards(series).map(getDueDate)).toEqual(['2027-01-31', '2027-04-30', '2027-07-31', '2027-10-31']);
});

test('a paused series has no deadline until its pause ends', () => {
	const pattern = { freq: 'monthly', startDate: '2027-01-31', pausedUntil: '2027-12-01' };
	expect(listCards(buildTestSeries('Rent', pattern, deadline)).map(getDueDate)).toEqual(['2027-12-31']);
});

test('a lead time does not move a deadline', () => {
	const pattern = { freq: 'monthly', startDate: '2027-01-31', count: 2, leadDays: 20 };
	expect(listCards(buildTestSeries('Rent', pattern, deadline)).map(getDueDate)).toEqual(['2027-01-31', '2027-02-28']);
});

test("China's workdays skip a rest day and include a working weekend", () => {
	const holidays = { '2027-02-01': 'restDay', '2027-01-31': 'workday' };
	const workweek = { freq: 'weekly', byWeekday: [1, 2, 3, 4, 5], usesHolidayCalendar: true, holidays };
	const series = buildTestSeries('Report', { ...workweek, startDate: '2027-01-31', until: '2027-02-02' }, deadline);
	expect(listCards(series).map(getDueDate)).toEqual(['2027-01-31', '2027-02-02']);
});
