import { addDays, getIsoWeekday, getWeekStart } from '@/lib/dates/localDate';
import type { LocalDate } from '@/types/dates';

const SATURDAY = 6;

export interface DateShortcut {
	name: 'today' | 'tomorrow' | 'weekend' | 'nextWeek';
	date: LocalDate;
}

/** Returns the date picker's shortcuts on or after `minimumDate`. The weekend is the first Saturday after `today`. */
export function listDateShortcuts(today: LocalDate, minimumDate: LocalDate = today): DateShortcut[] {
	const daysUntilSaturday = (SATURDAY - getIsoWeekday(today) + 7) % 7 || 7;
	const shortcuts: DateShortcut[] = [
		{ name: 'today', date: today },
		{ name: 'tomorrow', date: addDays(today, 1) },
		{ name: 'weekend', date: addDays(today, daysUntilSaturday) },
		{ name: 'nextWeek', date: addDays(getWeekStart(today), 7) },
	];
	return shortcuts.filter(shortcut => shortcut.date >= minimumDate);
}
