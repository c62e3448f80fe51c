import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Holiday } from '@/lib/calendar/holidays';
import { getLunarCellLabel } from '@/lib/calendar/lunarCellLabel';
import type { ColorName } from '@/styles/palettes';
import type { LocalDate } from '@/types/dates';

const FONT_SIZE = 9;
export const DAY_SUBTITLE_HEIGHT = 12;

const HOLIDAY_MARKS = {
	restDay: { color: 'actionComplete', character: '休', icon: 'umbrella-beach' },
	workday: { color: 'actionDelete', character: '班', icon: 'briefcase' },
} as const;

/** Returns whether dates have a lunar label, which they do in Chinese. */
export function useHasLunarLabels(): boolean {
	return useFormatter().locale.language === 'zh-Hans';
}

/** One character wide: 休 or 班 in Chinese, and otherwise an icon. */
export function HolidayMark({ holiday, color }: { holiday: Holiday; color?: ColorName }) {
	const mark = HOLIDAY_MARKS[holiday.kind];
	if (!useHasLunarLabels()) return <Icon name={mark.icon} size={FONT_SIZE} color={color ?? mark.color} />;
	return (
		<Text variant="chip" size={FONT_SIZE} color={color ?? mark.color} maxFontSizeMultiplier={1}>
			{mark.character}
		</Text>
	);
}

export function LunarDayLabel({ date, color = 'textMuted' }: { date: LocalDate; color?: ColorName }) {
	return (
		<Text variant="caption" size={FONT_SIZE} color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
			{getLunarCellLabel(date)}
		</Text>
	);
}

/** Returns the accessible name of a day, such as "Friday 1 January, 2 cards, 元旦, rest day". */
export function useDayLabel(date: LocalDate, cardCount: number, holiday: Holiday | undefined): string {
	const { t, formatLongDate } = useFormatter();
	const label = t('calendar.day', { date: formatLongDate(date), count: cardCount });
	return holiday ? `${label}, ${t(`calendar.holidays.descriptions.${holiday.kind}`, { name: holiday.name })}` : label;
}
