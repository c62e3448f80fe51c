import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';

interface DatabaseErrorScreenProps {
	hasRetried: boolean;
	onRetry: () => void;
}

export function DatabaseErrorScreen({ hasRetried, onRetry }: DatabaseErrorScreenProps) {
	const { t } = useTranslation();
	return (
		<Screen>
			<EmptyState
				title={t('shell.databaseError.title')}
				message={t('shell.databaseError.message')}
				color="actionDelete"
				action={{ label: t('common.retry'), variant: 'fill', onPress: onRetry }}
			>
				{hasRetried && (
					<Note icon="triangle-exclamation" color="actionDelete">
						{t('shell.databaseError.retryFailed')}
					</Note>
				)}
			</EmptyState>
		</Screen>
	);
}
