import type { AppContext } from '@/services/app/AppContext';

import { type ActionResult, runAction } from './runAction';
import { dismissToast } from './toasts';

/** Reverses the action that toast `toastId` reports. It does nothing once that toast is gone. */
export function undoAction(context: AppContext, toastId: number): Promise<ActionResult> {
	return runAction(context, draft => {
		const { toast } = context.store.getState();
		if (toast?.id === toastId && toast.undoChanges) draft.applyChanges(toast.undoChanges);
		dismissToast(context, toastId);
	});
}
