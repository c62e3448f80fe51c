import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useDeferredTables } from '@/hooks/useDeferredTables';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { BUCKETS, groupDeckCards } from '@/lib/deck/groupDeckCards';

import { BucketList } from './BucketList';
import { DeckLinks } from './DeckLinks';

export function DeckScreen() {
	const t = useTranslator();
	const { isCompact } = useTheme();
	const router = useRouter();
	const cardsByBucket = useDeferredTables(groupDeckCards);
	const cardCount = BUCKETS.reduce((sum, bucket) => sum + cardsByBucket[bucket].length, 0);
	const countText = isCompact ? t('deck.number', { value: cardCount }) : t('deck.cardCount', { count: cardCount });
	return (
		<Screen isTab>
			<TabHeader title={t('deck.title')} detail={countText} />
			{cardCount > 0 ? (
				<BucketList cardsByBucket={cardsByBucket} />
			) : (
				<EmptyState
					title={t('deck.emptyTitle')}
					message={t('deck.emptyMessage')}
					action={{ label: t('common.addCard'), icon: 'plus', onPress: () => router.navigate('/add') }}
				/>
			)}
			<DeckLinks />
		</Screen>
	);
}
