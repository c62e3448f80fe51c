// The cell encodings that the CSV exporter and importer share.

/**
 * Text that is written with a leading apostrophe: a spreadsheet would evaluate it as a formula, its leading white
 * space would be trimmed, or it would be read as an empty cell. Apostrophes before such text match too, which makes
 * the escape reversible.
 */
export const ESCAPED_TEXT_PATTERN = /^'*([=+\-@\s＝＋－＠]|[–—][-–—－]{0,2}$|#?n\/a$)/i;

export function unescapeText(cell: string): string {
	return cell.startsWith("'") && ESCAPED_TEXT_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Joins tags or people with commas. A backslash protects a separator or prefix that is part of a name. */
export function formatNames(names: readonly string[]): string {
	return names.map(name => name.replace(/[\\,;，；、#@]/g, '\\$&')).join(', ');
}

/** Reads the output of `formatNames`, and lists as people type them: `a; b`, `甲、乙`, `#a #b`. */
export function parseNames(cell: string, prefix: '#' | '@'): string[] {
	if (cell === '') return [];
	const separatedText = cell.replace(new RegExp(`(^|[\\s,;，；、])${prefix}`, 'g'), '$1,');
	const names = separatedText.match(/(?:\\.|[^,;，；、\n])+/g) ?? [];
	return names.map(name => name.replace(/\\([\\,;，；、#@])/g, '$1'));
}
