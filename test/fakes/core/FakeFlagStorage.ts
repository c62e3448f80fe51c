import type { FlagStorage } from '@/types/adapters/core';

export class FakeFlagStorage implements FlagStorage {
	readonly flags = new Map<string, string>();

	async readAll(): Promise<Record<string, string>> {
		return Object.fromEntries(this.flags);
	}

	async write(name: string, value: string | null): Promise<void> {
		if (value === null) this.flags.delete(name);
		else this.flags.set(name, value);
	}
}
