export interface SharedFile {
	name: string;
	bytes: Uint8Array<ArrayBuffer>;
	mimeType: string;
	/** Apple's Uniform Type Identifier. */
	uti: string;
}

export interface FileSharer {
	/** Opens the share sheet and resolves when it closes, whether or not the user saved the file. */
	shareFile(file: SharedFile): Promise<void>;
	/** Deletes the temporary copy that `shareFile` leaves for the receiving app. */
	deleteSharedFiles(): Promise<void>;
}

/** Copies of the database file. It works while the database does not open. */
export interface SnapshotStorage {
	listFileNames(): Promise<string[]>;
	readFile(fileName: string): Promise<Uint8Array>;
	/** The file appears complete or not at all. */
	writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
	deleteFile(fileName: string): Promise<void>;
	/**
	 * Makes `bytes` the database file, and moves the previous one into this storage as `archiveFileName`.
	 * The database must be closed.
	 */
	replaceDatabaseFile(bytes: Uint8Array, archiveFileName: string): Promise<void>;
}

export interface BackupAdapters {
	fileSharer: FileSharer;
	snapshotStorage: SnapshotStorage;
}
