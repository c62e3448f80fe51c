import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';
import type { TFunction } from 'i18next';

export const OFFSET_UNITS = ['minute', 'hour', 'day', 'week'] as const;
export type OffsetUnit = (typeof OFFSET_UNITS)[number];

export const MINUTES_BY_UNIT: Record<OffsetUnit, number> = {
	minute: 1,
	hour: minutesInHour,
	day: minutesInDay,
	week: daysInWeek * minutesInDay,
};

/** Returns "1 day" or "90 min": `offsetMin` in the largest unit that divides it. */
export function describeOffsetLength(offsetMin: number, t: TFunction): string {
	const unit = OFFSET_UNITS.findLast(name => offsetMin % MINUTES_BY_UNIT[name] === 0) ?? 'minute';
	return t(`reminders.offset.length.${unit}`, { count: offsetMin / MINUTES_BY_UNIT[unit] });
}

/** Returns "At the time" or "1 day before". */
export function describeReminderOffset(offsetMin: number, t: TFunction): string {
	if (offsetMin === 0) return t('reminders.offset.atTime');
	return t('reminders.offset.before', { length: describeOffsetLength(offsetMin, t) });
}
