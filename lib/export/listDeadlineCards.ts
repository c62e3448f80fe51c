import { addMonths } from '@/lib/dates/localMonth';
import { listOpenCards } from '@/lib/deck/listOpenCards';
import { listSeries } from '@/lib/series/listSeries';
import { listVirtualOccurrences } from '@/lib/series/virtualOccurrences';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

/** Occurrences are listed one by one, because RRULE cannot express lunar dates or the end-of-month fallback. */
const OCCURRENCE_HORIZON_MONTHS = 12;

/** Returns the open cards that have a deadline, with the occurrences of the coming year. */
export function listDeadlineCards(tables: Tables, today: LocalDate): Card[] {
	const end = addMonths(today, OCCURRENCE_HORIZON_MONTHS);
	const occurrences = listSeries(tables, today)
		.filter(series => series.template.dueAt !== null)
		.flatMap(series => listVirtualOccurrences(tables, series, today, end));
	const cardsById = new Map([...listOpenCards(tables, today), ...occurrences].map(card => [card.id, card]));
	return [...cardsById.values()].filter(card => card.dueAt !== null);
}
