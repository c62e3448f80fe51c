import { getOriginalRuleId } from '@/lib/backup/upgradeSeries';
import { isOccurrence, type Occurrence } from '@/lib/cards/cardState';
import { createOccurrenceId } from '@/lib/series/occurrenceId';
import { groupRows } from '@/lib/tables/groupRows';
import type { Card } from '@/types/card';
import type { CardImport } from '@/types/import';

export type StoredTickTickCard = Pick<Card, 'id' | 'title' | 'createdAt' | 'doneAt' | 'ruleId'>;

export interface StoredIds {
	cardIds: ReadonlySet<string>;
	ruleIds: ReadonlySet<string>;
	ticktickCards: readonly StoredTickTickCard[];
}

type CardMatcher = (card: Card, storedCard: StoredTickTickCard) => boolean;

/**
 * Strongest first, for cards that were created in the same second. Each completed occurrence of a repeating task is a
 * further row that may share that second, so the task's own row must claim the stored template before they can.
 */
const TICKTICK_MATCHERS: CardMatcher[] = [
	(card, storedCard) => card.doneAt !== null && card.doneAt === storedCard.doneAt && card.title === storedCard.title,
	(card, storedCard) => card.ruleId !== null && storedCard.ruleId !== null && card.title === storedCard.title,
	(card, storedCard) => card.ruleId !== null && storedCard.ruleId !== null,
	(card, storedCard) => card.title === storedCard.title,
	() => true,
];

/** A TickTick task keeps its creation time when it is completed, moved or renamed. Each stored card matches once. */
function findChangedTickTickIds(cards: Card[], stored: StoredIds): string[] {
	const importedIds = new Set(cards.map(card => card.id));
	const unmatchedCardsByTime = groupRows(
		stored.ticktickCards.filter(card => !importedIds.has(card.id)),
		card => card.createdAt,
	);
	const candidates = cards.filter(
		card => unmatchedCardsByTime.has(card.createdAt) && !isOccurrence(card) && !stored.cardIds.has(card.id),
	);
	const matchedIds = new Set<string>();
	for (const isMatch of TICKTICK_MATCHERS) {
		for (const card of candidates.filter(({ id }) => !matchedIds.has(id))) {
			const storedCards = unmatchedCardsByTime.get(card.createdAt) ?? [];
			const index = storedCards.findIndex(storedCard => isMatch(card, storedCard));
			if (index === -1) continue;
			storedCards.splice(index, 1);
			matchedIds.add(card.id);
		}
	}
	return [...matchedIds];
}

/**
 * Version 1.0 stored Todoist ids without the final project hash. Such ids count for a project when they cover most
 * of its tasks. Fewer are tasks of the same wording in another project.
 */
function findLegacyTodoistIds(cards: Card[], stored: StoredIds): string[] {
	const getLegacyId = ({ id }: Card) => id.slice(0, id.lastIndexOf('-'));
	const taskCards = cards.filter(card => !isOccurrence(card));
	const claimedIds = new Set<string>();
	return [...groupRows(taskCards, card => card.id.slice(getLegacyId(card).length)).values()].flatMap(projectCards => {
		const matches = projectCards.filter(
			card => stored.cardIds.has(getLegacyId(card)) && !claimedIds.has(getLegacyId(card)),
		);
		// A later import of the project stored its new tasks with the hash.
		const currentCount = projectCards.filter(
			card => stored.cardIds.has(card.id) && !stored.cardIds.has(getLegacyId(card)),
		).length;
		if (matches.length * 2 <= projectCards.length - currentCount) return [];
		for (const card of matches) claimedIds.add(getLegacyId(card));
		return matches.map(card => card.id);
	});
}

/** A CSV of version 1.0 does not say which part of a split series held an occurrence, so any part's counts. */
function findRenamedOccurrenceIds(cards: Card[], stored: StoredIds): string[] {
	const partIdsBySeriesId = groupRows([...stored.ruleIds], getOriginalRuleId);
	const importedIds = new Set(cards.map(card => card.id));
	const isStoredInOtherPart = ({ ruleId, occurrenceDate }: Occurrence) =>
		partIdsBySeriesId
			.get(getOriginalRuleId(ruleId))
			?.map(partId => createOccurrenceId(partId, occurrenceDate))
			.some(id => stored.cardIds.has(id) && !importedIds.has(id));
	return cards
		.filter(isOccurrence)
		.filter(isStoredInOtherPart)
		.map(card => card.id);
}

const CHANGED_ID_FINDERS = {
	csv: findRenamedOccurrenceIds,
	todoist: findLegacyTodoistIds,
	ticktick: findChangedTickTickIds,
	reminders: () => [],
};

/** Returns the ids of the cards in `rows` that an earlier import stored, under the same id or another. */
export function findPresentCardIds({ format, cards }: CardImport, stored: StoredIds): Set<string> {
	const sameIds = cards.filter(card => stored.cardIds.has(card.id)).map(card => card.id);
	return new Set(sameIds.concat(CHANGED_ID_FINDERS[format](cards, stored)));
}
