import { SolarTerm } from 'tyme4ts';

import { createLocalDate } from '@/lib/dates/localDate';
import { parseQuickAddText } from '@/lib/quickAdd/parseQuickAddText';

import { parseFields } from './phrases';

// Every example is typed on Wednesday 13 January 2027 at 09:00, unless it gives another time.

describe('a schedule that is not understood whole stays in the title', () => {
	test.each([
		['an alternative', 'Dentist Tuesday or Wednesday'],
		['an alternative hour', 'Meeting tomorrow at 3 or 4'],
		['an offset from an event', "Order flowers two days before Mum's birthday on March 5"],
		['an offset that lands in the past', 'Pay a week before Jan 15'],
		['an offset from a rule', '3 days before the end of every month send invoice'],
		['an unknown exception', 'Water plants every day except holidays'],
		['a repeat within the day', 'Take pills twice a day starting tomorrow'],
		['a month that limits a rule', 'Fish every Friday in March'],
		['a time zone', 'Webinar Thursday 3pm EST'],
		['a weekday that contradicts its date', 'Dentist Monday, Jan 20'],
		['a second task with its own day', 'Buy milk today and eggs tomorrow'],
		['a distance from an event', 'Call Ann 2 hours before the flight on Friday at 6pm'],
		['a time whose day was not read', "Friday's meeting at 3pm"],
		['a second time', 'Flight departs 6:40am arrives 9:15am Friday'],
		['a festival before a noun', "New Year's Eve party tickets"],
		['a day in a message to pass on', 'Ask if we can meet at 3'],
		['a range that has begun', 'Conference 10-15 Jan'],
		['a time on a day that is not known', 'Light the lamps Diwali 6pm'],
		['an unread hour beside a day', 'Dentist tomorrow three thirty downtown'],
		['a negated deadline', 'Call not before 10 tomorrow'],
		['a misspelled day beside a time', 'Dentist wendesday at 3pm'],
		['an unknown word after a day', 'Call Sam tomorrow teatime'],
		['an unread time elsewhere in the sentence', 'Tomorrow call Sam after 3'],
		['a date inside a noun phrase', 'Prepare Jan 20 board pack'],
		['a preposition without its complement', 'Dentist Jan 18th at half past'],
		['an unread end of a rule', 'Swim every Tuesday for the rest of the month'],
		['an unknown day word before a time', '明仔載早上八點開會'],
		['an unread repeat before a time', '逢一三五下午四点接孩子'],
		['a numeral after a time', '明天下午三点三下楼'],
		['a move between two days', '把会议从周一改到周三'],
		['an open end', '周五以后再说'],
		['a count for each week', '每周三次健身'],
		['a yearly festival that no rule follows', '每年清明扫墓'],
	])('%s', (_kind, text) => {
		expect(parseFields(text)).toEqual({ title: text });
	});

	test('its tags are still read', () => {
		expect(parseFields('Dentist Tuesday or Friday #health')).toEqual({
			title: 'Dentist Tuesday or Friday',
			tags: ['health'],
		});
	});
});

test.each([
	['Quiz night Thursday 8pm', 'Quiz night'],
	['Write weekly report Friday', 'Write weekly report'],
	['Dinner Friday 7pm 4 people', 'Dinner 4 people'],
	['Stop by Friday', 'Stop by'],
	['明天三楼开会', '三楼开会'],
	['周五年会彩排', '年会彩排'],
])('the time-like word in "%s" does not withdraw the schedule', (text, title) => {
	expect(parseFields(text)).toMatchObject({ title, plannedDate: expect.any(String) });
});

describe('lead-ins', () => {
	test.each([
		["I'd like you to remind me to call Dad tomorrow", 'call Dad'],
		['Call Dad tomorrow, remind me', 'Call Dad'],
		['哦对明天开会', '开会'],
		['帮我加个日程明天开会', '开会'],
	])('"%s" has the title "%s"', (text, title) => {
		expect(parseFields(text)).toEqual({ title, plannedDate: '2027-01-14' });
	});

	test.each([
		['Send a reminder to Bob tomorrow', 'Send a reminder to Bob'],
		['Make a note of the meter reading tomorrow', 'Make a note of the meter reading'],
		['设备明天检修', '设备检修'],
		['日记明天补写', '日记补写'],
		['明天办事记得带伞', '办事记得带伞'],
	])('the task in "%s" is not one', (text, title) => {
		expect(parseFields(text)).toEqual({ title, plannedDate: '2027-01-14' });
	});
});

