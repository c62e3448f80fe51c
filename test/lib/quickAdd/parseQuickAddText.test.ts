import fc from 'fast-check';

import { MAX_TITLE_LENGTH } from '@/config/limits';
import { normalizeCardFields } from '@/lib/cards/normalizeCardFields';
import { getCardFields, getPattern } from '@/lib/quickAdd/draft';
import { normalizeText } from '@/lib/quickAdd/normalizeText';
import { parseQuickAddText } from '@/lib/quickAdd/parseQuickAddText';
import { findNextOccurrence } from '@/lib/recurrence/occurrenceDates';
import { setTimeZone } from '@/test/support/timeZones';

import { parseFields, readPhrases } from './phrases';

const NOW = new Date('2027-01-13T09:00');
/** The words that may leave the title beside a phrase: its markers and links. */
const MARKER_WORDS = [
	...`a and around at before between but by date deadline ddl due except for from in is later no not of on than the this
	through till to until up within starting start next me remind t latest`.split(/\s+/),
	...'的在于从到至前之以截止最晚和与跟开始起除了外请要是左右不下班为天当那',
];

describe('periods and weeks', () => {
	test.each([
		['call Kim tonight', 'call Kim', '2027-01-13', '20:00'],
		['call Kim tomorrow morning', 'call Kim', '2027-01-14', '09:00'],
		['tidy this weekend', 'tidy', '2027-01-16', undefined],
		['tidy next week', 'tidy', '2027-01-18', undefined],
		['今晚看书', '看书', '2027-01-13', '20:00'],
		['明早跑步', '跑步', '2027-01-14', '09:00'],
		['周末爬山', '爬山', '2027-01-16', undefined],
		['周五晚上12点看球', '看球', '2027-01-16', '00:00'],
	])('%s', (text, title, plannedDate, plannedTime) => {
		expect(parseFields(text)).toEqual({ title, plannedDate, plannedTime });
	});

	test('tonight has no time once its default hour has passed', () => {
		expect(parseFields('read tonight', '2027-01-13T21:30')).toEqual({ title: 'read', plannedDate: '2027-01-13' });
	});

	test('"today at 9" written in the afternoon is in the evening', () => {
		expect(parseFields('read today at 9', '2027-01-13T14:00').plannedTime).toBe('21:00');
	});
});

describe('dates that do not exist every month', () => {
	test('the 31st skips a 30-day month', () => {
		expect(parseFields('pay on the 31st', '2027-04-10T09:00').plannedDate).toBe('2027-05-31');
	});

	test('29 February is in the next leap year', () => {
		expect(parseFields('2月29日续签').plannedDate).toBe('2028-02-29');
	});
});

describe('rules', () => {
	test('a rule whose time has passed today starts tomorrow', () => {
		expect(parseFields('stretch every day at 7am').plannedDate).toBe('2027-01-14');
	});

	test('a monthly deadline falls on its first occurrence and has a run-up', () => {
		expect(parseFields('pay rent by the 5th of every month')).toEqual({
			title: 'pay rent',
			plannedDate: '2027-02-05',
			dueDate: '2027-02-05',
			rule: { freq: 'monthly', byMonthDay: 5, leadDays: 7 },
		});
	});

	test('a duration ends a rule with several weekdays on a date', () => {
		expect(parseFields('swim every Wed and Fri for 2 weeks').rule.until).toBe('2027-01-26');
	});

	test('a yearly leap month rule starts in the regular month of a year without it', () => {
		expect(parseFields('每年农历闰六月初十 生日')).toMatchObject({
			plannedDate: '2027-07-13',
			rule: { lunarLeap: true },
		});
	});
});

test.each([
	'Feb 30 party',
	'2月30日聚会',
	'9999年12月31日到期',
	'meet at 25:00',
	'water every 0 days',
	'call today or tomorrow',
	'move the meeting to Friday',
	'订明天的机票',
])('"%s" stays in the title', text => {
	expect(parseFields(text)).toEqual({ title: text });
});

test('a relative time counts elapsed minutes across the start of DST', () => {
	setTimeZone('America/New_York');
	expect(parseFields('check the oven in 1 hour', '2027-03-14T01:30').plannedTime).toBe('03:30');
});

test.each(['每月初一 上香', '每月农历初一 上香', '农历每月十五 吃素', '每月初一、十五 吃素', '每个月农历15号 上香'])(
	'the lunar monthly repeat in %s stays in the title',
	text => {
		expect(parseFields(text)).toEqual({ title: text });
	},
);

