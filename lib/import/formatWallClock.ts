import type { LocalDate, LocalTime } from '@/types/dates';

/** Returns `2027-01-13 10:00` or `2027-01-13`, the form that files and notes use. Without a date it is empty. */
export function formatWallClock(date: LocalDate | null, time: LocalTime | null): string {
	if (date === null) return '';
	return time === null ? date : `${date} ${time}`;
}
