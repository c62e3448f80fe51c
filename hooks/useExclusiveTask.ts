import { useState } from 'react';

import { useSingleFlight } from './useSingleFlight';

/** `useSingleFlight` for a long task, whose progress and failure the screen shows. */
export function useExclusiveTask() {
	const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');

	const runTask = useSingleFlight(async (task: () => Promise<void>) => {
		setStatus('running');
		// Lets the spinner reach the screen before the task occupies the JavaScript thread.
		await new Promise(resolve => requestAnimationFrame(resolve));
		await task().then(
			() => setStatus('idle'),
			() => setStatus('failed'),
		);
	});

	return { isRunning: status === 'running', hasFailed: status === 'failed', runTask };
}
