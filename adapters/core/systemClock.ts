import { millisecondsInMinute } from 'date-fns/constants';

import type { Clock } from '@/types/adapters/core';

export const systemClock: Clock = {
	getNow: () => new Date(),
	subscribe(listener) {
		let timer: ReturnType<typeof setTimeout>;
		function scheduleTick() {
			const delayMs = millisecondsInMinute - (Date.now() % millisecondsInMinute);
			timer = setTimeout(() => {
				scheduleTick();
				listener();
			}, delayMs);
		}
		scheduleTick();
		return () => clearTimeout(timer);
	},
};
