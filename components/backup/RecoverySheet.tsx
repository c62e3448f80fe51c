import { useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormatter } from '@/hooks/useFormatter';
import { useSnapshots } from '@/hooks/useSnapshots';
import { useTranslator } from '@/hooks/useTranslator';
import { recoverDatabase } from '@/services/backup/restoreSnapshot';
import type { DatabaseSnapshot } from '@/types/backup';

import { ErrorNote } from './ErrorNote';
import { SnapshotRow } from './SnapshotRow';
import { TaskDialog } from './TaskDialog';

interface RecoverySheetProps {
	/** Called once the database file has been replaced. The caller starts the app again. */
	onRecovered: () => void;
	onClose: () => void;
}

/** Offers the restore points on the database error screen. It uses the adapters only, not the running app. */
export function RecoverySheet({ onRecovered, onClose }: RecoverySheetProps) {
	const t = useTranslator();
	const { formatInstant } = useFormatter();
	const adapters = useAdapters();
	const { snapshots } = useSnapshots();
	const [selection, setSelection] = useState<DatabaseSnapshot | 'empty' | null>(null);

	function renderDialog(snapshot: DatabaseSnapshot | null) {
		const texts = snapshot
			? {
					title: t('backup.snapshots.confirmTitle', { date: formatInstant(snapshot.createdAt) }),
					message: t('backup.recovery.confirmMessage'),
					confirmLabel: t('backup.snapshots.restore'),
					errorMessage: t('backup.snapshots.restoreFailed'),
				}
			: {
					title: t('backup.recovery.startEmptyTitle'),
					message: t('backup.recovery.startEmptyMessage'),
					confirmLabel: t('backup.recovery.start'),
					errorMessage: t('errors.writeFailed'),
				};
		return (
			<TaskDialog
				{...texts}
				color={snapshot ? 'actionComplete' : 'actionDelete'}
				busyLabel={t('backup.snapshots.restoring')}
				task={() => recoverDatabase(adapters, snapshot).then(onRecovered)}
				onClose={() => setSelection(null)}
			/>
		);
	}

	if (snapshots === 'loading') return null;
	return (
		<>
			<Sheet
				title={t('backup.recovery.title')}
				message={snapshots.length === 0 ? t('backup.recovery.none') : undefined}
				actions={
					<ActionButton label={t('common.cancel')} variant="outline" color="textMuted" onPress={() => onClose()} />
				}
				onClose={onClose}
			>
				{snapshots === 'failed' ? (
					<ErrorNote>{t('backup.snapshots.errorMessage')}</ErrorNote>
				) : (
					<Section>
						{snapshots.map(snapshot => (
							<SnapshotRow
								key={snapshot.fileName}
								snapshot={snapshot}
								fill="surface"
								onPress={() => setSelection(snapshot)}
							/>
						))}
					</Section>
				)}
				<DetailRow
					leading={<Icon name="file" color="textMuted" />}
					fill="surface"
					title={t('backup.recovery.startEmpty')}
					detail={t('backup.recovery.startEmptyDescription')}
					onPress={() => setSelection('empty')}
				/>
			</Sheet>
			{selection !== null && renderDialog(selection === 'empty' ? null : selection)}
		</>
	);
}
