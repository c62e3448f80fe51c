import type { IdGenerator } from '@/types/adapters/core';

export class FakeIdGenerator implements IdGenerator {
	private idCount = 0;

	createId(): string {
		this.idCount += 1;
		return `id-${this.idCount}`;
	}
}
