import { MissingCardState } from '@/components/editor/MissingCardState';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useCard } from '@/hooks/useCard';
import { useTranslator } from '@/hooks/useTranslator';

import { LocationForm } from './LocationForm';

export function LocationPicker({ cardId }: { cardId: string }) {
	const t = useTranslator();
	const { state, card } = useCard(cardId);
	return (
		<Screen>
			<BackHeader title={t('location.title')} />
			{card && <LocationForm key={card.id} card={card} />}
			{state === 'missing' && <MissingCardState />}
		</Screen>
	);
}
