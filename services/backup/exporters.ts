import { readContents, readAllRows } from '@/db/rowSet';
import { exportCsv } from '@/lib/export/exportCsv';
import { exportIcal, listDeadlineCards } from '@/lib/export/exportIcal';
import { exportMarkdown } from '@/lib/export/exportMarkdown';
import { checkCsvSize } from '@/lib/import/checkCsvSize';
import { addRows, createEmptyTables } from '@/lib/tables/addRows';
import { i18n } from '@/locales/i18n';
import { runQuery } from '@/services/actions/runQuery';
import { selectLocale } from '@/store/selectors';
import type { ExportFormat } from '@/types/backup';

import { backupExporter, type Exporter } from './exportData';

/** Only the export screen imports this module, so the CSV and iCal libraries load when that route first opens. */
export const EXPORTERS: Record<ExportFormat, Exporter> = {
	json: backupExporter,
	markdown: {
		fileNameSuffix: 'cards.md',
		mimeType: 'text/markdown',
		uti: 'net.daringfireball.markdown',
		isImportable: false,
		async buildText(context, now) {
			const contents = await runQuery(context, readContents);
			const tables = addRows(createEmptyTables(contents.settings), contents);
			return exportMarkdown(tables, now.planningDate, selectLocale(context.store.getState()));
		},
	},
	csv: {
		fileNameSuffix: 'cards.csv',
		mimeType: 'text/csv',
		uti: 'public.comma-separated-values-text',
		isImportable: true,
		async buildText(context) {
			const rows = await runQuery(context, readAllRows);
			const text = exportCsv(rows);
			checkCsvSize(new TextEncoder().encode(text).length, rows.cards.length + rows.rules.length, rows.steps.length);
			return text;
		},
	},
	ical: {
		fileNameSuffix: 'deadlines.ics',
		mimeType: 'text/calendar',
		uti: 'com.apple.ical.ics',
		isImportable: false,
		async buildText({ store }, now) {
			const cards = listDeadlineCards(store.getState().tables, now.planningDate);
			return cards.length > 0 ? exportIcal(cards, i18n.t('backup.files.calendarName')) : null;
		},
	},
};
