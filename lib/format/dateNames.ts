import type { Language } from '@/types/settings';

export type NameWidth = 'narrow' | 'short' | 'long';

const WEEKDAY_NAMES: Record<Language, Record<NameWidth, string[]>> = {
	en: {
		narrow: ['M', 'T', 'W', 'T', 'F', 'S', 'S'],
		short: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
		long: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
	},
	'zh-Hans': {
		narrow: ['一', '二', '三', '四', '五', '六', '日'],
		short: ['周一', '周二', '周三', '周四', '周五', '周六', '周日'],
		long: ['星期一', '星期二', '星期三', '星期四', '星期五', '星期六', '星期日'],
	},
};

const ENGLISH_MONTH_NAMES = [
	'January',
	'February',
	'March',
	'April',
	'May',
	'June',
	'July',
	'August',
	'September',
	'October',
	'November',
	'December',
];

/** `isoWeekday` is 1 for Monday. */
export function getWeekdayName(isoWeekday: number, width: NameWidth, language: Language): string {
	return WEEKDAY_NAMES[language][width][isoWeekday - 1] ?? '';
}

/** `month` is 1 for January. */
export function getMonthName(month: number, width: 'short' | 'long', language: Language): string {
	if (language === 'zh-Hans') return `${month}月`;
	const name = ENGLISH_MONTH_NAMES[month - 1] ?? '';
	return width === 'short' ? name.slice(0, 3) : name;
}
