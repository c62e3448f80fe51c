import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { useTranslator } from '@/hooks/useTranslator';

export function FocusEmptyState() {
	const t = useTranslator();
	const router = useRouter();
	return (
		<EmptyState
			title={t('focus.empty.title')}
			message={t('focus.empty.message')}
			illustration="focus"
			action={{ label: t('common.goToToday'), color: 'actionFocus', onPress: () => router.dismissTo('/') }}
		/>
	);
}
