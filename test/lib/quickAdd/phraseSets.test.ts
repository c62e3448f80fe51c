import { parseFields, readPhrases } from './phrases';

describe.each(['quick-add-dev.jsonl'])('%s', fileName => {
	test.each(readPhrases(fileName))('$text', ({ text, now, expected }) => {
		expect(parseFields(text, now)).toStrictEqual(expected);
	});
});
