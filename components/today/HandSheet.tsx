import { useRouter } from 'expo-router';

import { CardRow } from '@/components/deck/CardRow';
import { ActionButton } from '@/components/ui/ActionButton';
import { Note } from '@/components/ui/Note';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useAppContext } from '@/hooks/useAppContext';
import { useMoment } from '@/hooks/useMoment';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { summarizeHand } from '@/lib/deal/hand';
import { moveCardToTop } from '@/services/hand/addCardToHand';

import { ChoiceRow } from './ChoiceRow';
import { RowButton } from './RowButton';
import { useDealAction } from './useDealAction';

/** The whole hand, from which any open card can be brought to the top. */
export function HandSheet({ onOpenDealFilter, onClose }: { onOpenDealFilter: () => void; onClose: () => void }) {
	const t = useTranslator();
	const context = useAppContext();
	const router = useRouter();
	const tables = useTables(currentTables => currentTables);
	const now = useMoment();
	const { openCards, doneCards } = summarizeHand(tables, now.planningDate);
	const { reason, dealButton, filterButton } = useDealAction(tables, now);

	function moveToTop(cardId: string) {
		void moveCardToTop(context, cardId);
		onClose();
	}

	function openNextHand() {
		onClose();
		router.navigate('/tomorrow');
	}

	return (
		<Sheet
			title={t('today.handSheet.title')}
			message={t(openCards.length > 0 ? 'today.handSheet.message' : 'today.handSheet.emptyMessage')}
			actions={[
				filterButton && <ActionButton key="filter" {...filterButton} onPress={onOpenDealFilter} />,
				<ActionButton key="deal" {...dealButton} />,
			]}
			onClose={onClose}
		>
			<Section>
				{[...openCards, ...doneCards].map((card, index) => (
					<CardRow
						key={card.id}
						card={card}
						fill="surface"
						trailing={
							index > 0 &&
							card.status === 'open' && (
								<RowButton
									icon="arrow-up"
									text={t('today.handSheet.top')}
									label={t('today.handSheet.moveToTop', { title: card.title })}
									onPress={() => moveToTop(card.id)}
								/>
							)
						}
					/>
				))}
			</Section>
			<ChoiceRow
				icon="clone"
				color="actionSchedule"
				title={t('today.banner.nextHand.title')}
				description={t('today.handSheet.nextHandDescription')}
				onPress={openNextHand}
			/>
			{reason !== null && <Note icon="circle-info">{reason}</Note>}
		</Sheet>
	);
}
