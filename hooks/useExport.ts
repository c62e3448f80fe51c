import { useState } from 'react';

import { MAX_IMPORT_FILE_MEGABYTES } from '@/config/limits';
import { createMoment } from '@/lib/dates/localTime';
import { LAST_BACKUP_FLAG } from '@/services/backup/backupExporter';
import { exportData, type Exporter, type ExportOutcome } from '@/services/backup/exportData';
import type { Moment } from '@/types/dates';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';
import { useExclusiveTask } from './useExclusiveTask';
import { useTranslator } from './useTranslator';

export function useLastBackupMoment(): Moment | null {
	const instant = useAppStore(state => state.flags[LAST_BACKUP_FLAG]);
	return instant === undefined ? null : createMoment(new Date(instant));
}

export function useExport() {
	const t = useTranslator();
	const context = useAppContext();
	const { isRunning, runTask } = useExclusiveTask();
	const [outcome, setOutcome] = useState<ExportOutcome | null>(null);

	function startExport(exporter: Exporter) {
		setOutcome(null);
		runTask(async () => setOutcome(await exportData(context, exporter)));
	}

	const limit = MAX_IMPORT_FILE_MEGABYTES;
	return {
		isExporting: isRunning,
		errorMessage: outcome === null || outcome === 'shared' ? null : t(`backup.export.problems.${outcome}`, { limit }),
		clearError: () => setOutcome(null),
		startExport,
	};
}
