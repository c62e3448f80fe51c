import { getDueDate } from '@/lib/cards/deadline';
import { addDays, countDaysBetween } from '@/lib/dates/localDate';
import { listStoredOpenCards } from '@/lib/deck/listOpenCards';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

import { rankCards } from './rankCards';
import { listMissedPlans } from './undealtCards';

export interface PlannedDateAssignment {
	card: Card;
	date: LocalDate;
}

/** The number of plans on each day from tomorrow, which has the offset 1. */
class PlanCounts {
	private readonly countsByOffset = new Map<number, number>();

	constructor(private readonly capacity: number) {}

	get(offset: number): number {
		return this.countsByOffset.get(offset) ?? 0;
	}

	add(offset: number, count: 1 | -1): void {
		this.countsByOffset.set(offset, this.get(offset) + count);
	}

	isFull(offset: number): boolean {
		return this.get(offset) >= this.capacity;
	}

	/** Returns the latest day through `lastOffset` that is not full or, if all are, the one with the fewest plans. */
	findLatestOffset(lastOffset: number): number {
		let minCountOffset = lastOffset;
		let minCount = Infinity;
		for (let offset = lastOffset; offset >= 1; offset--) {
			const count = this.get(offset);
			if (count < this.capacity) return offset;
			if (count <= minCount) {
				minCountOffset = offset;
				minCount = count;
			}
		}
		return minCountOffset;
	}
}

/**
 * Assigns each missed plan a date from tomorrow on, best score first. A date takes `dealSize` one-off plans, existing
 * ones included, and exceeds that only for a card that would otherwise pass its deadline.
 */
export const distributePlannedDates = memoizeSelector((tables, today): readonly PlannedDateAssignment[] => {
	const planCounts = new PlanCounts(tables.settings.dealSize);
	for (const { ruleId, plannedDate } of listStoredOpenCards(tables, today)) {
		if (ruleId === null && plannedDate !== null && plannedDate > today) {
			planCounts.add(countDaysBetween(today, plannedDate), 1);
		}
	}

	// Each card with a deadline first reserves its last possible day, so that better cards cannot take all of its days.
	const cards = rankCards(tables, today, listMissedPlans(tables, today));
	const reservedOffsets = cards.map(card => {
		const dueDate = getDueDate(card);
		if (dueDate === null) return null;
		const offset = planCounts.findLatestOffset(countDaysBetween(today, dueDate));
		planCounts.add(offset, 1);
		return offset;
	});

	let firstFreeOffset = 1;
	return cards.map((card, index) => {
		const reservedOffset = reservedOffsets[index] ?? null;
		if (reservedOffset !== null) planCounts.add(reservedOffset, -1);
		while (planCounts.isFull(firstFreeOffset)) firstFreeOffset += 1;
		const offset = Math.min(firstFreeOffset, reservedOffset ?? Infinity);
		planCounts.add(offset, 1);
		return { card, date: addDays(today, offset) };
	});
});
