import { MAX_IMPORT_FILE_BYTES } from '@/config/limits';

import { ImportError } from './ImportError';

// Lower bounds of the bytes by which a row is larger in a backup than in a CSV file.
const CARD_OVERHEAD_BYTES = 400;
const STEP_OVERHEAD_BYTES = 100;

export function estimateBackupBytes(csvByteCount: number, cardCount: number, stepCount: number): number {
	return csvByteCount + cardCount * CARD_OVERHEAD_BYTES + stepCount * STEP_OVERHEAD_BYTES;
}

/**
 * Throws an `ImportError` when the cards of a CSV file would not fit in a backup. That bounds the memory of an
 * import, which the file's size alone does not, because a row can be two bytes long. Export applies the same check.
 */
export function checkCsvSize(byteCount: number, cardCount: number, stepCount: number): void {
	if (estimateBackupBytes(byteCount, cardCount, stepCount) > MAX_IMPORT_FILE_BYTES)
		throw new ImportError('tooManyCards');
}
