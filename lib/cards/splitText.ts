const SEPARATOR = String.raw`[。，；;,.\r\n]`;
const URL_TAIL = String.raw`(?:[^\s。，；]*[^\s。，；;,.])?`;
const COMMON_DOMAINS = 'com|org|net|edu|gov|io|co|cn|uk|app|dev|info';

/** Text that may contain separators without being cut at them. */
const UNBREAKABLE_PATTERNS = [
	String.raw`(?:https?://|www\.)${URL_TAIL}`,
	String.raw`(?<![\w.+-])[\w.+-]+@[\w-]+(?:\.[\w-]+)+`,
	String.raw`(?<![\w.-])(?:[a-z0-9-]+\.)+(?:${COMMON_DOMAINS})\b(?:/${URL_TAIL})?`,
	String.raw`(?<=\d)[.,](?=\d)`,
];

const TOKEN_PATTERN = new RegExp(`${UNBREAKABLE_PATTERNS.join('|')}|(${SEPARATOR})`, 'gi');
const LIST_MARKER_PATTERN = /^[ \t]*(?:[-*•]|\d{1,3}[.)])[ \t]+/gm;

/** Cuts `text` at sentence punctuation and line breaks, but not inside a number, URL or email address. */
export function splitText(text: string): string[] {
	return text
		.replace(LIST_MARKER_PATTERN, '')
		.replace(TOKEN_PATTERN, (match, separator?: string) => (separator ? '\n' : match))
		.split('\n')
		.map(piece => piece.trim())
		.filter(piece => piece !== '');
}

/** Returns the pieces of a card's title and notes that are not steps yet, or none if there is nothing to cut. */
export function suggestSteps(title: string, notes: string, existingTexts: string[]): string[] {
	const pieces = splitText(`${title}\n${notes}`);
	return pieces.length < 2 ? [] : pieces.filter(piece => !existingTexts.includes(piece));
}
