import { useRouter } from 'expo-router';

import { ActionButton } from '@/components/ui/ActionButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { BackHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { MAX_AUTOMATIC_BACKUP_COUNT } from '@/config/backup';
import { useAppContext } from '@/hooks/useAppContext';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useAutomaticBackup } from '@/hooks/useExport';
import { useTranslator } from '@/hooks/useTranslator';
import { chooseBackupDirectory, runAutomaticBackup, turnOffAutomaticBackup } from '@/services/backup/automaticBackup';

import { BusyIndicator } from './BusyIndicator';
import { ErrorNote } from './ErrorNote';
import { BackupFailureHeadline, LastBackupHeadline } from './LastBackupHeadline';

const EXPLANATIONS = [
	{ name: 'daily', icon: 'calendar-day' },
	{ name: 'offPhone', icon: 'folder-open' },
	{ name: 'restoring', icon: 'mobile-screen' },
] as const;

export function AutomaticBackupScreen() {
	const t = useTranslator();
	const router = useRouter();
	const context = useAppContext();
	const backup = useAutomaticBackup();
	const { isRunning, hasFailed, runTask } = useExclusiveTask();
	const limit = MAX_AUTOMATIC_BACKUP_COUNT;
	const chooseDirectory = () => runTask(() => chooseBackupDirectory(context));

	function renderActions() {
		if (isRunning) return <BusyIndicator label={t('backup.automatic.backingUp')} />;
		if (backup && backup.failure !== 'directoryMissing') {
			const runBackup = () => runTask(() => runAutomaticBackup(context));
			return <ActionButton icon="shield-halved" label={t('backup.automatic.backUpNow')} onPress={runBackup} />;
		}
		return [
			<ActionButton
				key="export"
				label={t('backup.automatic.exportOnce')}
				variant="outline"
				color="textMuted"
				onPress={() => router.navigate('/export')}
			/>,
			<ActionButton key="choose" label={t('backup.automatic.chooseDirectory')} onPress={chooseDirectory} />,
		];
	}

	return (
		<Screen>
			<BackHeader title={t('backup.automatic.title')} />
			<ScreenScrollView>
				{backup?.failure ? <BackupFailureHeadline failure={backup.failure} /> : <LastBackupHeadline />}
				{backup && (
					<Section title={t('backup.automatic.destination')}>
						<Row
							icon="folder"
							label={t('backup.automatic.directory')}
							value={backup.directory.name ?? t('backup.automatic.unnamedDirectory')}
							onPress={chooseDirectory}
						/>
						<Row
							icon="box-archive"
							label={t('backup.automatic.fileCount')}
							value={t('backup.automatic.fileCountValue', { fileCount: backup.files.length, limit })}
						/>
						<Row
							icon="power-off"
							color="actionDelete"
							label={t('backup.automatic.turnOff')}
							note={t('backup.automatic.turnOffNote')}
							onPress={() => void turnOffAutomaticBackup(context)}
						/>
					</Section>
				)}
				<Section title={t('backup.automatic.howItWorks')}>
					{EXPLANATIONS.map(({ name, icon }) => (
						<DetailRow
							key={name}
							leading={<Icon name={icon} color="textMuted" />}
							title={t(`backup.automatic.${name}`)}
							detail={t(`backup.automatic.${name}Description`, { limit })}
						/>
					))}
				</Section>
			</ScreenScrollView>
			{hasFailed && <ErrorNote>{t('backup.automatic.pickFailed')}</ErrorNote>}
			<SegmentBar roundEdge="bottom">{renderActions()}</SegmentBar>
		</Screen>
	);
}
