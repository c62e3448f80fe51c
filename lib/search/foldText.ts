/** Every character but ASCII and the common Han characters, which need at most `toLowerCase`. */
const SPECIAL_CHARACTER_PATTERN = /[^\0-\x7f\u4e00-\u9fff]/gu;
/** Combining accents and variation selectors. */
const IGNORED_MARK_PATTERN = /[\u0300-\u036f\ufe00-\ufe0f]/g;

/** Equivalents that Unicode normalization does not give. */
const VARIANTS_BY_REPLACEMENT = {
	"'": '‘’‚‛‹›′ʼ´',
	'"': '“”„‟«»″「」『』',
	ae: 'æ',
	d: 'đ',
	i: 'ı',
	l: 'ł',
	o: 'ø',
	oe: 'œ',
	ss: 'ß',
	σ: 'ς',
};

const replacements = new Map(
	Object.entries(VARIANTS_BY_REPLACEMENT).flatMap(([replacement, variants]) =>
		[...variants].map(variant => [variant, replacement]),
	),
);

// On Android each call of `normalize` crosses into Java.
const foldedCharacters = new Map(replacements);

function foldSpecialCharacter(character: string): string {
	let folded = foldedCharacters.get(character);
	if (folded === undefined) {
		// Composing again keeps Hangul syllables and voiced kana whole.
		const plainText = character.normalize('NFKD').toLowerCase().replace(IGNORED_MARK_PATTERN, '').normalize('NFC');
		folded = [...plainText].map(part => replacements.get(part) ?? part).join('');
		foldedCharacters.set(character, folded);
	}
	return folded;
}

/**
 * Removes the differences that search ignores: case, accents, full-width forms and the style of quotes. Each character
 * is folded on its own. Stored search columns derive from it, so a change needs a row upgrade that rebuilds them.
 */
export function foldText(text: string): string {
	return text.replace(SPECIAL_CHARACTER_PATTERN, foldSpecialCharacter).toLowerCase();
}
