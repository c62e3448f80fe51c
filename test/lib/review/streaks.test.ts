import { countDaysBetween } from '@/lib/dates/localDate';
import { getCurrentStreakLength, getLongestStreakLength, mergeTravelStreaks } from '@/lib/review/streaks';

function buildStreak(start, end, utcOffsetMin = 0) {
	const dayCount = countDaysBetween(start, end) + 1;
	return { start, end, dayCount, startUtcOffsetMin: utcOffsetMin, endUtcOffsetMin: utcOffsetMin };
}

const STREAKS = [
	buildStreak('2026-06-01', '2026-06-04'),
	buildStreak('2026-12-29', '2027-01-02'),
	buildStreak('2027-01-10', '2027-01-12'),
];

test('the current streak includes today', () => {
	expect(getCurrentStreakLength(STREAKS, '2027-01-12', 0)).toBe(3);
});

test('the current streak holds until today ends', () => {
	expect(getCurrentStreakLength(STREAKS, '2027-01-13', 0)).toBe(3);
});

test('the current streak is 0 after a whole day without a completion', () => {
	expect(getCurrentStreakLength(STREAKS, '2027-01-14', 0)).toBe(0);
});

test.each(['2026', '2027'])('a streak across New Year counts in full in %s', year => {
	expect(getLongestStreakLength(STREAKS, `${year}-01-01`, `${year}-12-31`)).toBe(5);
});

test('the longest streak of a year without completions is 0', () => {
	expect(getLongestStreakLength(STREAKS, '2025-01-01', '2025-12-31')).toBe(0);
});

test.each([
	['Los Angeles to Sydney', -480, 660, [4]],
	['New York to Shanghai', -300, 480, [4]],
	['Sydney to Los Angeles', 660, -480, [2, 2]],
	['New York to London', -300, 0, [2, 2]],
	['an unknown time zone to Sydney', null, 660, [2, 2]],
])(
	'across one date without a completion, travel from %s',
	(_route, originOffsetMin, destinationOffsetMin, expected) => {
		const streaks = [
			buildStreak('2027-02-09', '2027-02-10', originOffsetMin),
			buildStreak('2027-02-12', '2027-02-13', destinationOffsetMin),
		];
		expect(mergeTravelStreaks(streaks).map(streak => streak.dayCount)).toEqual(expected);
	},
);
