import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '@/types/adapters/import';

export const filePicker: FilePicker = {
	async pickFile() {
		// Android providers label CSV inconsistently, so a type filter would make some files unselectable.
		const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
		const asset = assets?.[0];
		if (asset === undefined) return null;
		const file = new File(asset.uri);
		return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes(), release: () => file.delete() };
	},
};
