import { DEFAULT_SETTINGS } from '@/config/defaults';
import { listOpenCards } from '@/lib/deck/listOpenCards';
import { addRows, createEmptyTables } from '@/lib/tables/addRows';
import { parseLines, validateAsBackup } from '@/test/support/importFiles';

function listPlannedDates(rows, today = '2027-01-13') {
	const cards = listOpenCards(addRows(createEmptyTables(DEFAULT_SETTINGS), rows), today);
	return cards.map(card => card.plannedDate).sort();
}

const parseRepeat = (date, rrule) => parseLines('title,planned,recurrence,subtasks', `Pay,${date},"${rrule}",Log in`);

test('an overdue repeat stays on its missed date', async () => {
	expect(listPlannedDates(await parseRepeat('2027-01-01', 'FREQ=MONTHLY'))).toEqual(['2027-01-01']);
});

test('a repeat that is overdue several times shows its latest missed date', async () => {
	expect(listPlannedDates(await parseRepeat('2026-10-01', 'FREQ=MONTHLY'))).toEqual(['2027-01-01']);
});

test('an overdue date that is not a repeat day stays beside later occurrences', async () => {
	const rows = await parseRepeat('2027-01-12', 'FREQ=WEEKLY;BYDAY=MO');
	expect(listPlannedDates(rows, '2027-01-18')).toEqual(['2027-01-12', '2027-01-18']);
});

test('the occurrence on that date makes a valid backup', async () => {
	const rows = await parseRepeat('2027-01-12', 'FREQ=WEEKLY;BYDAY=MO');
	expect(() => validateAsBackup(rows)).not.toThrow();
});

test("a spreadsheet's year of birth does not show last year's birthday", async () => {
	expect(listPlannedDates(await parseRepeat('1990-03-20', 'FREQ=YEARLY'))).toEqual(['2027-03-20']);
});

test('a TickTick repeat that is overdue by years stays visible', async () => {
	const rows = await parseLines('List Name,Title,Status,Start Date,Repeat', 'Inbox,Pay,0,2024-03-20,FREQ=YEARLY');
	expect(listPlannedDates(rows)).toEqual(['2026-03-20']);
});

describe('a series that version 1.0 exported in two parts', () => {
	const parseParts = () =>
		parseLines(
			'id,title,planned,recurrence,subtasks',
			'first,Gym,2026-12-07,FREQ=WEEKLY;BYDAY=MO;UNTIL=20270103;X-ID=gym,',
			'second,Swim,2026-12-07,FREQ=WEEKLY;BYDAY=MO;DTSTART=20270104;X-ID=gym~a,Pack',
			'gym_2027-01-11,Swim,2027-01-11,,[x] Pack',
		);

	test('has one open card', async () => {
		expect(listPlannedDates(await parseParts())).toEqual(['2027-01-11']);
	});

	test('gives an occurrence and its steps to the part that covers its date', async () => {
		const { cards, steps } = await parseParts();
		expect([cards[2].id, steps[1].cardId]).toEqual(['gym~a_2027-01-11', 'gym~a_2027-01-11']);
	});
});

test.each([
	['deleted in advance', 'X-EXCEPT=20270111;', ''],
	['done', '', 'r_2027-01-11,Pay,2027-01-11,,done'],
])('an exported open occurrence stays although a later one was %s', async (_description, rulePart, laterRow) => {
	const rows = await parseLines(
		'id,title,planned,recurrence,status',
		`template,Pay,2027-01-04,FREQ=WEEKLY;${rulePart}X-ID=r,open`,
		'r_2027-01-04,Pay,2027-01-04,,open',
		laterRow,
	);
	expect(listPlannedDates(rows)).toContain('2027-01-04');
});
