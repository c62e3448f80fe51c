import { SNAPSHOT_REASONS, type DatabaseSnapshot } from '@/types/backup';

const MAX_DAILY_SNAPSHOT_COUNT = 7;
/** The limit for import, restore and migration snapshots together. */
export const MAX_EVENT_SNAPSHOT_COUNT = 10;

// The file name holds all of a snapshot's metadata, so that listing needs neither the database nor an index file.
const FILE_NAME_PATTERN = /^(\d+)_(\d{4}-\d{2}-\d{2})_([a-z]+)_(\d+)\.db$/;

export function createSnapshotFileName(snapshot: Omit<DatabaseSnapshot, 'fileName'>): string {
	return `${Date.parse(snapshot.createdAt)}_${snapshot.localDate}_${snapshot.reason}_${snapshot.cardCount}.db`;
}

/** Returns the snapshots among `fileNames`, newest first. */
export function parseSnapshotFileNames(fileNames: string[]): DatabaseSnapshot[] {
	return fileNames
		.flatMap(fileName => parseSnapshotFileName(fileName) ?? [])
		.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

function parseSnapshotFileName(fileName: string): DatabaseSnapshot | null {
	const [, timestamp, localDate, reasonName, cardCount] = FILE_NAME_PATTERN.exec(fileName) ?? [];
	const reason = SNAPSHOT_REASONS.find(candidate => candidate === reasonName);
	if (!localDate || !reason) return null;
	const createdAt = new Date(Number(timestamp)).toISOString();
	return { fileName, createdAt, localDate, reason, cardCount: Number(cardCount) };
}

/** Returns the snapshots beyond the retention limits. `snapshots` is ordered from the first to keep to the last. */
export function listExpiredSnapshots(snapshots: DatabaseSnapshot[]): DatabaseSnapshot[] {
	return [
		...snapshots.filter(snapshot => snapshot.reason === 'daily').slice(MAX_DAILY_SNAPSHOT_COUNT),
		...snapshots.filter(snapshot => snapshot.reason !== 'daily').slice(MAX_EVENT_SNAPSHOT_COUNT),
	];
}
