import { selectFocusMinutes } from '@/db/focusSessions';
import { runQuery } from '@/services/actions/runQuery';
import type { AppContext } from '@/services/app/AppContext';

export function getFocusMinutes(context: AppContext, cardId: string): Promise<number> {
	return runQuery(context, sql => selectFocusMinutes(sql, cardId));
}
