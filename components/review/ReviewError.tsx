import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function ReviewError({ onRetry }: { onRetry: () => void }) {
	const { t } = useTranslation();
	return (
		<EmptyState
			title={t('review.error.title')}
			message={t('review.error.message')}
			color="actionDelete"
			action={{ label: t('common.retry'), onPress: onRetry }}
		/>
	);
}
