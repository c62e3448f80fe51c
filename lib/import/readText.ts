import { MAX_IMPORT_FILE_BYTES } from '@/config/limits';
import type { ImportFile } from '@/types/adapters/import';

import { ImportError, type ImportErrorCode } from './ImportError';

const CHUNK_BYTE_COUNT = 256 * 1024;
const SIGNATURE_BYTE_COUNT = 32;

/** Each pattern matches the first bytes of a file, one character per byte. ZIP is the container of .xlsx and .numbers. */
const FILE_SIGNATURES: [RegExp, ImportErrorCode][] = [
	[/^(PK\x03\x04|\xd0\xcf\x11\xe0|\x1f\x8b)/, 'archiveFile'],
	[/^%PDF-/, 'pdfFile'],
	[/^(\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|\0{3}[^]ftyp(hei|mif|avif))/, 'imageFile'],
	[/^(\xef\xbb\xbf)?(BEGIN:VCALENDAR|\{\\rtf|<\?xml|<!doctype|<html)/i, 'documentFile'],
	// UTF-16, with a byte order mark or without one.
	[/^(\xff\xfe|\xfe\xff|\0?([ -~]\0){3})/, 'notUtf8'],
	[/\0[^]*\0/, 'binaryFile'],
];

/** Yields the text of a UTF-8 file without its byte order mark. Only one chunk is in memory at a time. */
export async function* readTextChunks(file: ImportFile): AsyncGenerator<string> {
	const decoder = new TextDecoder('utf-8', { fatal: true });
	for (let offset = 0; offset < file.byteCount; offset += CHUNK_BYTE_COUNT) {
		const bytes = await file.readBytes(offset, CHUNK_BYTE_COUNT);
		yield decodeChunk(() => decoder.decode(bytes, { stream: true }), 'notUtf8');
	}
	// The final call fails only when the file ends inside a character.
	decodeChunk(() => decoder.decode(), 'truncatedFile');
}

function decodeChunk(decode: () => string, errorCode: ImportErrorCode): string {
	try {
		return decode();
	} catch {
		throw new ImportError(errorCode);
	}
}

/** Returns the first chunk of text, from which the format is recognized. Rejects a file that is too large or not text. */
export async function readLeadingText(file: ImportFile): Promise<string> {
	if (file.byteCount > MAX_IMPORT_FILE_BYTES) throw new ImportError('fileTooLarge');
	const signature = String.fromCharCode(...(await file.readBytes(0, SIGNATURE_BYTE_COUNT)));
	const [, errorCode] = FILE_SIGNATURES.find(([pattern]) => pattern.test(signature)) ?? [];
	if (errorCode) throw new ImportError(errorCode);
	for await (const text of readTextChunks(file)) return text;
	throw new ImportError('emptyFile');
}
