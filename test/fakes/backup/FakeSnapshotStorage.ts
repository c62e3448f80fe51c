import type { SnapshotStorage } from '@/types/adapters/backup';

export class FakeSnapshotStorage implements SnapshotStorage {
	readonly files = new Map<string, Uint8Array>();
	isWriteFailing = false;

	constructor(private readonly onDatabaseReplaced: (bytes: Uint8Array) => void) {}

	async listFileNames(): Promise<string[]> {
		return [...this.files.keys()];
	}

	async getFileSize(fileName: string): Promise<number> {
		return (await this.readFile(fileName)).length;
	}

	async readFile(fileName: string): Promise<Uint8Array> {
		const bytes = this.files.get(fileName);
		if (!bytes) throw new Error(`File "${fileName}" does not exist.`);
		return bytes;
	}

	async writeFile(fileName: string, bytes: Uint8Array): Promise<void> {
		if (this.isWriteFailing) throw new Error('Injected failure: no space left on device');
		this.files.set(fileName, bytes);
	}

	async deleteFile(fileName: string): Promise<void> {
		this.files.delete(fileName);
	}

	async replaceDatabaseFile(bytes: Uint8Array, archiveFileName: string): Promise<void> {
		await this.writeFile(archiveFileName, new Uint8Array());
		this.onDatabaseReplaced(bytes);
	}
}
