import { recordError, recordFatalError } from '@/services/app/errorLog';
import type { Adapters } from '@/types/adapters';

interface HermesRuntime {
	enablePromiseRejectionTracker?(options: {
		allRejections: boolean;
		onUnhandled: (id: number, error: unknown) => void;
	}): void;
}

/** Adds uncaught errors and unhandled rejections to the error log. Call it once, at module scope of the entry file. */
export function logUncaughtErrors(adapters: Adapters): void {
	const defaultHandler = ErrorUtils.getGlobalHandler();
	ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
		// The default handler ends the process on a fatal error, so the log is written first.
		void recordFatalError(adapters, 'uncaughtError', error).then(() => defaultHandler(error, isFatal));
	});

	// Hermes has one tracker, which React Native takes in development builds only.
	if (__DEV__) return;
	(HermesInternal as HermesRuntime | null)?.enablePromiseRejectionTracker?.({
		allRejections: true,
		onUnhandled: (_id, error) => recordError(adapters, 'unhandledRejection', error),
	});
}
