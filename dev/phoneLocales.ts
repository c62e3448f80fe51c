import type { DeviceLocale } from '@/types/adapters/core';

export const PHONE_LOCALES = {
	en: { languageTags: ['en-GB'], uses24HourClock: true },
	'en-US': { languageTags: ['en-US'], uses24HourClock: false },
	'zh-Hans': { languageTags: ['zh-Hans-CN'], uses24HourClock: true },
} satisfies Record<string, DeviceLocale>;
