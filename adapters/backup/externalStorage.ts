import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDirectoryBookmark, openDirectoryBookmark } from '@/modules/handful-platform';
import type { ExternalStorage, SharedFile } from '@/types/adapters/backup';

/** The codes with which `pickDirectoryAsync` rejects on iOS and on Android when the user cancels. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** The one Android provider whose document ids are paths, as in `primary:Documents/Backups`. */
const ANDROID_STORAGE_PROVIDER = 'content://com.android.externalstorage.documents/';

function getDirectoryName(directory: Directory): string | null {
	if (Platform.OS === 'ios') return directory.name;
	return (directory.uri.startsWith(ANDROID_STORAGE_PROVIDER) && directory.name.split(':').at(-1)) || null;
}

/** On Android expo-file-system takes a persistable permission for a picked URI. On iOS access needs a bookmark. */
function createReference(directoryUri: string): string {
	return Platform.OS === 'ios' ? createDirectoryBookmark(directoryUri) : directoryUri;
}

function resolveReference(reference: string): { uri: string; currentReference: string } {
	if (Platform.OS !== 'ios') return { uri: reference, currentReference: reference };
	const { uri, isStale } = openDirectoryBookmark(reference);
	return { uri, currentReference: isStale ? createDirectoryBookmark(uri) : reference };
}

/** The id is the file's name on iOS, where the directory may move, and its document URI on Android. */
async function writeFile(directory: Directory, { name, mimeType, bytes }: SharedFile): Promise<string> {
	const file = directory.createFile(name, mimeType);
	try {
		await file.write(bytes);
	} catch (error) {
		if (file.exists) file.delete();
		throw error;
	}
	return Platform.OS === 'ios' ? file.name : file.uri;
}

async function deleteFile(directory: Directory, fileId: string): Promise<void> {
	const file = Platform.OS === 'ios' ? new File(directory, fileId) : new File(fileId);
	if (file.exists) file.delete();
}

export const externalStorage: ExternalStorage = {
	async pickDirectory() {
		try {
			const directory = await Directory.pickDirectoryAsync();
			return { reference: createReference(directory.uri), name: getDirectoryName(directory) };
		} catch (error) {
			if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code)) return null;
			throw error;
		}
	},
	async openDirectory(reference) {
		const { uri, currentReference } = resolveReference(reference);
		const directory = new Directory(uri);
		// An iOS bookmark follows a deleted directory into Recently Deleted.
		if (!directory.exists || uri.includes('/.Trash/')) throw new Error('The chosen directory does not exist.');
		return {
			reference: currentReference,
			name: getDirectoryName(directory),
			writeFile: file => writeFile(directory, file),
			deleteFile: fileId => deleteFile(directory, fileId),
		};
	},
};
