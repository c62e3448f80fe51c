import { type Deadline, getDueDate, getDueTime } from '@/lib/cards/deadline';
import { isPastDeadline } from '@/lib/cards/deadline';
import type { LocalDate, LocalTime } from '@/types/dates';

import { useFormatter } from './useFormatter';
import { useTranslator } from './useTranslator';

/** Returns a function that gives the remark for planning or snoozing to a date after `deadline`, or null. */
export function useDeadlineNote(deadline: Deadline): (date: LocalDate, time: LocalTime | null) => string | null {
	const t = useTranslator();
	const { formatDateTime } = useFormatter();
	const dueDate = getDueDate(deadline);
	return (date, time) => {
		if (dueDate === null || !isPastDeadline(deadline, date, time)) return null;
		return t('today.pastDeadline', { date: formatDateTime(dueDate, getDueTime(deadline)) });
	};
}
