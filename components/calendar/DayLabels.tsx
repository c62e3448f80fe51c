import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import type { Holiday } from '@/lib/calendar/holidays';
import { findLunarDate } from '@/lib/lunar/lunarDate';
import { formatLunarCellLabel } from '@/lib/lunar/lunarLabels';
import type { ColorName } from '@/styles/palettes';
import type { LocalDate } from '@/types/dates';

const FONT_SIZE = 9;

const HOLIDAY_COLORS: Record<Holiday['kind'], ColorName> = {
	restDay: 'actionComplete',
	workday: 'actionDelete',
};

export function HolidayMark({
	holiday,
	color = HOLIDAY_COLORS[holiday.kind],
}: {
	holiday: Holiday;
	color?: ColorName;
}) {
	const t = useTranslator();
	return (
		<Text variant="label" size={FONT_SIZE + 1} color={color} maxFontSizeMultiplier={1}>
			{t(`calendar.holidays.marks.${holiday.kind}`)}
		</Text>
	);
}

/** Shown only when the language is Chinese. */
export function LunarDayLabel({ date, color = 'textMuted' }: { date: LocalDate; color?: ColorName }) {
	const { locale } = useFormatter();
	const lunarDate = locale.language === 'zh-Hans' ? findLunarDate(date) : null;
	if (!lunarDate) return null;
	return (
		<Text variant="caption" size={FONT_SIZE} color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
			{formatLunarCellLabel(lunarDate)}
		</Text>
	);
}

/** Returns the accessible name of a day, such as "Friday 1 January, 2 cards, 元旦, rest day". */
export function useDayLabel(date: LocalDate, cardCount: number, holiday: Holiday | undefined): string {
	const t = useTranslator();
	const { formatLongDate } = useFormatter();
	const label = t('calendar.day', { date: formatLongDate(date), count: cardCount });
	return holiday ? `${label}, ${t(`calendar.holidays.descriptions.${holiday.kind}`, { name: holiday.name })}` : label;
}
