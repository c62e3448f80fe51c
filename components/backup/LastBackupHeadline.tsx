import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcements';
import { Headline } from '@/components/ui/Headline';
import { Text } from '@/components/ui/Text';
import { MAX_IMPORT_FILE_MEGABYTES } from '@/config/limits';
import { useAppStore } from '@/hooks/useAppStore';
import { useAutomaticBackup, useLastBackupMoment } from '@/hooks/useExport';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import type { AutomaticBackup } from '@/lib/backup/backupFlags';
import { selectBackupNotice } from '@/services/backup/backupNotice';
import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';

function BackupHeadline({ lines, message }: { lines: { text: string; color?: ColorName }[]; message: string }) {
	useAnnouncement(message);
	return (
		<View style={styles.headline}>
			<Headline lines={lines} />
			<Text color="textMuted">{message}</Text>
		</View>
	);
}

export function BackupFailureHeadline({ failure }: { failure: NonNullable<AutomaticBackup['failure']> }) {
	const t = useTranslator();
	return (
		<BackupHeadline
			lines={[
				{ text: t('backup.automatic.failureFirstLine') },
				{ text: t('backup.automatic.failureSecondLine'), color: 'actionDelete' },
			]}
			message={t(`backup.automatic.failures.${failure}`, { limit: MAX_IMPORT_FILE_MEGABYTES })}
		/>
	);
}

export function LastBackupHeadline() {
	const t = useTranslator();
	const { formatRelativeDate, formatTime } = useFormatter();
	const lastBackup = useLastBackupMoment();
	const automaticBackup = useAutomaticBackup();
	const isDue = useAppStore(selectBackupNotice) === 'due';
	if (lastBackup === null) {
		return (
			<BackupHeadline
				lines={[
					{ text: t('backup.export.noBackupFirstLine'), color: 'actionPrimary' },
					{ text: t('backup.export.noBackupSecondLine') },
				]}
				message={t('backup.export.noBackupMessage')}
			/>
		);
	}
	const origin = automaticBackup?.files[0]?.createdAt === lastBackup.instant ? 'automatic' : 'export';
	return (
		<BackupHeadline
			lines={[
				{ text: t('backup.export.lastBackup') },
				{ text: formatRelativeDate(lastBackup.calendarDate), color: isDue ? 'actionPrimary' : 'actionComplete' },
			]}
			message={
				isDue
					? t('backup.export.noBackupMessage')
					: t(`backup.${origin}.lastBackupMessage`, { time: formatTime(lastBackup.time) })
			}
		/>
	);
}

const styles = StyleSheet.create({
	headline: { gap: SPACING.groupGap, paddingHorizontal: SPACING.groupGap, paddingTop: SPACING.screenMargin },
});
