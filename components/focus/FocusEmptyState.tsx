import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function FocusEmptyState() {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<EmptyState
			title={t('focus.empty.title')}
			message={t('focus.empty.message')}
			color="actionFocus"
			action={{ label: t('common.goToToday'), color: 'actionFocus', onPress: () => router.dismissTo('/') }}
		/>
	);
}
