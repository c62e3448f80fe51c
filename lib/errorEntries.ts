import * as v from 'valibot';

import type { Instant } from '@/types/dates';

export const MAX_ERROR_ENTRY_COUNT = 50;
const MAX_FRAME_COUNT = 6;
const MAX_FRAME_LENGTH = 120;

/** A message can quote a card or a file, so the log keeps only these phrases of SQLite, the system and the engine. */
const KNOWN_CAUSE_PATTERN = new RegExp(
	[
		'database disk image is malformed',
		'file is not a database',
		'malformed (database schema|JSON)',
		'failed its integrity check',
		'database or disk is full',
		'disk I/O error',
		'database (table )?is locked',
		'unable to open database file',
		'attempt to write a readonly database',
		'is newer than the supported version',
		'(UNIQUE|NOT NULL|CHECK|FOREIGN KEY) constraint failed',
		'no such (table|column|index|file or directory)',
		'no space left on device',
		'out of memory',
		'permission denied',
		'does not exist',
		'timed out',
		'cannot read propert(y|ies)',
		'is not a function',
		'maximum call stack size exceeded',
		'invalid time value',
	].join('|'),
	'i',
);

export const errorEntriesSchema = v.array(
	v.object({
		loggedAt: v.string(),
		source: v.string(),
		summary: v.string(),
		frames: v.array(v.string()),
		count: v.number(),
	}),
);

/** `count` is the number of equal errors, of which the last occurred at `loggedAt`. */
export type ErrorEntry = v.InferOutput<typeof errorEntriesSchema>[number];

function summarizeError(error: Error): string {
	const code = 'code' in error && /^\w{1,60}$/.test(String(error.code)) ? String(error.code) : undefined;
	return [error.name, code, KNOWN_CAUSE_PATTERN.exec(error.message)?.[0]].filter(Boolean).join(': ');
}

/** Returns the top stack frames, without the message above them and without the directories of their files. */
function listFrames({ stack = '', message }: Error): string[] {
	const messageIndex = stack.indexOf(message);
	if (messageIndex === -1) return [];
	const lines = stack.slice(messageIndex + message.length).split('\n');
	return lines
		.filter(line => /^\s+at /.test(line))
		.slice(0, MAX_FRAME_COUNT)
		.map(line =>
			line
				.replace(/[^\s(]*\//, '')
				.trim()
				.slice(0, MAX_FRAME_LENGTH),
		);
}

export function createErrorEntry(source: string, error: unknown, loggedAt: Instant): ErrorEntry {
	if (!(error instanceof Error)) return { loggedAt, source, summary: `Thrown ${typeof error}`, frames: [], count: 1 };
	return { loggedAt, source, summary: summarizeError(error), frames: listFrames(error), count: 1 };
}

/** Puts `entry` first. It absorbs an equal earlier entry, so that a recurring error does not displace the others. */
export function addErrorEntry(entries: readonly ErrorEntry[], entry: ErrorEntry): ErrorEntry[] {
	const equalEntry = entries.find(
		({ source, summary, frames }) =>
			source === entry.source && summary === entry.summary && frames[0] === entry.frames[0],
	);
	const otherEntries = entries.filter(other => other !== equalEntry);
	return [{ ...entry, count: entry.count + (equalEntry?.count ?? 0) }, ...otherEntries].slice(0, MAX_ERROR_ENTRY_COUNT);
}

export function formatErrorEntries(entries: readonly ErrorEntry[]): string {
	const blocks = entries.map(({ loggedAt, source, summary, frames, count }) =>
		[`${loggedAt} ${source} (${count}x)`, summary, ...frames.map(frame => `\t${frame}`)].join('\n'),
	);
	return `${['Handful error log', ...blocks].join('\n\n')}\n`;
}
