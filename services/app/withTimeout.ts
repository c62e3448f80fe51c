/** How long the launch waits for a native read that it can do without. */
export const LAUNCH_READ_TIMEOUT_MS = 2000;

class TimeoutError extends Error {
	constructor(operationName: string, timeoutMs: number) {
		super(`${operationName} did not finish within ${timeoutMs} ms.`);
		this.name = 'TimeoutError';
	}
}

/** Settles as `promise` does, or rejects with a `TimeoutError` after `timeoutMs`. The operation is not cancelled. */
export function withTimeout<Result>(
	promise: Promise<Result>,
	timeoutMs: number,
	operationName: string,
): Promise<Result> {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(() => reject(new TimeoutError(operationName, timeoutMs)), timeoutMs);
		promise.then(resolve, reject).finally(() => clearTimeout(timer));
	});
}
