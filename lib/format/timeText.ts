import type { LocalTime } from '@/types/dates';
import type { DisplayLocale } from '@/types/settings';

const NO_BREAK_SPACE = '\u00a0';

function getChineseDayPeriod(hour: number): string {
	if (hour < 6) return '凌晨';
	if (hour < 12) return '上午';
	if (hour < 13) return '中午';
	return hour < 18 ? '下午' : '晚上';
}

/** `hour` is 0 to 24. `suffix` follows the hour number. */
function buildTwelveHourText(hour: number, suffix: string, locale: DisplayLocale): string {
	const clockText = `${hour % 12 || 12}${suffix}`;
	if (locale.language === 'zh-Hans') return `${getChineseDayPeriod(hour)}${clockText}`;
	return `${clockText}${NO_BREAK_SPACE}${hour % 24 < 12 ? 'AM' : 'PM'}`;
}

export function buildTimeText(time: LocalTime, locale: DisplayLocale): string {
	return locale.uses24HourClock ? time : buildTwelveHourText(Number(time.slice(0, 2)), time.slice(2), locale);
}

export function buildHourText(hour: number, locale: DisplayLocale): string {
	if (locale.uses24HourClock) return String(hour).padStart(2, '0');
	return buildTwelveHourText(hour, locale.language === 'zh-Hans' ? '点' : '', locale);
}
