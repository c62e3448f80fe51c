import { EmptyState } from '@/components/ui/EmptyState';
import { useTranslator } from '@/hooks/useTranslator';

export function ReviewError({ onRetry }: { onRetry: () => void }) {
	const t = useTranslator();
	return (
		<EmptyState
			title={t('review.error.title')}
			message={t('review.error.message')}
			illustration="readError"
			action={{ label: t('common.retry'), onPress: onRetry }}
		/>
	);
}
