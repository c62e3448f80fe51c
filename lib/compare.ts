/** Orders strings by code unit, which is chronological for dates, times and instants. Null sorts last. */
export function compareNullLast(first: string | null, second: string | null): number {
	if (first === second) return 0;
	if (first === null) return 1;
	if (second === null) return -1;
	return first < second ? -1 : 1;
}
