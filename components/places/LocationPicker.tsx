import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useCard } from '@/hooks/useCard';
import { useGoBack } from '@/hooks/useGoBack';

import { LocationForm } from './LocationForm';

export function LocationPicker({ cardId }: { cardId: string }) {
	const { t } = useTranslation();
	const goBack = useGoBack();
	const { state, card } = useCard(cardId);
	return (
		<Screen>
			<BackHeader title={t('places.title')} />
			{card && <LocationForm key={card.id} card={card} />}
			{state === 'missing' && (
				<EmptyState
					title={t('editor.missing.title')}
					message={t('editor.missing.message')}
					action={{ label: t('common.close'), onPress: goBack }}
				/>
			)}
		</Screen>
	);
}
