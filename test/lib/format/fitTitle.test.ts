import { fitTitle, truncateToWords } from '@/lib/format/fitTitle';

function getFontSize(title) {
	return fitTitle(title, 290, 280, 50).fontSize;
}

test('a short title is set at the largest size', () => {
	expect(getFontSize('Call Mum')).toBe(50);
});

test('a long title steps down in size', () => {
	expect(getFontSize('Review the layout '.repeat(11))).toBe(22);
});

test('a long word steps down until it fits one line', () => {
	expect(getFontSize('Internationalisation')).toBe(30);
});

test('a title steps down rather than leave one character on its last line', () => {
	expect(getFontSize('评'.repeat(7))).toBe(42);
});

test('Chinese characters are measured as wide', () => {
	expect(getFontSize('评'.repeat(40))).toBeLessThan(getFontSize('a '.repeat(20)));
});

test.each([
	['Scope review', 'Scope'],
	['Call Sam back', 'Call Sam'],
	['Pay the rent', 'Pay'],
	['Quarterly report', ''],
	['评审设计稿', '评审设计'],
])('the whole words of "%s" that fit four ems are "%s"', (title, expected) => {
	expect(truncateToWords(title, 44, 11)).toBe(expected);
});
