import type { CountdownContent, FocusCountdown } from '@/types/adapters/focus';

export class FakeFocusCountdown implements FocusCountdown {
	content: CountdownContent | null = null;

	async show(content: CountdownContent): Promise<void> {
		this.content = content;
	}

	async hide(): Promise<void> {
		this.content = null;
	}
}