test.each([
	['Renew insurance a week before March 1', 'Renew insurance', '2027-02-22'],
	['Cancel trial 2 weeks from January 20', 'Cancel trial', '2027-02-03'],
	['中秋节前一天买月饼', '买月饼', '2027-09-14'],
	['Submit in 4 business days', 'Submit', '2027-01-19'],
	['Party 3 Fridays from now', 'Party', '2027-01-29'],
	['Dentist a week on Friday', 'Dentist', '2027-01-22'],
	['Dentist in a fortnight', 'Dentist', '2027-01-27'],
	['Party Fri 14th', 'Party', '2027-05-14'],
	['Visit Gran on Easter Sunday 2028', 'Visit Gran', '2028-04-16'],
	['Vote on the twenty third day of September', 'Vote', '2027-09-23'],
	['Dentist Tuesday, no wait, Thursday', 'Dentist', '2027-01-14'],
	["Tomorrow is Dad's birthday", "Dad's birthday", '2027-01-14'],
	['五一回家', '回家', '2027-05-01'],
])('"%s" is "%s" on %s', (text, title, plannedDate) => {
	expect(parseFields(text)).toEqual({ title, plannedDate });
});

test.each([
	['Dinner with Sam Friday at 7', 'Dinner with Sam', '19:00'],
	['明天6点起床', '起床', '06:00'],
	['Call bank 8 this evening', 'Call bank', '20:00'],
	['Book table for Friday 7pm', 'Book table', '19:00'],
	['下午三點半開會', '開會', '15:30'],
	['Table for 4 at 7pm Friday', 'Table for 4', '19:00'],
	['Gym 9a', 'Gym', '09:00'],
	['Call 7p', 'Call', '19:00'],
	['Call 15h30', 'Call', '15:30'],
	['Leave quarter to six', 'Leave', '17:45'],
	['Leave 30 min before 7pm', 'Leave', '18:30'],
])('"%s" is "%s" at %s', (text, title, plannedTime) => {
	expect(parseFields(text)).toMatchObject({ title, plannedTime });
});

test.each([
	['Team meeting Tuesday 10-11', 'Team meeting', '10:00', 60],
	['明天下午2-4点开会', '开会', '14:00', 120],
	['Call 11-1pm', 'Call', '11:00', 120],
	['Shift Friday 10pm-6am', 'Shift', '22:00', 480],
	['Shift Friday 10pm to Saturday 6am', 'Shift', '22:00', 480],
])('the time range in "%s" gives a start and an estimate', (text, title, plannedTime, estimateMin) => {
	expect(parseFields(text)).toMatchObject({ title, plannedTime, estimateMin });
});

test.each([
	['Conference Jan 20 to Jan 22', 'Conference', 'Jan 20 to Jan 22'],
	['Conference 20-22 Jan', 'Conference', '20-22 Jan'],
	['1月20日至22日出差', '出差', '1月20日至22日'],
])('the date range in "%s" plans its first day and goes into the notes', (text, title, notes) => {
	expect(parseFields(text)).toEqual({ title, plannedDate: '2027-01-20', notes });
});

test.each([
	['Run every day except Sunday', 'Run', { freq: 'weekly', byWeekday: [1, 2, 3, 4, 5, 6] }],
	['每天除了周日跑步', '跑步', { freq: 'weekly', byWeekday: [1, 2, 3, 4, 5, 6] }],
	['Walk every day next week', 'Walk', { freq: 'daily', until: '2027-01-24' }],
	['从1月20日到2月5日每天打卡', '打卡', { freq: 'daily', until: '2027-02-05' }],
	['Gym Mon Wed Fri 7am', 'Gym', { freq: 'weekly', byWeekday: [1, 3, 5] }],
	['周一到周五早上7点跑步', '跑步', { freq: 'weekly', byWeekday: [1, 2, 3, 4, 5] }],
	['法定工作日 8:25 打卡', '打卡', { freq: 'weekly', byWeekday: [1, 2, 3, 4, 5], usesHolidayCalendar: true }],
])('"%s" repeats', (text, title, rule) => {
	expect(parseFields(text)).toMatchObject({ title, rule });
});

