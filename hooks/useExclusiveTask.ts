import { useState } from 'react';

/** Runs one long task at a time, and reports its progress and failure to the screen. */
export function useExclusiveTask() {
	const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');
	const isRunning = status === 'running';

	function runTask(task: () => Promise<void>): void {
		if (isRunning) return;
		setStatus('running');
		// Lets the spinner reach the screen before the task occupies the JavaScript thread.
		requestAnimationFrame(() => {
			task().then(
				() => setStatus('idle'),
				() => setStatus('failed'),
			);
		});
	}

	return { isRunning, hasFailed: status === 'failed', runTask };
}
