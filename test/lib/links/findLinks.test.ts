import { findLinks } from '@/lib/links/findLinks';

test.each([
	['See https://example.com/a?b=1#c.', ['https://example.com/a?b=1#c']],
	['(at http://example.com/a), then', ['http://example.com/a']],
	['https://example.com/wiki/Hand_(cards)', ['https://example.com/wiki/Hand_(cards)']],
	['见https://example.com/a，谢谢', ['https://example.com/a']],
	['www.example.com', ['https://www.example.com']],
	['https://a.example https://b.example https://a.example', ['https://a.example', 'https://b.example']],
	['report.pdf, kim@example.com, handful://add, https://', []],
])('the links in "%s"', (text, expectedUrls) => {
	expect(findLinks(text).map(link => link.url)).toEqual(expectedUrls);
});

test.each([
	['https://www.example.com/a', 'example.com'],
	['https://bank.example@other.example/a', 'other.example'],
])('the host of %s is %s', (text, expectedHost) => {
	expect(findLinks(text)[0].host).toBe(expectedHost);
});
