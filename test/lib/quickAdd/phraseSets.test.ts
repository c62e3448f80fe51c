import { readdirSync } from 'node:fs';

import { classifyResult, normalizeFields, parseFields, PHRASE_DIRECTORY, readPhrases } from './phrases';

describe.each(readdirSync(PHRASE_DIRECTORY).filter(name => name.endsWith('.jsonl')))('%s', fileName => {
	test.each(readPhrases(fileName))('$text', ({ text, now, expected, isKnownMiss }) => {
		expect(normalizeFields(parseFields(text, now))).toEqual(normalizeFields(isKnownMiss ? { title: text } : expected));
	});

	test('the order of day and month changes only the phrases with a date in numbers', () => {
		const phrases = readPhrases(fileName).filter(({ text }) => !/\d[/.-]\d/.test(text));
		const results = phrases.map(({ text, now }) => normalizeFields(parseFields(text, now, { isDayFirst: true })));
		expect(results).toEqual(phrases.map(({ text, now }) => normalizeFields(parseFields(text, now))));
	});
});

test.each([
	['right', { title: 'call', plannedDate: '2027-01-14', plannedTime: '15:00' }],
	['untouched', { title: 'call tomorrow at 3' }],
	['harmful', { title: 'call at 3', plannedDate: '2027-01-14' }],
	['harmful', { title: 'call at', plannedDate: '2027-01-14', plannedTime: '15:00' }],
])('the scorer gives %s for %j', (outcome, actual) => {
	expect(classifyResult(actual, { title: 'call', plannedDate: '2027-01-14', plannedTime: '15:00' })).toBe(outcome);
});
