const FONT_SIZES = [50, 42, 36, 30, 26, 22, 19];
const MIN_FONT_SIZE = 17;
const LINE_HEIGHT_RATIO = 1.2;

// Average advance widths, in ems, of the title font.
const NARROW_CHARACTER_WIDTH = 0.47;
const CAPITAL_CHARACTER_WIDTH = 0.56;
const WIDE_CHARACTER_WIDTH = 0.9;

/** Each match is a unit that a line break does not divide: one wide character, or a word with its spaces. */
const UNIT_PATTERN = /[\u2e80-\uffff]|[^\s\u2e80-\uffff]+\s*/g;

function measureUnit(unit: string): number {
	if (unit >= '\u2e80') return WIDE_CHARACTER_WIDTH;
	const capitalCount = unit.replace(/[^A-Z]/g, '').length;
	return capitalCount * CAPITAL_CHARACTER_WIDTH + (unit.length - capitalCount) * NARROW_CHARACTER_WIDTH;
}

/** Returns `Infinity` if a word is wider than a line, or if one character is left alone on the last line. */
function countLines(unitWidths: number[], lineWidth: number): number {
	let lineCount = 1;
	let usedWidth = 0;
	for (const unitWidth of unitWidths) {
		if (unitWidth > lineWidth) return Infinity;
		if (usedWidth + unitWidth > lineWidth) {
			lineCount += 1;
			usedWidth = 0;
		}
		usedWidth += unitWidth;
	}
	return lineCount > 1 && usedWidth <= WIDE_CHARACTER_WIDTH ? Infinity : lineCount;
}

/** Returns the largest font size up to `maxFontSize` at which `title` fits the box, and the lines that fit at it. */
export function fitTitle(title: string, width: number, height: number, maxFontSize: number) {
	const unitWidths = (title.match(UNIT_PATTERN) ?? []).map(measureUnit);
	const getMaxLineCount = (size: number) => Math.max(1, Math.floor(height / (size * LINE_HEIGHT_RATIO)));
	const fitsBox = (size: number) =>
		size <= maxFontSize && countLines(unitWidths, width / size) <= getMaxLineCount(size);
	const fontSize = FONT_SIZES.find(fitsBox) ?? MIN_FONT_SIZE;
	return { fontSize, maxLineCount: getMaxLineCount(fontSize) };
}
