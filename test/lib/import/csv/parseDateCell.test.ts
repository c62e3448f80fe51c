import { parseContents, parseFirstCard, parseLines } from '@/test/support/importFiles';
import { setTimeZone, TEST_TIME_ZONES } from '@/test/support/timeZones';

const parsePlanned = (...values) => parseLines('title,planned', ...values.map(value => `Call,"${value}"`));

test.each([
	['2027-01-13', null],
	['2027/1/13', null],
	['20270113', null],
	['2027年1月13日', null],
	['２０２７／１／１３', null],
	['13 Jan 2027', null],
	['13-Jan-27', null],
	['January 13th, 2027', null],
	['Wednesday, 13 January 2027', null],
	['13.01.2027', null],
	['1/13/27', null],
	['2027-01-13 00:00:00', null],
	['2027-01-13 00:00', '00:00'],
	['2027/1/13 10:00', '10:00'],
	['2027-01-13T10:00:59', '10:00'],
	['1/13/2027 12:05 AM', '00:05'],
	['1/13/2027 3:30:00\u202fPM', '15:30'],
	['2027年1月13日 下午3:30', '15:30'],
	['2027-01-14T01:00:00Z', '20:00'],
	['2027-01-13T20:30:00+05:30', '10:00'],
])('%s is 13 January at %s', async (text, plannedTime) => {
	expect((await parsePlanned(text)).cards[0]).toMatchObject({ plannedDate: '2027-01-13', plannedTime });
});

test.each([
	'2027-02-30',
	'2027-13-01',
	'0027-01-13',
	'2027-01-13 25:00',
	'1/13/2027 13:00 PM',
	'46400',
	'13 Jan',
	'soon',
])('rejects %s as a date', async value => {
	await expect(parsePlanned(value)).rejects.toMatchObject({ code: 'invalidDate', column: 'planned', value });
});

test('a later value settles that the day comes first', async () => {
	expect((await parsePlanned('02/03/2027', '25/03/2027')).cards[0].plannedDate).toBe('2027-03-02');
});

test('a value in another column settles that the month comes first', async () => {
	expect((await parseFirstCard('title,planned,due', 'Call,2/3/2027,3/25/2027')).plannedDate).toBe('2027-02-03');
});

test('a date whose day equals its month needs no order', async () => {
	expect((await parsePlanned('03/03/2027')).cards[0].plannedDate).toBe('2027-03-03');
});

test.each(['02/03/2027', '０２/０３/２０２７', 'Tue 02/03/2027', '27/1/13'])('rejects %s as ambiguous', async value => {
	await expect(parsePlanned('2027-01-13', value)).rejects.toMatchObject({
		code: 'ambiguousDate',
		lineNumber: 3,
		value,
	});
});

test("the user's order settles an ambiguous date", async () => {
	const { cards } = await parseContents('title,planned\nCall,02/03/2027', { dateOrder: 'dayFirst' });
	expect(cards[0].plannedDate).toBe('2027-03-02');
});

test('rejects a file that uses both orders', async () => {
	const parsing = parsePlanned('25/03/2027', '03/25/2027');
	await expect(parsing).rejects.toMatchObject({ code: 'conflictingDates', lineNumber: 3 });
});

test.each(TEST_TIME_ZONES)('a time that DST skips stays as written in %s', async timeZone => {
	setTimeZone(timeZone);
	expect((await parsePlanned('2027-03-14 00:30', '2027-03-14 02:30')).cards).toMatchObject([
		{ plannedDate: '2027-03-14', plannedTime: '00:30' },
		{ plannedDate: '2027-03-14', plannedTime: '02:30' },
	]);
});
