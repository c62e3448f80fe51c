import { buildDeadline } from '@/lib/cards/deadline';
import { listReminders } from '@/lib/reminders/cardReminders';
import { buildTestCard } from '@/test/support/builders';
import { toLocalDateTime } from '@/test/support/reminders';

const TODAY = '2027-01-13';
const HOUR = 60;
const DAY = 24 * HOUR;

const planAt = (plannedTime, plannedDate = TODAY) => ({ plannedDate, plannedTime });

/** Returns each reminder as `DD HH:mm`, followed by "summary" for a line of the closing summary. */
function listFireTimes(fields, { closingTime = '22:00', dayStartTime = '00:00', frequency } = {}) {
	const history = { current: { closingTime, dayStartTime } };
	return listReminders(buildTestCard('Card', fields), frequency, history).map(({ type, fireAtMs }) => {
		const dayAndTime = toLocalDateTime(fireAtMs).slice(8).replace('T', ' ');
		return type === 'summary' ? `${dayAndTime} summary` : dayAndTime;
	});
}

describe('the default reminders', () => {
	test.each([
		['a planned time', planAt('10:00'), ['13 10:00']],
		['a planned date alone', planAt(null), []],
		['a timed deadline', buildDeadline(TODAY, '18:00'), ['13 17:00', '13 18:00']],
		['an all-day deadline', buildDeadline(TODAY, null), ['13 09:00']],
		[
			'a plan at the time of the deadline',
			{ ...planAt('10:00'), ...buildDeadline(TODAY, '10:00') },
			['13 09:00', '13 10:00'],
		],
	])('of %s', (_name, fields, expected) => {
		expect(listFireTimes(fields)).toEqual(expected);
	});

	test.each([
		['daily', []],
		['weekly', []],
		['monthly', ['13 09:00']],
		['yearly', ['13 09:00']],
		['lunarYearly', ['13 09:00']],
	])('of an untimed %s occurrence are %j', (frequency, expected) => {
		expect(listFireTimes(planAt(null), { frequency })).toEqual(expected);
	});

	test('precede a deadline that follows the hour that DST skips', () => {
		expect(listFireTimes(buildDeadline('2027-03-14', '03:00'), { closingTime: '24:00' })).toEqual([
			'14 01:00',
			'14 03:00',
		]);
	});
});

describe('own reminders', () => {
	test('count back from the deadline, and replace the default ones', () => {
		const fields = { ...planAt('10:00'), ...buildDeadline('2027-01-20', '18:00'), reminderOffsets: [2 * DAY, 30] };
		expect(listFireTimes(fields)).toEqual(['18 18:00', '20 17:30']);
	});

	test('count back from 09:00 of a plan without a time', () => {
		expect(listFireTimes({ ...planAt(null), reminderOffsets: [7 * DAY, 0] })).toEqual(['06 09:00', '13 09:00']);
	});

	test('of whole days keep the time of day across DST', () => {
		expect(listFireTimes({ ...planAt('10:00', '2027-03-14'), reminderOffsets: [DAY] })).toEqual(['13 10:00']);
	});

	test('can be none, which also keeps a late deadline out of the summary', () => {
		expect(listFireTimes({ ...buildDeadline(TODAY, '23:59'), reminderOffsets: [] })).toEqual([]);
	});
});

describe('a snoozed card', () => {
	test('keeps only its deadline reminders', () => {
		const fields = { ...planAt('10:00'), ...buildDeadline(TODAY, '18:00'), snoozeUntil: '2027-01-20' };
		expect(listFireTimes(fields)).toEqual(['13 17:00', '13 18:00']);
	});

	test('keeps the reminders that fall after the snooze', () => {
		const fields = { ...planAt('10:00', '2027-01-20'), reminderOffsets: [DAY, 0], snoozeUntil: '2027-01-20' };
		expect(listFireTimes(fields)).toEqual(['20 10:00']);
	});
});

describe('repeats', () => {
	test('follow the last reminder three times, 10 minutes apart', () => {
		const fields = { ...buildDeadline(TODAY, '18:00'), repeatsReminder: true };
		expect(listFireTimes(fields)).toEqual(['13 17:00', '13 18:00', '13 18:10', '13 18:20', '13 18:30']);
	});

	test('follow a later extra reminder instead', () => {
		const extraReminderAt = new Date(`${TODAY}T10:15`).toISOString();
		const fields = { ...planAt('10:00'), repeatsReminder: true, extraReminderAt };
		expect(listFireTimes(fields)).toEqual(['13 10:00', '13 10:15', '13 10:25', '13 10:35', '13 10:45']);
	});

	test('that reach the closed period become one in the morning', () => {
		expect(listFireTimes({ ...planAt('21:40'), repeatsReminder: true })).toEqual(['13 21:40', '13 21:50', '14 08:00']);
	});
});

describe('the closing time', () => {
	test.each([
		['21:00', ['13 20:45 summary', '14 08:00']],
		['22:00', ['13 21:45 summary', '14 08:00']],
		['23:00', ['13 22:00']],
		['24:00', ['13 22:00']],
	])('%s gives a 22:00 plan %j', (closingTime, expected) => {
		expect(listFireTimes(planAt('22:00'), { closingTime })).toEqual(expected);
	});

	test('replaces an early reminder that would move past its deadline by the summary', () => {
		expect(listFireTimes({ ...buildDeadline(TODAY, '23:59'), reminderOffsets: [HOUR] })).toEqual(['13 21:45 summary']);
	});

	test('moves an early reminder that still precedes its deadline', () => {
		const fields = { ...buildDeadline('2027-01-15', '23:59'), reminderOffsets: [DAY] };
		expect(listFireTimes(fields)).toEqual(['14 21:45 summary', '15 08:00', '15 21:45 summary']);
	});

	test('leaves a 06:00 reminder', () => {
		expect(listFireTimes(planAt('06:00'))).toEqual(['13 06:00']);
	});

	test('names a deadline before 08:00 in the summary of the evening before', () => {
		expect(listFireTimes(buildDeadline(TODAY, '07:00'))).toEqual(['12 21:45 summary', '13 06:00', '13 07:00']);
	});

	test('lasts until the day starts', () => {
		expect(listFireTimes(planAt('01:00'), { dayStartTime: '04:00' })).toEqual(['12 21:45 summary', '13 08:00']);
	});

	test('does not apply to a card that ignores it', () => {
		const fields = { ...buildDeadline(TODAY, '23:59'), ignoresClosingTime: true };
		expect(listFireTimes(fields)).toEqual(['13 22:59', '13 23:59']);
	});
});
