import { setStringAsync } from 'expo-clipboard';
import { impactAsync } from 'expo-haptics';
import { AppState } from 'react-native';

import { appLifecycle, expoClipboard, expoDevice, expoHaptics, systemClock } from '@/adapters/core/systemAdapters';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
	getLocales: () => [{ languageTag: 'zh-Hans-CN' }, { languageTag: 'en-US' }],
	getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1, timeZone: 'Asia/Shanghai' }],
}));

describe('systemClock', () => {
	beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-13T23:58:40') }));
	afterEach(() => jest.useRealTimers());

	test('ticks at the start of each minute', () => {
		const tickTimes = [];
		systemClock.subscribe(() => tickTimes.push(systemClock.getNow()));
		jest.advanceTimersByTime(90_000);
		expect(tickTimes).toEqual([new Date('2027-01-13T23:59'), new Date('2027-01-14T00:00')]);
	});

	test('stops after unsubscribing', () => {
		const listener = jest.fn();
		systemClock.subscribe(listener)();
		jest.advanceTimersByTime(90_000);
		expect(listener).not.toHaveBeenCalled();
	});
});

test('appLifecycle reports only the active state as the foreground', () => {
	const listener = jest.fn();
	appLifecycle.subscribe(listener);
	const [, emitChange] = AppState.addEventListener.mock.lastCall;
	['inactive', 'background', 'active'].forEach(state => emitChange(state));
	expect(listener.mock.calls.flat()).toEqual([false, false, true]);
});

test('expoDevice reports the phone’s languages, clock and first weekday', () => {
	expect(expoDevice.getLocale()).toEqual({
		languageTags: ['zh-Hans-CN', 'en-US'],
		uses24HourClock: false,
		firstWeekday: 7,
	});
});

test('expoClipboard writes the text', async () => {
	await expoClipboard.writeText('handful://count');
	expect(setStringAsync).toHaveBeenCalledWith('handful://count');
});

test('expoHaptics leaves no unhandled rejection on a phone that has no vibrator', async () => {
	let isRejectionHandled = false;
	class ObservedPromise extends Promise {
		then(onFulfilled, onRejected) {
			isRejectionHandled ||= onRejected !== undefined;
			return super.then(onFulfilled, onRejected);
		}
	}
	impactAsync.mockReturnValue(ObservedPromise.reject(new Error('No vibrator')));
	await expoHaptics.play('impact');
	expect(isRejectionHandled).toBe(true);
});
