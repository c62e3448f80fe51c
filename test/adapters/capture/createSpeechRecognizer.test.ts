import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createSpeechRecognizer } from '@/adapters/capture/createSpeechRecognizer';

const mockListeners = new Map();

jest.mock('expo-speech-recognition', () => ({
	ExpoSpeechRecognitionModule: {
		start: jest.fn(),
		stop: jest.fn(),
		abort: jest.fn(),
		setAudioSessionActiveIOS: jest.fn(),
		supportsOnDeviceRecognition: jest.fn(),
		getSupportedLocales: jest.fn(),
		addListener(eventName, listener) {
			mockListeners.set(eventName, listener);
			return { remove: () => mockListeners.delete(eventName) };
		},
	},
}));

const nativeModule = jest.mocked(ExpoSpeechRecognitionModule);
const ENGLISH = { language: 'en', languageTag: 'en-GB', uses24HourClock: true };
const CHINESE = { ...ENGLISH, language: 'zh-Hans' };

function createSession({
	os = 'ios',
	version = 33,
	isSupported = true,
	installedLocales = ['en-US'],
	locale = ENGLISH,
} = {}) {
	jest.replaceProperty(Platform, 'OS', os);
	jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
	nativeModule.supportsOnDeviceRecognition.mockReturnValue(isSupported);
	nativeModule.getSupportedLocales.mockResolvedValue({ locales: ['en-US', 'cmn-Hans-CN'], installedLocales });
	return createSpeechRecognizer().createSession(locale);
}

function emitEvent(eventName, event = null) {
	mockListeners.get(eventName)(event);
}

afterEach(() => {
	jest.restoreAllMocks();
	jest.clearAllMocks();
	mockListeners.clear();
});

test.each([
	['before API level 33', { version: 32 }],
	['without an on-device recognizer', { isSupported: false }],
	['when the language is supported but not installed', { locale: CHINESE }],
])('Android has no session %s', async (_description, options) => {
	expect(await createSession({ os: 'android', ...options })).toBeNull();
});

test.each([
	['ios', ENGLISH, ['en-AU', 'en-US', 'en-GB'], 'en-GB'],
	['ios', CHINESE, ['zh-TW', 'zh-CN'], 'zh-CN'],
	['android', ENGLISH, ['en-AU', 'en-US'], 'en-US'],
	['android', CHINESE, ['cmn-Hans-CN'], 'cmn-Hans-CN'],
])('on %s recognition is required to run on the device (%#)', async (os, locale, installedLocales, lang) => {
	const session = await createSession({ os, locale, installedLocales });
	void session.start(jest.fn());
	expect(nativeModule.start).toHaveBeenCalledWith({ lang, requiresOnDeviceRecognition: true, interimResults: true });
});

test('each transcript is delivered as it arrives', async () => {
	const onTranscript = jest.fn();
	void (await createSession()).start(onTranscript);
	emitEvent('result', { results: [{ transcript: 'buy' }] });
	emitEvent('result', { results: [] });
	emitEvent('result', { results: [{ transcript: 'buy milk' }] });
	expect(onTranscript.mock.calls).toEqual([['buy'], ['buy milk']]);
});

test.each([
	['not-allowed', 'denied'],
	['service-not-allowed', 'unavailable'],
	['language-not-supported', 'unavailable'],
	['no-speech', 'noSpeech'],
	['aborted', 'completed'],
	['audio-capture', 'failed'],
])('the error %s ends the session as %s', async (error, expectedOutcome) => {
	const outcome = (await createSession()).start(jest.fn());
	emitEvent('error', { error });
	emitEvent('end');
	expect(await outcome).toBe(expectedOutcome);
});

test('silence after a transcript ends the session as completed', async () => {
	const outcome = (await createSession()).start(jest.fn());
	emitEvent('result', { results: [{ transcript: 'buy milk' }] });
	emitEvent('error', { error: 'speech-timeout' });
	emitEvent('end');
	expect(await outcome).toBe('completed');
});

test('the end of a session removes its listeners', async () => {
	void (await createSession()).start(jest.fn());
	emitEvent('end');
	expect(mockListeners.size).toBe(0);
});

test.each([
	['ios', [[false, { notifyOthersOnDeactivation: true }]]],
	['android', []],
])('the end of a session deactivates the audio session only on iOS (%s)', async (os, expectedCalls) => {
	void (await createSession({ os })).start(jest.fn());
	emitEvent('end');
	expect(nativeModule.setAudioSessionActiveIOS.mock.calls).toEqual(expectedCalls);
});

test('a session ends although the audio session cannot be deactivated', async () => {
	nativeModule.setAudioSessionActiveIOS.mockImplementationOnce(() => {
		throw new Error('Session deactivation failed');
	});
	const outcome = (await createSession()).start(jest.fn());
	emitEvent('end');
	expect(await outcome).toBe('noSpeech');
});
