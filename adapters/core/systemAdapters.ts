// The adapters that wrap a single system service in a few calls.
import { millisecondsInMinute } from 'date-fns/constants';
import { reloadAppAsync } from 'expo';
import { setStringAsync } from 'expo-clipboard';
import { impactAsync, notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { Clipboard } from '@/types/adapters/capture';
import type { Clock, Device, HapticEffect, Haptics, Lifecycle } from '@/types/adapters/core';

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

export const appLifecycle: Lifecycle = {
	isForeground: () => AppState.currentState === 'active',
	subscribe(listener) {
		const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
		return () => subscription.remove();
	},
};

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
	reloadApp: () => reloadAppAsync(),
	hideSplashScreen: () => hide(),
};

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

export const expoClipboard: Clipboard = {
	async writeText(text) {
		await setStringAsync(text);
	},
};
