import { useCallback } from 'react';

import type { AppContext } from '@/services/app/AppContext';
import { getFocusMinutes } from '@/services/focus/sessionResults';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the logged focus minutes of a card, or 0 until they are read. */
export function useFocusMinutes(cardId: string): number {
	const query = useCallback(
		async (context: AppContext) => ({ cardId, minutes: await getFocusMinutes(context, cardId) }),
		[cardId],
	);
	const result = useDatabaseQuery(query);
	return result?.cardId === cardId ? result.minutes : 0;
}
