import { SnapshotList } from '@/components/backup/SnapshotList';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function SnapshotsScreen() {
	const t = useTranslator();
	return (
		<Screen>
			<BackHeader title={t('backup.snapshots.title')} />
			<SnapshotList />
		</Screen>
	);
}
