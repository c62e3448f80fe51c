import {
	MAX_CLOCK_SNAPSHOT_COUNT,
	MAX_DAILY_SNAPSHOT_COUNT,
	MAX_EVENT_SNAPSHOT_COUNT,
	MAX_SNAPSHOT_TOTAL_BYTES,
	MIN_SNAPSHOT_COUNT,
} from '@/config/backup';
import { SNAPSHOT_REASONS, type DatabaseSnapshot, type SnapshotReason } from '@/types/backup';

/** Each group rotates on its own, so that many snapshots of one kind never displace another kind. */
const ROTATION_GROUPS: { reasons: SnapshotReason[]; maxCount: number }[] = [
	{ reasons: ['daily'], maxCount: MAX_DAILY_SNAPSHOT_COUNT },
	{ reasons: ['import', 'restore', 'migration'], maxCount: MAX_EVENT_SNAPSHOT_COUNT },
	{ reasons: ['clock'], maxCount: MAX_CLOCK_SNAPSHOT_COUNT },
	{ reasons: ['salvage'], maxCount: 1 },
];

/** Under the size limit, a clock snapshot ranks before newer ones until this many have followed it. */
const CLOCK_SNAPSHOT_PRECEDENCE_COUNT = 30;

// The file name holds all of a snapshot's metadata, so that listing needs neither the database nor an index file.
const FILE_NAME_PATTERN = /^(\d+)_(\d{4}-\d{2}-\d{2})_([a-z]+)_(\d+)(?:_(\d+))?\.db$/;

export function createSnapshotFileName(snapshot: Omit<DatabaseSnapshot, 'fileName'>): string {
	const { createdAt, localDate, reason, cardCount, sequenceNumber } = snapshot;
	return `${Date.parse(createdAt)}_${localDate}_${reason}_${cardCount}_${sequenceNumber}.db`;
}

/** Returns the snapshots among `fileNames`, the last one made first. */
export function parseSnapshotFileNames(fileNames: string[]): DatabaseSnapshot[] {
	return fileNames
		.flatMap(fileName => parseSnapshotFileName(fileName) ?? [])
		.sort(
			(first, second) =>
				second.sequenceNumber - first.sequenceNumber || Date.parse(second.createdAt) - Date.parse(first.createdAt),
		);
}

function parseSnapshotFileName(fileName: string): DatabaseSnapshot | null {
	const [, timestamp, localDate, reasonName, cardCount, sequenceNumber = 0] = FILE_NAME_PATTERN.exec(fileName) ?? [];
	const reason = SNAPSHOT_REASONS.find(candidate => candidate === reasonName);
	if (!localDate || !reason) return null;
	const createdAt = new Date(Number(timestamp)).toISOString();
	return {
		fileName,
		sequenceNumber: Number(sequenceNumber),
		createdAt,
		localDate,
		reason,
		cardCount: Number(cardCount),
	};
}

/** Orders `snapshots` from the first to keep to the last. */
function rankSnapshots<Snapshot extends DatabaseSnapshot>([newest, ...others]: Snapshot[]): Snapshot[] {
	if (!newest) return [];
	const hasPrecedence = ({ reason, sequenceNumber }: Snapshot) =>
		reason === 'clock' && newest.sequenceNumber - sequenceNumber <= CLOCK_SNAPSHOT_PRECEDENCE_COUNT;
	return [newest, ...others.filter(hasPrecedence), ...others.filter(snapshot => !hasPrecedence(snapshot))];
}

/** Returns the snapshots beyond the limits of count and size. `snapshots` has the last one made first. */
export function listExpiredSnapshots(snapshots: (DatabaseSnapshot & { byteCount: number })[]): DatabaseSnapshot[] {
	const beyondCount = ROTATION_GROUPS.flatMap(({ reasons, maxCount }) =>
		snapshots.filter(snapshot => reasons.includes(snapshot.reason)).slice(maxCount),
	);
	let totalBytes = 0;
	const beyondSize = rankSnapshots(snapshots.filter(snapshot => !beyondCount.includes(snapshot))).filter(
		(snapshot, index) => {
			totalBytes += snapshot.byteCount;
			return index >= MIN_SNAPSHOT_COUNT && totalBytes > MAX_SNAPSHOT_TOTAL_BYTES;
		},
	);
	return [...beyondCount, ...beyondSize];
}
