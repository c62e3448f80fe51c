import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentButton } from '@/components/ui/Segment';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useRowAction } from '@/hooks/useRowAction';
import { useTranslator } from '@/hooks/useTranslator';
import { listSnoozedCards } from '@/lib/deck/listOpenCards';
import { unsnoozeCard } from '@/services/cards/snoozeCard';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

import { CardRow } from './CardRow';
import { InactiveCardsScreen } from './InactiveCardsScreen';

function SnoozedCardRow({ card }: { card: Card }) {
	const t = useTranslator();
	const context = useAppContext();
	const { formatDate, today } = useFormatter();
	const { isPending, startAction } = useRowAction(card.id, () => unsnoozeCard(context, card.id));
	const details = [
		t('deck.snoozed.returns', { date: formatDate(card.snoozeUntil ?? today) }),
		card.delegatedTo && t('deck.row.waitingOn', { name: card.delegatedTo }),
	];
	return (
		<CardRow
			card={card}
			detail={details.filter(Boolean).join(' · ')}
			leading={null}
			trailing={
				<SegmentButton
					label={t('deck.snoozed.wakeCard', { title: card.title })}
					text={t('deck.snoozed.wake')}
					icon="mug-hot"
					iconColor={isPending ? 'onAccent' : 'actionPrimary'}
					fill={isPending ? 'actionPrimary' : 'surface'}
					onPress={startAction}
					style={styles.wakeButton}
				/>
			}
		/>
	);
}

export function SnoozedCardsScreen() {
	const t = useTranslator();
	const tables = useAppStore(state => state.tables);
	const today = useAppStore(state => state.planningDate);
	const cards = useMemo(() => listSnoozedCards(tables, today), [tables, today]);
	return (
		<InactiveCardsScreen
			title={t('deck.snoozed.title')}
			explanation={t('deck.snoozed.explanation')}
			emptyTitle={t('deck.snoozed.emptyTitle')}
			emptyMessage={t('deck.snoozed.emptyMessage')}
			color="actionSnooze"
			cards={cards}
			renderRow={card => <SnoozedCardRow card={card} />}
		/>
	);
}

const styles = StyleSheet.create({
	wakeButton: { paddingHorizontal: SPACING.screenMargin },
});
