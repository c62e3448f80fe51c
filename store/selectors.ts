import { isClosedAt } from '@/lib/dates/localTime';
import { resolveDisplayLocale } from '@/lib/resolveDisplayLocale';
import type { DisplayLocale, Settings } from '@/types/settings';

import type { AppState } from './appStore';

export function selectSettings(state: AppState): Settings {
	return state.tables.settings;
}

export function selectIsClosed(state: AppState): boolean {
	return isClosedAt(state.time, state.tables.settings);
}

/** Returns a new object on each call; in a component, wrap it in zustand's `useShallow`. */
export function selectLocale(state: AppState): DisplayLocale {
	return resolveDisplayLocale(state.tables.settings.language, state.deviceLocale);
}
