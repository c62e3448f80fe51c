import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useGoBack } from '@/hooks/useGoBack';

/** The content of a route whose card id matches no card. */
export function MissingCardState() {
	const { t } = useTranslation();
	const goBack = useGoBack();
	return (
		<EmptyState
			title={t('editor.missing.title')}
			message={t('editor.missing.message')}
			color="priorityNone"
			action={{ label: t('common.close'), onPress: goBack }}
		/>
	);
}
