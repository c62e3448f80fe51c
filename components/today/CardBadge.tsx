import { Chip } from '@/components/ui/Chip';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLate } from '@/hooks/useIsLate';
import { useTables } from '@/hooks/useTables';
import { getDueDate, getDueTime } from '@/lib/cards/deadline';
import { findRule } from '@/lib/cards/findCard';
import { countDaysBetween } from '@/lib/dates/localDate';
import { getDayEnd, isDueBefore } from '@/lib/deal/undealtCards';
import { describeDeadline } from '@/lib/format/describeCard';
import { describeRuleBriefly } from '@/lib/recurrence/describeRule';
import type { Card } from '@/types/card';

const DUE_SOON_DAY_COUNT = 6;

/** The chip at the top of a card: its deadline or, without one, its recurrence. */
export function CardBadge({ card }: { card: Card }) {
	const formatter = useFormatter();
	const { t, today, locale } = formatter;
	const rule = useTables(tables => findRule(tables, card));
	const dayEnd = useTables(getDayEnd);
	const deadline = describeDeadline(card, formatter, useIsLate(card));
	const dueDate = getDueDate(card);

	if (deadline === null || dueDate === null) {
		return rule ? <Chip isUpperCase icon="repeat" fill="cardTint" label={describeRuleBriefly(rule, locale)} /> : null;
	}
	if (deadline.urgency === 'overdue') {
		return <Chip isUpperCase icon="flag" fill="actionDelete" label={deadline.accessibleText} />;
	}
	const daysToDue = countDaysBetween(today, dueDate);
	const dueTime = isDueBefore(card, dayEnd) ? getDueTime(card) : null;
	const date = dueTime === null ? formatter.formatRelativeDate(dueDate, 'long') : formatter.formatTime(dueTime);
	return (
		<Chip
			isUpperCase
			icon="flag"
			fill={daysToDue <= DUE_SOON_DAY_COUNT ? 'actionPrimary' : 'cardTint'}
			label={t('deck.row.due', { date })}
		/>
	);
}
