import { getDueDate } from '@/lib/cards/deadline';
import { addDays, countDaysBetween } from '@/lib/dates/localDate';
import { getLeadDays, listSeries, type Series } from '@/lib/series/listSeries';
import { getAnchorDate, listVirtualOccurrences } from '@/lib/series/virtualOccurrences';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { listStoredOpenCards } from './listOpenCards';

/** Returns the virtual occurrences that can be planned or due in the range, given the lead time and deadline offset. */
function listCandidateOccurrences(tables: Tables, series: Series, start: LocalDate, end: LocalDate): Card[] {
	const dueDate = getDueDate(series.template);
	if (dueDate === null) return listVirtualOccurrences(tables, series, start, end);
	const dueOffset = countDaysBetween(getAnchorDate(series.template, series.rule), dueDate);
	const firstDate = addDays(start, -Math.max(0, dueOffset));
	return listVirtualOccurrences(tables, series, firstDate, addDays(end, Math.max(getLeadDays(series), -dueOffset)));
}

/** Returns the open cards, snoozed and virtual ones included, that are planned or due from `start` through `end`. */
export function listCardsInRange(tables: Tables, today: LocalDate, start: LocalDate, end: LocalDate): Card[] {
	const isInRange = (date: LocalDate | null) => date !== null && date >= start && date <= end;
	return listStoredOpenCards(tables, today)
		.concat(listSeries(tables, today).flatMap(series => listCandidateOccurrences(tables, series, start, end)))
		.filter(card => isInRange(card.plannedDate) || isInRange(getDueDate(card)));
}
