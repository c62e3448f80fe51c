import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<Screen>
			<EmptyState
				title={t('shell.notFound.title')}
				message={t('shell.notFound.message')}
				color="priorityNone"
				action={{ label: t('common.goToToday'), variant: 'fill', onPress: () => router.dismissTo('/') }}
			/>
		</Screen>
	);
}
