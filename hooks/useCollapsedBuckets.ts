import { type Bucket, BUCKETS } from '@/lib/deck/groupDeckCards';
import { setFlag } from '@/services/app/flags';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';

const FLAG_NAME = 'collapsedBuckets';

/** The Deck's collapsed buckets, which are remembered across launches. */
export function useCollapsedBuckets() {
	const context = useAppContext();
	const flag = useAppStore(state => state.flags[FLAG_NAME] ?? '');
	const collapsedBuckets = BUCKETS.filter(bucket => flag.split(',').includes(bucket));

	function toggleBucket(toggledBucket: Bucket) {
		const buckets = BUCKETS.filter(bucket => collapsedBuckets.includes(bucket) !== (bucket === toggledBucket));
		void setFlag(context, FLAG_NAME, buckets.join(','));
	}

	return { collapsedBuckets, toggleBucket };
}
