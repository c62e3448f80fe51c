import * as v from 'valibot';

import { AUTOMATIC_BACKUP_FLAG, DECK_SUMMARY_FLAG, LAST_BACKUP_FLAG } from '@/config/backup';
import { parseJsonFlag } from '@/lib/parseJsonFlag';
import type { Instant } from '@/types/dates';

type Flags = Readonly<Record<string, string>>;

const instantSchema = v.pipe(v.string(), v.isoTimestamp());

const automaticBackupSchema = v.object({
	directory: v.object({ reference: v.string(), name: v.nullable(v.string()) }),
	/** The files that the app has written there, most recent first. It never deletes any other file. */
	files: v.array(v.object({ id: v.string(), localDate: v.string(), createdAt: instantSchema })),
	hasPendingChanges: v.boolean(),
	/** Why the last attempt failed. */
	failure: v.nullable(v.picklist(['directoryMissing', 'writeFailed', 'tooLarge'])),
});

export type AutomaticBackup = v.InferOutput<typeof automaticBackupSchema>;

/** Describes every stored card, where the store holds little more than the open ones. */
const deckSummarySchema = v.object({ cardCount: v.number(), firstCreatedAt: v.nullable(instantSchema) });

export type DeckSummary = v.InferOutput<typeof deckSummarySchema>;

/** Returns undefined while the automatic backup is off. */
export function getAutomaticBackup(flags: Flags): AutomaticBackup | undefined {
	return parseJsonFlag(flags[AUTOMATIC_BACKUP_FLAG], automaticBackupSchema);
}

export function getDeckSummary(flags: Flags): DeckSummary | undefined {
	return parseJsonFlag(flags[DECK_SUMMARY_FLAG], deckSummarySchema);
}

export function getLastBackupInstant(flags: Flags): Instant | undefined {
	const instant = flags[LAST_BACKUP_FLAG];
	return v.is(instantSchema, instant) ? instant : undefined;
}
