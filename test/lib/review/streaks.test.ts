import { getCurrentStreakLength, getLongestStreakLength } from '@/lib/review/streaks';

const STREAKS = [
	{ start: '2026-06-01', end: '2026-06-04' },
	{ start: '2026-12-29', end: '2027-01-02' },
	{ start: '2027-01-10', end: '2027-01-12' },
];

test('the current streak includes today', () => {
	expect(getCurrentStreakLength(STREAKS, '2027-01-12')).toBe(3);
});

test('the current streak holds until today ends', () => {
	expect(getCurrentStreakLength(STREAKS, '2027-01-13')).toBe(3);
});

test('the current streak is 0 after a whole day without a completion', () => {
	expect(getCurrentStreakLength(STREAKS, '2027-01-14')).toBe(0);
});

test.each(['2026', '2027'])('a streak across New Year counts in full in %s', year => {
	expect(getLongestStreakLength(STREAKS, `${year}-01-01`, `${year}-12-31`)).toBe(5);
});

test('the longest streak of a year without completions is 0', () => {
	expect(getLongestStreakLength(STREAKS, '2025-01-01', '2025-12-31')).toBe(0);
});
