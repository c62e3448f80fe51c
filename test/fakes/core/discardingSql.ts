import type { SqlExecutor } from '@/types/adapters/database';

/** Runs no statement, so that a write costs only its JavaScript share. */
export const DISCARDING_SQL: SqlExecutor = {
	execute: async () => undefined,
	run: async () => undefined,
	query: async () => [],
};
