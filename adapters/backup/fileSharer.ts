import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { FileSharer } from '@/types/adapters/backup';

export function createFileSharer(): FileSharer {
	const exportDirectory = new Directory(Paths.cache, 'exports');

	async function deleteSharedFiles(): Promise<void> {
		if (exportDirectory.exists) exportDirectory.delete();
	}

	return {
		deleteSharedFiles,
		async shareFile({ name, bytes, mimeType }) {
			// An Android app may read the file after the sheet has closed, so it stays until the next export.
			await deleteSharedFiles();
			exportDirectory.create();
			const file = new File(exportDirectory, name);
			await file.write(bytes);
			if (Platform.OS === 'ios') {
				// expo-sharing resolves alike whether or not the user cancels.
				const { action } = await Share.share({ url: file.uri });
				return action === Share.dismissedAction ? 'cancelled' : 'shared';
			}
			await shareAsync(file.uri, { mimeType });
			return 'shared';
		},
	};
}
