import { getRandomValues, randomUUID } from 'expo-crypto';

import type { IdGenerator } from '@/types/adapters/core';

export const uuidGenerator: IdGenerator = { createId: () => randomUUID() };

/** Hermes has no global `crypto`, and ical-generator calls `crypto.randomUUID` for every event. */
export function installCryptoPolyfill(): void {
	Object.defineProperty(globalThis, 'crypto', { configurable: true, value: { getRandomValues, randomUUID } });
}
