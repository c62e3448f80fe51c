import { getLabelName, isTag } from '@/lib/labels/editLabels';
import { countLabels } from '@/lib/search/countLabels';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';

/** Returns the tags and people of the cards in the store, most used first. */
export const listKnownLabels = memoizeSelector((tables): { tags: string[]; people: string[] } => {
	const cards = [...tables.cards.values()].filter(card => card.status !== 'burned');
	const labels = countLabels(cards).map(({ label }) => label);
	return {
		tags: labels.filter(isTag).map(getLabelName),
		people: labels.filter(label => !isTag(label)).map(getLabelName),
	};
});
