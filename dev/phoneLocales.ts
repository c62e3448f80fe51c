import type { DeviceLocale } from '@/types/adapters/core';

export const PHONE_LOCALES = {
	en: { languageTags: ['en-GB'], uses24HourClock: true, firstWeekday: 1 },
	'en-US': { languageTags: ['en-US'], uses24HourClock: false, firstWeekday: 7 },
	'zh-Hans': { languageTags: ['zh-Hans-CN'], uses24HourClock: true, firstWeekday: 1 },
} satisfies Record<string, DeviceLocale>;
