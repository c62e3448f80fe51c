import type { Card } from '@/types/card';

/** Returns the searchable text of `card` in lower case. SQLite's own case folding covers only ASCII. */
export function buildSearchText(card: Card): string {
	const tags = card.tags.map(tag => `#${tag}`);
	const people = [...card.people, ...(card.delegatedTo === null ? [] : [card.delegatedTo])].map(name => `@${name}`);
	return [card.title, card.notes, ...tags, ...people].join('\n').toLowerCase();
}
