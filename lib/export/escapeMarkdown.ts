/** Characters that start inline markup or HTML. An underscore inside a word and a lone ampersand start none. */
const INLINE_MARKUP_PATTERN = /[\\`*[\]<>~|$]|&(?=#?\w+;)|(?<![a-z\d])_|_(?![a-z\d])/gi;
/** A marker that starts a heading, a list, a rule or a heading underline. */
const BLOCK_MARKER_PATTERN = /^(?:[#+=-]|\d+[.)](?=\s|$))/;

/** Returns `text` as one line of Markdown that renders as `text`, even at the start of a block. */
export function escapeMarkdown(text: string): string {
	return text
		.replace(/[\r\n]+/g, ' ')
		.trim()
		.replace(INLINE_MARKUP_PATTERN, '\\$&')
		.replace(BLOCK_MARKER_PATTERN, marker => `${marker.slice(0, -1)}\\${marker.slice(-1)}`);
}
