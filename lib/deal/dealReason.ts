import { compareNullLast } from '@/lib/compare';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { listAutomaticCandidates } from './candidates';
import { compareRankedCards, createRankedCard, type RankedCard } from './rankCards';

/**
 * Why a card is in the hand. `score`: its score alone explains it. `freeSlot`: it won neither by score nor by a
 * tie-break. The remaining values but `pinned` name the tie-break that it won.
 */
export type DealReason = 'pinned' | 'score' | 'earlierDeadline' | 'planned' | 'leastRecentlyDealt' | 'freeSlot';

/** Dealing overwrites `lastDealtDate`, so that tie-break is inferred when the earlier ones do not decide. */
function findWinningTieBreak(dealt: RankedCard, other: RankedCard): DealReason | null {
	if (dealt.isTimedRoutine !== other.isTimedRoutine) return null;
	const deadlineOrder = compareNullLast(dealt.card.dueAt, other.card.dueAt);
	if (deadlineOrder !== 0) return deadlineOrder < 0 ? 'earlierDeadline' : null;
	if (dealt.isPlanned !== other.isPlanned) return dealt.isPlanned ? 'planned' : null;
	return 'leastRecentlyDealt';
}

/** Compares `card` with the best candidate of equal score that is still in the deck. */
export function getDealReason(tables: Tables, today: LocalDate, card: Card): DealReason {
	if (card.pinnedDate === today) return 'pinned';

	const dealt = createRankedCard(tables, today, card);
	const [bestTied] = listAutomaticCandidates(tables, today)
		.map(candidate => createRankedCard(tables, today, candidate))
		.filter(candidate => candidate.score === dealt.score)
		.sort(compareRankedCards);
	const tieBreak = bestTied && findWinningTieBreak(dealt, bestTied);
	return tieBreak ?? (dealt.score > 0 ? 'score' : 'freeSlot');
}
