import { useTranslation } from 'react-i18next';

import { SnapshotList } from '@/components/backup/SnapshotList';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function SnapshotsScreen() {
	const { t } = useTranslation();
	return (
		<Screen>
			<BackHeader title={t('backup.snapshots.title')} />
			<SnapshotList />
		</Screen>
	);
}
