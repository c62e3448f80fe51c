import { filterCards } from '@/lib/search/filterCards';
import { buildSearchIndexEntry, createMasks, listTokens, type SearchableFields } from '@/lib/search/searchIndex';
import type { SqlExecutor, SqlValue } from '@/types/adapters/database';
import type { Card } from '@/types/card';

import { SqlTable } from './SqlTable';
import { cardsTable, SEARCH_MASK_COLUMNS } from './tables';

/** SQLite limits the depth of an expression and the length of a `LIKE` pattern. `filterCards` checks the rest. */
const MAX_TOKEN_COUNT = 8;
const MAX_TOKEN_LENGTH = 100;
const REBUILD_BATCH_SIZE = 500;

interface Condition {
	expression: string;
	parameters: SqlValue[];
}

/** The index holds the masks in result order, so these conditions reject most cards without reading their rows. */
function listMaskConditions(words: readonly string[]): Condition[] {
	const masks = createMasks(words);
	return SEARCH_MASK_COLUMNS.map((column, index) => ({ column, mask: masks[index] ?? 0 }))
		.filter(({ mask }) => mask !== 0)
		.map(({ column, mask }) => ({
			expression: `${column} & CAST(? AS INTEGER) = CAST(? AS INTEGER)`,
			parameters: [mask, mask],
		}));
}

function createTokenCondition(token: string): Condition {
	return {
		expression: `(instr(searchText, ?) OR notes LIKE ? ESCAPE '\\')`,
		parameters: [token, `%${token.replace(/[%_\\]/, '\\$&')}%`],
	};
}

/** Returns up to `limit` done cards that contain all of the folded `words`, most recently done first. */
export async function selectMatchingDoneCards(
	sql: SqlExecutor,
	words: readonly string[],
	limit: number,
): Promise<Card[]> {
	const tokens = words
		.flatMap(listTokens)
		.filter(token => token.length <= MAX_TOKEN_LENGTH)
		.slice(0, MAX_TOKEN_COUNT);
	const conditions = [...listMaskConditions(words), ...tokens.map(createTokenCondition)];
	const clause = `INDEXED BY doneCardsWithSearchMasks
		WHERE status = 'done' ${conditions.map(({ expression }) => `AND ${expression}`).join(' ')}
		ORDER BY doneDate DESC, doneAt DESC LIMIT ? OFFSET ?`;
	const parameters = conditions.flatMap(condition => condition.parameters);

	// SQL finds the tokens of a word such as "e-mail" anywhere in the card, so such a word is checked again here.
	const uncheckedWords = words.filter(word => !tokens.includes(word));
	let matches: Card[] = [];
	for (let offset = 0, pageSize = limit; ; offset += pageSize, pageSize *= 2) {
		const candidates = await cardsTable.select(sql, clause, [...parameters, pageSize, offset]);
		matches = matches.concat(filterCards(candidates, uncheckedWords));
		if (matches.length >= limit || candidates.length < pageSize) return matches.slice(0, limit);
	}
}

const searchableFieldsTable = new SqlTable<SearchableFields & { id: string }>({
	name: 'cards',
	primaryKey: ['id'],
	columns: { id: 'scalar', title: 'scalar', notes: 'scalar', tags: 'json', people: 'json', delegatedTo: 'scalar' },
});

/** Computes the search columns of every card again. */
export async function rebuildSearchColumns(sql: SqlExecutor): Promise<void> {
	const maskAssignments = SEARCH_MASK_COLUMNS.map((column, index) => `${column} = value ->> '$.masks[${index}]'`);
	const statement = `UPDATE cards SET searchText = value ->> 'searchText', ${maskAssignments.join()}
		FROM json_each(?) WHERE cards.id = value ->> 'cardId'`;
	const selectBatch = (lastId: string) =>
		searchableFieldsTable.select(sql, 'WHERE id > ? ORDER BY id LIMIT ?', [lastId, REBUILD_BATCH_SIZE]);

	let lastId: string | undefined = '';
	while (lastId !== undefined) {
		const cards = await selectBatch(lastId);
		await sql.run(statement, [
			JSON.stringify(cards.map(card => ({ cardId: card.id, ...buildSearchIndexEntry(card) }))),
		]);
		lastId = cards.at(-1)?.id;
	}
}
