import { parseFields, readPhrases } from './phrases';

describe.each(['quick-add-dev.jsonl', 'fresh-1.jsonl', 'fresh-2.jsonl', 'fresh-3.jsonl', 'fresh-4.jsonl'])(
	'%s',
	fileName => {
		test.each(readPhrases(fileName))('$text', ({ text, now, expected }) => {
			expect(parseFields(text, now)).toStrictEqual(expected);
		});
	},
);
