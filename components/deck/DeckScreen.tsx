import { useNavigation, useRouter } from 'expo-router';
import { useLayoutEffect } from 'react';

import { FilterBar } from '@/components/labels/FilterBar';
import { SelectionBar } from '@/components/selection/SelectionBar';
import { SelectionHeader } from '@/components/selection/SelectionHeader';
import { useCardSelection } from '@/components/selection/useCardSelection';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useCardFilter } from '@/hooks/useCardFilter';
import { useDeferredTables } from '@/hooks/useDeferredTables';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { EMPTY_FILTER, isFilterActive } from '@/lib/deck/cardFilter';
import { BUCKETS, groupDeckCards } from '@/lib/deck/groupDeckCards';
import { filterBuckets, listBucketCards } from '@/lib/deck/listDeckItems';
import { listSnoozedCards } from '@/lib/deck/listOpenCards';
import { saveCardFilter } from '@/services/labels/cardFilter';

import { BucketList } from './BucketList';
import { DeckLinks } from './DeckLinks';

/** Explains why no card is listed: the filter hides them, they are snoozed, or there are none. */
function EmptyDeck({ isFiltered }: { isFiltered: boolean }) {
	const t = useTranslator();
	const context = useAppContext();
	const router = useRouter();
	const snoozedCount = useAppStore(state => listSnoozedCards(state.tables, state.planningDate).length);
	if (isFiltered) {
		return (
			<EmptyState
				title={t('deck.filter.emptyTitle')}
				message={t('deck.filter.emptyMessage')}
				illustration="filter"
				action={{ label: t('deck.filter.showAll'), onPress: () => void saveCardFilter(context, EMPTY_FILTER) }}
			/>
		);
	}
	if (snoozedCount > 0) {
		return (
			<EmptyState
				title={t('deck.allSnoozed.title')}
				message={t('deck.allSnoozed.message', { count: snoozedCount })}
				illustration="snoozed"
				action={{
					label: t('deck.allSnoozed.action'),
					icon: 'moon',
					color: 'actionSnooze',
					onPress: () => router.navigate('/snoozed'),
				}}
			/>
		);
	}
	return (
		<EmptyState
			title={t('deck.emptyTitle')}
			message={t('deck.emptyMessage')}
			illustration="deck"
			action={{ label: t('common.addCard'), icon: 'plus', onPress: () => router.navigate('/add') }}
		/>
	);
}

export function DeckScreen() {
	const t = useTranslator();
	const { isCompact } = useTheme();
	const navigation = useNavigation();
	const filter = useCardFilter();
	const allCardsByBucket = useDeferredTables(groupDeckCards);
	const cardsByBucket = filterBuckets(allCardsByBucket, filter);
	const cards = listBucketCards(cardsByBucket);
	const selection = useCardSelection(cards);
	const cardCount = BUCKETS.reduce((sum, bucket) => sum + allCardsByBucket[bucket].length, 0);

	useLayoutEffect(() => {
		navigation.setOptions({ tabBarStyle: { display: selection.isActive ? 'none' : 'flex' } });
	}, [navigation, selection.isActive]);

	function describeCount(): string {
		if (isFilterActive(filter)) return t('deck.filter.matchCount', { matchCount: cards.length, cardCount });
		return isCompact ? t('deck.number', { value: cardCount }) : t('deck.cardCount', { count: cardCount });
	}

	return (
		<Screen isTab={!selection.isActive}>
			{selection.isActive ? (
				<SelectionHeader selection={selection} />
			) : (
				<TabHeader title={t('deck.title')} detail={describeCount()} />
			)}
			<FilterBar />
			{cards.length > 0 ? (
				<BucketList cardsByBucket={cardsByBucket} selection={selection} />
			) : (
				<EmptyDeck isFiltered={cardCount > 0} />
			)}
			{selection.isActive ? <SelectionBar selection={selection} /> : <DeckLinks />}
		</Screen>
	);
}
