import { act, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { ANNOUNCEMENT_DELAY_MS, AnnouncementScope, useAnnouncement } from '@/components/ui/announcements';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.useFakeTimers();

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

function Message({ text, options }) {
	useAnnouncement(text, options);
	return null;
}

function buildScreen(text, options = undefined) {
	return <AnnouncementScope>{text && <Message text={text} options={options} />}</AnnouncementScope>;
}

async function listAnnouncements() {
	await act(() => jest.advanceTimersByTime(ANNOUNCEMENT_DELAY_MS));
	return announce.mock.calls.map(([text]) => text);
}

beforeEach(() => {
	announce.mockClear();
	jest.mocked(useIsFocused).mockReturnValue(true);
});

test('text that opens with its screen is not announced', async () => {
	await render(buildScreen('January'));
	expect(await listAnnouncements()).toEqual([]);
});

test('includesInitialText announces text that opens with its screen', async () => {
	await render(buildScreen('3 cards left', { includesInitialText: true }));
	expect(await listAnnouncements()).toEqual(['3 cards left']);
});

test('text that appears later is announced', async () => {
	await render(buildScreen(null));
	await screen.rerender(buildScreen('Enter a title.'));
	expect(await listAnnouncements()).toEqual(['Enter a title.']);
});

test('a burst of changes announces its last text', async () => {
	await render(buildScreen('January'));
	await screen.rerender(buildScreen('February'));
	await screen.rerender(buildScreen('March'));
	expect(await listAnnouncements()).toEqual(['March']);
});

test('a screen without the focus announces nothing', async () => {
	jest.mocked(useIsFocused).mockReturnValue(false);
	await render(buildScreen('January'));
	await screen.rerender(buildScreen('February'));
	expect(await listAnnouncements()).toEqual([]);
});
