import { getCommittedDate } from '@/lib/cards/cardState';
import { isLate, type WallClock } from '@/lib/cards/deadline';
import { compareNullLast } from '@/lib/compare';
import { addDays } from '@/lib/dates/localDate';
import { createLocalDateTime } from '@/lib/dates/localTime';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';
import type { LocalDate, LocalDateTime } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { listCardsOutsideHand } from './candidates';
import { calculateScore } from './score';

/** The groups of "Also today". */
export interface UndealtCardGroups {
	/** The deadline has passed. */
	late: Card[];
	/** Due, planned or recurring today. */
	today: Card[];
	/** Missed plans and missed occurrences. */
	earlier: Card[];
}

/** Returns the real date and time at which the planning date after `today` starts. */
export function getDayEnd(tables: Tables, today: LocalDate): LocalDateTime {
	return createLocalDateTime(addDays(today, 1), tables.settings.dayStartTime);
}

export function isDueBefore(card: Card, dateTime: LocalDateTime): boolean {
	return card.dueAt !== null && card.dueAt < dateTime;
}

/** Returns every open, unsnoozed card outside the hand that is due or planned today or earlier, in no order. */
export const listUndealtTodayCards = memoizeSelector((tables, today): readonly Card[] => {
	const dayEnd = getDayEnd(tables, today);
	return listCardsOutsideHand(tables, today).filter(card => {
		const date = getCommittedDate(card);
		return (date !== null && date <= today) || isDueBefore(card, dayEnd);
	});
});

/** Returns the cards that catch-up acts on: the one-off cards of the `earlier` group. */
export const listMissedPlans = memoizeSelector((tables, today): readonly Card[] => {
	const dayEnd = getDayEnd(tables, today);
	return listUndealtTodayCards(tables, today).filter(
		card => card.ruleId === null && card.plannedDate !== today && !isDueBefore(card, dayEnd),
	);
});

/** Returns when `card` is planned or due on `today`, whichever is earlier, or null if it has no time on it. */
function getDateTimeOn(card: Card, today: LocalDate, dayEnd: LocalDateTime): LocalDateTime | null {
	const plannedAt =
		card.plannedDate === today && card.plannedTime ? createLocalDateTime(today, card.plannedTime) : null;
	const dueAt = !card.isDueAllDay && isDueBefore(card, dayEnd) ? card.dueAt : null;
	return compareNullLast(plannedAt, dueAt) <= 0 ? plannedAt : dueAt;
}

/** Late cards are ordered latest deadline first, today's by time, and earlier ones by priority. */
export function groupUndealtCards(tables: Tables, now: WallClock): UndealtCardGroups {
	const today = now.planningDate;
	const dayEnd = getDayEnd(tables, today);
	const groups: UndealtCardGroups = { late: [], today: [], earlier: [] };
	for (const card of listUndealtTodayCards(tables, today)) {
		if (isLate(card, now)) groups.late.push(card);
		else if (getCommittedDate(card) === today || isDueBefore(card, dayEnd)) groups.today.push(card);
		else groups.earlier.push(card);
	}

	const comparePriority = (first: Card, second: Card) => second.priority - first.priority;
	groups.late.sort((first, second) => compareNullLast(second.dueAt, first.dueAt) || comparePriority(first, second));
	groups.today.sort(
		(first, second) =>
			compareNullLast(getDateTimeOn(first, today, dayEnd), getDateTimeOn(second, today, dayEnd)) ||
			comparePriority(first, second),
	);
	groups.earlier.sort(
		(first, second) =>
			comparePriority(first, second) || compareNullLast(getCommittedDate(second), getCommittedDate(first)),
	);
	return groups;
}

export interface UndealtCounter {
	kind: 'late' | 'undealt';
	/** The size of the `late` group, or of all groups. */
	cardCount: number;
}

/** The counter is `late` while any of `undealtCards` is late and not yet reduced by decay. */
export function getUndealtCounter(undealtCards: readonly Card[], now: WallClock, decayOn: boolean): UndealtCounter {
	const lateCards = undealtCards.filter(card => isLate(card, now));
	return lateCards.some(card => calculateScore(card, now.planningDate, decayOn).decay === 0)
		? { kind: 'late', cardCount: lateCards.length }
		: { kind: 'undealt', cardCount: undealtCards.length };
}
