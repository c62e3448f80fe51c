import { BACKUP_NOTICE_DAYS, BACKUP_NOTICE_MIN_CARD_COUNT } from '@/config/backup';
import { getAutomaticBackup, getDeckSummary, getLastBackupInstant } from '@/lib/backup/backupFlags';
import { addDays, countDaysBetween, toLocalDate } from '@/lib/dates/localDate';
import type { AppState } from '@/store/appStore';

/** The screen on which either notice is resolved. */
export const BACKUP_ROUTE = '/backup';

function isBackupDue({ flags, tables, calendarDate }: AppState): boolean {
	const summary = getDeckSummary(flags);
	if (Math.max(tables.cards.size, summary?.cardCount ?? 0) < BACKUP_NOTICE_MIN_CARD_COUNT) return false;

	const lastBackupAt = getLastBackupInstant(flags);
	if (lastBackupAt !== undefined) {
		// A backup dated by a clock that was ahead must not silence the notice until that date.
		return Math.abs(countDaysBetween(toLocalDate(new Date(lastBackupAt)), calendarDate)) >= BACKUP_NOTICE_DAYS;
	}
	// Without any backup, the days count from the oldest card.
	const cutoffDate = addDays(calendarDate, 1 - BACKUP_NOTICE_DAYS);
	if (summary?.firstCreatedAt && summary.firstCreatedAt < cutoffDate) return true;
	for (const card of tables.cards.values()) if (card.createdAt < cutoffDate) return true;
	return false;
}

/** Returns what Today must say about backups, or null if nothing. */
export function selectBackupNotice(state: AppState): 'due' | 'failing' | null {
	const automaticBackup = getAutomaticBackup(state.flags);
	if (automaticBackup?.failure) return 'failing';
	if (automaticBackup && !automaticBackup.hasPendingChanges) return null;
	return isBackupDue(state) ? 'due' : null;
}
