import type { ExternalDirectory, ExternalStorage, OpenDirectory } from '@/types/adapters/backup';

/** One directory, which the picker always offers. */
export class FakeExternalStorage implements ExternalStorage {
	readonly files = new Map<string, Uint8Array>();
	directoryName = 'Backups';
	isCancelling = false;
	isDirectoryMissing = false;
	isFull = false;

	async pickDirectory(): Promise<ExternalDirectory | null> {
		if (this.isCancelling) return null;
		this.isDirectoryMissing = false;
		return { reference: this.directoryName, name: this.directoryName };
	}

	async openDirectory(reference: string): Promise<OpenDirectory> {
		if (this.isDirectoryMissing) throw new Error('Injected failure: the directory does not exist');
		return {
			reference,
			name: reference,
			writeFile: async ({ name, bytes }) => {
				if (this.isFull) throw new Error('Injected failure: no space left on device');
				this.files.set(name, bytes);
				return name;
			},
			deleteFile: async fileId => void this.files.delete(fileId),
		};
	}
}
