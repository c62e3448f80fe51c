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
	const candidates = cards.filter(card => unmatchedCardsByTime.has(card.createdAt) && !stored.cardIds.has(card.id));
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
	const taskCards = cards.filter(card => card.occurrenceDate === null);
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

/** Returns the ids of the cards in `rows` that an earlier import stored, under the same id or another. */
export function findPresentCardIds({ format, cards }: CardImport, stored: StoredIds): Set<string> {
	const sameIds = cards.filter(card => stored.cardIds.has(card.id)).map(card => card.id);
	if (format === 'ticktick') return new Set(sameIds.concat(findChangedTickTickIds(cards, stored)));
	return new Set(format === 'todoist' ? sameIds.concat(findLegacyTodoistIds(cards, stored)) : sameIds);
}
