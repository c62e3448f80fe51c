import type { AppContext } from '@/services/app/AppContext';

import { type ActionResult, runAction } from './runAction';
import { dismissToast } from './toasts';

/** Reverses the action that toast `toastId` reports. It does nothing once that toast is dismissed. */
export async function undoAction(context: AppContext, toastId: number): Promise<ActionResult> {
	const onUndo = context.store.getState().toast?.onUndo;
	const result = await runAction(context, draft => {
		const { toast } = context.store.getState();
		if (toast?.id === toastId && toast.undoChanges) draft.applyChanges(toast.undoChanges);
		dismissToast(context, toastId);
	});
	if (result.status === 'saved') await onUndo?.();
	return result;
}
