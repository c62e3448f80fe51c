import { isClosedAt } from '@/lib/dates/localTime';
import { createFormatter, type Formatter } from '@/lib/format/createFormatter';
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

/** For services. A component takes the shared one from `useFormatter`. */
export function selectFormatter(state: AppState): Formatter {
	return createFormatter(selectLocale(state), state.planningDate);
}
