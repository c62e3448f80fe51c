import { createExcerpt, parseSearchWords, splitAtMatches } from '@/lib/search/matchText';

function listMatches(text, words) {
	return splitAtMatches(text, words)
		.filter(run => run.isMatch)
		.map(run => run.text);
}

test('a query is split at any white space and lower-cased', () => {
	expect(parseSearchWords('  Call\u3000妈妈\tNOW ')).toEqual(['call', '妈妈', 'now']);
});

test('matches keep the letter case of the text', () => {
	expect(listMatches('Lin buys linen', ['lin'])).toEqual(['Lin', 'lin']);
});

test('the longer of two overlapping words is highlighted', () => {
	expect(listMatches('linen', ['lin', 'linen'])).toEqual(['linen']);
});

test.each(['c++', '(a)', '[', '\\', '.*', '$5', 'a|b'])('%s is highlighted literally', word => {
	expect(listMatches(`x ${word} y`, [word])).toEqual([word]);
});

test('an excerpt starts at a whole word shortly before the match', () => {
	expect(createExcerpt('The surveyor says that the roof\nneeds felt', ['roof'])).toBe('…that the roof needs felt');
});

test('an excerpt of Chinese notes keeps the characters before the match', () => {
	expect(createExcerpt('一二三四五六七八九十一二三四五设计稿', ['设计'])).toBe('…四五六七八九十一二三四五设计稿');
});

test('an excerpt does not cut an emoji in half', () => {
	expect(createExcerpt(`${'😀'.repeat(20)}-needle-${'😀'.repeat(100)}`, ['needle']).isWellFormed()).toBe(true);
});

test('notes without a match have no excerpt', () => {
	expect(createExcerpt('Nothing here', ['roof'])).toBeUndefined();
});

test.each([
	['Le Café noir', 'cafe', 'Café'],
	['Le Cafe\u0301 noir', 'cafe', 'Cafe\u0301'],
	['Große Straße', 'strasse', 'Straße'],
	['😀 ＱＲ码', 'qr', 'ＱＲ'],
])('in %s, %s highlights %s', (text, word, expectedMatch) => {
	expect(listMatches(text, [word])).toEqual([expectedMatch]);
});

test('an excerpt is found by a word without its accents', () => {
	expect(createExcerpt('… … … … … … … … and then the café', ['cafe'])).toBe('…then the café');
});

test('an excerpt is found after long text that folding lengthens', () => {
	expect(createExcerpt(`${'ß😀 '.repeat(5000)}and then the café`, ['cafe'])).toBe('…then the café');
});
