import type { Card } from '@/types/card';

export interface LabelCount {
	/** With its `#` or `@`. */
	label: string;
	cardCount: number;
}

/** Returns the tags and people of `cards` that contain the lower-case `word`, most used first. */
export function countLabels(cards: readonly Card[], word = ''): LabelCount[] {
	const countsByKey = new Map<string, LabelCount>();

	function countLabel(label: string) {
		const key = label.toLowerCase();
		if (!key.includes(word)) return;
		const count = countsByKey.get(key);
		if (count) count.cardCount += 1;
		else countsByKey.set(key, { label, cardCount: 1 });
	}

	for (const { tags, people, delegatedTo } of cards) {
		for (const tag of tags) countLabel(`#${tag}`);
		for (const name of people) countLabel(`@${name}`);
		if (delegatedTo !== null && !people.includes(delegatedTo)) countLabel(`@${delegatedTo}`);
	}
	return [...countsByKey.values()].sort((first, second) => second.cardCount - first.cardCount);
}
