import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { FilePicker, PickedFile } from '@/types/adapters/import';

function createPickedFile({ name, uri }: DocumentPickerAsset): PickedFile {
	const file = new File(uri);
	return {
		name,
		byteCount: file.size,
		async readBytes(offset, length) {
			const handle = file.open(FileMode.ReadOnly);
			try {
				handle.offset = offset;
				return await handle.readBytes(length);
			} finally {
				handle.close();
			}
		},
		release() {
			// The system may have emptied the cache directory, and `delete` throws for a missing file.
			if (file.exists) file.delete();
		},
	};
}

async function openPicker(multiple: boolean): Promise<PickedFile[]> {
	// Android providers label CSV inconsistently, so a type filter would make some files unselectable.
	const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, multiple });
	return (assets ?? []).map(createPickedFile);
}

export const filePicker: FilePicker = {
	pickFile: async () => (await openPicker(false))[0] ?? null,
	pickFiles: () => openPicker(true),
};
