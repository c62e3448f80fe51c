import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { useAppContext } from '@/hooks/useAppContext';
import { useAutomaticBackup, useExport, useLastBackupMoment } from '@/hooks/useExport';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/services/actions/toasts';
import { deleteAllData } from '@/services/backup/deleteAllData';
import { backupExporter } from '@/services/backup/exportData';

import { ErrorNote } from './ErrorNote';
import { TaskDialog } from './TaskDialog';

export function DeleteAllDialog({ onClose }: { onClose: () => void }) {
	const t = useTranslator();
	const { formatInstant } = useFormatter();
	const context = useAppContext();
	const lastBackup = useLastBackupMoment();
	const automaticBackup = useAutomaticBackup();
	const { isExporting, errorMessage, startExport } = useExport();

	async function deleteAndClose() {
		await deleteAllData(context);
		onClose();
		// The language setting has just been reset, so the `t` of this render may be stale.
		showToast(context, { tone: 'delete', message: i18n.t('backup.deleteAll.deleted') });
	}

	return (
		<TaskDialog
			title={t('backup.deleteAll.title')}
			message={t('backup.deleteAll.message')}
			confirmLabel={t('backup.deleteAll.confirm')}
			color="actionDelete"
			busyLabel={t('backup.deleteAll.deleting')}
			errorMessage={t('backup.deleteAll.failed')}
			pendingLabel={isExporting ? t('backup.export.preparing') : null}
			taskName="deleteAllData"
			task={deleteAndClose}
			onClose={onClose}
		>
			<DetailRow
				leading={<Icon name="file-export" color="actionPrimary" />}
				fill="surface"
				title={t('backup.deleteAll.exportFirst')}
				detail={
					lastBackup
						? t('backup.deleteAll.lastBackup', { date: formatInstant(lastBackup.instant) })
						: t('backup.settings.noBackup')
				}
				onPress={() => startExport(backupExporter)}
			/>
			{automaticBackup && <Note icon="circle-info">{t('backup.deleteAll.automaticBackupsStay')}</Note>}
			{errorMessage !== null && <ErrorNote>{errorMessage}</ErrorNote>}
		</TaskDialog>
	);
}
