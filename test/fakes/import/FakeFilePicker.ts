import type { FilePicker, ImportFile, PickedFile } from '@/types/adapters/import';

export function createImportFile(name: string, contents: string | Uint8Array): ImportFile {
	const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
	return {
		name,
		byteCount: bytes.byteLength,
		readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
	};
}

/** Returns the files that `selectFile` added, once; without any it behaves as a cancelled picker. */
export class FakeFilePicker implements FilePicker {
	releaseCount = 0;
	private selectedFiles: PickedFile[] = [];

	selectFile(name: string, contents: string | Uint8Array, overrides: Partial<PickedFile> = {}): void {
		const release = () => void this.releaseCount++;
		this.selectedFiles.push({ ...createImportFile(name, contents), release, ...overrides });
	}

	async pickFile(): Promise<PickedFile | null> {
		return (await this.pickFiles())[0] ?? null;
	}

	async pickFiles(): Promise<PickedFile[]> {
		return this.selectedFiles.splice(0);
	}
}
