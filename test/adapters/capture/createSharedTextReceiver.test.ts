import { addEventListener, getLinkingURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';

import { createSharedTextReceiver } from '@/adapters/capture/createSharedTextReceiver';

jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-share-intent', () => ({
	parseShareIntent: jest.requireActual('expo-share-intent').parseShareIntent,
	getShareExtensionKey: () => 'handfulShareKey',
	ShareIntentModule: { addListener: jest.fn(), getShareIntent: jest.fn(), clearShareIntent: jest.fn() },
}));

const shareModule = jest.mocked(ShareIntentModule);
const EXTENSION_URL = 'handful://dataUrl=handfulShareKey?nonce=1#text';

function subscribeOn(os) {
	jest.replaceProperty(Platform, 'OS', os);
	const listener = jest.fn();
	createSharedTextReceiver().subscribe(listener);
	return listener;
}

function emitPayload(value) {
	shareModule.addListener.mock.lastCall[1]({ value });
}

beforeEach(() => {
	jest.clearAllMocks();
	jest.mocked(getLinkingURL).mockReturnValue(null);
});

describe('on iOS', () => {
	test('the payload of a launch from the extension is requested', () => {
		jest.mocked(getLinkingURL).mockReturnValue(EXTENSION_URL);
		subscribeOn('ios');
		expect(shareModule.getShareIntent.mock.calls).toEqual([[EXTENSION_URL]]);
	});

	test('only a URL from the extension requests a payload while the app runs', () => {
		subscribeOn('ios');
		const emitUrl = jest.mocked(addEventListener).mock.lastCall[1];
		emitUrl({ url: 'handful://count' });
		emitUrl({ url: EXTENSION_URL });
		expect(shareModule.getShareIntent.mock.calls).toEqual([[EXTENSION_URL]]);
	});

	test('a page arrives as its title and its URL', () => {
		const listener = subscribeOn('ios');
		emitPayload(JSON.stringify({ weburls: [{ url: 'https://example.com/a', meta: '{"title":"A page"}' }] }));
		expect(listener.mock.calls).toEqual([['A page\nhttps://example.com/a']]);
	});

	test('a delivered payload is cleared', () => {
		subscribeOn('ios');
		emitPayload(JSON.stringify({ text: 'Buy milk' }));
		expect(shareModule.clearShareIntent).toHaveBeenCalledWith('handfulShareKey');
	});
});

describe('on Android', () => {
	test('a held intent is requested at launch and on each return to the foreground', () => {
		const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
		subscribeOn('android');
		addAppStateListener.mock.lastCall[1]('active');
		expect(shareModule.getShareIntent.mock.calls).toEqual([[''], ['']]);
	});

	test('a title that the text already contains is not repeated', () => {
		const listener = subscribeOn('android');
		emitPayload({ text: 'A page https://example.com/a', meta: { title: 'A page' } });
		expect(listener.mock.calls).toEqual([['A page https://example.com/a']]);
	});

	test('a payload without text is ignored', () => {
		const listener = subscribeOn('android');
		emitPayload({ text: null, meta: { title: 'notes.txt' } });
		expect(listener).not.toHaveBeenCalled();
	});
});
