import { addDays } from '@/lib/dates/localDate';
import type { LocalDate } from '@/types/dates';
import type { Streak } from '@/types/review';

/** A smaller eastward change of time zone, with its flight, does not span a whole date. */
const MIN_DATE_SKIP_OFFSET_MIN = 10 * 60;

/** Returns whether a completion on `date`, at `utcOffsetMin`, follows `streak` without a missed date. */
function isContinuation(streak: Streak, date: LocalDate, utcOffsetMin: number | null): boolean {
	const hasSkippedDate =
		utcOffsetMin !== null &&
		streak.endUtcOffsetMin !== null &&
		utcOffsetMin - streak.endUtcOffsetMin >= MIN_DATE_SKIP_OFFSET_MIN;
	return date <= addDays(streak.end, hasSkippedDate ? 2 : 1);
}

/** Joins the streaks, which are in date order, that only a date skipped by travel separates. */
export function mergeTravelStreaks(streaks: Streak[]): Streak[] {
	const result: Streak[] = [];
	for (const streak of streaks) {
		const previous = result.at(-1);
		if (previous && isContinuation(previous, streak.start, streak.startUtcOffsetMin)) {
			const { end, endUtcOffsetMin } = streak;
			result[result.length - 1] = { ...previous, end, endUtcOffsetMin, dayCount: previous.dayCount + streak.dayCount };
		} else {
			result.push(streak);
		}
	}
	return result;
}

/** Returns the length of the streak that a completion on `today`, at `utcOffsetMin`, would continue. */
export function getCurrentStreakLength(streaks: Streak[], today: LocalDate, utcOffsetMin: number): number {
	return (
		streaks.findLast(streak => streak.start <= today && isContinuation(streak, today, utcOffsetMin))?.dayCount ?? 0
	);
}

/** Returns the length of the longest streak with a day from `start` through `end`, including its days outside. */
export function getLongestStreakLength(streaks: Streak[], start: LocalDate, end: LocalDate): number {
	return Math.max(
		0,
		...streaks.filter(streak => streak.start <= end && streak.end >= start).map(({ dayCount }) => dayCount),
	);
}
