import { toLabelKey } from '@/lib/cards/normalizeCardFields';
import { foldText } from '@/lib/search/foldText';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';

import { getLabelName, isTag } from './editLabels';

export interface CardLabel {
	/** A tag with its `#`, or a person with its `@`. */
	label: string;
	/** `label` in lower case. Labels with the same key are the same label. */
	key: string;
}

export interface LabelCount extends CardLabel {
	cardCount: number;
}

// Cards are immutable, so the labels of each are built once.
const labelsByCard = new WeakMap<Card, readonly CardLabel[]>();

export function createLabel(label: string): CardLabel {
	return { label, key: toLabelKey(label) };
}

/** Returns the tags and people of a card, including the person to whom it is delegated. */
export function buildLabels({ tags, people, delegatedTo }: Pick<Card, 'tags' | 'people' | 'delegatedTo'>): CardLabel[] {
	const labels = [...tags.map(tag => createLabel(`#${tag}`)), ...people.map(name => createLabel(`@${name}`))];
	if (delegatedTo === null) return labels;
	const delegate = createLabel(`@${delegatedTo}`);
	return labels.some(({ key }) => key === delegate.key) ? labels : [...labels, delegate];
}

/** Like `buildLabels`, but cached. */
export function listCardLabels(card: Card): readonly CardLabel[] {
	let labels = labelsByCard.get(card);
	if (labels === undefined) {
		labels = buildLabels(card);
		labelsByCard.set(card, labels);
	}
	return labels;
}

/** Returns the tags and people of `cards` that contain the folded `word`, most used first. */
export function countLabels(cards: readonly Card[], word = ''): LabelCount[] {
	const countsByKey = new Map<string, LabelCount>();
	for (const card of cards) {
		for (const { label, key } of listCardLabels(card)) {
			const count = countsByKey.get(key);
			if (count) count.cardCount += 1;
			else countsByKey.set(key, { label, key, cardCount: 1 });
		}
	}
	return [...countsByKey.values()]
		.filter(({ key }) => foldText(key).includes(word))
		.sort((first, second) => second.cardCount - first.cardCount);
}

/** Returns the tags and people of the cards in the store, most used first. */
export const listKnownLabels = memoizeSelector((tables): { tags: string[]; people: string[] } => {
	const cards = [...tables.cards.values()].filter(card => card.status !== 'burned');
	const labels = countLabels(cards).map(({ label }) => label);
	return {
		tags: labels.filter(isTag).map(getLabelName),
		people: labels.filter(label => !isTag(label)).map(getLabelName),
	};
});
