import { getOriginalRuleId, PART_SEPARATOR, upgradeSeries } from '@/lib/backup/upgradeSeries';
import type { SqlExecutor } from '@/types/adapters/database';

import { selectCardRows } from './cards';
import { selectHands } from './hands';
import { upsertRows } from './rowSet';
import { JSON_LIST } from './SqlTable';
import { cardsTable, exceptionsTable, focusSessionsTable, rulesTable } from './tables';

/** Applies `upgradeSeries` to a database of version 2. Of the finished cards it reads only those of split series. */
export async function upgradeSeriesRows(sql: SqlExecutor): Promise<void> {
	const rules = await rulesTable.select(sql);
	const partIds = rules.map(rule => rule.id).filter(ruleId => ruleId.includes(PART_SEPARATOR));
	const splitRuleIds = JSON.stringify([...partIds, ...partIds.map(getOriginalRuleId)]);
	const cardCondition = `ruleId IS NOT NULL AND (status = 'open' OR ruleId IN ${JSON_LIST})`;
	const previousRows = {
		...(await selectCardRows(sql, cardCondition, [splitRuleIds])),
		rules,
		exceptions: await exceptionsTable.select(sql),
		hands: await selectHands(sql),
		focusSessions: await focusSessionsTable.select(
			sql,
			`WHERE cardId IN (SELECT id FROM cards WHERE ${cardCondition})`,
			[splitRuleIds],
		),
	};

	// The foreign keys remove or unlink the rows that refer to these cards, and `upsertRows` writes them again.
	await cardsTable.deleteWhereIn(
		sql,
		'id',
		previousRows.cards.map(card => card.id),
	);
	await sql.execute('DELETE FROM exceptions');
	await upsertRows(sql, upgradeSeries(previousRows));
}
