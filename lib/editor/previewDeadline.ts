import type { Deadline } from '@/lib/cards/deadline';
import { buildRule } from '@/lib/recurrence/fillPatternDefaults';
import { getFirstDeadline } from '@/lib/series/startSeries';
import { getOccurrence } from '@/lib/series/virtualOccurrences';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';

export interface DeadlinePreview extends Deadline {
	plannedDate: LocalDate | null;
	/** True when a new rule moves the deadline that the card has now. */
	isMoved: boolean;
}

/**
 * Returns the plan and the deadline of the occurrence on `firstDate` if `card` took `pattern`. `card` is the
 * template of a series, or a card that does not repeat yet.
 */
export function previewDeadline(
	card: Card,
	pattern: RecurrencePattern,
	firstDate: LocalDate,
	today: LocalDate,
): DeadlinePreview {
	const isNew = card.ruleId === null;
	const template = isNew ? { ...card, ...getFirstDeadline(card, firstDate), plannedDate: firstDate } : card;
	const rule = buildRule(card.id, { ...pattern, effectiveDate: today }, card.updatedAt);
	const { plannedDate, dueAt, isDueAllDay } = getOccurrence({ rule, template }, firstDate);
	return { plannedDate, dueAt, isDueAllDay, isMoved: isNew && dueAt !== card.dueAt };
}
