/** Returns `min`, `min + step`, … up to `max`. */
export function listNumbers(min: number, max: number, step = 1): number[] {
	return Array.from({ length: Math.floor((max - min) / step) + 1 }, (_, index) => min + index * step);
}

/** Returns the ascending `values` with `value` included, so that a wheel can show a value between its steps. */
export function includeNumber(values: readonly number[], value: number): readonly number[] {
	return values.includes(value) ? values : [...values, value].sort((first, second) => first - second);
}

/** Returns durations in minutes, in steps that grow with the duration so that the wheel stays short. */
export function listDurations(min: number, max: number): number[] {
	const durations = [1, 2, 3, ...listNumbers(5, 60, 5), ...listNumbers(75, 240, 15), ...listNumbers(270, max, 30)];
	return durations.filter(duration => duration >= min && duration <= max);
}
