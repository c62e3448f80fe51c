import type { FileSharer, SharedFile } from '@/types/adapters/backup';

export class FakeFileSharer implements FileSharer {
	sharedFiles: SharedFile[] = [];
	isFailing = false;
	isCancelling = false;

	async shareFile(file: SharedFile): Promise<'shared' | 'cancelled'> {
		if (this.isFailing) throw new Error('Injected failure: no space left on device');
		if (this.isCancelling) return 'cancelled';
		this.sharedFiles.push(file);
		return 'shared';
	}

	async deleteSharedFiles(): Promise<void> {
		this.sharedFiles = [];
	}
}
