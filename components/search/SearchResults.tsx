import { useLayoutEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { CardList } from '@/components/deck/CardList';
import { CardRow } from '@/components/deck/CardRow';
import { HighlightedWordsContext } from '@/components/deck/HighlightedText';
import { SelectableCardRow } from '@/components/selection/SelectableCardRow';
import { SelectionBar } from '@/components/selection/SelectionBar';
import { SelectionHeader } from '@/components/selection/SelectionHeader';
import { useCardSelection } from '@/components/selection/useCardSelection';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCardSearch } from '@/hooks/useCardSearch';
import { useTranslator } from '@/hooks/useTranslator';
import { listWordsOutsideTitle } from '@/lib/search/filterCards';
import { createExcerpt } from '@/lib/search/matchText';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

import { LabelChips } from './LabelChips';

/** Less than the default, because a keystroke can replace every rendered row. */
const DRAW_DISTANCE = 100;

/** A string is a section heading. */
type Item = 'open' | 'done' | Card;

function listSectionItems(section: 'open' | 'done', cards: Card[]): Item[] {
	return cards.length === 0 ? [] : [section, ...cards];
}

/** A card that was just reopened is briefly in both sections, so its key includes its status. */
function getItemKey(item: Item): string {
	return typeof item === 'string' ? item : `${item.status}:${item.id}`;
}

interface SearchResultsProps {
	query: string;
	onChangeQuery: (query: string) => void;
	/** While open cards are selected, the results show a header of their own and no done cards. */
	onChangeIsSelecting: (isSelecting: boolean) => void;
}

export function SearchResults(props: SearchResultsProps) {
	const { query, onChangeQuery, onChangeIsSelecting } = props;
	const t = useTranslator();
	const { words, openCards, doneCards, labelCounts, isLoading, loadMoreDoneCards } = useCardSearch(query);
	const selection = useCardSelection(openCards);
	const isSelecting = selection.isActive;
	const items = listSectionItems('open', openCards).concat(listSectionItems('done', isSelecting ? [] : doneCards));

	useLayoutEffect(() => {
		onChangeIsSelecting(isSelecting);
		if (isSelecting) Keyboard.dismiss();
	}, [isSelecting, onChangeIsSelecting]);

	function replaceLastWord(label: string) {
		onChangeQuery(`${query.trimEnd().replace(/\S*$/, '')}${label} `);
	}

	function renderItem({ item }: { item: Item }) {
		if (typeof item === 'string') return <SectionLabel>{t(`deck.search.${item}`)}</SectionLabel>;
		const excerpt = createExcerpt(item.notes, listWordsOutsideTitle(item, words));
		if (item.status !== 'open') return <CardRow card={item} detail={excerpt} />;
		return (
			<SelectableCardRow
				card={item}
				detail={excerpt}
				isSelected={selection.isSelected(item)}
				onToggle={selection.toggleCards}
			/>
		);
	}

	if (words.length === 0) {
		return (
			<>
				<Text color="textMuted" style={styles.hint}>
					{t('deck.search.hint')}
				</Text>
				<LabelChips labelCounts={labelCounts} isSingleLine={false} onSelect={replaceLastWord} />
			</>
		);
	}
	if (items.length === 0 && !isLoading && !isSelecting) {
		return (
			<EmptyState
				title={t('deck.search.emptyTitle')}
				message={t('deck.search.emptyMessage')}
				illustration="search"
				action={{ label: t('deck.search.clear'), onPress: () => onChangeQuery('') }}
			/>
		);
	}
	return (
		<HighlightedWordsContext value={words}>
			{isSelecting && <SelectionHeader selection={selection} />}
			<LabelChips labelCounts={labelCounts} isSingleLine onSelect={replaceLastWord} />
			<CardList
				data={items}
				drawDistance={DRAW_DISTANCE}
				keyExtractor={getItemKey}
				getItemType={item => (typeof item === 'string' ? 'heading' : item.status)}
				renderItem={renderItem}
				onEndReached={loadMoreDoneCards}
			/>
			{isSelecting && <SelectionBar selection={selection} />}
		</HighlightedWordsContext>
	);
}

const styles = StyleSheet.create({
	hint: { paddingHorizontal: SPACING.inset, paddingVertical: SPACING.groupGap },
});
