import { useTranslation } from 'react-i18next';

import { type Deadline, getDueDate } from '@/lib/cards/deadline';
import type { LocalDate } from '@/types/dates';

import { useFormatter } from './useFormatter';

/** Returns a function that gives the remark for planning or snoozing to a date after `deadline`, or null. */
export function useDeadlineNote(deadline: Deadline): (date: LocalDate) => string | null {
	const { t } = useTranslation();
	const { formatDate } = useFormatter();
	const dueDate = getDueDate(deadline);
	return date => (dueDate !== null && date > dueDate ? t('today.pastDeadline', { date: formatDate(dueDate) }) : null);
}
