import { reloadAppAsync } from 'expo';
import { clearInitialURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';

import type { Device } from '@/types/adapters/core';

/** expo-localization counts from Sunday = 1. */
function toIsoWeekday(weekday: number | null): number {
	return weekday === null ? 1 : weekday - 1 || 7;
}

export const expoDevice: Device = {
	getLocale: () => ({
		languageTags: getLocales().map(locale => locale.languageTag),
		uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
		firstWeekday: toIsoWeekday(getCalendars()[0].firstWeekday),
	}),
	getTimeZone: () => getCalendars()[0].timeZone,
	reloadApp() {
		// iOS keeps the last opened URL across a reload, and the router would run it again as the launch URL.
		clearInitialURL();
		return reloadAppAsync();
	},
	hideSplashScreen: () => hide(),
};
