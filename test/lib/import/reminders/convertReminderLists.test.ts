import { convertReminderLists } from '@/lib/import/reminders/convertReminderLists';
import { buildSystemReminder } from '@/test/fakes/import/FakeSystemReminderStore';
import { createImportMoment, validateAsBackup } from '@/test/support/importFiles';

function convertReminder(fields) {
	const reminders = [buildSystemReminder({ title: 'Call', ...fields })];
	return convertReminderLists([{ id: 'list', title: 'Home', reminders }], createImportMoment());
}

const toInstant = localTime => new Date(localTime).toISOString();

test('notes, link and list carry over', () => {
	const { cards } = convertReminder({ notes: 'Ask about May', url: 'https://example.com' });
	expect(cards).toMatchObject([{ notes: 'Ask about May\n\nhttps://example.com', tags: ['Home'], source: 'import' }]);
});

test('a timed reminder is planned at its time', () => {
	const { cards } = convertReminder({ dueAt: toInstant('2027-01-14T22:30') });
	expect(cards).toMatchObject([{ plannedDate: '2027-01-14', plannedTime: '22:30' }]);
});

test('a reminder at midnight has no time', () => {
	const { cards } = convertReminder({ dueAt: toInstant('2027-01-14T00:00') });
	expect(cards).toMatchObject([{ plannedDate: '2027-01-14', plannedTime: null }]);
});

test('early alarms become reminders', () => {
	const alarms = [toInstant('2027-01-13T15:00'), toInstant('2027-01-14T15:00')];
	expect(convertReminder({ dueAt: toInstant('2027-01-14T15:00'), alarms }).cards[0].reminderOffsets).toEqual([1440, 0]);
});

test('an alarm at the due time leaves the default reminders', () => {
	const dueAt = toInstant('2027-01-14T15:00');
	expect(convertReminder({ dueAt, alarms: [dueAt] }).cards[0].reminderOffsets).toBeNull();
});

test('a reminder with only an alarm is planned at the alarm', () => {
	const { cards } = convertReminder({ alarms: [toInstant('2027-01-14T15:00')] });
	expect(cards).toMatchObject([{ plannedDate: '2027-01-14', plannedTime: '15:00' }]);
});

test('a repeating reminder starts at its next due date', () => {
	const { rules } = convertReminder({ dueAt: toInstant('2027-03-05T00:00'), recurrence: 'FREQ=YEARLY' });
	expect(rules).toMatchObject([{ freq: 'yearly', startDate: '2027-03-05' }]);
});

test('a location is kept in the notes and reported', () => {
	expect(convertReminder({ location: 'Post office' })).toMatchObject({
		cards: [{ notes: 'Place: Post office' }],
		warnings: [{ code: 'location', lineNumber: null }],
	});
});

test('a renamed reminder keeps its card id', () => {
	const getId = title => convertReminder({ id: 'A1', title }).cards[0].id;
	expect(getId('Call')).toBe(getId('Call again'));
});

test('NUL characters, at which SQLite cuts text off, are removed', () => {
	expect(convertReminder({ title: 'Ca\0ll', notes: 'So\0on' }).cards).toMatchObject([{ title: 'Call', notes: 'Soon' }]);
});

test('a reminder without a title makes a valid backup', () => {
	expect(() => validateAsBackup(convertReminder({ title: '', recurrence: 'FREQ=DAILY' }))).not.toThrow();
});
