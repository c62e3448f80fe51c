import { useRouter } from 'expo-router';
import { useState } from 'react';

import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useLastBackupMoment } from '@/hooks/useExport';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';

import { DeleteAllDialog } from './DeleteAllDialog';

export function DataSettingsSection() {
	const t = useTranslator();
	const { formatShortDate } = useFormatter();
	const router = useRouter();
	const lastBackup = useLastBackupMoment();
	const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
	return (
		<Section title={t('backup.settings.title')}>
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
			<Row
				icon="trash"
				color="actionDelete"
				label={t('backup.deleteAll.label')}
				onPress={() => setIsDeleteDialogOpen(true)}
			/>
			{isDeleteDialogOpen && <DeleteAllDialog onClose={() => setIsDeleteDialogOpen(false)} />}
		</Section>
	);
}
