import { selectDoneCardsInRange } from '@/db/calendarCards';
import type { DateRange } from '@/lib/calendar/calendarRange';
import { runQuery } from '@/services/actions/runQuery';
import type { AppContext } from '@/services/app/AppContext';
import type { Card } from '@/types/card';

export function listDoneCards(context: AppContext, { start, end }: DateRange): Promise<Card[]> {
	return runQuery(context, sql => selectDoneCardsInRange(sql, start, end));
}
