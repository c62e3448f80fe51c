import { DAY_PALETTE, getForegroundColor, NIGHT_PALETTE } from '@/styles/palettes';

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES = ['background', 'surface', 'surfaceLow'];
const ACCENTS = Object.keys(DAY_PALETTE).filter(name => /^(action|priority)/.test(name));

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
	const [red, green, blue] = hexColor
		.match(/\w\w/g)
		.map(channel => parseInt(channel, 16) / 255)
		.map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listLowContrastPairs(palette, foregrounds, backgrounds) {
	return foregrounds.flatMap(foreground =>
		backgrounds.flatMap(background => {
			const luminances = [foreground, background].map(name => calculateLuminance(palette[name]) + 0.05);
			const ratio = Math.max(...luminances) / Math.min(...luminances);
			return ratio < MIN_CONTRAST_RATIO ? `${foreground} on ${background}: ${ratio.toFixed(2)}` : [];
		}),
	);
}

describe.each([
	['day', DAY_PALETTE],
	['night', NIGHT_PALETTE],
])('the %s palette', (_name, palette) => {
	test('text and accents are readable on every surface', () => {
		expect(listLowContrastPairs(palette, ['text', 'textMuted', ...ACCENTS], SURFACES)).toEqual([]);
	});

	test('card text is readable on both sides of a card', () => {
		expect(listLowContrastPairs(palette, ['cardText', 'cardTextMuted'], ['card', 'cardTint'])).toEqual([]);
	});

	test.each([...SURFACES, 'card', 'cardTint', ...ACCENTS])('the default foreground is readable on %s', fill => {
		expect(listLowContrastPairs(palette, [getForegroundColor(fill)], [fill])).toEqual([]);
	});
});
