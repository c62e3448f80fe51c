import { useEffect, useState } from 'react';

import { describeImportError } from '@/components/import/describeImportError';
import { ActionButton } from '@/components/ui/ActionButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useAdapters } from '@/hooks/useAdapters';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useFormatter } from '@/hooks/useFormatter';
import { useSnapshots } from '@/hooks/useSnapshots';
import { useTranslator } from '@/hooks/useTranslator';
import { ImportError } from '@/lib/import/ImportError';
import { pickBackupFile, readSalvageableContents, recoverDatabase } from '@/services/backup/recoverDatabase';
import { readSnapshot } from '@/services/backup/snapshots';
import type { Backup, DatabaseSnapshot } from '@/types/backup';

import { BusyIndicator } from './BusyIndicator';
import { ErrorNote } from './ErrorNote';
import { SnapshotRow } from './SnapshotRow';
import { TaskDialog } from './TaskDialog';

/** What the user is asked to confirm. */
interface RecoveryChoice {
	title: string;
	message: string;
	/** Null starts with an empty deck. */
	readBackup: (() => Promise<Backup>) | null;
}

interface RecoverySheetProps {
	/** Called once the database file has been replaced. The caller starts the app again. */
	onRecovered: () => void;
	onClose: () => void;
}

/** Offers every source of a new database file. It uses the adapters only, not the running app. */
export function RecoverySheet({ onRecovered, onClose }: RecoverySheetProps) {
	const t = useTranslator();
	const { formatInstant } = useFormatter();
	const adapters = useAdapters();
	const { snapshots } = useSnapshots();
	const fileTask = useExclusiveTask();
	const [salvage, setSalvage] = useState<Backup | null | 'loading'>('loading');
	const [fileErrorMessage, setFileErrorMessage] = useState<string | null>(null);
	const [choice, setChoice] = useState<RecoveryChoice | null>(null);
	useEffect(() => void readSalvageableContents(adapters).then(setSalvage), [adapters]);

	const formatCardCount = (backup: Backup) => t('common.cardCount', { count: backup.cards.length });

	function chooseSalvage(backup: Backup) {
		const texts = { title: t('backup.recovery.salvageTitle'), message: t('backup.recovery.salvageMessage') };
		setChoice({ ...texts, readBackup: async () => backup });
	}

	function chooseSnapshot(snapshot: DatabaseSnapshot) {
		setChoice({
			title: t('backup.snapshots.confirmTitle', { date: formatInstant(snapshot.createdAt) }),
			message: t('backup.recovery.confirmMessage'),
			readBackup: () => readSnapshot(adapters, snapshot),
		});
	}

	function describeFileError(error: unknown): string {
		if (!(error instanceof ImportError)) return t('backup.recovery.fileFailed');
		return error.code === 'notBackup' ? t('backup.recovery.notBackup') : describeImportError(error, t);
	}

	async function chooseFile() {
		setFileErrorMessage(null);
		try {
			const backup = await pickBackupFile(adapters);
			if (backup === null) return;
			setChoice({
				title: t('backup.recovery.fileTitle', { date: formatInstant(backup.exportedAt) }),
				message: `${formatCardCount(backup)}\n${t('backup.recovery.confirmMessage')}`,
				readBackup: async () => backup,
			});
		} catch (error) {
			setFileErrorMessage(describeFileError(error));
		}
	}

	function chooseEmptyDeck() {
		const texts = { title: t('backup.recovery.startEmptyTitle'), message: t('backup.recovery.startEmptyMessage') };
		setChoice({ ...texts, readBackup: null });
	}

	async function recoverFromChoice({ readBackup }: RecoveryChoice) {
		await recoverDatabase(adapters, readBackup && (await readBackup()));
		onRecovered();
	}

	// The damaged file is open until the check ends, so the sheet offers nothing and stays open until then.
	if (salvage === 'loading' || snapshots === 'loading') {
		const indicator = <BusyIndicator label={t('backup.recovery.checking')} />;
		return <Sheet title={t('backup.recovery.title')} actions={indicator} onClose={() => undefined} />;
	}
	return (
		<>
			<Sheet
				title={t('backup.recovery.title')}
				message={snapshots.length === 0 ? t('backup.recovery.none') : undefined}
				actions={
					fileTask.isRunning ? (
						<BusyIndicator label={t('backup.recovery.reading')} />
					) : (
						<ActionButton label={t('common.cancel')} variant="outline" color="textMuted" onPress={() => onClose()} />
					)
				}
				onClose={onClose}
			>
				<Section>
					{salvage && (
						<DetailRow
							leading={<Icon name="life-ring" color="actionComplete" />}
							fill="surface"
							title={t('backup.recovery.salvage')}
							detail={t('backup.recovery.salvageDescription', { cardCount: formatCardCount(salvage) })}
							onPress={() => chooseSalvage(salvage)}
						/>
					)}
					<DetailRow
						leading={<Icon name="box-archive" color="actionPrimary" />}
						fill="surface"
						title={t('backup.recovery.file')}
						detail={t('backup.recovery.fileDescription')}
						onPress={() => fileTask.runTask(chooseFile)}
					/>
				</Section>
				{fileErrorMessage !== null && <ErrorNote>{fileErrorMessage}</ErrorNote>}
				{snapshots === 'failed' && <ErrorNote>{t('backup.snapshots.errorMessage')}</ErrorNote>}
				{snapshots !== 'failed' && snapshots.length > 0 && (
					<Section title={t('backup.snapshots.title')}>
						{snapshots.map(snapshot => (
							<SnapshotRow
								key={snapshot.fileName}
								snapshot={snapshot}
								fill="surface"
								onPress={() => chooseSnapshot(snapshot)}
							/>
						))}
					</Section>
				)}
				<DetailRow
					leading={<Icon name="file" color="textMuted" />}
					fill="surface"
					title={t('backup.recovery.startEmpty')}
					detail={t('backup.recovery.startEmptyDescription')}
					onPress={chooseEmptyDeck}
				/>
			</Sheet>
			{choice && (
				<TaskDialog
					title={choice.title}
					message={choice.message}
					confirmLabel={choice.readBackup ? t('backup.snapshots.restore') : t('backup.recovery.start')}
					color={choice.readBackup ? 'actionComplete' : 'actionDelete'}
					busyLabel={t('backup.snapshots.restoring')}
					errorMessage={t('backup.recovery.failed')}
					taskName="recoverDatabase"
					task={() => recoverFromChoice(choice)}
					onClose={() => setChoice(null)}
				/>
			)}
		</>
	);
}
