export interface SharedFile {
	name: string;
	bytes: Uint8Array<ArrayBuffer>;
	mimeType: string;
	/** Apple's Uniform Type Identifier. */
	uti: string;
}

export interface FileSharer {
	/** Opens the share sheet and resolves when it closes. Only iOS reports a cancellation. */
	shareFile(file: SharedFile): Promise<'shared' | 'cancelled'>;
	/** Deletes the temporary copy that `shareFile` leaves for the receiving app. */
	deleteSharedFiles(): Promise<void>;
}

/** Copies of the database file. It works while the database does not open. */
export interface SnapshotStorage {
	listFileNames(): Promise<string[]>;
	/** Returns the size in bytes. */
	getFileSize(fileName: string): Promise<number>;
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

/** A directory outside the app that the user has chosen. */
export interface ExternalDirectory {
	/** Opaque, and valid across launches on this phone. */
	reference: string;
	/** Null if the directory's provider gives no readable name. */
	name: string | null;
}

/** An `ExternalDirectory` to which access is open. Its `reference` replaces the one with which it was opened. */
export interface OpenDirectory extends ExternalDirectory {
	/** Creates a file and resolves to an id for `deleteFile`. A failure leaves no file. */
	writeFile(file: SharedFile): Promise<string>;
	/** Does nothing if the file is gone. */
	deleteFile(fileId: string): Promise<void>;
}

export interface ExternalStorage {
	/** Opens the system's picker, and resolves to null if the user cancels. */
	pickDirectory(): Promise<ExternalDirectory | null>;
	/** Rejects if the directory is gone or access to it was withdrawn. */
	openDirectory(reference: string): Promise<OpenDirectory>;
}

export interface BackupAdapters {
	externalStorage: ExternalStorage;
	fileSharer: FileSharer;
	snapshotStorage: SnapshotStorage;
}
