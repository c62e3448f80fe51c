import type { FileSharer, SharedFile } from '@/types/adapters/backup';

export class FakeFileSharer implements FileSharer {
	sharedFiles: SharedFile[] = [];
	isFailing = false;

	async shareFile(file: SharedFile): Promise<void> {
		if (this.isFailing) throw new Error('Injected failure: no space left on device');
		this.sharedFiles.push(file);
	}

	async deleteSharedFiles(): Promise<void> {
		this.sharedFiles = [];
	}
}
