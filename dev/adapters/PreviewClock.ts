import { FakeClock } from '@/test/fakes/core/FakeClock';
import { millisecondsInMinute } from 'date-fns/constants';

/** A clock that runs in real time, `offsetMs` ahead of the browser's. */
export class PreviewClock extends FakeClock {
	private tickTimer: ReturnType<typeof setTimeout> | undefined;

	constructor(public offsetMs: number) {
		super(new Date());
		this.scheduleTick();
	}

	override getNow(): Date {
		return new Date(Date.now() + this.offsetMs);
	}

	override setNow(now: Date | string): void {
		this.offsetMs = new Date(now).getTime() - Date.now();
		this.emitTick();
	}

	private emitTick(): void {
		this.scheduleTick();
		super.setNow(this.getNow());
	}

	private scheduleTick(): void {
		clearTimeout(this.tickTimer);
		const delayMs = millisecondsInMinute - (this.getNow().getTime() % millisecondsInMinute);
		this.tickTimer = setTimeout(() => this.emitTick(), delayMs);
	}
}
