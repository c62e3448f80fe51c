import type { DisplayLocale } from '../settings';
import type { Unsubscribe } from './core';

export type SpeechOutcome = 'completed' | 'noSpeech' | 'denied' | 'unavailable' | 'failed';

export interface SpeechSession {
	/** Listens until the user pauses. `onTranscript` receives the whole transcript so far. */
	start(onTranscript: (transcript: string) => void): Promise<SpeechOutcome>;
	/** Ends listening and delivers the final transcript. */
	stop(): void;
	/** Ends listening without a further transcript. */
	abort(): void;
}

export interface SpeechRecognizer {
	/** Resolves to null when the phone cannot recognise the language without a network. */
	createSession(locale: DisplayLocale): Promise<SpeechSession | null>;
}

export interface SharedTextReceiver {
	/** Calls `listener` once for each text or URL shared with the app, including one that launched it. */
	subscribe(listener: (text: string) => void): Unsubscribe;
}

export interface Clipboard {
	writeText(text: string): Promise<void>;
}

export interface CaptureAdapters {
	speechRecognizer: SpeechRecognizer;
	sharedTextReceiver: SharedTextReceiver;
	clipboard: Clipboard;
}
