import { LAST_BACKUP_FLAG } from '@/config/backup';
import { readContents } from '@/db/contents';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { runQuery } from '@/services/actions/runQuery';
import { setFlag } from '@/services/app/flags';

import type { Exporter } from './exportData';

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
