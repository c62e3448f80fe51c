import { fitTitle } from '@/lib/format/fitTitle';

function getFontSize(title) {
	return fitTitle(title, 290, 280, 50).fontSize;
}

test('a short title is set at the largest size', () => {
	expect(getFontSize('Call Mum')).toBe(50);
});

test('a long title gets a smaller font', () => {
	expect(getFontSize('Review the layout '.repeat(11))).toBe(22);
});

test('a long word shrinks until it fits one line', () => {
	expect(getFontSize('Internationalisation')).toBe(30);
});

test('a title shrinks rather than leave one character on its last line', () => {
	expect(getFontSize('评'.repeat(7))).toBe(42);
});

test('Chinese characters are measured as wide', () => {
	expect(getFontSize('评'.repeat(40))).toBeLessThan(getFontSize('a '.repeat(20)));
});
