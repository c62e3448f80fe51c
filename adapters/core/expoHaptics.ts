import { impactAsync, notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticEffect, Haptics } from '@/types/adapters/core';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
	selection: () => selectionAsync(),
	impact: () => impactAsync(),
	success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const expoHaptics: Haptics = {
	play(effect) {
		// A phone without a vibrator rejects the call, and the action must go on without the effect.
		EFFECT_PLAYERS[effect]().catch(() => undefined);
	},
};
