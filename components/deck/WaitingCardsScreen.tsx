import { useState } from 'react';

import { SelectableCardRow } from '@/components/selection/SelectableCardRow';
import { useCardSelection } from '@/components/selection/useCardSelection';
import { IconButton } from '@/components/ui/IconButton';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { isSnoozed } from '@/lib/cards/cardState';
import { listWaitingGroups } from '@/lib/deck/listWaitingGroups';
import type { Card } from '@/types/card';

import { DelegateSheet } from './DelegateSheet';
import { InactiveCardsScreen } from './InactiveCardsScreen';

export function WaitingCardsScreen() {
	const t = useTranslator();
	const { formatDate, today } = useFormatter();
	const groups = useTables(listWaitingGroups);
	const selection = useCardSelection(groups.flatMap(group => group.cards));
	const [editedCard, setEditedCard] = useState<Card | null>(null);

	function renderRow(card: Card) {
		const followUpDate = isSnoozed(card, today) ? card.snoozeUntil : null;
		return (
			<SelectableCardRow
				card={card}
				detail={
					followUpDate
						? t('deck.waiting.followUpOn', { date: formatDate(followUpDate) })
						: t('deck.waiting.followUpNow')
				}
				trailing={
					<IconButton
						label={t('deck.waiting.changeFollowUp', { title: card.title })}
						icon="user-clock"
						color={followUpDate ? 'actionSnooze' : 'onAccent'}
						fill={followUpDate ? 'surface' : 'actionSnooze'}
						onPress={() => setEditedCard(card)}
					/>
				}
				isSelected={selection.isSelected(card)}
				onToggle={selection.toggleCards}
			/>
		);
	}

	return (
		<InactiveCardsScreen
			title={t('deck.waiting.title')}
			explanation={t('deck.waiting.explanation')}
			emptyTitle={t('deck.waiting.emptyTitle')}
			emptyMessage={t('deck.waiting.emptyMessage')}
			illustration="waiting"
			items={groups.flatMap(({ person, cards }) => [person, ...cards])}
			renderRow={renderRow}
			selection={selection}
		>
			{editedCard && <DelegateSheet card={editedCard} onClose={() => setEditedCard(null)} />}
		</InactiveCardsScreen>
	);
}
