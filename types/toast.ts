import type { ChangeSet } from './tables';

/** The kind of action that a toast reports, which decides its colour and icon. */
export type ToastTone = 'complete' | 'schedule' | 'snooze' | 'delete' | 'split' | 'primary' | 'info' | 'error';

export interface ToastContent {
	message: string;
	tone: ToastTone;
	/** Runs after a successful undo, to restore state that is not in the tables. */
	onUndo?: () => Promise<void>;
}

export interface Toast extends ToastContent {
	/** Differs between consecutive toasts, even when their messages are equal. */
	id: number;
	/** The rows that reverse the reported action, or null if it has no undo. */
	undoChanges: ChangeSet | null;
}
