/** Each match is one wide character or one word, with the spaces before it. */
const WORD_PATTERN = /\s*(?:[\u2e80-\uffff]|[^\s\u2e80-\uffff]+)/g;
/** An article or an opening bracket, which means nothing without the text after it. */
const INCOMPLETE_ENDING_PATTERN = / (the|an?)$|[（《【「]$/;
/** Text with a Chinese character is set in the system font, whose Latin letters are not condensed. */
const SYSTEM_FONT_SCALE = 1.25;

/** Returns the approximate advance width, in ems, of a Latin character of the condensed font. */
function getLatinWidth(character: string): number {
	if (" fijlrtI.,:'’".includes(character)) return 0.28;
	if ('mwMW'.includes(character)) return 0.74;
	return character >= 'A' && character <= 'Z' ? 0.56 : 0.49;
}

/** Returns the leading whole words of `text` that fit `maxWidth` at `fontSize`, which may be none. */
export function truncateToWords(text: string, maxWidth: number, fontSize: number): string {
	let result = '';
	let latinWidth = 0;
	let wideCount = 0;
	for (const word of text.match(WORD_PATTERN) ?? []) {
		for (const character of word) {
			if (character >= '\u2e80') wideCount += 1;
			else latinWidth += getLatinWidth(character);
		}
		const width = fontSize * (wideCount > 0 ? wideCount + SYSTEM_FONT_SCALE * latinWidth : latinWidth);
		if (width > maxWidth) return result.replace(INCOMPLETE_ENDING_PATTERN, '');
		result += word;
	}
	return result;
}
