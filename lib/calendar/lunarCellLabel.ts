import { addDays } from '@/lib/dates/localDate';
import { findLunarDate } from '@/lib/lunar/lunarDate';
import { formatLunarCellLabel } from '@/lib/lunar/lunarLabels';
import type { LocalDate } from '@/types/dates';

/** The keys are `month/day`. */
const FESTIVAL_NAMES: Record<string, string> = {
	'1/1': '春节',
	'1/15': '元宵',
	'5/5': '端午',
	'7/7': '七夕',
	'8/15': '中秋',
	'9/9': '重阳',
	'12/8': '腊八',
};
const NEW_YEARS_EVE_NAME = '除夕';

/** Returns the festival on `date` or else its lunar day, in Chinese. Returns null outside the lunar table. */
export function getLunarCellLabel(date: LocalDate): string | null {
	const lunarDate = findLunarDate(date);
	if (!lunarDate) return null;
	const { month, day, isLeapMonth } = lunarDate;
	// The last month has 29 or 30 days.
	if (month === 12 && day >= 29 && findLunarDate(addDays(date, 1))?.month === 1) return NEW_YEARS_EVE_NAME;
	return (isLeapMonth ? undefined : FESTIVAL_NAMES[`${month}/${day}`]) ?? formatLunarCellLabel(lunarDate);
}
