import fc from 'fast-check';

import { buildCard } from '@/lib/cards/buildCard';
import { createMoment } from '@/lib/dates/localTime';
import { buildSession, endSession, pauseSession, resolveSession, resumeSession } from '@/lib/focus/sessionState';
import { formatCountdown, getRemainingMs } from '@/lib/focus/sessionTime';

const toInstant = time => new Date(`2027-01-13T${time}Z`).toISOString();
const getRemainingText = (session, time) => formatCountdown(getRemainingMs(session, Date.parse(toInstant(time))));

const card = buildCard({ id: 'card', title: 'Write', createdAt: toInstant('09:00') });
const session = buildSession(
	{ id: 'session', cardId: 'card', plannedMin: 25 },
	createMoment(new Date(toInstant('10:00'))),
);

describe('the remaining time', () => {
	test('counts down from the start', () => {
		expect(getRemainingText(session, '10:07:18')).toBe('17:42');
	});

	test('does not change during a pause', () => {
		expect(getRemainingText(pauseSession(session, toInstant('10:10')), '15:00')).toBe('15:00');
	});

	test('excludes a pause that has ended', () => {
		const resumed = resumeSession(pauseSession(session, toInstant('10:10')), toInstant('10:30'));
		expect(getRemainingText(resumed, '10:35')).toBe('10:00');
	});

	test('does not exceed the duration when the clock is set back', () => {
		expect(getRemainingText(session, '08:00')).toBe('25:00');
	});

	test('shows a partial second as a whole one', () => {
		expect(formatCountdown(1)).toBe('0:01');
	});
});

test('a second pause keeps the time of the first', () => {
	const paused = pauseSession(session, toInstant('10:10'));
	expect(pauseSession(paused, toInstant('10:12'))).toEqual(paused);
});

describe('endSession', () => {
	test('logs the whole minutes of a session stopped early', () => {
		expect(endSession(session, toInstant('10:12:59'))).toMatchObject({
			endedAt: toInstant('10:12:59'),
			minutes: 12,
			completed: false,
		});
	});

	test('ends a paused session at the start of the pause', () => {
		expect(endSession(pauseSession(session, toInstant('10:10')), toInstant('18:00'))).toMatchObject({
			endedAt: toInstant('10:10'),
			minutes: 10,
			pausedAt: null,
		});
	});

	test('never ends before the start or logs more than the planned minutes, whatever the clock does', () => {
		const instant = fc.integer({ min: -60, max: 120 }).map(offsetMin => {
			return new Date(Date.parse(session.startedAt) + offsetMin * 60_000).toISOString();
		});
		fc.assert(
			fc.property(fc.array(fc.tuple(instant, instant)), instant, (pauses, stoppedAt) => {
				const resumed = pauses.reduce((current, [from, to]) => resumeSession(pauseSession(current, from), to), session);
				const ended = endSession(resumed, stoppedAt);
				return ended.endedAt >= ended.startedAt && ended.minutes >= 0 && ended.minutes <= 25;
			}),
			{ seed: 1 },
		);
	});
});

describe('resolveSession', () => {
	test('returns the same object while time remains', () => {
		expect(resolveSession(session, card, toInstant('10:24:59'))).toBe(session);
	});

	test('completes an elapsed session at its planned end', () => {
		expect(resolveSession(session, card, toInstant('10:40'))).toMatchObject({
			endedAt: toInstant('10:25'),
			minutes: 25,
			completed: true,
		});
	});

	test.each([
		['done', { status: 'done', doneAt: toInstant('10:10') }],
		['burned', { status: 'burned', burnedAt: toInstant('10:10') }],
	])('ends the session when its card became %s', (_, fields) => {
		expect(resolveSession(session, { ...card, ...fields }, toInstant('10:40'))).toMatchObject({
			endedAt: toInstant('10:10'),
			minutes: 10,
			completed: false,
		});
	});

	test('ends the session of a purged card at once', () => {
		expect(resolveSession(session, undefined, toInstant('10:05')).minutes).toBe(5);
	});
});
