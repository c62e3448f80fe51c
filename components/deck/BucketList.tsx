import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { useCollapsedBuckets } from '@/hooks/useCollapsedBuckets';
import { useTheme } from '@/hooks/useTheme';
import { type Bucket, BUCKETS } from '@/lib/deck/groupDeckCards';
import type { Card } from '@/types/card';

import { BucketHeader } from './BucketHeader';
import { CardList } from './CardList';
import { CardRow } from './CardRow';

/** A bucket's name stands for its header. */
type Item = Bucket | Card;

function getItemKey(item: Item): string {
	return typeof item === 'string' ? `bucket:${item}` : `card:${item.id}`;
}

function getItemType(item: Item): string {
	return typeof item;
}

export const BucketList = memo(function BucketList({ cardsByBucket }: { cardsByBucket: Record<Bucket, Card[]> }) {
	const { colors } = useTheme();
	const listRef = useRef<FlashListRef<Item>>(null);
	const [pinnedIndex, setPinnedIndex] = useState(-1);
	const { collapsedBuckets, toggleBucket } = useCollapsedBuckets();

	const items = useMemo(
		() =>
			BUCKETS.flatMap((bucket): Item[] => [
				bucket,
				...(collapsedBuckets.includes(bucket) ? [] : cardsByBucket[bucket]),
			]),
		[cardsByBucket, collapsedBuckets],
	);
	const headerIndices = useMemo(() => BUCKETS.map(bucket => items.indexOf(bucket)), [items]);

	function renderItem({ item, index, target }: ListRenderItemInfo<Item>) {
		if (typeof item !== 'string') return <CardRow card={item} />;

		// The pinned header is a second copy of a row, and screen readers get only one of the two.
		const isPinned = target === 'StickyHeader';
		const handlePress = () => {
			const offset = listRef.current?.getLayout(index)?.y;
			if (isPinned && offset !== undefined) listRef.current?.scrollToOffset({ offset, animated: false });
			toggleBucket(item);
		};
		return (
			<View aria-hidden={!isPinned && index === pinnedIndex} style={{ backgroundColor: colors.background }}>
				<BucketHeader
					bucket={item}
					cardCount={cardsByBucket[item].length}
					isExpanded={!collapsedBuckets.includes(item)}
					onPress={handlePress}
				/>
			</View>
		);
	}

	return (
		<CardList
			ref={listRef}
			data={items}
			keyExtractor={getItemKey}
			getItemType={getItemType}
			renderItem={renderItem}
			stickyHeaderIndices={headerIndices}
			onChangeStickyIndex={setPinnedIndex}
		/>
	);
});
