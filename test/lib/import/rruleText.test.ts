import { listOccurrences } from '@/lib/recurrence/occurrenceDates';
import { parseLines } from '@/test/support/importFiles';

const parseRecurrence = text => parseLines('title,planned,recurrence', `Run,2027-01-13,"${text}"`);

test.each([
	['FREQ=DAILY;INTERVAL=3', ['2027-01-13', '2027-01-16', '2027-01-19']],
	['rrule:freq=weekly;byday=we, fr', ['2027-01-13', '2027-01-15', '2027-01-20']],
	['FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=WE', ['2027-01-13', '2027-01-27', '2027-02-10']],
	['FREQ=DAILY;INTERVAL=1;TT_SKIP=WEEKEND;COUNT=4', ['2027-01-13', '2027-01-14', '2027-01-15']],
	['FREQ=MONTHLY;BYDAY=3SU', ['2027-01-17', '2027-02-21', '2027-03-21']],
	['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', ['2027-01-29', '2027-02-26', '2027-03-31']],
	['FREQ=MONTHLY;BYMONTHDAY=-1', ['2027-01-31', '2027-02-28', '2027-03-31']],
	['FREQ=MONTHLY;BYDAY=WE', ['2027-01-13', '2027-01-20', '2027-01-27']],
	['FREQ=YEARLY;BYMONTH=5;BYDAY=2SU', ['2027-05-09', '2028-05-14', '2029-05-13']],
	['FREQ=DAILY;COUNT=2', ['2027-01-13', '2027-01-14']],
	['FREQ=DAILY;UNTIL=20270115T045959Z', ['2027-01-13', '2027-01-14']],
	['LUNAR:FREQ=YEARLY;INTERVAL=1;BYMONTH=12;BYMONTHDAY=-1', ['2027-02-05', '2028-01-25', '2029-02-12']],
	['RSCALE=CHINESE;FREQ=YEARLY;BYMONTH=12;BYMONTHDAY=23;COUNT=1', ['2027-01-30']],
])('%s starts with %j', async (text, expectedDates) => {
	const { rules } = await parseRecurrence(text);
	expect(listOccurrences(rules[0], '2027-01-01', '2030-01-01').slice(0, 3)).toEqual(expectedDates);
});

test.each([
	'FREQ=HOURLY',
	'FREQ=DAILY;BYHOUR=9,17',
	'FREQ=DAILY;INTERVAL=0',
	'FREQ=WEEKLY;BYDAY=',
	'FREQ=DAILY;X-EXCEPT=',
	'FREQ=DAILY;TT_SKIP=HOLIDAY',
	'FREQ=WEEKLY;BYDAY=SA;TT_SKIP=WEEKEND',
	'FREQ=DAILY;UNTIL=20261231',
	'FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=SU,WE',
	'FREQ=MONTHLY;BYMONTHDAY=1,15',
	'FREQ=MONTHLY;BYDAY=1MO,3MO',
	'FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13',
	'FREQ=YEARLY;BYDAY=20MO',
	'ERULE:NAME=CUSTOM',
	'now and then',
])('%s is kept in the notes of a single card', async text => {
	expect(await parseRecurrence(text)).toMatchObject({
		cards: [{ ruleId: null, plannedDate: '2027-01-13', notes: `Repeat: ${text}` }],
		rules: [],
		warnings: [{ code: 'unsupportedRecurrence', lineNumber: 2, value: text }],
	});
});

test('a repeating row is a rule and its template', async () => {
	const { cards, rules } = await parseRecurrence('FREQ=WEEKLY');
	expect(cards).toMatchObject([{ ruleId: rules[0].id, occurrenceDate: null, plannedDate: '2027-01-13' }]);
});

test('a later date that is not one of the repeat days is reported', async () => {
	const { warnings } = await parseLines('title,planned,recurrence', 'Run,2027-01-14,FREQ=WEEKLY;BYDAY=MO');
	expect(warnings).toMatchObject([{ code: 'recurrenceStartsLater', value: '2027-01-18' }]);
});

test.each(['FREQ=DAILY;INTERVAL=1;TT_SKIP=HOLIDAY,WEEKEND', 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR;TT_SKIP=HOLIDAY'])(
	"TickTick's holiday skip %s follows the holiday calendar",
	async text => {
		expect(await parseRecurrence(text)).toMatchObject({
			rules: [{ freq: 'weekly', byWeekday: [1, 2, 3, 4, 5], usesHolidayCalendar: true }],
			warnings: [{ code: 'holidayCalendar' }],
		});
	},
);
