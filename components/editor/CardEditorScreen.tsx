import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useCard } from '@/hooks/useCard';
import { useGoBack } from '@/hooks/useGoBack';

import { CardEditor } from './CardEditor';

export function CardEditorScreen({ cardId }: { cardId: string }) {
	const { t } = useTranslation();
	const goBack = useGoBack();
	const lookup = useCard(cardId);
	if (lookup.state === 'found') return <CardEditor card={lookup.card} steps={lookup.steps} />;
	return (
		<Screen>
			<BackHeader title={t('editor.heading')} />
			{lookup.state === 'missing' && (
				<EmptyState
					title={t('editor.missing.title')}
					message={t('editor.missing.message')}
					color="priorityNone"
					action={{ label: t('common.close'), onPress: goBack }}
				/>
			)}
		</Screen>
	);
}
