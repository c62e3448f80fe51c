import type { Clipboard } from '@/types/adapters/capture';

export class FakeClipboard implements Clipboard {
	text = '';

	async writeText(text: string): Promise<void> {
		this.text = text;
	}
}
