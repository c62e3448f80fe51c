import { selectMatchingDoneCards } from '@/db/search';
import { runQuery } from '@/services/actions/runQuery';
import type { AppContext } from '@/services/app/AppContext';
import type { Card } from '@/types/card';
import type { Tables } from '@/types/tables';

// The next keystroke or page mostly finds the same cards again. Every write replaces the tables, and so this cache.
const knownCardsByTables = new WeakMap<Tables, Map<string, Card>>();

/** Searches the history, which is not in the store. Without `words` it finds nothing. */
export async function searchDoneCards(context: AppContext, words: readonly string[], limit: number): Promise<Card[]> {
	if (words.length === 0) return [];
	return runQuery(context, sql => {
		const { tables } = context.store.getState();
		const knownCards = knownCardsByTables.get(tables) ?? new Map<string, Card>();
		knownCardsByTables.set(tables, knownCards);
		return selectMatchingDoneCards(sql, words, limit, knownCards);
	});
}
