import { useWindowDimensions, View } from 'react-native';

import { CardList } from '@/components/deck/CardList';
import { CardRow } from '@/components/deck/CardRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useRowAction } from '@/hooks/useRowAction';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { listUndealtTodayCards } from '@/lib/deal/candidates';
import { addCardToHand } from '@/services/hand/addCardToHand';
import { selectIsClosed } from '@/store/selectors';
import type { Card } from '@/types/card';

import { RowButton } from './RowButton';

/** Up to this many rows the sheet takes their height; a longer list gets a fixed height and recycles its rows. */
const MAX_UNRECYCLED_ROW_COUNT = 12;
const LIST_HEIGHT_RATIO = 0.6;

function UndealtCardRow({ card }: { card: Card }) {
	const t = useTranslator();
	const context = useAppContext();
	const isClosed = useAppStore(selectIsClosed);
	const { isPending, startAction } = useRowAction(card.id, () => addCardToHand(context, card.id));
	const addButton = (
		<RowButton
			icon={isPending ? 'check' : 'plus'}
			text={t('editor.addToHandShort')}
			label={t('today.undealtSheet.addToHand', { title: card.title })}
			onPress={startAction}
		/>
	);
	return <CardRow card={card} fill="surface" trailing={!isClosed && addButton} />;
}

/** "Also today": the day's commitments that the deal left out. */
export function UndealtTodaySheet({ onClose }: { onClose: () => void }) {
	const t = useTranslator();
	const { height } = useWindowDimensions();
	const cards = useTables(listUndealtTodayCards);
	const isClosed = useAppStore(selectIsClosed);
	const isRecycling = cards.length > MAX_UNRECYCLED_ROW_COUNT;
	const message = t(isClosed ? 'today.undealtSheet.closedMessage' : 'today.undealtSheet.message');

	return (
		<Sheet
			title={t('today.undealtSheet.title')}
			message={cards.length > 0 ? message : t('today.undealtSheet.emptyMessage')}
			isScrollable={!isRecycling}
			onClose={onClose}
		>
			{isRecycling ? (
				<View style={{ height: height * LIST_HEIGHT_RATIO, flexShrink: 1 }}>
					<CardList
						data={cards}
						keyExtractor={card => card.id}
						renderItem={({ item }) => <UndealtCardRow card={item} />}
					/>
				</View>
			) : (
				<Section>
					{cards.map(card => (
						<UndealtCardRow key={card.id} card={card} />
					))}
				</Section>
			)}
		</Sheet>
	);
}
