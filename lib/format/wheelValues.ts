/** Returns `min`, `min + step`, … up to `max`. */
export function listNumbers(min: number, max: number, step = 1): number[] {
	return Array.from({ length: Math.floor((max - min) / step) + 1 }, (_, index) => min + index * step);
}

/** Returns the ascending `values` with `value` included, so that a wheel can show a value between its steps. */
export function includeNumber(values: readonly number[], value: number): readonly number[] {
	return values.includes(value) ? values : [...values, value].sort((first, second) => first - second);
}
