import { EmptyState } from '@/components/ui/EmptyState';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslator } from '@/hooks/useTranslator';

/** The content of a route whose card id matches no card. */
export function MissingCardState() {
	const t = useTranslator();
	const goBack = useGoBack();
	return (
		<EmptyState
			title={t('editor.missing.title')}
			message={t('editor.missing.message')}
			illustration="missingCard"
			action={{ label: t('common.close'), onPress: goBack }}
		/>
	);
}
