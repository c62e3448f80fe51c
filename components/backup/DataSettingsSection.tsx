import { useRouter } from 'expo-router';
import { useState } from 'react';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useAutomaticBackup, useLastBackupMoment } from '@/hooks/useExport';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { BACKUP_ROUTE } from '@/services/backup/backupNotice';

import { DeleteAllDialog } from './DeleteAllDialog';
import { ErrorLogSheet } from './ErrorLog';

export function DataSettingsSection() {
	const t = useTranslator();
	const { formatShortDate } = useFormatter();
	const router = useRouter();
	const lastBackup = useLastBackupMoment();
	const automaticBackup = useAutomaticBackup();
	const backupStatus = automaticBackup?.failure ? 'failing' : automaticBackup ? 'on' : 'off';
	const [isErrorLogOpen, setIsErrorLogOpen] = useState(false);
	const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
	return (
		<Section title={t('backup.settings.title')}>
			<Row
				icon="shield-halved"
				iconColor={automaticBackup?.failure ? 'actionDelete' : undefined}
				label={t('backup.automatic.title')}
				value={t(`backup.automatic.status.${backupStatus}`)}
				onPress={() => router.navigate(BACKUP_ROUTE)}
			/>
			<Row
				icon="file-export"
				label={t('backup.export.title')}
				value={
					lastBackup
						? t('backup.settings.lastBackup', { date: formatShortDate(lastBackup.calendarDate) })
						: t('backup.settings.noBackup')
				}
				onPress={() => router.navigate('/export')}
			/>
			<Row
				icon="file-import"
				label={t('importing.title')}
				value={t('backup.settings.importFormats')}
				onPress={() => router.navigate('/import')}
			/>
			<Row icon="clock-rotate-left" label={t('backup.snapshots.title')} onPress={() => router.navigate('/snapshots')} />
			<Row icon="bug" label={t('backup.errorLog.title')} onPress={() => setIsErrorLogOpen(true)} />
			<Row
				icon="trash"
				color="actionDelete"
				label={t('backup.deleteAll.label')}
				onPress={() => setIsDeleteDialogOpen(true)}
			/>
			{isErrorLogOpen && <ErrorLogSheet onClose={() => setIsErrorLogOpen(false)} />}
			{isDeleteDialogOpen && <DeleteAllDialog onClose={() => setIsDeleteDialogOpen(false)} />}
		</Section>
	);
}
