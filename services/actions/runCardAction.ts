import { selectCardRowsById, selectDeletedSeriesRows } from '@/db/cards';
import { resolveCard } from '@/lib/cards/findCard';
import { addRows } from '@/lib/tables/addRows';
import type { Draft } from '@/lib/tables/Draft';
import { i18n } from '@/locales/i18n';
import type { AppContext } from '@/services/app/AppContext';
import type { Card } from '@/types/card';
import type { RowSet } from '@/types/tables';
import type { ToastContent } from '@/types/toast';

import { type ActionResult, isSuccess, runAction } from './runAction';
import { showToast } from './toasts';

/** The id of one card, or the ids of many. */
export type CardIds = string | readonly string[];

export interface CardActionOptions<Value> {
	/**
	 * Describes the action in a toast that offers undo. `card` is the first card that changed, as it was before,
	 * and `value` is what `compute` returned for it.
	 */
	describeForUndo?: (card: Card, changedCardCount: number, value: Value) => ToastContent | null;
	/** Set it for an action on a burned template, which also needs the occurrences that were burned with it. */
	loadsDeletedSeries?: boolean;
}

interface CardOutcome<Value> {
	card: Card;
	value: Value;
	isChanged: boolean;
}

function addRowsToStore({ store }: AppContext, rows: Partial<RowSet>): void {
	store.setState(state => ({ tables: addRows(state.tables, rows) }));
}

/** Adds the rows of the `cardIds` that the store lacks. Call it inside the queue. */
export async function loadCardRows(context: AppContext, cardIds: readonly string[]): Promise<void> {
	const { cards } = context.store.getState().tables;
	const missingIds = cardIds.filter(cardId => !cards.has(cardId));
	if (missingIds.length === 0) return;
	const rows = await selectCardRowsById(context.database, missingIds);
	if (rows.cards.length > 0) addRowsToStore(context, rows);
}

/** Puts a finished card into the store, so that a screen can show it. It does nothing for an unknown id. */
export function loadCard(context: AppContext, cardId: string): Promise<void> {
	return context.databaseQueue.enqueue(() => loadCardRows(context, [cardId]));
}

/**
 * Runs `compute` on each card, in one transaction with one undo. A card may be finished, virtual or a lapsed
 * occurrence; one that no longer exists is skipped. The value is what `compute` returned for the first card.
 */
export async function runCardAction<Value = void>(
	context: AppContext,
	cardIds: CardIds,
	compute: (draft: Draft, card: Card) => Value,
	{ describeForUndo, loadsDeletedSeries = false }: CardActionOptions<Value> = {},
): Promise<ActionResult<Value>> {
	const ids = [...new Set([cardIds].flat())];

	function computeOutcomes(draft: Draft): CardOutcome<Value>[] {
		return ids.flatMap(cardId => {
			const { tables } = draft;
			const card = resolveCard(tables, draft.now.planningDate, cardId);
			return card ? [{ card, value: compute(draft, card), isChanged: draft.tables !== tables }] : [];
		});
	}

	const result = await runAction(context, computeOutcomes, {
		async loadRows() {
			await loadCardRows(context, ids);
			if (loadsDeletedSeries) addRowsToStore(context, await selectDeletedSeriesRows(context.database, ids));
		},
		describeForUndo(outcomes) {
			const changedOutcomes = outcomes.filter(outcome => outcome.isChanged);
			const [first] = changedOutcomes;
			return (first && describeForUndo?.(first.card, changedOutcomes.length, first.value)) ?? null;
		},
	});
	if (!isSuccess(result)) return result;
	const [firstOutcome] = result.value;
	if (firstOutcome) return { status: result.status, value: firstOutcome.value };

	// The message must not replace a toast that offers undo.
	if (!context.store.getState().toast?.undoChanges) {
		showToast(context, { tone: 'info', message: i18n.t('errors.cardNotFound') });
	}
	return { status: 'notFound' };
}
