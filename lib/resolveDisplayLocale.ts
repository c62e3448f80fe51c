import { isMonthFirst } from '@/lib/format/dateText';
import type { DeviceLocale } from '@/types/adapters/core';
import type { DisplayLocale, Language, Settings } from '@/types/settings';

/** These languages and regions write the year first, and so the month before the day. */
const YEAR_FIRST_TAG_PATTERN = /^(?:zh|ja|ko)\b(?!.*-(?:HK|MO|SG))|-(?:CN|TW|JP|KR)\b/;

/** Traditional Chinese and Cantonese phones get the Chinese interface. */
function findSystemLanguage(languageTags: string[]): Language {
	const supportedTag = languageTags.find(tag => /^(en|zh|yue)\b/.test(tag));
	return supportedTag && !supportedTag.startsWith('en') ? 'zh-Hans' : 'en';
}

export function resolveDisplayLocale(setting: Settings['language'], device: DeviceLocale): DisplayLocale {
	return {
		language: setting === 'system' ? findSystemLanguage(device.languageTags) : setting,
		languageTag: device.languageTags[0] ?? 'en-US',
		uses24HourClock: device.uses24HourClock,
	};
}

/** Returns whether a typed 5/3 is 5 March. */
export function isDayFirstLocale(locale: DisplayLocale): boolean {
	return !isMonthFirst(locale) && !YEAR_FIRST_TAG_PATTERN.test(locale.languageTag);
}
