import { describeRule, describeRuleBriefly } from '@/lib/recurrence/describeRule';

const ENGLISH = { language: 'en', languageTag: 'en-GB', uses24HourClock: true };
const CHINESE = { language: 'zh-Hans', languageTag: 'zh-CN', uses24HourClock: true };

/** The start date is a Wednesday. */
const createPattern = fields => ({ startDate: '2027-01-13', ...fields });

test.each([
	['Every day', '每天', { freq: 'daily' }],
	['Every 3 days', '每3天', { freq: 'daily', interval: 3 }],
	['Every Wednesday', '每周三', { freq: 'weekly' }],
	['Every weekday', '每周一至周五', { freq: 'weekly', byWeekday: [5, 4, 3, 2, 1] }],
	[
		'Every 2 weeks on Monday, Thursday and Sunday',
		'每2周的周一、周四、周日',
		{ freq: 'weekly', interval: 2, byWeekday: [1, 4, 7] },
	],
	['The 13th of each month', '每月13日', { freq: 'monthly' }],
	['Every 3 months on the 22nd', '每3个月的22日', { freq: 'monthly', interval: 3, byMonthDay: 22 }],
	['The last day of each month', '每月最后一天', { freq: 'monthly', byMonthDay: -1 }],
	[
		'The second Tuesday of each month, 3 times',
		'每月第二个周二，共3次',
		{ freq: 'monthly', byWeekday: [2], bySetPos: 2, count: 3 },
	],
	[
		'The last weekday of each month',
		'每月最后一个平日（周一至周五）',
		{ freq: 'monthly', byWeekday: [1, 2, 3, 4, 5], bySetPos: -1 },
	],
	['Every year on 29 February', '每年2月29日', { freq: 'yearly', byMonth: 2, byMonthDay: 29 }],
	['The last day of April each year', '每年4月的最后一天', { freq: 'yearly', byMonth: 4, byMonthDay: 31 }],
	[
		'The fourth Thursday of November each year',
		'每年11月的第四个周四',
		{ freq: 'yearly', byMonth: 11, byWeekday: [4], bySetPos: 4 },
	],
	['Every year on day 23 of lunar month 12', '每年农历腊月廿三', { freq: 'lunarYearly', lunarMonth: 12, lunarDay: 23 }],
	[
		'Every year on day 1 of lunar leap month 6',
		'每年农历闰六月初一',
		{ freq: 'lunarYearly', lunarMonth: 6, lunarDay: 1, lunarLeap: true },
	],
	['3 days after it’s done', '完成后3天', { freq: 'daily', interval: 3, isCompletionBased: true }],
	['Every day, until 5 Mar 2027', '每天，到2027年3月5日为止', { freq: 'daily', until: '2027-03-05' }],
])('%s is %s in Chinese', (expectedEnglish, expectedChinese, fields) => {
	expect(describeRule(createPattern(fields), ENGLISH)).toBe(expectedEnglish);
	expect(describeRule(createPattern(fields), CHINESE)).toBe(expectedChinese);
});

test.each([
	['Every Wednesday', { freq: 'weekly' }],
	['Every Mon, Thu', { freq: 'weekly', byWeekday: [1, 4] }],
	['Monthly, 2nd Tue', { freq: 'monthly', byWeekday: [2], bySetPos: 2, count: 3 }],
	['Yearly, 13 Jan', { freq: 'yearly' }],
	['Yearly, lunar 12/6', { freq: 'lunarYearly' }],
])('the short form is %s', (expected, fields) => {
	expect(describeRuleBriefly(createPattern(fields), ENGLISH)).toBe(expected);
});
