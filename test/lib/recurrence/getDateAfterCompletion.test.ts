import { fillPatternDefaults } from '@/lib/recurrence/fillPatternDefaults';
import { getDateAfterCompletion } from '@/lib/recurrence/occurrenceDates';

function createRule(fields) {
	return fillPatternDefaults({ startDate: '2026-12-01', isCompletionBased: true, ...fields });
}

test.each([
	['daily', 3, '2027-02-02'],
	['weekly', 2, '2027-02-13'],
	['monthly', 1, '2027-02-28'],
	['yearly', 1, '2028-01-30'],
	['lunarYearly', 1, '2028-01-19'],
])('a %s rule with interval %i, completed on 2027-01-30, returns on %s', (freq, interval, expected) => {
	expect(getDateAfterCompletion(createRule({ freq, interval }), '2027-01-30')).toBe(expected);
});

test('an explicit weekday gives the next such day', () => {
	expect(getDateAfterCompletion(createRule({ freq: 'weekly', byWeekday: [1] }), '2027-01-13')).toBe('2027-01-18');
});

test('count and until are ignored', () => {
	const rule = createRule({ freq: 'daily', count: 1, until: '2026-12-01' });
	expect(getDateAfterCompletion(rule, '2027-01-13')).toBe('2027-01-14');
});
