import { selectFocusMinutes } from '@/db/focusSessions';

import { runQuery } from '../actions/runQuery';
import type { AppContext } from '../app/AppContext';

export function getFocusMinutes(context: AppContext, cardId: string): Promise<number> {
	return runQuery(context, sql => selectFocusMinutes(sql, cardId));
}
