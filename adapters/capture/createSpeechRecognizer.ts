import { type ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { SpeechOutcome, SpeechRecognizer, SpeechSession } from '@/types/adapters/capture';
import type { DisplayLocale } from '@/types/settings';

/** Earlier versions treat `requiresOnDeviceRecognition` as a preference and may use the network. */
const MIN_ANDROID_API_LEVEL = 33;

const OUTCOMES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechOutcome>> = {
	aborted: 'completed',
	'no-speech': 'noSpeech',
	'speech-timeout': 'noSpeech',
	'not-allowed': 'denied',
	'service-not-allowed': 'unavailable',
	'language-not-supported': 'unavailable',
};

function hasOnDeviceRecognizer(): boolean {
	// On iOS the library tests only the default locale, so its patched Swift source tests the requested one on start.
	if (Platform.OS !== 'android') return true;
	return Platform.Version >= MIN_ANDROID_API_LEVEL && ExpoSpeechRecognitionModule.supportsOnDeviceRecognition();
}

/** Android names Mandarin `cmn-Hans-CN`, and iOS `zh-CN`. */
function selectLanguageTag(installedTags: string[], { language, languageTag }: DisplayLocale): string | undefined {
	if (language === 'zh-Hans') return installedTags.find(tag => tag === 'zh-CN' || tag === 'cmn-Hans-CN');
	const englishTags = installedTags.filter(tag => tag.startsWith('en-'));
	return [languageTag, 'en-US'].find(tag => englishTags.includes(tag)) ?? englishTags[0];
}

/** On iOS the library leaves the audio session active, and another app's music resumes only once it is inactive. */
function releaseAudioSession(): void {
	if (Platform.OS !== 'ios') return;
	try {
		ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
	} catch {
		// AVAudioSession throws while it is busy, as during a call. The transcript is still valid.
	}
}

function createOnDeviceSession(lang: string): SpeechSession {
	return {
		start: onTranscript =>
			new Promise(resolve => {
				let outcome: SpeechOutcome = 'noSpeech';
				const subscriptions = [
					ExpoSpeechRecognitionModule.addListener('result', ({ results: [result] }) => {
						if (!result?.transcript) return;
						outcome = 'completed';
						onTranscript(result.transcript);
					}),
					ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
						const errorOutcome = OUTCOMES[error] ?? 'failed';
						// Silence after the last word is not a failure.
						if (errorOutcome !== 'noSpeech') outcome = errorOutcome;
					}),
					ExpoSpeechRecognitionModule.addListener('end', () => {
						for (const subscription of subscriptions) subscription.remove();
						releaseAudioSession();
						resolve(outcome);
					}),
				];
				ExpoSpeechRecognitionModule.start({ lang, requiresOnDeviceRecognition: true, interimResults: true });
			}),
		stop: () => ExpoSpeechRecognitionModule.stop(),
		abort: () => ExpoSpeechRecognitionModule.abort(),
	};
}

export function createSpeechRecognizer(): SpeechRecognizer {
	return {
		async createSession(locale) {
			if (!hasOnDeviceRecognizer()) return null;
			const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
			const languageTag = selectLanguageTag(installedLocales, locale);
			return languageTag ? createOnDeviceSession(languageTag) : null;
		},
	};
}
