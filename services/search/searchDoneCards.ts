import { selectMatchingDoneCards } from '@/db/search';
import type { Card } from '@/types/card';

import { runQuery } from '../actions/runQuery';
import type { AppContext } from '../app/AppContext';

/** Searches the history, which is not in the store. Without `words` it finds nothing. */
export async function searchDoneCards(context: AppContext, words: readonly string[], limit: number): Promise<Card[]> {
	if (words.length === 0) return [];
	return runQuery(context, sql => selectMatchingDoneCards(sql, words, limit));
}
