import { AppState } from 'react-native';

import type { Lifecycle } from '@/types/adapters/core';

export const appLifecycle: Lifecycle = {
	isForeground: () => AppState.currentState === 'active',
	subscribe(listener) {
		const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
		return () => subscription.remove();
	},
};
