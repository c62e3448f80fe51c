import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FlagStorage } from '@/types/adapters/core';

/** Omits the values that cannot be read, and rejects only if none can. */
async function readEachEntry(names: readonly string[]): Promise<(readonly [string, string | null])[]> {
	const results = await Promise.allSettled(names.map(async name => [name, await AsyncStorage.getItem(name)] as const));
	const entries = results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []));
	if (entries.length === 0) throw new Error(`None of ${names.length} flags could be read.`);
	return entries;
}

export const asyncFlagStorage: FlagStorage = {
	async readAll() {
		const names = await AsyncStorage.getAllKeys();
		// On Android one value of more than 2 MB fails the whole batch.
		const entries = await AsyncStorage.multiGet(names).catch(() => readEachEntry(names));
		return Object.fromEntries(entries.flatMap(([name, value]) => (value === null ? [] : [[name, value]])));
	},
	write: (name, value) => (value === null ? AsyncStorage.removeItem(name) : AsyncStorage.setItem(name, value)),
};
