import { useState } from 'react';

import { MAX_IMPORT_FILE_MEGABYTES } from '@/config/limits';
import { getAutomaticBackup, getLastBackupInstant, type AutomaticBackup } from '@/lib/backup/backupFlags';
import { createMoment } from '@/lib/dates/localTime';
import { exportData, type Exporter, type ExportOutcome } from '@/services/backup/exportData';
import type { Moment } from '@/types/dates';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';
import { useExclusiveTask } from './useExclusiveTask';
import { useTranslator } from './useTranslator';

export function useLastBackupMoment(): Moment | null {
	const instant = useAppStore(state => getLastBackupInstant(state.flags));
	return instant === undefined ? null : createMoment(new Date(instant));
}

/** Returns undefined while the automatic backup is off. */
export function useAutomaticBackup(): AutomaticBackup | undefined {
	return getAutomaticBackup(useAppStore(state => state.flags));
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
	const isProblem = outcome !== null && outcome !== 'shared' && outcome !== 'cancelled';
	return {
		isExporting: isRunning,
		errorMessage: isProblem ? t(`backup.export.problems.${outcome}`, { limit }) : null,
		clearError: () => setOutcome(null),
		startExport,
	};
}
