import { useCallback, useMemo, useState } from 'react';

import { listOpenCards } from '@/lib/deck/listOpenCards';
import { countLabels } from '@/lib/labels/cardLabels';
import { filterCards, rankByTitleMatch } from '@/lib/search/filterCards';
import { parseSearchWords } from '@/lib/search/matchText';
import type { AppContext } from '@/services/app/AppContext';
import { searchDoneCards } from '@/services/search/searchDoneCards';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useTables } from './useTables';

const DONE_PAGE_SIZE = 30;

/** Open cards come from the store at once. Done cards follow from the database, a page at a time. */
export function useCardSearch(query: string) {
	const words = useMemo(() => parseSearchWords(query), [query]);
	const allOpenCards = useTables(listOpenCards);
	const openCards = rankByTitleMatch(filterCards(allOpenCards, words), words);
	const labelCounts = countLabels(openCards, words.at(-1));

	const [page, setPage] = useState({ query, limit: DONE_PAGE_SIZE });
	const limit = page.query === query ? page.limit : DONE_PAGE_SIZE;
	const doneResult = useDatabaseQuery(
		useCallback(
			async (context: AppContext) => ({ words, cards: await searchDoneCards(context, words, limit) }),
			[words, limit],
		),
	);
	// Until the database answers, the previous result stays, without the cards that no longer belong in it.
	const doneCards = filterCards(doneResult?.cards ?? [], words);

	function loadMoreDoneCards() {
		if (doneCards.length === limit) setPage({ query, limit: limit * 2 });
	}

	return { words, openCards, doneCards, labelCounts, isLoading: doneResult?.words !== words, loadMoreDoneCards };
}
