import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/Dialog';
import { DELETED_CARD_RETENTION_DAYS } from '@/config/defaults';
import { useAppContext } from '@/hooks/useAppContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useTranslator } from '@/hooks/useTranslator';
import { purgeCard } from '@/services/cards/purgeCards';
import { listDeletedCards } from '@/services/cards/softDeleteCard';
import type { Card } from '@/types/card';

import { DeletedCardRow } from './DeletedCardRow';
import { InactiveCardsScreen } from './InactiveCardsScreen';

export function DeletedCardsScreen() {
	const t = useTranslator();
	const context = useAppContext();
	const cards = useDatabaseQuery(listDeletedCards);
	const [cardToPurge, setCardToPurge] = useState<Card | null>(null);

	function confirmPurge(card: Card) {
		setCardToPurge(null);
		void purgeCard(context, card.id);
	}

	return (
		<InactiveCardsScreen
			title={t('deck.deleted.title')}
			explanation={t('deck.deleted.explanation', { dayCount: DELETED_CARD_RETENTION_DAYS })}
			emptyTitle={t('deck.deleted.emptyTitle')}
			emptyMessage={t('deck.deleted.emptyMessage', { dayCount: DELETED_CARD_RETENTION_DAYS })}
			illustration="deleted"
			items={cards}
			renderRow={card => <DeletedCardRow card={card} onPurge={() => setCardToPurge(card)} />}
		>
			{cardToPurge && (
				<ConfirmDialog
					title={t('deck.deleted.purgeTitle')}
					message={t('deck.deleted.purgeMessage', { title: cardToPurge.title })}
					confirmLabel={t('deck.deleted.purge')}
					color="actionDelete"
					onConfirm={() => confirmPurge(cardToPurge)}
					onClose={() => setCardToPurge(null)}
				/>
			)}
		</InactiveCardsScreen>
	);
}
