import { focusCountdown } from '@/adapters/focus/focusCountdown.android';

import { END_DATE, pausedCountdown, runningCountdown } from './fixtures';

const mockModule = { showCountdownNotification: jest.fn(), hideCountdownNotification: jest.fn() };
jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));

test('a running session has a chronometer', async () => {
	await focusCountdown.show(runningCountdown);
	expect(mockModule.showCountdownNotification).toHaveBeenLastCalledWith({
		channelName: 'Focus countdown',
		title: 'Review the catalogue',
		text: 'Ends at 10:25',
		color: '#ff62a0',
		url: 'handful://focus',
		endsAtMs: END_DATE.getTime(),
	});
});

test('a paused session has the time left as text', async () => {
	await focusCountdown.show(pausedCountdown);
	expect(mockModule.showCountdownNotification).toHaveBeenLastCalledWith(
		expect.objectContaining({ text: 'Paused · 15:00 left', endsAtMs: null }),
	);
});

test('hiding removes the notification', async () => {
	await focusCountdown.hide();
	expect(mockModule.hideCountdownNotification).toHaveBeenCalled();
});
