import type { Instant } from '@/types/dates';
import type { RecurrencePattern, RecurrenceRule } from '@/types/recurrence';

/** Returns the stored form of `pattern`, in which every field is present. */
export function buildRule(id: string, pattern: RecurrencePattern, updatedAt: Instant): RecurrenceRule {
	return {
		id,
		freq: pattern.freq,
		startDate: pattern.startDate,
		interval: pattern.interval ?? 1,
		byWeekday: pattern.byWeekday ?? [],
		byMonthDay: pattern.byMonthDay ?? null,
		bySetPos: pattern.bySetPos ?? null,
		byMonth: pattern.byMonth ?? null,
		lunarMonth: pattern.lunarMonth ?? null,
		lunarDay: pattern.lunarDay ?? null,
		lunarLeap: pattern.lunarLeap ?? false,
		count: pattern.count ?? null,
		until: pattern.until ?? null,
		isCompletionBased: pattern.isCompletionBased ?? false,
		effectiveDate: pattern.effectiveDate ?? null,
		pausedUntil: pattern.pausedUntil ?? null,
		leadDays: pattern.leadDays ?? 0,
		usesHolidayCalendar: pattern.usesHolidayCalendar ?? false,
		holidays: pattern.holidays ?? {},
		updatedAt,
	};
}
