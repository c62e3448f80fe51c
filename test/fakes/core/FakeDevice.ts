import type { Device, DeviceLocale } from '@/types/adapters/core';

export class FakeDevice implements Device {
	locale: DeviceLocale = { languageTags: ['en-GB'], uses24HourClock: true, firstWeekday: 1 };
	timeZone = 'America/New_York';
	reloadCount = 0;
	isSplashScreenVisible = true;

	getLocale(): DeviceLocale {
		return this.locale;
	}

	getTimeZone(): string {
		return this.timeZone;
	}

	async reloadApp(): Promise<void> {
		this.reloadCount += 1;
	}

	hideSplashScreen(): void {
		this.isSplashScreenVisible = false;
	}
}
