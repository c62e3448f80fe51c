import { getOriginalRuleId } from '@/lib/backup/upgradeSeries';
import { DETACHED_FIELDS, isOccurrence, isTemplate, type Occurrence } from '@/lib/cards/cardState';
import { createOccurrenceId, parseOccurrenceId } from '@/lib/series/occurrenceId';
import { groupRows } from '@/lib/tables/groupRows';
import type { Card } from '@/types/card';
import type { CardImport } from '@/types/import';

import { getOriginalProjectName, getProjectIdSuffix } from './todoist/todoistText';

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
function findChangedTickTickIds({ cards }: CardImport, stored: StoredIds): string[] {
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
 * Finds Todoist tasks that are stored with another ending than their project's: none, by version 1.0, or that of the
 * project whose second download this may be. They count when they cover most of the project's tasks. Fewer are tasks
 * of the same wording in another project.
 */
function findRenamedTodoistIds({ cards, projectNames = [] }: CardImport, stored: StoredIds): string[] {
	const claimedIds = new Set<string>();
	return projectNames.flatMap(projectName => {
		const suffix = getProjectIdSuffix(projectName);
		const earlierSuffixes = ['', getProjectIdSuffix(getOriginalProjectName(projectName))];
		// A later import of the project stored its new tasks under their present ids.
		const missingCards = cards.filter(card => card.id.endsWith(suffix) && !stored.cardIds.has(card.id));
		const matches = missingCards.flatMap(({ id }) => {
			const earlierIds = earlierSuffixes.map(earlierSuffix => id.slice(0, -suffix.length) + earlierSuffix);
			const storedId = earlierIds.find(earlierId => stored.cardIds.has(earlierId) && !claimedIds.has(earlierId));
			return storedId === undefined ? [] : [{ id, storedId }];
		});
		if (matches.length * 2 <= missingCards.length) return [];
		for (const { storedId } of matches) claimedIds.add(storedId);
		return matches.map(({ id }) => id);
	});
}

/** A CSV of version 1.0 does not say which part of a split series held an occurrence, so any part's counts. */
function findRenamedOccurrenceIds({ cards }: CardImport, stored: StoredIds): string[] {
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
	todoist: findRenamedTodoistIds,
	ticktick: findChangedTickTickIds,
	reminders: () => [],
};

/** Returns the ids of the cards in `rows` that an earlier import stored, under the same id or another. */
function findPresentCardIds(rows: CardImport, stored: StoredIds): Set<string> {
	const sameIds = rows.cards.filter(card => stored.cardIds.has(card.id)).map(card => card.id);
	return new Set(sameIds.concat(CHANGED_ID_FINDERS[rows.format](rows, stored)));
}

/**
 * Returns the rows that the database lacks. A series that is already stored keeps its own rule and open
 * occurrences, so that only its history is added.
 */
export function omitPresentRows(rows: CardImport, stored: StoredIds): CardImport {
	const presentCardIds = findPresentCardIds(rows, stored);
	const presentTemplates = rows.cards.filter(isTemplate).filter(card => presentCardIds.has(card.id));
	const presentRuleIds = new Set([...stored.ruleIds, ...presentTemplates.map(card => card.ruleId)]);
	const isNew = (card: Card) => {
		if (presentCardIds.has(card.id)) return false;
		if (isTemplate(card)) return !presentRuleIds.has(card.ruleId);
		const ruleId = card.status === 'open' ? parseOccurrenceId(card.id)?.ruleId : undefined;
		return ruleId === undefined || !presentRuleIds.has(ruleId);
	};

	const rules = rows.rules.filter(rule => !presentRuleIds.has(rule.id));
	const newRuleIds = new Set(rules.map(rule => rule.id));
	const hasRule = ({ ruleId }: Card) => ruleId === null || newRuleIds.has(ruleId) || stored.ruleIds.has(ruleId);
	const cards = rows.cards.filter(isNew).map(card => (hasRule(card) ? card : { ...card, ...DETACHED_FIELDS }));
	const newCardIds = new Set(cards.map(card => card.id));
	return {
		...rows,
		cards,
		rules,
		steps: rows.steps.filter(step => newCardIds.has(step.cardId)),
		exceptions: rows.exceptions.filter(exception => newRuleIds.has(exception.ruleId)),
		warnings: rows.warnings.filter(({ cardId }) => cardId === null || newCardIds.has(cardId)),
	};
}
