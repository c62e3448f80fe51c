/** Returns 64 bits in hexadecimal, from two multiplicative hashes. Stored ids depend on it, so it must not change. */
export function hashText(text: string): string {
	let first = 0x811c9dc5;
	let second = 0x9e3779b9;
	for (let index = 0; index < text.length; index++) {
		const codeUnit = text.charCodeAt(index);
		first = Math.imul(first ^ codeUnit, 0x01000193);
		second = Math.imul(second ^ codeUnit, 0x85ebca6b);
		second ^= second >>> 15;
	}
	return (first >>> 0).toString(16).padStart(8, '0') + (second >>> 0).toString(16).padStart(8, '0');
}

export type IdFactory = (identifyingValues: unknown[]) => string;

/**
 * Returns a function that derives a card id from the values that identify a row, so that a second import of the
 * same source yields the same ids. Rows with equal values are numbered, and so remain separate cards.
 */
export function createIdFactory(prefix: string): IdFactory {
	const countsByHash = new Map<string, number>();
	return identifyingValues => {
		const hash = hashText(JSON.stringify(identifyingValues));
		const count = (countsByHash.get(hash) ?? 0) + 1;
		countsByHash.set(hash, count);
		return `${prefix}-${hash}-${count}`;
	};
}
