import { useTranslation } from 'react-i18next';

import { ExportForm } from '@/components/backup/ExportForm';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function ExportScreen() {
	const { t } = useTranslation();
	return (
		<Screen>
			<BackHeader title={t('backup.export.title')} />
			<ExportForm />
		</Screen>
	);
}
