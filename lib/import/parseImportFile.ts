import { createMoment } from '@/lib/dates/localTime';
import type { ParsedImport } from '@/types/import';

import { readImportFiles } from './readImportFiles';

/** Reads a file that is in memory. See `readImportFiles`. */
export function parseImportFile(bytes: Uint8Array, now: Date): Promise<ParsedImport> {
	const readBytes = async (offset: number, length: number) => bytes.subarray(offset, offset + length);
	return readImportFiles([{ name: '', byteCount: bytes.byteLength, readBytes }], createMoment(now));
}
