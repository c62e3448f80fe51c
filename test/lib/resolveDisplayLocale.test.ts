import { isDayFirstLocale, resolveDisplayLocale } from '@/lib/resolveDisplayLocale';

const createDevice = (...languageTags) => ({ languageTags, uses24HourClock: true, firstWeekday: 1 });

test.each(['zh-Hant-TW', 'zh-Hant-HK', 'zh-TW', 'yue-Hant-HK'])('a %s phone starts in Chinese', languageTag => {
	expect(resolveDisplayLocale('system', createDevice(languageTag, 'en-US')).language).toBe('zh-Hans');
});

test.each([
	['zh-Hans-CN', false],
	['en-CN', false],
	['en-US', false],
	['en-GB', true],
])('with the app in English on a %s phone, isDayFirstLocale is %s', (languageTag, isDayFirst) => {
	expect(isDayFirstLocale(resolveDisplayLocale('en', createDevice(languageTag)))).toBe(isDayFirst);
});
