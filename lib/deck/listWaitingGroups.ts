import { toLabelKey } from '@/lib/cards/normalizeCardFields';
import { compareNullLast } from '@/lib/compare';
import { groupRows } from '@/lib/tables/groupRows';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';

import { listOpenCards } from './listOpenCards';

export interface WaitingGroup {
	person: string;
	cards: Card[];
}

/** Returns the open delegated cards by person. The groups, and the cards of each, are in order of follow-up. */
export const listWaitingGroups = memoizeSelector((tables, today): readonly WaitingGroup[] => {
	const cards = listOpenCards(tables, today)
		.filter(card => card.delegatedTo !== null)
		.sort((first, second) => compareNullLast(first.snoozeUntil ?? today, second.snoozeUntil ?? today));
	return [...groupRows(cards, card => toLabelKey(card.delegatedTo ?? '')).values()].map(personCards => ({
		person: personCards[0]?.delegatedTo ?? '',
		cards: personCards,
	}));
});
