import { createDraft, replaceDraftText, readDraft } from '@/lib/quickAdd/draft';
import { parseQuickAddText } from '@/lib/quickAdd/parseQuickAddText';

import { parseFields } from './phrases';

const NOW = new Date('2027-01-13T09:00');

function findToken(text, kind) {
	return parseQuickAddText(text, NOW).tokens.find(token => token.kind === kind);
}

function parseWithout(text, kind) {
	return parseFields(text, undefined, { ignoredPhrases: findToken(text, kind).phrases });
}

describe('removing a token', () => {
	test('the first date of a rule is implied, so it cannot take the rule with it', () => {
		expect(findToken('Gym every Monday at 7am', 'date')).toMatchObject({ phrases: [], impliedBy: ['rule', 'time'] });
	});

	test('without the rule, the date and time stay', () => {
		expect(parseWithout('Gym every Monday at 7am', 'rule')).toEqual({
			title: 'Gym every Monday',
			plannedDate: '2027-01-18',
			plannedTime: '07:00',
		});
	});

	test('without the time, the rule keeps its first date', () => {
		expect(parseWithout('Stretch every day at 7am', 'time')).toEqual({
			title: 'Stretch at 7am',
			plannedDate: '2027-01-14',
			rule: { freq: 'daily' },
		});
	});

	test('without the date, the time is the next such time', () => {
		expect(parseWithout('Call Friday at 3pm', 'date')).toEqual({
			title: 'Call Friday',
			plannedDate: '2027-01-13',
			plannedTime: '15:00',
		});
	});

	test('a date that only the time implied goes with it', () => {
		expect(parseWithout('Call at 3pm', 'time')).toEqual({ title: 'Call at 3pm' });
	});

	test('a reminder goes with the deadline that it counts from', () => {
		const text = 'Passport due March 5 remind me 2 weeks before';
		expect(parseWithout(text, 'deadline')).toEqual({ title: text });
	});

	test('a day typed after a removed one is read', () => {
		expect(parseFields('Watch tomorrow never dies on Friday', undefined, { ignoredPhrases: ['tomorrow'] })).toEqual({
			title: 'Watch tomorrow never dies',
			plannedDate: '2027-01-15',
		});
	});
});

describe('the other half of the day', () => {
	test('an hour without a marker offers it', () => {
		expect(findToken('Choir Friday at 7', 'time').alternativeTime).toBe('19:00');
	});

	test('an hour with a marker does not offer it', () => {
		expect(findToken('Choir Friday at 7am', 'time').alternativeTime).toBeUndefined();
	});

	test('choosing it for a time alone also moves the implied date', () => {
		expect(parseFields('Choir at 7', undefined, { swappedPhrases: ['at 7'] })).toMatchObject({
			plannedDate: '2027-01-13',
			plannedTime: '19:00',
		});
	});
});

describe('editing the text after a removal', () => {
	const draft = { ...createDraft('Watch the sunrise tomorrow'), ignoredPhrases: ['tomorrow'] };

	test.each([
		['typing on keeps it', 'Watch the sunrise tomorrow #fun', ['tomorrow']],
		['correcting a word keeps it', 'Watch the sunset tomorrow', ['tomorrow']],
		['deleting its words ends it', 'Watch the sunrise', []],
		['replacing the sentence ends it', 'Call Mum tomorrow', []],
	])('%s', (_name, text, expectedPhrases) => {
		expect(replaceDraftText(draft, text).ignoredPhrases).toEqual(expectedPhrases);
	});
});

describe('a shared page', () => {
	const draft = createDraft('5 exercises to do every morning\nhttps://example.com/a', 'share');

	test('its title is not parsed', () => {
		expect(readDraft(draft, NOW, {})).toMatchObject({ title: '5 exercises to do every morning', tokens: [] });
	});

	test('words typed after its title are parsed', () => {
		const editedDraft = replaceDraftText(draft, draft.text.replace('\n', ' tomorrow\n'));
		expect(readDraft(editedDraft, NOW, {})).toMatchObject({
			title: '5 exercises to do every morning',
			plannedDate: '2027-01-14',
		});
	});
});
