import { getCompletionTime } from '@/lib/review/completionTime';
import { setTimeZone } from '@/test/support/timeZones';

/** 11 February at 23:50 in New York. */
const COMPLETION = { doneAt: '2027-02-12T04:50:00.000Z', doneDate: '2027-02-11', doneUtcOffsetMin: -300 };

test('a completion keeps its date and time in another time zone', () => {
	setTimeZone('Asia/Shanghai');
	expect(getCompletionTime(COMPLETION)).toEqual({ date: '2027-02-11', time: '23:50' });
});

test('a completion before the day start has the date that the clock showed', () => {
	const completion = { ...COMPLETION, doneAt: '2027-02-12T06:00:00.000Z' };
	expect(getCompletionTime(completion)).toEqual({ date: '2027-02-12', time: '01:00' });
});

test('without an offset the current time zone is assumed', () => {
	setTimeZone('America/New_York');
	expect(getCompletionTime({ ...COMPLETION, doneUtcOffsetMin: null })).toEqual({ date: '2027-02-11', time: '23:50' });
});

test('without an offset the time is unknown where it would fall on another date', () => {
	setTimeZone('Asia/Shanghai');
	expect(getCompletionTime({ ...COMPLETION, doneUtcOffsetMin: null })).toEqual({ date: '2027-02-11', time: null });
});
