import { selectReferencingRows } from '@/db/cards';
import { writeChanges } from '@/db/writeChanges';
import { ValidationError } from '@/lib/errors';
import { haveCommonRow, isChangeSetEmpty } from '@/lib/tables/changeSet';
import { Draft } from '@/lib/tables/Draft';
import type { AppContext } from '@/services/app/AppContext';
import { recordError } from '@/services/app/errorLog';
import type { SqlExecutor } from '@/types/adapters/database';
import type { Toast, ToastContent } from '@/types/toast';

import { syncClock } from './syncClock';
import { createToast, showWriteError } from './toasts';

interface ActionSuccess<Value> {
	status: 'saved' | 'unchanged';
	value: Value;
}

export type ActionResult<Value = void> = ActionSuccess<Value> | { status: 'notFound' | 'failed' };

/** Returns whether the data is now as the action asked, whether or not that took a write. */
export function isSuccess<Value>(result: ActionResult<Value>): result is ActionSuccess<Value> {
	return result.status === 'saved' || result.status === 'unchanged';
}

export interface ActionOptions<Value> {
	/** Loads rows that the store may lack. It runs inside the queue, before `compute`. */
	loadRows?: () => Promise<void>;
	/** Describes the action in a toast that offers undo. An action that changes nothing shows none. */
	describeForUndo?: (value: Value) => ToastContent | null;
}

/** Returns `toast` unless `draft` changes a row that its undo would overwrite. */
function keepValidToast(toast: Toast | null, draft: Draft): Toast | null {
	return toast?.undoChanges && haveCommonRow(toast.undoChanges, draft.changes) ? null : toast;
}

/** Deleting a card also unlinks past hands and focus sessions that are not in the store. The undo must relink them. */
async function addReferencesToInverse(sql: SqlExecutor, { changes, inverse }: Draft): Promise<void> {
	const cardIds = [...changes.cards.keys()].filter(cardId => changes.cards.get(cardId) === null);
	if (cardIds.length === 0) return;
	const { hands, focusSessions } = await selectReferencingRows(sql, cardIds);
	for (const hand of hands) inverse.hands.set(hand.date, hand);
	for (const session of focusSessions) inverse.focusSessions.set(session.id, session);
}

async function commitDraft({ database, store }: AppContext, draft: Draft, content: ToastContent | null) {
	const { tables, toast } = store.getState();
	store.setState({
		tables: draft.tables,
		toast: content ? createToast(content, draft.inverse) : keepValidToast(toast, draft),
	});
	try {
		if (content) await addReferencesToInverse(database, draft);
		await database.runTransaction(() => writeChanges(database, draft.changes, draft.inverse));
	} catch (error) {
		store.setState({ tables });
		throw error;
	}
}

/**
 * The single write path. `compute` records its writes in the draft; they reach the store at once and the database
 * in one transaction. If anything throws, nothing changes and a toast says why. The promise never rejects.
 */
export function runAction<Value = void>(
	context: AppContext,
	compute: (draft: Draft) => Value,
	{ loadRows, describeForUndo }: ActionOptions<Value> = {},
): Promise<ActionResult<Value>> {
	return context.databaseQueue.enqueue(async () => {
		try {
			const now = await syncClock(context);
			await loadRows?.();
			const draft = new Draft(context.store.getState().tables, now, () => context.adapters.idGenerator.createId());
			const value = compute(draft);
			if (isChangeSetEmpty(draft.changes)) return { status: 'unchanged', value };
			await commitDraft(context, draft, describeForUndo?.(value) ?? null);
			return { status: 'saved', value };
		} catch (error) {
			if (!(error instanceof ValidationError)) recordError(context.adapters, 'runAction', error);
			showWriteError(context, error);
			return { status: 'failed' };
		}
	});
}
