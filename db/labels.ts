import type { SqlExecutor } from '@/types/adapters/database';
import type { Card } from '@/types/card';

import { JSON_LIST } from './SqlTable';

/** The tags and people that `cardCount` cards have in common. */
export type LabelCombination = Pick<Card, 'tags' | 'people' | 'delegatedTo'> & { cardCount: number };

/** Covers cards of every status. SQLite ignores the letter case of ASCII only, so the caller compares the names. */
export async function selectLabelCombinations(sql: SqlExecutor): Promise<LabelCombination[]> {
	const rows = await sql.query<{ tags: string; people: string; delegatedTo: string | null; cardCount: number }>(
		'SELECT tags, people, delegatedTo, count(*) AS cardCount FROM cards GROUP BY tags, people, delegatedTo',
	);
	return rows.map(row => ({ ...row, tags: JSON.parse(row.tags), people: JSON.parse(row.people) }));
}

/** Returns the ids of the cards of any status that have one of `labels`, each with its `#` or `@` and in exact case. */
export async function selectLabeledCardIds(sql: SqlExecutor, labels: readonly string[]): Promise<string[]> {
	const labelsJson = JSON.stringify(labels);
	const rows = await sql.query<{ id: string }>(
		`SELECT id FROM cards
		WHERE EXISTS (SELECT 1 FROM json_each(cards.tags) AS tag WHERE '#' || tag.value IN ${JSON_LIST})
			OR EXISTS (SELECT 1 FROM json_each(cards.people) AS person WHERE '@' || person.value IN ${JSON_LIST})
			OR '@' || delegatedTo IN ${JSON_LIST}`,
		[labelsJson, labelsJson, labelsJson],
	);
	return rows.map(row => row.id);
}
