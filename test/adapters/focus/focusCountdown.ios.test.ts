import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { CodedError } from 'expo-modules-core';
import { createLiveActivity } from 'expo-widgets';

import { focusCountdown } from '@/adapters/focus/focusCountdown.ios';

import { compileLayout, END_DATE, listElements, listTexts, pausedCountdown, runningCountdown } from './fixtures';

jest.mock('expo-widgets', () => ({
	createLiveActivity: jest.fn(() => ({ start: jest.fn(), getInstances: jest.fn() })),
}));

const factory = createLiveActivity.mock.results[0].value;
const renderLayout = compileLayout(createLiveActivity.mock.calls[0][1], { ...views, ...modifiers });

function addActivity() {
	const activity = { update: jest.fn(), end: jest.fn() };
	factory.getInstances.mockReturnValue([activity]);
	return activity;
}

function failStart(code) {
	factory.start.mockImplementation(() => {
		throw new CodedError(code, 'start failed');
	});
}

beforeEach(() => {
	factory.start.mockReset();
	factory.getInstances.mockReturnValue([]);
});

test('a new activity has the link and becomes stale at the end', async () => {
	await focusCountdown.show(runningCountdown);
	expect(factory.start).toHaveBeenCalledWith(runningCountdown, 'handful://focus', END_DATE);
});

test('an existing activity is updated instead of duplicated', async () => {
	const activity = addActivity();
	await focusCountdown.show(pausedCountdown);
	expect(activity.update).toHaveBeenCalledWith(pausedCountdown, undefined);
	expect(factory.start).not.toHaveBeenCalled();
});

test('hiding removes the activity at once', async () => {
	const activity = addActivity();
	await focusCountdown.hide();
	expect(activity.end).toHaveBeenCalledWith('immediate');
});

test('disabled Live Activities are not an error', async () => {
	failStart('ERR_LIVE_ACTIVITIES_NOT_SUPPORTED');
	await expect(focusCountdown.show(runningCountdown)).resolves.toBeUndefined();
});

test('any other failure to start rejects', async () => {
	failStart('ERR_START_LIVE_ACTIVITY');
	await expect(focusCountdown.show(runningCountdown)).rejects.toThrow('start failed');
});

describe('the layout', () => {
	test('leaves the countdown of a running session to the system', () => {
		const { compactTrailing } = renderLayout(runningCountdown, {});
		expect(compactTrailing.props.timerInterval).toEqual({ lower: new Date('2027-01-13T10:00:00Z'), upper: END_DATE });
	});

	test('shows a fixed time while paused', () => {
		expect(listTexts(renderLayout(pausedCountdown, {}).banner)).toEqual(['Paused', 'Review the catalogue', '15:00']);
	});

	test('fills the bar with the remaining fraction while paused', () => {
		const bar = listElements(renderLayout(pausedCountdown, {}).banner).find(({ type }) => type === views.ProgressView);
		expect(bar.props.value).toBe(0.6);
	});

	test('says that the time is up once stale', () => {
		expect(listTexts(renderLayout(runningCountdown, { isStale: true }).banner)).toContain('Time is up');
	});
});
