import { setStringAsync } from 'expo-clipboard';

import type { CaptureAdapters } from '@/types/adapters/capture';

import { createSharedTextReceiver } from './createSharedTextReceiver';
import { createSpeechRecognizer } from './createSpeechRecognizer';

export function createCaptureAdapters(): CaptureAdapters {
	return {
		speechRecognizer: createSpeechRecognizer(),
		sharedTextReceiver: createSharedTextReceiver(),
		clipboard: {
			async writeText(text) {
				await setStringAsync(text);
			},
		},
	};
}
