import { expoDevice } from '@/adapters/core/systemAdapters';
import type { Device, DeviceLocale } from '@/types/adapters/core';

/** The browser's locale and time zone. `localeOverride` simulates a phone that is set to another language. */
export class PreviewDevice implements Device {
	isSplashScreenVisible = true;
	readonly getTimeZone = expoDevice.getTimeZone;
	readonly reloadApp = expoDevice.reloadApp;

	constructor(public localeOverride: DeviceLocale | null) {}

	getLocale(): DeviceLocale {
		return this.localeOverride ?? expoDevice.getLocale();
	}

	hideSplashScreen(): void {
		this.isSplashScreenVisible = false;
	}
}
