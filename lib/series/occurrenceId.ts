import { isValidLocalDate } from '@/lib/dates/localDate';
import type { LocalDate } from '@/types/dates';
import type { RecurrenceException } from '@/types/recurrence';

const OCCURRENCE_ID_PATTERN = /^(.+)_(\d{4}-\d{2}-\d{2})$/;

/** An occurrence has this id both while it is virtual and once it is stored. */
export function createOccurrenceId(ruleId: string, occurrenceDate: LocalDate): string {
	return `${ruleId}_${occurrenceDate}`;
}

/** An exception is keyed by the id of its occurrence. */
export function getExceptionKey({ ruleId, occurrenceDate }: RecurrenceException): string {
	return createOccurrenceId(ruleId, occurrenceDate);
}

export function parseOccurrenceId(cardId: string): { ruleId: string; occurrenceDate: LocalDate } | null {
	const [, ruleId, occurrenceDate] = OCCURRENCE_ID_PATTERN.exec(cardId) ?? [];
	return ruleId && occurrenceDate && isValidLocalDate(occurrenceDate) ? { ruleId, occurrenceDate } : null;
}
