import type { DeviceLocale } from '@/types/adapters/core';
import type { DisplayLocale, Language, Settings } from '@/types/settings';

function findSystemLanguage(languageTags: string[]): Language {
	const supportedTag = languageTags.find(tag => /^(en|zh)\b/.test(tag));
	return supportedTag?.startsWith('zh') ? 'zh-Hans' : 'en';
}

export function resolveDisplayLocale(setting: Settings['language'], device: DeviceLocale): DisplayLocale {
	return {
		language: setting === 'system' ? findSystemLanguage(device.languageTags) : setting,
		languageTag: device.languageTags[0] ?? 'en-US',
		uses24HourClock: device.uses24HourClock,
	};
}
