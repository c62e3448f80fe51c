import { selectMatchingDoneCards } from '@/db/search';
import { runQuery } from '@/services/actions/runQuery';
import type { AppContext } from '@/services/app/AppContext';
import type { Card } from '@/types/card';

/** Searches the history, which is not in the store. Without `words` it finds nothing. */
export async function searchDoneCards(context: AppContext, words: readonly string[], limit: number): Promise<Card[]> {
	if (words.length === 0) return [];
	return runQuery(context, sql => selectMatchingDoneCards(sql, words, limit));
}
