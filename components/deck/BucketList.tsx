import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { SelectableCardRow } from '@/components/selection/SelectableCardRow';
import type { CardSelection } from '@/components/selection/useCardSelection';
import { SectionLabel } from '@/components/ui/Section';
import { useCollapsedBuckets } from '@/hooks/useCollapsedBuckets';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { addDays, getIsoWeekday } from '@/lib/dates/localDate';
import { getDayOfMonth } from '@/lib/dates/localMonth';
import { type Bucket, BUCKETS } from '@/lib/deck/groupDeckCards';
import { type CardsByBucket, type DeckItem, listDeckItems } from '@/lib/deck/listDeckItems';
import type { LocalDate } from '@/types/dates';

import { BucketHeader } from './BucketHeader';
import { CardList } from './CardList';

function getItemType(item: DeckItem): string {
	if ('bucket' in item) return 'bucket';
	return 'date' in item ? 'day' : 'card';
}

function getItemKey(item: DeckItem): string {
	if ('bucket' in item) return `bucket:${item.bucket}`;
	return 'date' in item ? `day:${item.date}` : `card:${item.id}`;
}

function DayHeading({ date }: { date: LocalDate }) {
	const t = useTranslator();
	const { today, formatWeekdayName } = useFormatter();
	const weekday = formatWeekdayName(getIsoWeekday(date), 'long');
	const dayText = t('deck.dayHeading', { weekday, day: getDayOfMonth(date) });
	return <SectionLabel>{date === addDays(today, 1) ? t('common.tomorrow') : dayText}</SectionLabel>;
}

interface BucketListProps {
	cardsByBucket: CardsByBucket;
	selection: CardSelection;
}

export function BucketList({ cardsByBucket, selection }: BucketListProps) {
	const { colors } = useTheme();
	const isFocused = useIsFocused();
	const listRef = useRef<FlashListRef<DeckItem>>(null);
	const [pinnedIndex, setPinnedIndex] = useState(-1);
	const { collapsedBuckets, toggleBucket } = useCollapsedBuckets();
	const { items, headerIndexes } = listDeckItems(cardsByBucket, collapsedBuckets);

	function renderHeader(bucket: Bucket, index: number, isPinned: boolean) {
		function toggleExpanded() {
			const offset = listRef.current?.getLayout(index)?.y;
			if (isPinned && offset !== undefined) listRef.current?.scrollToOffset({ offset, animated: false });
			toggleBucket(bucket);
		}
		// The pinned header is a second copy of a row, and screen readers get only one of the two.
		return (
			<View aria-hidden={!isPinned && index === pinnedIndex} style={{ backgroundColor: colors.background }}>
				<BucketHeader
					bucket={bucket}
					cards={cardsByBucket[bucket]}
					selection={selection}
					isExpanded={!collapsedBuckets.includes(bucket)}
					onToggleExpanded={toggleExpanded}
				/>
			</View>
		);
	}

	function renderItem({ item, index, target }: ListRenderItemInfo<DeckItem>) {
		if ('bucket' in item) return renderHeader(item.bucket, index, target === 'StickyHeader');
		if ('date' in item) return <DayHeading date={item.date} />;
		const bucket = BUCKETS[headerIndexes.findLastIndex(headerIndex => headerIndex < index)];
		return (
			<SelectableCardRow
				card={item}
				impliedDate={(bucket === 'thisWeek' && item.plannedDate) || undefined}
				isSelected={selection.isSelected(item)}
				onToggle={selection.toggleCards}
			/>
		);
	}

	return (
		<CardList
			ref={listRef}
			data={items}
			keyExtractor={getItemKey}
			getItemType={getItemType}
			renderItem={renderItem}
			// The rows of a covered screen can measure zero, which pins the last header. A change makes the list choose again.
			extraData={isFocused}
			stickyHeaderIndices={headerIndexes}
			onChangeStickyIndex={setPinnedIndex}
		/>
	);
}
