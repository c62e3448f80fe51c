import fc from 'fast-check';

import { resolveIncomingUrl } from '@/lib/links/resolveIncomingUrl';

const WARM_DELIVERY = { id: 7, isLaunch: false };
const SHARE_EXTENSION_URL = 'handful://dataUrl=handfulShareKey?nonce=1#text';

function readAddParams(url) {
	const { searchParams } = new URL(resolveIncomingUrl(url, WARM_DELIVERY), 'handful://app');
	return { text: searchParams.get('text'), source: searchParams.get('source') };
}

test.each([
	['handful://count', '/count'],
	['handful:///count/', '/count'],
	['HANDFUL://Add', '/add'],
	['handful://add?text=%20', '/add'],
	['handful://finish', '/finish?delivery=7'],
	['handful://focus', 'handful://focus'],
])('%s leads to %s', (url, expectedPath) => {
	expect(resolveIncomingUrl(url, WARM_DELIVERY)).toBe(expectedPath);
});

test.each([
	['buy%20milk%20%23home', 'buy milk #home'],
	['buy+milk', 'buy milk'],
	['learn%20C++', 'learn C++'],
	['salt & pepper #shop', 'salt & pepper #shop'],
	['100% done', '100% done'],
	['%E6%98%8E%E5%A4%A9', '明天'],
	['%E6%98', '\uFFFD'],
	['milk&x-success=other', 'milk'],
])('the text parameter %s is read as %s', (encodedText, expectedText) => {
	expect(readAddParams(`handful://add?text=${encodedText}`)).toEqual({ text: expectedText, source: 'shortcut' });
});

test('selected text has the source share', () => {
	expect(readAddParams('handful://add?source=share&text=milk')).toEqual({ text: 'milk', source: 'share' });
});

test('the URL of the share extension leaves a running app on its screen', () => {
	expect(resolveIncomingUrl(SHARE_EXTENSION_URL, WARM_DELIVERY)).toBeNull();
});

test('the URL of the share extension launches the app on Today', () => {
	expect(resolveIncomingUrl(SHARE_EXTENSION_URL, { id: 7, isLaunch: true })).toBe('/');
});

test('any encoded text arrives unchanged', () => {
	const property = fc.property(fc.string({ unit: 'grapheme' }), suffix => {
		const text = `a${suffix}`;
		expect(readAddParams(`handful://add?text=${encodeURIComponent(text)}`).text).toBe(text);
	});
	fc.assert(property, { seed: 4, numRuns: 300 });
});

test('any malformed query still leads to quick add', () => {
	const fragment = fc.constantFrom('%', '%E6', '%ff', '&', '#', '?', '=', 'text=', 'source=', '+', '\n', '\uD83D', 'a');
	const property = fc.property(fc.array(fragment, { maxLength: 30 }), fragments => {
		expect(resolveIncomingUrl(`handful://add?text=${fragments.join('')}`, WARM_DELIVERY)).toMatch(/^\/add(\?|$)/);
	});
	fc.assert(property, { seed: 4, numRuns: 1000 });
});
