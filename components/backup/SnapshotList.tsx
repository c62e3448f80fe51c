import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useGoBack } from '@/hooks/useGoBack';
import { useSnapshots } from '@/hooks/useSnapshots';
import { useTranslator } from '@/hooks/useTranslator';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/services/actions/toasts';
import { restoreSnapshot } from '@/services/backup/importBackup';
import { SPACING } from '@/styles/tokens';
import type { DatabaseSnapshot } from '@/types/backup';

import { SnapshotRow } from './SnapshotRow';
import { TaskDialog } from './TaskDialog';

export function SnapshotList() {
	const t = useTranslator();
	const { formatInstant } = useFormatter();
	const context = useAppContext();
	const goBack = useGoBack();
	const { snapshots, reload } = useSnapshots();
	const [selectedSnapshot, setSelectedSnapshot] = useState<DatabaseSnapshot | null>(null);

	async function restoreSelection(snapshot: DatabaseSnapshot) {
		await restoreSnapshot(context, snapshot).finally(reload);
		setSelectedSnapshot(null);
		showToast(context, { tone: 'complete', message: i18n.t('backup.snapshots.restored') });
	}

	if (snapshots === 'loading') return null;
	if (snapshots === 'failed') {
		return (
			<EmptyState
				title={t('backup.snapshots.errorTitle')}
				message={t('backup.snapshots.errorMessage')}
				illustration="readError"
				action={{ label: t('common.retry'), onPress: reload }}
			/>
		);
	}
	if (snapshots.length === 0) {
		return (
			<EmptyState
				title={t('backup.snapshots.emptyTitle')}
				message={t('backup.snapshots.emptyMessage')}
				illustration="snapshots"
				action={{ label: t('common.done'), onPress: goBack }}
			/>
		);
	}
	return (
		<ScreenScrollView>
			<Text color="textMuted" style={styles.introduction}>
				{t('backup.snapshots.introduction')}
			</Text>
			<Section>
				{snapshots.map(snapshot => (
					<SnapshotRow key={snapshot.fileName} snapshot={snapshot} onPress={() => setSelectedSnapshot(snapshot)} />
				))}
			</Section>
			{selectedSnapshot && (
				<TaskDialog
					title={t('backup.snapshots.confirmTitle', { date: formatInstant(selectedSnapshot.createdAt) })}
					message={t('backup.snapshots.confirmMessage')}
					confirmLabel={t('backup.snapshots.restore')}
					color="actionComplete"
					busyLabel={t('backup.snapshots.restoring')}
					errorMessage={t('backup.snapshots.restoreFailed')}
					taskName="restoreSnapshot"
					task={() => restoreSelection(selectedSnapshot)}
					onClose={() => setSelectedSnapshot(null)}
				/>
			)}
		</ScreenScrollView>
	);
}

const styles = StyleSheet.create({
	introduction: { paddingHorizontal: SPACING.inset, paddingVertical: SPACING.groupGap },
});
