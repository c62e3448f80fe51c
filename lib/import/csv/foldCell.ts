/** Returns `text` in lower case, with full-width letters and digits as ASCII. ASCII text skips the normalization. */
export function foldCell(text: string): string {
	return (/[^ -~]/.test(text) ? text.normalize('NFKC').trim() : text).toLowerCase();
}
