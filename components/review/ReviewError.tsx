import { EmptyState } from '@/components/ui/EmptyState';
import { useTranslator } from '@/hooks/useTranslator';

export function ReviewError({ onRetry }: { onRetry: () => void }) {
	const t = useTranslator();
	return (
		<EmptyState
			title={t('review.error.title')}
			message={t('review.error.message')}
			color="actionDelete"
			action={{ label: t('common.retry'), onPress: onRetry }}
		/>
	);
}
