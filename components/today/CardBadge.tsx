import { Chip } from '@/components/ui/Chip';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { getDueDate } from '@/lib/cards/deadline';
import { findRule } from '@/lib/cards/findCard';
import { countDaysBetween } from '@/lib/dates/localDate';
import { describeRuleBriefly } from '@/lib/recurrence/describeRule';
import type { Card } from '@/types/card';

const DUE_SOON_DAY_COUNT = 6;

/** The chip at the top of a card: its deadline or, without one, its recurrence. */
export function CardBadge({ card }: { card: Card }) {
	const t = useTranslator();
	const { today, locale, formatRelativeDate } = useFormatter();
	const rule = useTables(tables => findRule(tables, card));
	const dueDate = getDueDate(card);

	if (dueDate === null) {
		return rule ? <Chip isUpperCase icon="repeat" fill="cardTint" label={describeRuleBriefly(rule, locale)} /> : null;
	}
	const daysToDue = countDaysBetween(today, dueDate);
	if (daysToDue < 0) {
		return <Chip isUpperCase icon="flag" fill="actionDelete" label={t('deck.row.daysLate', { count: -daysToDue })} />;
	}
	return (
		<Chip
			isUpperCase
			icon="flag"
			fill={daysToDue <= DUE_SOON_DAY_COUNT ? 'actionPrimary' : 'cardTint'}
			label={t('deck.row.due', { date: formatRelativeDate(dueDate, 'long') })}
		/>
	);
}
