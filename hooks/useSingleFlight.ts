import { useRef } from 'react';

/** Returns a handler that runs `action` and ignores further calls until it has settled, so a double tap acts once. */
export function useSingleFlight<Arguments extends unknown[]>(action: (...args: Arguments) => Promise<unknown>) {
	const isRunning = useRef(false);
	return (...args: Arguments): void => {
		if (isRunning.current) return;
		isRunning.current = true;
		void action(...args).finally(() => {
			isRunning.current = false;
		});
	};
}
