import { addDays, countDaysBetween } from '@/lib/dates/localDate';
import type { LocalDate } from '@/types/dates';
import type { Streak } from '@/types/review';

function countStreakDays({ start, end }: Streak): number {
	return countDaysBetween(start, end) + 1;
}

/** Returns the length of the streak that reaches `today`. A streak that ends yesterday holds until today ends. */
export function getCurrentStreakLength(streaks: Streak[], today: LocalDate): number {
	const yesterday = addDays(today, -1);
	const currentStreak = streaks.find(streak => streak.start <= today && streak.end >= yesterday);
	return currentStreak ? countStreakDays(currentStreak) : 0;
}

/** Returns the length of the longest streak with a day from `start` through `end`, including its days outside. */
export function getLongestStreakLength(streaks: Streak[], start: LocalDate, end: LocalDate): number {
	return Math.max(0, ...streaks.filter(streak => streak.start <= end && streak.end >= start).map(countStreakDays));
}
