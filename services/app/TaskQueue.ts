/** Runs asynchronous tasks one at a time, in order. A task must not await another task of the same queue. */
export class TaskQueue {
	private lastTask: Promise<unknown> = Promise.resolve();
	private pendingCount = 0;

	get isIdle(): boolean {
		return this.pendingCount === 0;
	}

	enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
		this.pendingCount += 1;
		const result = this.lastTask.then(task).finally(() => {
			this.pendingCount -= 1;
		});
		// The caller handles the rejection; later tasks run regardless.
		this.lastTask = result.catch(() => undefined);
		return result;
	}

	async waitUntilIdle(): Promise<void> {
		while (!this.isIdle) await this.lastTask;
	}
}
