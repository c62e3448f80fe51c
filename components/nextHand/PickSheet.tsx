import { useDeferredValue, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CardList } from '@/components/deck/CardList';
import { CardRow } from '@/components/deck/CardRow';
import { RowButton } from '@/components/today/RowButton';
import { Icon } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Note';
import { Segment } from '@/components/ui/Segment';
import { Sheet } from '@/components/ui/Sheet';
import { TextInput } from '@/components/ui/TextInput';
import { MAX_TITLE_LENGTH } from '@/config/limits';
import { useTranslator } from '@/hooks/useTranslator';
import { filterCards } from '@/lib/search/filterCards';
import { parseSearchWords } from '@/lib/search/matchText';
import { SIZES, SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

const LIST_HEIGHT_RATIO = 0.6;

interface PickRowProps {
	card: Card;
	date: LocalDate;
	isInSheet?: boolean;
	onPick: (cardId: string) => void;
}

export function PickRow({ card, date, isInSheet = false, onPick }: PickRowProps) {
	const t = useTranslator();
	const pickButton = (
		<RowButton
			icon="plus"
			fill={isInSheet ? 'surfaceLow' : 'surface'}
			text={t('nextHand.pick')}
			label={t('nextHand.pickLabel', { title: card.title })}
			onPress={() => onPick(card.id)}
		/>
	);
	return (
		<CardRow
			card={card}
			impliedDate={isInSheet ? undefined : date}
			fill={isInSheet ? 'surface' : 'surfaceLow'}
			leading={null}
			trailing={pickButton}
			onPress={null}
		/>
	);
}

interface PickListProps extends Pick<PickRowProps, 'date' | 'onPick'> {
	cards: readonly Card[];
}

function PickList({ cards, ...rowProps }: PickListProps) {
	const t = useTranslator();
	const { height } = useWindowDimensions();
	const [query, setQuery] = useState('');
	const matchingCards = filterCards(cards, parseSearchWords(useDeferredValue(query)));
	return (
		<>
			<Segment fill="background" style={styles.search}>
				<Icon name="magnifying-glass" size={15} color="textMuted" />
				<TextInput
					label={t('nextHand.searchLabel')}
					placeholder={t('nextHand.searchLabel')}
					variant="rowTitle"
					value={query}
					onChangeText={setQuery}
					maxLength={MAX_TITLE_LENGTH}
					autoCapitalize="none"
					enterKeyHint="search"
					style={styles.input}
				/>
			</Segment>
			<View style={[styles.list, { height: height * LIST_HEIGHT_RATIO }]}>
				{matchingCards.length === 0 ? (
					<View style={styles.noMatch}>
						<Note icon="circle-info">{t('nextHand.noMatch')}</Note>
					</View>
				) : (
					<CardList
						data={matchingCards}
						keyExtractor={card => card.id}
						renderItem={({ item }) => <PickRow card={item} isInSheet {...rowProps} />}
					/>
				)}
			</View>
		</>
	);
}

/** Lists `cards` with a search field. The caller unmounts the sheet in each callback. */
export function PickSheet({ onClose, ...listProps }: PickListProps & { onClose: () => void }) {
	const t = useTranslator();
	return (
		<Sheet title={t('nextHand.pickFromDeck')} isScrollable={false} onClose={onClose}>
			<PickList {...listProps} />
		</Sheet>
	);
}

const styles = StyleSheet.create({
	search: { paddingHorizontal: SPACING.inset },
	input: { flex: 1, minHeight: SIZES.touchTarget },
	list: { flexShrink: 1 },
	noMatch: { padding: SPACING.inset },
});
