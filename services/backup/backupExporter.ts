import { readContents } from '@/db/contents';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { runQuery } from '@/services/actions/runQuery';
import { setFlag } from '@/services/app/flags';

import type { Exporter } from './exportData';

/** The instant at which a JSON backup was last handed to the share sheet. */
export const LAST_BACKUP_FLAG = 'lastBackupAt';

export const backupExporter: Exporter = {
	fileNameSuffix: 'backup.json',
	mimeType: 'application/json',
	uti: 'public.json',
	isImportable: true,
	async buildText(context, now) {
		return serializeBackup({ ...(await runQuery(context, readContents)), exportedAt: now.instant });
	},
	onShared: (context, now) => setFlag(context, LAST_BACKUP_FLAG, now.instant),
};
