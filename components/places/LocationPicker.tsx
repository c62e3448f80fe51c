import { useTranslation } from 'react-i18next';

import { MissingCardState } from '@/components/editor/MissingCardState';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useCard } from '@/hooks/useCard';

import { LocationForm } from './LocationForm';

export function LocationPicker({ cardId }: { cardId: string }) {
	const { t } = useTranslation();
	const { state, card } = useCard(cardId);
	return (
		<Screen>
			<BackHeader title={t('places.title')} />
			{card && <LocationForm key={card.id} card={card} />}
			{state === 'missing' && <MissingCardState />}
		</Screen>
	);
}
