import type { IconName } from '@/components/ui/Icon';
import { PRIORITY_LABEL_KEYS } from '@/components/ui/PriorityDots';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { getPattern } from '@/lib/quickAdd/readDraft';
import { describeRule } from '@/lib/recurrence/describeRule';
import { type ColorName, PRIORITY_COLORS } from '@/styles/palettes';
import type { QuickAddResult, QuickAddToken } from '@/types/quickAdd';

interface TokenChip {
	label: string;
	fill: ColorName;
	icon?: IconName;
}

/** Returns a function that gives the text, colour and icon of a token's chip. */
export function useTokenChip(): (token: QuickAddToken, result: QuickAddResult) => TokenChip {
	const t = useTranslator();
	const { formatDateTime, formatTime, formatDuration, today, locale } = useFormatter();

	return ({ kind, name }, result) => {
		const { plannedDate = today, plannedTime = '', dueDate = today, dueTime, priority = 0, estimateMin = 0 } = result;
		switch (kind) {
			case 'date':
				return { label: formatDateTime(plannedDate, null), fill: 'actionSchedule', icon: 'calendar' };
			case 'time':
				return { label: formatTime(plannedTime), fill: 'actionSchedule', icon: 'clock' };
			case 'deadline': {
				const when = formatDateTime(dueDate, dueTime ?? null);
				return { label: t('deck.row.due', { date: when }), fill: 'actionPrimary', icon: 'flag' };
			}
			case 'rule': {
				const pattern = getPattern(result);
				return { label: pattern ? describeRule(pattern, locale, 'short') : '', fill: 'actionSchedule', icon: 'repeat' };
			}
			case 'person':
				return { label: `@${name}`, fill: 'actionSplit' };
			case 'tag':
				return { label: `#${name}`, fill: 'actionSnooze' };
			case 'priority':
				return { label: t(PRIORITY_LABEL_KEYS[priority]), fill: PRIORITY_COLORS[priority], icon: 'exclamation' };
			case 'estimate':
				return { label: formatDuration(estimateMin), fill: 'actionComplete', icon: 'hourglass-half' };
		}
	};
}
