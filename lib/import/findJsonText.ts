import { BACKUP_FORMAT } from '@/lib/backup/serializeBackup';

/** Inside a CSV cell the quotation marks would be doubled, so a backup pasted into a note does not match. */
const BACKUP_MARKER_PATTERN = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`);
const OBJECT_START_PATTERN = /\{\s*"/;
/** An object, or an array that starts as JSON does. A CSV title such as `[Draft] Tasks` does not match. */
const JSON_START_PATTERN = /^\s*(\{|\[\s*[[\]{"])/;
const MARKDOWN_FENCE_PATTERN = /^\s*```.*|```\s*$/g;

/**
 * Returns the JSON in `text`, or null when it has none. A backup that passed through a note or a message may have
 * other text around it, which is left out.
 */
export function findJsonText(text: string): string | null {
	if (BACKUP_MARKER_PATTERN.test(text)) return text.slice(text.search(OBJECT_START_PATTERN), text.lastIndexOf('}') + 1);
	const unfencedText = text.replace(MARKDOWN_FENCE_PATTERN, '');
	return JSON_START_PATTERN.test(unfencedText) ? unfencedText : null;
}
