import type { IconName } from '@/components/ui/Icon';
import { PRIORITY_LABEL_KEYS } from '@/components/ui/PriorityDots';
import { useFormatter } from '@/hooks/useFormatter';
import { countDaysBetween, getIsoWeekday } from '@/lib/dates/localDate';
import { getPattern } from '@/lib/quickAdd/draft';
import { describeRule } from '@/lib/recurrence/describeRule';
import { describeReminderOffset } from '@/lib/reminders/reminderOffsets';
import { type ColorName, PRIORITY_COLORS } from '@/styles/palettes';
import type { LocalDate } from '@/types/dates';
import type { QuickAddResult, QuickAddToken, QuickAddTokenKind } from '@/types/quickAdd';

interface TokenChip {
	label: string;
	fill: ColorName;
	icon?: IconName;
}

export function formatLabel(kind: QuickAddTokenKind, name = ''): string {
	return `${kind === 'tag' ? '#' : '@'}${name}`;
}

/** Returns a function that gives the text, colour and icon of a token's chip. */
export function useTokenChip(): (token: QuickAddToken, result: QuickAddResult) => TokenChip {
	const { t, formatDateTime, formatTime, formatDuration, formatWeekdayName, today, locale } = useFormatter();

	/** Between midnight and the day start, "Tomorrow" alone would not say which day is meant. */
	function formatDay(date: LocalDate): string {
		const day = formatDateTime(date, null);
		const isNamed = Math.abs(countDaysBetween(today, date)) <= 1;
		return isNamed ? t('capture.dayWithWeekday', { day, weekday: formatWeekdayName(getIsoWeekday(date)) }) : day;
	}

	return ({ kind, name }, result) => {
		const { plannedDate = today, plannedTime = '', dueDate = today, dueTime, priority = 0, estimateMin = 0 } = result;
		switch (kind) {
			case 'date':
				return { label: formatDay(plannedDate), fill: 'actionSchedule', icon: 'calendar' };
			case 'time':
				return { label: formatTime(plannedTime), fill: 'actionSchedule', icon: 'clock' };
			case 'deadline': {
				const when = dueTime
					? t('common.dateTime', { date: formatDay(dueDate), time: formatTime(dueTime) })
					: formatDay(dueDate);
				return { label: t('deck.row.due', { date: when }), fill: 'actionPrimary', icon: 'flag' };
			}
			case 'rule': {
				const pattern = getPattern(result);
				return { label: pattern ? describeRule(pattern, locale, 'short') : '', fill: 'actionSchedule', icon: 'repeat' };
			}
			case 'reminder': {
				const offsets = result.reminderOffsets?.map(minutes => describeReminderOffset(minutes, t));
				return { label: offsets?.join(' · ') ?? '', fill: 'actionFocus', icon: 'bell' };
			}
			case 'person':
				return { label: formatLabel(kind, name), fill: 'actionSplit' };
			case 'tag':
				return { label: formatLabel(kind, name), fill: 'actionSnooze' };
			case 'priority':
				return { label: t(PRIORITY_LABEL_KEYS[priority]), fill: PRIORITY_COLORS[priority], icon: 'exclamation' };
			case 'estimate':
				return { label: formatDuration(estimateMin), fill: 'actionComplete', icon: 'hourglass-half' };
		}
	};
}
