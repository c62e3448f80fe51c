import { listDates } from '@/lib/dates/localDate';
import { listOccurrences } from '@/lib/recurrence/occurrenceDates';

// The examples of RFC 5545, section 3.8.5.3, that a RecurrencePattern can express.

/** Expands `{ '1997-09': [2, 3] }` to `['1997-09-02', '1997-09-03']`. */
function expandDays(daysByMonth) {
	return Object.entries(daysByMonth).flatMap(([month, days]) =>
		days.map(day => `${month}-${String(day).padStart(2, '0')}`),
	);
}

const listAll = rule => listOccurrences({ startDate: '1997-09-02', ...rule }, '1990-01-01', '2010-12-31');

test('daily for 10 occurrences', () => {
	expect(listAll({ freq: 'daily', count: 10 })).toEqual(listDates('1997-09-02', '1997-09-11'));
});

test('daily until 24 December', () => {
	expect(listAll({ freq: 'daily', until: '1997-12-23' })).toEqual(listDates('1997-09-02', '1997-12-23'));
});

test('every other day, forever', () => {
	const rule = { freq: 'daily', interval: 2, startDate: '1997-09-02' };
	expect(listOccurrences(rule, '1997-11-25', '1997-12-03')).toEqual(
		expandDays({ '1997-11': [25, 27, 29], '1997-12': [1, 3] }),
	);
});

test('every other week, forever', () => {
	const rule = { freq: 'weekly', interval: 2, startDate: '1997-09-02' };
	expect(listOccurrences(rule, '1997-12-01', '1998-02-17')).toEqual(
		expandDays({ '1997-12': [9, 23], '1998-01': [6, 20], '1998-02': [3, 17] }),
	);
});

test.each([
	[
		'every 10 days, 5 occurrences',
		{ freq: 'daily', interval: 10, count: 5 },
		{ '1997-09': [2, 12, 22], '1997-10': [2, 12] },
	],
	[
		'weekly for 10 occurrences',
		{ freq: 'weekly', count: 10 },
		{ '1997-09': [2, 9, 16, 23, 30], '1997-10': [7, 14, 21, 28], '1997-11': [4] },
	],
	[
		'weekly until 24 December',
		{ freq: 'weekly', until: '1997-12-23' },
		{
			'1997-09': [2, 9, 16, 23, 30],
			'1997-10': [7, 14, 21, 28],
			'1997-11': [4, 11, 18, 25],
			'1997-12': [2, 9, 16, 23],
		},
	],
	[
		'Tuesday and Thursday for five weeks, by date',
		{ freq: 'weekly', byWeekday: [2, 4], until: '1997-10-06' },
		{ '1997-09': [2, 4, 9, 11, 16, 18, 23, 25, 30], '1997-10': [2] },
	],
	[
		'Tuesday and Thursday for five weeks, by count',
		{ freq: 'weekly', byWeekday: [2, 4], count: 10 },
		{ '1997-09': [2, 4, 9, 11, 16, 18, 23, 25, 30], '1997-10': [2] },
	],
	[
		'every other week on Monday, Wednesday and Friday',
		{ freq: 'weekly', interval: 2, byWeekday: [1, 3, 5], startDate: '1997-09-01', until: '1997-12-23' },
		{
			'1997-09': [1, 3, 5, 15, 17, 19, 29],
			'1997-10': [1, 3, 13, 15, 17, 27, 29, 31],
			'1997-11': [10, 12, 14, 24, 26, 28],
			'1997-12': [8, 10, 12, 22],
		},
	],
	[
		'every other week on Tuesday and Thursday',
		{ freq: 'weekly', interval: 2, byWeekday: [2, 4], count: 8 },
		{ '1997-09': [2, 4, 16, 18, 30], '1997-10': [2, 14, 16] },
	],
	[
		'every other week on Tuesday and Sunday, in weeks that start on Monday',
		{ freq: 'weekly', interval: 2, byWeekday: [2, 7], count: 4, startDate: '1997-08-05' },
		{ '1997-08': [5, 10, 19, 24] },
	],
	[
		'the first Friday for 10 occurrences',
		{ freq: 'monthly', byWeekday: [5], bySetPos: 1, count: 10, startDate: '1997-09-05' },
		{
			'1997-09': [5],
			'1997-10': [3],
			'1997-11': [7],
			'1997-12': [5],
			'1998-01': [2],
			'1998-02': [6],
			'1998-03': [6],
			'1998-04': [3],
			'1998-05': [1],
			'1998-06': [5],
		},
	],
	[
		'the first Friday until 24 December',
		{ freq: 'monthly', byWeekday: [5], bySetPos: 1, until: '1997-12-23', startDate: '1997-09-05' },
		{ '1997-09': [5], '1997-10': [3], '1997-11': [7], '1997-12': [5] },
	],
	[
		'the third of Tuesday, Wednesday and Thursday',
		{ freq: 'monthly', byWeekday: [2, 3, 4], bySetPos: 3, count: 3, startDate: '1997-09-04' },
		{ '1997-09': [4], '1997-10': [7], '1997-11': [6] },
	],
])('%s', (_title, rule, expectedDays) => {
	expect(listAll(rule)).toEqual(expandDays(expectedDays));
});
