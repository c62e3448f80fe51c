import type { Lifecycle } from '@/types/adapters/core';

import { Emitter } from './Emitter';

export class FakeLifecycle implements Lifecycle {
	private readonly changes = new Emitter<boolean>();
	private isInForeground = true;

	isForeground(): boolean {
		return this.isInForeground;
	}

	subscribe(listener: (isForeground: boolean) => void) {
		return this.changes.subscribe(listener);
	}

	setForeground(isForeground: boolean): void {
		this.isInForeground = isForeground;
		this.changes.emit(isForeground);
	}
}
