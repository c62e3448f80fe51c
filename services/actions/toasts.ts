import { describeWriteError } from '@/lib/errors';
import type { AppContext } from '@/services/app/AppContext';
import type { ChangeSet } from '@/types/tables';
import type { Toast, ToastContent } from '@/types/toast';

let lastToastId = 0;

export function createToast(content: ToastContent, undoChanges: ChangeSet | null): Toast {
	lastToastId += 1;
	return { ...content, id: lastToastId, undoChanges };
}

export function showToast({ store }: AppContext, content: ToastContent): void {
	store.setState({ toast: createToast(content, null) });
}

export function showWriteError(context: AppContext, error: unknown): void {
	showToast(context, { tone: 'error', message: describeWriteError(error) });
}

/** Does nothing if another toast has replaced `toastId`. */
export function dismissToast({ store }: AppContext, toastId: number): void {
	if (store.getState().toast?.id === toastId) store.setState({ toast: null });
}
