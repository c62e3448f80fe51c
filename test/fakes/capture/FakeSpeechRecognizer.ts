import type { SpeechOutcome, SpeechRecognizer, SpeechSession } from '@/types/adapters/capture';

export class FakeSpeechRecognizer implements SpeechRecognizer {
	isAvailable = true;
	private activeSession: { onTranscript(transcript: string): void; resolve(outcome: SpeechOutcome): void } | null =
		null;

	get isListening(): boolean {
		return this.activeSession !== null;
	}

	async createSession(): Promise<SpeechSession | null> {
		if (!this.isAvailable) return null;
		return {
			start: onTranscript =>
				new Promise(resolve => {
					this.activeSession = { onTranscript, resolve };
				}),
			stop: () => this.endSession(),
			abort: () => this.endSession(),
		};
	}

	emitTranscript(transcript: string): void {
		this.activeSession?.onTranscript(transcript);
	}

	endSession(outcome: SpeechOutcome = 'completed'): void {
		this.activeSession?.resolve(outcome);
		this.activeSession = null;
	}
}
