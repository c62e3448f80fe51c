import { fillPatternDefaults } from '@/lib/recurrence/fillPatternDefaults';
import {
	buildPattern,
	createRuleForm,
	listUpcomingDates,
	toggleWeekday,
	updateRuleForm,
} from '@/lib/recurrence/ruleForm';

const TODAY = '2027-01-13';
const UNDATED = { plannedDate: null, dueDate: null };

function editForm(card, ...changeList) {
	const initialForm = createRuleForm(null, card, TODAY);
	return buildPattern(changeList.reduce((form, changes) => updateRuleForm(form, changes, TODAY), initialForm));
}

test.each([
	{ freq: 'daily', interval: 3, isCompletionBased: true },
	{ freq: 'weekly', byWeekday: [1, 4], until: '2027-06-01' },
	{ freq: 'monthly', byMonthDay: -1, count: 4 },
	{ freq: 'monthly', byWeekday: [1, 2, 3, 4, 5], bySetPos: -1 },
	{ freq: 'yearly', byMonth: 11, byWeekday: [4], bySetPos: 4 },
	{ freq: 'lunarYearly', lunarMonth: 6, lunarDay: 30, lunarLeap: true },
])('an untouched form returns its pattern: %j', fields => {
	const pattern = fillPatternDefaults({ startDate: '2027-02-01', ...fields });
	expect(buildPattern(createRuleForm(pattern, UNDATED, TODAY))).toEqual(pattern);
});

test('a new form repeats weekly on the weekday of the start date', () => {
	expect(buildPattern(createRuleForm(null, UNDATED, TODAY))).toMatchObject({
		freq: 'weekly',
		byWeekday: [3],
		startDate: TODAY,
	});
});

test('a rule with a count opens as what remains of it', () => {
	const form = createRuleForm({ freq: 'weekly', startDate: '2027-01-04', count: 5 }, UNDATED, TODAY);
	expect(buildPattern(form)).toMatchObject({ startDate: TODAY, byWeekday: [1], count: 3 });
});

describe('changing the start', () => {
	test.each([
		['weekly', { byWeekday: [6] }],
		['monthly', { byMonthDay: 20 }],
		['yearly', { byMonth: 3, byMonthDay: 20 }],
		['lunarYearly', { lunarMonth: 2, lunarDay: 13 }],
	])('carries to the days of a %s rule', (freq, expectedDays) => {
		expect(editForm(UNDATED, { freq }, { startDate: '2027-03-20' })).toMatchObject(expectedDays);
	});

	test('keeps a day that the user chose', () => {
		expect(editForm(UNDATED, { freq: 'monthly' }, { monthDay: 5 }, { startDate: '2027-03-20' }).byMonthDay).toBe(5);
	});
});

describe('a card with only a deadline', () => {
	const DUE = { plannedDate: null, dueDate: '2027-01-25' };

	test('starts on the last date of the rule before it', () => {
		expect(editForm(DUE, { freq: 'monthly' }, { monthDay: 20 })).toMatchObject({
			startDate: '2027-01-20',
			leadDays: 0,
		});
	});

	test('gets a lead time of 7 days when the rule falls on it', () => {
		expect(editForm(DUE, { freq: 'monthly' })).toMatchObject({ startDate: '2027-01-25', leadDays: 7 });
	});

	test('gets no lead time from a weekly rule', () => {
		expect(editForm(DUE).leadDays).toBe(0);
	});
});

test('the last weekday cannot be removed', () => {
	expect(toggleWeekday([3], 3)).toEqual([3]);
});

test('a new rule on a missed plan keeps its weekday and its whole count', () => {
	const pattern = editForm({ plannedDate: '2027-01-04', dueDate: null }, { endMode: 'count', count: 2 });
	expect(listUpcomingDates(pattern, TODAY, 4)).toEqual(['2027-01-18', '2027-01-25']);
});
