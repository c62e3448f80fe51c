import { isSnoozed } from '@/lib/cards/cardState';
import { getDueDate, getDueTime } from '@/lib/cards/deadline';
import { countDaysBetween } from '@/lib/dates/localDate';
import { describeRuleBriefly } from '@/lib/recurrence/describeRule';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { RecurrenceRule } from '@/types/recurrence';

import type { Formatter } from './createFormatter';

/** After more parts than this, the estimate would be cut off on a phone. */
const MAX_PART_COUNT_WITH_ESTIMATE = 2;

export interface DetailPart {
	text: string;
	icon?: 'repeat' | 'location-dot';
}

/** What a card's detail line needs from the other tables. */
export interface CardRelations {
	stepCount: number;
	doneStepCount: number;
	rule: RecurrenceRule | undefined;
	locationLabel: string | undefined;
}

export interface DeadlineDescription {
	text: string;
	accessibleText: string;
	urgency: 'overdue' | 'soon' | 'later';
}

function describeSchedule(card: Card, formatter: Formatter, impliedDate: LocalDate): string {
	const { t } = formatter;
	if (card.doneDate !== null) return t('deck.row.doneOn', { date: formatter.formatShortDate(card.doneDate) });
	if (card.snoozeUntil !== null && isSnoozed(card, formatter.today)) {
		return t('deck.row.snoozedUntil', { date: formatter.formatShortDate(card.snoozeUntil) });
	}
	const date = card.plannedDate && card.plannedDate !== impliedDate && formatter.formatRelativeDate(card.plannedDate);
	const time = card.plannedTime && formatter.formatTime(card.plannedTime);
	return [date, time].filter(Boolean).join(' ');
}

/** Returns the parts of a row's detail line, most useful first. A planned date of `impliedDate` is left out. */
export function listDetailParts(
	card: Card,
	{ stepCount, doneStepCount, rule, locationLabel }: CardRelations,
	formatter: Formatter,
	impliedDate: LocalDate = formatter.today,
): DetailPart[] {
	const { t } = formatter;
	const isOpen = card.status === 'open';
	const parts: DetailPart[] = [
		{ text: describeSchedule(card, formatter, impliedDate) },
		{ text: isOpen && card.delegatedTo ? t('deck.row.waitingOn', { name: card.delegatedTo }) : '' },
		{ text: isOpen && rule ? describeRuleBriefly(rule, formatter.locale) : '', icon: 'repeat' },
		{ text: locationLabel ?? '', icon: 'location-dot' },
		{ text: stepCount > 0 ? t('deck.row.steps', { done: doneStepCount, total: stepCount }) : '' },
		...card.tags.map(tag => ({ text: `#${tag}` })),
		...card.people.filter(name => !isOpen || name !== card.delegatedTo).map(name => ({ text: `@${name}` })),
	];
	const presentParts = parts.filter(part => part.text !== '');
	if (isOpen && card.estimateMin !== null && presentParts.length <= MAX_PART_COUNT_WITH_ESTIMATE) {
		presentParts.push({ text: formatter.formatDuration(card.estimateMin) });
	}
	return presentParts;
}

/**
 * Returns the short text of an open card's deadline, such as "Fri", "18:00" (today) or "2 days late". `isLate` is
 * needed for a time that has passed today, which `formatter` does not know.
 */
export function describeDeadline(card: Card, formatter: Formatter, isLate = false): DeadlineDescription | null {
	const dueDate = getDueDate(card);
	if (dueDate === null || card.status !== 'open') return null;

	const { t } = formatter;
	const daysToDue = countDaysBetween(formatter.today, dueDate);
	if (daysToDue < 0) {
		const text = t('deck.row.daysLate', { count: -daysToDue });
		return { text, accessibleText: text, urgency: 'overdue' };
	}
	const dueTime = getDueTime(card);
	if (isLate && dueTime !== null) {
		const time = formatter.formatTime(dueTime);
		return { text: time, accessibleText: t('today.lateSince', { time }), urgency: 'overdue' };
	}
	const text = daysToDue === 0 && dueTime ? formatter.formatTime(dueTime) : formatter.formatRelativeDate(dueDate);
	if (daysToDue === 1) return { text, accessibleText: t('today.dueTomorrow'), urgency: 'soon' };
	const isDueToday = daysToDue === 0 && dueTime === null;
	const accessibleText = isDueToday ? t('today.score.dueToday') : t('deck.row.due', { date: text });
	return { text, accessibleText, urgency: daysToDue === 0 ? 'soon' : 'later' };
}
