import { StyleSheet } from 'react-native';

import { SelectableCardRow } from '@/components/selection/SelectableCardRow';
import { useCardSelection } from '@/components/selection/useCardSelection';
import { SegmentButton } from '@/components/ui/Segment';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { listSnoozedCards } from '@/lib/deck/listOpenCards';
import { unsnoozeCard } from '@/services/cards/snoozeCard';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

import { InactiveCardsScreen } from './InactiveCardsScreen';

export function SnoozedCardsScreen() {
	const t = useTranslator();
	const context = useAppContext();
	const { formatDate, today } = useFormatter();
	const tables = useAppStore(state => state.tables);
	const cards = listSnoozedCards(tables, today);
	const selection = useCardSelection(cards);

	function renderRow(card: Card) {
		const details = [
			t('deck.snoozed.returns', { date: formatDate(card.snoozeUntil ?? today) }),
			card.delegatedTo && t('deck.row.waitingOn', { name: card.delegatedTo }),
		];
		return (
			<SelectableCardRow
				card={card}
				detail={details.filter(Boolean).join(' · ')}
				leading={null}
				trailing={
					<SegmentButton
						label={t('deck.snoozed.wakeCard', { title: card.title })}
						text={t('deck.snoozed.wake')}
						icon="mug-hot"
						iconColor="actionPrimary"
						fill="surface"
						onPress={() => void unsnoozeCard(context, card.id)}
						style={styles.unsnoozeButton}
					/>
				}
				isSelected={selection.isSelected(card)}
				onToggle={selection.toggleCards}
			/>
		);
	}

	return (
		<InactiveCardsScreen
			title={t('deck.snoozed.title')}
			explanation={t('deck.snoozed.explanation')}
			emptyTitle={t('deck.snoozed.emptyTitle')}
			emptyMessage={t('deck.snoozed.emptyMessage')}
			illustration="snoozed"
			items={cards}
			renderRow={renderRow}
			selection={selection}
		/>
	);
}

const styles = StyleSheet.create({
	unsnoozeButton: { paddingHorizontal: SPACING.screenMargin },
});
