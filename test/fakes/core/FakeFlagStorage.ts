import type { FlagStorage } from '@/types/adapters/core';

export class FakeFlagStorage implements FlagStorage {
	readonly flags = new Map<string, string>();
	/** `hanging` makes every call stay pending. */
	fault: 'failing' | 'hanging' | null = null;

	async readAll(): Promise<Record<string, string>> {
		if (this.fault) return this.injectFault();
		return Object.fromEntries(this.flags);
	}

	async write(name: string, value: string | null): Promise<void> {
		if (this.fault) return this.injectFault();
		if (value === null) this.flags.delete(name);
		else this.flags.set(name, value);
	}

	private injectFault(): Promise<never> {
		if (this.fault === 'hanging') return new Promise(() => undefined);
		return Promise.reject(new Error('Injected failure: disk I/O error'));
	}
}
