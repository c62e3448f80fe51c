import type { HapticEffect, Haptics } from '@/types/adapters/core';

export class FakeHaptics implements Haptics {
	readonly playedEffects: HapticEffect[] = [];

	play(effect: HapticEffect): void {
		this.playedEffects.push(effect);
	}
}
