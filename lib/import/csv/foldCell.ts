/** Returns `text` in lower case, with full-width characters and minus signs as ASCII. ASCII text skips that work. */
export function foldCell(text: string): string {
	return (/[^ -~]/.test(text) ? text.normalize('NFKC').replaceAll('−', '-').trim() : text).toLowerCase();
}
