/** Returns `text` in lower case, with full-width characters and minus signs as ASCII. ASCII text skips that work. */
export function foldCell(text: string): string {
	return (/[^ -~]/.test(text) ? text.normalize('NFKC').replaceAll('−', '-').trim() : text).toLowerCase();
}

/** Makes `Snooze until`, `snoozeUntil` and `snooze_until` equal. */
export function normalizeColumnName(name: string): string {
	return foldCell(name).replace(/[\s_-]/g, '');
}

/** Returns whether `text` is what people type for "no value". */
export function isPlaceholder(text: string): boolean {
	return /^(#?n\/a|[-–—－]{1,3})$/i.test(text);
}
