import { ExportForm } from '@/components/backup/ExportForm';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export default function ExportScreen() {
	const t = useTranslator();
	return (
		<Screen>
			<BackHeader title={t('backup.export.title')} />
			<ExportForm />
		</Screen>
	);
}
