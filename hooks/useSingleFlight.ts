import { useRef } from 'react';

/** Returns a handler that runs `action` and ignores further calls until it has settled, so a double tap acts once. */
export function useSingleFlight(action: () => Promise<unknown>): () => void {
	const isRunning = useRef(false);
	return () => {
		if (isRunning.current) return;
		isRunning.current = true;
		void action().finally(() => {
			isRunning.current = false;
		});
	};
}
