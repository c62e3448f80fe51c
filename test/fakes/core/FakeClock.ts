import type { Clock } from '@/types/adapters/core';

import { Emitter } from './Emitter';

/** A clock that moves only when it is set. */
export class FakeClock implements Clock {
	private readonly ticks = new Emitter();

	constructor(private now: Date) {}

	getNow(): Date {
		return this.now;
	}

	subscribe(listener: () => void) {
		return this.ticks.subscribe(listener);
	}

	/** A string without an offset, such as `2027-01-13T09:00`, is local time. */
	setNow(now: Date | string): void {
		this.now = new Date(now);
		this.ticks.emit();
	}

	advance(durationMs: number): void {
		this.setNow(new Date(this.getNow().getTime() + durationMs));
	}
}
