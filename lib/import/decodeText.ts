import { ImportError } from './ImportError';

/** The first bytes of a ZIP archive, which is also the container of .xlsx and .numbers files. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Returns the text of a UTF-8 file without its byte order mark. */
export function decodeText(bytes: Uint8Array): string {
	if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) throw new ImportError('archiveFile');
	try {
		return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
	} catch {
		throw new ImportError('notUtf8');
	}
}
