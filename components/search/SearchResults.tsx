import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { CardList } from '@/components/deck/CardList';
import { CardRow } from '@/components/deck/CardRow';
import { HighlightedWordsContext } from '@/components/deck/HighlightedText';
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

/** A section's name stands for its label. */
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
}

export const SearchResults = memo(function SearchResults({ query, onChangeQuery }: SearchResultsProps) {
	const t = useTranslator();
	const { words, openCards, doneCards, labelCounts, isLoading, loadMoreDoneCards } = useCardSearch(query);
	const items = useMemo(
		() => [...listSectionItems('open', openCards), ...listSectionItems('done', doneCards)],
		[openCards, doneCards],
	);

	function replaceLastWord(label: string) {
		onChangeQuery(`${query.trimEnd().replace(/\S*$/, '')}${label} `);
	}

	function renderItem({ item }: { item: Item }) {
		if (typeof item === 'string') return <SectionLabel>{t(`deck.search.${item}`)}</SectionLabel>;
		const excerpt = createExcerpt(item.notes, listWordsOutsideTitle(item, words));
		return <CardRow card={item} detail={excerpt} />;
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
	if (items.length === 0 && !isLoading) {
		return (
			<EmptyState
				title={t('deck.search.emptyTitle')}
				message={t('deck.search.emptyMessage')}
				color="priorityNone"
				action={{ label: t('deck.search.clear'), onPress: () => onChangeQuery('') }}
			/>
		);
	}
	return (
		<HighlightedWordsContext value={words}>
			<LabelChips labelCounts={labelCounts} isSingleLine onSelect={replaceLastWord} />
			<CardList
				data={items}
				drawDistance={DRAW_DISTANCE}
				keyExtractor={getItemKey}
				getItemType={item => typeof item}
				renderItem={renderItem}
				onEndReached={loadMoreDoneCards}
			/>
		</HighlightedWordsContext>
	);
});

const styles = StyleSheet.create({
	hint: { paddingHorizontal: SPACING.inset, paddingVertical: SPACING.groupGap },
});
