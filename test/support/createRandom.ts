export interface Random {
	/** Returns an integer from `min` through `max`. */
	getInteger(min: number, max: number): number;
	/** Returns true with the given probability. */
	getBoolean(probability: number): boolean;
	pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a deterministic generator (Mulberry32). */
export function createRandom(seed: number): Random {
	let state = seed;

	function getFraction(): number {
		state = (state + 0x6d2b79f5) | 0;
		let mixed = Math.imul(state ^ (state >>> 15), state | 1);
		mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
		return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
	}

	return {
		getInteger: (min, max) => min + Math.floor(getFraction() * (max - min + 1)),
		getBoolean: probability => getFraction() < probability,
		pickItem(items) {
			const item = items[Math.floor(getFraction() * items.length)];
			if (item === undefined) throw new Error('pickItem requires a non-empty items array.');
			return item;
		},
	};
}
