import { MAX_IMPORT_FILE_BYTES } from '@/config/limits';
import { readContents } from '@/db/contents';
import { readAllRows } from '@/db/rowSet';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { createMoment } from '@/lib/dates/localTime';
import { exportMarkdown } from '@/lib/export/exportMarkdown';
import { listDeadlineCards } from '@/lib/export/listDeadlineCards';
import { addRows, createEmptyTables } from '@/lib/tables/addRows';
import { i18n } from '@/locales/i18n';
import { selectLocale } from '@/store/selectors';
import type { ExportFormat } from '@/types/backup';
import type { Moment } from '@/types/dates';

import { runQuery } from '@/services/actions/runQuery';
import type { AppContext } from '@/services/app/AppContext';
import { setFlag } from '@/services/app/flags';

/** The instant at which a JSON backup was last handed to the share sheet. */
export const LAST_BACKUP_FLAG = 'lastBackupAt';

export type ExportOutcome = 'shared' | 'noDeadlines' | 'tooLarge' | 'failed';

const FILE_TYPES = {
	json: { suffix: 'backup.json', mimeType: 'application/json', uti: 'public.json', isImportable: true },
	csv: { suffix: 'cards.csv', mimeType: 'text/csv', uti: 'public.comma-separated-values-text', isImportable: true },
	markdown: { suffix: 'cards.md', mimeType: 'text/markdown', uti: 'net.daringfireball.markdown', isImportable: false },
	ical: { suffix: 'deadlines.ics', mimeType: 'text/calendar', uti: 'com.apple.ical.ics', isImportable: false },
} satisfies Record<ExportFormat, unknown>;

/** Returns null for an iCal file without events. The CSV and iCal libraries are loaded on first use. */
async function buildFileText(context: AppContext, format: ExportFormat, now: Moment): Promise<string | null> {
	switch (format) {
		case 'json':
			return serializeBackup({ ...(await runQuery(context, readContents)), exportedAt: now.instant });
		case 'csv': {
			const { exportCsv } = await import('@/lib/export/exportCsv');
			return exportCsv(await runQuery(context, readAllRows));
		}
		case 'markdown': {
			const contents = await runQuery(context, readContents);
			const tables = addRows(createEmptyTables(contents.settings), contents);
			return exportMarkdown(tables, now.date, selectLocale(context.store.getState()));
		}
		case 'ical': {
			const { exportIcal } = await import('@/lib/export/exportIcal');
			const cards = listDeadlineCards(context.store.getState().tables, now.date);
			return cards.length > 0 ? exportIcal(cards, i18n.t('backup.files.calendarName')) : null;
		}
	}
}

/** Writes the data in `format` and opens the share sheet. A file that import would refuse for its size is not shared. */
export async function exportData(context: AppContext, format: ExportFormat): Promise<ExportOutcome> {
	const { suffix, mimeType, uti, isImportable } = FILE_TYPES[format];
	const now = createMoment(context.adapters.clock.getNow());
	try {
		const text = await buildFileText(context, format, now);
		if (text === null) return 'noDeadlines';
		const bytes = new TextEncoder().encode(text);
		if (isImportable && bytes.length > MAX_IMPORT_FILE_BYTES) return 'tooLarge';
		await context.adapters.fileSharer.shareFile({ name: `handful-${now.date}-${suffix}`, bytes, mimeType, uti });
	} catch {
		return 'failed';
	}
	if (format === 'json') await setFlag(context, LAST_BACKUP_FLAG, now.instant);
	return 'shared';
}
