import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useTranslator } from '@/hooks/useTranslator';

export function NotFoundScreen() {
	const t = useTranslator();
	const router = useRouter();
	return (
		<Screen>
			<EmptyState
				title={t('shell.notFound.title')}
				message={t('shell.notFound.message')}
				illustration="notFound"
				action={{ label: t('common.goToToday'), variant: 'fill', onPress: () => router.dismissTo('/') }}
			/>
		</Screen>
	);
}
