import type { SharedTextReceiver } from '@/types/adapters/capture';

export class FakeSharedTextReceiver implements SharedTextReceiver {
	private listener: ((text: string) => void) | null = null;
	private pendingText: string | null = null;

	subscribe(listener: (text: string) => void): () => void {
		this.listener = listener;
		if (this.pendingText !== null) listener(this.pendingText);
		this.pendingText = null;
		return () => {
			this.listener = null;
		};
	}

	/** Text shared before the app subscribes is held, as on a cold start. */
	shareText(text: string): void {
		if (this.listener) this.listener(text);
		else this.pendingText = text;
	}
}
