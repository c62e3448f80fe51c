import { createFormatter } from '@/lib/format/createFormatter';

const TODAY = '2027-01-13';
const british = createFormatter({ language: 'en', languageTag: 'en-GB', uses24HourClock: true }, TODAY);
const american = createFormatter({ language: 'en', languageTag: 'en-US', uses24HourClock: false }, TODAY);
const chinese = createFormatter({ language: 'zh-Hans', languageTag: 'zh-CN', uses24HourClock: false }, TODAY);

test.each([
	['formatDate', ['2027-01-15'], 'Fri 15 Jan', 'Fri, Jan 15', '1月15日 周五'],
	['formatShortDate', ['2026-12-31'], '31 Dec 2026', 'Dec 31, 2026', '2026年12月31日'],
	['formatLongDate', ['2027-01-17'], 'Sunday 17 January', 'Sunday, January 17', '1月17日 星期日'],
	['formatMonthYear', [TODAY], 'January 2027', 'January 2027', '2027年1月'],
	['formatDateRange', ['2027-01-11', '2027-01-17'], '11–17 Jan', 'Jan 11–17', '1月11日–17日'],
	['formatDateRange', ['2027-03-29', '2027-04-04'], '29 Mar – 4 Apr', 'Mar 29 – Apr 4', '3月29日 – 4月4日'],
	['formatTime', ['00:05'], '00:05', '12:05\u00a0AM', '凌晨12:05'],
	['formatTime', ['12:00'], '12:00', '12:00\u00a0PM', '中午12:00'],
	['formatTime', ['21:30'], '21:30', '9:30\u00a0PM', '晚上9:30'],
	['formatHour', [9], '09', '9\u00a0AM', '上午9点'],
	['formatDateTime', ['2027-01-14', '10:00'], 'Tomorrow, 10:00', 'Tomorrow, 10:00\u00a0AM', '明天 上午10:00'],
	['formatDuration', [90], '90 min', '90 min', '90 分钟'],
	['formatDuration', [120], '2 h', '2 h', '2 小时'],
	['formatDuration', [150], '2 h 30 min', '2 h 30 min', '2 小时 30 分钟'],
])('%s of %j follows the locale', (method, parameters, ...expected) => {
	expect([british, american, chinese].map(formatter => formatter[method](...parameters))).toEqual(expected);
});

test.each([
	['2027-01-11', '11 Jan'],
	['2027-01-12', 'Yesterday'],
	['2027-01-13', 'Today'],
	['2027-01-19', 'Tue'],
	['2027-01-20', '20 Jan'],
])('the relative text of %s is %s', (date, expected) => {
	expect(british.formatRelativeDate(date)).toBe(expected);
});

test('an instant is shown in the time zone of the phone', () => {
	expect(british.formatInstant('2027-01-14T03:30:00.000Z')).toBe('Today, 22:30');
});
