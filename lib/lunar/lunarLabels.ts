import type { LunarDate } from './lunarDate';

const MONTH_NAMES = ['正', '二', '三', '四', '五', '六', '七', '八', '九', '十', '冬', '腊'];
const DAY_TENS = ['初', '十', '廿'];
const DAY_UNITS = ['一', '二', '三', '四', '五', '六', '七', '八', '九', '十'];

/** Returns the Chinese name of a month, such as 腊月 or 闰六月. */
export function formatLunarMonth(month: number, isLeapMonth: boolean): string {
	return `${isLeapMonth ? '闰' : ''}${MONTH_NAMES[month - 1]}月`;
}

/** Returns the Chinese name of a day, such as 初一 or 廿三. */
export function formatLunarDay(day: number): string {
	if (day === 20) return '二十';
	if (day === 30) return '三十';
	return `${DAY_TENS[Math.floor((day - 1) / 10)]}${DAY_UNITS[(day - 1) % 10]}`;
}

/** Returns the label of a calendar cell: the month's name on its first day, else the day's name. */
export function formatLunarCellLabel({ month, day, isLeapMonth }: LunarDate): string {
	return day === 1 ? formatLunarMonth(month, isLeapMonth) : formatLunarDay(day);
}