test('quarter ends follow the calendar quarters', () => {
	expect(parseFields('每季度末对账')).toEqual({
		title: '对账',
		plannedDate: '2027-03-31',
		rule: { freq: 'monthly', interval: 3, byMonthDay: -1 },
	});
});

test.each([
	['Take pills every day at 8am and 8pm', [{ plannedTime: '08:00' }, { plannedTime: '20:00' }]],
	['Pay rent on the 1st and 15th of every month', [{ rule: { byMonthDay: 1 } }, { rule: { byMonthDay: 15 } }]],
	['下周二、周四上课', [{ plannedDate: '2027-01-19' }, { plannedDate: '2027-01-21' }]],
])('"%s" offers a card for each value', (text, offeredCards) => {
	expect(parseQuickAddText(text, new Date('2027-01-13T09:00'))).toMatchObject({ title: text, offeredCards });
});

describe('reminders', () => {
	test.each([
		['Passport due March 5 remind me 2 weeks before', 'Passport', [20_160]],
		['Dentist Friday 3pm, remind me 30 min and 1 day before', 'Dentist', [1440, 30]],
		['每月15号还信用卡 提前两天', '还信用卡', [2880]],
	])('%s', (text, title, reminderOffsets) => {
		expect(parseFields(text)).toMatchObject({ title, reminderOffsets });
	});

	test('a reminder without a date stays in the title', () => {
		expect(parseFields('Dentist, remind me a day before')).toEqual({ title: 'Dentist, remind me a day before' });
	});
});

describe('labels', () => {
	test.each([
		['Lunch with @Kim and @Lee', { title: 'Lunch with Kim and Lee', people: ['Kim', 'Lee'] }],
		['Review mockups @Lin', { title: 'Review mockups', people: ['Lin'] }],
		['和@张伟吃饭', { title: '和张伟吃饭', people: ['张伟'] }],
		['和@張偉吃飯', { title: '和張偉吃飯', people: ['張偉'] }],
		['#工作周五前交报告', { title: '交报告', tags: ['工作'], dueDate: '2027-01-15' }],
		['交报告！！', { title: '交报告', priority: 2 }],
	])('%s', (text, expectedFields) => {
		expect(parseFields(text)).toEqual(expectedFields);
	});

	test('a Chinese name ends at a known person', () => {
		const knownLabels = { tags: [], people: ['张伟来'] };
		expect(parseFields('和@张伟来吃饭', undefined, { knownLabels }).people).toEqual(['张伟来']);
	});
});

describe('between midnight and the day start', () => {
	test.each([
		['Dentist tomorrow 10am', '2027-01-14', '10:00'],
		['Read today', '2027-01-13', undefined],
		['Call at 9am', '2027-01-14', '09:00'],
		['Call today at 3pm', '2027-01-14', '15:00'],
		['Stop the oven in 30 min', '2027-01-14', '00:35'],
		['Sleep tonight at 1', '2027-01-14', '01:00'],
	])('"%s" is on %s', (text, plannedDate, plannedTime) => {
		const fields = parseFields(text, '2027-01-14T00:05', { dayStartTime: '04:00' });
		expect([fields.plannedDate, fields.plannedTime]).toEqual([plannedDate, plannedTime]);
	});
});

test.each(['立春', '清明', '夏至', '立秋', '立冬', '冬至'])('%s agrees with tyme4ts from 2022 to 2083', name => {
	for (let year = 2022; year <= 2083; year++) {
		// tyme4ts counts the winter solstice to the following year.
		const day = SolarTerm.fromName(name === '冬至' ? year + 1 : year, name)
			.getJulianDay()
			.getSolarDay();
		expect(parseFields(`${year}年${name}回家`).plannedDate).toBe(createLocalDate(year, day.getMonth(), day.getDay()));
	}
});

test.each([
	[2027, '2027-03-28'],
	[2038, '2038-04-25'],
	[2049, '2049-04-18'],
	[2076, '2076-04-19'],
])('Easter %i is %s', (year, date) => {
	expect(parseFields(`Visit Gran on Easter ${year}`).plannedDate).toBe(date);
});
