import { parseFields, readPhrases } from './phrases';

describe.each(['quick-add-dev.jsonl', 'fresh-1.jsonl', 'fresh-2.jsonl', 'fresh-3.jsonl', 'fresh-4.jsonl'])(
	'%s',
	fileName => {
		test.each(readPhrases(fileName))('$text', ({ text, now, expected }) => {
			expect(parseFields(text, now)).toStrictEqual(expected);
		});

		test('the order of day and month changes only the phrases with a date in numbers', () => {
			const phrases = readPhrases(fileName).filter(({ text }) => !/\d[/.-]\d/.test(text));
			const results = phrases.map(({ text, now }) => parseFields(text, now, { isDayFirst: true }));
			expect(results).toStrictEqual(phrases.map(({ expected }) => expected));
		});
	},
);
