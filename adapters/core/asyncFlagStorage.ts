import AsyncStorage from '@react-native-async-storage/async-storage';

import type { FlagStorage } from '@/types/adapters/core';

export const asyncFlagStorage: FlagStorage = {
	async readAll() {
		const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
		return Object.fromEntries(entries.flatMap(([name, value]) => (value === null ? [] : [[name, value]])));
	},
	write: (name, value) => (value === null ? AsyncStorage.removeItem(name) : AsyncStorage.setItem(name, value)),
};
