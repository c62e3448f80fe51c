import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseQuickAddText } from '@/lib/quickAdd/parseQuickAddText';

/** Reads a file of model-labelled phrases: one JSON object a line, with `text`, `now` and `expected`. */
export function readPhrases(fileName) {
	return readFileSync(join(process.cwd(), 'test/lib/quickAdd/data', fileName), 'utf8')
		.trim()
		.split('\n')
		.map(line => JSON.parse(line));
}

export function parseFields(text, now = '2027-01-13T09:00', options = {}) {
	const { tokens, ...fields } = parseQuickAddText(text, new Date(now), options);
	return fields;
}
