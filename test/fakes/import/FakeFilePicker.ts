import type { FilePicker, PickedFile } from '@/types/adapters/import';

/** Returns the file that `selectFile` set, once; without one it behaves as a cancelled picker. */
export class FakeFilePicker implements FilePicker {
	readCount = 0;
	releaseCount = 0;
	private nextFile: PickedFile | null = null;

	selectFile(name: string, contents: string | Uint8Array, overrides: Partial<PickedFile> = {}): void {
		const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
		this.nextFile = {
			name,
			byteCount: bytes.byteLength,
			readBytes: async () => {
				this.readCount++;
				return bytes;
			},
			release: () => {
				this.releaseCount++;
			},
			...overrides,
		};
	}

	async pickFile(): Promise<PickedFile | null> {
		const file = this.nextFile;
		this.nextFile = null;
		return file;
	}
}