describe('options', () => {
	test('isDayFirst reads 5/3 as 5 March', () => {
		expect(parseFields('dentist 5/3', undefined, { isDayFirst: true }).plannedDate).toBe('2027-03-05');
	});

	test('isDayFirst still reads a month name before its day', () => {
		expect(parseFields('Flight Jan 24', undefined, { isDayFirst: true }).plannedDate).toBe('2027-01-24');
	});

	test('a time in the text keeps the default date', () => {
		const options = { defaultDate: '2027-01-20', defaultTime: '10:00' };
		expect(parseFields('dentist at 8am', undefined, options)).toEqual({
			title: 'dentist',
			plannedDate: '2027-01-20',
			plannedTime: '08:00',
		});
	});

	test('a date in the text replaces the default date', () => {
		expect(parseFields('dentist tomorrow', undefined, { defaultDate: '2027-01-20' }).plannedDate).toBe('2027-01-14');
	});

	test.each([
		['date', 'write the bid on Friday'],
		['time', 'write the bid at 3pm'],
		['deadline', 'write the bid due Jan 20'],
		['priority', 'write the bid !!'],
		['estimate', 'write the bid 2h'],
		['tag', 'write the bid #work'],
	])('ignoring the %s token returns its words to the title', (kind, expectedTitle) => {
		const text = 'write the bid on Friday at 3pm due Jan 20 !! 2h #work';
		const { phrases } = parseQuickAddText(text, NOW).tokens.find(token => token.kind === kind);
		expect(parseQuickAddText(text, NOW, { ignoredPhrases: phrases }).title).toBe(expectedTitle);
	});
});

describe('long text', () => {
	test('the first sentence is the title and the whole text is the notes', () => {
		const text = `Read the report. ${'It has many pages. '.repeat(20)}`.trim();
		expect(parseFields(text)).toEqual({ title: 'Read the report.', notes: text });
	});

	test('a text without a sentence end is cut to the title limit', () => {
		const text = '字'.repeat(100_000);
		expect(parseFields(text)).toEqual({ title: `${'字'.repeat(MAX_TITLE_LENGTH - 1)}…`, notes: text });
	});

	test('the later lines of a short text are the notes', () => {
		expect(parseFields('Read this\nhttps://example.com/a')).toEqual({
			title: 'Read this',
			notes: 'https://example.com/a',
		});
	});
});

describe('arbitrary text', () => {
	const fragments = ['quick-add-dev.jsonl', 'fresh-2.jsonl', 'round-1.jsonl', 'round-2.jsonl']
		.flatMap(readPhrases)
		.flatMap(({ text }) => text.match(/[\w:.']+ ?|[^\w ]{1,2}/g));
	const fragment = fc.oneof(
		{ weight: 8, arbitrary: fc.constantFrom(...fragments) },
		fc.nat(9999).map(String),
		fc.string({ unit: 'binary', maxLength: 2 }),
	);
	const arbitraryText = fc.array(fragment, { maxLength: 40, size: 'max' }).map(parts => `x ${parts.join('')}`);
	const checkProperty = predicate => fc.assert(fc.property(arbitraryText, predicate), { seed: 4, numRuns: 1000 });

	test('yields fields that a card accepts', () => {
		checkProperty(text => {
			const result = parseQuickAddText(text, NOW);
			expect(() => normalizeCardFields(getCardFields({ ...result, title: result.title || 'x' }))).not.toThrow();
		});
	});

	test('yields a title and phrases that account for every word but the markers', () => {
		checkProperty(text => {
			fc.pre(text.length <= MAX_TITLE_LENGTH && !/[\r\n\u2028\u2029]/.test(text));
			const { title, tokens } = parseQuickAddText(text, NOW);
			const keptText = normalizeText([title, ...tokens.flatMap(({ phrases }) => phrases)].join(' ')).toLowerCase();
			const words = normalizeText(text)
				.toLowerCase()
				.match(/[a-z]+|\d+|\p{Script=Han}/gu);
			expect(words.filter(word => !keptText.includes(word) && !MARKER_WORDS.includes(word))).toEqual([]);
		});
	});

	test('yields only rules that occur on their planned date', () => {
		checkProperty(text => {
			const pattern = getPattern(parseQuickAddText(`${text} every day`, NOW));
			fc.pre(pattern !== null);
			expect(findNextOccurrence(pattern, pattern.startDate)).toBe(pattern.startDate);
		});
	});
});
