import type { FileSharer } from '@/types/adapters/backup';

/** Downloads a file in place of opening the share sheet. */
export function createDownloadFileSharer(): FileSharer {
	let fileUrl: string | null = null;

	async function deleteSharedFiles(): Promise<void> {
		if (fileUrl !== null) URL.revokeObjectURL(fileUrl);
		fileUrl = null;
	}

	return {
		deleteSharedFiles,
		async shareFile({ name, bytes, mimeType }) {
			await deleteSharedFiles();
			fileUrl = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
			Object.assign(document.createElement('a'), { href: fileUrl, download: name }).click();
			return 'shared';
		},
	};
}
