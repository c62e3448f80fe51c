import type { Card } from '@/types/card';

/** Orders strings by code unit, which is chronological for dates, times and instants. Null sorts last. */
export function compareNullLast(first: string | null, second: string | null): number {
	if (first === second) return 0;
	if (first === null) return 1;
	if (second === null) return -1;
	return first < second ? -1 : 1;
}

/** Orders the cards of one date: by planned time, untimed last, then the highest priority first. */
export function compareByTimeAndPriority(first: Card, second: Card): number {
	return compareNullLast(first.plannedTime, second.plannedTime) || second.priority - first.priority;
}
