import { StyleSheet, View } from 'react-native';

import { Headline } from '@/components/ui/Headline';
import { Text } from '@/components/ui/Text';
import { useAutomaticBackup, useLastBackupMoment } from '@/hooks/useExport';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACING } from '@/styles/tokens';

export function LastBackupHeadline() {
	const t = useTranslator();
	const { formatRelativeDate, formatTime } = useFormatter();
	const lastBackup = useLastBackupMoment();
	const isAutomatic = useAutomaticBackup()?.files[0]?.createdAt === lastBackup?.instant;
	const messageKey = isAutomatic ? 'backup.automatic.lastBackupMessage' : 'backup.export.lastBackupMessage';
	return (
		<View style={styles.headline}>
			<Headline
				lines={
					lastBackup
						? [
								{ text: t('backup.export.lastBackup') },
								{ text: formatRelativeDate(lastBackup.calendarDate), color: 'actionComplete' },
							]
						: [
								{ text: t('backup.export.noBackupFirstLine'), color: 'actionPrimary' },
								{ text: t('backup.export.noBackupSecondLine') },
							]
				}
			/>
			<Text color="textMuted">
				{lastBackup ? t(messageKey, { time: formatTime(lastBackup.time) }) : t('backup.export.noBackupMessage')}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	headline: { gap: SPACING.groupGap, paddingHorizontal: SPACING.groupGap, paddingTop: SPACING.screenMargin },
});
