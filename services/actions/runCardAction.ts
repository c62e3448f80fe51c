import { selectCardRowsById, selectSeriesCardRows } from '@/db/cards';
import { findCard } from '@/lib/cards/findCard';
import { groupRulesBySeries } from '@/lib/series/currentOccurrence';
import { getSeriesId } from '@/lib/series/occurrenceId';
import { addRows } from '@/lib/tables/addRows';
import type { Draft } from '@/lib/tables/Draft';
import type { AppContext } from '@/services/app/AppContext';
import type { Card } from '@/types/card';
import type { RowSet } from '@/types/tables';
import type { ToastContent } from '@/types/toast';

import { type ActionResult, runAction } from './runAction';

export interface CardActionOptions {
	/** Describes the action in a toast that offers undo. */
	describeForUndo?: (card: Card) => ToastContent | null;
	/** Set it for an action on a series as a whole, which also needs the series' finished cards. */
	loadsSeries?: boolean;
}

function findStoreCard({ store }: AppContext, cardId: string): Card | undefined {
	const { tables, date } = store.getState();
	return findCard(tables, date, cardId);
}

function addRowsToStore({ store }: AppContext, rows: Partial<RowSet>): void {
	store.setState(state => ({ tables: addRows(state.tables, rows) }));
}

async function loadCardRows(context: AppContext, cardId: string): Promise<void> {
	if (findStoreCard(context, cardId)) return;
	const rows = await selectCardRowsById(context.database, [cardId]);
	if (rows.cards.length > 0) addRowsToStore(context, rows);
}

async function loadSeriesRows(context: AppContext, cardId: string): Promise<void> {
	const { tables, date } = context.store.getState();
	const card = findStoreCard(context, cardId);
	if (!card?.ruleId) return;
	const ruleIds = (groupRulesBySeries(tables).get(getSeriesId(card.ruleId)) ?? []).map(rule => rule.id);
	const startDate = card.occurrenceDate !== null && card.occurrenceDate < date ? card.occurrenceDate : date;
	addRowsToStore(context, await selectSeriesCardRows(context.database, ruleIds, startDate));
}

/** Puts a finished card into the store, so that a screen can show it. It does nothing for an unknown id. */
export function loadCard(context: AppContext, cardId: string): Promise<void> {
	return context.databaseQueue.enqueue(() => loadCardRows(context, cardId));
}

/**
 * Runs an action on one card, which may be finished or virtual. If the card no longer exists, `compute` does not
 * run and the value is undefined.
 */
export function runCardAction<Value = void>(
	context: AppContext,
	cardId: string,
	compute: (draft: Draft, card: Card) => Value,
	{ describeForUndo, loadsSeries = false }: CardActionOptions = {},
): Promise<ActionResult<Value | undefined>> {
	let card: Card | undefined;
	return runAction(context, draft => card && compute(draft, card), {
		async loadRows() {
			await loadCardRows(context, cardId);
			if (loadsSeries) await loadSeriesRows(context, cardId);
			card = findStoreCard(context, cardId);
		},
		describeForUndo: () => (card && describeForUndo?.(card)) ?? null,
	});
}
