import { normalizeLabels } from '@/lib/cards/normalizeCardFields';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';

function sortByFrequency(labels: string[]): string[] {
	const counts = new Map<string, number>();
	for (const label of labels) counts.set(label, (counts.get(label) ?? 0) + 1);
	return normalizeLabels([...counts].sort((first, second) => second[1] - first[1]).map(([label]) => label));
}

/** Returns the tags and people of the cards in the store, most used first. */
export const listKnownLabels = memoizeSelector((tables): { tags: string[]; people: string[] } => {
	const cards = [...tables.cards.values()].filter(card => card.status !== 'burned');
	return {
		tags: sortByFrequency(cards.flatMap(card => card.tags)),
		people: sortByFrequency(cards.flatMap(card => [...card.people, ...(card.delegatedTo ? [card.delegatedTo] : [])])),
	};
});
