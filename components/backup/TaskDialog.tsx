import type { ReactNode } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { useAdapters } from '@/hooks/useAdapters';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useTranslator } from '@/hooks/useTranslator';
import { recordError } from '@/services/app/errorLog';
import type { ColorName } from '@/styles/palettes';

import { BusyIndicator } from './BusyIndicator';
import { ErrorNote } from './ErrorNote';

interface TaskDialogProps {
	title: string;
	message: string;
	confirmLabel: string;
	color: ColorName;
	/** Shown while the task runs. */
	busyLabel: string;
	/** Shown if the task rejects. */
	errorMessage: string;
	/** Replaces the buttons while other work that was started from the dialog runs. */
	pendingLabel?: string | null;
	/** Names the task in the error log. */
	taskName: string;
	/** The caller unmounts the dialog when the task succeeds. */
	task: () => Promise<void>;
	onClose: () => void;
	children?: ReactNode;
}

/** A confirmation that stays open while its task runs, and reports a failure in place. */
export function TaskDialog(props: TaskDialogProps) {
	const { title, message, confirmLabel, color, busyLabel, errorMessage, pendingLabel } = props;
	const { taskName, task, onClose, children } = props;
	const t = useTranslator();
	const { isRunning, hasFailed, runTask } = useExclusiveTask();
	const adapters = useAdapters();

	async function runAndLogTask() {
		try {
			await task();
		} catch (error) {
			recordError(adapters, taskName, error);
			throw error;
		}
	}

	const statusLabel = isRunning ? busyLabel : pendingLabel;
	const buttons = [
		<ActionButton
			key="cancel"
			label={t('common.cancel')}
			variant="outline"
			color="textMuted"
			onPress={() => onClose()}
		/>,
		<ActionButton key="confirm" label={confirmLabel} color={color} onPress={() => runTask(runAndLogTask)} />,
	];
	return (
		<Sheet
			title={title}
			message={message}
			actions={statusLabel ? <BusyIndicator label={statusLabel} /> : buttons}
			onClose={() => isRunning || onClose()}
		>
			{children}
			{hasFailed && <ErrorNote>{errorMessage}</ErrorNote>}
		</Sheet>
	);
}
