const cleanUpTasks = new Set<() => void>();

/** Registers `task` to run once when the current test ends. */
export function addCleanUpTask(task: () => void): void {
	cleanUpTasks.add(task);
}

export function runCleanUpTasks(): void {
	const tasks = [...cleanUpTasks];
	cleanUpTasks.clear();
	for (const task of tasks) task();
}
