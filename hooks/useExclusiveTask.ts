import { useRef, useState } from 'react';

/** Runs one task at a time: `runTask` ignores a call while an earlier task is pending, as after a double tap. */
export function useExclusiveTask() {
	const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');
	const isPending = useRef(false);

	async function runTask(task: () => Promise<void>): Promise<void> {
		if (isPending.current) return;
		isPending.current = true;
		setStatus('running');
		// Lets the spinner reach the screen before the task occupies the JavaScript thread.
		await new Promise(resolve => requestAnimationFrame(resolve));
		await task().then(
			() => setStatus('idle'),
			() => setStatus('failed'),
		);
		isPending.current = false;
	}

	return { isRunning: status === 'running', hasFailed: status === 'failed', runTask };
}
