import { fillPatternDefaults } from '@/lib/recurrence/fillPatternDefaults';
import { buildPattern, createRuleForm, toggleWeekday } from '@/lib/recurrence/ruleForm';

const TODAY = '2027-01-13';

test.each([
	{ freq: 'daily', interval: 3, isCompletionBased: true },
	{ freq: 'weekly', byWeekday: [1, 4], until: '2027-06-01' },
	{ freq: 'monthly', byMonthDay: -1, count: 4 },
	{ freq: 'monthly', byWeekday: [1, 2, 3, 4, 5], bySetPos: -1 },
	{ freq: 'yearly', byMonth: 11, byWeekday: [4], bySetPos: 4 },
	{ freq: 'lunarYearly', lunarMonth: 6, lunarDay: 30, lunarLeap: true },
])('an untouched form returns its pattern: %j', fields => {
	const pattern = fillPatternDefaults({ startDate: '2026-12-01', ...fields });
	expect(buildPattern(createRuleForm(pattern, TODAY))).toEqual(pattern);
});

test('a new form repeats weekly on the weekday of the start date', () => {
	expect(buildPattern(createRuleForm(null, TODAY))).toMatchObject({ freq: 'weekly', byWeekday: [3], startDate: TODAY });
});

test('the last weekday cannot be removed', () => {
	expect(toggleWeekday([3], 3)).toEqual([3]);
});
