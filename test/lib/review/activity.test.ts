import { getHeatLevel, summarizeActivity } from '@/lib/review/activity';

test('the heat level rises at 1, 2, 3 and 5 cards', () => {
	expect([0, 1, 2, 3, 4, 5, 80].map(getHeatLevel)).toEqual([0, 1, 2, 3, 3, 4, 4]);
});

test('a summary covers only its range, and a day with focus alone is not an active day', () => {
	const activity = new Map([
		['2026-12-31', { doneCount: 9, focusMinutes: 90 }],
		['2027-01-01', { doneCount: 2, focusMinutes: 25 }],
		['2027-01-31', { doneCount: 0, focusMinutes: 10 }],
	]);
	expect(summarizeActivity(activity, '2027-01-01', '2027-01-31')).toEqual({
		doneCount: 2,
		focusMinutes: 35,
		activeDayCount: 1,
	});
});
